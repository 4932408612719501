import { expect, it } from "vitest";
import { maskFrom, sampleMask } from "../image/mask";
import { roundOff } from "./roundOff";

const CLOTH = { covers: () => true };
const NECK = { left: { x: 60, y: 0 }, right: { x: 140, y: 0 } };

const scoopWithNotch = (height) =>
  maskFrom({ width: 200, height: 100 }, (_, x, y) =>
    Number(y < 40 - (x - 100) ** 2 / 40 - (Math.abs(x - 100) < 5 ? height : 0)),
  );

it("cuts a notch out of a round neck, and no deeper than the neck was", () => {
  const rounded = roundOff(CLOTH, scoopWithNotch(10), NECK, 200);
  expect([35, 42].map((y) => sampleMask(rounded, 100, y))).toEqual([1, 0]);
});

it("leaves what stands as tall as a collar", () => {
  expect(sampleMask(roundOff(CLOTH, scoopWithNotch(30), NECK, 200), 100, 35)).toBe(0);
});
