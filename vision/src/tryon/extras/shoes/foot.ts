import { march, pathAt } from "../../../geometry/path";
import { distance, DOWN, otherSide, type Side, SIDES } from "../../../geometry/point";
import { clamp, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt, seriesAt } from "../../../geometry/series";
import { isInside } from "../../../image/mask";
import { nearerLeg } from "../../body/figure";
import { LEG_REACH } from "../../body/skinShapes";
import type { Place } from "../../draw/solid";
import type { Scene } from "../../scene";
import { centimetreOf } from "../prop";

/** A place on a shod foot, in centimetres from the floor under the ankle. */
export type Spot = { forward: number; aside: number; height: number };

/** A foot as a stack of oval slices. A bearing goes round a slice: 0 at the toe, and positive to the picture's right. */
export type Foot = {
  /** In centimetres: the height of the photo's own ankle, which an old heel may have raised. */
  ankleHeight: number;
  /** How far down the leg a height is. */
  legShareAt: (height: number) => number;
  /** The bearing at `u` across the half of the foot that faces the camera. */
  bearingAt: (u: number) => number;
  /** `ease` moves the spot outward. */
  spotAt: (bearing: number, height: number, ease?: number) => Spot;
  halfSoleAt: (forward: number) => number;
  project: (spot: Spot) => Place;
  onFloor: (forward: number, aside: number) => Place;
};

/** The form that a shoe holds a foot in. */
export type Last = {
  /** In centimetres. */
  heel: number;
  /** Its width beside a trainer's. */
  girth: number;
  /** How much wider it is toward the toe than in the middle: below 0, it is pointed. */
  flare: number;
};

/** By height, in centimetres. From LEG_FROM up, the slices are the leg's own. */
// prettier-ignore
const FRONT: Profile = [[0, 19.5], [1, 20], [2.4, 19.9], [3.3, 19.4], [4, 18.3], [4.5, 16.6], [5, 14.5], [5.8, 12.2], [6.9, 9.8], [8.2, 7.3], [9.6, 5.3], [11, 4]];
// prettier-ignore
const HALF_WIDTH: Profile = [[0, 4.9], [2.6, 4.9], [4.5, 4.4], [7, 3.7], [9, 3.4]];
/** How much narrower a foot is toward the heel than in the middle. */
const HEEL_TAPER = 0.24;
/** In centimetres forward of the ankle. */
export const HEEL = -5.6;
export const TOE = 20;
/** In centimetres above the floor. */
export const LEG_FROM = 12;

/** In radians: a foot turned further shows a side that a photo from the front or above does not have. */
const MOST_TURN = 0.75;
/** How far down the picture the floor runs for each step toward the camera. */
const FLOOR_SLOPE = { least: 0.27, most: 0.42 };
/** A foot whose ankle is within these centimetres of the nearer one's turns out by these radians, so that both show. */
const BEHIND = { reach: 10, turn: 0.7 };
/** In centimetres: toes that were turned any nearer to each other would stand in the same place. */
const TOES_APART = 15;
/** In centimetres, from knee to ankle. */
const SHIN_LENGTH = 37;
/** In centimetres. Any lower, and the painted leg would show under the sole. */
const ANKLE_HEIGHT = 8.5;
const LOWEST_ANKLE = 5.5;

/** In centimetres: how far a toe curves up from the floor. */
const TOE_SPRING = 0.8;

/** How far a spot is raised off the floor, by the toe's spring and by a heel of that height. */
const riseAt = (heel: number, forward: number): number =>
  heel * smoothStep(14, 0, forward) + TOE_SPRING * clamp((forward - 12) / (TOE - 12)) ** 2;

/** The height of the camera makes feet look smaller or larger beside the trunk, as it does the shins. */
const footCentimetreOf = (scene: Scene): number => {
  const shins = SIDES.map((side) => scene.figure.legs[side].axis).map((axis) =>
    distance(pathAt(axis, 0.5), pathAt(axis, 1)),
  );
  return clamp(Math.max(...shins) / SHIN_LENGTH, 0.93 * centimetreOf(scene), 1.08 * centimetreOf(scene));
};

/** Stands a foot where the photo's own foot meets the floor, turned the same way. */
export const standFoot = (scene: Scene, side: Side, { heel, girth, flare }: Last): Foot => {
  const { pose, legs } = scene.figure;
  const { axis, radii } = legs[side];
  const [knee, ankle, toe] = [pathAt(axis, 0.5), pathAt(axis, 1), pose.toe[side]];
  const cm = footCentimetreOf(scene);
  const seen = Math.asin(clamp((toe.x - pathAt(axis, LEG_REACH).x) / (0.8 * TOE * cm), -1, 1));
  const apart = (ankle.x - pathAt(legs[nearerLeg(scene.figure)].axis, 1).x) / cm;
  const hidden = apart && smoothStep(BEHIND.reach, BEHIND.reach / 2, Math.abs(apart));
  const toTwin = (pathAt(legs[otherSide(side)].axis, 1).x - ankle.x) / cm;
  const inward = Math.asin(clamp((Math.abs(toTwin) - TOES_APART) / (2 * TOE), -0.15, Math.sin(MOST_TURN)));
  const [least, most] = toTwin > 0 ? [-MOST_TURN, inward] : [-inward, MOST_TURN];
  const turn = clamp(lerp(seen, Math.sign(apart) * BEHIND.turn, hidden), least, most);
  const [sin, cos] = [Math.sin(turn), Math.cos(turn)];

  const aboveToe = { x: lerp(toe.x, ankle.x, 0.15), y: toe.y - 3 * cm };
  const floor = aboveToe.y + Math.max(2 * cm, march(aboveToe, DOWN, 9 * cm, isInside(scene.parts.whole)));
  const drop = Math.max((floor - ankle.y) / cm, ANKLE_HEIGHT + 2);
  const slope = clamp((drop - ANKLE_HEIGHT - heel) / (TOE * cos), FLOOR_SLOPE.least, FLOOR_SLOPE.most);
  const ground = ankle.y + Math.max(drop - slope * TOE * cos, LOWEST_ANKLE + heel) * cm;
  const legShareAt = (height: number): number =>
    clamp(1 - (0.5 * (ankle.y - ground + (height + heel) * cm)) / (ankle.y - knee.y), 0, LEG_REACH);

  const spotAt: Foot["spotAt"] = (bearing, height, ease = 0) => {
    const legRadius = seriesAt(radii, legShareAt(height)) / cm;
    const blend = (ofFoot: number, from: number): number =>
      lerp(ofFoot, legRadius, smoothStep(from, LEG_FROM, height)) + ease;
    const [front, back] = [blend(profileAt(FRONT, height), 9), -blend(-HEEL, 3)];
    const forward = lerp(back, front, (1 + Math.cos(bearing)) / 2);
    const spread = 1 + (Math.cos(bearing) > 0 ? flare : HEEL_TAPER) * Math.cos(bearing) * smoothStep(9, 3, height);
    return {
      forward,
      aside: Math.sin(bearing) * spread * blend(Math.max(legRadius, girth * profileAt(HALF_WIDTH, height)), 6),
      height,
    };
  };

  const project: Foot["project"] = ({ forward, aside, height }) => {
    const [nearness, above] = [forward * cos - aside * sin, height + riseAt(heel, forward)];
    return {
      x: pathAt(axis, legShareAt(height)).x + (forward * sin + aside * cos) * cm,
      y: ground + (slope * nearness - above) * cm,
      z: (nearness + slope * above) * cm,
    };
  };

  return {
    ankleHeight: (ground - ankle.y) / cm - heel,
    bearingAt: (u) => offCentre(u) * 0.5 * Math.PI * (1 + 0.25 * Math.abs(sin)) - Math.atan2(1.7 * sin, cos),
    legShareAt,
    spotAt,
    halfSoleAt: (forward) => spotAt(Math.acos(0.955 * offCentre(clamp((forward - HEEL) / (TOE - HEEL)))), 0).aside,
    project,
    onFloor: (forward, aside) => project({ forward, aside, height: -riseAt(heel, forward) }),
  };
};
