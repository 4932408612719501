import { headingAt, march, type Path, pathAt, smoothPath } from "../../geometry/path";
import { across, type Point, scale, step } from "../../geometry/point";
import { clamp, evenly, lerp, median, smoothStep } from "../../geometry/scalar";
import { fitReadings, type Profile, profileAt, seriesAt, smoothSeries } from "../../geometry/series";
import { isInside, type Mask } from "../../image/mask";
import type { Limb } from "./figure";

export const SAMPLES = 41;
/** Against the rest of its limb, no stretch of skin is fuller than this. */
const MERGED = 1.22;

type LimbMasks = { skin: Mask; whole: Mask };
type Section = { shift: number; ratio: number; isBare: boolean };

/** Where the mask starts and ends across the limb, if it is about as wide as a limb there. */
export const crossSection = (
  mask: Mask,
  centre: Point,
  normal: Point,
  radius: number,
): Omit<Section, "isBare"> | null => {
  const holds = isInside(mask);
  const start = [0, 0.4, -0.4, 0.8, -0.8]
    .map((share) => share * radius)
    .find((shift) => holds(centre.x + normal.x * shift, centre.y + normal.y * shift));
  if (start === undefined) return null;
  const [back, forth] = [-1, 1].map((way) => march(step(centre, normal, start), scale(normal, way), 4 * radius, holds));
  const ratio = (back + forth) / 2 / radius;
  return ratio > 0.62 && ratio < 1.55 ? { shift: start + (forth - back) / 2, ratio } : null;
};

/** Bare skin gives the true width. Clothes only give the middle, and a width to stay under. */
export const fitLimb = (bones: Path, expected: number[], { skin, whole }: LimbMasks): Limb => {
  const normals = evenly(SAMPLES, (t) => across(headingAt(bones, t)));
  const found = evenly(SAMPLES, (t, at): Section | null => {
    if (t < 0.18) return null;
    const bare = crossSection(skin, bones[at], normals[at], expected[at]);
    // Skin that lies well off the bone belongs to the other limb, or is a tan bag.
    if (bare && Math.abs(bare.shift) < expected[at]) return { ...bare, ratio: Math.max(bare.ratio, 0.8), isBare: true };
    const clothed = crossSection(whole, bones[at], normals[at], expected[at]);
    return (
      clothed && {
        shift: clamp(clothed.shift, -0.5 * expected[at], 0.5 * expected[at]),
        ratio: clamp(0.96 * clothed.ratio, 0.95, 1.08),
        isBare: false,
      }
    );
  });
  // Where two bare limbs cross, they read as one thick one.
  const bareRatios = found.flatMap((section) => (section?.isBare ? [section.ratio] : []));
  const sections = found.map((section) =>
    section?.isBare && section.ratio > MERGED * median(bareRatios) ? null : section,
  );
  const fit = (field: "shift" | "ratio", fallback: number): number[] =>
    fitReadings(
      sections.map((section) => section && { value: section[field], weight: section.isBare ? 1 : 0.03 }),
      3,
      fallback,
    );
  // Bones are straight: away from bare skin only the middle joint moves, however the old clothes billowed.
  const traced = fit("shift", 0);
  const jointShifts = [0, seriesAt(traced, 0.5), 0];
  const bareness = fitReadings(
    sections.map((section) => ({ value: Number(section?.isBare ?? 0), weight: section?.isBare ? 6 : 1 })),
    4,
    0,
  );
  const shifts = evenly(SAMPLES, (t, at) => lerp(seriesAt(jointShifts, t), traced[at], bareness[at]));
  const ratios = fit("ratio", bareRatios.length > 6 ? lerp(1, median(bareRatios), 0.7) : 1);
  // The root stays where the trunk expects it.
  const freedom = evenly(SAMPLES, (t) => smoothStep(0, 0.22, t));
  // A slim wrist says little of the upper arm.
  const ratioAt = (at: number): number =>
    at < SAMPLES / 2
      ? lerp(Math.max(ratios[at], 0.97), ratios[at], Math.max(bareness[at], ((2 * at) / SAMPLES) ** 3))
      : ratios[at];
  const axis = bones.map((point, at) => step(point, normals[at], shifts[at] * freedom[at]));
  const firstBare = axis.findIndex(({ x, y }) => isInside(skin)(x, y));
  return {
    axis,
    realFrom: firstBare < 0 ? 1 : firstBare / (SAMPLES - 1),
    radii: expected.map((radius, at) => radius * lerp(1, ratioAt(at), freedom[at])),
  };
};

/** The middle joint is rounded over `rounding` samples. */
export const boneLine = (joints: Path, rounding = 2.2): Point[] =>
  smoothPath(
    evenly(SAMPLES, (t) => pathAt(joints, t)),
    rounding,
  );

export const radiiOf = (profile: Profile, size: (t: number) => number): number[] =>
  smoothSeries(
    evenly(SAMPLES, (t) => profileAt(profile, t) * size(t)),
    1.6,
  );
