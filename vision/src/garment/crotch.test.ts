import sharp from "sharp";
import { expect, test } from "vitest";
import { toRaster } from "../image/raster";
import { showsCrotch } from "./crotch";

test.each([
  ["legs that lie apart", "L300 200H170L150 130L130 200H0", true],
  ["legs that touch", "L300 200H156L150 190L144 200H0", true],
  ["a high cut", "L300 150L150 200L0 150", true],
  ["a straight hem", "L300 200H0", false],
  ["a gently curved hem", "L300 190Q150 210 0 190", false],
])("a bottom with %s", async (_name, hem, hasLegs) => {
  const drawing = `<svg width="300" height="200"><path d="M30 0H270${hem}z"/></svg>`;
  expect(showsCrotch(await toRaster(sharp(Buffer.from(drawing))))).toBe(hasLegs);
});
