import type { SleeveLength } from "@penderie/core";
import type { Rung, UpperAnatomy } from "../../anatomy/anatomy";
import { scaleSize, type Size } from "../../geometry/box";
import { march, pathLength } from "../../geometry/path";
import { across, direction, dot, type Sides, SIDES, step, subtract } from "../../geometry/point";
import { clamp, evenly, lerp, quantile, smoothStep } from "../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../geometry/series";
import { type Patch, widthOf } from "../../geometry/strip";
import { blur } from "../../image/blur";
import { shrink } from "../../image/distance";
import { alphaOf, luminanceOf } from "../../image/mask";
import { copyRaster, createRaster, isOpaqueAt, type Raster } from "../../image/raster";
import { spreadOpaque } from "../../image/spread";
import { type Flat, flatBody, flatTube } from "../cloth/flat";
import { FLARE } from "./evenLight";
import { findSpare, type Spare } from "./spareCloth";

/** As shares of the chest's width: how much of a sleeve is seen on an arm, and the cuff at the end of it. */
const WIDTH = 0.32;
const LENGTH: Record<SleeveLength, number> = { sleeveless: 0.55, short: 0.55, threeQuarter: 0.9, long: 1.25 };
const CUFF = { short: 0.07, long: 0.15 };
/** As a share of the chest's width: the farthest that the armpit is taken to lie down the sleeve. */
const HIGHEST_CAP = 0.55;
/** A pattern that is stretched by the first factor is seen to be larger than on the body, and by the second is a smear. */
const STRETCH = [1.25, 1.9] as const;
/** In logarithms: from a sleeve with a little more shading than the body to one that is all folds. */
const CRUMPLED = [0.25, 0.6] as const;
/** The share of a length of spare cloth over which it fades into the next. */
const JOIN = 0.12;
/** The share of a sleeve, such as a badge, that is given up rather than smear all of it. */
const MOST_LOST = 0.14;
/** As a share of a sleeve's width: shading that is wider than this comes from how it lay. */
const BLOTCH = 0.1;
/** In logarithms: what would need more lightening or darkening than this is a trim of another colour. */
const SHADING = { deepest: 0.55, brightest: -0.3 };
/** In logarithms: the most that a mark in spare cloth stands out. */
const FAINT = 0.06;

/** Runs from 0 to 1 and back, again and again. */
const toAndFro = (t: number): number => Math.abs(t - 2 * Math.round(t / 2));

const unwarp = (raster: Raster, patch: Patch, size: Size): Raster => {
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

/** The last rung is a straight line, which can cut off a cuff's trim. This carries a sleeve on to where its cloth ends. */
const toItsEnd = (picture: Raster, { patch }: Flat, chest: number): Patch => {
  const onward = direction(patch(0.3, 0.7), patch(0.3, 1));
  const reach = CUFF.short * chest;
  const overhangs = evenly(7, (u) =>
    march(step(patch(u, 1), onward, -reach), onward, 2 * reach, (x, y) => isOpaqueAt(picture, x, y)),
  ).map((walked) => (walked > 0 && walked < 2 * reach ? walked - reach : 0));
  const curve = smoothSeries(overhangs, 1);
  return (u, v) => step(patch(u, v), onward, v * seriesAt(curve, u));
};

/** The sleeve's own cloth with its grain square. Where there is far too little of it, some is used again. */
const ownCloth = (picture: Raster, rungs: Rung[], size: Size, chest: number): { raster: Raster; stretch: number } => {
  const patch = toItsEnd(picture, flatTube(rungs, "left"), chest);
  const length = pathLength(evenly(9, (v) => patch(0, v)));
  const along = direction(patch(0, 0.1), patch(0, 0.6));
  const cap = clamp(
    dot(subtract(patch(1, 0), patch(0, 0)), along) / length,
    0,
    Math.min(0.7, (HIGHEST_CAP * chest) / size.height),
  );
  const width = Math.abs(dot(subtract(patch(1, 0.35), patch(0, 0.35)), across(along)));
  const [wider, longer] = [size.width / Math.max(1, width), size.height / Math.max(1, length)];
  const again = clamp(longer / STRETCH[1] - 1, 0, 1);
  return {
    stretch: Math.max(wider, longer),
    raster: unwarp(
      picture,
      (u, v) => {
        const inward = toAndFro(u * clamp(wider / STRETCH[1], 1, 2));
        const walked = v * (1 + again);
        const down = walked - 2 * clamp(walked - 0.78, 0, again / 2);
        return patch(inward, 0.99 * toAndFro((down - inward * cap) / (1 - inward * cap)));
      },
      size,
    ),
  };
};

/** Moves each pixel's `levels` toward the range of `usual`, in place, by as much of that change in logarithms as is `allowed`. */
const relight = (
  { data }: Raster,
  levels: Float32Array,
  usual: Float32Array,
  allowed: (change: number) => number,
): void => {
  const some = evenly(501, (t) => usual[Math.round(t * (usual.length - 1))]);
  const [darkest, lightest] = [quantile(some, 0.1), quantile(some, 0.9)];
  levels.forEach((level, index) => {
    if (level >= darkest && level <= lightest) return;
    const gain = Math.exp(allowed(Math.log((clamp(level, darkest, lightest) + FLARE) / (level + FLARE))));
    for (let at = index * 4; at < index * 4 + 3; at++) data[at] = (data[at] + FLARE) * gain - FLARE;
  });
};

/** Brings broad shadows and glare within the range that the same cloth has on the body, in place. */
const matchTone = (sleeve: Raster, spare: Raster): void => {
  const [levels, usual] = [sleeve, spare].map((raster) => blur(luminanceOf(raster), BLOTCH * raster.width).data);
  relight(
    sleeve,
    levels,
    usual,
    (change) => change * smoothStep(1.6, 1, change / SHADING[change > 0 ? "deepest" : "brightest"]),
  );
};

/** A pattern keeps its scale. Plain cloth is drawn out to the sleeve's length, and any seam or zip in it is faded. */
const cutSpare = (picture: Raster, { patch, length, isPlain }: Spare, { width, height }: Size): Raster => {
  const cloth = unwarp(picture, patch, {
    width,
    height: 1 + Math.ceil(clamp(height, length, (isPlain ? 2 : 1.1) * length)),
  });
  const levels = luminanceOf(cloth).data;
  if (isPlain) relight(cloth, levels, levels, (change) => change - FAINT * Math.tanh(change / FAINT));
  return cloth;
};

/** Spare cloth, used again as often as it takes, down to the last `cuff` rows of the sleeve's own. */
const cutAnew = (own: Raster, spare: Raster, cuff: number): Raster => {
  const sleeve = copyRaster(own);
  const [stride, join] = [4 * own.width, Math.floor(JOIN * spare.height)];
  const period = spare.height - join;
  for (let row = 0; row < own.height - cuff; row++) {
    const from = row % period;
    const earlier = row >= period && from < join ? from + period : from;
    const [fresh, share] = [smoothStep(-1, join, from), smoothStep(cuff, 1.7 * cuff, own.height - row)];
    for (let at = 0; at < stride; at++) {
      const level = lerp(spare.data[earlier * stride + at], spare.data[from * stride + at], fresh);
      sleeve.data[row * stride + at] = lerp(own.data[row * stride + at], level, share);
    }
  }
  return sleeve;
};

/**
 * Each sleeve as a rectangle, with its outer edge on the left and its cuff at the bottom. Sleeves that lay crumpled
 * or half hidden are cut anew from the body, if that has the same cloth, and keep their own cuffs.
 */
export const spreadSleeves = (
  pictures: Record<"sleeves" | "body", Raster>,
  anatomy: UpperAnatomy,
  length: SleeveLength,
): Sides<Raster> | null => {
  const chest = widthOf(anatomy.armpit);
  const size = scaleSize({ width: WIDTH, height: LENGTH[length] }, Math.max(chest, 16));
  const seen = SIDES.flatMap((side) => {
    const rungs = anatomy.sleeves[side];
    return rungs ? ownCloth(pictures.sleeves, rungs, size, chest) : [];
  });
  if (seen.length === 0) return null;
  const stretch = Math.min(...seen.map((sleeve) => sleeve.stretch));
  // A sleeve that shows far less than its twin gives way to it.
  let sleeves = seen
    .filter((sleeve) => !(sleeve.stretch > STRETCH[0] * Math.max(stretch, STRETCH[0])))
    .map(({ raster }) => raster);

  const spare = findSpare(pictures.body, flatBody(anatomy, alphaOf(pictures.body), pictures.body), sleeves);
  if (spare && spare.lost < MOST_LOST) {
    const cloth = cutSpare(pictures.body, spare, size);
    for (const sleeve of sleeves) matchTone(sleeve, cloth);
    if (spare.lost < MOST_LOST * Math.max(smoothStep(...STRETCH, stretch), smoothStep(...CRUMPLED, spare.calmer)))
      sleeves = sleeves.map((sleeve) => cutAnew(sleeve, cloth, CUFF[length === "short" ? "short" : "long"] * chest));
  }
  return { left: sleeves[0], right: sleeves[sleeves.length - 1] };
};
