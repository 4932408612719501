import { wholeOf } from "../../geometry/box";
import { headingAt, pathAt } from "../../geometry/path";
import {
  across,
  between,
  distance,
  dot,
  type Point,
  scale,
  type Side,
  SIDES,
  step,
  subtract,
} from "../../geometry/point";
import { clamp, lerp, median, offCentre, smoothStep } from "../../geometry/scalar";
import { boxPatch, widthOf } from "../../geometry/strip";
import { where } from "../../image/area";
import { depthInside, grow } from "../../image/distance";
import { alphaOf, maskFrom } from "../../image/mask";
import { colourAt, luminance } from "../../image/raster";
import { limbSpanAt } from "../body/figure";
import { fadeLayer, type Layer, opacityAt } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Panel } from "../draw/panel";
import type { Scene } from "../scene";
import { paintHand } from "../wearer/swatch";
import { centimetreOf, paint, type PutOn } from "./prop";
import { centreOf, lengthwise, pointsOf } from "./silhouette";
import { findSwatch } from "./swatch";

/** In centimetres. */
const WATCH_CASE = 3.8;
const GLOVE_CUFF = 2;
const HAND_LENGTH = 23;

/** The dial, which is its thickest part, with as much of the strap as reaches round the wrist. */
export const putOnWatch: PutOn = ({ mask, cutOut }, scene, { worn }) => {
  const arm = scene.figure.arms.right;
  const belowCuff = clamp(Math.max(...worn.map(({ sleeveReach }) => sleeveReach)) + 0.04, 0.96, 1.02);
  const wrist = limbSpanAt(arm, belowCuff);
  const size = WATCH_CASE * centimetreOf(scene);
  const points = pointsOf(mask);
  const along = lengthwise(points);
  const depths = depthInside(mask).data;
  const deepest = depths.reduce((most, depth) => Math.max(most, depth));
  const dial = centreOf(pointsOf(maskFrom(mask, (index) => Number(depths[index] >= 0.9 * deepest))));
  const caseWidth = 2.2 * deepest;
  const panel: Panel = {
    source: (u, v) =>
      step(step(dial, along, ((u - 0.5) * caseWidth * widthOf(wrist)) / size), across(along), (0.5 - v) * caseWidth),
    target: (u, v) =>
      step(between(wrist.left, wrist.right, lerp(-0.08, 1.08, u)), headingAt(arm.axis, 0.97), (v - 0.5) * size),
    turn: (u) => 0.7 * offCentre(u),
  };
  return { placed: [{ depth: "arms", layer: paint(panel, cutOut, scene), shadow: { strength: 0.4, lift: 0.008 } }] };
};

/** A hand as the look shows it. */
const handOf = (side: Side, scene: Scene): Layer => {
  const { axis, isHandPainted } = scene.figure.arms[side];
  if (isHandPainted) return paintHand(side, scene);
  const [wrist, heading, cm] = [pathAt(axis, 1), headingAt(axis, 0.97), centimetreOf(scene)];
  const hand = where(grow(scene.parts.arms, 0.4 * cm), (x, y) =>
    distance({ x, y }, wrist) < HAND_LENGTH * cm
      ? smoothStep(-1, 1, dot(subtract({ x, y }, wrist), heading) + GLOVE_CUFF * cm)
      : 0,
  );
  return lift(hand, scene);
};

/** The hands keep their outline and their light, and take the gloves' material. */
export const putOnGloves: PutOn = ({ mask, filled }, scene) => {
  const placed = SIDES.map((side) => {
    const hand = handOf(side, scene);
    const lightAt = (point: Point): number => luminance(...colourAt(hand, point));
    const usualLight = median([1, ...pointsOf(alphaOf(hand)).map(lightAt)]);
    const panel: Panel = {
      source: boxPatch(findSwatch(mask)),
      target: (u, v) => scale(boxPatch(hand)(u, v), 1 / scene.zoom),
      exposure: (u, v) => clamp(lightAt(boxPatch(wholeOf(hand))(u, v)) / (usualLight + 1), 0.5, 1.2),
    };
    const layer = fadeLayer(paint(panel, filled, scene), (x, y) => smoothStep(0, 0.3, opacityAt(hand, { x, y })));
    return { depth: "arms" as const, layer };
  });
  return { placed };
};
