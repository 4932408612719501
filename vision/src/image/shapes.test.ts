import { expect, test } from "vitest";
import { areaOf, createMask, maskFrom, mirrorMask } from "./mask";
import { partsOf } from "./regions";
import { centreOfMass, hullOf, pointsIn } from "./shapes";

const drawn = (...rows) =>
  maskFrom({ width: rows[0].length, height: rows.length }, (_, x, y) => Number(rows[y][x] === "#"));

test("a mask's points and its centre are measured from the middles of its pixels", () => {
  const mask = drawn("#...", "..#.");
  expect(pointsIn(mask)).toEqual([
    { x: 0.5, y: 0.5 },
    { x: 2.5, y: 1.5 },
  ]);
  expect(centreOfMass(mask)).toEqual({ x: 1.5, y: 1 });
  expect(centreOfMass(mirrorMask(mask))).toEqual({ x: 2.5, y: 1 });
});

test("a hull spans notches and empty rows, and an empty mask has none", () => {
  expect(hullOf(drawn(".#.#.", ".....", ".#.#.", "....."))).toEqual(drawn(".###.", ".###.", ".###.", "....."));
  expect(areaOf(hullOf(createMask({ width: 4, height: 4 })))).toBe(0);
});

test("a mask falls into its parts, largest first and without the crumbs", () => {
  expect(partsOf(drawn("##.#.###"), 2)).toEqual([drawn(".....###"), drawn("##......")]);
});
