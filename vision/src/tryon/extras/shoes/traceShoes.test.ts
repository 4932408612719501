import { expect, it } from "vitest";
import { dot } from "../../../geometry/point";
import { areaOf, boundsOf, maskFrom } from "../../../image/mask";
import { traceShoes } from "./traceShoes";

const SIZE = { width: 160, height: 160 };
const SOLE_AREA = Math.PI * 26 * 65;

/** What the head should say of oval soles at these distances from the middle. */
const mapsOf = (toToe, places, halfWidth = 26) => {
  const along = (x, y) => ((x - 80) * toToe.x + (y - 80) * toToe.y) / 65;
  const aside = (x, y) => (x - 80) * toToe.y - (y - 80) * toToe.x;
  const depth = (x, y) => 1 - Math.min(...places.map((at) => Math.hypot(along(x, y), (aside(x, y) - at) / halfWidth)));
  return {
    whole: maskFrom(SIZE, (_, x, y) => Number(depth(x, y) > 0)),
    core: maskFrom(SIZE, (_, x, y) => Math.min(1, 2 * depth(x, y))),
    along: maskFrom(SIZE, (_, x, y) => (1 + along(x, y)) / 2),
    lining: maskFrom(SIZE, () => 0),
  };
};

it.each([
  ["a pair that overlaps", [-22, 22]],
  ["a pair with a gap", [-30, 30]],
  ["a lone shoe", [0]],
])("parts %s, whichever way its toes point", (_, places) => {
  for (const angle of [0, 1, 2.4, 4.7]) {
    const toToe = { x: Math.cos(angle), y: Math.sin(angle) };
    const shoes = traceShoes(mapsOf(toToe, places));
    expect(shoes).toHaveLength(places.length);
    for (const { outline, heading } of shoes) {
      expect(dot(heading, toToe)).toBeGreaterThan(0.99);
      expect(Math.abs(areaOf(outline) / SOLE_AREA - 1)).toBeLessThan(0.15);
    }
  }
});

it("leaves out a lace that trails on the floor", () => {
  const maps = mapsOf({ x: 0, y: 1 }, [0]);
  const whole = maskFrom(SIZE, (at, _x, y) => Number(maps.whole.data[at] || Math.abs(y - 80) < 3));
  expect(boundsOf(traceShoes({ ...maps, whole })[0].outline).width).toBeLessThan(58);
});

it("does not take a pair that it cannot part for one shoe", () => {
  expect(traceShoes(mapsOf({ x: 0, y: 1 }, [0], 50))).toEqual([]);
});
