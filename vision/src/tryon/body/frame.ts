import { type Box, clipBox, padBox, scaleSize, type Size } from "../../geometry/box";
import { boxInMask, boxInPhoto } from "../../geometry/frames";
import { pathLength } from "../../geometry/path";
import { bothSides, SIDES } from "../../geometry/point";
import { clamp, mean } from "../../geometry/scalar";
import { spanDistance, widthOf } from "../../geometry/strip";
import { type Area, areaIn, emptyArea } from "../../image/area";
import { boundsOf, createMask, type Mask, sampleMask } from "../../image/mask";
import { FIGURE, figureOf } from "../../person/parseParts";
import { type Landmark, type Part, type Person, type Pose } from "../../person/person";

const LOOK_HEIGHT = 1024;
const LOOK_ASPECT = 2 / 3;
/** In figure heights: room for a hat above, and some floor below. */
const HEADROOM = 0.085;
const FOOTROOM = 0.055;
/** In units, on an adult of middling build. */
const LEG_LENGTH = 1.5;
const SHOULDER_WIDTH = 0.64;

/** `arms` is the skin of arms and hands, and `whole` all of the person. */
export type BodyParts = Record<Exclude<Part, "background"> | "arms" | "whole", Area>;

export type PartName = keyof BodyParts;

export const mapParts = <From, To>(parts: Record<PartName, From>, convert: (part: From) => To): Record<PartName, To> =>
  Object.fromEntries(Object.entries(parts).map(([name, part]) => [name, convert(part)])) as Record<PartName, To>;

/** A person in the pixels of a standard look, which shows the `crop` of their photo. */
export type Framed = { crop: Box; size: Size; pose: Pose; unit: number; parts: BodyParts; missed: Area };

/** Three measures, since a low camera lengthens the legs and a turn narrows the shoulders. */
const unitOf = (pose: Pose): number => {
  const legs = mean(SIDES.map((side) => pathLength([pose.hip[side], pose.knee[side], pose.ankle[side]])));
  const torso = spanDistance(pose.shoulder, pose.hip);
  return 0.6 * torso + (0.2 * legs) / LEG_LENGTH + (0.2 * widthOf(pose.shoulder)) / SHOULDER_WIDTH;
};

const chooseCrop = (figure: Box, photo: Size): Box => {
  const wanted = figure.height * (1 + HEADROOM + FOOTROOM);
  const height = Math.min(photo.height, Math.max(wanted, (1.1 * figure.width) / LOOK_ASPECT));
  const width = Math.min(photo.width, Math.max(height * LOOK_ASPECT, figure.width));
  const left = clamp(figure.left + (figure.width - width) / 2, 0, photo.width - width);
  const top = clamp(figure.top - HEADROOM * figure.height - (height - wanted) / 2, 0, photo.height - height);
  return clipBox({ left, top, width, height }, photo);
};

export const framePerson = ({ box, parts, arms, pose, missed }: Person, photo: Size): Framed => {
  const whole = figureOf(parts);
  const bounds = boundsOf(whole);
  const crop = chooseCrop(bounds ? boxInPhoto(bounds, whole, box) : box, photo);
  const zoom = LOOK_HEIGHT / crop.height;
  const size = scaleSize(crop, zoom);

  const frameMask = (mask: Mask, over = box): Area => {
    const [stepX, stepY] = [over.width / mask.width, over.height / mask.height];
    const held = boundsOf(mask, 0.02);
    if (!held) return emptyArea(size);
    const framed = createMask(size);
    const within = clipBox(boxInMask(boxInPhoto(clipBox(padBox(held, 1), mask), mask, over), size, crop), size);
    for (let y = within.top; y < within.top + within.height; y++) {
      const row = (crop.top + (y + 0.5) / zoom - over.top) / stepY;
      for (let x = within.left; x < within.left + within.width; x++)
        framed.data[y * size.width + x] = sampleMask(mask, (crop.left + (x + 0.5) / zoom - over.left) / stepX, row);
    }
    return areaIn(framed, within);
  };
  const frameLandmark = ({ x, y, visibility }: Landmark): Landmark => ({
    x: (x - crop.left) * zoom,
    y: (y - crop.top) * zoom,
    visibility,
  });

  const { nose, ...joints } = pose;
  const framedJoints = Object.entries(joints).map(([name, joint]) => [
    name,
    bothSides((side) => frameLandmark(joint[side])),
  ]);
  const framedParts = FIGURE.map((part) => [part, frameMask(parts[part])]);
  return {
    crop,
    size,
    pose: { ...Object.fromEntries(framedJoints), nose: frameLandmark(nose) },
    unit: unitOf(pose) * zoom,
    parts: { ...Object.fromEntries(framedParts), arms: frameMask(arms), whole: frameMask(whole) },
    missed: frameMask(missed.mask, missed.box),
  };
};
