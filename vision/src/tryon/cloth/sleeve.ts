import { byRow } from "../../geometry/byRow";
import { headingAt, pathLength } from "../../geometry/path";
import { bothSides, direction, distance, dot, outward, type Side, subtract } from "../../geometry/point";
import { bell, clamp, evenly, lerp, offCentre, smoothStep, toAndFro } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import {
  heightAbove,
  middleOf,
  outwardShare,
  type Patch,
  patchOf,
  spanAt,
  type Strip,
  widthOf,
} from "../../geometry/strip";
import { ARM_LENGTH } from "../body/arms/armPose";
import { type ArmPart, armParts, fannedUntil } from "../body/arms/armShape";
import type { ClothPanel, Form } from "./draped";
import { sleeveFolds } from "./folds";
import { elbowLift, hangSleeve, type SleeveSetting, TO_ARMPIT } from "./sleeveTube";
import { limbTurn, skyLight, wrap } from "./wrap";

/** The light on the upper arm and the forearm of a folded arm: the one lies behind the other. */
const FOLDED_LIGHT = [0.92, 1.1];
/** The share of it that is lost under the elbow. */
const ELBOW_SHADE = 0.3;
/** As a share of the arm's length: how much higher a short sleeve ends outside the arm than inside. */
const HEM_SLANT = 0.03;
/** The share of the arm over which a sleeve melts into the cloth that it overlaps. */
const SEAM_BLEND = 0.02;
const SEAM_SHADE = 0.12;
/** How far the inside of a sleeve turns away. Were it as dark as its shadow on the body, the two would melt together. */
const INNER_TURN = 0.85;
/** The stitching above the end of a sleeve: how far up the arm it lies, and in units how deep. */
const STITCHING = { short: 0.035, long: 0.085, depth: 0.004 };
/** The share of a sleeve's folds that lie above the gathers at its cuff. A tailored one has no others. */
const UNGATHERED = 0.78;
/** As a share of the arm's length: the way over the shoulder from a sleeve's seam. */
const OVER_SHOULDER = 0.17;
/** The share of the arm over which folds deepen, as the shoulder holds the cloth smooth. */
const SMOOTH_HEAD = 0.26;
/** The least reach on a lifted arm. A shorter sleeve would fold into its armhole and bare the shoulder. */
const LIFTED_REACH = 0.3;
/** A long sleeve comes to rest on the heel of the hand, and hides where that joins the arm. */
const OVER_WRIST = 1.02;

/** An arm's rows fan out from the armhole. This lays the cloth's grain square across them, so a pattern is not sheared. */
const grainOf = ([{ shape, to }]: ArmPart[], side: Side, { texture, reach, isPatterned }: SleeveSetting): Patch => {
  const { width, height } = texture.raster;
  const fanned = fannedUntil(to);
  const [root, square] = [patchOf(shape), spanAt(shape, fanned / to)];
  const rootShare = (fanned + OVER_SHOULDER) / (reach + OVER_SHOULDER);
  const rootLength = pathLength(evenly(12, (v) => spanAt(shape, (v * fanned) / to)[side]));
  const inward = direction(square[side], middleOf(square));
  return (u, t) => {
    const fromEdge = 1 - outwardShare(side, u);
    if (t > fanned)
      return { x: fromEdge * width, y: lerp(rootShare, 1, clamp((t - fanned) / (reach - fanned))) * height };
    const point = root(u, t / to);
    // A stripe down the outside of a plain sleeve goes on over the shoulder.
    const aside = isPatterned ? toAndFro(dot(subtract(point, square[side]), inward) / widthOf(square)) : fromEdge;
    return { x: aside * width, y: rootShare * (1 - heightAbove(square, point) / rootLength) * height };
  };
};

export const drapeSleeve = (asCut: SleeveSetting, side: Side, form: Form): ClothPanel[] => {
  const outerReach = Math.max(asCut.reach, LIFTED_REACH * elbowLift(form.figure.arms[side]));
  const setting = { ...asCut, reach: outerReach < 1 ? Math.max(outerReach, TO_ARMPIT) : OVER_WRIST };
  const { texture, armhole, reach, isTailored, softness, seed } = setting;
  const { unit, levels } = form.figure;
  const tube = hangSleeve(setting, side, form);
  const parts = armParts(tube, side, armhole, reach, (t) => seriesAt(tube.radii, t));
  const grain = grainOf(parts, side, setting);
  const down = headingAt(tube.axis, 0.25);
  const folds = sleeveFolds(clamp(1 - dot(down, headingAt(tube.axis, 0.75))), seed + 5 * outward(side));
  const outwardAt = (u: number): number => offCentre(u) * outward(side);
  const stitchedAt = reach - (isTailored ? 0 : STITCHING[reach < 1 ? "short" : "long"]);
  const creased = isTailored ? UNGATHERED : 1;
  const outside = (outerReach + OVER_SHOULDER - HEM_SLANT) / (reach + OVER_SHOULDER);
  const slanted = (shape: Strip): Strip =>
    evenly(shape.length, (v, row) => ({ ...shape[row], [side]: spanAt(shape, v * outside)[side] }));
  return parts.map(({ shape, from, to }, part) => {
    const light = parts.length > 1 ? FOLDED_LIGHT[part] : 1;
    const along = (v: number): number => lerp(from, to, v);
    const target = reach < 0.5 ? wrap(slanted(shape), [0, 0.09]) : wrap(shape, [0, 0.13]);
    const spacing = 0.04 * (to - from) * ARM_LENGTH * unit;
    // Where rows crowd together, inside an elbow or on an arm that points at the camera, folds of full depth would be cliffs.
    const roomAt = byRow((v) => {
      const [above, below] = [v - 0.02, v + 0.02].map((row) => spanAt(shape, row));
      const { left, right } = bothSides((edge) => distance(above[edge], below[edge]));
      // A folded elbow pulls the cloth smooth.
      const slack = parts.length > 1 ? lerp(0.15, 0.7, smoothStep(0.02, 0.2, Math.abs(along(v) - 0.5))) : 1;
      return (u) => slack * clamp(lerp(left, right, u) / Math.max(spacing, (left + right) / 2));
    });
    return {
      texture,
      source: (u, v) => grain(u, along(v)),
      target,
      // At the seam it goes on round the shoulder, and only below the armpit becomes a tube of its own.
      turn: (u, v) =>
        lerp(
          outward(side) * (0.58 - 0.2 * outwardAt(u)),
          limbTurn(u) * (outwardAt(u) < 0 ? INNER_TURN : 1),
          smoothStep(0, 0.2, along(v)),
        ),
      relief: (u, v) =>
        unit *
          softness *
          roomAt(u, v) *
          smoothStep(0, SMOOTH_HEAD, along(v)) *
          folds(outwardAt(u), creased * along(v)) -
        unit * STITCHING.depth * Math.max(0.5, reach) * bell(along(v), stitchedAt, 0.008),
      opacity: (_u, v) => smoothStep(0, SEAM_BLEND, along(v)),
      exposure: byRow((v) => {
        const [left, right] = [0, 1].map((u) => skyLight((target(u, v).y - levels.shoulder) / unit));
        const seam = 1 - SEAM_SHADE * bell(along(v), SEAM_BLEND, 0.6 * SEAM_BLEND);
        const underElbow = parts.length > 1 ? 1 - ELBOW_SHADE * bell(along(v), part ? from : to, 0.13) : 1;
        return (u) => light * underElbow * seam * lerp(left, right, u);
      }),
    };
  });
};
