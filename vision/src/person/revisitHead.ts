import { type Box, boxAroundPoints, clipBox, type Size } from "../geometry/box";
import { boxInMask, boxInPhoto } from "../geometry/frames";
import { distance, SIDES } from "../geometry/point";
import { lerp, smoothStep } from "../geometry/scalar";
import { cropMask, type Mask, maskFrom, reframeMask, rowOf } from "../image/mask";
import { cropRaster, type Raster, toRaster, toSharp } from "../image/raster";
import { gridFor, runDenseHead } from "../models/denseHead";
import { masksOf, type Models } from "../models/runtime";
import { anyOf, type Parse, partsBy } from "./parseParts";
import { type Part, PARTS, type Parts, type Pose } from "./person";
import { GARMENTS } from "./settleOutfit";

/** Around the eyes and the shoulders, as shares of the figure's height: room for a hat and for most long hair. */
const MARGIN = { above: 0.11, below: 0.13, beside: 0.065 };
/** Patches to the figure's height. The whole figure is read with 56. */
const DENSITY = 98;
/** A bust takes about 1,000. This bounds the time where the pose is far larger than the figure that was read. */
const MOST_PATCHES = 1400;
/** Only the whole figure tells these apart, so the close-up only says whether a pixel is any of them. */
const WORN: Part[] = [...GARMENTS, "neckwear", "belt", "bag"];
/** The close-up's odds are multiplied by the whole reading's, to this power. Set on the tuning photos. */
const WHOLE_POWER = 0.3;
/** Added to the whole reading's odds. The close-up finds cloth easily, since false hair or skin keeps a scrap of it. */
const DOUBT = { worn: 0.3, other: 0.0003 };
/** In the masks' pixels: the border over which a close-up fades out. */
const BORDER = 14;
/** A share of the figure's height: how far from the knuckles a phone reaches. */
const PHONE_REACH = 0.13;

export const insideBorder = ({ width, height }: Size, x: number, y: number): number =>
  smoothStep(0, BORDER, Math.min(x, y, width - 1 - x, height - 1 - y));

const bustOf = ({ eye, shoulder }: Pose, tall: number): Box => {
  const joints = SIDES.flatMap((side) => [eye[side], shoulder[side]]);
  const { left, top, width, height } = boxAroundPoints(joints);
  return {
    left: left - MARGIN.beside * tall,
    top: top - MARGIN.above * tall,
    width: width + 2 * MARGIN.beside * tall,
    height: height + (MARGIN.above + MARGIN.below) * tall,
  };
};

/** Moves the `whole` reading, where that is `allowed`, to what it and the `close` one make likeliest together. */
export const weighIn = (whole: Parts, close: Parts, allowed: Mask): void => {
  const [background, covering] = [whole.background.data, whole.head.data];
  // From this close a wall or a poster can pass for cloth, and a headscarf for a hood.
  const say = maskFrom(
    allowed,
    (at) => allowed.data[at] * smoothStep(0.8, 0.4, background[at]) * smoothStep(0.4, 0.1, covering[at]),
  ).data;
  const oddsOf = (before: Mask, now: Mask, doubt: number): Mask =>
    maskFrom(now, (at) => say[at] && now.data[at] * (before.data[at] + doubt) ** WHOLE_POWER);
  const worn = anyOf(whole, WORN);
  const wornOdds = oddsOf(worn, anyOf(close, WORN), DOUBT.worn).data;
  const shareOfWorn = ({ data }: Mask): Mask =>
    maskFrom(worn, (at) => data[at] && (wornOdds[at] * data[at]) / worn.data[at]);
  const odds = partsBy((part) =>
    WORN.includes(part) ? shareOfWorn(whole[part]) : oddsOf(whole[part], close[part], DOUBT.other),
  );
  const totals = anyOf(odds, PARTS).data;
  for (const part of PARTS) {
    const [{ data }, own] = [whole[part], odds[part].data];
    for (let at = 0; at < data.length; at++) if (totals[at]) data[at] = lerp(data[at], own[at] / totals[at], say[at]);
  }
};

/**
 * Reads the head and shoulders once more with the network that was trained on close-ups, which settles the borders of
 * hair, skin and cloth. The view is mirrored, so that the backbone's patches fall elsewhere.
 */
export const revisitHead = async (
  models: Models,
  photo: Raster,
  { box, pose, parts, armShare }: Parse & { box: Box; pose: Pose },
): Promise<void> => {
  const view = clipBox(bustOf(pose, box.height), photo);
  const window = clipBox(boxInMask(view, armShare, box), armShare);
  if (Math.min(window.width, window.height) < 2 * BORDER) return;

  const mirrored = await toRaster(toSharp(cropRaster(photo, view)).flop());
  const grid = gridFor(view, Math.min(view.width * view.height * (DENSITY / box.height) ** 2, MOST_PATCHES));
  const seen = masksOf((await runDenseHead(models, "closeUp", mirrored, grid)).parts);
  const frame = boxInPhoto(window, armShare, box);
  const backwards = { ...view, left: view.left + view.width, width: -view.width };
  const close = partsBy((_, at) => reframeMask(seen[at], backwards, frame, window));

  const [whole, isArm] = [partsBy((part) => cropMask(parts[part], window)), cropMask(armShare, window)];
  const isByHand = (x: number, y: number): boolean => {
    const { left, top } = boxInPhoto({ ...window, left: x, top: y }, window, frame);
    return SIDES.some((side) => distance(pose.knuckle[side], { x: left, y: top }) < PHONE_REACH * box.height);
  };
  // A hand has a close-up of its own, which keeps a phone whole.
  const allowed = maskFrom(window, (at, x, y) =>
    isArm.data[at] > 0.3 && isByHand(x, y) ? 0 : insideBorder(window, x, y),
  );
  weighIn(whole, close, allowed);
  for (const part of PARTS) {
    for (let y = 0; y < window.height; y++) rowOf(parts[part], window.top + y).set(rowOf(whole[part], y), window.left);
  }
};
