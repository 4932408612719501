import { type Box, clipBox, lengthOf } from "../geometry/box";
import { middleOf, type Span, widthOf } from "../geometry/strip";
import { boundsOrWhole, type Mask } from "../image/mask";
import { createRaster, cropRaster, type Raster, resizeRaster } from "../image/raster";

// The head knows these two frames alone: training/anatomy/views.py draws the same ones.

/** All of the cloth. A long piece is half stretched and half padded to a square. */
export const wholeFrame = (cloth: Mask): Box => {
  const bounds = boundsOrWhole(cloth);
  const longest = lengthOf(bounds);
  const [width, height] = [bounds.width, bounds.height].map((side) => Math.ceil(1.08 * Math.sqrt(side * longest)));
  return {
    left: Math.round(bounds.left + (bounds.width - width) / 2),
    top: Math.round(bounds.top + (bounds.height - height) / 2),
    width,
    height,
  };
};

/** A close-up of the neckline. */
export const neckFrame = (shoulder: Span, armpit: Span): Box => {
  const breadth = Math.max(widthOf(shoulder), widthOf(armpit));
  const side = Math.ceil(0.95 * breadth);
  const { x, y } = middleOf(shoulder);
  return { left: Math.round(x - side / 2), top: Math.round(y + 0.12 * breadth - side / 2), width: side, height: side };
};

/** What lies in a frame that overlaps the raster, stretched to a square. Beyond the raster it is transparent. */
export const viewThrough = (raster: Raster, frame: Box, side: number): Promise<Raster> => {
  const shown = clipBox(frame, raster);
  const { data } = cropRaster(raster, shown);
  const view = createRaster(frame);
  for (let y = 0; y < shown.height; y++) {
    const row = data.subarray(y * shown.width * 4, (y + 1) * shown.width * 4);
    view.data.set(row, ((shown.top - frame.top + y) * frame.width + shown.left - frame.left) * 4);
  }
  return resizeRaster(view, { width: side, height: side });
};
