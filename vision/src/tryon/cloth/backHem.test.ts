import { expect, it } from "vitest";
import { createRaster } from "../../image/raster";
import { backHemDepth } from "./backHem";

/** The depth that is found half way across a leg 100 pixels wide, whose cloth is paler up to `paleTo` above its edge. */
const depthWith = (paleTo) => {
  const raster = createRaster({ width: 100, height: 100 });
  for (let index = 0; index < 100 * 100; index++)
    raster.data.fill(90 - Math.floor(index / 100) < paleTo(index % 100) ? 180 : 90, 4 * index, 4 * index + 4);
  return backHemDepth((inward) => ({ x: 100 * inward, y: 90 }), 100, { raster, density: 1 })(0.5);
};

it("finds the wedge of the back's inside under a front hem", () => {
  expect(depthWith((x) => 0.24 * x)).toSatisfy((depth) => Math.abs(depth - 12) < 2);
});

it("leaves plain cloth and a bound hem whole", () => {
  expect([0, 5].map((depth) => depthWith(() => depth))).toEqual([0, 0]);
});
