import { bothSides, direction, distance, SIDES, step } from "../geometry/point";
import { mean } from "../geometry/scalar";
import { middleOf, type Span, widthOf } from "../geometry/strip";
import type { Models } from "../models/runtime";
import type { UpperAnatomy } from "./anatomy";
import { type Cloth, snap } from "./cloth";
import { wholeFrame } from "./frames";
import { findNeckline } from "./neckline";
import { stacked } from "./order";
import { readParts } from "./readParts";
import { findSleeves, noSleeves } from "./sleeves";

/** As shares of the chest's width. A landmark farther than this from the outline is under a sleeve, and stays. */
const REACH = { shoulder: 0.1, armpit: 0.03, hem: 0.05 };
/** As a share of the chest's width: whatever hangs from the shoulders has an armhole at least this deep. */
const SHALLOWEST_ARMHOLE = 0.3;

/** An armpit under a sleeve can only be guessed, so it goes as far below its shoulder as the two are on average. */
const levelled = (cloth: Cloth, shoulder: Span, armpit: Span): Span => {
  const depth = mean(SIDES.map((side) => distance(shoulder[side], armpit[side])));
  return bothSides((side) =>
    cloth.outline.includes(armpit[side])
      ? armpit[side]
      : snap(cloth, step(shoulder[side], direction(shoulder[side], armpit[side]), depth), 0),
  );
};

export const findUpper = async (models: Models, cloth: Cloth, hasSleeves: boolean): Promise<UpperAnatomy> => {
  const whole = await readParts(models, cloth.raster, wholeFrame(cloth.mask));
  const chest = widthOf(whole.landmarks.armpit);
  const seen = (name: keyof typeof REACH): Span =>
    bothSides((side) => snap(cloth, whole.landmarks[name][side], REACH[name] * chest));
  const tips = seen("shoulder");
  const [shoulder, armpit, hem] = stacked([tips, levelled(cloth, tips, seen("armpit")), seen("hem")], cloth.mask);
  const body = { shoulder, armpit, hem };
  return {
    shape: "upper",
    ...body,
    ...(await findNeckline(models, cloth, whole, body)),
    ...(hasSleeves ? findSleeves(cloth, whole, body) : noSleeves(cloth)),
    isStrapless: !hasSleeves && distance(middleOf(shoulder), middleOf(armpit)) < SHALLOWEST_ARMHOLE * chest,
    crotch: null,
    trousers: null,
  };
};
