import type { Point } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { boxBlur } from "../../image/blur";
import { luminanceOf, type Mask, maskFrom } from "../../image/mask";
import type { Raster, Rgb } from "../../image/raster";
import { blendPixel } from "../draw/layer";

/**
 * One pixel wide and `length` rows long. For each row it moves `slant` pixels to the right near its root, and `curl`
 * pixels near its tip. It takes `bend` rows to turn, and to thin out.
 */
export type Strand = Record<"length" | "slant" | "curl" | "bend", number> & { root: Point; colour: Rgb };

/** In a standard look's pixels: the width of a lock of hair. */
export const LOCK = 7;
const MOST_SLANT = 1.2;
/** Squared shares of white: hair with less contrast than this shows no direction, and hangs straight. */
const FEATURELESS = 1e-4;
const TIP_LIGHT = 0.82;

/** Which way the strands run at each point of the hair: the way in which its light changes least. */
export const slantsIn = (picture: Raster, hair: Mask, reach = LOCK): Mask => {
  const { data: light, width } = luminanceOf(picture);
  const slope = (at: number, step: number): number =>
    at >= step && at + step < light.length ? light[at + step] - light[at - step] : 0;
  const [across, mixed] = [1, width].map((step) => {
    const products = maskFrom(hair, (at) => (hair.data[at] < 1 ? 0 : slope(at, 1) * slope(at, step)));
    return boxBlur(products, reach).data;
  });
  return maskFrom(hair, (at) => clamp(-mixed[at] / (across[at] + FEATURELESS), -MOST_SLANT, MOST_SLANT));
};

/** Draws the strand as far as there is room for it. */
export const drawStrand = (
  { data, width, height }: Raster,
  { root, length, slant, curl, bend, colour: [red, green, blue] }: Strand,
  hasRoom: (x: number, y: number) => boolean,
): void => {
  for (let row = 0, x = root.x, y = Math.floor(root.y); row < length && y < height; row++, y++) {
    if (x < 0 || x >= width - 1 || !hasRoom(x + 0.5, y + 0.5)) return;
    const [nearTip, light] = [smoothStep(bend, 0, length - row), lerp(1, TIP_LIGHT, row / length)];
    for (let column = Math.floor(x); column < x + 1; column++) {
      const opacity = (1 - Math.abs(column - x)) * lerp(0.9, 0.1, nearTip);
      blendPixel(data, (y * width + column) * 4, red * light, green * light, blue * light, opacity);
    }
    x += slant * Math.exp(-row / bend) + curl * nearTip;
  }
};
