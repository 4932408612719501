import { nearestOnSegment, pathAt } from "../../../geometry/path";
import { otherSide, type Side } from "../../../geometry/point";
import { lerp, smoothStep } from "../../../geometry/scalar";
import { seriesAt } from "../../../geometry/series";
import { type Area, nearnessTo, where } from "../../../image/area";
import type { Rgb } from "../../../image/raster";
import { nearerLeg } from "../../body/figure";
import { fadeLayer, type Layer } from "../../draw/layer";
import { drawSolids, paintSolids, type Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import { centimetreOf, type Outcome } from "../prop";
import { paintBareFoot } from "./bareFoot";
import type { Cut } from "./cut";
import { standFoot } from "./foot";
import { floorShadows, heelPost, soleOf } from "./sole";
import type { Upper } from "./upper";

/** In centimetres: skin this near an old shoe has its shadow or its colour, so it is painted anew. */
const OLD_SHOE_SHADOW = 2.5;
const SHADOW = { strength: 0.5, lift: 0.008 };

/** Both shoes are drawn over both legs, so the further one gives way where the nearer shin crosses it. */
export const behindNearerLeg = (layer: Layer, side: Side, { figure, zoom }: Scene): Layer => {
  if (side === nearerLeg(figure)) return layer;
  const { axis, radii } = figure.legs[nearerLeg(figure)];
  const [calf, ankle] = [pathAt(axis, 0.75), pathAt(axis, 1)];
  return fadeLayer(layer, (x, y) => {
    const { t, gap } = nearestOnSegment({ x: x / zoom, y: y / zoom }, calf, ankle);
    return smoothStep(-1.5, 0, gap - seriesAt(radii, lerp(0.75, 1, t)));
  });
};

/** The old shoes, the skin beside them, and toes that showed in them. */
const oldFeet = (scene: Scene): Area => {
  const { figure, parts } = scene;
  const ankles = figure.pose.ankle[nearerLeg(figure)].y;
  const nearShoes = nearnessTo(parts.shoes, OLD_SHOE_SHADOW * centimetreOf(scene)).data;
  return where(
    parts.whole,
    (_x, y, index) => (y > ankles || nearShoes[index] ? 1 : parts.shoes.data[index]) / parts.whole.data[index],
  );
};

export const shoeBothFeet = (cut: Cut, upperOn: Upper, sole: Rgb, scene: Scene): Outcome => {
  const nearer = nearerLeg(scene.figure);
  const placed = [otherSide(nearer), nearer].flatMap((side): Outcome["placed"] => {
    const foot = standFoot(scene, side, cut);
    const upper = upperOn(foot);
    const finish = (solids: Solid[]): Layer => behindNearerLeg(paintSolids(solids, scene), side, scene);
    const under = [...(cut.heel ? [heelPost(foot, cut, upper[0])] : []), ...soleOf(foot, cut, sole)];
    return [
      { depth: "behind", layer: drawSolids(floorShadows(foot, cut), scene) },
      { depth: "feet", layer: finish(under) },
      { depth: "feet", layer: behindNearerLeg(paintBareFoot(foot, side, cut.showsToes ?? false, scene), side, scene) },
      { depth: "feet", layer: finish(upper), shadow: SHADOW },
    ];
  });
  return { placed, hides: [oldFeet(scene)] };
};
