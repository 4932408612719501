import { noise } from "../../../geometry/noise";
import { pathAt, smoothPath } from "../../../geometry/path";
import {
  across,
  between,
  bothSides,
  direction,
  DOWN,
  outward,
  type Point,
  type Side,
  type Sides,
  SIDES,
  step,
} from "../../../geometry/point";
import { clamp, evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { middleOf, outwardShare, type Patch, patchOf, spanOf, widthOf } from "../../../geometry/strip";
import type { Figure } from "../../body/figure";
import type { ClothPanel } from "../draped";
import { sleeveFolds } from "../folds";
import { openingAt } from "../fronts";
import { shadowAlong, stitch } from "../stitching";
import { limbTurn } from "../wrap";
import type { Place } from "./collar";
import type { FlatHood, Half } from "./flatHood";

/** The edges of the roll that a hood makes round the neck, from behind the jaw to the throat: in units from the neck's side. */
// prettier-ignore
const ROLL: Record<"outer" | "inner", Place[]> = {
  outer: [[-0.01, -0.095], [0.075, -0.085], [0.15, -0.015], [0.185, 0.06], [0.05, 0.125]],
  inner: [[-0.018, -0.085], [-0.016, -0.055], [-0.012, -0.02], [-0.015, 0.02], [-0.06, 0.07]],
};
/** In units below the base of the neck: where the two sides meet. */
const CROSSING = { outer: 0.205, inner: 0.14 };
/** The same for where they run into the fronts of an open coat. */
const RUNS_OUT = { outer: 0.27, inner: 0.22 };
/** In units: how far one side laps over the other there. */
const LAP = 0.025;
/** How many times that width it spreads. */
const BREADTH = { open: 1.12, closed: 0.92 };
/** It creases as the crook of a sleeve does, and this share as deep. */
const FOLDS = 0.28;
/** In units: how far its folds dent its outline. */
const CRUMPLES = 0.011;
const INSIDE_LIGHT = 0.5;

/** The point so far to the right of the neck's base and below it. Above the base it leans with the neck. */
const byNeck = ({ neck }: Figure, aside: number, down: number): Point => {
  const [base, sideways] = [middleOf(neck.base), direction(neck.base.left, neck.base.right)];
  const up = down < 0 ? between(across(sideways), direction(base, middleOf(neck.top))) : across(sideways);
  return step(step(base, sideways, aside), up, -down);
};

export const rollsOf = (figure: Figure, throat: Point, isOpen: boolean): Sides<Patch> => {
  const { unit } = figure;
  const apartAt = (down: number): number => (isOpen ? openingAt(figure, down) : -LAP * unit);
  const radius = widthOf(figure.neck.base) / 2;
  const lowered = clamp((throat.y - middleOf(figure.neck.base).y) / unit - CROSSING.inner + 0.02, 0, 0.1);
  return bothSides((side) => {
    const [outer, inner] = (["outer", "inner"] as const).map((edge) => {
      const end = isOpen ? RUNS_OUT[edge] : CROSSING[edge] + lowered;
      const corners = [
        ...ROLL[edge].map(([aside, down]) =>
          byNeck(
            figure,
            outward(side) *
              Math.max(apartAt(down) - LAP * unit, radius + aside * unit * BREADTH[isOpen ? "open" : "closed"]),
            down * unit,
          ),
        ),
        byNeck(figure, outward(side) * apartAt(end), end * unit),
      ];
      return smoothPath(
        evenly(41, (t) => step(pathAt(corners, t), DOWN, CRUMPLES * unit * noise(7 * t, 3 * outward(side)))),
        4,
      );
    });
    return patchOf(outer.map((point, row) => spanOf(side, point, inner[row])));
  });
};

/** A hood lies in its photo as it fell. Worn, it is a thick roll that rests on the shoulders. */
export const drapeHood = (
  { shell, lining }: FlatHood,
  figure: Figure,
  throat: Point,
  isOpen: boolean,
): Record<"back" | "front", ClothPanel[]> => {
  const { unit } = figure;
  const rolls = rollsOf(figure, throat, isOpen);
  // Its hemmed brim runs up and out from the throat, and between that and the neck one looks at its lining.
  const brimAt = (v: number): number => 0.66 * smoothStep(isOpen ? 1.1 : 0.92, 0.15, v);
  const rollOf = (
    side: Side,
    { patch, texture }: Half,
    [from, to]: ((v: number) => number)[],
    light: (outwards: number) => number,
  ): ClothPanel => {
    const wrinkles = sleeveFolds(1, outward(side) + 2);
    const onRoll = (u: number, v: number): number => outwardShare(side, lerp(from(v), to(v), outwardShare(side, u)));
    return {
      texture,
      source: (u, v) => patch(1 - outwardShare(side, onRoll(u, v)), v),
      target: (u, v) => rolls[side](onRoll(u, v), v),
      turn: (u, v) => 0.45 * limbTurn(onRoll(u, v)),
      relief: (u, v) => unit * FOLDS * wrinkles(offCentre(onRoll(u, v)), lerp(0.35, 0.75, v)),
      exposure: (u) => light(outwardShare(side, u)),
      opacity: (_u, v) => smoothStep(1, 0.92, v),
    };
  };
  const pastBrim = (side: Side, share: number): Point[] =>
    evenly(25, (t) => lerp(0.12, 0.92, t)).map((v) => rolls[side](outwardShare(side, brimAt(v) + share), v));
  const sewn = (side: Side): ClothPanel[] => [
    shadowAlong(
      evenly(12, (t) => rolls[side](outwardShare(side, 1), lerp(0.6, 0.96, t))),
      side,
      unit,
    ),
    rollOf(side, lining, [() => 0, (v) => brimAt(v) + 0.15], (outwards) =>
      lerp(INSIDE_LIGHT, lining === shell ? 0.9 : 1.15, outwards),
    ),
    rollOf(side, shell, [brimAt, () => 1], (outwards) => lerp(1.12, 1, outwards)),
    stitch("glint", pastBrim(side, 0.08)),
    stitch("seam", pastBrim(side, 0.26)),
  ];
  const inside: ClothPanel = {
    texture: lining.texture,
    source: lining.patch,
    target: patchOf(
      [-0.075, 0.04].map((down) =>
        bothSides((side) => byNeck(figure, outward(side) * 0.55 * widthOf(figure.neck.base), down * unit)),
      ),
    ),
    exposure: () => INSIDE_LIGHT,
  };
  return { back: [inside], front: SIDES.flatMap(sewn) };
};
