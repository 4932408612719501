import { across, bothSides, direction, type Point, type Side, SIDES, step } from "../../../geometry/point";
import { bestOf, clamp, evenly, lerp, mean, offCentre } from "../../../geometry/scalar";
import { logLevel } from "../../../image/hue";
import { sampleMask } from "../../../image/mask";
import { luminanceAt, type Raster } from "../../../image/raster";
import type { Framed } from "../frame";
import { type Jaw, jawAt, posedJaw, RISES, TRACED } from "./jaw";

/** In units from where the pose has them: how far the chin is sought up, down and aside, and a cheek to either side. */
const SOUGHT = { up: 0.022, down: 0.065, aside: 0.035, cheek: 0.06 };
/** The evidence that it costs to stray that far, and that a wider face gains: a smile's crease is an edge too. */
const [STRAYING, WIDENING] = [0.12, 0.07];
/** In pixels to each side, and as a log ratio of light: how wide and how strong a plain edge is. */
const EDGE = { reach: 2, contrast: 0.2 };
/** The evidence in the end of the skin: little at the chin, where it may be a collar below it, and much at the ear. */
const SKIN_ENDS = [0, 1.15] as const;

const best = <Fit>(rivals: { fit: Fit; score: number }[]) => bestOf(rivals, ({ score }) => score);

/** The pose misses a jaw by up to a finger's breadth, so it is fitted to where the skin ends or turns into shade. */
export const traceJaw = (view: Raster, person: Pick<Framed, "pose" | "unit" | "parts">): Jaw => {
  const [{ pose, parts, unit }, posed] = [person, posedJaw(person)];
  const evidenceAt = (point: Point, towardEar: number): number => {
    const out = direction(pose.nose, point);
    const [inner, outer] = [step(point, out, -EDGE.reach), step(point, out, EDGE.reach)];
    const skinAt = (pixels: number): number =>
      sampleMask(parts.skin, point.x + pixels * out.x, point.y + pixels * out.y);
    const [nearFace, onFace, goesOn] = [skinAt(-5 * EDGE.reach), skinAt(-EDGE.reach), skinAt(2 * EDGE.reach)];
    const darkening = (logLevel(luminanceAt(view, inner)) - logLevel(luminanceAt(view, outer))) / EDGE.contrast;
    // It gets lighter past a beard, but also past the jaw's own shadow.
    const edge = Math.max(clamp(darkening), 0.5 * clamp(-darkening));
    return 0.4 * nearFace + onFace ** 2 * (0.25 + lerp(lerp(...SKIN_ENDS, towardEar) + 0.35 * edge, edge, goesOn));
  };
  const fitFrom = (aside: number, lower: number) => {
    const down = direction(posed.brow, posed.chin);
    const [brow, chin] = [posed.brow, step(posed.chin, down, lower * unit)].map((point) =>
      step(point, across(down), aside * SOUGHT.aside * unit),
    );
    const moved = { ...posed, chin, brow };
    const fitCheek = (side: Side, wider: number, rise: number) => {
      const fit = {
        reach: Math.max(EDGE.reach, posed.cheeks[side].reach + wider * SOUGHT.cheek * unit),
        rise: rise * unit,
      };
      const evidence = evenly(10, (t) => evidenceAt(jawAt(moved, side, t * t * TRACED * unit, fit), t));
      return { fit, score: mean(evidence) + 1.5 * WIDENING * wider - 2 * STRAYING * wider ** 2 };
    };
    const cheeks = bothSides((side) =>
      best(RISES.flatMap((rise) => evenly(15, (t) => fitCheek(side, lerp(-1.6, 1, t), rise)))),
    );
    const longer = lower / (lower < 0 ? SOUGHT.up : SOUGHT.down);
    return {
      fit: { chin, brow, cheeks: bothSides((side) => cheeks[side].fit) },
      score: mean(SIDES.map((side) => cheeks[side].score)) + WIDENING * longer - STRAYING * (aside ** 2 + longer ** 2),
    };
  };
  return best(evenly(5, (u) => evenly(10, (v) => fitFrom(offCentre(u), lerp(-SOUGHT.up, SOUGHT.down, v)))).flat()).fit;
};
