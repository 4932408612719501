import { expect, test } from "vitest";
import { boundsOf, luminanceOf, maskFrom } from "../image/mask";
import { createRaster, resizeRaster } from "../image/raster";
import { inPlace, mirrored } from "./squares";

test.each([
  ["in the middle", { left: 120, top: 200, width: 60, height: 150 }],
  ["in a corner", { left: 0, top: 540, width: 90, height: 60 }],
])("a piece %s of the photo keeps its mask on it and some of its surroundings, in a mirror too", async (_, box) => {
  const photo = createRaster({ width: 300, height: 600 });
  const pixels = new Uint32Array(photo.data.buffer).fill(0xff000000);
  for (let y = box.top; y < box.top + box.height; y++)
    pixels.fill(0xffffffff, y * 300 + box.left, y * 300 + box.left + box.width);
  const mask = maskFrom({ width: 500, height: 500 }, (_, x, y) => Number(x % 499 > 0 && y % 499 > 0));

  const square = inPlace(photo, { box, mask });
  for (const { picture, piece } of [square, await mirrored(square)]) {
    const brightness = luminanceOf(await resizeRaster(picture, piece));
    const shown = boundsOf(brightness, Math.max(...brightness.data) / 2);
    for (const [side, length] of Object.entries(boundsOf(piece)))
      expect(Math.abs(length - shown[side])).toBeLessThan(3);
    expect(shown.height).toBeLessThan(0.9 * piece.height);
  }
});
