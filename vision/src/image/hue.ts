import { luminance, type Rgb } from "./raster";

/** Two log ratios that hardly change with the strength of the light: red over blue, and green over both. */
export type Hue = { warmth: number; sallowness: number };

/** In colour levels: keeps the noise of dark pixels from looking like colour. */
const NOISE_FLOOR = 8;

export const logLevel = (level: number): number => Math.log(level + NOISE_FLOOR);

export const hueOf = (colour: Rgb): Hue => {
  const red = logLevel(colour[0]);
  const green = logLevel(colour[1]);
  const blue = logLevel(colour[2]);
  return { warmth: red - blue, sallowness: green - (red + blue) / 2 };
};

/** The colour of that hue at a grey level. */
export const colourOfHue = ({ warmth, sallowness }: Hue, light: number): Rgb => {
  const shares = [warmth / 2, sallowness, -warmth / 2].map(Math.exp) as Rgb;
  const level = (light + NOISE_FLOOR) / luminance(...shares);
  return shares.map((share) => Math.max(0, share * level - NOISE_FLOOR)) as Rgb;
};
