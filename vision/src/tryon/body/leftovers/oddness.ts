import type { Size } from "../../../geometry/box";
import { lerp } from "../../../geometry/scalar";
import { boxBlur } from "../../../image/blur";
import { areaOf, type Mask, maskFrom } from "../../../image/mask";
import type { Raster } from "../../../image/raster";

type Pixels = Raster["data"];

/** The pixels to compare with: how many each way, which of them count, and what share of those has to be alike. */
type Company = { reach: Size; counts: ArrayLike<number>; share: number };

/** Neighbours say much the same, so about this many are asked across the company's width. */
const ASKED_ACROSS = 24;
const LEVELS = 256;
/** At each step along a way, the eye gets this much more used to the colour there. */
const ADAPTING = 0.14;
/** A share of the surroundings that says little about them. */
const FEW = 0.01;

/** In levels: the largest difference between two pixels' channels. */
export const channelGap = (these: Pixels, one: number, those: Pixels, other: number): number =>
  Math.max(
    Math.abs(these[one * 4] - those[other * 4]),
    Math.abs(these[one * 4 + 1] - those[other * 4 + 1]),
    Math.abs(these[one * 4 + 2] - those[other * 4 + 2]),
  );

const atGap = new Uint16Array(LEVELS);

/** In levels: how far a pixel's colour is from being a common one around it. With no company it is 0. */
export const oddnessAt = (picture: Raster, index: number, { reach, counts, share }: Company): number => {
  const { width, height, data } = picture;
  const [column, row] = [index % width, Math.floor(index / width)];
  const [left, right] = [Math.max(0, column - reach.width), Math.min(width - 1, column + reach.width)];
  const stride = Math.max(1, Math.round((2 * reach.width) / ASKED_ACROSS));
  atGap.fill(0);
  let asked = 0;
  for (let y = Math.max(0, row - reach.height); y <= Math.min(height - 1, row + reach.height); y += stride) {
    for (let other = y * width + left; other <= y * width + right; other += stride) {
      if (!counts[other]) continue;
      atGap[channelGap(data, index, data, other)]++;
      asked++;
    }
  }
  let gap = 0;
  for (let alike = atGap[0]; alike < share * asked; alike += atGap[gap]) gap++;
  return gap;
};

/**
 * For each pixel, the sharpest change of colour, in levels, on the easiest way to it from an open pixel. It is low for
 * what is blurred and for what runs on into the open, such as a kerb. No way leads through what is blocked.
 */
export const barrierFrom = (open: Mask, blocked: Mask, { width, data }: Raster): Float32Array => {
  const barrier = open.data.map((isOpen) => (isOpen ? 0 : LEVELS - 1));
  const usedTo = data.slice();
  const waiting: number[][] = Array.from({ length: LEVELS }, () => []);
  open.data.forEach((isOpen, index) => isOpen && waiting[0].push(index));
  const ways = [-1, 1, -width, width];
  waiting.forEach((pixels, height) => {
    for (const index of pixels) {
      for (const way of ways) {
        const next = index + way;
        if (next < 0 || next >= barrier.length || barrier[next] <= height || blocked.data[next]) continue;
        const change = Math.max(height, channelGap(data, next, usedTo, index));
        if (change >= barrier[next]) continue;
        barrier[next] = change;
        waiting[change].push(next);
        for (let at = next * 4; at < next * 4 + 3; at++) usedTo[at] = lerp(usedTo[at - 4 * way], data[at], ADAPTING);
      }
    }
  });
  return barrier;
};

/**
 * How far each pixel's light lies off that of its neighbours, across or down. Blur leaves none. A thin line counts
 * anywhere, and a plain edge only under `edges`.
 */
export const crispnessOf = ({ width, height, data }: Mask, edges: Mask): Mask => {
  const off = (at: number, step: number): number => Math.abs(data[at] - (data[at - step] + data[at + step]) / 2);
  const line = (at: number, step: number): number => off(at, step) - Math.abs(data[at - step] - data[at + step]) / 2;
  const along = (at: number, step: number): number => Math.max(edges.data[at] * off(at, step), line(at, 2 * step));
  return maskFrom({ width, height }, (index, x, y) =>
    Math.min(x, y, width - 1 - x, height - 1 - y) > 1 ? Math.max(along(index, 1), along(index, width)) : 0,
  );
};

/** The mean of the counted values up to `reach` pixels around each pixel. Where few count, it tends to twice that of all. */
export const meanAround = (values: Mask, counted: Mask, reach: number): Float32Array => {
  const known = maskFrom(values, (index) => values.data[index] * counted.data[index]);
  const [overall, shares] = [areaOf(known) / (1 + areaOf(counted)), boxBlur(counted, reach).data];
  return boxBlur(known, reach).data.map((sum, index) => (sum + 2 * FEW * overall) / (shares[index] + FEW));
};
