import { type Box, clipBox, squareAround } from "../geometry/box";
import { boxInMask, boxInPhoto } from "../geometry/frames";
import type { Side } from "../geometry/point";
import { lerp, smoothStep } from "../geometry/scalar";
import { without } from "../image/area";
import { blur } from "../image/blur";
import { shrink } from "../image/distance";
import { areaOf, createMask, cropMask, type Mask, maskFrom, reframeMask } from "../image/mask";
import { cropRaster, type Raster, resizeRaster } from "../image/raster";
import type { Models } from "../models/runtime";
import { armsOf, parseParts } from "./parseParts";
import { PARTS, type Person } from "./person";
import { insideBorder } from "./revisitHead";
import { trimByColour } from "./trimByColour";

/** The side is a share of the figure's height. */
const CLOSE_UP = { side: 0.155, patches: 18 * 18 };
/** A hand that covers less of its close-up is hidden. */
const LEAST_SHARE = 0.004;
/** Trimming takes about a fifth of a hand. A close-up that keeps less than this has missed a glove. */
const LEAST_KEPT = 0.6;
/** In the masks' pixels: the rim of cloth around a hand. */
const RIM = 2;
/** In the masks' pixels: what shows between two fingers is told from this far around. */
const SURROUNDINGS = 5;

/** Gives the arms a new outline inside a window of the masks. What they lose goes to the parts that lie around them. */
export const redrawArms = ({ parts, arms }: Pick<Person, "parts" | "arms">, window: Box, after: Mask): void => {
  const before = cropMask(arms, window);
  const rests = PARTS.map((part) => {
    const own = part === "skin" ? without(cropMask(parts.skin, window), before) : cropMask(parts[part], window);
    const clearOfArms = maskFrom(window, (at) => (before.data[at] < 0.2 ? own.data[at] : 0));
    const around = blur(clearOfArms, SURROUNDINGS).data;
    return {
      data: parts[part].data,
      own: own.data,
      around: part === "background" ? around.map((share) => share + 1e-4) : around,
    };
  });
  for (let at = 0; at < after.data.length; at++) {
    const arm = after.data[at];
    const index = (window.top + Math.floor(at / window.width)) * arms.width + window.left + (at % window.width);
    let nearby = 0;
    for (const { around } of rests) nearby += around[at];
    const freed = Math.max(1e-4, before.data[at] - arm) / nearby;
    let total = 0;
    for (const { own, around } of rests) total += own[at] + freed * around[at];
    for (const { data, own, around } of rests) data[index] = ((1 - arm) * (own[at] + freed * around[at])) / total;
    parts.skin.data[index] += arm;
    arms.data[index] = arm;
  }
};

/** Reads a hand from close up, which parts its fingers and trims the rim of cloth around them. */
export const revisitHand = async (models: Models, photo: Raster, person: Person, side: Side): Promise<void> => {
  const { box, arms, pose } = person;
  const closeUp = clipBox(squareAround(pose.knuckle[side], CLOSE_UP.side * box.height), photo);
  const window = clipBox(boxInMask(closeUp, arms, box), arms);
  const before = cropMask(arms, window);
  if (areaOf(before) < LEAST_SHARE * (CLOSE_UP.side * arms.height) ** 2) return;

  const seen = armsOf(await parseParts(models, photo, closeUp, CLOSE_UP.patches));
  const { data } = reframeMask(seen, closeUp, boxInPhoto(window, arms, box), window);
  // A raised hand may hold a phone, which is easier to tell with the whole figure in view.
  const core = pose.knuckle[side].y < pose.elbow[side].y ? shrink(before, RIM) : createMask(window);
  const after = maskFrom(window, (at, x, y) => {
    // A pixel in doubt is half cloth, and what the first reading ruled out is a handle or a shadow.
    const hand = smoothStep(0.35, 1, data[at]) * smoothStep(0.05, 0.4, before.data[at]);
    return lerp(before.data[at], Math.max(hand, core.data[at]), insideBorder(window, x, y));
  });
  if (areaOf(after) < LEAST_KEPT * areaOf(before)) return;
  const view = await resizeRaster(cropRaster(photo, box), arms);
  redrawArms(person, window, trimByColour(after, cropRaster(view, window)));
};
