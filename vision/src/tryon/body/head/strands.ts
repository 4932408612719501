import { noise, speckle } from "../../../geometry/noise";
import type { Point } from "../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { boxBlur } from "../../../image/blur";
import { luminanceOf, type Mask, maskFrom } from "../../../image/mask";
import { colourAt, type Raster, type Rgb } from "../../../image/raster";
import { blendPixel } from "../../draw/layer";

/** How hair lies, in pixels to the right for each one down: on the whole, and at most in its waves. */
type Lie = { slant: number; wave: number };

/** `length` rows long. Near its tip it leans by `curl` instead. It takes `bend` rows to turn, and to thin out. */
type Strand = Lie & Record<"length" | "curl" | "bend", number> & { root: Point; colour: Rgb };

/** In a standard look's pixels: the width of a lock of hair, and how far it falls while it turns or thins out. */
export const LOCK = 7;
const BEND = 14;
const [MOST_SLANT, MOST_WAVE] = [1.2, 1.1];
/** Squared shares of white: hair with less contrast than this shows no direction, and hangs straight. */
const FEATURELESS = 1e-4;
/** In pixels to each side. A thinner strand would be sharper than the photo, like the tooth of a comb. */
const HALF_WIDTH = 1.5;
/** Radians of waving in a strand's bend. */
const WAVES = 8;
const OPACITY = { root: 0.65, tip: 0.03 };
const TIP_LIGHT = 0.85;

/** How the hair lies at each pixel. Its light changes least along the strands, and alike in every direction in curls. */
const lieOf = (picture: Raster, hair: Mask, reach: number): ((index: number) => Lie) => {
  const { data: light, width } = luminanceOf(picture);
  const slope = (at: number, step: number): number =>
    at >= step && at + step < light.length ? light[at + step] - light[at - step] : 0;
  const product = (one: number, other: number): Float32Array =>
    boxBlur(
      maskFrom(hair, (at) => (hair.data[at] < 1 ? 0 : slope(at, one) * slope(at, other))),
      reach,
    ).data;
  const [across, mixed, down] = [product(1, 1), product(1, width), product(width, width)];
  return (at) => {
    const disorder = (4 * (across[at] * down[at] - mixed[at] ** 2)) / (across[at] + down[at] + FEATURELESS) ** 2;
    return {
      slant: clamp(-mixed[at] / (across[at] + FEATURELESS), -MOST_SLANT, MOST_SLANT),
      wave: MOST_WAVE * smoothStep(0.45, 1, disorder),
    };
  };
};

/** Draws the strand as far as there is room for it. Neighbours wave together, as a lock. */
const drawStrand = (
  { data, width, height }: Raster,
  { root, length, slant, wave, curl, bend, colour: [red, green, blue] }: Strand,
  hasRoom: (x: number, y: number) => boolean,
): void => {
  for (let row = 0, x = root.x, y = Math.floor(root.y); row < length && y < height; row++, y++) {
    if (x < HALF_WIDTH || x >= width - HALF_WIDTH || !hasRoom(x + 0.5, y + 0.5)) return;
    const [nearTip, light] = [smoothStep(bend, 0, length - row), lerp(1, TIP_LIGHT, row / length)];
    for (let column = Math.floor(x - HALF_WIDTH) + 1; column < x + HALF_WIDTH; column++) {
      const opacity = (1 - Math.abs(column - x) / HALF_WIDTH) * lerp(OPACITY.root, OPACITY.tip, nearTip);
      blendPixel(data, (y * width + column) * 4, red * light, green * light, blue * light, opacity);
    }
    x += slant * Math.exp(-row / bend) + curl * nearTip + wave * Math.sin((WAVES * (y + root.x)) / bend);
  }
};

/** Where strands take root and how far they fall, in a standard look's pixels, and how they lean at their tips. */
type Growth = {
  fallFrom: (root: Point, index: number) => number;
  curlAt: (root: Point, lie: Lie) => number;
  hasRoom: (x: number, y: number) => boolean;
};

/** Carries on the picture's solid `hair` in its own colours and direction, to uneven ends. Curls fall less far. */
export const growStrands = (
  onto: Raster,
  { picture, hair, zoom }: { picture: Raster; hair: Mask; zoom: number },
  { fallFrom, curlAt, hasRoom }: Growth,
): void => {
  const lieAt = lieOf(picture, hair, LOCK * zoom);
  // The lowest come first, so that the higher ones lie on them.
  for (let index = hair.data.length - 1; index >= 0; index--) {
    if (hair.data[index] < 1) continue;
    const root = { x: index % hair.width, y: Math.floor(index / hair.width) };
    const fall = fallFrom(root, index);
    if (fall === 0) continue;
    const [lie, { x, y }] = [lieAt(index), root];
    const unevenness = 0.9 + 0.25 * noise(x / zoom / LOCK, y / zoom / BEND) + 0.3 * speckle(y, x);
    const strand = {
      root,
      length: (fall * zoom * unevenness) / (1 + lie.wave / 3),
      slant: lie.slant + 0.15 * speckle(x, -y),
      wave: lie.wave,
      curl: curlAt(root, lie),
      bend: BEND * zoom,
      colour: colourAt(picture, root),
    };
    drawStrand(onto, strand, hasRoom);
  }
};
