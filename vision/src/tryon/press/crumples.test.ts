import { expect, it } from "vitest";
import { maskFrom } from "../../image/mask";
import { excessCrumples } from "./crumples";

const SIZE = { width: 96, height: 96 };
const AREA = SIZE.width * SIZE.height;
const crumpled = (depth) => maskFrom(SIZE, (_, x) => depth * Math.cos((Math.PI * x) / 8));

it("takes about half out of deep crumples", () => {
  const ridge = 48 * SIZE.width + 48;
  expect(excessCrumples(crumpled(0.4), AREA)[ridge] / 0.4).toBeCloseTo(0.55, 1);
});

it("leaves calm cloth, and cloth of two colours, as they are", () => {
  expect(excessCrumples(crumpled(0.05), AREA)).toBeNull();
  expect(excessCrumples(crumpled(0.4), 2 * AREA)).toBeNull();
});
