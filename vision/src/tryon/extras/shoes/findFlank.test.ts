import { expect, it } from "vitest";
import { evenly } from "../../../geometry/scalar";
import { isInside, maskFrom } from "../../../image/mask";
import { findFlank } from "./findFlank";

it.each([
  [1, 0],
  [-1, 0],
  [1, 0.3],
  [-1, 0.3],
])("reads a shoe whose toe points along %i, on a floor that slopes by %f, from its own pixels", (toToe, slope) => {
  const mask = maskFrom({ width: 160, height: 110 }, (_, x, y) => {
    const height = 85 + slope * (x - 80) - y;
    return Number(height > 0 && height < 42 - 0.2 * toToe * (x - 80));
  });
  const { photo, sole } = findFlank(mask, "trainers");
  expect(toToe * (photo(0.5, 1).x - photo(0.5, 0).x)).toBeGreaterThan(120);
  const read = evenly(5, (u) => [photo(u, 0.4), photo(u, 0.9), sole(u, 0.5)]).flat();
  expect(read.filter(({ x, y }) => !isInside(mask)(x, y))).toEqual([]);
});
