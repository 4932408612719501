import type { UpperAnatomy } from "../../anatomy/anatomy";
import { noise } from "../../geometry/noise";
import { pathAt, smoothPath } from "../../geometry/path";
import {
  across,
  between,
  bothSides,
  direction,
  outward,
  type Point,
  type Side,
  type Sides,
  SIDES,
  step,
} from "../../geometry/point";
import { clamp, evenly, lerp, mean, quantile, smoothStep } from "../../geometry/scalar";

import { middleOf, type Patch, patchOf, smoothStrip, spanOf, widthOf } from "../../geometry/strip";
import type { Figure } from "../body/figure";
import type { Panel } from "../draw/panel";
import type { Clothing } from "./clothing";
import { coveredBy } from "./flat";
import { openingAt } from "./fronts";
import { limbTurn } from "./wrap";

/** As a share of the chest's width: what stands lower above the neck is a collar. */
const LOWEST_HOOD = 0.24;
/** A tall roll neck is all front, where at least this share of a hood's middle is out of sight on its wearer. */
const LEAST_HIDDEN = 0.5;
const ROWS = 16;

type Place = [aside: number, down: number];

/** The edges of the roll that a hood makes round the neck, from behind the jaw to the throat: in units from the neck's side. */
// prettier-ignore
const ROLL: Record<"outer" | "inner", Place[]> = {
  outer: [[0, -0.145], [0.075, -0.115], [0.14, -0.035], [0.185, 0.055], [0.075, 0.13]],
  inner: [[-0.018, -0.125], [-0.016, -0.07], [-0.014, -0.03], [-0.018, 0.015], [-0.045, 0.05]],
};
/** In units below the base of the neck: where the two sides meet. */
const CROSSING = { outer: 0.17, inner: 0.095 };
const SHADOW = { strength: 0.45, reach: 0.45 };
const INSIDE_LIGHT = 0.5;

/** The point so far to the right of the neck's base and below it. Above the base it leans with the neck. */
const byNeck = ({ neck }: Figure, aside: number, down: number): Point => {
  const [base, sideways] = [middleOf(neck.base), direction(neck.base.left, neck.base.right)];
  const up = down < 0 ? between(across(sideways), direction(base, middleOf(neck.top))) : across(sideways);
  return step(step(base, sideways, aside), up, -down);
};

/** Each half of a hood as it lies in its photo, from its crown to its foot. Null for a piece without one. */
export const flatHood = ({ anatomy, silhouette, size }: Clothing<UpperAnatomy>): Sides<Patch> | null => {
  const { neck, armpit, insideMask } = anatomy;
  const [isCloth, isHidden] = [silhouette, insideMask].map((mask) => coveredBy(mask, size));
  const seam = Math.min(neck.left.y, neck.right.y);
  if (seam < LOWEST_HOOD * widthOf(armpit)) return null;
  const rows = evenly(ROWS, (t) => lerp(0.25, 1, t) * seam).map((y) => {
    const onCloth = evenly(81, (t) => lerp(neck.left.x, neck.right.x, 2 * t - 0.5)).filter((x) => isCloth(x, y));
    const [left, right] = [0.06, 0.94].map((share) => ({
      x: onCloth.length ? quantile(onCloth, share) : middleOf(neck).x,
      y,
    }));
    return { left, right };
  });
  if (mean(rows.map(middleOf).map(({ x, y }) => Number(isHidden(x, y)))) < LEAST_HIDDEN) return null;
  const whole = patchOf(smoothStrip([...rows.slice(0, -1), neck], 2));
  return bothSides((side) => (u, v) => whole(side === "left" ? 0.36 * u : 1 - 0.36 * (1 - u), v));
};

/** A hood lies in its photo as it fell. Worn, it is a thick roll round the neck. */
export const drapeHood = (
  flat: Sides<Patch>,
  figure: Figure,
  throat: Point,
  isOpen: boolean,
): Record<"back" | "front", Panel[]> => {
  const { unit } = figure;
  const apart = isOpen ? openingAt(figure, CROSSING.outer) : 0;
  const radius = widthOf(figure.neck.base) / 2;
  const lowered = clamp((throat.y - middleOf(figure.neck.base).y) / unit - CROSSING.inner + 0.02, 0, 0.1);
  const rolls = bothSides((side) => {
    const [outer, inner] = (["outer", "inner"] as const).map((edge) => {
      const corners = [
        ...ROLL[edge].map(([aside, down]) =>
          byNeck(figure, outward(side) * Math.max(apart, radius + aside * unit), down * unit),
        ),
        byNeck(figure, outward(side) * apart, (CROSSING[edge] + lowered) * unit),
      ];
      return smoothPath(
        evenly(41, (t) => pathAt(corners, t)),
        4,
      );
    });
    return patchOf(outer.map((point, row) => spanOf(side, point, inner[row])));
  });
  const shadowOf = (side: Side): Panel => ({
    source: flat[side],
    target: (u, v) => rolls[side](0.5 + outward(side) * lerp(0.3, 0.5 + SHADOW.reach, u), lerp(0.56, 1, v)),
    exposure: () => 0,
    opacity: (u, v) => SHADOW.strength * smoothStep(1, 0.1, u) * smoothStep(0.05, 0.3, v) * smoothStep(1, 0.6, v),
  });
  const rollOf = (side: Side): Panel => ({
    source: flat[side],
    target: rolls[side],
    turn: (u) => 0.65 * limbTurn(u),
    relief: (u, v) => 0.006 * unit * noise(2.5 * u + 1.5 * v + 4 * outward(side), 1.5 * v),
    exposure: (u) => lerp(1.12, 0.75, smoothStep(0.1, -0.5, (u - 0.5) * outward(side))),
    opacity: (_u, v) => smoothStep(1, 0.8, v),
  });
  const inside: Panel = {
    source: flat.left,
    target: patchOf(
      [-0.1, 0.04].map((down) => bothSides((side) => byNeck(figure, outward(side) * 1.1 * radius, down * unit))),
    ),
    exposure: () => INSIDE_LIGHT,
  };
  return { back: [inside], front: [...SIDES.map(shadowOf), ...SIDES.map(rollOf)] };
};
