import { clipBox, padBox, scaleSize, type Size, wholeOf } from "../geometry/box";
import { add, type Point, scale, step, subtract } from "../geometry/point";
import { evenly, median } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { cropMask, luminanceOf, type Mask, resizeMask } from "../image/mask";
import { colourAt, copyRaster, cropRaster, type Raster } from "../image/raster";
import {
  isKnown,
  misfitOf,
  type Motif,
  motifAt,
  place,
  placedAt,
  type Placing,
  seekMotif,
  settle,
  type View,
} from "./motif";
import { hideSeam } from "./seam";

/** Repeats are sought in cells of this many pixels. */
const CELL = 4;
/** In cells: how far a motif reaches each way, and how far apart motifs are taken along the rim. */
const [REACH, SPACING] = [10, 6];
/** Each round goes on from what the last one copied. */
const ROUNDS = 4;
/** In shares of white: a motif that deviates less is a plain surface. */
const FAINT = 0.07;
/** Misfits, in shares of the motif's variance: the most in cells, in pixels and twice as far around, and the least when slid. */
const MISFIT = { coarse: 0.4, near: 0.2, wide: 0.4, slid: 0.3 };
/** The share of a repeat that may be hidden itself. */
const HIDDEN = 0.1;

const cellAt = (index: number, { width }: Size): Point => ({ x: index % width, y: Math.floor(index / width) });

const inCells = (mask: Mask): Mask => resizeMask(boxBlur(mask, CELL / 2), scaleSize(mask, 1 / CELL));

/** A plain edge fits anywhere along itself, and says nothing about what lies beside it. */
const isDistinct = (motif: Motif, centre: Point, view: View): boolean =>
  motif.lights.length > REACH ** 2 &&
  motif.variance > FAINT ** 2 &&
  evenly(7, (t) => step(centre, { x: Math.cos(Math.PI * t), y: Math.sin(Math.PI * t) }, 2)).every(
    (aside) => misfitOf(motif, view, placedAt(aside)) > MISFIT.slid * motif.variance,
  );

const findRepeat = (cell: Point, fine: View, coarse: View, clearCells: number[]): Placing | null => {
  const rough = motifAt(cell, REACH, 1, coarse);
  if (!isDistinct(rough, cell, coarse)) return null;
  const found = seekMotif(rough, coarse.light, clearCells, MISFIT.coarse * rough.variance);
  if (found === null) return null;
  const [near, wide] = [1, 2].map((size) => motifAt(scale(cell, CELL), size * REACH * CELL, size * 3, fine));
  const placing = settle(near, fine, placedAt(scale(cellAt(found, coarse.light), CELL)), REACH * CELL);
  const fits = (motif: Motif, most: number): boolean => misfitOf(motif, fine, placing) < most * motif.variance;
  return fits(near, MISFIT.near) && fits(wide, MISFIT.wide) ? placing : null;
};

const paste = (photo: Raster, unknown: Mask, centre: Point, placing: Placing): void => {
  const box = clipBox(padBox({ left: centre.x, top: centre.y, width: 1, height: 1 }, REACH * CELL), photo);
  const inPhoto = (index: number): Point => add({ x: box.left, y: box.top }, cellAt(index, box));
  const [patch, gaps] = [cropRaster(photo, box), new Uint8Array(cropMask(unknown, box).data)];
  const copy = copyRaster(patch);
  const copied: number[] = [];
  for (let index = 0; index < gaps.length; index++) {
    const { x, y } = subtract(inPhoto(index), centre);
    const from = place(placing, x, y);
    if (!isKnown(unknown, from)) continue;
    copy.data.set(colourAt(photo, { x: from.x + 0.5, y: from.y + 0.5 }), index * 4);
    copied.push(index);
  }
  const [shared, wanted] = [0, 1].map((gap) => copied.filter((index) => gaps[index] === gap));
  for (let channel = 0; channel < 3; channel++) {
    const shift = median(shared.map((index) => patch.data[index * 4 + channel] - copy.data[index * 4 + channel]));
    for (const index of copied) copy.data[index * 4 + channel] += shift;
    for (const index of wanted) patch.data[index * 4 + channel] = copy.data[index * 4 + channel];
  }
  hideSeam({ ...patch, unknown: gaps, partial: gaps }, copy.data);
  for (const index of wanted) {
    const { x, y } = inPhoto(index);
    photo.data.set(patch.data.subarray(index * 4, index * 4 + 3), (y * photo.width + x) * 4);
    unknown.data[y * photo.width + x] = 0;
  }
};

/**
 * Where a gap cuts through a logo, a tile or a wallpaper's flower that shows again elsewhere, copies the rest of it from
 * there. Both the photo and its `unknown` pixels are changed in place.
 */
export const copyRepeats = (photo: Raster, unknown: Mask): void => {
  const unknownAtFirst = inCells(unknown);
  const hidden = boxBlur(unknownAtFirst, REACH);
  const clearCells: number[] = [];
  for (let y = REACH; y < hidden.height - REACH; y++)
    for (let x = REACH; x < hidden.width - REACH; x++)
      if (hidden.data[y * hidden.width + x] < HIDDEN) clearCells.push(y * hidden.width + x);
  const tried: Point[] = [];
  for (let round = 0, hasCopied = true; round < ROUNDS && hasCopied; round++) {
    const fine = { light: luminanceOf(photo), unknown: cropMask(unknown, wholeOf(unknown)) };
    const coarse = { light: inCells(fine.light), unknown: round ? inCells(unknown) : unknownAtFirst };
    hasCopied = false;
    for (let index = 0; index < hidden.data.length; index++) {
      const share = coarse.unknown.data[index];
      if (share < 0.1 || share > 0.9) continue;
      const cell = cellAt(index, hidden);
      if (tried.some(({ x, y }) => Math.abs(x - cell.x) < SPACING && Math.abs(y - cell.y) < SPACING)) continue;
      tried.push(cell);
      const repeat = findRepeat(cell, fine, coarse, clearCells);
      if (repeat) paste(photo, unknown, scale(cell, CELL), repeat);
      hasCopied ||= repeat !== null;
    }
  }
};
