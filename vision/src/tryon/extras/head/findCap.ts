import type { Point } from "../../../geometry/point";
import { arch, bestOf, clamp, evenly, extentOf, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Patch, patchOf, smoothStrip } from "../../../geometry/strip";
import { alphaOf, type Mask } from "../../../image/mask";
import { pointsIn } from "../../../image/shapes";
import { findEdge } from "../findEdge";
import { lowerEdge, rowSpans } from "../silhouette";
import { crownSpot, visorSpot } from "./capForm";
import type { HatPhoto } from "./levelHat";
import { type HeadSpot, turnedBy } from "./skull";

/** Where in its photo each place on a cap is, by the same measures as in capForm.ts. */
export type CapPhoto = { crown: (bearing: number, v: number) => Point; visor: Patch };

/** Spots all over a cap with a flat visor, and one with a bent visor. */
const FORMS = [0.15, 0.8].map((bend) => ({
  bend,
  spots: evenly(25, (u) => evenly(7, (v) => [crownSpot(2 * Math.PI * u, v ** 2, bend), visorSpot(u, v, bend)])).flat(2),
}));
/** In radians: the ways that a cap may be turned, and the camera tilted down, in any other photo. */
const ANGLES = [-0.3, 0.3, -0.6, 0.6, -0.9, 0.9, -1.2, 1.2, -1.5, 1.5].flatMap((turn) =>
  [0, 0.2, 0.4, 0.6].flatMap((tilt) => FORMS.map((form) => ({ turn, tilt, ...form }))),
);
/** In radians from the camera: further round, the crown is too foreshortened to use. */
const IN_SIGHT = 1.35;
/** In radians: the front panel is read as if turned no further than this, so that its badge stays whole. */
const FRONT_PANEL = 0.8;
/** How far down its photo the visor is sewn on, seen from the cap's own level and from above. */
const SEAM = { level: 0.76, steep: 0.69 };
const SOUNDINGS = 16;
/** As a share of the photo: its rim has some of the table's colour. */
const RIM = 0.03;

/** From the front or above, its rows curve as its hem does, and the visor begins where the colour changes. */
export const findCapHeadOn = ({ mask, sketch, toPhoto }: HatPhoto): CapPhoto => {
  const outline = patchOf(smoothStrip(rowSpans(mask), 7));
  const hem = lowerEdge(mask, 0.15 * mask.width, 0.85 * mask.width);
  const steepness = smoothStep(0.9, 1.2, mask.height / mask.width);
  const [sides, middle] = [lerp(1, 0.87, steepness), lerp(hem(0.5) / mask.height, 1, steepness)];
  const bowed: Patch = (u, v) => toPhoto(outline(lerp(0.05, 0.95, u), v * lerp(sides, middle, arch(u))));
  const seam = findEdge(sketch, bowed, lerp(SEAM.level, SEAM.steep, steepness), 0.08).at;
  return {
    crown: (bearing, v) => bowed(0.5 + 0.5 * Math.sin(bearing), lerp(lerp(0.03, 0.14, steepness), seam, v ** 1.3)),
    visor: (u, v) => bowed(lerp(u, lerp(0.1, 0.9, u), v), lerp(seam, 0.98, v)),
  };
};

/** How high and how low some points reach, in each of a few columns. */
const soundOutline = (points: Point[], { width }: Mask): number[] => {
  const columns = evenly(SOUNDINGS, (): number[] => []);
  for (const { x, y } of points) columns[Math.floor(clamp(x / width, 0, 0.999) * SOUNDINGS)].push(y);
  return columns.flatMap((heights) => (heights.length ? extentOf(heights) : [0, 0]));
};

/** Shows the cap's form from an angle, stretched to fill the photo. */
const cameraAt = (
  { turn, tilt, spots }: (typeof ANGLES)[number],
  { width, height }: Mask,
): ((spot: HeadSpot) => Point) => {
  const turned = turnedBy(turn, tilt);
  const seen = spots.map(turned);
  const [[left, right], [bottom, top]] = [extentOf(seen.map(({ aside }) => aside)), extentOf(seen.map(({ up }) => up))];
  return (spot) => {
    const { aside, up } = turned(spot);
    return {
      x: width * lerp(RIM, 1 - RIM, (aside - left) / (right - left)),
      y: height * lerp(RIM, 1 - RIM, (top - up) / (top - bottom)),
    };
  };
};

/** From aside, its angle is the one that best explains its outline. */
export const findCapByOutline = ({ sketch }: HatPhoto): CapPhoto => {
  const mask = alphaOf(sketch);
  const outline = soundOutline(pointsIn(mask), mask);
  const angle = bestOf(ANGLES, (angle) =>
    soundOutline(angle.spots.map(cameraAt(angle, mask)), mask).reduce(
      (sum, y, at) => sum - Math.abs(y - outline[at]),
      0,
    ),
  );
  const [camera, turn] = [cameraAt(angle, mask), clamp(angle.turn, -FRONT_PANEL, FRONT_PANEL)];
  return {
    crown: (bearing, v) => {
      const fromCamera = clamp(bearing + turn, -IN_SIGHT, IN_SIGHT);
      // What is out of sight has the colour of the top, or a badge would be smeared round the side.
      const isSeen = smoothStep(0.15, 0, Math.sign(turn) * (bearing + turn - fromCamera));
      return camera(crownSpot(fromCamera - angle.turn, lerp(0.1, 0.97, v * isSeen), angle.bend));
    },
    visor: (u, v) =>
      camera(
        visorSpot(
          0.5 - 0.16 * angle.turn + lerp(0.4, 0.2, Math.abs(angle.turn)) * offCentre(u),
          lerp(0.2, 0.85, v),
          angle.bend,
        ),
      ),
  };
};
