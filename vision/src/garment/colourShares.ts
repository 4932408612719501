import { type Colour, COLOURS } from "@penderie/core";
import { colourAt, type Raster, type Rgb } from "../image/raster";

type Lab = [lightness: number, redness: number, yellowness: number];

/** The mean and deviation of the pixels of plain training pieces that go by each name, in CIELAB. */
const RANGES: Record<Exclude<Colour, "multicolour">, { centre: Lab; spread: Lab }> = {
  black: { centre: [13, 1, -2], spread: [9, 2, 3] },
  grey: { centre: [39, 1, -2], spread: [16, 2, 5] },
  lightGrey: { centre: [69, 1, -1], spread: [13, 2, 5] },
  white: { centre: [82, 1, -1], spread: [12, 2, 5] },
  cream: { centre: [78, 2, 8], spread: [11, 3, 6] },
  beige: { centre: [64, 3, 11], spread: [15, 3, 6] },
  tan: { centre: [50, 10, 24], spread: [15, 5, 7] },
  brown: { centre: [28, 7, 8], spread: [15, 4, 7] },
  olive: { centre: [32, -1, 9], spread: [13, 2, 5] },
  green: { centre: [48, -16, 9], spread: [21, 12, 10] },
  teal: { centre: [43, -15, -13], spread: [20, 10, 8] },
  lightBlue: { centre: [65, -1, -12], spread: [15, 4, 9] },
  blue: { centre: [38, 3, -20], spread: [15, 6, 13] },
  navy: { centre: [16, 2, -9], spread: [9, 2, 5] },
  purple: { centre: [38, 18, -14], spread: [21, 12, 10] },
  pink: { centre: [57, 28, 5], spread: [17, 20, 9] },
  red: { centre: [41, 55, 30], spread: [10, 11, 10] },
  burgundy: { centre: [20, 21, 4], spread: [10, 11, 5] },
  orange: { centre: [56, 33, 42], spread: [13, 14, 14] },
  yellow: { centre: [70, 0, 41], spread: [17, 7, 19] },
};

/** Pixels are read on a grid of this many rows and columns. */
const GRID = 32;
/** The least alpha of a pixel that holds nothing of the background. */
const SOLID = 246;

const toLinear = (level: number): number => (level > 0.04045 ? ((level + 0.055) / 1.055) ** 2.4 : level / 12.92);

const toLab = (rgb: Rgb): Lab => {
  const [red, green, blue] = rgb.map((level) => toLinear(level / 255));
  const [x, y, z] = [
    0.4339 * red + 0.3762 * green + 0.1899 * blue,
    0.2126 * red + 0.7152 * green + 0.0722 * blue,
    0.0178 * red + 0.1095 * green + 0.8727 * blue,
  ].map((part) => (part > 0.008856 ? Math.cbrt(part) : 7.787 * part + 16 / 116));
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
};

/** A Student's t density with six degrees of freedom: its long tails find a name for a pixel far from them all. */
const fitOf = (lab: Lab, colour: Colour): number => {
  if (colour === "multicolour") return 0;
  const { centre, spread } = RANGES[colour];
  const remoteness = lab.reduce((sum, value, axis) => sum + ((value - centre[axis]) / spread[axis]) ** 2, 0);
  return (1 + remoteness / 6) ** -4.5 / (spread[0] * spread[1] * spread[2]);
};

const solidPixels = (sticker: Raster): Lab[] => {
  const stepsAlong = (length: number) =>
    Array.from({ length: GRID }, (_, step) => Math.floor(((step + 0.5) * length) / GRID));
  const columns = stepsAlong(sticker.width);
  return stepsAlong(sticker.height).flatMap((y) =>
    columns
      .filter((x) => sticker.data[(y * sticker.width + x) * 4 + 3] >= SOLID)
      .map((x) => toLab(colourAt(sticker, { x, y }))),
  );
};

/** How much of a sticker goes by each name in COLOURS, when every pixel is named by itself. */
export const colourShares = (sticker: Raster): number[] => {
  const pixels = solidPixels(sticker);
  const shares = COLOURS.map(() => 0);
  for (const lab of pixels) {
    const fits = COLOURS.map((colour) => fitOf(lab, colour));
    const total = fits.reduce((sum, fit) => sum + fit);
    fits.forEach((fit, place) => (shares[place] += fit / total / pixels.length));
  }
  return shares;
};
