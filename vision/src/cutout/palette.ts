import { lengthOf } from "../geometry/box";
import { smoothStep } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { depthInside, distanceOutside } from "../image/distance";
import { areaOf, type Mask, maskFrom } from "../image/mask";
import type { Raster } from "../image/raster";
import { keepRegions } from "../image/regions";

/** A colour is counted in a cube with this many steps along each of red, green and blue. */
const STEPS = 32;
/** A colour belongs to the cloth or to its surroundings when it is this many times commoner there. */
const ODDS = 6;
/** As shares of an area: a rarer colour says nothing, and a commoner one in the cloth is a stripe or a check. */
const SHARE = { least: 0.0012, pattern: 0.04 };
/** As shares of the piece's length: how far its edge may be out, and how far inside it is surely cloth. */
const DEPTH = { doubtful: 0.012, sure: 0.02 };
/** As a share of the piece's box: a larger patch of foreign colour is a collar or a cuff. */
const LARGEST_SCRAP = 0.006;

const binAt = ({ data }: Raster, index: number): number =>
  (((data[index * 4] * STEPS) >> 8) * STEPS + ((data[index * 4 + 1] * STEPS) >> 8)) * STEPS +
  ((data[index * 4 + 2] * STEPS) >> 8);

/** For each pixel, the share of the chosen area that has about its colour. */
const colourShares = (view: Raster, isChosen: (index: number) => boolean): Mask => {
  let [counts, total] = [new Float32Array(STEPS ** 3), 1];
  for (let index = 0; index < view.width * view.height; index++) {
    if (!isChosen(index)) continue;
    counts[binAt(view, index)]++;
    total++;
  }
  for (const stride of [1, STEPS, STEPS ** 2]) {
    const spread = counts.slice();
    for (let bin = 0; bin < counts.length; bin++) {
      if (!counts[bin]) continue;
      const step = Math.floor(bin / stride) % STEPS;
      if (step > 0) spread[bin - stride] += counts[bin];
      if (step < STEPS - 1) spread[bin + stride] += counts[bin];
    }
    counts = spread;
  }
  return maskFrom(view, (index) => counts[binAt(view, index)] / total);
};

const isForeign = (inCloth: number, elsewhere: number): boolean =>
  inCloth < SHARE.pattern && elsewhere > ODDS * (inCloth + SHARE.least);

/** From 0 when two areas of the view have no colour in common to 1 when they have the same ones in the same amounts. */
export const paletteOverlap = (view: Raster, first: Mask, second: Mask): number => {
  const [own, other] = [first, second].map(({ data }) => colourShares(view, (index) => data[index] > 0.5).data);
  const matched = maskFrom(first, (index) => (first.data[index] > 0.5 ? Math.min(1, other[index] / own[index]) : 0));
  return areaOf(matched) / areaOf(first);
};

/**
 * Redraws a worn piece's edge by colour, since the person's head knows what is where but not exactly where it ends.
 * Scraps of skin, backdrop and other clothes go, and cloth that was shaved off comes back.
 * `clothes` is a second opinion on what is cloth of any kind. All three have one size.
 */
export const keptToPalette = (view: Raster, piece: Mask, clothes: Mask): Mask => {
  const [inside, outside] = [depthInside(piece).data, distanceOutside(piece).data];
  const [doubtful, sure] = [DEPTH.doubtful * lengthOf(piece), DEPTH.sure * lengthOf(piece)];
  const cloth = colourShares(view, (index) => inside[index] > sure).data;
  const other = colourShares(view, (index) => outside[index] > doubtful / 2 && outside[index] < 3 * sure).data;

  const scraps = keepRegions(
    maskFrom(piece, (index) => piece.data[index] * Number(isForeign(cloth[index], other[index]))),
    ({ area }, atEdge) => atEdge > 0 && area <= LARGEST_SCRAP * piece.data.length,
    maskFrom(piece, (index) => Number(inside[index] < 3)),
  ).data;

  const smooth = boxBlur(piece, Math.round(doubtful / 3)).data;
  const redrawn = maskFrom(piece, (index) => {
    if (scraps[index]) return 0;
    if (inside[index] < sure && clothes.data[index] < 0.3) return 0;
    const isOwn =
      cloth[index] > ODDS * (other[index] + SHARE.least) && outside[index] < doubtful && clothes.data[index] > 0.9;
    return isOwn ? 1 : smoothStep(0.3, 0.7, smooth[index]);
  });
  return boxBlur(redrawn, 1);
};
