import { wholeOf } from "../../../geometry/box";
import { noise } from "../../../geometry/noise";
import { headingAt, pathAt, resamplePath, smoothPath } from "../../../geometry/path";
import { across, outward, type Point, type Side, step } from "../../../geometry/point";
import { arch, clamp, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { boxPatch, outwardShare, type Patch } from "../../../geometry/strip";
import type { Stacked } from "../../draw/compose";
import type { Panel } from "../../draw/panel";
import type { Scene } from "../../scene";
import { centimetreOf, paint } from "../prop";
import { findSwatch } from "../swatch";
import type { Bag } from "./measureBag";

/** The share of its height that a bag has at the edge that is turned away. */
const FAR_EDGE = 0.94;
/** The share of its light that a backpack keeps beside its wearer. */
const BEHIND_BACK = 0.6;
/** Its weight draws its handles in to this share of their width. */
const PINCHED = 0.4;

/** It fills `frame`, but the corner that is toward the body is pulled up by `tilt` of its width. */
export const paintBag = (bag: Bag, frame: Patch, side: Side, tilt: number, scene: Scene): Stacked => {
  const { prop, width, height, drop } = bag;
  // prettier-ignore
  const rows: Profile = [[0, 0], [drop / height, bag.bodyTop], [1, 1]];
  const panel: Panel = {
    source: (u, v) => boxPatch(wholeOf(prop.mask))(u, profileAt(rows, v)),
    target: (u, v) => {
      const pinch = bag.style === "handbag" ? lerp(PINCHED, 1, clamp((v * height) / drop)) : 1;
      const upright = frame(lerp(bag.grip, u, pinch), v * lerp(1, FAR_EDGE, outwardShare(side, u)));
      return step(upright, { x: (0.5 - v) * height, y: (u - 0.5) * width }, tilt * outward(side));
    },
    turn: (u) => 0.2 * outward(side) + 0.6 * offCentre(u),
    exposure: (u, v) =>
      lerp(0.96, 0.72, v ** 2) *
      (bag.style === "backpack" ? lerp(BEHIND_BACK, 1, smoothStep(0.55, 0.9, outwardShare(side, u))) : 1),
  };
  return { layer: paint(panel, prop.cutOut, scene), shadow: { strength: 0.7, lift: 0.05 } };
};

/** A strap of the bag's own material, from the shoulder down. `widths` are those at its two ends, in centimetres. */
export const paintStrap = ({ prop }: Bag, through: Point[], widths: [number, number], scene: Scene): Stacked => {
  const [path, material] = [smoothPath(resamplePath(through, 20), 3), boxPatch(findSwatch(prop.mask))];
  const panel: Panel = {
    source: (u, v) => material(lerp(0.15, 0.2, u), lerp(0.5, 0.8, v)),
    target: (u, v) =>
      step(pathAt(path, v), across(headingAt(path, v)), (u - 0.5) * lerp(...widths, v ** 2) * centimetreOf(scene)),
    turn: (u) => 0.85 * offCentre(u),
    // The sky lights it where it lies on the shoulder.
    exposure: (u, v) =>
      lerp(1.22, 0.86, smoothStep(0, 0.6, v)) * lerp(0.8, 1.05, arch(u)) * (1 + 0.1 * noise(u, 9 * v)),
  };
  return { layer: paint(panel, prop.filled, scene), shadow: { strength: 0.5, lift: 0.012 } };
};
