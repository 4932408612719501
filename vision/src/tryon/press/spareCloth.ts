import { byRow } from "../../geometry/byRow";
import { between } from "../../geometry/point";
import { bestOf, lerp, mean, median, quantile } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import type { Raster, Rgb } from "../../image/raster";
import type { Flat } from "../cloth/flat";
import { coloursOf, foreignShare, lostShare, type Palette, paletteOf } from "./palette";

export type Pattern = "plain" | "patterned";

/** Part of a garment's body that is of the same cloth as its sleeves. */
export type Spare = {
  patch: Patch;
  breadth: number;
  length: number;
  /** The share of the sleeves whose colours it lacks. */
  lost: number;
  /** In logarithms: how much shallower its shadows are than theirs. */
  calmer: number;
};

/** Shares of the body, across and down. They keep off its middle, which may have a placket, and off its hem. */
// prettier-ignore
const PLACES = {
  across: [[0.07, 0.39], [0.93, 0.61], [0.03, 0.27], [0.97, 0.73]],
  down: [[0, 0.86], [0, 0.45], [0.2, 0.65], [0.41, 0.86]],
};
/** In widths of the chest below the armpits: a piece of the first length has a seam or a belt above the second. */
const [SHORTEST_DRESS, WAIST] = [1.4, 0.55];
/** More of other colours than this share is a print or lettering, which must not reach the sleeve. */
const MOST_FOREIGN: Record<Pattern, number> = { plain: 0.06, patterned: 0.12 };
/** In logarithms: the step between samples of the smoothest cloth. */
const LEAST_GRAIN = 0.015;
/** Against its contrast: where the thirds of a patch differ by more, it has blocks of colour that must not repeat. */
const MOST_UNEVEN = 1.1;
/** The least share of a print's contrast that sleeves of the same cloth have. */
const LEAST_CONTRAST = 0.6;
/** In logarithms: the most that shade, or a trim on plain cloth, changes the usual brightness of a sleeve. */
const MOST_OFF_TONE: Record<Pattern, number> = { plain: 0.45, patterned: 0.35 };

const spreadOf = ([brightness]: Palette, from: number, to: number): number =>
  quantile(brightness, to) - quantile(brightness, from);

const contrastOf = ([brightness]: Palette): number => {
  const usual = mean(brightness);
  return mean(brightness.map((level) => Math.abs(level - usual)));
};

const strideOf = ([brightness]: Palette): number =>
  median(brightness.slice(1).map((level, before) => Math.abs(level - brightness[before])));

const isEven = (picture: Raster, patch: Patch, whole: Palette): boolean => {
  const tones = [0, 1, 2].map((third) => mean(paletteOf(coloursOf(picture, (u, v) => patch(u, (third + v) / 3)))[0]));
  return Math.max(...tones) - Math.min(...tones) < MOST_UNEVEN * contrastOf(whole) + LEAST_GRAIN;
};

/** The part of the body that could best stand in for cloth in which these colours are `seen`, if any could. */
export const findSpare = (picture: Raster, body: Flat, seen: Rgb[], pattern: Pattern): Spare | null => {
  const own = paletteOf(seen);
  const candidates = PLACES.across.flatMap(([outer, inner]) =>
    PLACES.down.flatMap(([top, bottom]) => {
      const patch: Patch = byRow((v) => {
        const row = lerp(top, bottom, v);
        // Where the piece flares, the same width of cloth is a smaller share of it.
        const reach = Math.min(1, body.widthAt(0.05) / (body.widthAt(row) || 1));
        const [from, to] = [outer, lerp(outer, inner, reach)].map((u) => body.patch(u, row));
        return (u) => between(from, to, u);
      });
      const palette = paletteOf(coloursOf(picture, patch));
      if (!(foreignShare(palette, own) < MOST_FOREIGN[pattern])) return [];
      // Plain sleeves on a printed body have its colours too, but not its tone or its contrast.
      if (Math.abs(mean(own[0]) - mean(palette[0])) > MOST_OFF_TONE[pattern]) return [];
      if (contrastOf(own) < LEAST_CONTRAST * contrastOf(palette)) return [];
      if (pattern === "patterned" && !isEven(picture, patch, palette)) return [];
      const lost = lostShare(own, palette);
      const calmer = spreadOf(own, 0.01, 0.5) - spreadOf(palette, 0.01, 0.5);
      const [breadth, length] = [Math.abs(inner - outer) * body.widthAt(0.05), (bottom - top) * body.length];
      const crossesWaist =
        body.length > SHORTEST_DRESS * body.widthAt(0.05) && top * body.length < WAIST * body.widthAt(0.05);
      const merit =
        Math.abs(inner - outer) * (bottom - top) -
        0.4 * Number(crossesWaist) -
        (pattern === "plain" ? spreadOf(palette, 0.01, 0.99) : 0) -
        2.5 * lost;
      return {
        patch,
        breadth,
        length,
        lost,
        calmer,
        merit,
        grain: Math.log(strideOf(palette) + LEAST_GRAIN),
      };
    }),
  );
  // A smooth side panel is the calmest part of a quilted jacket, but is not its cloth.
  const usual = median(candidates.map(({ grain }) => grain));
  return bestOf(candidates, ({ merit, grain }) => merit - Math.max(0, usual - grain)) ?? null;
};
