import type { Size } from "../../../geometry/box";
import type { Side } from "../../../geometry/point";
import { lerp, mean, smoothStep } from "../../../geometry/scalar";
import { middleOf, spanAt } from "../../../geometry/strip";
import type { Prop } from "../prop";
import { rowAreas, rowSpans } from "../silhouette";
import { findSwatch } from "../swatch";

/** In centimetres. A photo has no scale, so a bag's body is given the area of a square with one of these sides. */
const SIDE = { handbag: 27.5, shoulderBag: 22, clutch: 22.5, backpack: 33.5 };
/** Handles are much of a size, so a wide bag on which they look this short is a holdall. */
const HOLDALL = { side: 36.5, handles: [0.55, 0.35] } as const;
/** In centimetres. */
const LONGEST_DROP = { inHand: 23, slung: 58 };
/** Against the fullest row of its photo: the least that a row of a bag's body covers, and the most that its handles do. */
const FULLNESS = { body: 0.6, handles: 0.4 };
/** A body is taken to fill at least this share of its width, or a string bag would come out huge. */
const SPARSEST = 0.3;
/** A bag hangs turned toward the body's side, so it shows this share of its width. */
const TURNED = 0.88;
/** Handles over the height of the body: longer ones go over the shoulder, and shorter ones are no handles. */
const HANDLES = { long: 1.25, none: 0.12 };
/** As a share of its photo: the bulk of a backpack that is seen at an angle lies this far to one side. */
const OFF_CENTRE = 0.03;

/** Its size and the `drop` of its handles are in the pixels of a standard look. */
export type Bag = Size & {
  prop: Prop;
  style: keyof typeof SIDE;
  drop: number;
  /** How far across its photo the top of the handles is, and how far down they end. */
  grip: number;
  bodyTop: number;
};

export const measureBag = (prop: Prop, cm: number): Bag => {
  const { mask, kind } = prop;
  const areas = rowAreas(mask);
  const fullest = Math.max(...areas);
  const drop = areas.findIndex((area) => area >= FULLNESS.body * fullest);
  const handles = drop / (mask.height - drop);
  // A body that narrows toward its top is no handle.
  const hasHandles =
    areas.findIndex((area) => area >= FULLNESS.handles * fullest) > HANDLES.none * (mask.height - drop);
  const byHandles = handles > HANDLES.long ? "shoulderBag" : hasHandles ? "handbag" : "clutch";
  const style = kind === "backpack" ? kind : byHandles;
  const isHeld = style === "handbag";
  const side =
    isHeld && mask.width > mask.height
      ? lerp(SIDE.handbag, HOLDALL.side, smoothStep(...HOLDALL.handles, handles))
      : SIDE[style];
  const longest = isHeld ? LONGEST_DROP.inHand : LONGEST_DROP.slung;
  const breadth = Math.max(mean(areas.slice(drop)), SPARSEST * mask.width);
  const scale = cm * Math.min(side / Math.sqrt(breadth * (mask.height - drop)), longest / drop);
  return {
    prop,
    style,
    width: TURNED * mask.width * scale,
    height: mask.height * scale,
    drop: drop * scale,
    grip: middleOf(spanAt(rowSpans(mask), style === "clutch" ? 0.5 : 0.03)).x / mask.width,
    bodyTop: drop / mask.height,
  };
};

/** The side that a backpack's front is on, if its straps take up the other side of its photo. */
export const frontOf = ({ mask }: Prop): Side | null => {
  const { left, width } = findSwatch(mask);
  const shift = (left + width / 2) / mask.width - 0.5;
  return Math.abs(shift) < OFF_CENTRE ? null : shift < 0 ? "left" : "right";
};
