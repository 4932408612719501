import { SIDES } from "../../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { middleOf, type Span, widthOf } from "../../../geometry/strip";

/** The share of its light that each leg loses where they meet, and within how many units. */
const CREASE = { near: { depth: 0.55, reach: 0.035 }, far: { depth: 0.84, reach: 0.1 } };
/** In units: legs that are further apart do not shade each other. */
const OUT_OF_REACH = 0.05;
/** The light on a leg that crosses behind the other. */
const BEHIND = 0.68;
/** The edge of a leg that crosses in front gains this much light, or dark cloth would show no edge at all. */
const RIM = 0.4;

/** The front of each leg catches this much more light, over this share of its width. On dark cloth, only that tells two legs. */
const FRONT = { gain: 0.2, width: 0.5 };

type Row = Record<keyof typeof CREASE, Span>;

/**
 * The light at each place across one leg. Without the shadow where they meet, legs that touch would read as a skirt.
 * `down` is in units below the crotch.
 */
export const lightAcross = (
  leg: keyof Row,
  { near, far }: Row,
  down: number,
  unit: number,
): ((x: number) => number) => {
  const hidden = (Math.min(near.right.x, far.right.x) - Math.max(near.left.x, far.left.x)) / widthOf(far);
  const parted = smoothStep(-0.05, 0.07, down);
  // It starts as a seam, and widens as the thighs round away from each other.
  const reach = CREASE[leg].reach * lerp(0.45, 1, smoothStep(0, 0.3, down));
  const [open, depth] =
    leg === "near"
      ? [1, lerp(CREASE.near.depth, -RIM, smoothStep(0.05, 0.4, hidden))]
      : [lerp(1, BEHIND, smoothStep(0, 0.45, down) * smoothStep(0.1, 0.45, hidden)), CREASE.far.depth];
  const creases = SIDES.map((edge) => near[edge].x).map((at) => ({
    at,
    dark: depth * parted * smoothStep(-OUT_OF_REACH * unit, 0, Math.min(at - far.left.x, far.right.x - at)),
  }));
  const own = leg === "near" ? near : far;
  const [middle, half] = [middleOf(own).x, widthOf(own) / 2];
  return (x) =>
    (1 + parted * FRONT.gain * (bell(x, middle, FRONT.width * half) - 0.4)) *
    open *
    creases.reduce((light, { at, dark }) => light - dark * clamp(1 - Math.abs(at - x) / (reach * unit)) ** 2, 1);
};
