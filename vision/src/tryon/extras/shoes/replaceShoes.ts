import type { Side } from "../../../geometry/point";
import { clamp } from "../../../geometry/scalar";
import { type Area, boxOf, rowsOf, where } from "../../../image/area";
import { nearnessTo } from "../../../image/distance";
import { furtherLegFirst, nearerLeg } from "../../body/figure";
import type { Scene } from "../../scene";
import { centimetreOf, type Outcome } from "../prop";

/** In centimetres: skin this near an old shoe has its shadow or its colour, so it is painted anew. */
const OLD_SHOE_SHADOW = 2.5;

/** The old shoes, the skin beside them, and toes that showed in them. */
const oldFeet = (scene: Scene): Area => {
  const { figure, parts } = scene;
  const ankles = figure.pose.ankle[nearerLeg(figure)].y;
  const nearShoes = nearnessTo(parts.shoes, OLD_SHOE_SHADOW * centimetreOf(scene));
  return where(
    rowsOf(parts.whole, clamp(boxOf(nearShoes).top, figure.levels.crotch, ankles)),
    (_x, y, index) => (y > ankles || nearShoes.data[index] ? 1 : parts.shoes.data[index]) / parts.whole.data[index],
  );
};

export const replaceShoes = (wear: (side: Side) => Outcome["placed"], scene: Scene): Outcome => ({
  placed: furtherLegFirst(scene.figure).flatMap(wear),
  hides: [oldFeet(scene)],
});
