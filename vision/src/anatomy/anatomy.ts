import type { Point, Sides } from "../geometry/point";
import type { Mask } from "../image/mask";

/** A line across a sleeve or trouser leg. `outer` is on the edge away from the garment's middle. */
export type Rung = { outer: Point; inner: Point };

/** In the order of training/anatomy/neck_style.py. Square necklines and straps count as `round`. */
export const NECK_STYLES = ["round", "vee", "standing", "turnDown", "lapels", "hood"] as const;
export type NeckStyle = (typeof NECK_STYLES)[number];

export type Design = {
  /** Its cloth has stripes, checks or a print all over. */
  isPatterned: boolean;
  /** It may have a picture or lettering. On cloth with neither, what stands out is a fold, gloss or a fitting. */
  hasGraphic: boolean;
};

/** A top, an outer or a dress. */
export type UpperAnatomy = Design & {
  shape: "upper";
  /** Where the shoulder line meets the neck opening, or the foot of the collar or hood. */
  neck: Sides<Point>;
  /** The lowest point of the neck opening at the front. */
  throat: Point;
  neckStyle: NeckStyle;
  /** Points on the fur of its hood or collar, if it has any. */
  fur: Point[];
  /** The top of the armhole: on a strap, its outer corner. */
  shoulder: Sides<Point>;
  /** The bottom of the armhole, even where a sleeve lies against the body and hides it. */
  armpit: Sides<Point>;
  hem: Sides<Point>;
  /** It ends at the bust, so `neck` and `shoulder` are only the peaks of its top edge. */
  isStrapless: boolean;
  /** Rungs from the armhole (shoulder to armpit) to the cuff. Null for no sleeve, or one that its twin should replace. */
  sleeves: Sides<Rung[] | null>;
  /** Its sleeves are out of sight, so their rungs lie on the side of the body and say nothing of their length. */
  hidesSleeves: boolean;
  /** A jumpsuit or a snowsuit from its waist down; null for anything else. */
  trousers: { waist: Sides<Point>; legs: Sides<Rung[]> } | null;
  /** Which cloth is sleeve rather than body. */
  sleeveMask: Mask;
  /** What the wearer hides: the inside of the back, with its label, seen through the neckline or an open front, and a hood above collar height. */
  insideMask: Mask;
};

export type Body = Pick<UpperAnatomy, "shoulder" | "armpit" | "hem">;

/** Trousers, shorts or a skirt. */
export type LowerAnatomy = Design & {
  shape: "lower";
  waist: Sides<Point>;
  /** The middle of the front waistband's top edge. Any cloth above it is the inside of the back, with its label. */
  waistFront: Point;
  /** The outer corners of the hem. */
  hem: Sides<Point>;
  /** Rungs from the crotch to each hem; null for a skirt. Trousers folded in half have the same rungs for both. */
  legs: Sides<Rung[]> | null;
};

/** How a piece of clothing is built. Points are in the sticker's pixels; masks are smaller and stretch over all of it. */
export type Anatomy = UpperAnatomy | LowerAnatomy;
