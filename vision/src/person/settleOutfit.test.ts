import { expect, test } from "vitest";
import { areaOf, createMask, maskFrom } from "../image/mask";
import { createRaster } from "../image/raster";
import { PARTS } from "./person";
import { settleOutfit } from "./settleOutfit";

const SIZE = { width: 100, height: 200 };

/** The area of `strip` once it is settled: a narrow, doubtful band of another colour down the front of `upper`. */
const areaOfStrip = (upper, strip) => {
  const inStrip = (x, y) => y < 100 && Math.abs(x - 50) < 4;
  const parts = Object.fromEntries(PARTS.map((part) => [part, createMask(SIZE)]));
  parts.bottom = maskFrom(SIZE, (_, x, y) => Number(y >= 100));
  parts[upper] = maskFrom(SIZE, (_, x, y) => (inStrip(x, y) ? 0.25 : Number(y < 100)));
  parts[strip] = maskFrom(SIZE, (_, x, y) => (inStrip(x, y) ? 0.75 : 0));
  const view = createRaster(SIZE);
  parts[strip].data.forEach((likelihood, index) => view.data.fill(likelihood && 255, 4 * index, 4 * index + 3));
  settleOutfit(parts, view);
  return areaOf(parts[strip]);
};

test("a strip down the front of a jacket is a top, but one on a top is no jacket", () => {
  expect(areaOfStrip("outer", "top")).toBeGreaterThan(600);
  expect(areaOfStrip("top", "outer")).toBe(0);
});
