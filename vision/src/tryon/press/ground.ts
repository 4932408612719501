import { bell, bestOf, evenly, mean, median, smoothStep } from "../../geometry/scalar";
import { type Mask, maskFrom } from "../../image/mask";
import { meanAround } from "../../image/meanAround";
import { luminance, type Raster } from "../../image/raster";

// A piece's ground is its commonest colour. Light is read from that alone, so a print is never taken for a shadow.

/** In grey levels. Added before taking logarithms, so that noise in black cloth does not pass for light. */
export const FLARE = 14;
/** In logarithms: how far cloth may differ from the ground in tint and in brightness, and still be the ground. */
const TOLERANCE = { tint: 0.35, brightness: 0.4 };
/** In logarithms: a lamp beside a window tints cloth by about this much at most. More is its own colour. */
const STRONGEST_CAST = 0.25;
/** In logarithms, against the ground: where an olive shadow begins, and where it is whole. A pastel is not as dark, and a green has less red. */
const OLIVE = { brightness: [-0.1, -0.35], red: [-0.12, -0.05], green: [-0.04, -0.02], blue: [0, -0.04] } as const;
/** The share of that tint that is taken out, and the lack of blue from which it is a yellow dye. */
const OLIVE_TINT = { removed: 0.75, dyed: [-0.8, -0.5] } as const;

/** Logarithms of a picture's brightness, and of each channel against that. */
export type Tones = { brightness: Float32Array; tints: Float32Array[] };

/** The ground's grey `level` with its flare, the strength of its `dye` in logarithms, and the picture's `tones` against it. */
export type Ground = { level: number; dye: number; tones: Tones };

const tonesOf = ({ data, ...size }: Raster): Tones => {
  const brightness = maskFrom(size, (index) =>
    Math.log(luminance(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]) + FLARE),
  ).data;
  const tintOf = (channel: number): Float32Array =>
    maskFrom(size, (index) => Math.log(data[index * 4 + channel] + FLARE) - brightness[index]).data;
  return { brightness, tints: [0, 1, 2].map(tintOf) };
};

/** From 0 to 1: how far two pixels that differ by this much are of one cloth. */
const likeness = (brighter: number, redder: number, bluer: number): number =>
  Math.exp(-(redder ** 2 + bluer ** 2) / TOLERANCE.tint ** 2 - (brighter / TOLERANCE.brightness) ** 2);

/** `pixels` are those of the cloth. */
export const findGround = (picture: Raster, pixels: number[]): Ground => {
  const { brightness, tints } = tonesOf(picture);
  const [red, , blue] = tints;
  const some = evenly(200, (t) => pixels[Math.round(t * (pixels.length - 1))]);
  const likenesses = some.map((a) =>
    some.map((b) => likeness(brightness[a] - brightness[b], red[a] - red[b], blue[a] - blue[b])),
  );
  const best = bestOf(likenesses, mean);
  const alike = some.filter((_, at) => best[at] > 0.3);
  const usualOf = (values: Float32Array): number => median(alike.map((index) => values[index]));
  const against = (values: Float32Array): Float32Array => {
    const usual = usualOf(values);
    return values.map((value) => value - usual);
  };
  return {
    level: Math.exp(usualOf(brightness)),
    dye: Math.hypot(usualOf(red), usualOf(blue)),
    tones: { brightness: against(brightness), tints: tints.map(against) },
  };
};

const groundIn = ({ brightness, tints }: Tones, cloth: Mask, light: Mask): Mask =>
  maskFrom(
    cloth,
    (index) => cloth.data[index] && likeness(brightness[index] - light.data[index], tints[0][index], tints[2][index]),
  );

/** For each channel, the tint that a lamp or a window gives, at a scale in pixels. */
export const readCasts = (tones: Tones, cloth: Mask, light: Mask, scale: number): Float32Array[] => {
  const weights = groundIn(tones, cloth, light);
  return tones.tints.map((tint) =>
    meanAround(weights, (index) => tint[index] * bell(tint[index], 0, STRONGEST_CAST), scale),
  );
};

/** The same for folds that a room has turned olive. Unlike their shade, that can be told from a stripe or a check. */
export const readOliveShadows = ({ brightness, tints }: Tones): Float32Array[] => {
  const [red, green, blue] = tints;
  const shares = brightness.map(
    (level, index) =>
      smoothStep(...OLIVE.brightness, level) *
      smoothStep(...OLIVE.red, red[index]) *
      smoothStep(...OLIVE.green, green[index]) *
      smoothStep(...OLIVE.blue, blue[index]) *
      smoothStep(...OLIVE_TINT.dyed, blue[index]),
  );
  return tints.map((tint) => tint.map((value, index) => OLIVE_TINT.removed * shares[index] * value));
};

/** In logarithms, how much more light than usual falls on each pixel: what is `known`, refined at a scale in pixels. */
export const refineLight = (tones: Tones, cloth: Mask, known: Mask, scale: number): Mask => {
  const more = meanAround(groundIn(tones, cloth, known), (index) => tones.brightness[index] - known.data[index], scale);
  return maskFrom(cloth, (index) => known.data[index] + more[index]);
};
