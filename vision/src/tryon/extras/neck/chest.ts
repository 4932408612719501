import { direction, type Point, step } from "../../../geometry/point";
import { middleOf, widthOf } from "../../../geometry/strip";
import { chinOf } from "../../body/figure";
import type { Scene } from "../../scene";
import { centimetreOf } from "../prop";

/** In centimetres from the middle of the base of the neck. `radius` is the neck's, and `throat` its length up to the chin. */
type Chest = { radius: number; throat: number; at: (aside: number, down: number) => Point };

export const measureChest = (scene: Scene): Chest => {
  const { neck, pose } = scene.figure;
  const [cm, top] = [centimetreOf(scene), middleOf(neck.base)];
  const [right, fall] = [direction(neck.base.left, neck.base.right), direction(top, middleOf(pose.hip))];
  return {
    radius: widthOf(neck.base) / 2 / cm,
    throat: (top.y - chinOf(pose).y) / cm,
    at: (aside, down) => step(step(top, right, aside * cm), fall, down * cm),
  };
};
