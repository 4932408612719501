import type { Colour, GarmentFacts, Kind } from "@penderie/core";
import { lengthOf, scaleSize } from "../../geometry/box";
import { bell, clamp, evenly, indexOfLargest, lerp, mean, median, quantile, smoothStep } from "../../geometry/scalar";
import { shrink } from "../../image/distance";
import { alphaOf, areaOf, createMask, type Mask, maskFrom, resizeMask } from "../../image/mask";
import { meanAround } from "../../image/meanAround";
import { copyRaster, luminance, type Raster, resizeRaster } from "../../image/raster";
import { excessCrumples } from "./crumples";
import { hangingFolds } from "./hangingFolds";

/** In pixels: light is read at this size, where a weave or a fine check is one colour. */
const LONGER_SIDE = 160;
/** In grey levels. Added before taking logarithms, so that noise in black cloth does not pass for light. */
export const FLARE = 14;
/** In logarithms: how far cloth may differ from the ground in tint and in brightness, and still be the ground. */
const TOLERANCE = { tint: 0.35, brightness: 0.4 };
/** In pixels of the small picture: the scales at which light is evened. Denim's fading is as wide as the finer ones. */
const SCALES = { any: [40, 40, 19, 10], denim: [40, 40], tint: [16, 4] };
const DENIM: Kind[] = ["jeans", "denimJacket"];
/** Cloth without creases looks like paper: the depth in logarithms that is left, and the share of the rest that is removed. */
const CREASE = { left: 0.11, removed: 0.75 };
/** Cloth whose shading may be quilting, pleats, cables, fading or gloss. That of all other kinds is creases. */
const NEVER_IRONED: Kind[] = [...DENIM, "puffer", "gilet", "skirt", "dress", "sweater", "shorts", "leatherJacket"];
const PALE: Colour[] = ["white", "lightGrey", "cream"];
const COLOURLESS: Colour[] = [...PALE, "grey", "black"];
/** A brown shadow on these colours reads as dirt. Only on a top or a dress might it be a print. */
const NEUTRAL: Colour[] = [...PALE, "grey", "beige", "tan", "olive"];
/** In logarithms, against the ground: where a stain begins, and where it is whole. A pastel print is not as dark. */
const STAIN = { darker: [0.1, 0.35], yellower: [0, 0.04], pinker: [0.04, 0.02], removed: 0.8 } as const;
/** In logarithms: a lamp beside a window tints cloth by about this much at most. More is its own colour. */
const STRONGEST_CAST = 0.13;
/** The share of a plain piece that is of the ground's colour. */
const PLAIN = 0.7;
const MOSTLY_PLAIN = 0.55;
/** In logarithms. Creases are here and there, so cloth that is mostly this far from its ground has a check or a stripe. */
const FAINTEST_PATTERN = 0.065;
/** The share of the cloth that is lit less well than all of it is to be. */
const WELL_LIT = 0.55;
/** In logarithms: nothing is made more than twice, or less than half, as bright. */
const MOST_CHANGE = 0.7;
/** Against the ground's brightness. Dark cloth shows haze as much as light, so a lighter print is moved no more than this. */
const BRIGHTEST_GROUND = 1.6;

/** Logarithms of a picture's brightness, and of each channel against that. */
type Tones = { brightness: Float32Array; tints: Float32Array[] };

const tonesOf = ({ data, ...size }: Raster): Tones => {
  const brightness = maskFrom(size, (index) =>
    Math.log(luminance(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]) + FLARE),
  ).data;
  const tintOf = (channel: number): Float32Array =>
    brightness.map((level, index) => Math.log(data[index * 4 + channel] + FLARE) - level);
  return { brightness, tints: [0, 1, 2].map(tintOf) };
};

/** How far a pixel is of the same cloth as the pixel `ground`, if `light` more falls on it. */
const likeness = ({ brightness, tints: [red, , blue] }: Tones, ground: number, index: number, light = 0): number =>
  bell(Math.hypot(red[index] - red[ground], blue[index] - blue[ground]), 0, TOLERANCE.tint) *
  bell(brightness[index] - light, brightness[ground], TOLERANCE.brightness);

/** How far a pixel is a shadow on pale cloth that the room has turned olive or brown. */
const stainAt = (tones: Tones, ground: number, index: number, takesBrown: boolean): number => {
  const [darker, pinker, yellower] = [tones.brightness, ...tones.tints.slice(1)].map(
    (tone) => tone[ground] - tone[index],
  );
  const stain = STAIN.removed * smoothStep(...STAIN.darker, darker) * smoothStep(...STAIN.yellower, yellower);
  return takesBrown
    ? stain * smoothStep(...STAIN.pinker, pinker - 0.15 * yellower)
    : stain * smoothStep(...STAIN.pinker, pinker) * likeness(tones, ground, index, -darker);
};

/** A pixel of the commonest colour. Light is read from that colour alone, so a print is never taken for a shadow. */
const findGround = (tones: Tones, pixels: number[]): number => {
  const some = evenly(200, (t) => pixels[Math.round(t * (pixels.length - 1))]);
  const support = some.map((ground) => mean(some.map((index) => likeness(tones, ground, index))));
  return some[indexOfLargest(support)];
};

/** For each channel, by how much in logarithms a pixel is brighter than it would be lying flat in an even light. */
type Shading = { channels: Mask[]; groundLevel: number };

const readShading = (small: Raster, { category, kind, colour }: GarmentFacts): Shading | null => {
  const alpha = alphaOf(small);
  const cloth = shrink(alpha, 1).data;
  const pixels = [...cloth.keys()].filter((index) => cloth[index] > 0.5);
  if (pixels.length === 0) return null;
  const tones = tonesOf(small);
  const ground = findGround(tones, pixels);
  const light = createMask(small).data;
  const unexplained = (index: number): number => tones.brightness[index] - tones.brightness[ground] - light[index];
  const findWeights = (): Mask =>
    maskFrom(small, (index) => cloth[index] * likeness(tones, ground, index, light[index]));
  for (const scale of SCALES[DENIM.includes(kind) ? "denim" : "any"])
    meanAround(findWeights(), unexplained, scale).forEach((more, index) => (light[index] += more));

  const weights = findWeights();
  const isPlain = colour !== "multicolour" && !DENIM.includes(kind) && areaOf(weights) > PLAIN * pixels.length;
  const isSmooth = isPlain && median(pixels.map((index) => Math.abs(unexplained(index)))) < FAINTEST_PATTERN;
  const creaseAt = (index: number): number =>
    CREASE.removed *
    weights.data[index] *
    (unexplained(index) - CREASE.left * Math.tanh(unexplained(index) / CREASE.left));
  const onCloth = (values: Float32Array): number[] => pixels.map((index) => values[index]);
  const wanted = quantile(onCloth(light), WELL_LIT);
  const isIroned = !NEVER_IRONED.includes(kind) && colour !== "multicolour";
  const ofGround = (index: number): number =>
    alpha.data[index] > 0.5 && likeness(tones, ground, index, light[index] + unexplained(index)) > 0.6
      ? unexplained(index)
      : NaN;
  const findCreases = (levels: Mask): Float32Array =>
    (category === "outer" ? excessCrumples(levels, pixels.length) : null) ??
    (isSmooth ? light.map((_, index) => creaseAt(index)) : hangingFolds(levels));
  const creases = isIroned ? findCreases(maskFrom(small, ofGround)) : createMask(small).data;
  const shade = light.map((level, index) => level - wanted + creases[index]);
  const isWarmed =
    ["bottom", "outer"].includes(category) &&
    NEUTRAL.includes(colour) &&
    areaOf(weights) > MOSTLY_PLAIN * pixels.length;
  const isStained = isWarmed || (isPlain && PALE.includes(colour));
  // A fold that is lightened must lose its deeper colour too, or it is left as a stain.
  const stains = creases.map((crease, index) =>
    Math.max(STAIN.removed * smoothStep(0.02, 0.12, -crease), isStained ? stainAt(tones, ground, index, isWarmed) : 0),
  );
  // On coloured cloth, another tint is more often a second colour than a second light.
  const tintScales = isPlain && COLOURLESS.includes(colour) ? SCALES.tint : [];
  const channels = tones.tints.map((tint) => {
    const usual = median(onCloth(tint));
    const cast = createMask(small).data;
    const left = (index: number): number => tint[index] - usual - cast[index];
    for (const scale of tintScales)
      meanAround(weights, (index) => left(index) * bell(left(index), 0, STRONGEST_CAST), scale).forEach(
        (more, index) => (cast[index] += more),
      );
    return maskFrom(small, (index) =>
      clamp(shade[index] + lerp(cast[index], tint[index] - usual, stains[index]), -MOST_CHANGE, MOST_CHANGE),
    );
  });
  return { channels, groundLevel: Math.exp(tones.brightness[ground]) };
};

/** Takes the room's uneven light, soft shadows and the deepest creases out of a sticker. */
export const evenLight = async (sticker: Raster, facts: GarmentFacts): Promise<Raster> => {
  const size = scaleSize(sticker, LONGER_SIDE / lengthOf(sticker));
  const shading = readShading(await resizeRaster(sticker, size), facts);
  const { data } = sticker;
  const even = copyRaster(sticker);
  shading?.channels.forEach((shade, channel) => {
    const changes = maskFrom(shade, (index) => Math.expm1(-shade.data[index]));
    resizeMask(changes, sticker).data.forEach((change, index) => {
      const at = index * 4;
      const level = luminance(data[at], data[at + 1], data[at + 2]) + FLARE;
      const share = Math.min(1, (BRIGHTEST_GROUND * shading.groundLevel) / level);
      even.data[at + channel] += share * change * (data[at + channel] + FLARE);
    });
  });
  return even;
};
