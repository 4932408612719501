import { noise } from "../../../geometry/noise";
import { headingAt, nearestOnSegment, type Path, pathAt, smoothPath } from "../../../geometry/path";
import {
  across,
  between,
  bothSides,
  direction,
  dot,
  otherSide,
  outward,
  type Point,
  type Side,
  type Sides,
  step,
  subtract,
} from "../../../geometry/point";
import { bell, clamp, evenly, lerp, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt, seriesAt, smoothSeries, tautOver } from "../../../geometry/series";
import { middleOf, smoothStrip, spanOf, type Strip } from "../../../geometry/strip";
import { type Figure, legShareAt, limbSpanAt } from "../../body/figure";
import type { Form } from "../draped";
import { type Break, breakOverFoot } from "./trouserBreak";
import { type Sizing, type Tube, tubeOf } from "./trouserTube";

/** In units: the least room around a leg. */
const EASE = 0.01;
/** In units: the least radius of a hem over a low shoe, and over one that the photo hides. Wider than `widest`, a tight or a loose leg would flare. */
const OVER_A_SHOE = { low: 0.064, unseen: 0.086, widest: [0.076, 0.12] } as const;
/** In units: how far cloth bunches out at the knee and above the hem. */
const BUNCHING = 0.009;
/** In units: how much higher a hem is outside the leg than inside, by how far down the leg it lies. */
const HEM_SLANT: Profile = [
  [0.2, 0.055],
  [0.3, 0.028],
  [0.5, 0.01],
  [0.8, 0],
];
/** In units: each half goes this far past the middle, so that no light shows along the fly. */
const FLY_OVERLAP = 0.009;
/** In units: how far each leg of cloth keeps from the other where it can. Without that sliver of light they read as a skirt. */
const PARTING = 0.014;
/** In units: knees that hide each other are drawn this far apart in cloth, which has no shine or shape to tell them by. */
const KNEES_APART = 0.17;
/** As a share of the leg: the length over which long cloth gives way to a push. Any less, and crossed legs make it wave. */
const STIFFNESS = 0.22;
/** The share of a leg's hollows that close cloth does not follow. */
const BRIDGING = 0.6;
/** The share of the way down a leg at which the longest shorts end. */
const LONGEST_SHORTS = 0.6;
const ROWS = 96;

/** Cloth runs straight from hip to knee to ankle, and hides as much of a bend as it has `room` for. */
const plumbLine = ({ legs, unit }: Figure, side: Side, room: number): Path => {
  const [hip, posed, ankle] = evenly(3, (t) => pathAt(legs[side].axis, t));
  const apart = pathAt(legs.right.axis, 0.5).x - pathAt(legs.left.axis, 0.5).x;
  const { t, gap } = nearestOnSegment(posed, hip, ankle);
  const { x, y } = step(posed, direction(posed, between(hip, ankle, t)), clamp(room, 0, gap));
  const knee = { x: x + (outward(side) * clamp(KNEES_APART * unit - apart, 0, KNEES_APART * unit)) / 2, y };
  return evenly(41, (share) => pathAt([hip, knee, ankle], share));
};

/** The two edges of a tube on its leg, at these shares of the way down it. */
const hangTube = (
  { radiusAt, roomAt, end, slack }: Tube,
  shares: number[],
  side: Side,
  { figure, fit }: Form,
): Sides<Path> => {
  const { unit, legs } = figure;
  const [leg, twin] = [legs[side], legs[otherSide(side)]];
  const ease = EASE * unit * Math.max(1, fit.room);
  const line = plumbLine(figure, side, roomAt(0.5) - ease);
  const rounded = smoothPath(line, 6);
  const asides = shares.map((t) => across(headingAt(rounded, clamp(t))));
  return bothSides((edge) => {
    const way = outward(edge);
    // Shorts keep all their room on the outside, or they would close into a skirt.
    const isInseam = edge !== side && end < LONGEST_SHORTS;
    const reachOf = (point: Point, row: number): number =>
      way * dot(subtract(point, pathAt(line, shares[row])), asides[row]);
    const pushed = shares.map((t, row) => {
      // Two legs of cloth press against each other, rather than one hiding the other.
      const toTwin = reachOf(pathAt(twin.axis, t), row);
      const pressed =
        Math.max(0, radiusAt(t) - Math.abs(toTwin) / 2 + PARTING * unit) *
        smoothStep(0.08, 0.2, Math.abs(toTwin) / unit);
      // Spare cloth hangs on the under side of a leg that slants.
      const sagging = Math.max(0, roomAt(t)) * clamp(4 * way * asides[row].y, -0.4, 0.4) * smoothStep(1, 0.6, t);
      if (isInseam) return Math.min(sagging, toTwin / 2 - 1.5 * PARTING * unit - radiusAt(t));
      return sagging + (toTwin > 0 ? -1 : 0.3) * pressed;
    });
    const swayed = smoothSeries(pushed, (STIFFNESS * ROWS) / (end - shares[0]));
    const legReaches = shares.map((t, row) => {
      const radius = Math.max(seriesAt(leg.radii, t), OVER_A_SHOE.low * unit);
      // Only near the hem does it show where the leg really is.
      return lerp(radius, reachOf(limbSpanAt(leg, t, radius)[edge], row), smoothStep(end - 0.4, end - 0.15, t));
    });
    // Cloth bridges the hollows above and below the calf.
    const taut = tautOver(legReaches);
    return shares.map((t, row) => {
      const flesh = lerp(legReaches[row], taut[row], BRIDGING * smoothStep(0.3, 0.55, t));
      const shaft = leg.instep ? reachOf(leg.instep[edge], row) : OVER_A_SHOE.unseen * unit;
      const shoe = Math.min(shaft, lerp(...OVER_A_SHOE.widest, slack) * unit) * smoothStep(0.55, 1.1, t);
      const loose = radiusAt(t) + lerp(pushed[row], swayed[row], smoothStep(0.5, 0.8, end));
      const reach = Math.max(
        flesh + (isInseam ? ease / 2 : ease),
        shoe + ease / 2,
        lerp(flesh, loose, clamp(t / Math.min(end, 0.4))),
      );
      const bunching = BUNCHING * unit * lerp(0.6, 1.2, slack) * (0.6 * bell(t, 0.5, 0.08) + bell(t, 0.94, 0.1));
      return step(pathAt(line, t), asides[row], way * (reach + bunching * noise(15 * t, line[0].x + end + 1.7 * way)));
    });
  });
};

/** One half of a pair, from waistband to hem. */
export const legOutline = (sizing: Sizing, side: Side, form: Form): { outline: Strip; slack: number } & Break => {
  const [{ band, crotch, hem }, { figure, bulk }] = [sizing, form];
  const { unit, levels } = figure;
  const tube = tubeOf(sizing, figure.legs[side], form);
  const { roomAt, end, slack } = tube;
  const shares = evenly(ROWS, (v) => legShareAt(levels, lerp(band, hem, v)));
  const edges = hangTube(tube, shares, side, form);
  const rows = shares.map((t, row) => {
    const v = row / (ROWS - 1);
    const y = lerp(band, hem, v);
    const hip = bulk(y)[side];
    const fly = { x: middleOf(bulk(Math.min(y, crotch))).x - outward(side) * FLY_OVERLAP * unit, y };
    const inner = edges[otherSide(side)][row];
    // An inside seam that crosses the other leg runs there in a slant, or it would bulge.
    const crossing = Math.max(0, outward(side) * (fly.x - inner.x));
    const parted = smoothStep(crotch - 0.04 * unit - crossing, Math.min(hem, crotch + 0.14 * unit + crossing), y);
    const outer = between(
      { x: hip.x + outward(side) * EASE * unit, y: hip.y },
      edges[side][row],
      smoothStep(0, Math.min(end, 0.25), t),
    );
    const slant = profileAt(HEM_SLANT, end) * unit * v * v;
    return spanOf(side, { x: outer.x, y: outer.y - slant }, between(fly, inner, parted));
  });
  const width = smoothStep(0.01, 0.07, roomAt(1) / unit);
  const overFoot = breakOverFoot(figure, side, { end, width, isCuffed: sizing.flat.isCuffed });
  // Cloth falls straight from the hip to the knee, however the thigh turns in under it.
  const thigh = rows.filter((_, row) => shares[row] > -0.05 && shares[row] < 0.5);
  tautOver(thigh.map((span) => outward(side) * span[side].x)).forEach((reach, at) => {
    thigh[at][side].x = lerp(thigh[at][side].x, outward(side) * reach, lerp(BRIDGING, 1, slack));
  });
  return { outline: smoothStrip(rows, 1.2), slack, ...overFoot };
};
