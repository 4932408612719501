import { between, type Side } from "../../../geometry/point";
import { evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import type { Patch } from "../../../geometry/strip";
import { meanColour } from "../../../image/colour";
import type { Rgb } from "../../../image/raster";
import { LEG_REACH } from "../../body/skin/skinShapes";
import type { Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import { flat } from "../prop";
import type { Fitting } from "./fitShoe";
import { shinAt, shinShareAt } from "./shin";
import type { Stance } from "./stance";

/** In centimetres: the length over which an ankle fades into its leg, and how far it runs on into the shoe. */
const [FADE, OPENING] = [5, 9];
/** The share of its width by which it spreads to each side there. */
const SPREAD = 0.25;
/** How far down the leg its colour is taken. Any lower, it has the crease over the instep. */
const SHIN = 0.95;

export const footColour = (side: Side, { skin: { legs } }: Pick<Scene, "skin">): Rgb =>
  meanColour(
    legs[side],
    evenly(7, (u) => ({ x: lerp(0.25, 0.75, u) * legs[side].width, y: (SHIN / LEG_REACH) * legs[side].height })),
  );

/** Skin is redder where it turns from the light. */
export const litSkin = (tone: Rgb, light: number): Rgb => [
  tone[0] * light ** 0.85,
  tone[1] * light,
  tone[2] * light ** 1.05,
];

/** The leg once more, over the lining of a closed shoe. Each place has the very texel of the leg under it. */
export const ankleInto = ({ mouth }: Fitting, { side, cm, ankle }: Stance, scene: Scene): Solid => {
  const leg = scene.skin.legs[side];
  const [from, to] = [Math.min(mouth.y - 3 * cm, ankle.y) - FADE * cm, mouth.y + OPENING * cm];
  const source: Patch = (u, v) => ({
    x: u * leg.width,
    y: (Math.min(shinShareAt(side, lerp(from, to, v), scene), SHIN) / LEG_REACH) * leg.height,
  });
  const target: Patch = (u, v) => {
    const { left, right } = shinAt(side, lerp(from, to, v), scene);
    return between(left, right, u + SPREAD * offCentre(u) * smoothStep(mouth.y + cm, to, left.y));
  };
  return {
    opacity: (_u, v) => smoothStep(0, FADE * cm, v * (to - from)) * smoothStep(1, 0.85, v),
    ...flat(source, target, { raster: leg, density: 1 }),
  };
};
