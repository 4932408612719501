import { expect, test } from "vitest";
import { createRaster } from "../../image/raster";
import { belowHemShade } from "./hemShade";

const LEG = {
  axis: [
    { x: 20, y: 0 },
    { x: 20, y: 200 },
  ],
  radii: [10, 10],
  realFrom: 0.3,
  shodFrom: 1,
};

const realFromWithShadeTo = (y) => {
  const view = createRaster({ width: 40, height: 200 });
  view.data.fill(200).fill(80, 0, 4 * view.width * y);
  return belowHemShade(view, LEG).realFrom;
};

test("an old hem's shadow is painted over, and a leg that is half in shade is left alone", () => {
  expect(realFromWithShadeTo(0)).toBe(0.3);
  expect(realFromWithShadeTo(90)).toBeCloseTo(0.46, 1);
  expect(realFromWithShadeTo(140)).toBe(0.3);
});
