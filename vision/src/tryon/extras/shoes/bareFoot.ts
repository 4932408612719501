import type { Side } from "../../../geometry/point";
import { arch, evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { middleOf, widthOf } from "../../../geometry/strip";
import { meanColour } from "../../../image/colour";
import type { Rgb } from "../../../image/raster";
import { LEG_REACH } from "../../body/skinShapes";
import type { Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import type { Fitting } from "./fitShoe";
import { shinAt, shinShareAt } from "./shin";
import type { Stance } from "./stance";

/** In centimetres: the painted foot fades into the leg over this length. */
const FADE = 5;
/** An instep faces the sky, and is this much lighter than the shin. */
const INSTEP_LIGHT = 1.07;
/** How far down the leg its colour is taken. Any lower, it has the old shoe's shadow. */
const SHIN = 0.98;

export const footColour = (side: Side, { skin: { legs } }: Scene): Rgb =>
  meanColour(
    legs[side],
    evenly(7, (u) => ({ x: lerp(0.25, 0.75, u) * legs[side].width, y: (SHIN / LEG_REACH) * legs[side].height })),
  );

/** Skin is redder where it turns from the light. */
export const litSkin = ([red, green, blue]: Rgb, light: number): Rgb => [
  red * light ** 0.85,
  green * light,
  blue * light ** 1.05,
];

/** The leg from above a shoe, spreading into the instep. */
export const ankleInto = ({ mouth, toe }: Fitting, { side, cm, ankle, ground }: Stance, scene: Scene): Solid => {
  const leg = scene.skin.legs[side];
  const [from, bend, to] = [
    Math.min(mouth.y - 3 * cm, ankle.y) - FADE * cm,
    ground - 8 * cm,
    lerp(ground - 8 * cm, toe.y, 0.65),
  ];
  const instepAt = (v: number): number => Math.max(0, (lerp(from, to, v) - bend) / (to - bend));
  return {
    texture: { raster: leg, density: 1 },
    // At the top each place has the very texel of the leg under it.
    source: (u, v) => ({
      x: lerp(u, 0.5, 0.8 * instepAt(v)) * leg.width,
      y: (Math.min(shinShareAt(side, lerp(from, to, v), scene), SHIN) / LEG_REACH) * leg.height,
    }),
    surface: (u, v) => {
      const shin = shinAt(side, lerp(from, to, v), scene);
      const radius = lerp(widthOf(shin) / 2, Math.max(widthOf(shin) / 2, 3.5 * cm), smoothStep(0.2, 1, instepAt(v)));
      return {
        x: middleOf(shin).x + 0.5 * (toe.x - mouth.x) * instepAt(v) ** 2 + radius * offCentre(u),
        y: shin.left.y,
        z: 0,
      };
    },
    modelling: () => 0,
    exposure: (u, v) =>
      lerp(1, INSTEP_LIGHT, arch(u) ** 2 * smoothStep(0, 0.5, instepAt(v))) -
      0.18 * smoothStep(0, 0.3, instepAt(v)) * (1 - arch(u) ** 2),
    opacity: (_u, v) => smoothStep(0, FADE * cm, v * (to - from)) * smoothStep(1, 0.6, instepAt(v)),
  };
};
