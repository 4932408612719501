import { type Box, clipBox } from "../../../../geometry/box";
import { nearestOnSegment, pathAt } from "../../../../geometry/path";
import { otherSide, type Point, type Side } from "../../../../geometry/point";
import { createMask, cropMask } from "../../../../image/mask";
import { colourAt, createRaster, paintPixel, type Raster } from "../../../../image/raster";
import type { Layer } from "../../../draw/layer";
import { centimetreOf } from "../../prop";
import { type Collar, placeBy, type Wearer } from "./collars";

/** The photo round one collar, in the pixels of a standard look. Each array has a number for each pixel. */
export type CloseUp = Record<"shoes" | "skin" | "cloth", Float32Array> & {
  box: Box;
  cm: number;
  /** Colours only: it is clear all over. */
  view: Raster;
  /** In centimetres to the right of the leg's middle. */
  aside: Float32Array;
  /** In centimetres under the collar's rim. */
  below: Float32Array;
  /** In centimetres nearer to this foot than to the other. */
  claim: Float32Array;
};

/** What is painted on a foot, and how much of its shoe is taken off at each point. */
export type Mend = { collar: Collar; patch: Layer; cutAt: (x: number, y: number) => number };

/** In centimetres from the collar. */
const REACH = { closed: { aside: 12, above: 3, below: 13 }, open: { aside: 16, above: 6, below: 22 } };
/** In centimetres: what passes for skin this near the rim is the old hem's shade. */
const UNDER_RIM = 3;
/** In centimetres under the ankle: the middle of the heel. */
export const HEEL_DEPTH = 6;

const gapToFoot = (side: Side, wearer: Wearer): ((point: Point) => number) => {
  const { legs, pose } = wearer.figure;
  const [top, ankle] = [legs[side].shodFrom, 1].map((t) => pathAt(legs[side].axis, t));
  const heel = { x: ankle.x, y: ankle.y + HEEL_DEPTH * centimetreOf(wearer) };
  return (point) => Math.min(nearestOnSegment(point, top, heel).gap, nearestOnSegment(point, heel, pose.toe[side]).gap);
};

export const claimOf = (side: Side, wearer: Wearer): ((point: Point) => number) => {
  const [toOwn, toTwin] = [gapToFoot(side, wearer), gapToFoot(otherSide(side), wearer)];
  return (point) => (toTwin(point) - toOwn(point)) / centimetreOf(wearer);
};

export const closeUpOf = (collar: Collar, wearer: Wearer): CloseUp => {
  const [{ parts, photo }, { side, middle }, cm] = [wearer, collar, centimetreOf(wearer)];
  const reach = REACH[collar.isOpen ? "open" : "closed"];
  const box = clipBox(
    {
      left: middle.x - reach.aside * cm,
      top: middle.y - reach.above * cm,
      width: 2 * reach.aside * cm,
      height: (reach.above + reach.below) * cm,
    },
    parts.whole,
  );
  const [shoes, skin, whole] = [parts.shoes, parts.skin, parts.whole].map((part) => cropMask(part, box).data);
  const [cloth, aside, below, claim] = Array.from({ length: 4 }, () => createMask(box).data);
  const [claimAt, view] = [claimOf(side, wearer), createRaster(box)];
  for (let at = 0; at < whole.length; at++) {
    const point = { x: box.left + (at % box.width) + 0.5, y: box.top + Math.floor(at / box.width) + 0.5 };
    ({ aside: aside[at], below: below[at] } = placeBy(collar, point, cm));
    if (!whole[at]) continue;
    cloth[at] = Math.max(0, whole[at] - shoes[at] - (below[at] > UNDER_RIM || collar.isOpen ? skin[at] : 0));
    claim[at] = claimAt(point);
    paintPixel(view, at, colourAt(photo, point), 0);
  }
  return { box, cm, view, shoes, skin, cloth, aside, below, claim };
};
