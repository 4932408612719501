import { type Kind, SLEEVE_LENGTHS, type SleeveLength } from "@penderie/core";
import { wholeFrame } from "../anatomy/frames";
import { readParts } from "../anatomy/readParts";
import { pathLength } from "../geometry/path";
import { SIDES } from "../geometry/point";
import { widthOf } from "../geometry/strip";
import { alphaOf, areaOf, maskFrom } from "../image/mask";
import { type Raster, toRaster, toSharp } from "../image/raster";
import type { Models } from "../models/runtime";
import { chooseFacts } from "./chooseFacts";
import type { Reading } from "./readSquare";

/** Of the larger sleeve, in widths of the chest and their square. */
type SleeveSize = { length: number; area: number };

/** Measuring costs another reading, so sleeves that are this sure are left as they are. */
const SURE = 0.85;
/** An armhole's trim has less area than this. */
const LEAST_AREA = 0.06;
const TO_THE_ELBOW: SleeveSize = { length: 1, area: 0.16 };
/** Their short sleeves often hang against the body. On other kinds, what looks so short is more often folded away. */
const OFTEN_SHORT: Kind[] = ["polo", "shirt", "blouse", "dress"];
/** What is left of the odds of a length that the size speaks against. */
const AGAINST = 0.1;

const measureSleeves = async (models: Models, sticker: Raster): Promise<SleeveSize> => {
  const cloth = alphaOf(sticker);
  const { landmarks, maskOf } = await readParts(models, sticker, wholeFrame(cloth));
  const { shoulder, outerElbow, outerCuff, armpit } = landmarks;
  const lengths = SIDES.map((side) => pathLength([shoulder[side], outerElbow[side], outerCuff[side]]));
  const areas = SIDES.map((side) => {
    const sleeve = maskOf(`${side}Sleeve`);
    return areaOf(maskFrom(cloth, (index) => cloth.data[index] * sleeve.data[index]));
  });
  const chest = widthOf(armpit);
  return { length: Math.max(...lengths) / chest, area: Math.max(...areas) / chest ** 2 };
};

/** Where the filing head doubts the sleeves, the anatomy head traces them: it finds those that hang against the body. */
export const settleSleeves = async (
  models: Models,
  sticker: Raster,
  { reading, quarterTurns }: { reading: Reading; quarterTurns: number },
): Promise<Reading> => {
  const { kind, sleeveLength } = chooseFacts(reading);
  if (!sleeveLength || reading.sleeve[SLEEVE_LENGTHS.indexOf(sleeveLength)] >= SURE) return reading;
  const { length, area } = await measureSleeves(models, await toRaster(toSharp(sticker).rotate(90 * quarterTurns)));
  const isUnlikely: Partial<Record<SleeveLength, boolean>> = {
    sleeveless: area > LEAST_AREA,
    short: length > TO_THE_ELBOW.length && area > TO_THE_ELBOW.area,
    long: length < TO_THE_ELBOW.length && area < TO_THE_ELBOW.area && OFTEN_SHORT.includes(kind),
  };
  const weighed = reading.sleeve.map((odds, place) => (isUnlikely[SLEEVE_LENGTHS[place]] ? AGAINST * odds : odds));
  const total = weighed.reduce((sum, odds) => sum + odds);
  return { ...reading, sleeve: weighed.map((odds) => odds / total) };
};
