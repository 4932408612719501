import type { GarmentFacts, Kind, SleeveLength } from "@penderie/core";
import type { Rung, UpperAnatomy } from "../../anatomy/anatomy";
import { scaleSize, type Size } from "../../geometry/box";
import { pathLength } from "../../geometry/path";
import { across, direction, dot, type Sides, SIDES, subtract } from "../../geometry/point";
import { clamp, evenly, lerp, mean, smoothStep, toAndFro } from "../../geometry/scalar";
import { patchOf, widthOf } from "../../geometry/strip";
import { colourGap } from "../../image/colour";
import { alphaOf } from "../../image/mask";
import { isOpaqueAt, type Raster, type Rgb } from "../../image/raster";
import { flatBody, flatTube, toItsEnd } from "../cloth/flat";
import { hasBadge, matchCuffs, withCuff } from "./cuffs";
import { ironed } from "./iron";
import { coloursOf, hasOwnColour, lostShare, paletteOf } from "./palette";
import { cutAnew, cutSpare } from "./recut";
import { findSpare } from "./spareCloth";
import { retone } from "./tone";
import { unwarp } from "./unwarp";

/** As shares of the chest's width: how much of a sleeve is seen on an arm, and the cuff at the end of it. */
const WIDTH = 0.42;
const LENGTH: Record<SleeveLength, number> = { sleeveless: 0.66, short: 0.66, threeQuarter: 1.14, long: 1.58 };
const CUFF = { short: 0.08, long: 0.18 };
/** As a share of the chest's width: the farthest that the armpit is taken to lie down the sleeve. */
const HIGHEST_CAP = 0.66;
/** A pattern that is stretched by the first factor is seen to be larger than on the body, and by the second is a smear. */
const STRETCH = [1.5, 2.4] as const;
/** Plain cloth stretches further unseen. Folds count as so much more stretch, for each logarithm by which they are deeper than the body's. */
const PLAIN_STRETCH = [1.95, 2.6] as const;
const CRUMPLED = 0.5;
/** Stretched further than this, not even a broad stripe is worth keeping. */
const UNREADABLE = 4;
/** Their light and shade is quilting, gloss or fading, which the body has too. */
const IN_RELIEF: Kind[] = ["puffer", "leatherJacket", "denimJacket"];
/** The share of a sleeve, such as a badge, that is given up rather than smear all of it. */
const MOST_LOST = { plain: 0.14, patterned: 0.25 };
/** In grey levels: two sleeves that lay alike differ by less than this on average. */
const TWISTED = 45;
/** The least share of a cuff that a trim takes. A patterned cuff without one is cut anew with its sleeve. */
const LEAST_TRIM = 0.14;
/** In pixels: enough of a yoke to tell its colour. */
const SWATCH = { width: 40, height: 20 };

/** As shares of a sleeve: the stretch that may be used again. It keeps clear of a band on the upper arm, and of the cuff. */
const FOREARM = { length: 0.25, end: 0.85 };

/** The sleeve's own cloth with its grain square. Where there is far too little of it, some is used again. */
const ownCloth = (picture: Raster, rungs: Rung[], size: Size, chest: number): { raster: Raster; stretch: number } => {
  const patch = toItsEnd(flatTube(rungs, "left"), CUFF.short * chest, (x, y) => isOpaqueAt(picture, x, y));
  const length = pathLength(evenly(9, (v) => patch(0, v)));
  const along = direction(patch(0, 0.1), patch(0, 0.6));
  const cap = clamp(
    dot(subtract(patch(1, 0), patch(0, 0)), along) / length,
    0,
    Math.min(0.7, (HIGHEST_CAP * chest) / size.height),
  );
  const width = Math.abs(dot(subtract(patch(1, 0.35), patch(0, 0.35)), across(along)));
  const [wider, longer] = [size.width / Math.max(1, width), size.height / Math.max(1, length)];
  const again = 2 * FOREARM.length * Math.round(clamp((longer / STRETCH[1] - 0.8) / (2 * FOREARM.length), 0, 2));
  return {
    stretch: Math.max(wider, longer),
    raster: unwarp(
      picture,
      (u, v) => {
        const inward = toAndFro(u * clamp(wider / STRETCH[1], 1, 2));
        const walked = v * (1 + again);
        const repeated = clamp(walked - FOREARM.end, 0, again);
        const down = walked - repeated - FOREARM.length * toAndFro(repeated / FOREARM.length);
        return patch(inward, 0.99 * toAndFro((down - inward * cap) / (1 - inward * cap)));
      },
      size,
    ),
  };
};

const coloursDown = (cloth: Raster, from: number, to: number): Rgb[] =>
  coloursOf(cloth, (u, v) => ({ x: u * cloth.width, y: lerp(from, to, v) * cloth.height }));

const hasTrim = (sleeve: Raster, cuff: number, cloth: Raster): boolean => {
  const [end, rest] = [coloursDown(sleeve, 1 - cuff / sleeve.height, 0.99), coloursDown(cloth, 0, 1)];
  return hasOwnColour(end, rest) || lostShare(paletteOf(end), paletteOf(rest)) > LEAST_TRIM;
};

/** Whether a sleeve has its twin's colours, but in other places. */
const isTwisted = (sleeve: Raster, twin: Raster): boolean => {
  const [own, other] = [sleeve, twin].map((cloth) => coloursDown(cloth, 0, 0.99));
  const palettes = [own, other].map(paletteOf);
  return (
    mean(own.map((colour, at) => colourGap(colour, other[at]))) > TWISTED &&
    palettes.every((palette, at) => lostShare(palette, palettes[1 - at]) < MOST_LOST.plain)
  );
};

/**
 * Each sleeve as a rectangle, with its outer edge on the left and its cuff at the bottom. Sleeves that lay crumpled
 * or half hidden are cut anew from the body, if that has the same cloth, and keep their own cuffs.
 */
export const spreadSleeves = (
  pictures: Record<"sleeves" | "body", Raster>,
  anatomy: UpperAnatomy,
  { kind, sleeveLength }: GarmentFacts,
): Sides<Raster> | null => {
  const length = sleeveLength ?? "long";
  const chest = widthOf(anatomy.armpit);
  const size = scaleSize({ width: WIDTH, height: LENGTH[length] }, Math.max(chest, 16));
  const seen = SIDES.flatMap((side) => {
    const rungs = anatomy.sleeves[side];
    return rungs ? ownCloth(pictures.sleeves, rungs, size, chest) : [];
  });
  if (seen.length === 0) return null;
  const [{ stretch, raster: best }] = seen.toSorted((a, b) => a.stretch - b.stretch);
  // A sleeve that shows far less than its twin, or another side of the same design, gives way to it.
  const good = seen.filter((sleeve) => !(sleeve.stretch > STRETCH[0] * Math.max(stretch, STRETCH[0])));
  const sleeves = good.map(({ raster }) => raster).filter((sleeve) => !isTwisted(sleeve, best));

  const pattern = anatomy.isPatterned ? "patterned" : "plain";
  const colours = good.flatMap(({ raster }) => coloursDown(raster, 0.05, 0.82));
  const spare = findSpare(pictures.body, flatBody(anatomy, alphaOf(pictures.body), pictures.body), colours, pattern);
  // Of a mere scrap of a short sleeve, much is its frayed edge.
  const isScrap = length === "short" && stretch > PLAIN_STRETCH[1];
  const mostLost = isScrap ? 1 : MOST_LOST[pattern];
  const cuff = CUFF[length === "short" ? "short" : "long"] * chest;
  // Widening a plain sleeve turns its folds into streaks.
  const isStreaky = (sleeve: Raster): boolean =>
    !anatomy.isPatterned && (stretch > UNREADABLE || !(IN_RELIEF.includes(kind) || hasBadge(sleeve, cuff)));
  let finish = (sleeve: Raster): Raster => (isStreaky(sleeve) ? withCuff(ironed(sleeve), sleeve, cuff) : sleeve);
  if (spare && spare.lost < mostLost) {
    const cloth = cutSpare(pictures.body, spare, pattern, size);
    // It may have lain in another light than the yoke, beside which a sleeve is seen.
    if (!anatomy.isPatterned) retone(cloth, unwarp(pictures.body, patchOf([anatomy.shoulder, anatomy.armpit]), SWATCH));
    for (const sleeve of sleeves) retone(sleeve, cloth);
    const spoilt = stretch + CRUMPLED * spare.calmer;
    // A pattern shows every twist of a sleeve, however well it lay.
    const need = anatomy.isPatterned
      ? lerp(0.4, 1, smoothStep(...STRETCH, spoilt))
      : smoothStep(...PLAIN_STRETCH, spoilt);
    const keepsCuff = !isScrap && (!anatomy.isPatterned || sleeves.some((sleeve) => hasTrim(sleeve, cuff, cloth)));
    if (spare.lost < need * mostLost) finish = (sleeve) => cutAnew(sleeve, cloth, keepsCuff ? cuff : 0);
  }
  const pair = anatomy.isPatterned ? sleeves.map(finish) : matchCuffs(sleeves.map(finish), cuff);
  return { left: pair[0], right: pair[pair.length - 1] };
};
