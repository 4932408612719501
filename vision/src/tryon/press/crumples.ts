import { bell, clamp, lerp, median, quantile, smoothStep } from "../../geometry/scalar";
import { areaOf, type Mask, maskFrom } from "../../image/mask";
import { meanAround } from "../../image/meanAround";
import { keepRegions } from "../../image/regions";
import type { Tones } from "./ground";

// Levels and tints are in logarithms. Pixels are those at which light is read.

/** A print, a panel or a seam has an edge that is steeper than this: in levels a pixel, and against the cloth's usual slope. */
const EDGE = { least: 0.06, ofUsual: 2.5 };
/** Cloth between edges is the ground if this share of it is within so many levels of that. */
const GROUND = { share: 0.04, within: 0.1 };
/** Usual depths: from the deepest folds to a black collar or lining whose edge is soft. */
const OTHER_CLOTH = [0.45, 0.75] as const;
/** In pixels: crumples are made shallower by one factor over about this far, so that each keeps its shape. */
const NEIGHBOURHOOD = 9;
/** Against their usual depth there: the darkest and the lightest that crumples make cloth. */
const EXTREMES = [-5, 3] as const;
/** What lies so many levels past those is a button or a logo, and keeps its colour. */
const MARK = 0.25;
/** The share that is taken out of the tints of crumples and of a second light, which would be left as stains. */
const TINT_REMOVED = 0.8;
/** Against the tint that light can give: from the ground's hue to another in one pixel, and from one dye to a tie-dye in many. */
const OTHER_HUE = { pixel: [1.2, 2.4], piece: [0.75, 1.05] } as const;
/** How many times more shading changes across the cloth than down it: from creases to long folds. */
const HANGING = [1.4, 2.4] as const;
/** A print is told by the share of `edges` within `reach` pixels. It keeps its colours, and is `spared` this share of the ironing. */
const PRINT = { reach: 5, edges: [0.05, 0.2], spared: 0.8 } as const;
/** Usual depths: from a piece that lay flat to one that is so crumpled all over that its dark edges are folds. */
const HEAP = [0.19, 0.3] as const;

export type Ironing = {
  /** The usual depth that is left of creases, and of a hanger's folds. */
  depth: [creases: number, folds: number];
  mostRemoved: number;
  /** From 0 to 1: how far seams and grain are spared, and gloss and fading. */
  fineKept: number;
  lightKept: number;
};

/** Cloth in an even light. */
type Crumpled = {
  /** Against the ground's. */
  tones: Tones;
  /** How far each pixel's tint is from the ground's, against the most that light would do. Infinite off the ground. */
  offHue: Mask;
  /** Where it may have a picture or lettering. */
  printable: Mask;
  /** Whatever is darker and browner on it is a shadow, however sharp its edge, and would read as dirt. */
  showsStains: boolean;
};

/** The ground with all its light and shade, as far as it goes in `cloth` without crossing an edge. */
const findOpenCloth = ({ brightness, tints }: Tones, cloth: Mask): Mask => {
  const { width } = cloth;
  const riseAt = (values: Float32Array, index: number): number =>
    (values[index + 1] - values[index - 1]) ** 2 + (values[index + width] - values[index - width]) ** 2;
  const slopes = maskFrom(cloth, (index) =>
    cloth.data[index]
      ? Math.sqrt(riseAt(brightness, index) + 2 * riseAt(tints[0], index) + riseAt(tints[2], index) / 2) / 2
      : NaN,
  ).data;
  const steepest = Math.max(EDGE.least, EDGE.ofUsual * median(slopes.filter(Number.isFinite)));
  return keepRegions(
    maskFrom(cloth, (index) => Number(slopes[index] < steepest)),
    ({ area }, ofGround) => ofGround > GROUND.share * area,
    maskFrom(cloth, (index) => Number(Math.abs(brightness[index]) < GROUND.within && cloth.data[index] === 1)),
  );
};

/** From 0 to 1: how plainly the cloth falls in long folds, as it does on a hanger. */
const hangingOf = (levels: Float32Array, open: Mask): number => {
  const [across, down] = [1, open.width].map((next) =>
    areaOf(maskFrom(open, (index) => open.data[index] && Math.abs(levels[index + next] - levels[index - next]))),
  );
  return smoothStep(...HANGING, across / down) || 0;
};

/** The root of the mean square of some values on the open cloth round each pixel. */
const usualSize = (values: Float32Array, open: Mask): Float32Array =>
  meanAround(open, (index) => open.data[index] && values[index] ** 2, NEIGHBOURHOOD).map((power) =>
    Math.sqrt(Math.abs(power)),
  );

/** From 0 to 1: how likely each pixel is part of a print. */
const findPrint = ({ tones, printable }: Crumpled, open: Mask, depths: Float32Array): Float32Array => {
  const edges = meanAround(printable, (index) => 1 - open.data[index], PRINT.reach);
  const ifDark = 1 - smoothStep(...HEAP, median(depths.filter((_, index) => open.data[index])) || 0);
  return maskFrom(
    open,
    (index) =>
      printable.data[index] * smoothStep(...PRINT.edges, edges[index]) * (tones.brightness[index] < 0 ? ifDark : 1),
  ).data;
};

/** The share of each pixel's tint that comes from the light, given the part of its brightness that does. */
const findStains = ({ tones, offHue, showsStains }: Crumpled, open: Mask, shades: Float32Array): Float32Array => {
  const casts = usualSize(offHue.data, open);
  const onOpen = offHue.data.filter((_, index) => open.data[index]);
  const ofOneDye = 1 - smoothStep(...OTHER_HUE.piece, quantile(onOpen, 0.85) || 0);
  return maskFrom(open, (index) => {
    if (showsStains && tones.brightness[index] < 0 && tones.tints[2][index] < 0) return TINT_REMOVED;
    const explained = Math.min(TINT_REMOVED, (2 * casts[index]) / offHue.data[index] || 0);
    return ofOneDye * explained * bell(tones.brightness[index], shades[index], MARK);
  }).data;
};

/**
 * Folds from a hanger or a bed look like stripes, marbling or dirt once a body fills the cloth. This gives what to take
 * out of each pixel to leave them of a usual depth and of the ground's tint. Cloth without any looks like paper.
 */
export const excessCrumples = (cloth: Crumpled, { depth, mostRemoved, fineKept, lightKept }: Ironing): Tones => {
  const { tones, offHue } = cloth;
  const ofHue = maskFrom(offHue, (index) => 1 - smoothStep(...OTHER_HUE.pixel, offHue.data[index]));
  const open = findOpenCloth(tones, ofHue);
  const [depths, left] = [usualSize(tones.brightness, open), lerp(...depth, hangingOf(tones.brightness, open))];
  const shades = depths.map((usual, index) => {
    const shade = clamp(tones.brightness[index], EXTREMES[0] * usual, EXTREMES[1] * usual);
    return shade - lightKept * Math.max(0, shade);
  });
  const [print, stains] = [findPrint(cloth, open, depths), findStains(cloth, open, shades)];
  const sparing = (ofPrint: number, excessAt: (index: number) => number): Float32Array => {
    const coarse = meanAround(ofHue, excessAt, 1);
    const shareAt = (index: number): number => ofHue.data[index] * (1 - ofPrint * print[index]);
    return maskFrom(open, (index) => shareAt(index) * lerp(excessAt(index), coarse[index], fineKept)).data;
  };
  const removedOf = (usual: number): number =>
    clamp(1 - left / usual, 0, mostRemoved) * (1 - smoothStep(...OTHER_CLOTH, usual));
  return {
    brightness: sparing(PRINT.spared, (index) => shades[index] * removedOf(depths[index])),
    tints: tones.tints.map((tint) => sparing(1, (index) => stains[index] * tint[index])),
  };
};
