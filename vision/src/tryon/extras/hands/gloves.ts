import { wholeOf } from "../../../geometry/box";
import { headingAt, pathAt } from "../../../geometry/path";
import { distance, dot, type Point, scale, type Side, SIDES, subtract } from "../../../geometry/point";
import { clamp, median, smoothStep } from "../../../geometry/scalar";
import { boxPatch } from "../../../geometry/strip";
import { where } from "../../../image/area";
import { grow } from "../../../image/distance";
import { alphaOf } from "../../../image/mask";
import { luminanceAt } from "../../../image/raster";
import { pointsIn } from "../../../image/shapes";
import { fadeLayer, type Layer, opacityAt } from "../../draw/layer";
import { lift } from "../../draw/lift";
import type { Panel } from "../../draw/panel";
import type { Scene } from "../../scene";
import { paintHand } from "../../wearer/swatch";
import { centimetreOf, paint, type PutOn } from "../prop";
import { findSwatch } from "../swatch";

/** In centimetres. */
const GLOVE_CUFF = 2;
const HAND_LENGTH = 23;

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
    const lightAt = (point: Point): number => luminanceAt(hand, point);
    const usualLight = median([1, ...pointsIn(alphaOf(hand)).map(lightAt)]);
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
