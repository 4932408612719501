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
  step,
  subtract,
} from "../../../geometry/point";
import { clamp, median, offCentre } from "../../../geometry/scalar";
import { middleOf, widthOf } from "../../../geometry/strip";
import { isInside } from "../../../image/mask";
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
const FOREHEAD = 4;
const EARS_TO_EYES = 8.5;
const RADIUS = { shaved: 7.9, underHat: 8.4, thickHair: 9.2 };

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

export const measureSkull = (scene: Scene): Skull => {
  const { pose } = scene.figure;
  const [eyes, mouth] = [middleOf(pose.eye), middleOf(pose.mouth)];
  const cm = median([widthOf(pose.ear) / EAR_TO_EAR, distance(eyes, mouth) / EYES_TO_MOUTH, centimetreOf(scene)]);
  const level = direction(between(pose.eye.left, pose.ear.left, 0.3), between(pose.eye.right, pose.ear.right, 0.3));
  // In a face that is turned aside, a nod shows in the line from the eyes to the mouth.
  const right = direction(scale(level, -1), across(direction(eyes, mouth)));
  const up = across(right);

  const betweenEars = step(eyes, right, dot(subtract(middleOf(pose.ear), eyes), right));
  const reach = bothSides((side) => {
    const walked = march(
      step(betweenEars, up, FOREHEAD * cm),
      scale(right, outward(side)),
      11 * cm,
      isInside(scene.parts.whole),
    );
    return Math.max(walked / cm, 5);
  });
  const centre = step(betweenEars, right, ((reach.right - reach.left) / 2) * cm);
  const fromPicture = (point: Point) => ({
    aside: dot(subtract(point, centre), right) / cm,
    up: dot(subtract(point, centre), up) / cm,
  });
  const toPicture: Skull["toPicture"] = (aside, height) => step(step(centre, right, aside * cm), up, height * cm);
  const face = fromPicture(eyes).aside;
  const turn = Math.asin(clamp(face / EARS_TO_EYES, -0.7, 0.7));
  const wearsHat = isInside(scene.parts.head)(toPicture(0, 2 * FOREHEAD).x, toPicture(0, 2 * FOREHEAD).y);
  return {
    radius: clamp((reach.left + reach.right) / 2, RADIUS.shaved, wearsHat ? RADIUS.underHat : RADIUS.thickHair),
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
