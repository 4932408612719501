import type { Size } from "../../geometry/box";
import { clamp, lerp } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import { shrink } from "../../image/distance";
import { alphaOf } from "../../image/mask";
import { createRaster, type Raster } from "../../image/raster";
import { spreadOpaque } from "../../image/spread";

/** A patch of a picture as an opaque rectangle. Where it runs off the cloth, the nearest colours go on. */
export const unwarp = (raster: Raster, patch: Patch, size: Size): Raster => {
  const { width, height, data } = raster;
  const flat = createRaster(size);
  for (let row = 0, to = 0; row < size.height; row++) {
    for (let column = 0; column < size.width; column++) {
      const point = patch((column + 0.5) / size.width, (row + 0.5) / size.height);
      const [x, y] = [clamp(point.x - 0.5, 0, width - 1.001), clamp(point.y - 0.5, 0, height - 1.001)];
      const first = (Math.floor(y) * width + Math.floor(x)) * 4;
      for (let above = first, below = first + 4 * width; above < first + 4; above++, below++)
        flat.data[to++] = lerp(
          lerp(data[above], data[above + 4], x % 1),
          lerp(data[below], data[below + 4], x % 1),
          y % 1,
        );
    }
  }
  return spreadOpaque(flat, shrink(alphaOf(flat), 2));
};
