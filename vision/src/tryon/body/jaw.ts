import {
  across,
  bothSides,
  direction,
  dot,
  outward,
  type Point,
  type Side,
  SIDES,
  type Sides,
  step,
  subtract,
} from "../../geometry/point";
import { clamp, evenly, indexOfLargest, lerp, mean, offCentre } from "../../geometry/scalar";
import { middleOf, type Span } from "../../geometry/strip";
import { sampleMask } from "../../image/mask";
import { luminanceAt, type Raster } from "../../image/raster";
import { chinOf } from "./figure";
import type { Framed } from "./frame";

/** A quarter of an ellipse from the chin, in pixels: how far it reaches aside, and how far up it does so. */
type Cheek = { reach: number; rise: number };

/** The outline of the lower face. `brow` is level with the eyes, straight above the chin as the head is held. */
export type Jaw = { chin: Point; brow: Point; cheeks: Sides<Cheek> };

type Head = { jaw: Jaw; unit: number };

/** The share of the pose's tilt of the face that is believed. */
const TILT = 0.6;
/** In units: most cheeks lie this far outside the pose's ear, and at least this far outside its eye and this far apart. */
const [PAST_EAR, PAST_EYE, FACE_WIDTH] = [0.03, 0.07, 0.3];
/** In units: how far a square, a usual and a pointed jaw rise, and how much of that is traced. */
const [RISES, TRACED] = [[0.19, 0.25, 0.33], 0.13];
/** In units from where the pose has them: how far the chin is sought up, down and aside, and a cheek to either side. */
const SOUGHT = { up: 0.022, down: 0.065, aside: 0.035, cheek: 0.06 };
/** The evidence that it costs to stray that far, and that a wider face gains: a smile's crease is an edge too. */
const [STRAYING, WIDENING] = [0.12, 0.07];
/** In pixels to each side, and as a log ratio of light: how wide and how strong a plain edge is. */
const EDGE = { reach: 2, contrast: 0.2 };
/** The evidence in the end of the skin: little at the chin, where it may be a collar below it, and much at the ear. */
const SKIN_ENDS = [0, 1.15] as const;
/** In units below the eyes: where the jaw ends. */
const EAR_LOBE = 0.1;

export const posedJaw = ({ pose, unit }: Pick<Framed, "pose" | "unit">): Jaw => {
  const [eyes, chin] = [middleOf(pose.eye), chinOf(pose)];
  const brow = { x: lerp(chin.x, eyes.x, TILT), y: eyes.y };
  const reaches = bothSides((side) => {
    const [ear, eye] = [pose.ear, pose.eye].map(
      (pair) => outward(side) * dot(subtract(pair[side], chin), across(direction(brow, chin))),
    );
    return Math.max(ear + PAST_EAR * unit, Math.max(0, eye) + PAST_EYE * unit);
  });
  const lacking = Math.max(0, FACE_WIDTH * unit - reaches.left - reaches.right);
  return { chin, brow, cheeks: bothSides((side) => ({ reach: reaches[side] + lacking / 2, rise: RISES[1] * unit })) };
};

/** Where one side of the jaw is so many pixels higher than the chin. */
const jawAt = ({ chin, brow, cheeks }: Jaw, side: Side, height: number, { reach, rise } = cheeks[side]): Point => {
  const down = direction(brow, chin);
  return step(step(chin, down, -height), across(down), outward(side) * reach * Math.sqrt(1 - (1 - height / rise) ** 2));
};

/** Across the face, about level with the mouth. */
export const cheeksOf = ({ jaw, unit }: Head): Span => bothSides((side) => jawAt(jaw, side, TRACED * unit));

const best = <Fit>(rivals: { fit: Fit; score: number }[]) => rivals[indexOfLargest(rivals.map(({ score }) => score))];

/** The pose misses a jaw by up to a finger's breadth, so it is fitted to where the skin ends or turns into shade. */
export const traceJaw = (view: Raster, person: Pick<Framed, "pose" | "unit" | "parts">): Jaw => {
  const [{ pose, parts, unit }, posed] = [person, posedJaw(person)];
  const evidenceAt = (point: Point, towardEar: number): number => {
    const out = direction(pose.nose, point);
    const [inner, outer] = [step(point, out, -EDGE.reach), step(point, out, EDGE.reach)];
    const skinAt = (pixels: number): number =>
      sampleMask(parts.skin, point.x + pixels * out.x, point.y + pixels * out.y);
    const [nearFace, onFace, goesOn] = [skinAt(-5 * EDGE.reach), skinAt(-EDGE.reach), skinAt(2 * EDGE.reach)];
    const darkening = Math.log((luminanceAt(view, inner) + 8) / (luminanceAt(view, outer) + 8)) / EDGE.contrast;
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

/** About how many units a point lies outside the lower face. */
export const outsideJawOf = ({ jaw: { chin, brow, cheeks }, unit }: Head): ((point: Point) => number) => {
  const down = direction(brow, chin);
  return (point) => {
    const aside = dot(subtract(point, chin), across(down));
    const { reach, rise } = cheeks[aside < 0 ? "left" : "right"];
    const [u, v] = [aside / reach, Math.max(1, dot(subtract(point, chin), down) + rise) / rise];
    const radii = Math.sqrt(u * u + v * v);
    return ((radii - 1) * radii) / Math.sqrt((u / reach) ** 2 + (v / rise) ** 2) / unit;
  };
};

/** How many units a point lies below the line of the jaw, which runs on level from each ear lobe. */
export const belowJawOf = (head: Head): ((point: Point) => number) => {
  const [outside, { chin, brow }] = [outsideJawOf(head), head.jaw];
  const down = direction(brow, chin);
  return (point) => Math.min(outside(point), dot(subtract(point, brow), down) / head.unit - EAR_LOBE);
};
