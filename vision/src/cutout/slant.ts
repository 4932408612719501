import { lengthOf } from "../geometry/box";
import type { Point } from "../geometry/point";
import { mean } from "../geometry/scalar";
import { isOpaqueAt, type Raster } from "../image/raster";

/** The outline is sampled this many times along its length. */
const SAMPLES = 56;
/** In degrees: a piece that leans less than `least` looks straight, and is compared at its best within `straight`. */
const LEAN = { straight: 3, least: 6, most: 45 };
/** In degrees: the axis is first looked for in steps of this size. */
const COARSE_STEP = 3;
/** A folded sleeve suggests a false axis, so a slant must mirror this much more of the piece, and of what was left. */
const LEAST_GAIN = { whole: 0.025, rest: 0.35 };
/** A squarish piece is symmetrical about its diagonal too, but standing on a corner it needs more room than this. */
const MOST_GROWTH = 1.06;

/** `lopsided` is the share of the piece without a mirror image, and `room` the area of the box around it. */
type Pose = { degrees: number; lopsided: number; room: number };

const clothPoints = (piece: Raster): Point[] => {
  const step = lengthOf(piece) / SAMPLES;
  const points = [];
  for (let y = step / 2; y < piece.height; y += step) {
    for (let x = step / 2; x < piece.width; x += step) if (isOpaqueAt(piece, x, y)) points.push({ x, y });
  }
  return points;
};

/** The piece may also lie on its side, so it is mirrored both ways. */
const poseAt = (piece: Raster, points: Point[], centre: Point, degrees: number): Pose => {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  let [left, right, top, bottom, mirroredAcross, mirroredDown] = [0, 0, 0, 0, 0, 0];
  for (const { x, y } of points) {
    const across = (x - centre.x) * cos + (y - centre.y) * sin;
    const down = (y - centre.y) * cos - (x - centre.x) * sin;
    if (isOpaqueAt(piece, x - 2 * across * cos, y - 2 * across * sin)) mirroredAcross++;
    if (isOpaqueAt(piece, x + 2 * down * sin, y - 2 * down * cos)) mirroredDown++;
    left = Math.min(left, across);
    right = Math.max(right, across);
    top = Math.min(top, down);
    bottom = Math.max(bottom, down);
  }
  const lopsided = 1 - Math.max(mirroredAcross, mirroredDown) / points.length;
  return { degrees, lopsided, room: (right - left) * (bottom - top) };
};

const evenest = (poses: Pose[]): Pose => poses.reduce((best, pose) => (pose.lopsided < best.lopsided ? pose : best));

/** How many degrees clockwise a piece's axis of symmetry leans; 0 when it is straight or has no clear axis. */
export const slantOf = (piece: Raster): number => {
  const points = clothPoints(piece);
  if (points.length < SAMPLES) return 0;
  const centre = { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
  const posesWithin = (reach: number, of: number, step = 1): Pose[] =>
    Array.from({ length: (2 * reach) / step + 1 }, (_, at) => poseAt(piece, points, centre, of - reach + at * step));
  const straight = evenest(posesWithin(LEAN.straight, 0));
  const mostRoom = MOST_GROWTH * poseAt(piece, points, centre, 0).room;
  const fits = ({ room }: Pose): boolean => room <= mostRoom;
  const roughly = evenest(posesWithin(LEAN.most, 0, COARSE_STEP).filter(fits));
  const best = evenest(posesWithin(COARSE_STEP - 1, roughly.degrees).filter(fits));
  const isClear = straight.lopsided - best.lopsided > Math.max(LEAST_GAIN.whole, LEAST_GAIN.rest * straight.lopsided);
  return isClear && Math.abs(best.degrees) >= LEAN.least ? best.degrees : 0;
};
