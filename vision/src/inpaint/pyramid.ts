import { boxBlur } from "../image/blur";
import { luminanceOf, type Mask, maskFrom } from "../image/mask";
import { createRaster, type Raster } from "../image/raster";

/**
 * The photo at one scale. Each pixel's fourth byte is how rough the photo is there at full size, so that gravel is not
 * filled from a smooth wall of the same grey. `unknown` is 1 where the background has to be made up, and `partial`
 * where any of the pixel has.
 */
export type Level = Raster & { unknown: Uint8Array; partial: Uint8Array };

/** A step between neighbours counts `gain` times as much as colour. One over `steepest`, a share of white, is an edge. */
export type Roughness = { gain: number; steepest: number };

const ROUGHNESS_RADIUS = 3;
/** In pixels: the width of what counts as fine detail. */
const DETAIL = 8;

export const finestLevel = (photo: Raster, unknown: Mask, { gain, steepest }: Roughness): Level => {
  const { data: grey, width, height } = luminanceOf(photo);
  const steps = maskFrom(photo, (index, x, y) =>
    x && y && !unknown.data[index]
      ? Math.min(steepest, Math.abs(grey[index] - grey[index - 1]) + Math.abs(grey[index] - grey[index - width]))
      : 0,
  );
  const [roughness, missing] = [boxBlur(steps, ROUGHNESS_RADIUS), boxBlur(unknown, ROUGHNESS_RADIUS)];
  const gaps = new Uint8Array(unknown.data);
  const level = { width, height, data: photo.data.slice(), unknown: gaps, partial: gaps };
  for (let index = 0; index < grey.length; index++) {
    level.data[index * 4 + 3] = (255 * gain * roughness.data[index]) / (1.001 - missing.data[index]);
  }
  return level;
};

/** A pixel is known if any of its four is, so that what shows between an arm and the body is not lost. */
export const coarser = (fine: Level): Level => {
  const { width, height, data } = createRaster({ width: fine.width >> 1, height: fine.height >> 1 });
  const [unknown, partial] = [new Uint8Array(width * height), new Uint8Array(width * height)];
  const sums = new Uint16Array(4);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      let known = 0;
      for (let quarter = 0; quarter < 4; quarter++) {
        const from = (2 * y + (quarter >> 1)) * fine.width + 2 * x + (quarter & 1);
        partial[index] |= fine.partial[from];
        if (fine.unknown[from]) continue;
        for (let channel = 0; channel < 4; channel++)
          sums[channel] = (known && sums[channel]) + fine.data[from * 4 + channel];
        known++;
      }
      unknown[index] = Number(known === 0);
      for (let channel = 0; channel < 4 && known; channel++) data[index * 4 + channel] = sums[channel] / known;
    }
  }
  return { width, height, data, unknown, partial };
};

/** Averages each pixel with the next ones, `step` apart, in place. Red and blue are summed in one word. */
const smear = (words: Int32Array, start: number, step: number, count: number): void => {
  const last = start + (count - 1) * step;
  let [redAndBlue, green] = [0, 0];
  for (let place = 1 - DETAIL, index = start + place * step; place < count; place++, index += step) {
    const entering = words[place + DETAIL <= count ? index + (DETAIL - 1) * step : last];
    redAndBlue += entering & 0xff00ff;
    green += entering & 0xff00;
    if (place < 0) continue;
    const leaving = words[index];
    // Half of the passes round a tie down, or the picture would get lighter.
    const half = step > 0 ? DETAIL / 2 : DETAIL / 2 - 1;
    words[index] = (((redAndBlue + half * 0x10001) / DETAIL) & 0xff00ff) | (((green + half * 0x100) / DETAIL) & 0xff00);
    redAndBlue -= leaving & 0xff00ff;
    green -= leaving & 0xff00;
  }
};

/** The level's colours without their fine detail. */
export const softened = ({ width, height, data }: Level): Uint8ClampedArray => {
  const soft = data.slice();
  const words = new Int32Array(soft.buffer);
  for (let y = 0; y < height; y++) {
    smear(words, y * width, 1, width);
    smear(words, (y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x++) {
    smear(words, x, width, height);
    smear(words, (height - 1) * width + x, -width, height);
  }
  return soft;
};
