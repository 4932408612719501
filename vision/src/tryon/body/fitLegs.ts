import { type Path, pathAt } from "../../geometry/path";
import { bothSides, direction, otherSide, outward, type Side, SIDES, type Sides } from "../../geometry/point";
import { seededRandom } from "../../geometry/random";
import { bell, clamp, evenly, lerp, offCentre, smoothStep } from "../../geometry/scalar";
import { fitReadings, type Profile, profileAt, type Reading, seriesAt } from "../../geometry/series";
import { type Limb, shareDown } from "./figure";
import type { Framed } from "./frame";
import { type Covering, type Edge, type OutlineRow, readLegOutline } from "./legOutline";
import { awkwardness, moveAside } from "./stance";

// Both legs are fitted to the photo's outline at once, so those that touch or cross need no case of their own.

/**
 * How legs differ from their sketch: by how many units a joint lies further right, and by what share thighs and calves
 * are fuller. `looseness` is 0 in tights and 1 in straight trousers.
 */
type Guess = Record<`${Side}${"Knee" | "Ankle"}` | "thigh" | "calf" | "looseness", number>;

/** One leg in one row, `t` of the way down. */
type Section = { t: number; middle: number; reach: number };

const SKETCHED: Guess = { leftKnee: 0, rightKnee: 0, leftAnkle: 0, rightAnkle: 0, thigh: 0, calf: 0, looseness: 0.3 };
/** The first steps of the search, which shrink to this share over so many tries. */
const STEPS: Guess = {
  leftKnee: 0.12,
  rightKnee: 0.12,
  leftAnkle: 0.06,
  rightAnkle: 0.06,
  thigh: 0.25,
  calf: 0.25,
  looseness: 0.9,
};
const SEARCH = { tries: 420, finest: 0.08 };
/** How far the sketch can be off, from tights to straight trousers: joints in units, and girths as shares. */
const DOUBT = { knee: 0.07, ankle: [0.022, 0.006], girth: [0.19, 0.065], thighByCalf: 0.1 } as const;
/** The share of its calf's gain that a thigh usually has. */
const THIGH_BY_CALF = 0.6;
/** In units, down a leg: how far straight trousers stand off it. Wider ones add the same all the way. */
const SLACK: Profile = [
  [0.2, 0.012],
  [0.5, 0.036],
  [0.66, 0.024],
  [0.92, 0.06],
];
const WIDER = 0.04;
/** In units: how far an edge stands off its leg at least, and how far it strays. `odd` are the odds that it is no leg's. */
const EDGES: Record<Covering, Record<"ease" | "spread" | "odd", number>> = {
  skin: { ease: 0, spread: 0.012, odd: 0.004 },
  shoes: { ease: 0.016, spread: 0.02, odd: 0.06 },
  bottom: { ease: 0.002, spread: 0.018, odd: 0.04 },
};
/** In units: how far a leg usually stands out of an outline that was read too tight. */
const OVERHANG = 0.022;
/** How much a row counts, from tights to wide trousers. Neighbours tell much the same. */
const ROW_WEIGHT: Profile = [
  [0.3, 0.5],
  [1, 0.22],
  [2, 0.08],
];
/** Between these loosenesses, cloth stops showing the curves of a leg. */
const CLINGS = [0.25, 0.6] as const;
/** Only bare skin makes a leg slimmer than this share of its sketch, and then no slimmer than that. */
const SLIMMEST = { clothed: 0.96, bare: 0.75 };

const shiftsOf = (guess: Guess, side: Side): number[] =>
  side === "left" ? [0, guess.leftKnee, guess.leftAnkle] : [0, guess.rightKnee, guess.rightAnkle];

/** The top of a thigh stays as wide as the hips, and an ankle gains less than its calf. */
const girthsOf = ({ thigh, calf }: Guess): number[] =>
  [0, 0.8 * thigh, thigh, (thigh + calf) / 2, calf, 0.85 * calf, 0.6 * calf].map((gain) => 1 + gain);

const jointsOf = (sketch: Sides<Limb>, guess: Guess, unit: number): Sides<Path> =>
  bothSides((side) =>
    shiftsOf(guess, side).map((shift, joint) => {
      const { x, y } = pathAt(sketch[side].axis, joint / 2);
      return { x: x + shift * unit, y };
    }),
  );

/** In pixels, by how much an edge lies beyond where this leg would put it. */
const missOf = (
  { x, way, covering, mayGoOn }: Edge,
  { t, middle, reach }: Section,
  guess: Guess,
  unit: number,
): number => {
  if (mayGoOn) return Math.max(0, Math.abs(x - middle) - reach);
  const looseness = covering === "bottom" ? guess.looseness : 0;
  const slack = Math.min(1, looseness) * profileAt(SLACK, t) + Math.max(0, looseness - 1) * WIDER;
  return way * (x - middle) - reach - (EDGES[covering].ease + slack) * unit;
};

const rowCost = (
  { runs, edges }: OutlineRow,
  sections: Section[],
  guess: Guess,
  unit: number,
  ofCloth: number,
): number => {
  let cost = 0;
  for (const edge of edges) {
    const { spread, odd } = EDGES[edge.covering];
    let miss = Infinity;
    for (const section of sections) miss = Math.min(miss, Math.abs(missOf(edge, section, guess, unit)));
    const weight = edge.covering === "bottom" ? ofCloth : ROW_WEIGHT[0][1];
    cost -= weight * Math.log(1 / (1 + (miss / (spread * unit)) ** 2) + odd);
  }
  for (const { middle, reach } of sections) {
    let overhang = 2 * reach;
    for (const run of runs)
      overhang = Math.min(overhang, Math.max(0, run[0] - middle + reach, middle + reach - run[1]));
    cost += ROW_WEIGHT[0][1] * Math.log(1 + (overhang / (OVERHANG * unit)) ** 2);
  }
  return cost;
};

/** The pose can put a joint anywhere, so a far move costs little more than a near one. */
const costOfMove = (units: number, doubt: number): number => 1.5 * Math.log(1 + (units / doubt) ** 2);

const surpriseOf = ({ leftKnee, rightKnee, leftAnkle, rightAnkle, thigh, calf, looseness }: Guess): number =>
  costOfMove(leftKnee, DOUBT.knee) +
  costOfMove(rightKnee, DOUBT.knee) +
  (Math.hypot(leftAnkle, rightAnkle) / lerp(...DOUBT.ankle, clamp(looseness))) ** 2 +
  (Math.hypot(thigh, calf) / lerp(...DOUBT.girth, clamp(looseness))) ** 2 +
  ((thigh - THIGH_BY_CALF * calf) / DOUBT.thighByCalf) ** 2;

const search = (start: Guess, costOf: (guess: Guess) => number): Guess => {
  const [random, names] = [seededRandom(1), Object.keys(start) as (keyof Guess)[]];
  let [best, least] = [start, costOf(start)];
  for (const size of evenly(SEARCH.tries, (t) => SEARCH.finest ** t)) {
    const tried = { ...best };
    for (const name of evenly(2, () => names[Math.floor(random() * names.length)]))
      tried[name] += size * STEPS[name] * offCentre(random()) * random() ** 0.5;
    tried.looseness = Math.abs(tried.looseness);
    const cost = costOf(tried);
    if (cost < least) [best, least] = [tried, cost];
  }
  return best;
};

/** How far one edge of a leg has to move in a row to lie on bare skin or tights, where that shows. */
const readMiss = (
  { edges }: OutlineRow,
  own: Section,
  twin: Section,
  way: number,
  guess: Guess,
  unit: number,
): Reading => {
  const readings = edges.flatMap((edge): Reading[] => {
    const [miss, twinMiss] = [own, twin].map((section) => missOf(edge, section, guess, unit));
    if (edge.way !== way || edge.mayGoOn || own.t > 0.97 || Math.abs(twinMiss) < Math.abs(miss)) return [];
    const trust = { skin: 1, shoes: 0, bottom: smoothStep(CLINGS[1], CLINGS[0], guess.looseness) }[edge.covering];
    return [{ value: trust * miss, weight: bell(miss, 0, 0.03 * unit) }];
  });
  return readings.reduce((a, b) => (b.weight > a.weight ? b : a), { value: 0, weight: 0.02 });
};

/** Moves and fills out a `sketch` of the legs until it agrees with the photo, as far as that shows them. */
export const fitLegs = (person: Pick<Framed, "parts" | "unit">, sketch: Sides<Limb>): Sides<Limb> => {
  const { unit } = person;
  const heightsAt = (t: number): number[] => SIDES.map((side) => pathAt(sketch[side].axis, t).y);
  const rows = readLegOutline(person, Math.max(...heightsAt(0.18)), Math.max(...heightsAt(0.96)));
  const sketched = bothSides((side) =>
    rows.map(({ y }) => {
      const t = shareDown(sketch[side], y);
      return { t, middle: pathAt(sketch[side].axis, t).x, reach: seriesAt(sketch[side].radii, t) };
    }),
  );
  const sectionsOf = (guess: Guess): Sides<Section[]> => {
    const [joints, girths] = [jointsOf(sketch, guess, unit), girthsOf(guess)];
    return bothSides((side) => {
      const [[hip, knee, ankle], shifts] = [joints[side], shiftsOf(guess, side)];
      const upright = [direction(hip, knee).y, direction(knee, ankle).y].map((share) => Math.max(0.5, share));
      return sketched[side].map(({ t, middle, reach }) => ({
        t,
        middle: middle + seriesAt(shifts, t) * unit,
        reach: (reach * seriesAt(girths, t)) / upright[t < 0.5 ? 0 : 1],
      }));
    });
  };
  const improve = (start: Guess): Guess =>
    search(start, (guess) => {
      const [{ left, right }, ofCloth] = [sectionsOf(guess), profileAt(ROW_WEIGHT, start.looseness)];
      const kneeWidth = seriesAt(sketch.left.radii, 0.5) * 2 * seriesAt(girthsOf(guess), 0.5);
      return rows.reduce(
        (cost, row, at) =>
          cost +
          rowCost(
            row,
            [left[at], right[at]].filter(({ t }) => t < 1),
            guess,
            unit,
            ofCloth,
          ),
        surpriseOf(guess) + awkwardness(jointsOf(sketch, guess, unit), kneeWidth, unit),
      );
    });
  // The first search tells how loose the cloth is, and so how far the second may go by it.
  const found = improve(improve(SKETCHED));
  const [thigh, calf] = [found.thigh, found.calf].map((gain) => Math.max(gain, SLIMMEST.clothed - 1));
  const guess = { ...found, thigh, calf };
  const sections = sectionsOf(guess);
  return bothSides((side) => {
    const [own, twin] = [sections[side], sections[otherSide(side)]];
    const misses = bothSides((edge): Profile => {
      const readings = rows.map((row, at) => readMiss(row, own[at], twin[at], outward(edge), guess, unit));
      return [[0, 0], ...fitReadings(readings, 2, 0).map((miss, at) => [own[at].t, miss] as const)];
    });
    const shifts = evenly(sketch[side].axis.length, (t) => {
      const toEdges = (profileAt(misses.right, t) - profileAt(misses.left, t)) / 2;
      return [t, seriesAt(shiftsOf(guess, side), t) * unit + toEdges] as const;
    });
    const radii = evenly(shifts.length, (t, at) => {
      const toEdges = (profileAt(misses.right, t) + profileAt(misses.left, t)) / 2;
      const radius = sketch[side].radii[at];
      return Math.max(radius * seriesAt(girthsOf(guess), t) + toEdges, SLIMMEST.bare * radius);
    });
    return { ...moveAside(sketch[side], shifts), radii };
  });
};
