import { type Box, boxAround, clipBox, type Size } from "../geometry/box";
import { boxInMask, boxInPhoto } from "../geometry/frames";
import { distance, SIDES } from "../geometry/point";
import { lerp, smoothStep } from "../geometry/scalar";
import { cropMask, type Mask, maskFrom, reframeMask, rowOf } from "../image/mask";
import { cropRaster, type Raster, toRaster, toSharp } from "../image/raster";
import { gridFor, runDenseHead } from "../models/denseHead";
import { masksOf, type Models } from "../models/runtime";
import { squareAround } from "./blazePose";
import { anyOf, type Parse, partsBy } from "./parseParts";
import { type Part, PARTS, type Parts, type Pose } from "./person";
import { GARMENTS } from "./settleOutfit";

type CloseUp = {
  joints: Exclude<keyof Pose, "nose">[];
  /** Around the joints, as shares of the figure's height. */
  margin: { above: number; below: number; beside: number };
  /** Patches to the figure's height. The whole figure is read with 56. */
  density: number;
  /** Parts that only the whole figure tells apart, as a top from a dress, or sheer tights from dark skin. */
  alike: Part[];
  /** Parts that it may find where the whole figure showed none. False hair or skin would keep a scrap of old cloth. */
  findable: Part[];
};

export const BUST: CloseUp = {
  joints: ["eye", "shoulder"],
  margin: { above: 0.11, below: 0.13, beside: 0.065 },
  density: 98,
  alike: [...GARMENTS, "neckwear"],
  findable: [...GARMENTS, "neckwear"],
};
export const FEET: CloseUp = {
  joints: ["ankle", "heel", "toe"],
  margin: { above: 0.11, below: 0.08, beside: 0.08 },
  density: 88,
  alike: [...GARMENTS, "skin"],
  findable: [],
};

/** The close-up's odds are multiplied by the whole reading's, with `doubt` added, to this power. Set on tuning photos. */
const WHOLE_READING = { power: 0.35, doubt: 0.0003, doubtIfFindable: 0.3 };
/** In the masks' pixels: the border over which a close-up fades out. */
const BORDER = 14;
/** A share of the figure's height: how far from the knuckles a phone reaches. */
const PHONE_REACH = 0.11;

export const insideBorder = ({ width, height }: Size, x: number, y: number): number =>
  smoothStep(0, BORDER, Math.min(x, y, width - 1 - x, height - 1 - y));

/** Moves the `whole` reading, by as much as `say`, to what it and the `close` one make likeliest together. */
export const weighIn = (whole: Parts, close: Parts, say: Mask, { alike, findable }: CloseUp): void => {
  const [wholeAlike, closeAlike] = [anyOf(whole, alike), anyOf(close, alike)];
  const odds = partsBy((part) => {
    const own = whole[part];
    const [before, now] = alike.includes(part) ? [wholeAlike, closeAlike] : [own, close[part]];
    const doubt = findable.includes(part) ? WHOLE_READING.doubtIfFindable : WHOLE_READING.doubt;
    return maskFrom(say, (at) => {
      const share = own.data[at] && own.data[at] / before.data[at];
      return say.data[at] && share * now.data[at] * (before.data[at] + doubt) ** WHOLE_READING.power;
    });
  });
  const totals = anyOf(odds, PARTS).data;
  for (const part of PARTS) {
    const [{ data }, own] = [whole[part], odds[part].data];
    for (let at = 0; at < data.length; at++) {
      if (totals[at] > 0) data[at] = lerp(data[at], own[at] / totals[at], say.data[at]);
    }
  }
};

/**
 * Reads some of the person once more, with the head that was trained on close-ups, and mends their parts. The view is
 * mirrored, so that the backbone's patches fall elsewhere and it makes other mistakes.
 */
export const lookCloser = async (
  models: Models,
  photo: Raster,
  { box, pose, parts, armShare }: Parse & { box: Box; pose: Pose },
  closeUp: CloseUp,
): Promise<void> => {
  const { joints, margin, density } = closeUp;
  const span = joints.flatMap((joint) => SIDES.map((side) => squareAround(pose[joint][side], 0))).reduce(boxAround);
  const view = clipBox(
    {
      left: span.left - margin.beside * box.height,
      top: span.top - margin.above * box.height,
      width: span.width + 2 * margin.beside * box.height,
      height: span.height + (margin.above + margin.below) * box.height,
    },
    photo,
  );
  const window = clipBox(boxInMask(view, armShare, box), armShare);
  if (Math.min(window.width, window.height) < 2 * BORDER) return;

  const mirrored = await toRaster(toSharp(cropRaster(photo, view)).flop());
  const grid = gridFor(view, view.width * view.height * (density / box.height) ** 2);
  const seen = masksOf((await runDenseHead(models, "closeUp", mirrored, grid)).parts);
  const frame = boxInPhoto(window, armShare, box);
  const backwards = { ...view, left: view.left + view.width, width: -view.width };
  const close = partsBy((_, at) => reframeMask(seen[at], backwards, frame, window));

  const [whole, isArm] = [partsBy((part) => cropMask(parts[part], window)), cropMask(armShare, window)];
  const isByHand = (x: number, y: number): boolean => {
    const { left, top } = boxInPhoto({ ...window, left: x, top: y }, window, frame);
    return SIDES.some((side) => distance(pose.knuckle[side], { x: left, y: top }) < PHONE_REACH * box.height);
  };
  const say = maskFrom(window, (at, x, y) => {
    const hand = isArm.data[at] > 0.5 && isByHand(x, y) ? whole.skin.data[at] : 0;
    // From this close a plain wall can pass for cloth, and so can a phone or a headscarf.
    const kept = smoothStep(0.1, 0.4, hand + whole.head.data[at]);
    return insideBorder(window, x, y) * smoothStep(0.99, 0.9, whole.background.data[at]) * (1 - kept);
  });
  weighIn(whole, close, say, closeUp);
  for (const part of PARTS) {
    for (let y = 0; y < window.height; y++) rowOf(parts[part], window.top + y).set(rowOf(whole[part], y), window.left);
  }
};
