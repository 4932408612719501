import { headingAt } from "../../../geometry/path";
import { across, between, step } from "../../../geometry/point";
import { clamp, lerp, offCentre } from "../../../geometry/scalar";
import { widthOf } from "../../../geometry/strip";
import { depthInside } from "../../../image/distance";
import { maskFrom } from "../../../image/mask";
import { limbSpanAt } from "../../body/figure";
import type { Panel } from "../../draw/panel";
import { centimetreOf, paint, type PutOn } from "../prop";
import { centreOf, lengthwise, pointsOf } from "../silhouette";

/** In centimetres. */
const WATCH_CASE = 3.8;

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
