import type { Size } from "../geometry/box";
import type { Point } from "../geometry/point";
import { lerp, mean, median, quantiles } from "../geometry/scalar";
import { colourAt, createRaster, luminance, type Raster, type Rgb } from "./raster";

export const blendColours = (from: Rgb, to: Rgb, share: number): Rgb =>
  from.map((level, channel) => lerp(level, to[channel], share)) as Rgb;

export const lightened = (colour: Rgb, gain: number): Rgb => colour.map((level) => level * gain) as Rgb;

/** In levels, between the strongest and the weakest channel. */
export const chromaOf = (red: number, green: number, blue: number): number =>
  Math.max(red, green, blue) - Math.min(red, green, blue);

export const plainRaster = (colour: Rgb, size: Size): Raster => {
  const raster = createRaster(size);
  return { ...raster, data: raster.data.map((_, at) => colour[at % 4] ?? 255) };
};

export const mixOf = (colours: Rgb[]): Rgb => {
  const channel = (at: number): number => mean(colours.map((colour) => colour[at]));
  return [channel(0), channel(1), channel(2)];
};

export const medianOf = (colours: Rgb[]): Rgb =>
  [0, 1, 2].map((channel) => median(colours.map((colour) => colour[channel]))) as Rgb;

export const meanColour = (picture: Raster, points: Point[]): Rgb =>
  mixOf(points.map((point) => colourAt(picture, point)));

/** The mean colour of the chosen pixels whose brightness ranks between two shares. */
export const colourBetween = ({ data }: Raster, indices: number[], low: number, high: number): Rgb => {
  const brightness = indices.map((index) => luminance(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]));
  const [darkest, brightest] = quantiles(brightness, [low, high]);
  const band = indices.filter((_, at) => brightness[at] > darkest - 0.5 && brightness[at] < brightest + 0.5);
  return [0, 1, 2].map((channel) => mean(band.map((index) => data[index * 4 + channel]))) as Rgb;
};

/** The mean colour of some points, between two shares of the way from the darkest to the lightest. */
export const toneOf = (picture: Raster, points: Point[], from: number, to: number): Rgb =>
  colourBetween(
    picture,
    points.map(({ x, y }) => Math.floor(y) * picture.width + Math.floor(x)),
    from,
    to,
  );

export const colourGap = (a: ArrayLike<number>, b: ArrayLike<number>): number =>
  Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
