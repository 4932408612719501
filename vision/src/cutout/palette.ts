import { clamp, quantile } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { type Mask, maskFrom } from "../image/mask";
import type { Raster } from "../image/raster";

/** A colour is counted in a cube with this many steps along each of red, green and blue. */
const STEPS = 32;
/** A colour that a part hardly shows still counts as this share of it. */
const RARE = 0.002;
/** In pixels: an area about this small has only a faint palette. */
const FEW = 200;
/** The power of a colour's share in a claim, where the head's likelihood has a power of 1. */
const COLOUR_SAY = 1.5;
/** The head's edges can be out by `reach` pixels, so a part keeps this share of its likelihood that far away. */
const SLACK = { reach: 2, share: 0.1 };
/** Each round's palettes are purer than the last one's. */
const ROUNDS = 3;
/** The rarest colours of an area, making up this share of it, are not usual in it. */
const UNUSUAL = 0.07;
/** Most of a mask is fainter than this, and is not worth counting. */
const NEGLIGIBLE = 0.01;
const SAMPLE_STRIDE = 23;

const binsOf = ({ width, height, data }: Raster): Uint16Array => {
  const bins = new Uint16Array(width * height);
  const step = (at: number): number => (data[at] * STEPS) >> 8;
  for (let at = 0; at < data.length; at += 4) bins[at >> 2] = (step(at) * STEPS + step(at + 1)) * STEPS + step(at + 2);
  return bins;
};

/** For each colour, the share of the area that has about that colour. */
const paletteOf = (bins: Uint16Array, { data }: Mask): Float32Array => {
  let counts = new Float32Array(STEPS ** 3);
  let total = FEW;
  for (let index = 0; index < bins.length; index++) {
    if (data[index] < NEGLIGIBLE) continue;
    const weight = data[index] * data[index];
    counts[bins[index]] += weight;
    total += weight;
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
  return counts.map((count) => count / total);
};

/** How many times commoner a pixel's colour is in one area of the view than in another. */
export const colourOdds = (view: Raster, area: Mask, other: Mask): ((index: number) => number) => {
  const bins = binsOf(view);
  const [own, rival] = [paletteOf(bins, area), paletteOf(bins, other)];
  return (index) => (own[bins[index]] + RARE) / (rival[bins[index]] + RARE);
};

/** The pixels of the view whose colour is usual in an area of it. */
export const colouredLike = (view: Raster, area: Mask): Mask => {
  const bins = binsOf(view);
  const palette = paletteOf(bins, area);
  const shares: number[] = [];
  for (let index = 0; index < bins.length; index += SAMPLE_STRIDE) {
    if (area.data[index] > 0.5) shares.push(palette[bins[index]]);
  }
  const least = quantile(shares, UNUSUAL);
  return maskFrom(area, (index) => Number(palette[bins[index]] >= least));
};

/** The head knows what is where, but not exactly where it ends, so each pixel leans to the rival that has its colour. */
export const settledByColour = (view: Raster, rivals: Mask[]): Mask[] => {
  const bins = binsOf(view);
  const priors = rivals.map((rival) => {
    const near = boxBlur(rival, SLACK.reach).data;
    return maskFrom(rival, (index) => rival.data[index] + SLACK.share * near[index]);
  });
  const unseen = RARE ** COLOUR_SAY;
  let settled = rivals;
  for (let round = 0; round < ROUNDS; round++) {
    const totals = new Float32Array(bins.length);
    settled = priors.map((prior, at) => {
      const weights = paletteOf(bins, settled[at]).map((share) => (share ? (share + RARE) ** COLOUR_SAY : unseen));
      const claims = { ...prior, data: prior.data.slice() };
      for (let index = 0; index < bins.length; index++) totals[index] += claims.data[index] *= weights[bins[index]];
      return claims;
    });
    for (const { data } of settled) for (let index = 0; index < bins.length; index++) data[index] /= totals[index] || 1;
  }
  // A pixel on an edge mixes two colours into a third, so a rival gains only where it gains the neighbours too.
  return settled.map((mask, at) => {
    const { data } = rivals[at];
    const change = boxBlur(
      maskFrom(mask, (index) => mask.data[index] - data[index]),
      2,
    ).data;
    const kept = boxBlur(mask, 1).data;
    return maskFrom(mask, (index) => clamp(data[index] + change[index], 0, Math.max(mask.data[index], kept[index])));
  });
};
