import { march, marchTo } from "../../../geometry/path";
import { across, distance, DOWN, otherSide, type Side, step, UP } from "../../../geometry/point";
import { clamp, evenly, indexOfLargest, lerp, mean, median, offCentre } from "../../../geometry/scalar";
import { middleOf, outwardShare, type Patch, patchOf, widthOf } from "../../../geometry/strip";
import { isInside, type Mask } from "../../../image/mask";
import { pointsIn } from "../../../image/shapes";
import { findEdge } from "../findEdge";
import type { Prop } from "../prop";
import { lengthwise, stripAlong } from "../silhouette";

/** As much of a belt's outside as its photo shows, with `u` along it. `slimness` is that length over its width, and `buckleNear` the likeliest `u` for a buckle. */
export type Strap = { photo: Patch; slimness: number; centimetres: number; buckleNear?: number };

/** A belt that is laid out straight, or folded once, is at least this slim. */
const STRAIGHT = 7;
/** In radians from the camera: how far round a ring its outside can be read. */
const IN_SIGHT = 1.15;
/** As a share of a ring's width: a narrower strap is seen edge on. */
const NARROWEST = 0.05;
/** A ring that is higher than this for its width is seen from above. */
const STEEPEST = 0.92;
/** The near side of a ring looks this much wider than its ends. */
const NEARER = 1.1;
/** In centimetres: a belt's length and the width of its ring, and the narrowest, usual and widest strap. */
export const BELT = { length: 100, ring: 22, narrow: 2.2, usual: 4.1, wide: 5.6 };
/** As a share of its width: a ring that dips less than this is seen from its own level. */
const LEVEL = 0.07;
/** In the sketch's pixels: an outline that strays further from an oval is a buckle's, or a loose end's. */
const STRAY = 1.5;
/** As shares of the way in from a loose end: its tip, its buckle, bare strap, and how far it runs straight. */
const LOOSE_END = { tip: 0.05, buckle: 0.1, strap: 0.48, length: 0.72 };
/** Such an end lies this share of the photo's height lower than its coil, and keeps this share of its size up to its tip. */
const [LOWER, SQUARE] = [0.14, 0.8];
const STRAP_TO_BUCKLE = 0.77;
/** A hole starts within this share of a ring's height. Inner turns of a coil can put it no further than this many straps up. */
const HOLE = { before: 0.62, most: 1.35 };
/** In the sketch's pixels: safely inside the strap. */
const INSIDE = 5;

const columnOf = (mask: Mask, x: number): { top: number; bottom: number } => ({
  top: marchTo({ x, y: 0 }, DOWN, mask.height, isInside(mask)),
  bottom: mask.height - marchTo({ x, y: mask.height }, UP, mask.height, isInside(mask)),
});

const laidStraight = (mask: Mask): Strap => {
  const points = pointsIn(mask);
  const along = lengthwise(points);
  const strip = stripAlong(points, along);
  const outline = patchOf(strip);
  const width = median(strip.map(widthOf)) + 1;
  const slimness = distance(middleOf(strip[0]), outline(0.5, 1)) / width;
  return {
    // Following the outline would squeeze a wide buckle square, and pinch the stripes beside it.
    photo: (u, v) => step(outline(0.5, u), across(along), (0.5 - v) * width),
    slimness,
    centimetres: clamp(BELT.length / slimness, BELT.narrow, BELT.usual),
  };
};

/** A coil whose end sticks out toward the camera, with the buckle at its tip. Null where that side is round. */
const looseEnd = (mask: Mask, side: Side): Strap | null => {
  const { width, height } = mask;
  const xAt = (inward: number): number => width * outwardShare(otherSide(side), inward);
  const { tip, buckle, strap, length } = LOOSE_END;
  const [first, middle, last, past] = [tip, buckle, 2 * buckle - tip, strap].map((inward) =>
    columnOf(mask, xAt(inward)),
  );
  const isSquare = first.bottom - first.top > SQUARE * (last.bottom - last.top);
  if (!isSquare || middle.top - (height - middle.bottom) < LOWER * height) return null;
  const breadth = STRAP_TO_BUCKLE * (middle.bottom - middle.top);
  const [start, end] = [(middle.top + middle.bottom) / 2, past.bottom - breadth / 2];
  return {
    photo: (u, v) => ({
      x: xAt(length * u),
      y: lerp(start, end, (length * u - buckle) / (strap - buckle)) + (v - 0.5) * breadth,
    }),
    slimness: (length * width) / breadth,
    centimetres: BELT.usual,
    buckleNear: 0.2,
  };
};

/** Half an oval, from -1 at its left end to 1 at its right: the height of its ends, its `slant` and how far it dips. */
type Oval = { level: number; slant: number; dip: number };

const heightOn = ({ level, slant, dip }: Oval, aside: number): number =>
  level + slant * aside + dip * Math.sqrt(1 - aside ** 2);

/** The oval that most of an outline follows. */
const fitOval = (outline: (aside: number) => number, deepest: number): Oval => {
  const soundings = evenly(33, (t) => 0.94 * offCentre(t)).map((aside) => ({ aside, y: outline(aside) }));
  const offsets = (oval: Oval): number[] => soundings.map(({ aside, y }) => y - heightOn(oval, aside));
  const slant = median(soundings.slice(0, 9).map(({ aside, y }) => (y - outline(-aside)) / (2 * aside)));
  const ovals = evenly(41, (t) => ({
    slant,
    dip: t * deepest,
    level: median(offsets({ level: 0, slant, dip: t * deepest })),
  }));
  // Toward the ends there is seldom a buckle, so they count for more.
  const fits = ovals.map(
    (oval) =>
      -mean(
        offsets(oval).map((offset, at) => Math.min(Math.abs(offset), STRAY) * (0.3 + Math.abs(soundings[at].aside))),
      ),
  );
  return ovals[indexOfLargest(fits)];
};

/** The near side of a ring or a coil, whose upper and lower rims are ovals that lie a strap's width apart. */
const nearSideOfRing = ({ mask, sketch }: Prop): Strap | null => {
  const { width, height } = mask;
  const [holds, xAt] = [isInside(mask), (aside: number): number => (width * (1 + aside)) / 2];
  const upper = fitOval((aside) => columnOf(mask, xAt(aside)).top, -height / 2);
  const lower = fitOval((aside) => columnOf(mask, xAt(aside)).bottom, 4 - 1.3 * upper.dip);
  const band =
    (breadth: number): Patch =>
    (u, v) => {
      const aside = Math.sin(IN_SIGHT * offCentre(u));
      const nearness = (1 + (NEARER - 1) * Math.sqrt(1 - aside ** 2)) / NEARER;
      return { x: xAt(aside), y: heightOn(lower, aside) - (1 - v) * breadth * nearness };
    };
  const toHole =
    INSIDE + median(evenly(11, (t) => march(step(band(0)(0.15 + 0.7 * t, 1), UP, INSIDE), UP, height, holds)));
  const byOutline = NEARER * (lower.level - upper.level);
  const hasHole = toHole < HOLE.before * (heightOn(lower, 0) - heightOn(upper, 0)) && toHole > byOutline / 2;
  const expected = hasHole ? Math.min(toHole, HOLE.most * byOutline) : byOutline;
  const breadth = expected * (1 - findEdge(sketch, band(expected), 0, 0.07).at);
  if (breadth < NARROWEST * width || height > STEEPEST * width) return null;
  return {
    photo: band(breadth),
    buckleNear: 0.5,
    slimness: (IN_SIGHT * width) / breadth,
    // A coil may be of any size, so only a ring is taken for a wide belt.
    centimetres: clamp((BELT.ring * breadth) / width, BELT.narrow, lower.dip < LEVEL * width ? BELT.wide : BELT.usual),
  };
};

/** Null for a coil that is seen from straight above. */
export const findStrap = (prop: Prop): Strap | null => {
  const straight = laidStraight(prop.mask);
  return straight.slimness > STRAIGHT
    ? straight
    : (looseEnd(prop.mask, "left") ?? looseEnd(prop.mask, "right") ?? nearSideOfRing(prop));
};
