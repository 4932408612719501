import { expect, test } from "vitest";
import { pathAt } from "../../../geometry/path";
import { bothSides, SIDES } from "../../../geometry/point";
import { seriesAt } from "../../../geometry/series";
import { unionOf } from "../../../image/area";
import { createMask, maskFrom } from "../../../image/mask";
import { gapBetween } from "../figure";
import { measureLegs } from "./measureLeg";

const SIZE = { width: 300, height: 400 };
const span = (half, y) => ({ left: { x: 150 - half, y }, right: { x: 150 + half, y } });

const NONE = createMask(SIZE);
const MIDDLING = [34, 30, 21, 20, 12];

/** Legs of these radii from hip to ankle, all read as one `part`, through these knees and ankles. A unit is 200. */
const measureIn = (part, radii, knee, ankle, { isInCoat = false, shown = SIDES } = {}) => {
  const toe = bothSides((side) => ({ ...ankle[side], y: 385 }));
  const pose = { hip: span(30, 0), knee, ankle, toe };
  const isOnLeg = (side, x, t) =>
    Math.abs(x - pathAt([pose.hip[side], knee[side], ankle[side]], t).x) < seriesAt(radii, t);
  const legs = maskFrom(SIZE, (_, x, y) => Number(y < 330 && shown.some((side) => isOnLeg(side, x, y / 330))));
  const shoes = maskFrom(SIZE, (_, x, y) => Number(y >= 330 && SIDES.some((side) => Math.abs(x - ankle[side].x) < 15)));
  const whole = isInCoat ? maskFrom(SIZE, () => 1) : unionOf(legs, shoes);
  const parts = { skin: NONE, bottom: NONE, arms: NONE, [part]: legs, shoes, whole };
  return measureLegs({ unit: 200, brawn: 0, pose, parts }, span(66, 0));
};
const measure = (radii, knees, ankles) => measureIn("skin", radii, span(knees, 165), span(ankles, 330));
const kneesApart = ({ left, right }) => pathAt(right.axis, 0.5).x - pathAt(left.axis, 0.5).x;
const kneesAt = (left, right) => ({ left: { x: left, y: 165 }, right: { x: right, y: 165 } });
const inCoat = (knee, ankle) => measureIn("outer", MIDDLING, knee, ankle, { isInCoat: true });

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

test("full calves in tights keep their girth, and straight trousers as wide do not lend theirs", () => {
  const calfIn = (radii) => seriesAt(measureIn("bottom", radii, span(42, 165), span(50, 330)).left.radii, 0.66);
  expect(calfIn([36, 36, 34, 31, 28, 28, 30, 26, 18, 15])).toBeGreaterThan(27);
  expect(calfIn([36, 31, 30, 30])).toBeLessThan(25);
});

test("knees that baggy trousers bowed out are straightened, and bare ones stay", () => {
  expect(kneesApart(measureIn("bottom", [40, 38, 34], span(46, 165), span(26, 330)))).toBeLessThan(70);
  expect(Math.abs(kneesApart(measure(MIDDLING, 46, 26)) - 92)).toBeLessThan(3);
});

test("two hidden knees that both bow far out are straightened", () => {
  expect(kneesApart(inCoat(span(60, 165), span(20, 330)))).toBeLessThan(70);
});

test("a knee that is plainly bent stays bent", () => {
  const ankle = { left: { x: 150, y: 330 }, right: { x: 180, y: 330 } };
  expect(pathAt(measureIn("bottom", [36, 28, 22], kneesAt(90, 178), ankle).left.axis, 0.5).x).toBeLessThan(106);
});

test("knees that a skirt hid do not sink into each other", () => {
  expect(kneesApart(inCoat(span(12, 165), span(12, 330)))).toBeGreaterThan(42);
});

test("a leg that a coat hid is not traced onto the bare one", () => {
  const legs = measureIn("skin", MIDDLING, kneesAt(110, 112), span(20, 330), { isInCoat: true, shown: ["left"] });
  expect(kneesApart(legs)).toBeGreaterThan(59);
});
