// Draws Pip into the app's icons and splash picture: npx tsx dev/drawIcons.ts
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { BLUSH, BODY, FACES, HOOK } from "../app/src/components/common/pipPaths";
import { colours } from "../app/src/styles/tokens";

type Inks = { outline: string; body: string; face: string; blush: string };

const pip = ({ outline, body, face, blush }: Inks): string => `
  <g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="${HOOK}" stroke="${outline}" stroke-width="4.5"/>
    <path d="${BODY}" stroke="${outline}" stroke-width="4.5" fill="${body}"/>
    <path d="M39 73h0M81 73h0" stroke="${blush}" stroke-width="8"/>
    <path d="${FACES.happy.eyes}" stroke="${face}" stroke-width="6.5"/>
    <path d="${FACES.happy.lines}" stroke="${face}" stroke-width="3"/>
  </g>`;

const inColour = pip({ outline: colours.text, body: colours.accent, face: colours.text, blush: BLUSH });

// Android tints a notification icon and reads only its transparency.
const stencil = `
  <mask id="pip">${pip({ outline: "white", body: "white", face: "black", blush: "none" })}</mask>
  <rect width="120" height="96" fill="white" mask="url(#pip)"/>`;

/** `share` is Pip's width as a part of the picture's. */
const draw = (drawing: string, pixels: number, share: number) => {
  const side = 120 / share;
  // Pip is heavier at the bottom, so he looks centred when he sits a little high.
  const viewBox = `${60 - side / 2} ${52 - side / 2} ${side} ${side}`;
  const size = `width="${pixels}" height="${pixels}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox}">${drawing}</svg>`));
};

const ICONS = {
  icon: draw(inColour, 1024, 0.76).flatten({ background: colours.accentSoft }),
  // Launchers may crop to a circle 61% as wide as the picture.
  "adaptive-icon": draw(inColour, 1024, 0.52),
  splash: draw(inColour, 720, 0.62),
  "notification-icon": draw(stencil, 96, 0.94),
};

for (const [name, picture] of Object.entries(ICONS)) {
  void picture.toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));
}
