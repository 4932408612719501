import { type Box, type Size, wholeOf } from "../geometry/box";
import { between, distance, SIDES } from "../geometry/point";
import { areaOf, cropMask } from "../image/mask";
import { Refusal } from "../refusal";
import type { Parts, Person, Pose } from "./person";

// Lengths here are shares of the trunk's, from the shoulders to the hips. Angles are in degrees.

/** Shoulders span about 0.65 from the front. A three-quarter stance is turned by 30 to 45, or else spans over 0.44. */
const SIDE_ON = [
  { turn: 40, shoulderSpan: 0.39 },
  { turn: 48, shoulderSpan: 0.44 },
  { turn: 65, shoulderSpan: Infinity },
];
/** Of someone who stands or walks, one knee is 0.6 or more below the hip, and its thigh is lifted by 15 at most. */
const SEATED = [
  { kneeDrop: 0.35, thighLift: 0 },
  { kneeDrop: 0.55, thighLift: 25 },
  { kneeDrop: 0.75, thighLift: 45 },
];

/** No train reaches this far below the ankles. */
const TRAIN = 2;
/** The visibility of a joint that the pose model made up. */
const UNSEEN = 0.05;

const trunkLength = ({ shoulder, hip }: Pose): number =>
  distance(between(shoulder.left, shoulder.right), between(hip.left, hip.right));

/** The pose model squeezes a whole body into a photo of legs, so the head's absence is read from the clothes. */
const isHeadless = ({ top, outer, dress, bottom }: Parts): boolean => {
  const firstRow = { ...wholeOf(top), height: 1 };
  return [top, outer, dress, bottom].some((cloth) => areaOf(cropMask(cloth, firstRow)) > 0.1 * top.width);
};

/** It squeezes one into the chest of a portrait too. */
const isLegless = (pose: Pose, figure: Box): boolean =>
  SIDES.every((side) => pose.ankle[side].visibility < UNSEEN) &&
  SIDES.some((side) => figure.top + figure.height > pose.ankle[side].y + TRAIN * trunkLength(pose));

const isCutOff = ({ pose, parts, box }: Person, photo: Size): boolean =>
  isHeadless(parts) ||
  isLegless(pose, box) ||
  Math.min(pose.ankle.left.y, pose.ankle.right.y) > photo.height ||
  Math.min(pose.eye.left.y, pose.eye.right.y) < 0 ||
  pose.shoulder.left.x < 0 ||
  pose.shoulder.right.x > photo.width;

const isSeated = ({ pose, stance }: Person): boolean => {
  const kneeDrop = Math.max(...SIDES.map((side) => pose.knee[side].y - pose.hip[side].y)) / trunkLength(pose);
  return SEATED.some((limit) => kneeDrop < limit.kneeDrop && stance.thighLift >= limit.thighLift);
};

const isSideOn = ({ pose, stance }: Person): boolean => {
  const shoulderSpan = distance(pose.shoulder.left, pose.shoulder.right) / trunkLength(pose);
  return SIDE_ON.some((limit) => stance.turn > limit.turn && shoulderSpan < limit.shoulderSpan);
};

/** Refuses a photo of someone who cannot be dressed. */
export const checkBodyPhoto = (person: Person, photo: Size): void => {
  if (isCutOff(person, photo)) throw new Refusal("personCutOff");
  if (isSeated(person)) throw new Refusal("personSeated");
  if (isSideOn(person)) throw new Refusal("personSideOn");
};
