import { type Box, scaleBox } from "../geometry/box";
import type { Point } from "../geometry/point";
import { bestOf, clamp, lerp, mean } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { createMask, type Mask, maskFrom, resizeMask } from "../image/mask";
import { createRaster, type Raster } from "../image/raster";
import { indicesIn } from "../image/shapes";
import { spreadColour } from "../image/spread";
import { cheapestCut } from "./cheapestCut";
import { changeBetween } from "./crossings";
import { type Board, sourcesOf } from "./donors";

/** Grafts are chosen in cells of this many pixels. */
export const CELL = 6;
/** In pixels: how a graft may be moved to meet the lines at its seam, and how far to each side that fades. */
const [NUDGES, FEATHER] = [[0, -2, 2], 2];
/** Relighting hides this `share` of an even step of up to so many `levels`. */
const RELIGHT = { levels: 16, share: 0.8 };
/** A seam is judged by this `share` on the `cells` around it, or it would slip between the letters of a word. */
const AROUND = { cells: 2, share: 0.4 };
/** In levels: the contrast that hides half of a seam. */
const MASKING = 25;
/** The cost of a cell of seam, and for each level, of a step there, of contrast that is seen twice, and of any change. */
const COST = { length: 0.5, step: 1.2, twice: 0.14, change: 0.04 };
/** This share of a seam's steps stays as a flaw, which a later graft may cover. */
const SCAR = 0.7;
/** The loss of a cell that no graft may cover, and the level that stands for no change of light. */
const [NEVER, NO_SHIFT] = [1e4, 128];

/** A donor, and the `cut` of the box that it covers. `steps` is what a seam shows at each cell, with `lights` added. */
export type Graft = { donor: Point; box: Box; lights: Raster; gain: number } & Record<"cut" | "seam" | "steps", Mask>;

const compare = (own: Int32Array, sources: Int32Array, box: Box, { data }: Raster): Pick<Graft, "lights" | "steps"> => {
  const [lights, gaps, held, squares] = [createRaster(box), createMask(box).data, createMask(box), createMask(box)];
  for (let channel = 0; channel < 3; channel++) {
    for (let at = 0; at < own.length; at++) {
      gaps[at] = sources[at] < 0 ? 0 : data[4 * own[at] + channel] - data[4 * sources[at] + channel];
      held.data[at] = clamp(gaps[at], -RELIGHT.levels, RELIGHT.levels);
    }
    const light = boxBlur(held, AROUND.cells).data;
    for (let at = 0; at < own.length; at++) {
      lights.data[4 * at + channel] = NO_SHIFT + light[at];
      squares.data[at] += (gaps[at] - RELIGHT.share * light[at]) ** 2 / 3;
    }
  }
  const steps = boxBlur(squares, AROUND.cells);
  for (let at = 0; at < own.length; at++)
    steps.data[at] = Math.sqrt(lerp(squares.data[at], steps.data[at], AROUND.share));
  return { lights, steps };
};

/** Finds the outline within which the donor cures most, less what its seam costs. It may cover real background too. */
export const fitGraft = (donor: Point, box: Box, board: Board, leastGain: number): Graft | null => {
  const { cells, contrast, flaw, seen, striking, worth } = board;
  const [own, sources] = [sourcesOf(box, cells), sourcesOf(box, cells, donor)];
  const { lights, steps } = compare(own, sources, box, cells);
  const [ties, gains, seam] = [createMask(box), createMask(box), createMask(box)];
  gains.data.fill(-NEVER);
  ties.data.fill(RELIGHT.levels);
  for (let at = 0; at < own.length; at++) {
    const to = own[at];
    const from = sources[at];
    if (from < 0) continue;
    steps.data[at] /= 1 + Math.min(contrast.data[to], contrast.data[from]) / MASKING;
    ties.data[at] = COST.length + COST.step * steps.data[at] * seen.data[to];
    if (at < box.width || at >= own.length - box.width || (at + 1) % box.width < 2) continue;
    const cure = flaw.data[to] - flaw.data[from] - striking.data[from] - COST.twice * contrast.data[from];
    gains.data[at] = seen.data[to] * cure - (COST.change * changeBetween(cells, to, from)) / 3 - worth.data[to];
  }

  const cut = cheapestCut(gains, ties, leastGain);
  let gain = 0;
  for (const at of indicesIn(cut)) {
    gain += gains.data[at];
    for (const beside of [at - 1, at + 1, at - box.width, at + box.width]) {
      if (cut.data[beside]) continue;
      gain -= ties.data[at] + ties.data[beside];
      seam.data[at] = seam.data[beside] = 1;
    }
  }
  return gain > leastGain ? { donor, box, cut, seam, steps, lights, gain } : null;
};

const paste = (picture: Raster, box: Box, sources: Int32Array, shares: Float32Array, lights: Raster): void => {
  const [own, before] = [sourcesOf(box, picture), picture.data.slice()];
  for (let channel = 0; channel < 3; channel++) {
    const shifts = maskFrom(lights, (at) => lights.data[4 * at + channel] - NO_SHIFT);
    const light = resizeMask(shifts, box).data;
    for (let at = 0; at < own.length; at++) {
      if (!shares[at] || sources[at] < 0) continue;
      const to = 4 * own[at] + channel;
      picture.data[to] = lerp(before[to], before[4 * sources[at] + channel] + light[at], shares[at]);
    }
  }
};

const alignedSources = (picture: Raster, box: Box, { donor, seam }: Graft): Int32Array => {
  const [own, joins] = [sourcesOf(box, picture), indicesIn(resizeMask(seam, box))];
  const tries = NUDGES.flatMap((y) =>
    NUDGES.map((x) => sourcesOf(box, picture, { x: CELL * donor.x + x, y: CELL * donor.y + y })),
  );
  return bestOf(tries, (from) => -mean(joins.map((at) => changeBetween(picture, own[at], Math.max(0, from[at])))));
};

/** Changes both the picture and its board. */
export const layGraft = (graft: Graft, picture: Raster, { cells, contrast, flaw, striking, worth }: Board): void => {
  const { donor, box, cut, seam, steps } = graft;
  const [own, sources] = [sourcesOf(box, cells), sourcesOf(box, cells, donor)];
  const [large, lights] = [scaleBox(box, CELL), spreadColour(graft.lights, seam)];
  paste(picture, large, alignedSources(picture, large, graft), boxBlur(resizeMask(cut, large), FEATHER).data, lights);
  paste(cells, box, sources, cut.data, lights);

  const [contrasts, flaws] = [contrast.data.slice(), flaw.data.slice()];
  for (const at of indicesIn(cut)) {
    const [to, from] = [own[at], sources[at]];
    [contrast.data[to], flaw.data[to], worth.data[to]] = [contrasts[from], flaws[from], 0];
    // A third of anything is worse than a second.
    striking.data[to] = striking.data[from] += 2 * COST.twice * contrasts[from];
  }
  for (const at of indicesIn(seam)) flaw.data[own[at]] += SCAR * steps.data[at];
};
