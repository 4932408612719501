import { pathAt } from "../../../geometry/path";
import { direction, distance, dot, DOWN, outward, scale, type Side, step, subtract } from "../../../geometry/point";
import { smoothStep } from "../../../geometry/scalar";
import { acrossChest } from "../../body/arms/armShape";
import { armpitOf } from "../../body/skin/skinShapes";
import { drawCloth } from "../../cloth/draped";
import type { Worn } from "../../cloth/dress";
import { elbowLift } from "../../cloth/sleeveTube";
import type { Stacked } from "../../draw/compose";
import { fadeLayer, type Layer } from "../../draw/layer";
import type { Scene } from "../../scene";
import { pocketIn } from "./pocketMouth";

const SHADOW = { strength: 0.46, lift: 0.028 };
/** An arm before the chest stands well off it, and only its shadow parts a sleeve from the same cloth behind. */
const LIFTED_SHADOW = { strength: 0.66, lift: 0.04 };
/** In units: where the edge of an armhole meets the arm, and how far it moves out for each unit up. */
const ARMHOLE = { belowArmpit: 0.03, slant: 0.4 };

/**
 * An arm with every sleeve that shows on it, in the part behind the trunk's `cloth` and the part in front, and its
 * forearm if that is `folded` over them. Its root goes behind a sleeveless piece.
 */
export const stackArm = (
  side: Side,
  skin: Layer[],
  worn: Worn[],
  cloth: Layer[],
  scene: Scene,
): Record<"behind" | "inFront" | "folded", Stacked[]> => {
  const { zoom } = scene;
  const arm = scene.figure.arms[side];
  const [shoulder, elbow] = [0, 0.5].map((t) => scale(pathAt(arm.axis, t), zoom));
  const run = scale(subtract(elbow, shoulder), 0.5 / distance(elbow, shoulder) ** 2);
  const downArm = (x: number, y: number): number => (x - shoulder.x) * run.x + (y - shoulder.y) * run.y;
  const fadeAlong = (layer: Layer, from: number, to: number): Layer =>
    fadeLayer(layer, (x, y) => smoothStep(from, to, downArm(x, y)));

  // The arm comes out in front along a line that rises outward from the armpit, as an armhole's edge does.
  const { unit } = scene.figure;
  const armpit = step(armpitOf(scene.figure, side), DOWN, ARMHOLE.belowArmpit * unit);
  // A lifted arm is clear of the cloth without ever getting below its armpit.
  const lifted = elbowLift(arm);
  const belowArmhole = (layer: Layer): Layer =>
    fadeLayer(layer, (x, y) => {
      const [out, down] = [outward(side) * (x / zoom - armpit.x), y / zoom - armpit.y];
      // Above the armpit it melts into the shoulder, which lies in the cloth's shadow.
      const past = smoothStep(-0.8, 0.8, out + ARMHOLE.slant * down) * smoothStep(-0.2 * unit, -0.08 * unit, down);
      return downArm(x, y) > 0.3 ? 1 : Math.max(past, lifted * smoothStep(0.1, 0.22, downArm(x, y)));
    });

  const showing = worn.filter((piece, at) => worn.slice(at + 1).every((over) => over.sleeveReach < piece.sleeveReach));
  const { pocket } = arm;
  const [upper, forearm] = [0, 1].map((part) => [
    ...skin.slice(part, part + 1),
    ...showing.flatMap(({ sleeves }) => sleeves?.[side][part] ?? []).map((panel) => drawCloth([panel], scene)),
  ]);
  const isAcrossChest = acrossChest(arm, side) > 0.5;
  const isRootInFront = isAcrossChest || worn.findLast(({ category }) => category !== "bottom")?.sleeves !== null;
  const inFront = upper.map((layer): Stacked => ({
    layer: isRootInFront ? layer : belowArmhole(layer),
    shadow: { ...(isAcrossChest ? LIFTED_SHADOW : SHADOW), caster: fadeAlong(layer, 0.1, 0.26) },
  }));
  if (pocket) inFront.unshift({ layer: pocketIn(cloth, pocket, side, scene) });
  // A folded forearm melts into the upper arm at the elbow, and stands clear of it further on.
  const toWrist = direction(pathAt(arm.axis, 0.5), pathAt(arm.axis, 1));
  const pastElbow = (layer: Layer, from: number, to: number): Layer =>
    fadeLayer(layer, (x, y) =>
      smoothStep(from, to, dot(subtract({ x, y }, elbow), toWrist) / (zoom * scene.figure.unit)),
    );
  const folded = forearm.map((layer) => ({
    layer: pastElbow(layer, -0.08, -0.01),
    shadow: { ...LIFTED_SHADOW, caster: pastElbow(layer, 0.02, 0.18) },
  }));
  return {
    behind: isRootInFront ? [] : upper.map((layer) => ({ layer: fadeAlong(layer, 0.32, 0.26) })),
    inFront,
    folded,
  };
};
