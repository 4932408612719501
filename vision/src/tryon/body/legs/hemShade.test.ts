import { expect, test } from "vitest";
import { createMask, maskFrom } from "../../../image/mask";
import { createRaster } from "../../../image/raster";
import { belowHemShade } from "./hemShade";

const LEG = {
  axis: [
    { x: 20, y: 0 },
    { x: 20, y: 200 },
  ],
  radii: [10, 10],
  shodFrom: 1,
};

const SIZE = { width: 40, height: 200 };

const realFromWithShadeTo = (y, { shodFrom = 1, isBag = () => false } = {}) => {
  const view = createRaster(SIZE);
  view.data.fill(200).fill(80, 0, 4 * view.width * y);
  const skin = maskFrom(SIZE, (_, x, y) => Number(y >= 59 && !isBag(x, y)));
  const parts = { skin, shoes: createMask(SIZE), whole: maskFrom(SIZE, () => 1) };
  return belowHemShade(view, parts, [200, 200, 200], { ...LEG, shodFrom }).realFrom;
};

test("an old hem's shadow is painted over, and a leg that is half in shade is left alone", () => {
  expect(realFromWithShadeTo(0)).toBe(0.3);
  expect(realFromWithShadeTo(90)).toBeCloseTo(0.46, 1);
  expect(realFromWithShadeTo(140)).toBe(0.3);
});

test("a band of skin in the shade between a hem and a boot is painted over", () => {
  expect(realFromWithShadeTo(200, { shodFrom: 0.45 })).toBeCloseTo(0.45, 2);
});

test("a leg's own skin starts below a bag that half hides it", () => {
  expect(realFromWithShadeTo(0, { isBag: (x, y) => x < 18 && y < 140 })).toBeCloseTo(0.7, 1);
});

test("a hole in jeans is painted over, and a strap across a bare leg changes nothing", () => {
  expect(realFromWithShadeTo(0, { isBag: (_x, y) => y > 100 && y < 179 })).toBe(0.9);
  expect(realFromWithShadeTo(0, { isBag: (_x, y) => y > 100 && y < 104 })).toBe(0.3);
});

test("a leg that a bag half hides all the way down is painted whole", () => {
  expect(realFromWithShadeTo(0, { isBag: (x) => x < 18 })).toBeGreaterThan(0.98);
});
