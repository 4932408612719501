import type { UpperAnatomy } from "../../anatomy/anatomy";
import { march, marchTo } from "../../geometry/path";
import { UP } from "../../geometry/point";
import { evenly, median } from "../../geometry/scalar";
import { patchOf, widthOf } from "../../geometry/strip";
import { colourGap, medianOf } from "../../image/colour";
import { colourAt, copyRaster, isOpaqueAt, type Raster } from "../../image/raster";
import { coloursOf } from "./palette";

/** In grey levels: how far a lining's colour is from the cloth's. */
const LEAST_CONTRAST = 65;
/** As shares of the chest's width: the soft edge of the lining, and the most of it that shows. */
const [EDGE, TALLEST] = [0.012, 0.22];
/** As shares of the hem: each corner, which a trim would reach, and the least that a lining takes. */
const [CORNER, NARROWEST] = [0.1, 0.3];

/** Where the back of a piece hangs below its front, the middle of the hem shows lining. This covers it with the cloth above. */
export const coverTail = (raster: Raster, { armpit, hem, isPatterned, trousers }: UpperAnatomy): Raster => {
  if (isPatterned || trousers) return raster;
  const { width, height } = raster;
  const [edge, tallest] = [EDGE, TALLEST].map((share) => Math.ceil(share * widthOf(armpit)));
  const colour = medianOf(coloursOf(raster, patchOf([armpit, hem])));
  const columns = evenly(Math.floor(hem.right.x - hem.left.x), (_, at) => {
    const x = Math.floor(hem.left.x) + at;
    const foot = height - marchTo({ x, y: height }, UP, height, (_, y) => isOpaqueAt(raster, x, y));
    const shown = march(
      { x, y: foot - edge },
      UP,
      tallest,
      (_, y) => colourGap(colourAt(raster, { x, y }), colour) > LEAST_CONTRAST,
    );
    return { x, foot, shown };
  });
  const corner = Math.ceil(CORNER * columns.length);
  const isTrim = [columns.slice(0, corner), columns.slice(-corner)].some(
    (end) => median(end.map(({ shown }) => shown)) > 0,
  );
  const lined = columns.filter(({ shown }) => shown > 0);
  if (isTrim || lined.filter(({ shown }) => shown < tallest).length < NARROWEST * columns.length) return raster;

  const covered = copyRaster(raster);
  for (const { x, foot, shown } of lined) {
    const top = foot - shown - 2 * edge;
    for (let y = Math.max(0, top); y < Math.min(height, foot + edge); y++)
      covered.data.set(colourAt(raster, { x, y: 2 * top - y }), 4 * (y * width + x));
  }
  return covered;
};
