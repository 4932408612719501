import { expect, test } from "vitest";
import { bothSides } from "../../../geometry/point";
import { evenly } from "../../../geometry/scalar";
import { createMask, isInside, maskFrom } from "../../../image/mask";
import { boneLine } from "../../body/limb";
import { inNewShoes } from "./newFooting";

const span = (half, y) => ({ left: { x: 100 - half, y }, right: { x: 100 + half, y } });

/** Someone with crossed feet, whose high heels lift the ankles 42 pixels off the floor. A unit is 100. */
const stageWith = (realFrom, apart = -4) => {
  const joints = [span(17, 120), span(6, 200), span(apart, 270)];
  const whole = maskFrom({ width: 200, height: 340 }, (_, _x, y) => Number(y < 312));
  const figure = {
    unit: 100,
    pose: { shoulder: span(32, 20), hip: joints[0] },
    levels: { shoulder: 20, armpit: 42, hip: 120, knee: 200, ankle: 270 },
    outline: [span(33, 42), span(33, 270)],
    legs: bothSides((side) => ({
      axis: boneLine(joints.map((joint) => joint[side])),
      radii: evenly(41, () => 8),
      realFrom,
    })),
  };
  return {
    figure,
    parts: { whole, skin: whole, arms: createMask(whole) },
  };
};

test("painted legs are uncrossed for new shoes, and come down from their heels", () => {
  const { legs, levels } = inNewShoes(stageWith(0.9)).figure;
  expect(legs.right.axis.at(-1).x - legs.left.axis.at(-1).x).toBeGreaterThan(20);
  expect(levels.ankle).toBeCloseTo(281);
});

test("bare legs stand as they were photographed, and only their ankles are painted anew", () => {
  const stage = stageWith(0.4, 9);
  const { figure, parts } = inNewShoes(stage);
  expect(figure).toMatchObject(stage.figure);
  expect(figure.legs.left.lowestHem).toBeCloseTo(277);
  expect([230, 260].map((y) => isInside(parts.skin)(100, y))).toEqual([true, false]);
});

test("bare legs are uncrossed too, where one new shoe would hide the other", () => {
  const { legs } = inNewShoes(stageWith(0.4)).figure;
  expect(legs.right.axis.at(-1).x - legs.left.axis.at(-1).x).toBeGreaterThan(20);
});
