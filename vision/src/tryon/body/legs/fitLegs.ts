import { type Path, pathAt } from "../../../geometry/path";
import { add, bothSides, direction, otherSide, type Side, SIDES, type Sides } from "../../../geometry/point";
import { seededRandom } from "../../../geometry/random";
import { bell, evenly, lerp, smoothStep } from "../../../geometry/scalar";
import { fitReadings, type Profile, profileAt, type Reading, seriesAt } from "../../../geometry/series";
import { type Limb, shareDown } from "../figure";
import type { Framed } from "../frame";
import { type Edge, type OutlineRow, readLegOutline } from "./legOutline";
import { awkwardness, moveAside } from "./stance";

// Both legs are fitted to the photo's outline at once, so those that touch or cross need no case of their own.

/**
 * How legs differ from their sketch: by how many units a joint lies further right, and by what share thighs and calves
 * are fuller. `looseness` is 0 in tights and 1 in straight trousers.
 */
type Guess = Record<`${Side}${"Knee" | "Ankle"}` | "thigh" | "calf" | "looseness", number>;

/** One leg in one row, `t` of the way down, with the `slack` of the cloth round it. In pixels. */
type Section = { t: number; middle: number; reach: number; slack: number };

const SKETCHED: Guess = { leftKnee: 0, rightKnee: 0, leftAnkle: 0, rightAnkle: 0, thigh: 0, calf: 0, looseness: 0.3 };
/** The first steps of the search, which shrink to the `finest` share over so many `tries`. */
const SEARCH = { step: 0.16, inLooseness: 0.9, finest: 0.07, tries: 450 };
/** How far the sketch can be off, from tights to straight trousers: joints in units, and girths as shares. */
const DOUBT = { knee: 0.07, ankle: [0.022, 0.006], girth: [0.19, 0.065], thighByCalf: 0.1 } as const;
/** In units, from hip to ankle: how far straight trousers stand off a leg. Wider ones add the same all the way. */
const [SLACK, WIDER] = [[0.01, 0.012, 0.023, 0.036, 0.024, 0.048, 0.066], 0.04];
/** In units, how far an edge strays, and the odds that it is no leg's. */
const EDGES = { skin: [0.012, 0.004], shoes: [0.02, 0.06], bottom: [0.018, 0.04] };
/** In units: how far a boot stands off its leg. */
const IN_BOOT = 0.016;
/** In units: how far a leg can stand out of the outline, and how far off an edge can be that it is laid onto. */
const [OVERHANG, SNAP] = [0.022, 0.03];
/** How much a row counts, from a looseness of 0 to one of 2. Neighbours tell much the same. */
const ROW_WEIGHTS = [0.5, 0.42, 0.22, 0.15, 0.08];
/** Cloth shows a leg's curves between these loosenesses. Looser legs keep only a `share` of their gain, as baggy ones taper too. */
const CLINGS = { from: 0.5, to: 0.25, share: 0.35 };
/** Up from these shares of a leg, close trousers stop bunching. */
const BUNCHED = [0.92, 0.76] as const;
/** A leg loses at most these shares of its sketch: as a whole, and where its edges show. */
const SLIMMING = { whole: 0.04, seen: 0.16 };
/** An edge that does not show stays where it is. */
const UNSEEN: Reading = { value: 0, weight: 0.02 };

const shiftsOf = (guess: Guess, side: Side): number[] => [0, guess[`${side}Knee`], guess[`${side}Ankle`]];

/** From hip to ankle. The top of a thigh stays as wide as the hips. */
const girthsOf = ({ thigh, calf }: Guess): number[] =>
  [0, 0.8 * thigh, thigh, (thigh + calf) / 2, calf, 0.95 * calf, 0.8 * calf].map((gain) => 1 + gain);

/** How far an edge lies beyond where this leg would put it. */
const missOf = ({ x, way, covering, mayGoOn }: Edge, { middle, reach, slack }: Section, unit: number): number =>
  mayGoOn
    ? Math.max(0, Math.abs(x - middle) - reach)
    : way * (x - middle) - reach - (covering === "bottom" ? slack : covering === "shoes" ? IN_BOOT * unit : 0);

const misfitOf = ({ runs, edges }: OutlineRow, legs: Section[], unit: number, clothWeight: number): number => {
  const sections = legs.filter(({ t }) => t < 1);
  let misfit = 0;
  for (const edge of edges) {
    const { 0: spread, 1: odd } = EDGES[edge.covering];
    const miss = sections.reduce((least, section) => Math.min(least, Math.abs(missOf(edge, section, unit))), Infinity);
    const weight = edge.covering === "bottom" ? clothWeight : ROW_WEIGHTS[0];
    misfit -= weight * Math.log(1 / (1 + (miss / (spread * unit)) ** 2) + odd);
  }
  for (const { middle, reach } of sections) {
    const depth = runs.reduce((most, run) => Math.max(most, Math.min(middle - run[0], run[1] - middle)), -reach);
    if (depth < reach) misfit += ROW_WEIGHTS[0] * Math.log(1 + ((reach - depth) / (OVERHANG * unit)) ** 2);
  }
  return misfit;
};

/** Under a coat the pose can put a knee anywhere, so a far move is hardly more of a surprise than a near one. */
const surpriseOf = ({ leftKnee, rightKnee, leftAnkle, rightAnkle, thigh, calf, looseness }: Guess): number =>
  1.5 * Math.log((1 + (leftKnee / DOUBT.knee) ** 2) * (1 + (rightKnee / DOUBT.knee) ** 2)) +
  (Math.hypot(leftAnkle, rightAnkle) / seriesAt(DOUBT.ankle, looseness)) ** 2 +
  (Math.hypot(thigh, calf) / seriesAt(DOUBT.girth, looseness)) ** 2 +
  ((thigh - 0.6 * calf) / DOUBT.thighByCalf) ** 2;

const search = (start: Guess, costOf: (guess: Guess) => number): Guess => {
  const [random, names] = [seededRandom(1), Object.keys(start) as (keyof Guess)[]];
  let [best, least] = [start, costOf(start)];
  for (const size of evenly(SEARCH.tries, (t) => SEARCH.finest ** t)) {
    const tried = { ...best };
    for (const name of evenly(2, () => names[Math.floor(random() * names.length)]))
      tried[name] += size * (name === "looseness" ? SEARCH.inLooseness : SEARCH.step) * (random() - random());
    tried.looseness = Math.abs(tried.looseness);
    const cost = costOf(tried);
    if (cost < least) [best, least] = [tried, cost];
  }
  return best;
};

/** How far one edge of a fitted leg has to move out to lie on bare skin or tights, where those show. */
const gapsToEdge = (
  way: number,
  rows: OutlineRow[],
  { own, twin, cling }: Record<"own" | "twin", Section[]> & { cling: number },
  unit: number,
): Profile => {
  const readings = rows.map(({ edges }, at): Reading => {
    const gapTo = (edge: Edge, leg = own): number => Math.abs(missOf(edge, leg[at], unit));
    const [edge] = edges.filter((each) => each.way === way && !each.mayGoOn).sort((a, b) => gapTo(a) - gapTo(b));
    const weight = edge && own[at].t < 1 && gapTo(edge) <= gapTo(edge, twin) ? bell(gapTo(edge), 0, SNAP * unit) : 0;
    if (weight < UNSEEN.weight) return UNSEEN;
    const trust = { skin: 1, shoes: 0, bottom: cling * smoothStep(...BUNCHED, own[at].t) }[edge.covering];
    return { value: trust * missOf(edge, own[at], unit), weight };
  });
  return [[0, 0], ...fitReadings(readings, 2, 0).map((miss, at) => [own[at].t, miss] as const)];
};

/** Moves and fills out a `sketch` of the legs until it agrees with the photo, as far as that shows them. */
export const fitLegs = ({ parts, unit }: Pick<Framed, "parts" | "unit">, sketch: Sides<Limb>): Sides<Limb> => {
  const [top, bottom] = [0.18, 0.96].map((t) => Math.max(...SIDES.map((side) => pathAt(sketch[side].axis, t).y)));
  const rows = readLegOutline(parts, top, bottom);
  const shares = bothSides((side) => rows.map(({ y }) => shareDown(sketch[side], y)));
  const legOf = (guess: Guess, side: Side): { joints: Path; sections: Section[] } => {
    const [{ axis, radii }, shifts, girths] = [sketch[side], shiftsOf(guess, side), girthsOf(guess)];
    const joints = evenly(3, (t, joint) => add(pathAt(axis, t), { x: shifts[joint] * unit, y: 0 }));
    const [thigh, shin] = [0, 1].map((joint) => Math.max(0.5, direction(joints[joint], joints[joint + 1]).y));
    const sections = shares[side].map((t) => ({
      t,
      middle: pathAt(axis, t).x + seriesAt(shifts, t) * unit,
      reach: (seriesAt(radii, t) * seriesAt(girths, t)) / (t < 0.5 ? thigh : shin),
      slack: (Math.min(1, guess.looseness) * seriesAt(SLACK, t) + Math.max(0, guess.looseness - 1) * WIDER) * unit,
    }));
    return { joints, sections };
  };
  const improve = (start: Guess): Guess =>
    search(start, (guess) => {
      const { left, right } = bothSides((side) => legOf(guess, side));
      const kneeWidth = 2 * seriesAt(sketch.left.radii, 0.5) * seriesAt(girthsOf(guess), 0.5);
      const clothWeight = seriesAt(ROW_WEIGHTS, start.looseness / 2);
      return rows.reduce(
        (cost, row, at) => cost + misfitOf(row, [left.sections[at], right.sections[at]], unit, clothWeight),
        surpriseOf(guess) + awkwardness({ left: left.joints, right: right.joints }, kneeWidth, unit),
      );
    });
  // The first search tells how loose the cloth is, and so how far the second may go by it.
  const found = improve(improve(SKETCHED));
  // Cloth that nowhere parts can be a skirt.
  const areApart = rows.filter(({ edges }) => edges.filter(({ mayGoOn }) => !mayGoOn).length > 2).length > 2;
  const cling = areApart ? smoothStep(CLINGS.from, CLINGS.to, found.looseness) : 0;
  const kept = (gain: number): number => Math.max(gain * lerp(CLINGS.share, 1, cling), -SLIMMING.whole);
  // It is worse to slim someone than the reverse, so half of the slack goes to the leg.
  const guess = { ...found, thigh: kept(found.thigh), calf: kept(found.calf), looseness: found.looseness / 2 };

  return bothSides((side) => {
    const [own, twin] = [side, otherSide(side)].map((each) => legOf(guess, each).sections);
    const [left, right] = [-1, 1].map((way) => gapsToEdge(way, rows, { own, twin, cling }, unit));
    const radii = evenly(sketch[side].radii.length, (t, at) => {
      const [radius, toEdges] = [sketch[side].radii[at], (profileAt(right, t) + profileAt(left, t)) / 2];
      return Math.max(radius * seriesAt(girthsOf(guess), t) + toEdges, (1 - SLIMMING.seen) * radius);
    });
    const shiftAt = (t: number): number =>
      seriesAt(shiftsOf(guess, side), t) * unit + (profileAt(right, t) - profileAt(left, t)) / 2;
    const shifts = evenly(radii.length, (t) => [t, shiftAt(t)] as const);
    return { ...moveAside(sketch[side], shifts), radii };
  });
};
