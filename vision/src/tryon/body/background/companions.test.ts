import { expect, test } from "vitest";
import { unionOf } from "../../../image/area";
import { areaOf, createMask, maskFrom, sampleMask } from "../../../image/mask";
import { findCompanions, withoutCompanions } from "./companions";

const SIZE = { width: 300, height: 400 };
const NONE = createMask(SIZE);
const pair = (reach, y) => ({ left: { x: 150 - reach, y }, right: { x: 150 + reach, y } });
const POSE = {
  nose: { x: 150, y: 50 },
  mouth: pair(5, 60),
  shoulder: pair(28, 100),
  elbow: pair(30, 150),
  wrist: pair(30, 200),
  knuckle: pair(30, 210),
  hip: pair(15, 200),
  knee: pair(15, 280),
  ankle: pair(15, 360),
  toe: pair(15, 380),
};
const standing = (middle, soles = 380, halfWidth = 38) =>
  maskFrom(SIZE, (_, x, y) => Number(y > 25 && y < soles && Math.abs(x - middle) < (y < 90 ? 16 : halfWidth)));
const readAs = (whole) => ({ pose: POSE, unit: 100, size: SIZE, parts: { whole }, missed: NONE });

test("a friend at the shoulder is parted from the person, though the two were read as one", () => {
  const both = unionOf(standing(150), standing(224));
  const { parts } = withoutCompanions(readAs(both), findCompanions({ main: both, others: NONE }, readAs(both)));
  expect([115, 185, 224].map((x) => sampleMask(parts.whole, x, 150))).toEqual([1, 1, 0]);
  expect([150, 224].map((x) => sampleMask(parts.whole, x, 50))).toEqual([1, 0]);
});

test.each([
  ["a wide cape", standing(150, 380, 90), NONE],
  ["someone farther back", unionOf(standing(150), standing(224, 300)), NONE],
  ["a blurred passer-by", standing(150), standing(224)],
])("%s is no companion", (_, main, others) => {
  expect(areaOf(findCompanions({ main, others }, readAs(main)))).toBe(0);
});
