import { bell, evenly, indexOfLargest, mean, median } from "../../geometry/scalar";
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

/** Logarithms of a picture's brightness, and of each channel against that. */
export type Tones = { brightness: Float32Array; tints: Float32Array[] };

/** The same for one colour. */
export type Tone = { brightness: number; tints: number[] };

export const tonesOf = ({ data, ...size }: Raster): Tones => {
  const brightness = maskFrom(size, (index) =>
    Math.log(luminance(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]) + FLARE),
  ).data;
  const tintOf = (channel: number): Float32Array =>
    maskFrom(size, (index) => Math.log(data[index * 4 + channel] + FLARE) - brightness[index]).data;
  return { brightness, tints: [0, 1, 2].map(tintOf) };
};

/** How far a pixel is of cloth of that tone, if `light` more falls on it. */
const likeness = ({ brightness, tints }: Tones, ground: Tone, index: number, light = 0): number =>
  Math.exp(
    -((tints[0][index] - ground.tints[0]) ** 2 + (tints[2][index] - ground.tints[2]) ** 2) / TOLERANCE.tint ** 2 -
      ((brightness[index] - light - ground.brightness) / TOLERANCE.brightness) ** 2,
  );

const usualTone = ({ brightness, tints }: Tones, pixels: number[]): Tone => {
  const usual = (values: Float32Array): number => median(pixels.map((index) => values[index]));
  return { brightness: usual(brightness), tints: tints.map(usual) };
};

export const findGround = (tones: Tones, pixels: number[]): Tone => {
  const some = evenly(200, (t) => pixels[Math.round(t * (pixels.length - 1))]);
  const likenesses = some
    .map((one) => usualTone(tones, [one]))
    .map((tone) => some.map((index) => likeness(tones, tone, index)));
  const best = likenesses[indexOfLargest(likenesses.map(mean))];
  const alike = some.filter((_, at) => best[at] > 0.3);
  return usualTone(tones, alike);
};

const groundIn = (tones: Tones, ground: Tone, cloth: Mask, light: Mask): Mask =>
  maskFrom(cloth, (index) => cloth.data[index] && likeness(tones, ground, index, light.data[index]));

/** For each channel, the tint that a lamp or a window gives, at a scale in pixels. */
export const readCasts = (tones: Tones, ground: Tone, cloth: Mask, light: Mask, scale: number): Float32Array[] => {
  const weights = groundIn(tones, ground, cloth, light);
  return tones.tints.map((tint, channel) => {
    const usual = ground.tints[channel];
    return meanAround(weights, (index) => (tint[index] - usual) * bell(tint[index], usual, STRONGEST_CAST), scale);
  });
};

/** In logarithms, how much more light than usual falls on each pixel: what is `known`, refined at a scale in pixels. */
export const refineLight = (tones: Tones, ground: Tone, cloth: Mask, known: Mask, scale: number): Mask => {
  const unexplained = (index: number): number => tones.brightness[index] - ground.brightness - known.data[index];
  const more = meanAround(groundIn(tones, ground, cloth, known), unexplained, scale);
  return maskFrom(cloth, (index) => known.data[index] + more[index]);
};
