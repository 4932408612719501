import { noise } from "../../../geometry/noise";
import { DOWN } from "../../../geometry/point";
import { bell, clamp } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { blur } from "../../../image/blur";
import { type Mask, maskFrom } from "../../../image/mask";
import type { Pictured } from "./pictured";

const SIZE = { width: 64, height: 160 };
/** How many of those pixels of its side show for each radian that it is turned. */
const SIDE_SEEN = 30;
/** Half widths from heel to toe, in the pixels of its sketch. */
// prettier-ignore
const OUTLINE: Profile = [[2, 0], [6, 11], [20, 20], [65, 23], [100, 27], [120, 25.5], [138, 19], [151, 11], [158, 0]];
// prettier-ignore
const LINING: Profile = [[6, 0], [20, 16], [60, 18.5], [86, 19], [97, 14], [103, 0]];

/** `shift` moves it aside at the heel, and less so toward the toe. */
const shapeOf = (halfWidths: Profile, shift = 0): Mask =>
  blur(
    maskFrom(SIZE, (_, x, y) =>
      clamp(profileAt(halfWidths, y) - Math.abs(x + 0.5 - SIZE.width / 2 - shift * (1 - y / SIZE.height))),
    ),
    1,
  );

/** A black leather flat seen from above, with creases over the toes. `light` runs from -1 on the left to 1. */
export const plainShoe = (light: number, turn: number): Pictured => ({
  outline: shapeOf(OUTLINE),
  lining: shapeOf(LINING, SIDE_SEEN * turn),
  heading: DOWN,
  slant: turn / 2,
  density: 1,
  sole: [46, 36, 30],
  colourIn: ({ x, y }) => {
    const aside = x - SIZE.width / 2 - 8 * light;
    const creases = noise(x / 15 + 9 * turn, y / 7);
    const sheen = 26 * bell(aside, 0, 15) * bell(y, 122, 26) * (1 + 0.7 * creases);
    const glint = 75 * bell(aside + 2 * creases, 0, 4.5) * bell(y + 4 * creases, 138, 8);
    const level = 12 + sheen + glint;
    return [level, level, 1.06 * level];
  },
});
