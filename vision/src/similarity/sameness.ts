import { DUPLICATE_ABOVE } from "@penderie/core";
import { lerp } from "../geometry/scalar";
import { type Profile, profileAt } from "../geometry/series";
import type { Likeness } from "../types";
import { dot, unpackLikeness } from "./likeness";
import { dyeDistance, lightnessOf } from "./tints";

/** From the cosine of two identities to sameness. The middle point is where copies and different garments part. */
const SAMENESS: Profile = [
  [0, 0],
  [0.58, DUPLICATE_ABOVE],
  [1, 1],
];
/** In CIELAB units: other light moves a middling colour this far, and each further unit takes this off the cosine. */
const RELIGHTING = { reach: 6, penalty: 0.12 };

/** From 0 to 1: how surely two pictures show the very same garment in the same colour. */
export const sameness = (a: Likeness, b: Likeness): number => {
  const [first, second] = [unpackLikeness(a), unpackLikeness(b)];
  // Light moves a pale colour about twice as far as a dark one.
  const sway = lerp(0.5, 1.35, (lightnessOf(first) + lightnessOf(second)) / 200);
  const recolouring = RELIGHTING.penalty * Math.max(0, dyeDistance(first, second) / sway - RELIGHTING.reach);
  return profileAt(SAMENESS, dot(first.identity, second.identity) - recolouring);
};
