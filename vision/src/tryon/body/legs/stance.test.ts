import { expect, test } from "vitest";
import { pathAt } from "../../../geometry/path";
import { evenly, lerp } from "../../../geometry/scalar";
import { createMask, maskFrom } from "../../../image/mask";
import { settleAnkles } from "./ankles";
import { standNaturally } from "./stance";

const SIZE = { width: 200, height: 200 };
const pair = (left, right, y) => ({ left: { x: left, y }, right: { x: right, y } });

/** Legs through these places across the picture, at hip, knee and ankle. A unit is 100 pixels. */
const stand = (left, right, isBoot) => {
  const legOf = (xs) => ({
    axis: evenly(41, (t) =>
      pathAt(
        xs.map((x, at) => ({ x, y: 75 * at })),
        t,
      ),
    ),
    radii: evenly(41, (t) => lerp(15, 6, t)),
    realFrom: 1,
  });
  const legs = { left: legOf(left), right: legOf(right) };
  const shoes = maskFrom(SIZE, (_, x, y) => Number(y > 145 && isBoot(x)));
  const ankle = { left: legs.left.axis[40], right: legs.right.axis[40] };
  return standNaturally(
    {
      unit: 100,
      pose: { ankle },
      parts: { shoes, whole: shoes, skin: createMask(SIZE) },
    },
    legs,
  );
};

test("shins stand in the middle of two wide boots that touch, and fill them", () => {
  const { left, right } = stand([83, 88, 94], [117, 112, 106], (x) => x >= 81 && x < 119);
  expect([left.axis[39].x - 90.5, right.axis[39].x - 109.5].map(Math.abs).every((miss) => miss < 1.5)).toBe(true);
  expect(left.radii[39]).toBeGreaterThan(7.3);
});

test("feet that a long hem hides stand at ease, with their toes where it touched the floor", () => {
  const pose = { hip: pair(85, 115, 0), ankle: pair(110, 90, 140), toe: pair(110, 90, 160) };
  const parts = {
    shoes: createMask(SIZE),
    skin: createMask(SIZE),
    whole: maskFrom(SIZE, (_, _x, y) => Number(y < 190)),
  };
  const { left, right } = settleAnkles({ unit: 100, pose, parts });
  expect([left.ankle, right.ankle]).toEqual([
    { x: 87.5, y: 156.5 },
    { x: 117.75, y: 160 },
  ]);
});

test("no shoe is left empty when the pose puts both ankles to one side", () => {
  const pose = { ankle: pair(80, 100, 140), toe: pair(98, 116, 180) };
  const shoes = maskFrom(SIZE, (_, x, y) => Number(y > 160 && y < 185 && [98, 116].some((at) => Math.abs(x - at) < 8)));
  const parts = { shoes, skin: createMask(SIZE), whole: maskFrom(SIZE, (_, _x, y) => Number(y < 185)) };
  const { left, right } = settleAnkles({ unit: 100, pose, parts });
  expect(Math.abs(left.ankle.x - 98) + Math.abs(right.ankle.x - 116)).toBeLessThan(5);
});

test("heels that touch keep an ankle each", () => {
  const pose = { ankle: pair(90, 110, 150), toe: pair(70, 130, 180) };
  const shoes = maskFrom(SIZE, (_, x, y) => Number(y > 155 && y < 185 && Math.abs(x - 100) < y - 140));
  const parts = { shoes, skin: createMask(SIZE), whole: maskFrom(SIZE, (_, _x, y) => Number(y < 185)) };
  const { left, right } = settleAnkles({ unit: 100, pose, parts });
  expect(right.ankle.x - left.ankle.x).toBeGreaterThan(13);
});

test("ankles that the pose put at the soles are raised", () => {
  const pose = { ankle: pair(80, 120, 178), toe: pair(80, 120, 199) };
  const shoes = maskFrom(SIZE, (_, x, y) => Number(y > 140 && y < 185 && Math.abs(Math.abs(x - 100) - 20) < 8));
  const { left } = settleAnkles({ unit: 100, pose, parts: { shoes, skin: createMask(SIZE), whole: shoes } });
  expect([left.ankle.y, left.instep.sole]).toEqual([163, 185]);
});

test("a foot that shows only its toe is not built on, and stands across the hips from its twin", () => {
  const pose = { hip: pair(85, 115, 0), ankle: pair(40, 160, 140), toe: pair(40, 160, 180) };
  const shoes = maskFrom(SIZE, (_, x, y) =>
    Number(y > (x < 100 ? 145 : 172) && y < 182 && Math.abs(Math.abs(x - 100) - 60) < 9),
  );
  const parts = { shoes, skin: createMask(SIZE), whole: maskFrom(SIZE, (_, _x, y) => Number(y < 182)) };
  const { left, right } = settleAnkles({ unit: 100, pose, parts });
  expect([Boolean(left.instep), right.instep]).toEqual([true, null]);
  expect(right.ankle.x).toBeGreaterThan(125);
});

test("a leg is not swung out to a bystander's shoe", () => {
  const pose = { hip: pair(85, 115, 0), ankle: pair(90, 120, 140), toe: pair(88, 120, 175) };
  const shoes = maskFrom(SIZE, (_, x, y) => Number(y > 135 && y < 180 && [70, 120].some((at) => Math.abs(x - at) < 8)));
  const parts = { shoes, skin: createMask(SIZE), whole: maskFrom(SIZE, (_, _x, y) => Number(y < 180)) };
  const { left, right } = settleAnkles({ unit: 100, pose, parts });
  expect([left.instep, Boolean(right.instep)]).toEqual([null, true]);
  expect(left.ankle.x).toBeGreaterThan(85);
});
