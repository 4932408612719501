import { scale } from "../../../geometry/point";
import { bell, evenly, indexOfLargest, lerp, mean, quantile, smoothStep } from "../../../geometry/scalar";
import { colourGap, meanColour, medianOf } from "../../../image/colour";
import { isInside } from "../../../image/mask";
import { colourAt, createRaster, type Raster } from "../../../image/raster";
import type { Texture } from "../../draw/panel";
import type { Prop } from "../prop";
import type { Strap } from "./findStrap";

/** In widths of the strap: the most that a buckle stands out past its edge, and the length that is repeated round the waist. */
export const [OVERHANG, REPEATED] = [0.6, 0.7];
/** In grey levels: a stretch that stands out by this much more than the pattern does is the buckle. */
const BUCKLE_CONTRAST = 6;
/** In grey levels: what it counts for to stand out by the whole of `OVERHANG`. */
const BULGE = 200;
/** Within a pixel, where the photo is sampled. A coil's photo is much finer than its strap will be. */
// prettier-ignore
const SPOTS = [[0.125, 0.375], [0.375, 0.875], [0.625, 0.125], [0.875, 0.625]];

/** A belt made straight, measured in widths of its strap. `buckle` is the middle of that, and `plain` the start of a stretch to repeat. */
export type Unrolled = { texture: Texture; buckle: number | null; plain: number };

/** Above the strap lies the belt's own lining, so there a buckle gets the outline that it has below. */
const straighten = ({ mask, filled }: Prop, { photo, slimness }: Strap, density: number): Raster => {
  const raster = createRaster({
    width: Math.ceil(slimness * density),
    height: Math.ceil((1 + 2 * OVERHANG) * density),
  });
  const holds = isInside(mask);
  const isBelt = (u: number, v: number): boolean => holds(photo(u, v).x, photo(u, v).y);
  for (let y = 0, at = 0; y < raster.height; y++) {
    for (let x = 0; x < raster.width; x++, at += 4) {
      const spots = SPOTS.map((spot) => ({ u: (x + spot[0]) / raster.width, v: (y + spot[1]) / density - OVERHANG }));
      const colour = meanColour(
        filled.raster,
        spots.map(({ u, v }) => scale(photo(u, v), filled.density)),
      );
      const cover = mean(
        spots.map(({ u, v }) => Number((v >= 0 && v <= 1) || (isBelt(u, v) && (v > 1 || isBelt(u, 1.06 - v))))),
      );
      raster.data.set([...colour, 255 * cover], at);
    }
  }
  return raster;
};

/** In grey levels: how unlike the rest of the strap each column is. */
const contrastsIn = ({ raster, density }: Texture): number[] => {
  const columns = evenly(raster.width, (_, x) =>
    evenly(9, (v) => colourAt(raster, { x, y: (OVERHANG + lerp(0.1, 0.9, v)) * density })),
  );
  const usual = evenly(9, (_, row) => medianOf(columns.map((column) => column[row])));
  return columns.map((column, x) => {
    const below = evenly(6, (t) => Math.floor((OVERHANG + lerp(1.08, 1 + OVERHANG, t)) * density) - 1);
    const bulge = mean(below.map((y) => raster.data[4 * (y * raster.width + x) + 3])) / 255;
    return mean(column.map((colour, row) => colourGap(colour, usual[row]))) + BULGE * bulge;
  });
};

/** With `density` pixels to the strap's width. */
export const unroll = (prop: Prop, strap: Strap, density: number): Unrolled => {
  const texture = { raster: straighten(prop, strap, density), density };
  const contrasts = contrastsIn(texture);
  const quiet = quantile(contrasts, 0.3);
  const within = (from: number, length: number): number[] =>
    contrasts.slice(Math.max(0, from), from + length * density);
  const buckles = contrasts.map((_, x) => within(x - 0.75 * density, 1.5).reduce((sum, each) => sum + each - quiet, 0));
  const peak = indexOfLargest(buckles.map((sum, x) => sum * (strap.isRing ? bell(x / buckles.length, 0.5, 0.4) : 1)));
  const stretches = contrasts.slice(0, -REPEATED * density).map((_, x) => {
    const stretch = within(x, REPEATED);
    const clearance = Math.abs(x + stretch.length / 2 - peak) / density;
    return -mean(stretch) - 2 * (Math.max(...stretch) - Math.min(...stretch)) - 255 * smoothStep(1.3, 0.8, clearance);
  });
  return {
    texture,
    buckle: buckles[peak] / (1.5 * density) > 0.3 * quiet + BUCKLE_CONTRAST ? peak / density : null,
    plain: Math.max(0, indexOfLargest(stretches)) / density,
  };
};
