import { type Point, scale } from "../../geometry/point";
import { drawCloth } from "../cloth/draped";
import type { Worn } from "../cloth/dress";
import { opacityAt } from "../draw/layer";
import type { Scene } from "../scene";

/** Whether an outer, as it is cut and worn, would hide what lies at a point. */
export const isUnderOuter = (point: Point, worn: Worn[], scene: Scene): boolean =>
  worn.some(
    ({ category, front }) => category === "outer" && opacityAt(drawCloth(front, scene), scale(point, scene.zoom)) > 0.5,
  );
