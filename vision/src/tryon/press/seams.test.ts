import sharp from "sharp";
import { expect, it } from "vitest";
import { colourAt, toRaster } from "../../image/raster";
import { deepenSeams } from "./seams";

it("deepens a faint seam, and leaves plain cloth as it is up to its edge", async () => {
  const shapes = `<rect x="60" y="60" width="400" height="400" fill="#808080"/>
    <rect x="258" y="60" width="4" height="400" fill="#767676"/>`;
  const deepened = await deepenSeams(
    await toRaster(sharp(Buffer.from(`<svg width="520" height="520">${shapes}</svg>`))),
  );
  const [edge, plain, seam] = [61, 150, 260].map((x) => colourAt(deepened, { x, y: 260 })[0]);
  expect([edge, plain]).toEqual([128, 128]);
  expect(seam).toBeLessThan(115);
});
