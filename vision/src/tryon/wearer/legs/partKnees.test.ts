import { expect, test } from "vitest";
import { bothSides } from "../../../geometry/point";
import { evenly, lerp } from "../../../geometry/scalar";
import { gapBetween } from "../../body/figure";
import { bowOf } from "../../body/legs/stance";
import { boneLine } from "../../body/limb";
import { partKnees } from "./partKnees";

const span = (half, y) => ({ left: { x: 100 - half, y }, right: { x: 100 + half, y } });

/** Someone whose knees and ankles are this far from the middle. A unit is 100. */
const standing = (knees, ankles, leg = {}) => {
  const joints = [span(17, 120), span(knees, 200), span(ankles, 270)];
  return {
    unit: 100,
    pose: { shoulder: span(32, 20), hip: joints[0], ankle: joints[2] },
    levels: { shoulder: 20, armpit: 42, hip: 120, knee: 200, ankle: 270 },
    outline: [span(33, 42), span(33, 270)],
    legs: bothSides((side) => ({
      axis: boneLine(joints.map((joint) => joint[side])),
      radii: evenly(41, (t) => lerp(15, 6, t)),
      realFrom: 1,
      shodFrom: 1,
      ...leg,
    })),
  };
};

test("thighs that touch are parted for long shorts, and the feet stay", () => {
  const { legs } = partKnees(standing(8, 10), 0.4);
  expect(gapBetween(legs, 0.4)).toBeGreaterThan(4);
  expect(legs.left.axis.at(-1)).toEqual({ x: 90, y: 270 });
});

test("of crossed legs only the one in front bends", () => {
  const { legs } = partKnees(standing(2, -10), 0.4);
  expect(bowOf(legs.left, "left")).toBeLessThan(3);
  expect(bowOf(legs.right, "right")).toBeGreaterThan(8);
});

test.each([
  ["in the shortest shorts", standing(8, 10), 0.2],
  ["in tall boots", standing(8, 10, { shodFrom: 0.55 }), 0.4],
  ["that are bare and nearly apart", standing(11, 10, { realFrom: 0.3 }), 0.4],
])("knees %s stay where they are", (_, figure, hem) => {
  expect(partKnees(figure, hem)).toBe(figure);
});
