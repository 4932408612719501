import fc from "fast-check";
import { expect, test } from "vitest";
import { distance } from "../../../geometry/point";
import { middleOf } from "../../../geometry/strip";
import { boneLine } from "../limb";
import { armParts } from "./armShape";

const [SHOULDER, ELBOW] = [
  { x: 400, y: 200 },
  { x: 410, y: 340 },
];
const ARMHOLE = { top: { x: 390, y: 175 }, tip: { x: 407, y: 182 }, armpit: { x: 380, y: 255 } };

const wristAt = (degrees) => ({
  x: ELBOW.x + 120 * Math.sin((degrees * Math.PI) / 180),
  y: ELBOW.y + 120 * Math.cos((degrees * Math.PI) / 180),
});
const bentBy = (degrees, reach = 1) =>
  armParts({ axis: boneLine([SHOULDER, ELBOW, wristAt(degrees)]), radii: [20, 20] }, "right", ARMHOLE, reach, () => 20);

test("a forearm that is raised, as for a selfie, is a part of its own", () => {
  expect(bentBy(20)).toHaveLength(1);
  expect(bentBy(-155)).toHaveLength(2);
  expect(bentBy(-155, 0.3)).toHaveLength(1);
});

test("however the elbow is bent, the arm is finite and ends at the wrist", () => {
  const endsAtWrist = (degrees) => {
    const spans = bentBy(degrees).flatMap(({ shape }) => shape);
    expect(spans.map(middleOf).every(({ x, y }) => Number.isFinite(x + y))).toBe(true);
    expect(distance(middleOf(spans.at(-1)), wristAt(degrees))).toBeLessThan(2);
  };
  fc.assert(fc.property(fc.integer({ min: -179, max: 179 }), endsAtWrist), { seed: 3 });
});
