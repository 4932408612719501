import { expect, test } from "vitest";
import { colourGap, lightened, plainRaster } from "../../../image/colour";
import { maskFrom } from "../../../image/mask";
import { colourAt, luminance } from "../../../image/raster";
import { meetRealSkin } from "./meetRealSkin";

const SIZE = { width: 8, height: 80 };
const TONE = [200, 150, 125];

/** The colours down a bust whose neck is painted in shade, when the photo shows the top of that neck as `real`. */
const metBy = (real, isGlimpsed = false) => {
  const painted = plainRaster(TONE, SIZE);
  painted.data.set(plainRaster(lightened(TONE, 0.7), { width: 8, height: 16 }).data);
  const known = maskFrom(SIZE, (_, x, y) => Number(y < 12));
  meetRealSkin(painted, { shown: plainRaster(real, SIZE), known, carry: 50, isGlimpsed });
  return (y) => colourAt(painted, { x: 4, y: y + 0.5 });
};

test("a neck under a flash lightens the paint beside it, but leaves no pale patch on the chest", () => {
  const colourOf = metBy(TONE);
  expect(colourGap(colourOf(13), TONE)).toBeLessThan(6);
  expect(colourGap(colourOf(20), TONE)).toBeLessThan(2);
});

test("paint takes the hue of real skin only near it", () => {
  const pink = [140, 100, 105];
  expect(colourGap(metBy(pink)(12), pink)).toBeLessThan(6);
  expect(metBy(pink)(70)).toEqual(TONE);
});

test("skin that only peeps out lends a little of its light, and none of its hue", () => {
  const [red, green, blue] = metBy([60, 60, 70], true)(12);
  expect(red / blue).toBeCloseTo(TONE[0] / TONE[2], 1);
  expect(luminance(red, green, blue) / (0.7 * luminance(...TONE))).toBeCloseTo(0.84, 1);
});
