import type { GarmentFacts } from "@penderie/core";
import { marchTo } from "../geometry/path";
import { bothSides, direction, distance, DOWN, otherSide, SIDES, step } from "../geometry/point";
import { mean } from "../geometry/scalar";
import { middleOf, type Span, spanDistance, widthOf } from "../geometry/strip";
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
const USUAL_ARMHOLE = 0.38;
/** As a share of the chest's width: a longer line from the neck to an armhole is the seam of a shoulder. */
const BROADEST_PEAK = 0.2;
/** As a share of the chest's width: a piece with a narrower top hangs from the neck. */
const WIDEST_HALTER = 0.56;
/** Against the other: an armhole that is read as shallower than this was misread. */
const LEAST_OF_TWIN = 0.55;
/** As shares of the chest's width: how far a low back may open below the armpits, and the cloth that is left under it. */
const LOW_BACK = { deepest: 0.6, margin: 0.08 };

/** An armpit that is under a sleeve, or misread, can only be guessed, so it goes about as far below its shoulder as the other. */
const levelled = (cloth: Cloth, shoulder: Span, armpit: Span): Span => {
  const depths = bothSides((side) => distance(shoulder[side], armpit[side]));
  const believed = SIDES.filter((side) => depths[side] >= LEAST_OF_TWIN * depths[otherSide(side)]);
  const depth = mean(believed.map((side) => depths[side]));
  return bothSides((side) =>
    believed.includes(side) && cloth.outline.includes(armpit[side])
      ? armpit[side]
      : snap(cloth, step(shoulder[side], direction(shoulder[side], armpit[side]), depth), 0),
  );
};

/** The line between the armpits is worn across the chest, so it moves down until it lies on cloth. */
const onCloth = (cloth: Cloth, armpit: Span): Span => {
  const chest = widthOf(armpit);
  const gap = marchTo(middleOf(armpit), DOWN, chest, cloth.covers);
  if (gap < (LOW_BACK.margin * chest) / 2 || gap > LOW_BACK.deepest * chest) return armpit;
  return bothSides((side) => snap(cloth, step(armpit[side], DOWN, gap + LOW_BACK.margin * chest), 0));
};

const isShallow = (shoulder: Span, armpit: Span): boolean =>
  spanDistance(shoulder, armpit) < SHALLOWEST_ARMHOLE * widthOf(armpit);

/** An armhole that is only a slit in a straight side is read as too shallow for an arm. */
const deepened = (cloth: Cloth, shoulder: Span, armpit: Span): Span =>
  isShallow(shoulder, armpit)
    ? bothSides((side) => snap(cloth, { x: armpit[side].x, y: shoulder[side].y + USUAL_ARMHOLE * widthOf(armpit) }, 0))
    : armpit;

export const findUpper = async (models: Models, cloth: Cloth, facts: GarmentFacts): Promise<UpperAnatomy> => {
  const hasSleeves = facts.sleeveLength !== "sleeveless";
  const whole = await readParts(models, cloth.raster, wholeFrame(cloth.mask));
  const chest = widthOf(whole.landmarks.armpit);
  const seen = (name: keyof typeof REACH): Span =>
    bothSides((side) => snap(cloth, whole.landmarks[name][side], REACH[name] * chest));
  const tips = seen("shoulder");
  const underArms = onCloth(cloth, levelled(cloth, tips, seen("armpit")));
  // A piece that was moved from the skirts has no sleeves on file either way.
  const hasShoulders =
    (hasSleeves && facts.sleeveLength !== null) ||
    widthOf(tips) < WIDEST_HALTER * chest ||
    widthOf(tips) - widthOf(whole.landmarks.neck) > 2 * BROADEST_PEAK * chest;
  const [shoulder, armpit, hem] = stacked(
    [tips, hasShoulders ? deepened(cloth, tips, underArms) : underArms, seen("hem")],
    cloth.mask,
  );
  const body = { shoulder, armpit, hem };
  return {
    shape: "upper",
    ...body,
    ...(await findNeckline(models, cloth, whole, body)),
    ...(hasSleeves ? findSleeves(cloth, whole, body, facts) : noSleeves(cloth)),
    isStrapless: !hasShoulders && isShallow(shoulder, armpit),
    ...(await whole.design()),
    trousers: null,
  };
};
