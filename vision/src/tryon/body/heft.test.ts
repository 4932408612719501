import { expect, test } from "vitest";
import { createMask, maskFrom } from "../../image/mask";
import { heftOf } from "./heft";

const SIZE = { width: 200, height: 400 };
const pair = (y) => ({ left: { x: 80, y }, right: { x: 120, y } });
const pose = { shoulder: pair(100), hip: pair(200), knee: pair(275), ankle: pair(350) };

test.each([
  ["a middling person", [95, 45, 33], 0],
  ["a large person in a jacket", [130, 62, 44], 1],
  ["a slim person in a big coat", [135, 42, 30], 0],
  ["a slim person in a big coat and wide trousers", [135, 66, 66], 0],
])("the heft of %s", (_, [trunk, calves, ankles], heft) => {
  const whole = maskFrom(SIZE, (_, x, y) => Number(x < (y < 240 ? trunk : y < 320 ? calves : ankles)));
  expect(heftOf({ pose, parts: { whole, bag: createMask(SIZE) }, unit: 100 })).toBe(heft);
});
