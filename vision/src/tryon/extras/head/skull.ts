import { march } from "../../../geometry/path";
import {
  across,
  between,
  bothSides,
  direction,
  distance,
  dot,
  outward,
  type Point,
  scale,
  SIDES,
  step,
  subtract,
} from "../../../geometry/point";
import { clamp, lerp, median, offCentre } from "../../../geometry/scalar";
import { middleOf, widthOf } from "../../../geometry/strip";
import { isInside, type Mask } from "../../../image/mask";
import type { Place } from "../../draw/solid";
import type { Scene } from "../../scene";
import { centimetreOf } from "../prop";

/** In centimetres from the middle of the head, level with the eyes. */
export type HeadSpot = { aside: number; up: number; forward: number };

/** The head's own frame, in centimetres. */
export type Skull = {
  /** Half its width at the forehead, with the hair pressed down. */
  radius: number;
  /** How far aside the middle of the face is, when the head is turned. */
  face: number;
  /** In radians from the face: the bearing at `u` across the half of the head that the camera sees. */
  bearingAt: (u: number) => number;
  /** Places a form that turns with the head, and is tipped forward by so many radians. */
  tiltedBy: (tilt: number) => (spot: HeadSpot) => Place;
  toPicture: (aside: number, up: number) => Point;
  fromPicture: (point: Point) => { aside: number; up: number };
};

/** In centimetres, on most adults. */
const EAR_TO_EAR = 14.4;
const EYES_TO_MOUTH = 6.8;
export const BROWS = 2.6;
const FOREHEAD = 4;
const EARS_TO_EYES = 8.5;
const RADIUS = { shaved: 7.9, underHat: 8.4, thickHair: 9.4 };
/** In centimetres: eyes that lie this far beside the ears are seen in profile. */
const IN_PROFILE = 4.5;
/** As a share of the way from the ears to the eyes: how much further forward the mouth seems to be. */
const MOUTH_FORWARD = 0.32;
/** A head is this much longer than it is wide. */
export const OVAL = 1.1;

/** Turns to the picture's right and then tips forward, in radians. */
export const turnedBy = (turn: number, tilt: number): ((spot: HeadSpot) => HeadSpot) => {
  const [sinTurn, cosTurn, sinTilt, cosTilt] = [turn, tilt].flatMap((angle) => [Math.sin(angle), Math.cos(angle)]);
  return ({ aside, up, forward }) => {
    const near = forward * cosTurn - aside * sinTurn;
    return {
      aside: aside * cosTurn + forward * sinTurn,
      up: up * cosTilt - near * sinTilt,
      forward: near * cosTilt + up * sinTilt,
    };
  };
};

/** The direction that is the head's own right in the picture. */
const rightOf = ({ eye, ear, mouth }: Scene["figure"]["pose"]): Point => {
  const eyes = middleOf(eye);
  const level = direction(between(eye.right, ear.right, 0.3), between(eye.left, ear.left, 0.3));
  // In a face that is turned aside, a nod shows in the line from the eyes to what lies under them.
  const underEyes = step(middleOf(mouth), level, MOUTH_FORWARD * dot(subtract(middleOf(ear), eyes), level));
  return direction(level, across(direction(eyes, underEyes)));
};

export const measureSkull = (scene: Scene): Skull => {
  const [{ pose }, { whole, hair, head }] = [scene.figure, scene.parts];
  const eyes = middleOf(pose.eye);
  const byFace = [widthOf(pose.ear) / EAR_TO_EAR, distance(eyes, middleOf(pose.mouth)) / EYES_TO_MOUTH];
  const cm = median([...byFace, centimetreOf(scene)]);
  const right = rightOf(pose);
  const up = across(right);

  const toEars = dot(subtract(middleOf(pose.ear), eyes), right);
  const betweenEars = step(eyes, right, toEars);
  const reach = bothSides((side) => {
    const from = step(betweenEars, up, FOREHEAD * cm);
    return Math.max(march(from, scale(right, outward(side)), 11 * cm, isInside(whole)) / cm, 5);
  });
  const holds = (part: Mask, aside: number, height: number): boolean => {
    const { x, y } = step(step(betweenEars, right, aside * cm), up, height * cm);
    return isInside(part)(x, y);
  };
  const facing = clamp(-toEars / (IN_PROFILE * cm), -1, 1);
  // Under their own hat the head is slim, unless long hair or a headscarf hangs beside the jaw.
  const isFull = [hair, head].some((part) =>
    SIDES.some((side) => holds(part, outward(side) * RADIUS.shaved, -EYES_TO_MOUTH)),
  );
  const fullest = holds(head, 0, 2 * FOREHEAD) && !isFull ? RADIUS.underHat : RADIUS.thickHair;
  const half = (reach.left + reach.right) / 2;
  const radius = clamp(half, RADIUS.shaved, fullest * lerp(1, OVAL, facing ** 2));
  // A turned head has its spare hair behind, and none before the forehead.
  const centre = step(betweenEars, right, (reach.right - half + facing * Math.max(0, half - radius)) * cm);
  const fromPicture = (point: Point) => ({
    aside: dot(subtract(point, centre), right) / cm,
    up: dot(subtract(point, centre), up) / cm,
  });
  const toPicture: Skull["toPicture"] = (aside, height) => step(step(centre, right, aside * cm), up, height * cm);
  const face = fromPicture(eyes).aside;
  const turn = Math.asin(clamp(face / EARS_TO_EYES, -0.85, 0.85));
  return {
    radius,
    face,
    bearingAt: (u) => (offCentre(u) * Math.PI) / 2 - turn,
    tiltedBy: (tilt) => {
      const turned = turnedBy(turn, tilt);
      return (spot) => {
        const seen = turned(spot);
        return { ...toPicture(seen.aside, seen.up), z: seen.forward * cm };
      };
    },
    toPicture,
    fromPicture,
  };
};
