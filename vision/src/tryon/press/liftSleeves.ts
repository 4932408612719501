import type { UpperAnatomy } from "../../anatomy/anatomy";
import { across, direction, dot, type Point, scale, subtract } from "../../geometry/point";
import { middleOf, widthOf } from "../../geometry/strip";
import { without } from "../../image/area";
import { blur } from "../../image/blur";
import { grow, shrink } from "../../image/distance";
import { alphaOf, areaOf, type Mask, maskFrom } from "../../image/mask";
import { type Raster, resizeRaster } from "../../image/raster";
import { spreadOpaque } from "../../image/spread";
import { inpaint } from "../../inpaint/inpaint";
import { type Slide, slideMask, slideRaster } from "./slide";
import { layOver, sidesAt } from "./torso";

/** As shares of the chest's width: how far any sleeve at rest may overlap the body, and how far its shadow falls. */
const USUAL_OVERLAP = 0.06;
const SHADOW = 0.035;
/** As a share of the chest's width: what is recovered fades into the rest over about this. */
const FEATHER = 0.01;
/** As a share of the chest's width squared: less sleeve than this on the body is only a doubtful edge. */
const LEAST_COVERED = 0.012;

/** For each pixel of the sleeve mask, how deep it lies between the side seams, the shoulders and the hem. */
const depthInBody = ({ shoulder, armpit, hem, sleeveMask }: UpperAnatomy, zoom: number): Mask => {
  const edges = [
    [armpit.left, hem.left],
    [hem.left, hem.right],
    [hem.right, armpit.right],
    [shoulder.right, shoulder.left],
  ].map(([from, to]): [Point, Point] => [scale(from, zoom), across(direction(from, to))]);
  return maskFrom(sleeveMask, (_, x, y) =>
    edges.reduce((depth, [from, inward]) => Math.min(depth, dot(subtract({ x, y }, from), inward)), Infinity),
  );
};

/** Swaps the garment's left and right. */
const mirrorOf =
  (anatomy: UpperAnatomy, { width }: Raster): Slide =>
  (y) => {
    const middle = middleOf(sidesAt(anatomy, y)).x;
    return [0, width].map((x) => [x, 2 * middle - x]);
  };

/**
 * Recovers the body where a sleeve was folded across it: from the other half where that shows, and otherwise with
 * patches of the rest. Null when no sleeve was.
 */
export const liftSleeves = async (
  sticker: Raster,
  anatomy: UpperAnatomy,
): Promise<{ raster: Raster; sleeveMask: Mask } | null> => {
  const { sleeveMask, insideMask } = anatomy;
  const zoom = sleeveMask.width / sticker.width;
  const chest = zoom * widthOf(anatomy.armpit);
  const depth = depthInBody(anatomy, zoom).data;
  const deeperThan = (least: number, { data }: Mask): Mask =>
    maskFrom(sleeveMask, (index) => (depth[index] > least * chest ? data[index] : 0));
  if (areaOf(deeperThan(USUAL_OVERLAP, sleeveMask)) <= LEAST_COVERED * chest ** 2) return null;

  const small = await resizeRaster(sticker, sleeveMask);
  const [sound, shaded] = [shrink(alphaOf(small), 2), grow(sleeveMask, SHADOW * chest)];
  const hole = blur(deeperThan(-SHADOW, shaded), FEATHER * chest);
  const unfit = maskFrom(hole, (index) => Math.max(shaded.data[index], insideMask.data[index], 1 - sound.data[index]));
  const patches = await resizeRaster(inpaint(spreadOpaque(small, sound), hole, unfit), sticker);

  const mirror = mirrorOf(anatomy, sticker);
  const seen = maskFrom(unfit, (index) => 1 - unfit.data[index]);
  const seenOpposite = blur(shrink(slideMask(seen, mirror, sticker), FEATHER * chest), FEATHER * chest);
  return {
    raster: layOver(sticker, layOver(patches, slideRaster(sticker, mirror), seenOpposite), hole),
    sleeveMask: without(sleeveMask, deeperThan(0, shaded)),
  };
};
