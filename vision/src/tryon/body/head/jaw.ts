import {
  across,
  bothSides,
  direction,
  dot,
  outward,
  type Point,
  type Side,
  type Sides,
  step,
  subtract,
} from "../../../geometry/point";
import { lerp, mean } from "../../../geometry/scalar";
import { middleOf, type Span } from "../../../geometry/strip";
import { chinOf } from "../figure";
import type { Framed } from "../frame";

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
export const [RISES, TRACED] = [[0.19, 0.25, 0.33], 0.13];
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
export const jawAt = (
  { chin, brow, cheeks }: Jaw,
  side: Side,
  height: number,
  { reach, rise } = cheeks[side],
): Point => {
  const down = direction(brow, chin);
  return step(step(chin, down, -height), across(down), outward(side) * reach * Math.sqrt(1 - (1 - height / rise) ** 2));
};

/** Across the face, about level with the mouth. */
export const cheeksOf = ({ jaw, unit }: Head): Span => bothSides((side) => jawAt(jaw, side, TRACED * unit));

/** How far across the picture the head is. The pose's ears alone can be well off it. */
export const middleOfHead = (head: Head & Pick<Framed, "pose">): number =>
  mean([head.pose.ear, cheeksOf(head)].map((span) => middleOf(span).x));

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
