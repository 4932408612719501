import { march } from "../../../geometry/path";
import { step, UP } from "../../../geometry/point";
import { bestOf, clamp, evenly, lerp, mean, median, offCentre } from "../../../geometry/scalar";
import type { Patch } from "../../../geometry/strip";
import { isInside } from "../../../image/mask";
import { findEdge } from "../findEdge";
import type { Prop } from "../prop";
import { columnOf } from "../silhouette";
import { BELT, type Strap } from "./strap";

/** In radians from the camera: how far round a ring its outside can be read. */
const IN_SIGHT = 1.15;
/** As a share of a ring's width: a narrower strap is seen edge on. */
const NARROWEST = 0.05;
/** A ring that is higher than this for its width is seen from above. */
const STEEPEST = 0.92;
/** The near side of a ring looks this much wider than its ends. */
const NEARER = 1.1;
/** The lower rim is seen from a steeper angle than the upper, so it dips up to this many times as far. */
const DEEPER = 1.3;
/** As a share of its width: a ring that dips less than this is seen from its own level. */
const LEVEL = 0.07;
/** In the sketch's pixels: an outline that strays further from an oval is a buckle's, or a loose end's. */
const STRAY = 1.5;
/** A hole starts within this share of a ring's height. Inner turns of a coil can put it no further than this many straps up. */
const HOLE = { before: 0.62, most: 1.35 };
/** In the sketch's pixels: safely inside the strap. */
const INSIDE = 5;
/** A strap of which a smaller share lies on the belt was misread. */
const LEAST_ON_BELT = 0.8;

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
  return bestOf(
    ovals,
    (oval) =>
      -mean(
        offsets(oval).map((offset, at) => Math.min(Math.abs(offset), STRAY) * (0.3 + Math.abs(soundings[at].aside))),
      ),
  );
};

/** The near side of a ring or a coil, whose upper and lower rims are ovals that lie a strap's width apart. */
export const nearSideOfRing = ({ mask, sketch }: Prop): Strap | null => {
  const { width, height } = mask;
  const [holds, xAt] = [isInside(mask), (aside: number): number => (width * (1 + aside)) / 2];
  const upper = fitOval((aside) => columnOf(mask, xAt(aside)).top, -height / 2);
  const lower = fitOval((aside) => columnOf(mask, xAt(aside)).bottom, 4 - DEEPER * upper.dip);
  const band =
    (breadth: number): Patch =>
    (u, v) => {
      const aside = Math.sin(IN_SIGHT * offCentre(u));
      const nearness = (1 + (NEARER - 1) * Math.sqrt(1 - aside ** 2)) / NEARER;
      return { x: xAt(aside), y: heightOn(lower, aside) - (1 - v) * breadth * nearness };
    };
  const toHole =
    INSIDE + median(evenly(11, (t) => march(step(band(0)(lerp(0.15, 0.85, t), 1), UP, INSIDE), UP, height, holds)));
  const byOutline = NEARER * (lower.level - upper.level);
  const hasHole = toHole < HOLE.before * (heightOn(lower, 0) - heightOn(upper, 0)) && toHole > byOutline / 2;
  const expected = hasHole ? Math.min(toHole, HOLE.most * byOutline) : byOutline;
  const breadth = expected * (1 - findEdge(sketch, band(expected), 0, 0.07).at);
  const spots = evenly(25, (u) => evenly(5, (v) => band(breadth)(u, lerp(0.2, 0.8, v)))).flat();
  const isMisread = mean(spots.map(({ x, y }) => Number(holds(x, y)))) < LEAST_ON_BELT;
  if (isMisread || breadth < NARROWEST * width || height > STEEPEST * width) return null;
  return {
    photo: band(breadth),
    buckleNear: 0.5,
    slimness: (IN_SIGHT * width) / breadth,
    // A coil may be of any size, so only a ring is taken for a wide belt.
    centimetres: clamp((BELT.ring * breadth) / width, BELT.narrow, lower.dip < LEVEL * width ? BELT.wide : BELT.usual),
  };
};
