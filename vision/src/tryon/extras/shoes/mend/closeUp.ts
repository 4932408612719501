import { type Box, clipBox, wholeOf } from "../../../../geometry/box";
import { nearestOnSegment, pathAt } from "../../../../geometry/path";
import { otherSide, type Point, scale, type Side } from "../../../../geometry/point";
import { boxPatch } from "../../../../geometry/strip";
import { createMask, cropMask } from "../../../../image/mask";
import { colourAt, createRaster, paintPixel, type Raster } from "../../../../image/raster";
import { addGrain } from "../../../draw/develop";
import type { Layer } from "../../../draw/layer";
import { drawPanel } from "../../../draw/panel";
import type { Scene } from "../../../scene";
import { centimetreOf, type Outcome } from "../../prop";
import { type Collar, rimAt } from "./collars";

/** The photo round one collar, in the pixels of a standard look. Each array has a number for each pixel. */
export type CloseUp = Record<"shoes" | "cloth", Float32Array> & {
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
export type Mend = Pick<Outcome, "placed"> & { cutAt?: (x: number, y: number) => number };

/** In centimetres from the collar. */
const REACH = { aside: 12, above: 3, below: 13, downInstep: 22 };
/** In centimetres: what passes for skin this near the rim is the old hem's shade. */
const UNDER_RIM = 3;
/** In centimetres under the ankle: the middle of the heel. */
export const HEEL_DEPTH = 6;

const gapToFoot = (side: Side, scene: Scene): ((point: Point) => number) => {
  const { legs, pose } = scene.figure;
  const [top, ankle] = [legs[side].shodFrom, 1].map((t) => pathAt(legs[side].axis, t));
  const heel = { x: ankle.x, y: ankle.y + HEEL_DEPTH * centimetreOf(scene) };
  return (point) => Math.min(nearestOnSegment(point, top, heel).gap, nearestOnSegment(point, heel, pose.toe[side]).gap);
};

export const claimOf = (side: Side, scene: Scene): ((point: Point) => number) => {
  const [toOwn, toTwin] = [gapToFoot(side, scene), gapToFoot(otherSide(side), scene)];
  return (point) => (toTwin(point) - toOwn(point)) / centimetreOf(scene);
};

export const closeUpOf = (collar: Collar, scene: Scene): CloseUp => {
  const [{ parts, photo, zoom }, { side, middle, down }, cm] = [scene, collar, centimetreOf(scene)];
  const box = clipBox(
    {
      left: middle.x - REACH.aside * cm,
      top: middle.y - REACH.above * cm,
      width: 2 * REACH.aside * cm,
      height: (REACH.above + (collar.isOpen ? REACH.downInstep : REACH.below)) * cm,
    },
    parts.whole,
  );
  const [shoes, skin, whole] = [parts.shoes, parts.skin, parts.whole].map((part) => cropMask(part, box).data);
  const [cloth, aside, below, claim] = Array.from({ length: 4 }, () => createMask(box).data);
  const [claimAt, view] = [claimOf(side, scene), createRaster(box)];
  for (let at = 0; at < whole.length; at++) {
    const point = { x: box.left + (at % box.width) + 0.5, y: box.top + Math.floor(at / box.width) + 0.5 };
    aside[at] = ((point.x - middle.x) * down.y - (point.y - middle.y) * down.x) / cm;
    below[at] = ((point.x - middle.x) * down.x + (point.y - middle.y) * down.y) / cm;
    if (!whole[at]) continue;
    below[at] -= rimAt(collar, aside[at]);
    cloth[at] = Math.max(0, whole[at] - shoes[at] - (below[at] > UNDER_RIM && !collar.isOpen ? skin[at] : 0));
    claim[at] = claimAt(point);
    paintPixel(view, at, colourAt(photo, scale(point, zoom)), 0);
  }
  return { box, cm, view, shoes, cloth, aside, below, claim };
};

/** Lays a picture of a close-up's size in its place. */
export const drawPatch = (raster: Raster, { box }: CloseUp, scene: Scene): Layer =>
  addGrain(drawPanel({ source: boxPatch(wholeOf(box)), target: boxPatch(box) }, { raster, density: 1 }, scene), scene);
