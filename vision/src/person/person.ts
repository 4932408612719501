import type { Box } from "../geometry/box";
import type { Point, Sides } from "../geometry/point";
import type { Mask } from "../image/mask";

/**
 * `skin` includes the face, a beard, watches and small jewellery; `head` is a hat or any head covering; `bottom`
 * includes tights and `shoes` socks; `neckwear` is a scarf or tie. Other people are `background`.
 */
export const PARTS = [
  "background",
  "hair",
  "skin",
  "glasses",
  "head",
  "top",
  "outer",
  "bottom",
  "dress",
  "shoes",
  "neckwear",
  "belt",
  "bag",
] as const;
export type Part = (typeof PARTS)[number];

/** `visibility` runs from 0, hidden or out of frame, to 1. */
export type Landmark = Point & { visibility: number };

type PairedJoint =
  "eye" | "ear" | "mouth" | "shoulder" | "elbow" | "wrist" | "knuckle" | "hip" | "knee" | "ankle" | "heel" | "toe";

/** A limb's side is the side of the picture that its shoulder or hip is on, even where legs or arms cross. */
export type Pose = { nose: Landmark } & Record<PairedJoint, Sides<Landmark>>;

/** In degrees: how far the body is turned from facing the camera, and the lower thigh is lifted from upright. */
export type Stance = { turn: number; thighLift: number };

/** How likely each part is at each pixel; they sum to 1. */
export type Parts = Record<Part, Mask>;

/** The main person in a photo. The pose and the box are in the photo's pixels. */
export type Person = {
  pose: Pose;
  /** The part of the photo that the masks cover, with a margin of background around the person. */
  box: Box;
  parts: Parts;
  /** The part of `parts.skin` that is arm or hand, with gloves and a phone held up. */
  arms: Mask;
  stance: Stance;
  /** What they carry that is in no part, such as an umbrella or the end of a strap, over a wider box. */
  missed: { box: Box; mask: Mask };
};
