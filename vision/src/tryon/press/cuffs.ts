import { wholeOf } from "../../geometry/box";
import { bestOf, clamp, evenly, lerp, mean, smoothStep } from "../../geometry/scalar";
import { boxPatch } from "../../geometry/strip";
import { blendColours, colourGap, lightened, medianOf } from "../../image/colour";
import { colourAt, copyRaster, luminance, type Raster, type Rgb } from "../../image/raster";
import { coloursOf } from "./palette";
import { TRIM_GAP, usualLevels } from "./tone";

/** The share of a sleeve's width, from its outer edge, on which it may have a badge. Past it lies the armpit's crease. */
const OUTSIDE = 0.5;
/** In heights of a cuff: where it has faded into its sleeve, and the most that a trim or a turn-up takes. */
const ABOVE_CUFF = 1.7;
const LONGEST_TRIM = 2.4;
/** The least shares of a sleeve that a badge and a panel of another colour take. */
const ODD = { badge: 0.015, panel: 0.13 };
/** Against its usual brightness: the darkest and the lightest that folds make cloth. */
const SHADES = [0.67, 1.5] as const;
/** In grey levels: from a mottle in cloth to a scrap of something else. */
const SCRAP_GAP = [30, 65] as const;

const coloursOfRow = (sleeve: Raster, y: number): Rgb[] => evenly(sleeve.width, (_, x) => colourAt(sleeve, { x, y }));

/** How many rows a trim of another colour goes on above the usual `cuff`. */
const trimAbove = (sleeve: Raster, cuff: number): number => {
  const usual = medianOf(coloursOf(sleeve, boxPatch(wholeOf(sleeve))));
  const rows = evenly((LONGEST_TRIM - 1) * cuff, (_, up) => medianOf(coloursOfRow(sleeve, sleeve.height - cuff - up)));
  const end = rows.findIndex((colour) => colourGap(colour, usual) < SCRAP_GAP[1]);
  return Math.max(0, end);
};

/** A sleeve with the last `cuff` rows of another. They fade into it above any trim, whose edge stays sharp. */
export const withCuff = (sleeve: Raster, other: Raster, cuff: number): Raster => {
  const { width, height, data } = sleeve;
  const whole = cuff + trimAbove(other, cuff);
  const faded = whole + (ABOVE_CUFF - 1) * cuff;
  const shareAt = (at: number): number => smoothStep(whole, faded, height - at / (4 * width));
  return { width, height, data: data.map((level, at) => lerp(other.data[at], level, shareAt(at))) };
};

/** The share of a sleeve, so far across it and above its cuff, that is not a shade of its usual colour. */
const oddShare = (sleeve: Raster, across: number, cuff: number): number => {
  const part = { width: across * sleeve.width, height: sleeve.height - ABOVE_CUFF * cuff };
  const colours = coloursOf(sleeve, boxPatch(wholeOf(part)));
  const usual = medianOf(colours);
  const nearestShade = (colour: Rgb): Rgb =>
    lightened(usual, clamp(luminance(...colour) / (luminance(...usual) || 1), ...SHADES));
  return mean(colours.map((colour) => smoothStep(...SCRAP_GAP, colourGap(colour, nearestShade(colour)))));
};

/** A trim runs straight round a cuff, however it lay. */
const evenCuff = (sleeve: Raster, cuff: number): Raster => {
  const even = copyRaster(sleeve);
  for (let y = Math.max(0, Math.floor(sleeve.height - ABOVE_CUFF * cuff)); y < sleeve.height; y++) {
    const row = coloursOfRow(sleeve, y);
    const usual = medianOf(row);
    row.forEach((colour, x) =>
      even.data.set(
        blendColours(colour, usual, smoothStep(...SCRAP_GAP, colourGap(colour, usual))),
        4 * (y * sleeve.width + x),
      ),
    );
  }
  return even;
};

export const hasBadge = (sleeve: Raster, cuff: number): boolean => oddShare(sleeve, OUTSIDE, cuff) > ODD.badge;

/** Gives both plain sleeves the cuff whose trim shows best. */
export const matchCuffs = (sleeves: Raster[], cuff: number): Raster[] => {
  if (sleeves.some((sleeve) => oddShare(sleeve, 1, cuff) > ODD.panel)) return sleeves;
  const cuffs = sleeves.map((sleeve) => evenCuff(sleeve, cuff));
  const best = bestOf(cuffs, (sleeve) => oddShare(sleeve, 1, 0));
  return sleeves.map((sleeve, at) =>
    withCuff(sleeve, colourGap(usualLevels(sleeve), usualLevels(best)) < TRIM_GAP[0] ? best : cuffs[at], cuff),
  );
};
