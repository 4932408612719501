import { outward, type Point, SIDES } from "../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, type Span, widthOf } from "../../geometry/strip";
import { type Pin, warpThrough } from "../../geometry/warp";
import { type Figure, outlineAt } from "./figure";
import { type Flesh, learnedSwatch } from "./flesh";
import type { Lighting } from "./lighting";

/** The average bust of training/skin/bust.py, in units from the middle of its shoulders: its frame and its landmarks. */
const BUST = {
  halfWidth: 0.5,
  top: -0.19,
  bottom: 0.31,
  neckTop: { x: 0.1, y: -0.34 },
  neckBase: { x: 0.112, y: -0.17 },
  shoulder: { x: 0.32, y: 0 },
  armpit: { x: 0.29, y: 0.22 },
};
/** How much of the average's shading is used. An average has fainter bones than any one person, and more sky than a room has. */
const CONTRAST = { light: 0.6, bones: 1.35 };
/** A flash or a window ahead leaves little shade under the jaw. */
const SHADE_CONTRAST = { flat: 0.45, hard: 0.8 };
/** In units: the notch between the collarbones, below the middle of the shoulders. */
const NOTCH = -0.075;

const pinsOf = (span: Span, { x, y }: Point): Pin[] =>
  SIDES.map((side) => ({ from: span[side], to: { x: outward(side) * x, y } }));

/** The skin of neck, shoulders and trunk at each point of the picture. */
export const bustFlesh = (figure: Figure, { hardness }: Lighting): ((point: Point) => Flesh) => {
  const { neck, pose, outline, unit, levels } = figure;
  const swatch = learnedSwatch("bust");
  const shade = lerp(SHADE_CONTRAST.flat, SHADE_CONTRAST.hard, smoothStep(0, 0.6, hardness));
  const toBust = warpThrough([
    ...pinsOf(neck.top, BUST.neckTop),
    ...pinsOf(neck.base, BUST.neckBase),
    ...pinsOf(pose.shoulder, BUST.shoulder),
    ...pinsOf(outline[0], BUST.armpit),
  ]);
  return (point) => {
    const { x, y } = toBust(point);
    const [broad, bones] = swatch(0.5 + x / (2 * BUST.halfWidth), (y - BUST.top) / (BUST.bottom - BUST.top));
    const row = outlineAt(figure, point.y);
    const trunkTurn = clamp((2 * (point.x - middleOf(row).x)) / widthOf(row), -1, 1);
    const onNeck = smoothStep(NOTCH + 0.03, BUST.neckBase.y + 0.03, y + 4 * x * x);
    const notch = bell(x, 0, 0.02) * bell(y, NOTCH, 0.018);
    const navel = bell(trunkTurn, 0, 0.045) * bell((point.y - levels.waist) / unit, 0.06, 0.02);
    const relief = (bones - 1) * smoothStep(BUST.shoulder.x, 0.2, Math.abs(x));
    const shading = broad ** (broad < 1 ? shade : CONTRAST.light) * (1 + CONTRAST.bones * relief);
    return {
      faceX: lerp(
        trunkTurn * lerp(0.4, 0.85, smoothStep(0.1, 0.35, y)),
        clamp(x / BUST.neckBase.x, -0.85, 0.85),
        onNeck,
      ),
      // What is light in the average faces the sky, and on dark skin gleams.
      faceY: -1.6 * relief,
      exposure: shading * (1 - 0.1 * notch - 0.4 * navel),
      tint: [1, 1, 1],
    };
  };
};
