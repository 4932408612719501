import type { Box } from "../geometry/box";
import { march } from "../geometry/path";
import { between, bothSides, direction, type Point, step } from "../geometry/point";
import { clamp, evenly, lerp, mean, smoothStep } from "../geometry/scalar";
import { middleOf, type Span, spanDistance, widthOf } from "../geometry/strip";
import { blur } from "../image/blur";
import { type Mask, maskFrom, sampleMask } from "../image/mask";
import type { Models } from "../models/runtime";
import type { Body, UpperAnatomy } from "./anatomy";
import { type Cloth, openingOf, snap } from "./cloth";
import { neckFrame } from "./frames";
import { heldApart } from "./order";
import { partMask } from "./partMask";
import { type Reading, readParts } from "./readParts";
import { roundOff } from "./roundOff";

/** How much the close-up counts against the view of the whole piece, and one side of the neckline for the other. */
const CLOSE_WEIGHT = 0.7;
const TWIN_WEIGHT = 0.3;
/** As a share of the chest's width: a wobble smaller than this comes from a label or a print, not from the cut. */
const SMOOTHING = 0.012;
/** As a share of the chest's width: the foot of a hood may lie this far from the outline and still be on it. */
const NECK_REACH = 0.05;
/** As shares of the width of the shoulders. */
const NECK_WIDTH = { least: 0.22, usual: 0.45 };
/** Against the largest patch of the inside: a smaller one is more often a dark print or a zip. */
const SMALLEST_PATCH = 0.2;
/** The share of the way from the armpits to the hem at which a back that is shorter than the fronts may end. */
const NEAR_HEM = 0.75;
/** As a share of the chest's width: how far from the middle a front may hang open. */
const OFF_CENTRE = 0.15;
/** In heights of the yoke. An open front has no lowest point, so its throat is put here. */
const DEEPEST_THROAT = 1.3;

const blendIn = (whole: Mask, close: Mask, { left, top, width, height }: Box): Mask =>
  maskFrom(whole, (index, x, y) => {
    const depth = Math.min(x - left, left + width - x, y - top, top + height - y);
    return lerp(whole.data[index], close.data[index], CLOSE_WEIGHT * smoothStep(0, 0.12 * width, depth));
  });

/** Necklines are smooth and cut alike on both sides, so where one side is in doubt the other settles it. */
const evenOut = (cloth: Cloth, likely: Mask, neck: Span, chest: number): Mask => {
  const [middle, sideways] = [middleOf(neck), direction(neck.left, neck.right)];
  const covered = cloth.mask.data;
  const paired = maskFrom(likely, (index, x, y) => {
    if (covered[index] === 0) return 0;
    const apart = 2 * ((x - middle.x) * sideways.x + (y - middle.y) * sideways.y);
    const [twinX, twinY] = [x - apart * sideways.x, y - apart * sideways.y];
    const say = TWIN_WEIGHT * sampleMask(cloth.mask, twinX, twinY);
    return covered[index] * lerp(likely.data[index], sampleMask(likely, twinX, twinY), say);
  });
  const [sums, weights] = [paired, cloth.mask].map((mask) => blur(mask, SMOOTHING * chest));
  return maskFrom(likely, (index) => sums.data[index] / Math.max(weights.data[index], 0.01));
};

/** Sounds the opening along lines down the piece. Neighbouring lines must agree, so a slit does not count. */
const findThroat = (cloth: Cloth, inside: Mask, neck: Span, { armpit, hem }: Body): Point => {
  const down = direction(middleOf(neck), middleOf(hem));
  const yoke = spanDistance(neck, armpit);
  const isOpen = openingOf(cloth, inside);
  const above = (share: number): Point => step(between(neck.left, neck.right, share), down, -yoke);
  const shares = evenly(21, (t) => lerp(0.25, 0.75, t));
  const soundings = shares.map((share) => march(above(share), down, (1 + DEEPEST_THROAT) * yoke, isOpen));
  const [, depth] = soundings.toSorted((a, b) => b - a);
  const { x, y } = step(above(mean(shares.filter((_, at) => soundings[at] >= depth - 2))), down, depth);
  return { x: clamp(x, neck.left.x, neck.right.x), y: clamp(y, 0, middleOf(hem).y) };
};

/** The inside shows down the middle, from the neckline or up from the hem. Anywhere else it would be a hole in the front. */
const canBeInside = ({ left, top, width, height }: Box, { armpit, hem }: Body): boolean => {
  const chest = middleOf(armpit);
  const isCentral = Math.abs(left + width / 2 - chest.x) < width / 2 + OFF_CENTRE * widthOf(armpit);
  return isCentral && (top < chest.y || top + height > lerp(chest.y, middleOf(hem).y, NEAR_HEM));
};

export const findNeckline = async (
  models: Models,
  cloth: Cloth,
  whole: Reading,
  body: Body,
): Promise<Pick<UpperAnatomy, "neck" | "throat" | "neckStyle" | "fur" | "insideMask">> => {
  const { shoulder, armpit } = body;
  const chest = widthOf(armpit);
  const frame = neckFrame(shoulder, armpit);
  const close = await readParts(models, cloth.raster, frame);

  const read = bothSides((side) => between(whole.landmarks.neck[side], close.landmarks.neck[side], CLOSE_WEIGHT));
  const usual = bothSides((side) => between(middleOf(shoulder), shoulder[side], NECK_WIDTH.usual));
  const isPossible = widthOf(read) > NECK_WIDTH.least * widthOf(shoulder);
  const seen = bothSides((side) => {
    const { x, y } = isPossible ? snap(cloth, read[side], NECK_REACH * chest) : snap(cloth, usual[side], chest);
    // On a thin strap the neck and the shoulder are all but one point.
    return { x: clamp(x, shoulder.left.x + 0.01 * chest, shoulder.right.x - 0.01 * chest), y };
  });
  const neck = heldApart(seen, cloth.mask);
  const { mask } = partMask(
    cloth,
    evenOut(cloth, blendIn(whole.maskOf("inside"), close.maskOf("inside"), frame), neck, chest),
    ({ area, box }, largest) => area > SMALLEST_PATCH * largest.area && canBeInside(box, body),
  );
  const insideMask = roundOff(cloth, mask, neck, chest);
  return {
    neck,
    throat: findThroat(cloth, insideMask, neck, body),
    neckStyle: await close.neckStyle(),
    fur: await close.fur(),
    insideMask,
  };
};
