import { expect, test } from "vitest";
import { pathAt } from "../../geometry/path";
import { SIDES } from "../../geometry/point";
import { seriesAt } from "../../geometry/series";
import { createMask, maskFrom } from "../../image/mask";
import { gapBetween } from "./figure";
import { measureLegs } from "./measureLeg";

const SIZE = { width: 300, height: 400 };
const span = (half, y) => ({ left: { x: 150 - half, y }, right: { x: 150 + half, y } });

/** Bare legs of these radii from hip to ankle, whose knees and ankles are this far from the middle. A unit is 200. */
const measure = (radii, knees, ankles) => {
  const pose = { hip: span(30, 0), knee: span(knees, 165), ankle: span(ankles, 330), toe: span(ankles, 385) };
  const isOnLeg = (side, x, t) =>
    Math.abs(x - pathAt([pose.hip[side], pose.knee[side], pose.ankle[side]], t).x) < seriesAt(radii, t);
  const skin = maskFrom(SIZE, (_, x, y) => Number(SIDES.some((side) => isOnLeg(side, x, Math.min(1, y / 330)))));
  const none = createMask(SIZE);
  return measureLegs(
    { unit: 200, brawn: 0, pose, parts: { skin, whole: skin, arms: none, shoes: none, bag: none } },
    span(66, 0),
  );
};

test("full thighs that touch are not slimmed apart", () => {
  const legs = measure([38, 33, 27, 24, 13], 26, 22);
  expect(gapBetween(legs, 0.4)).toBeLessThan(2);
  expect(seriesAt(legs.left.radii, 0.4)).toBeGreaterThan(27);
});

test("crossed legs keep their own lines and widths", () => {
  const { left, right } = measure([34, 28, 20, 19, 12], 2, -28);
  expect(pathAt(left.axis, 0.7).x - pathAt(right.axis, 0.7).x).toBeGreaterThan(14);
  expect(Math.max(seriesAt(left.radii, 0.65), seriesAt(right.radii, 0.65))).toBeLessThan(24);
});
