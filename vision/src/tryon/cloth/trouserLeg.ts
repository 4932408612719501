import type { Kind } from "@penderie/core";
import { noise } from "../../geometry/noise";
import { pathAt, smoothPath } from "../../geometry/path";
import { between, bothSides, otherSide, outward, type Side } from "../../geometry/point";
import { bell, clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../geometry/series";
import { middleOf, smoothStrip, spanOf, type Strip } from "../../geometry/strip";
import { legShareAt, limbSpanAt } from "../body/figure";
import type { Form } from "./draped";
import { cutFactor } from "./fit";
import { type Flat, TUBE_RADIUS } from "./flat";

/** In units: the least room around a leg, and the most around a wide one. */
const EASE = 0.01;
const WIDEST_GAP = 0.105;
/** A leg that lay bent or folded is traced too wide, so kinds that are never cut wide have less. */
const WIDEST_GAP_OF: Partial<Record<Kind, number>> = { leggings: 0.022, joggers: 0.04, jeans: 0.065 };
/** In units: the least radius of a hem. */
const OVER_A_SHOE = 0.064;
/** In units: how far cloth bunches out at the knee and above the hem. */
const BUNCHING = 0.009;
/** In units: how much higher the shortest shorts end outside the thigh than inside. */
const HEM_SLANT = 0.04;
/** In units: each half goes this far past the middle, so that no light shows along the fly. */
const FLY_OVERLAP = 0.009;

type LegSetting = { kind: Kind; flat: Flat; scale: number; band: number; crotch: number; hem: number };

/** One half of a pair, from waistband to hem. `slack` runs from 0, skin-tight, to 1. */
export const legOutline = (
  { kind, flat, scale, band, crotch, hem }: LegSetting,
  side: Side,
  { figure, fit, bulk }: Form,
): { outline: Strip; slack: number } => {
  const { unit, levels } = figure;
  const leg = figure.legs[side];
  const radii = smoothSeries(
    leg.radii.map((radius) => Math.max(radius, OVER_A_SHOE * unit)),
    2.5,
  );
  const gapAt = (y: number): number => {
    const cut = TUBE_RADIUS * scale * cutFactor(fit) * flat.widthAt(clamp((y - crotch) / (hem - crotch)));
    return clamp(
      cut - seriesAt(radii, legShareAt(levels, y)),
      EASE * unit * Math.max(1, fit.room),
      (WIDEST_GAP_OF[kind] ?? WIDEST_GAP) * cutFactor(fit) * unit,
    );
  };
  const slack = smoothStep(0.01, 0.06, gapAt(lerp(crotch, hem, 0.65)) / unit);
  // A wide leg falls past the knee rather than following it.
  const hanging = { ...leg, axis: smoothPath(leg.axis, lerp(2, 7, slack)) };
  const slant = HEM_SLANT * unit * smoothStep(levels.knee, crotch, hem);
  const fork = middleOf(bulk(crotch));
  const rows = evenly(64, (v) => {
    const y = lerp(band, hem, v);
    const t = legShareAt(levels, y);
    const body = bulk(y);
    const seat = {
      outer: { x: body[side].x + outward(side) * EASE * unit, y: body[side].y },
      inner: { x: middleOf(body).x - outward(side) * FLY_OVERLAP * unit, y },
    };
    if (t < 0) return spanOf(side, seat.outer, seat.inner);
    const bunching = BUNCHING * unit * lerp(0.6, 1.2, slack) * (0.7 * bell(t, 0.5, 0.1) + bell(t, 0.92, 0.11));
    // Two legs of cloth press against each other, rather than one hiding the other.
    const toOther = pathAt(figure.legs[otherSide(side)].axis, t).x - pathAt(hanging.axis, t).x;
    const [radius, gap] = [seriesAt(radii, t), lerp(EASE * unit, gapAt(y), smoothStep(-0.1, 0.4, t))];
    const tube = bothSides((edge) => {
      const halfWay = (outward(edge) * toOther) / 2;
      const room = lerp(
        gap,
        clamp(halfWay - radius + 0.2 * gap, EASE * unit, gap),
        smoothStep(0, 0.04 * unit, halfWay),
      );
      return limbSpanAt(hanging, t, radius + room + bunching * noise(13 * t, flat.length + 1.7 * outward(edge)))[edge];
    });
    const inner =
      y < crotch
        ? seat.inner
        : between(
            { x: fork.x - outward(side) * FLY_OVERLAP * unit, y },
            tube[otherSide(side)],
            smoothStep(crotch - 0.02 * unit, Math.min(hem, crotch + 0.2 * unit), y),
          );
    const outer = between(seat.outer, tube[side], smoothStep(0, 0.25, t));
    return spanOf(side, { x: outer.x, y: outer.y - slant * v * v }, inner);
  });
  return { outline: smoothStrip(rows, 1.5), slack };
};
