import type { Patch } from "../../../geometry/strip";

/** In centimetres: a belt's length and the width of its ring, and the narrowest, usual and widest strap. */
export const BELT = { length: 100, ring: 22, narrow: 2.2, usual: 4.1, wide: 5.6 };

export type Strap = {
  /** As much of a belt's outside as its photo shows, with `u` along it. */
  photo: Patch;
  /** That length over its width. */
  slimness: number;
  /** Its width. */
  centimetres: number;
  /** The likeliest `u` for its buckle. */
  buckleNear?: number;
};
