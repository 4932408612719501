import { nearestOnSegment } from "../../../geometry/path";
import { between, bothSides, DOWN, outward, type Point, SIDES, step } from "../../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { middleOf, type Span, widthOf } from "../../../geometry/strip";
import { type Pin, warpThrough } from "../../../geometry/warp";
import { isInside, type Mask } from "../../../image/mask";
import { type Figure, outlineAt } from "../figure";
import { belowJawOf } from "../head/jaw";
import type { Lighting } from "../light/lighting";
import { type Flesh, learnedSwatch } from "./flesh";
import { armpitOf } from "./skinShapes";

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
const CONTRAST = { light: 0.3, bones: 1.75 };
/** A flash or a window ahead leaves little shade under the jaw. */
const SHADE_CONTRAST = { flat: 0.27, hard: 0.65 };
/** In units: the notch between the collarbones, below the middle of the shoulders. */
const NOTCH = -0.075;
/** How far the ridge of the shoulders and the top of the chest face up. */
const SKYWARD = { ridge: 0.6, chest: 0.12 };

/** The muscle from behind the ear to the notch, on the right of the average bust. */
const CORD = { from: { x: 0.09, y: -0.3 }, to: { x: 0.02, y: -0.085 } };
/** The share of light that it gains and the hollows beside it lose, with no brawn and with all of it. */
const CORD_RELIEF = [0.06, 0.1] as const;
/** The share of its light that the neck loses right under the jaw at full contrast, and in units where that fades out and how far it falls aside. */
const UNDER_JAW = { loss: 0.5, reach: [0.09, 0], aside: 0.04 } as const;
/** The share of light that gives the form of the chest. */
const CHEST_RELIEF = 0.1;

const cordAt = ({ x, y }: Point): number => {
  const along = (y - CORD.from.y) / (CORD.to.y - CORD.from.y);
  const aside = Math.abs(x) - lerp(CORD.from.x, CORD.to.x, along);
  const hollows = bell(aside, -0.03, 0.014) + bell(aside, 0.05, 0.025) * smoothStep(0.3, 0.8, along);
  return smoothStep(1.1, 0.9, along) * (bell(aside, 0, 0.016) - hollows);
};

const pinsOf = (span: Span, { x, y }: Point): Pin[] =>
  SIDES.map((side) => ({ from: span[side], to: { x: outward(side) * x, y } }));

/**
 * How much of the photo's own skin is used at each height of the trunk. Between old clothes on both collarbones, the chest
 * would be a mere patch, with their shadows and half a necklace on it.
 */
export const realChestShare = (
  { neck, shoulderTip, levels, unit }: Figure,
  oldClothes: Mask,
): ((y: number) => number) => {
  const collarbones = SIDES.map((side) => step(between(neck.base[side], shoulderTip[side], 0.25), DOWN, 0.07 * unit));
  if (!collarbones.every(({ x, y }) => isInside(oldClothes)(x, y))) return () => 1;
  const [throat, midriff] = [middleOf(neck.base).y, lerp(levels.armpit, levels.waist, 0.5)];
  return (y) => (y > midriff ? 1 : smoothStep(0.1, 0.04, (y - throat) / unit));
};

/** The skin of neck, shoulders and trunk at each point of the picture. */
export const bustFlesh = (figure: Figure, { hardness, side: lit }: Lighting): ((point: Point) => Flesh) => {
  const { neck, pose, outline, unit, levels, shoulderTip, brawn } = figure;
  const belowJaw = belowJawOf(figure);
  const armpits = bothSides((side) => armpitOf(figure, side));
  const swatch = learnedSwatch("bust");
  const shade = lerp(SHADE_CONTRAST.flat, SHADE_CONTRAST.hard, smoothStep(0, 0.6, hardness));
  const toLight = UNDER_JAW.aside * unit * lit;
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
    const underJaw =
      UNDER_JAW.loss * shade * smoothStep(...UNDER_JAW.reach, belowJaw({ x: point.x + toLight, y: point.y }));
    const onThroat = lerp(...CORD_RELIEF, brawn) * cordAt({ x, y }) - underJaw;
    // The chest rises to either side of the breastbone, and sinks again before each shoulder.
    const chest =
      bell(y, 0.09, 0.09) * (bell(Math.abs(x), 0.1, 0.06) - bell(Math.abs(x), 0.2 + 0.4 * y, 0.03) - 0.7) -
      bell(x, 0, 0.03) * smoothStep(0.02, 0.22, y);
    const side = x < 0 ? "left" : "right";
    const belowRidge = nearestOnSegment(point, neck.base[side], shoulderTip[side]).gap / unit;
    const skyward =
      (1 - onNeck) *
      (SKYWARD.ridge * smoothStep(0.11, 0.01, belowRidge) + SKYWARD.chest * bell(y, 0.04, 0.13) * bell(x, 0, 0.2));
    // A groove parts the chest from the shoulder, and deepens into the armpit.
    const [out, up] = [(outward(side) * (point.x - armpits[side].x)) / unit, (armpits[side].y - point.y) / unit];
    const groove =
      bell(out, -0.3 * up, 0.012 + 0.2 * Math.max(0, up)) * smoothStep(0.17, -0.03, up) * smoothStep(-0.15, -0.05, up);
    const shoulderTurn = outward(side) * (0.15 + 0.65 * smoothStep(0, 0.15, out + 0.2 * up));
    return {
      faceX: lerp(
        lerp(shoulderTurn * smoothStep(0, 0.2, Math.abs(x)), 0.85 * trunkTurn, smoothStep(0.12, 0.35, y)),
        clamp(x / BUST.neckBase.x, -0.72, 0.72),
        onNeck,
      ),
      // What is light in the average faces the sky.
      faceY: -1.3 * relief - skyward,
      exposure: shading * (1 + onThroat + CHEST_RELIEF * chest - 0.1 * notch - 0.4 * navel - 0.24 * groove),
      // The shade on a neck is lit by the sky, and so is less red than that on a limb.
      tint: [shading ** 0.1, 1, shading ** -0.06],
    };
  };
};
