import { headingAt, marchTo, type Path, pathAt } from "../../../geometry/path";
import { across, between, type Covers, direction, distance, type Point, step, subtract } from "../../../geometry/point";
import { clamp, evenly, median } from "../../../geometry/scalar";
import { dropSpikes, smoothSeries } from "../../../geometry/series";
import { middleOf, type Span } from "../../../geometry/strip";

/** The opening for the neck, from the two ends of its `rim` down to its `throat`. */
export type Opening = {
  rim: Span;
  throat: Point;
  /** 1 for a V, 2 for an ellipse, and more toward a square. */
  roundness: number;
};

const RAYS = 25;
const ROUNDNESS = [1, 5] as const;
/** Against the curve that fits it best: an edge that strays further was misread. */
const MOST_ASTRAY = 0.2;

const radiusAt = (angle: number, roundness: number): number =>
  (Math.abs(Math.cos(angle)) ** roundness + Math.abs(Math.sin(angle)) ** roundness) ** (-1 / roundness);

/** On the half ellipse through the rim and the throat. */
const onEllipse = ({ rim, throat }: Omit<Opening, "roundness">, angle: number): Point =>
  step(between(middleOf(rim), rim.left, Math.cos(angle)), subtract(throat, middleOf(rim)), Math.sin(angle));

/** The clean edge of an opening, from left to right. */
export const curveOf = (opening: Opening): Path =>
  evenly(RAYS, (t) =>
    between(middleOf(opening.rim), onEllipse(opening, Math.PI * t), radiusAt(Math.PI * t, opening.roundness)),
  );

/** Finds the true edge along the rays that `curveOf` uses, so that the two can be pinned together. */
export const traceEdge = (rim: Span, throat: Point, isFront: Covers): { edge: Path; roundness: number } => {
  const centre = middleOf(rim);
  const ends = evenly(RAYS, (t) => onEllipse({ rim, throat }, Math.PI * t));
  const radii = ends.map((end) => {
    const [from, length] = [between(centre, end), distance(centre, end)];
    return 0.5 + marchTo(from, direction(centre, end), length, isFront) / (length || 1);
  });
  const diagonal = median(radii.filter((_, ray) => Math.abs(Math.sin((2 * Math.PI * ray) / (RAYS - 1))) > 0.9));
  const roundness = 1 / clamp(0.5 - Math.log2(diagonal), 1 / ROUNDNESS[1], 1 / ROUNDNESS[0]);
  const fitted = evenly(RAYS, (t) => radiusAt(Math.PI * t, roundness));
  const astray = radii.map((radius, ray) => clamp(radius - fitted[ray], -MOST_ASTRAY, MOST_ASTRAY));
  const steady = smoothSeries(dropSpikes(astray, 1).with(0, 0).with(-1, 0), 1.5);
  return { roundness, edge: ends.map((end, ray) => between(centre, end, fitted[ray] + steady[ray])) };
};

/** So far into the cloth from a place on the edge of an opening. */
export const offEdge = (edge: Path, t: number, depth: number): Point =>
  step(pathAt(edge, t), across(headingAt(edge, t)), -depth);
