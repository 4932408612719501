import type { Size } from "../geometry/box";
import { between, distance, SIDES } from "../geometry/point";
import { Refusal } from "../refusal";
import type { Person, Pose } from "./person";

/** Lengths here are shares of the trunk's, from the shoulders to the hips. Angles are in degrees. */
const SIDE_ON = { shoulderSpan: 0.36, turn: 55, backTurn: 110 };
const SEATED = { kneeDrop: 0.35, doubtfulKneeDrop: 0.55, thighLift: 50 };

const trunkLength = ({ shoulder, hip }: Pose): number =>
  distance(between(shoulder.left, shoulder.right), between(hip.left, hip.right));

const isCutOff = ({ pose }: Person, photo: Size): boolean =>
  Math.min(pose.ankle.left.y, pose.ankle.right.y) > photo.height ||
  Math.min(pose.eye.left.y, pose.eye.right.y) < 0 ||
  pose.shoulder.left.x < 0 ||
  pose.shoulder.right.x > photo.width;

const isSeated = ({ pose, stance }: Person): boolean => {
  const kneeDrop = Math.max(...SIDES.map((side) => pose.knee[side].y - pose.hip[side].y)) / trunkLength(pose);
  return kneeDrop < (stance.thighLift > SEATED.thighLift ? SEATED.doubtfulKneeDrop : SEATED.kneeDrop);
};

const isSideOn = ({ pose, stance }: Person): boolean => {
  const shoulderSpan = distance(pose.shoulder.left, pose.shoulder.right) / trunkLength(pose);
  return stance.turn > (shoulderSpan < SIDE_ON.shoulderSpan ? SIDE_ON.turn : SIDE_ON.backTurn);
};

/** Refuses a photo of someone who cannot be dressed. */
export const checkBodyPhoto = (person: Person, photo: Size): void => {
  if (isCutOff(person, photo)) throw new Refusal("personCutOff");
  if (isSeated(person)) throw new Refusal("personSeated");
  if (isSideOn(person)) throw new Refusal("personSideOn");
};
