import { headingAt, pathAt } from "../../geometry/path";
import { across, direction, dot, otherSide, outward, scale, type Side, subtract } from "../../geometry/point";
import { smoothStep } from "../../geometry/scalar";
import { acrossChest } from "../body/armShape";
import { limbSpanAt, placeOn } from "../body/figure";
import { drawCloth } from "../cloth/draped";
import type { Worn } from "../cloth/dress";
import type { Stacked } from "../draw/compose";
import { fadeLayer, type Layer } from "../draw/layer";
import type { Scene } from "../scene";

const SHADOW = { strength: 0.46, lift: 0.028 };

/**
 * An arm with every sleeve that shows on it, in the part behind the trunk's clothes and the part in front. Its root goes
 * behind a sleeveless piece.
 */
export const stackArm = (
  side: Side,
  skin: Layer[],
  worn: Worn[],
  scene: Scene,
): Record<"behind" | "inFront", Stacked[]> => {
  const { zoom } = scene;
  const arm = scene.figure.arms[side];
  const fadeAlong = (layer: Layer, from: number, to: number): Layer =>
    fadeLayer(layer, (x, y) => smoothStep(from, to, placeOn(arm, { x: x / zoom, y: y / zoom }).t));

  // The arm comes out in front along a line that rises outward from the armpit, as an armhole's edge does.
  const armpit = limbSpanAt(arm, 0.3)[otherSide(side)];
  const down = headingAt(arm.axis, 0.17);
  const outOfArmhole = direction(scale(across(down), -5 * outward(side)), down);
  const belowArmhole = (layer: Layer): Layer =>
    fadeLayer(layer, (x, y) => {
      const point = { x: x / zoom, y: y / zoom };
      const offset = subtract(point, armpit);
      // Above the armpit it melts into the shoulder, which lies in the cloth's shadow.
      const feather = Math.max(0.8, -0.3 * (dot(offset, down) + 0.15 * scene.figure.unit));
      const past = smoothStep(-0.8, 2 * feather - 0.8, dot(offset, outOfArmhole));
      return past < 1 && placeOn(arm, point).t > 0.4 ? 1 : past;
    });

  const showing = worn.filter((piece, at) => worn.slice(at + 1).every((over) => over.sleeveReach < piece.sleeveReach));
  const [upper, forearm] = [0, 1].map((part) => [
    ...skin.slice(part, part + 1),
    ...showing.flatMap(({ sleeves }) => sleeves?.[side][part] ?? []).map((panel) => drawCloth([panel], scene)),
  ]);
  const isRootInFront =
    acrossChest(arm, side) > 0.5 || worn.findLast(({ category }) => category !== "bottom")?.sleeves !== null;
  const inFront = upper.map((layer): Stacked => ({
    layer: isRootInFront ? layer : belowArmhole(layer),
    shadow: { ...SHADOW, caster: fadeAlong(layer, 0.1, 0.26) },
  }));
  // A folded forearm melts into the upper arm at the elbow, and stands clear of it further on.
  const elbow = scale(pathAt(arm.axis, 0.5), zoom);
  const toWrist = direction(pathAt(arm.axis, 0.5), pathAt(arm.axis, 1));
  const pastElbow = (layer: Layer, from: number, to: number): Layer =>
    fadeLayer(layer, (x, y) =>
      smoothStep(from, to, dot(subtract({ x, y }, elbow), toWrist) / (zoom * scene.figure.unit)),
    );
  for (const layer of forearm)
    inFront.push({ layer: pastElbow(layer, -0.08, -0.01), shadow: { ...SHADOW, caster: pastElbow(layer, 0, 0.14) } });
  return { behind: isRootInFront ? [] : upper.map((layer) => ({ layer: fadeAlong(layer, 0.32, 0.26) })), inFront };
};
