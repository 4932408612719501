import fc from "fast-check";
import { expect, test } from "vitest";
import { areaOf, maskFrom } from "../image/mask";
import { cheapestCut } from "./cheapestCut";

const SIZE = { width: 3, height: 3 };
const masks = (min, max) =>
  fc
    .array(fc.integer({ min, max }), { minLength: 9, maxLength: 9 })
    .map((values) => maskFrom(SIZE, (at) => values[at]));

const gainOf = (isChosen, gains, { data: ties }) => {
  const parting = (one, other) => (isChosen(one) === isChosen(other) ? 0 : ties[one] + ties[other]);
  return areaOf(
    maskFrom(
      SIZE,
      (at, x, y) => isChosen(at) * gains.data[at] - (x && parting(at, at - 1)) - (y && parting(at, at - 3)),
    ),
  );
};

test("no other choice gains more, and none is made that gains too little", () => {
  fc.assert(
    fc.property(masks(-20, 20), masks(0, 4), (gains, ties) => {
      const most = Math.max(...Array.from({ length: 512 }, (_, bits) => gainOf((at) => (bits >> at) & 1, gains, ties)));
      const { data: chosen } = cheapestCut(gains, ties, most);
      expect(gainOf((at) => chosen[at], gains, ties)).toBeCloseTo(most);
      expect(areaOf(cheapestCut(gains, ties, most + 1))).toBe(0);
    }),
    { seed: 1, numRuns: 60 },
  );
});
