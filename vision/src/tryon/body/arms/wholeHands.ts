import { across, direction, distance, type Point, type Side, type Sides, step } from "../../../geometry/point";
import { lerp, smoothStep } from "../../../geometry/scalar";
import { type Area, rowsOf, where } from "../../../image/area";
import { boxBlur } from "../../../image/blur";
import { colourBetween } from "../../../image/colour";
import { type Mask, sampleMask } from "../../../image/mask";
import { colourAt, createRaster, type Raster, type Rgb } from "../../../image/raster";
import { indicesIn } from "../../../image/shapes";
import { extractFeatures, type Models } from "../../../models/runtime";
import type { Framed } from "../frame";
import { passesFor, withoutGlare } from "../skin/skinTone";
import { isElbowBare } from "./ownHands";

// As in training/skin/whole_hand.py.
const [SIDE, WRIST_ROW, PIXELS_PER_UNIT] = [112, 32, 200];
const BACKDROP: Rgb = [40, 80, 160];
/** In units: how far from its middle the tone of each is read. */
const REACH = { face: 0.2, hand: 0.13 };

/** The hand alone, with its forearm pointing down. */
const closeUp = (view: Raster, hands: Mask, { pose, unit }: Framed, side: Side): Raster => {
  const down = direction(pose.elbow[side], pose.knuckle[side]);
  const pixel = unit / PIXELS_PER_UNIT;
  const picture = createRaster({ width: SIDE, height: SIDE });
  for (let index = 0; index < SIDE * SIDE; index++) {
    const onAxis = step(pose.wrist[side], down, (Math.floor(index / SIDE) - WRIST_ROW) * pixel);
    const at = step(onAxis, across(down), ((index % SIDE) - SIDE / 2) * pixel);
    const isHand = smoothStep(0.3, 0.5, sampleMask(hands, at.x, at.y));
    const colour = colourAt(view, at).map((level, channel) => lerp(BACKDROP[channel], level, isHand));
    picture.data.set([...colour, 255], index * 4);
  }
  return picture;
};

const toneAround = (view: Raster, skin: Area, centre: Point, reach: number): Rgb | null => {
  const near = rowsOf(skin, centre.y - reach, centre.y + reach);
  const indices = indicesIn(where(near, (x, y) => Number(distance({ x, y }, centre) < reach)));
  return indices.length ? colourBetween(view, withoutGlare(view, indices), 0.35, 0.85) : null;
};

/** A glove is read as skin, and a hand in deep shade looks like one. So would a phone that is held up. */
const looksGloved = (view: Raster, { pose, parts, unit }: Framed, side: Side): boolean => {
  if (pose.knuckle[side].y < pose.elbow[side].y) return false;
  const face = toneAround(view, parts.skin, pose.nose, REACH.face * unit);
  const hand = toneAround(view, parts.arms, pose.knuckle[side], REACH.hand * unit);
  return Boolean(face && hand && !passesFor(face)(hand));
};

/** How likely each hand is to show bare from wrist to fingertips, with none of it in a pocket, a cuff or a bag. */
export const judgeHands = async (models: Models, view: Raster, person: Framed): Promise<Sides<number>> => {
  // The labels that it learnt from do not part the fingers.
  const mittens = boxBlur(person.parts.arms, 2);
  const judge = async (side: Side): Promise<number> => {
    if (!isElbowBare(person, side) && looksGloved(view, person, side)) return 0;
    const picture = closeUp(view, mittens, person, side);
    const { whole } = await models.run("wholeHand", await extractFeatures(models, picture, picture));
    return Number(whole.data[0]);
  };
  return { left: await judge("left"), right: await judge("right") };
};
