import { clipBox, wholeOf } from "../../../geometry/box";
import { pathAt } from "../../../geometry/path";
import { between, SIDES } from "../../../geometry/point";
import { clamp, evenly, lerp, mean, median, offCentre, quantile, smoothStep } from "../../../geometry/scalar";
import { middleOf } from "../../../geometry/strip";
import { rowsOf, without } from "../../../image/area";
import { boxBlur } from "../../../image/blur";
import { colourBetween } from "../../../image/colour";
import { shrink } from "../../../image/distance";
import { colourOfHue } from "../../../image/hue";
import { cropMask, isInside, luminanceOf, type Mask, sampleMask } from "../../../image/mask";
import { luminance, type Raster, type Rgb } from "../../../image/raster";
import { indicesIn } from "../../../image/shapes";
import { chinOf, type Figure, limbSpanAt } from "../figure";
import type { BodyParts } from "../frame";
import { readSkinResponse, type SkinResponse } from "../skin/skinResponse";
import { colourCast } from "./colourCast";

/** How the photo would have shown a piece of cloth. */
export type Lighting = {
  /** From -1, lit from the left, to 1. */
  side: number;
  /** From 0, soft light from all around, to 1, sun or a single lamp. */
  hardness: number;
  /** From 0 to 1: how far the sun shines on the person's front, and so draws sharp shadows. */
  sun: number;
  /** What black and white cloth come out as. */
  black: Rgb;
  white: Rgb;
  onSkin: SkinResponse;
  /** The deviation of the sensor's noise, in grey levels. */
  grain: number;
  /** From 0, as crisp as a standard look can show, to 1, plainly out of focus. */
  blur: number;
};

const SAMPLE_STRIDE = 7;
/** In units to either side of the nose. */
const FACE_REACH = 0.18;
/** White cloth is at least this much brighter than the palest skin beside it. */
const WHITE_OVER_SKIN = 1.2;

/** Fitted to white clothes in street photos: the usual grey level of skin, and how much brighter cloth is for each more. */
const KEY = { usual: 145, gain: 0.00155 };

const BURNT_OUT = 0.92;
/** In pixels each way. */
const TEST_BLUR = 2;

/** The log of how much brighter the right half of the face is than the left. */
const faceContrast = (grey: Mask, { pose, unit }: Figure, { skin }: BodyParts): number => {
  const contrasts = evenly(15, (t) => {
    const { x, y } = between(middleOf(pose.eye), middleOf(pose.mouth), t);
    const columns = evenly(60, (share) => x + offCentre(share) * FACE_REACH * unit);
    const levels = columns.filter((at) => isInside(skin)(at, y)).map((at) => Math.log(sampleMask(grey, at, y) + 0.04));
    const half = levels.length >> 1;
    return half > 5 ? mean(levels.slice(-half)) - mean(levels.slice(0, half)) : 0;
  });
  return median(contrasts);
};

/** Compares the two sides of the face and of each limb. The median forgets the old clothes' pattern. */
const lightSide = (grey: Mask, figure: Figure, parts: BodyParts): number => {
  const limbs = SIDES.flatMap((side) => [figure.arms[side], figure.legs[side]]);
  const contrasts = limbs.flatMap((limb) =>
    evenly(30, (t) => {
      const centre = pathAt(limb.axis, t);
      if (!isInside(parts.whole)(centre.x, centre.y)) return 0;
      const [left, right] = SIDES.map((side) => between(centre, limbSpanAt(limb, t)[side], 0.55)).map(({ x, y }) =>
        sampleMask(grey, x, y),
      );
      return (right - left) / (right + left + 0.1);
    }),
  );
  return clamp(4 * median(contrasts) + 1.2 * faceContrast(grey, figure, parts), -1, 1);
};

/** Read from the calmer pixels, where what differs from the neighbours is noise rather than detail. */
const grainOf = ({ data, width }: Mask, indices: number[]): number => {
  const inner = indices.filter((index) => index > width && index < data.length - width - 1);
  const residuals = inner.map((at) =>
    Math.abs(data[at] - (data[at - 1] + data[at + 1] + data[at - width] + data[at + width]) / 4),
  );
  return clamp(2 * 255 * quantile(residuals, 0.4), 0.4, 3);
};

/** Blurring a crisp edge flattens it far more than blurring a soft one. */
const blurOf = (grey: Mask, onPerson: number[], neckY: number): number => {
  const onHead = onPerson.filter((index) => index < neckY * grey.width);
  const top = cropMask(grey, clipBox({ ...wholeOf(grey), height: neckY + TEST_BLUR + 1 }, grey));
  const steepest = ({ data, width }: Mask): number =>
    quantile(
      onHead.map((at) => Math.hypot(data[at + 1] - data[at], data[at + width] - data[at]) || 0),
      0.98,
    );
  return smoothStep(1.8, 1.15, steepest(top) / steepest(boxBlur(top, TEST_BLUR)) || 0);
};

const hardnessOf = ({ data }: Mask, onSkin: number[]): number => {
  const levels = onSkin.map((index) => data[index] + 0.02);
  return levels.length ? smoothStep(1.3, 1.9, quantile(levels, 0.9) / quantile(levels, 0.25)) : 0;
};

export const readLighting = (photo: Raster, figure: Figure, parts: BodyParts, sun: number): Lighting => {
  const grey = luminanceOf(photo);
  const indices = Array.from({ length: Math.floor(grey.data.length / SAMPLE_STRIDE) }, (_, at) => at * SAMPLE_STRIDE);
  const shadows = colourBetween(photo, indices, 0, 0.01);
  const onPerson = indices.filter((index) => parts.whole.data[index] > 0.9);
  const onSkin = onPerson.filter((index) => parts.skin.data[index] > 0.9);
  const nearlyGrey = indices.filter((index) => {
    const red = photo.data[index * 4];
    const green = photo.data[index * 4 + 1];
    const blue = photo.data[index * 4 + 2];
    return Math.min(red, green, blue) >= (parts.whole.data[index] > 0.5 ? 0.88 : 0.7) * Math.max(red, green, blue);
  });
  // A yellow wall is no sign of yellow light, nor a mint cardigan of green.
  const highlights = colourBetween(photo, nearlyGrey.length ? nearlyGrey : indices, 0.92, 0.995);
  const brightest = luminance(...highlights);
  // What is burnt out is white in any light.
  const unburnt = nearlyGrey.filter((index) => grey.data[index] < BURNT_OUT);
  const tint = unburnt.length ? colourBetween(photo, unburnt, 0.8, 0.995) : highlights;
  const levelOf = (some: number[], share = 0.97): number =>
    255 * quantile([0, ...some.map((index) => grey.data[index])], share);
  // The person may stand in shade before a bright street, or be all that is lit in a dark room.
  const nearby = Math.min(255, Math.max(levelOf(onPerson), WHITE_OVER_SKIN * levelOf(onSkin)));
  const peak = clamp(nearby > brightest ? nearby : lerp(brightest, nearby, 0.3), lerp(150, 225, sun), 250);
  const middle = levelOf(indices, 0.5);
  const wellLit = indices.filter(
    (index) => 255 * grey.data[index] >= middle && grey.data[index] < BURNT_OUT && parts.skin.data[index] < 0.5,
  );
  // Dark skin in a bright place is no sign of dim light.
  const key = Math.max(levelOf(onSkin, 0.7), middle);
  const exposure = peak * clamp(1 + KEY.gain * (key - KEY.usual), 0.91, 1.04);
  return {
    side: lightSide(grey, figure, parts),
    hardness: Math.max(sun, hardnessOf(grey, onSkin)),
    sun,
    black: shadows.map((value) => Math.min(0.8 * lerp(value, luminance(...shadows), 0.6), 32)) as Rgb,
    white: colourOfHue(colourCast(photo, tint, onSkin, wellLit), exposure),
    onSkin: readSkinResponse(
      photo,
      indicesIn(rowsOf(shrink(without(parts.skin, parts.arms), 2), 0, chinOf(figure.pose).y)),
    ),
    grain: grainOf(grey, indices),
    blur: blurOf(grey, onPerson, figure.neck.base.left.y),
  };
};
