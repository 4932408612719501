import { expect, test } from "vitest";
import { widthOf } from "../../geometry/strip";
import { createMask, maskFrom } from "../../image/mask";
import { PARTS } from "../../person/person";
import { measureTrunk } from "./trunk";

const SIZE = { width: 200, height: 400 };
const LEVELS = { shoulder: 100, armpit: 122, waist: 162, hip: 200, crotch: 218 };
const pair = (half, y) => ({ left: { x: 100 - half, y, visibility: 1 }, right: { x: 100 + half, y, visibility: 0.1 } });

/** The widths of a trunk in clothes that reach `half` to each side. The pose doubts the arm on the right. */
const widthsIn = (half, arms, hips, brawn = 0, heft = 0) => {
  const parts = {
    ...Object.fromEntries([...PARTS, "arms"].map((part) => [part, createMask(SIZE)])),
    whole: maskFrom(SIZE, (_, x, y) => Number(Math.abs(x - 99.5) < half && y < 230)),
  };
  const pose = { ...arms, hip: pair(hips, 200), knee: pair(12, 275), ankle: pair(12, 350) };
  return measureTrunk({ pose, parts, unit: 100, brawn }, LEVELS, heft).map(widthOf);
};
const FACING = { shoulder: pair(32, 100), elbow: pair(38, 155), knuckle: pair(42, 215) };

test("a full figure that stands turned is not slimmed to the gap between its joints", () => {
  const turned = { shoulder: pair(21, 100), elbow: pair(24, 155), knuckle: pair(24, 215) };
  expect(Math.min(...widthsIn(32, turned, 12))).toBeGreaterThan(1.2 * widthOf(turned.shoulder));
});

test("the sleeve of someone who faces the camera is no part of their chest, though it hides the elbow", () => {
  expect(widthsIn(48, FACING, 18)[0]).toBeLessThan(widthOf(FACING.shoulder));
});

test("a hidden chest is broader for a man's build", () => {
  expect(widthsIn(48, FACING, 18, 1)[0]).toBeGreaterThan(1.05 * widthsIn(48, FACING, 18)[0]);
});

test("a hidden trunk is broader for a large body", () => {
  expect(widthsIn(48, FACING, 18, 0, 1)[0]).toBeGreaterThan(1.15 * widthsIn(48, FACING, 18)[0]);
});
