import type { SleeveLength } from "@penderie/core";
import type { UpperAnatomy } from "../../anatomy/anatomy";
import { noise } from "../../geometry/noise";
import { headingAt, pathLength, smoothPath } from "../../geometry/path";
import { bothSides, direction, otherSide, outward, type Side, type Sides, step } from "../../geometry/point";
import { bell, clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { type Profile, profileAt, seriesAt, smoothSeries } from "../../geometry/series";
import { middleOf, outwardShare, patchOf, spanOf, widthOf } from "../../geometry/strip";
import { acrossChest, type Armhole } from "../body/arms/armShape";
import { type Limb, limbSpanAt } from "../body/figure";
import type { Texture } from "../draw/panel";
import type { Clothing } from "./clothing";
import type { ClothPanel, Form } from "./draped";
import { cutFactor } from "./fit";
import { type Flat, flatTube, TUBE_RADIUS } from "./flat";
import type { Bulk } from "./hang";

/** How far down the arm a sleeve of each length may end. */
const REACH: Record<SleeveLength, [number, number]> = {
  sleeveless: [0, 0],
  short: [0.11, 0.38],
  threeQuarter: [0.62, 0.78],
  long: [1, 1],
};
/** How far down the arm any sleeve goes at the armpit. One that ends higher outside the arm is a cap. */
export const TO_ARMPIT = 0.21;
/** The least reach on a shirt, whose sleeve seems to be a cap only if it was folded under. */
const SHIRT_SLEEVE = 0.27;
/** As shares of the arm: from the length of a cap to that of the shortest sleeve that goes round the arm. */
const CAP = [0.085, 0.135] as const;
/** In units: the most that a sleeve stands off the wrist, and that a short one flares out from the arm. */
const WIDEST_CUFF = 0.018;
const FLARE = 0.022;
/** In units: how much of a sleeve is hidden between the arm and the body that it hangs against, and the gap between them that it bridges. */
const MOST_HIDDEN: Profile = [
  [0.4, 0.055],
  [0.75, 0.015],
];
const SLIT = 0.02;
/** In slits from the body: within the first a sleeve touches it, and past the second it has left it for good. */
const [TOUCHING, PARTED] = [0.5, 1.2];
const UNDERARM_LIGHT = 0.45;
/** In units: the least that a sleeve swells out past its seam, without which the shoulder comes to a point. */
const SLEEVE_HEAD = { soft: 0.08, tailored: 0.07 };
/** In units: the most that it stands off the arm for that. An arm before the chest would otherwise wear a box. */
const MOST_PADDING = 0.04;
/** In units: how far slack cloth bunches out at the elbow and above the cuff. */
const BUNCHING = 0.006;

export type SleeveSetting = {
  flat: Flat;
  texture: Texture;
  scale: number;
  /** How far the cloth lies off the arm at least. */
  thickness: number;
  armhole: Armhole;
  /** The body of the same garment. */
  trunk: Bulk;
  reach: number;
  isTailored: boolean;
  isPatterned: boolean;
  softness: number;
  seed: number;
};

/** From 0 to 1: how near an elbow is lifted to the height of its shoulder. */
export const elbowLift = ({ axis }: Limb): number => smoothStep(0.7, 0.3, headingAt(axis, 0.25).y);

/** Where only one sleeve shows, it serves for both. */
export const flatSleeves = ({ sleeves }: UpperAnatomy): Sides<Flat> | null => {
  const either = sleeves.left ?? sleeves.right;
  return either && bothSides((side) => flatTube(sleeves[side] ?? either, side));
};

export const sleeveReach = (
  { anatomy, facts }: Clothing<UpperAnatomy>,
  flatLength: number,
  { figure }: Form,
): number => {
  const share = flatLength / Math.max(pathLength(figure.arms.left.axis), pathLength(figure.arms.right.axis));
  const reach = clamp(share + 0.1 * smoothStep(...CAP, share), ...REACH[facts.sleeveLength ?? "long"]);
  return anatomy.neckStyle === "turnDown" ? Math.max(reach, SHIRT_SLEEVE) : reach;
};

/** The tube that a sleeve makes round the arm. However wide it is cut, it falls straight from the shoulder to the cuff. */
export const hangSleeve = (
  { flat, scale, thickness, armhole, trunk, reach, isTailored, seed }: SleeveSetting,
  side: Side,
  { figure, fit }: Form,
): Limb => {
  const { unit } = figure;
  const arm = figure.arms[side];
  const flesh = smoothSeries(arm.radii, 5);
  const pastSeam = outward(side) * (limbSpanAt(arm, 0.11)[side].x - armhole.tip.x);
  const head = SLEEVE_HEAD[isTailored ? "tailored" : "soft"] * unit;
  const padding = clamp(head - pastSeam, 0, MOST_PADDING * unit) * (1 - elbowLift(arm));
  const spans = evenly(arm.axis.length, (t) => {
    const snug =
      seriesAt(flesh, t) * lerp(0.96, 1, smoothStep(0.08, 0.26, t)) +
      thickness * lerp(0.4, 1, smoothStep(0.05, 0.3, t) * smoothStep(1, 0.88, t));
    const falling = lerp(seriesAt(flesh, 0.15), seriesAt(flesh, 1) + WIDEST_CUFF * unit, t ** 1.6) + thickness;
    const cut = TUBE_RADIUS * scale * flat.widthAt(clamp(t / reach));
    const loosest = Math.max(0, falling * cutFactor(fit) - snug) * smoothStep(0.1, 0.35, t);
    const slack = isTailored
      ? lerp(0.5 * loosest, WIDEST_CUFF * unit, t)
      : clamp(cut * cutFactor(fit) - snug, lerp(0.3, 0.65, t) * loosest * smoothStep(0.96, 0.86, t), loosest);
    const bunching =
      (BUNCHING * unit + 0.15 * slack) * (bell(t, 0.5, 0.13) + bell(t, 0.84, 0.09)) * smoothStep(0, 0.1, reach - t);
    const opening = reach > TO_ARMPIT ? clamp((t - 0.11) / 0.3) : 1;
    const flare = reach < 0.5 ? clamp(cut - snug, 0.5 * FLARE * unit, FLARE * unit) * opening : 0;
    const [outer, inner] = [side, otherSide(side)].map((edge) => {
      const room = Math.max(
        slack,
        edge === side ? flare + 0.5 * slack + padding * smoothStep(reach < 0.5 ? 1 : 0.5, 0.12, t) : 0,
      );
      return limbSpanAt(arm, t, snug + room + bunching * noise(15 * t, seed + 2.3 * outward(edge) + outward(side)))[
        edge
      ];
    });
    const overlap = outward(side) * (trunk(inner.y)[side].x - inner.x);
    // A sleeve that all but touches the body clings to it, as a sliver of background between them looks like a tear.
    const slit = SLIT * unit;
    const hidden =
      (Math.min(0.7 * overlap, profileAt(MOST_HIDDEN, t) * unit + slit) - slit) *
      smoothStep(-3 * slit, -slit, overlap) *
      smoothStep(0.1, 0.25, t) *
      // One that is held before the body is not pressed flat by it.
      smoothStep(0.55, 0.9, headingAt(arm.axis, t).y) *
      (1 - acrossChest(arm, side)) *
      smoothStep(0.05, 0.5, reach - t);
    return spanOf(side, outer, step(inner, direction(inner, outer), hidden));
  });
  return { ...arm, axis: smoothPath(spans.map(middleOf), 1.5), radii: spans.map((span) => widthOf(span) / 2) };
};

/** The shadowed cloth between a sleeve and the body, for as far down as they touch. It stops specks of background there. */
export const underarm = (
  { texture, source, target }: ClothPanel,
  side: Side,
  trunk: Bulk,
  unit: number,
): ClothPanel => {
  const slit = outward(side) * SLIT * unit;
  const edge = evenly(20, (t) => target(outwardShare(side, 0), 0.8 * t));
  const gaps = edge.map(({ x, y }) => (x - trunk(y)[side].x) / slit);
  const lastTouch = gaps.findLastIndex((gap, row) => gap < TOUCHING && Math.max(...gaps.slice(0, row)) < PARTED);
  // It runs out along the sleeve, so that the gap below it starts in a point.
  const rows = edge
    .slice(0, lastTouch + 3)
    .map(({ x, y }, row) =>
      spanOf(side, { x: x + slit, y }, { x: x - slit * clamp(0.6 * (lastTouch + 2 - row), 0, 2), y }),
    );
  return { texture, source: () => source(0.5, 0.3), target: patchOf(rows), exposure: () => UNDERARM_LIGHT };
};
