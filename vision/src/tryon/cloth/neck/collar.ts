import type { UpperAnatomy } from "../../../anatomy/anatomy";
import { type Path, pathAt } from "../../../geometry/path";
import { between, direction, distance, outward, type Point, type Side, SIDES, step } from "../../../geometry/point";
import { arch, evenly } from "../../../geometry/scalar";
import { middleOf, type Span, upFrom } from "../../../geometry/strip";
import type { Figure } from "../../body/figure";
import type { Clothing } from "../clothing";
import type { ClothPanel, Form } from "../draped";
import type { Yoke } from "../yoke";
import { type Flap, sewFlaps } from "./flap";

/** In units, away from the middle and down. */
export type Place = readonly [aside: number, down: number];

/** One side of a neck. Its fold runs from the `top` to the `end`. */
type Half = { side: Side; figure: Figure; yoke: Yoke; top: Point; end: Point; isOpen: boolean };

/** From the rim of the neckline: the two sides of the fold. From the seam at the neck: where a collar meets the shoulder. */
const FOLD = { inside: [-0.008, -0.004], outside: [0.022, 0] } as const;
const FOOT: Place = [0.012, 0];
/** From the end of its fold: the point of a collar. */
const POINT = { fastened: [0.12, 0.072], open: [0.125, 0.11] } as const;
/** From there too: the top and the foot of the end of a standing collar. */
// prettier-ignore
const BAND_END = { fastened: [[0, 0], [0, 0.075]], open: [[0.012, -0.04], [-0.012, 0.05]] } as const;
/** In units down the fold: where a collar meets its lapel. From there: the collar's end under the lapel, and the corner of each. */
const GORGE = { down: 0.18, tuckedIn: [0, 0.085], collar: [0.14, -0.025], lapel: [0.155, 0.065] } as const;
/** The top of a lapel aims this far past its button, as it goes round the chest. */
const PAST_BUTTON: Place = [0.06, 0];
/** The points of a line, and how many of those at the top of a collar's edge are above the shoulder. */
const [POINTS, STANDING] = [9, 3];

const placed = (
  { side, figure: { neck, unit } }: Pick<Half, "side" | "figure">,
  from: Point,
  [aside, down]: Place,
): Point =>
  step(step(from, direction(middleOf(neck.base), neck.base[side]), aside * unit), upFrom(neck.base), -down * unit);

/** A line that bows outward by a share of its length. */
const bowed = (from: Point, to: Point, side: Side, share: number): Path => {
  const [sideways, bow] = [upFrom({ left: from, right: to }), outward(side) * share * distance(from, to)];
  return evenly(POINTS, (t) => step(between(from, to, t), sideways, bow * arch(t)));
};

/** From behind the neck, over the shoulder and down to its `point`. */
const leafOf = (half: Half, fold: Path, point: Point, bow = 0): Flap => {
  const { side, yoke } = half;
  const [crest, foot] = [placed(half, yoke.rim[side], FOLD.outside), placed(half, yoke.neck[side], FOOT)];
  const edge = [
    ...evenly(STANDING + 1, (t) => between(crest, foot, t)).slice(0, -1),
    ...evenly(POINTS - STANDING, (t) => pathAt(bowed(foot, point, side, bow), t)),
  ];
  return { side, fold, edge, loose: STANDING + 1 };
};

const turnedDown = (half: Half): Flap[] => {
  const { side, top, end, isOpen } = half;
  return [
    leafOf(half, bowed(top, end, side, isOpen ? 0.03 : 0.08), placed(half, end, POINT[isOpen ? "open" : "fastened"])),
  ];
};

/** Its top edge is taken for the fold, and its seam for the edge. */
const standing = (half: Half): Flap[] => {
  const { side, top, end, isOpen } = half;
  const [corner, foot] = BAND_END[isOpen ? "open" : "fastened"].map((place) => placed(half, end, place));
  return [leafOf(half, bowed(top, corner, side, 0.1), foot, 0.12)];
};

const notched = (half: Half): Flap[] => {
  const { side, figure, top, end } = half;
  const aim = placed(half, end, PAST_BUTTON);
  const gorge = step(top, direction(top, aim), GORGE.down * figure.unit);
  const [tuckedIn, point, corner] = [GORGE.tuckedIn, GORGE.collar, GORGE.lapel].map((place) =>
    placed(half, gorge, place),
  );
  return [
    leafOf(half, bowed(top, tuckedIn, side, 0), point),
    { side, fold: bowed(gorge, end, side, 0.01), edge: bowed(corner, end, side, 0.035), loose: 0 },
  ];
};

/** A collar lies in its photo as it fell. This cuts it anew, alike on both sides. `foldEnds` are on the fronts of an outer. */
export const foldCollar = (
  { anatomy, collar, tipping }: Clothing<UpperAnatomy>,
  yoke: Yoke,
  foldEnds: Span | undefined,
  { figure, fit }: Form,
): ClothPanel[] => {
  const hasLapels = anatomy.neckStyle === "lapels";
  if (!collar || yoke.finish !== "collar" || (hasLapels && !foldEnds)) return [];
  const isOpen = Boolean(foldEnds) && fit.isOpen;
  const flapsOf = hasLapels ? notched : anatomy.neckStyle === "standing" ? standing : turnedDown;
  const flaps = SIDES.flatMap((side) => {
    const top = placed({ side, figure }, yoke.rim[side], FOLD.inside);
    const end = foldEnds && (isOpen || hasLapels) ? foldEnds[side] : yoke.throat;
    return flapsOf({ side, figure, yoke, top, end, isOpen });
  });
  return sewFlaps(flaps, { texture: collar, tipping, isPatterned: anatomy.isPatterned }, figure.unit);
};
