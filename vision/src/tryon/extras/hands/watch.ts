import { across, centreOf, step } from "../../../geometry/point";
import { largestOf, offCentre } from "../../../geometry/scalar";
import { depthInside } from "../../../image/distance";
import { maskFrom } from "../../../image/mask";
import { pointsIn } from "../../../image/shapes";
import type { Panel } from "../../draw/panel";
import { centimetreOf, paint, type PutOn } from "../prop";
import { lengthwise } from "../silhouette";
import { measureWrist } from "./wrist";

/** In centimetres. */
const WATCH_CASE = 3.8;

/** The dial, which is its thickest part, with as much of the strap as reaches round the wrist. */
export const putOnWatch: PutOn = ({ mask, cutOut }, scene, { worn }) => {
  const wrist = measureWrist("right", worn, scene);
  const size = WATCH_CASE * centimetreOf(scene);
  const points = pointsIn(mask);
  const along = lengthwise(points);
  const depths = depthInside(mask).data;
  const deepest = largestOf(depths);
  const dial = centreOf(pointsIn(maskFrom(mask, (index) => Number(depths[index] >= 0.9 * deepest))));
  const caseWidth = 2.2 * deepest;
  const panel: Panel = {
    source: (u, v) =>
      step(step(dial, along, ((u - 0.5) * caseWidth * wrist.width) / size), across(along), (0.5 - v) * caseWidth),
    target: wrist.band(size),
    turn: (u) => 0.7 * offCentre(u),
  };
  return { placed: [{ depth: "arms", layer: paint(panel, cutOut, scene), shadow: { strength: 0.4, lift: 0.008 } }] };
};
