import fc from "fast-check";
import { expect, test } from "vitest";
import { add, distance } from "./point";
import { warpThrough } from "./warp";

const GRID = [0, 100, 200].flatMap((y) => [0, 100, 200].map((x) => ({ x, y })));
const nudge = fc.record({ x: fc.integer({ min: -30, max: 30 }), y: fc.integer({ min: -30, max: 30 }) });

test("takes each pin where it asks", () => {
  fc.assert(
    fc.property(fc.tuple(...GRID.map(() => nudge)), (nudges) => {
      const pins = GRID.map((from, index) => ({ from, to: add(from, nudges[index]) }));
      const warp = warpThrough(pins);
      for (const { from, to } of pins) expect(distance(warp(from), to)).toBeLessThan(0.2);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("stays flat when the pins only turn, stretch and move the plane", () => {
  const flat = ({ x, y }) => ({ x: 2 * x - y + 5, y: 0.5 * x + y });
  const warp = warpThrough(GRID.map((from) => ({ from, to: flat(from) })));
  expect(distance(warp({ x: 333, y: -41 }), flat({ x: 333, y: -41 }))).toBeLessThan(1e-6);
});

test("two pins on one spot meet half way", () => {
  const pins = [...GRID.map((from) => ({ from, to: from })), { from: { x: 100, y: 100 }, to: { x: 110, y: 100 } }];
  expect(warpThrough(pins)({ x: 100, y: 100 }).x).toBeCloseTo(105, 1);
});
