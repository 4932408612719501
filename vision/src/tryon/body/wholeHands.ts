import { across, direction, type Side, type Sides, step } from "../../geometry/point";
import { lerp, smoothStep } from "../../geometry/scalar";
import { boxBlur } from "../../image/blur";
import { type Mask, sampleMask } from "../../image/mask";
import { colourAt, createRaster, type Raster, type Rgb } from "../../image/raster";
import { extractFeatures, type Models } from "../../models/runtime";
import type { Framed } from "./frame";

// As in training/skin/whole_hand.py.
const [SIDE, WRIST_ROW, PIXELS_PER_UNIT] = [112, 32, 200];
const BACKDROP: Rgb = [40, 80, 160];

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

/** How likely each hand is to show from wrist to fingertips, with none of it in a pocket, a cuff or a bag. */
export const judgeHands = async (models: Models, view: Raster, person: Framed): Promise<Sides<number>> => {
  // The labels that it learnt from do not part the fingers.
  const mittens = boxBlur(person.parts.arms, 2);
  const judge = async (side: Side): Promise<number> => {
    const picture = closeUp(view, mittens, person, side);
    const { whole } = await models.run("wholeHand", await extractFeatures(models, picture, picture));
    return Number(whole.data[0]);
  };
  return { left: await judge("left"), right: await judge("right") };
};
