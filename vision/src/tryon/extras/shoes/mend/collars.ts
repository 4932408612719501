import { headingAt, march, pathAt } from "../../../../geometry/path";
import {
  across,
  between,
  bothSides,
  dot,
  DOWN,
  otherSide,
  outward,
  type Point,
  type Side,
  type Sides,
  SIDES,
  subtract,
} from "../../../../geometry/point";
import { bell, clamp, evenly, lerp, median, smoothStep } from "../../../../geometry/scalar";
import { middleOf, widthOf } from "../../../../geometry/strip";
import { isInside, sampleMask } from "../../../../image/mask";
import { bootTop, furtherLegFirst } from "../../../body/figure";
import type { Scene } from "../../../scene";
import { centimetreOf } from "../../prop";
import { shinAt, shinShareAt } from "../shin";

/** The person as far as they are analysed, with their `photo` in the pixels of a standard look. */
export type Wearer = Pick<Scene, "figure" | "parts" | "lighting" | "skin" | "photo">;

/** Where a painted leg goes into the person's own shoe. Its lengths are in centimetres. */
export type Collar = {
  side: Side;
  middle: Point;
  /** Square to its rim. */
  down: Point;
  /** Above the ankle. */
  height: number;
  radius: number;
  /** From -1 for a foot that points to the picture's left, to 1. */
  turn: number;
  /** The shoe truly ends lower down, and leaves the ankle bare or in tights. */
  isOpen: boolean;
  wasHidden: boolean;
};

/** In centimetres above the ankle: how far down a shoe is looked for, where an open one has begun, and how high a tongue reaches. */
const [DEEPEST, VAMP, TONGUE] = [-16, -4, 1.5];
/** In centimetres: a low shoe's collar over its sole, seen from the front and from the side, and its limits above the ankle. */
const LOW_SHOE = { overSole: [12.5, 9], overAnkle: [-4, 1] } as const;
/** In centimetres: how far the tops of a pair may differ, and the widest strap. */
const [UNEVEN, STRAP] = [0.8, 3];
/** In its radii: how far a rim dips in front, and from the side a low shoe's rises at its tongue and dips under the ankle bone. */
const RIM = { dip: 0.5, tongue: 0.22, scoop: 0.42 };
/** In centimetres: soles that are no further apart in height both stand flat. */
const LEVEL = 3.5;
/** In centimetres from the ankle: the toe of a foot that is seen from the side. */
const SIDE_ON = 13;
/** An instep is often read as part of its shoe, so these odds of skin are enough. */
const MAYBE_SKIN = 0.2;
/** If a leg shows from this far down, both go into their shoes as they were photographed. */
const BARE_SHIN = 0.85;

/** From 0 for a low shoe to 1 for a boot. */
export const shaftOf = ({ height }: Pick<Collar, "height">): number => smoothStep(0, 2 * TONGUE, height);

/** How far below the collar's middle its rim passes, so far to the right of it. */
const rimAt = (collar: Collar, aside: number): number => {
  const round = aside / collar.radius;
  const dip = RIM.dip * (Math.max(0, 1 - 0.8 * round ** 2) - 0.45);
  const scoop = RIM.scoop * bell(round, -0.15 * collar.turn, 0.7) - RIM.tongue * bell(round, 0.8 * collar.turn, 0.5);
  return collar.radius * lerp(dip, scoop, lerp(0.2, 1, Math.abs(collar.turn)) * (1 - shaftOf(collar)));
};

/** In centimetres: how far a point is to the right of a collar's middle, and under its rim. */
export const placeBy = (collar: Collar, point: Point, cm: number): Record<"aside" | "below", number> => {
  const offset = subtract(point, collar.middle);
  const aside = dot(offset, across(collar.down)) / cm;
  return { aside, below: dot(offset, collar.down) / cm - (collar.isOpen ? 0 : rimAt(collar, aside)) };
};

/** How high the photo shows a shoe. Null where skin goes into it. */
const heightOf = (side: Side, wearer: Wearer): number | null => {
  const { figure, parts } = wearer;
  const [cm, { axis }, isShoe] = [centimetreOf(wearer), figure.legs[side], isInside(parts.shoes)];
  const [start, ankle] = [bootTop(figure) - 0.12, 1].map((t) => pathAt(axis, t).y);
  const onShin = (u: number, y: number): number => {
    const { left, right } = shinAt(side, y, wearer);
    return lerp(left.x, right.x, u);
  };
  const depths = evenly(9, (u) =>
    march({ x: u, y: start }, DOWN, ankle - DEEPEST * cm - start, (_, y) => !isShoe(onShin(u, y), y)),
  );
  const top = start + median(depths);
  const around = evenly(14, (v) => lerp(Math.min(top - 4 * cm, ankle), top + 6 * cm, v));
  const bare = around
    .flatMap((y) => evenly(5, (u) => sampleMask(parts.skin, onShin(u, y), y) > MAYBE_SKIN))
    .filter(Boolean);
  return bare.length > 3 ? null : (ankle - top) / cm;
};

/** By how many centimetres the left ankle was put further over its sole than the right. Null unless both stand level and face the camera. */
const ankleOffset = (turns: Sides<number>, wearer: Wearer): number | null => {
  const [{ left, right }, cm] = [wearer.figure.legs, centimetreOf(wearer)];
  const stagger = left.instep && right.instep ? left.instep.sole - right.instep.sole : Infinity;
  if (Math.abs(stagger) > LEVEL * cm || SIDES.some((side) => Math.abs(turns[side]) > 0.5)) return null;
  return (stagger + pathAt(right.axis, 1).y - pathAt(left.axis, 1).y) / cm;
};

/** A pair ends at one height: the top of the taller shoe is more likely tights or a cuff, and the lower one was hidden. */
export const findCollars = (wearer: Wearer): Collar[] => {
  const { legs, pose } = wearer.figure;
  const isSnug = SIDES.some((side) => legs[side].instep?.isSnug);
  const [cm, seen] = [centimetreOf(wearer), bothSides((side) => heightOf(side, wearer))];
  const areInTights = isSnug && SIDES.every((side) => (seen[side] ?? DEEPEST) < VAMP);
  const areBare = SIDES.some((side) => legs[side].realFrom < BARE_SHIN);
  const turns = bothSides((side) => clamp((pose.toe[side].x - pathAt(legs[side].axis, 1).x) / cm / SIDE_ON, -1, 1));
  const offset = ankleOffset(turns, wearer);
  return furtherLegFirst(wearer.figure).flatMap((side) => {
    const [own, turn, { axis, instep }] = [seen[side] ?? DEEPEST, turns[side], legs[side]];
    const isOpen = areInTights || seen[side] === null;
    if (!instep || (seen[side] === null && areBare)) return [];
    const [shift, ankle] = [outward(side) * (offset ?? 0), pathAt(axis, 1)];
    const twin = (seen[otherSide(side)] ?? own) + shift;
    const low = clamp((ankle.y - instep.sole) / cm + lerp(...LOW_SHOE.overSole, Math.abs(turn)), ...LOW_SHOE.overAnkle);
    // Beside a shoe that bares the ankle, a little more than shows would be a strap across it.
    if (seen[otherSide(side)] === null && !isOpen && own < low && own > low - STRAP) return [];
    const lowest = offset === null ? low : clamp(Math.min(twin, TONGUE + shift) - 2 * UNEVEN, low, TONGUE);
    const height = isOpen ? 0 : Math.max(lowest, Math.min(own, twin + UNEVEN));
    const shin = shinAt(side, ankle.y - height * cm, wearer);
    const down = between(
      DOWN,
      headingAt(axis, Math.min(0.95, shinShareAt(side, shin.left.y, wearer))),
      shaftOf({ height }),
    );
    return {
      side,
      middle: middleOf(shin),
      down,
      height,
      radius: widthOf(shin) / 2 / cm,
      turn,
      isOpen,
      wasHidden: own < height,
    };
  });
};
