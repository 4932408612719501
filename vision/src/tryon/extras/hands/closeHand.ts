import { headingAt, pathAt } from "../../../geometry/path";
import { distance, type Point, type Side, step } from "../../../geometry/point";
import { evenly, lerp, mean, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Area, where } from "../../../image/area";
import { isInside } from "../../../image/mask";
import { type Layer, layerAt } from "../../draw/layer";
import type { Scene } from "../../scene";
import type { Grip } from "../extras";
import { centimetreOf } from "../prop";

/** In centimetres. */
const PALM_LENGTH = 7.5;
/** In centimetres past the knuckles: how far fingers reach when they are straight, and when they curl away. */
const FINGERS = { straight: 10, curled: 4.2 };
/** The share of the light that reaches their tips. */
const TIP_LIGHT = 0.68;

/** The middle of a hanging hand, where its fingers start. */
export const gripOf = (side: Side, scene: Scene): Grip => {
  const [{ axis, isHandPainted }, palm] = [scene.figure.arms[side], PALM_LENGTH * centimetreOf(scene)];
  const grip = step(pathAt(axis, 1), headingAt(axis, 0.95), palm);
  const inPhoto = evenly(30, (t) => grip.x + offCentre(t) * palm).filter((x) => isInside(scene.parts.arms)(x, grip.y));
  return { side, x: isHandPainted ? grip.x : mean([grip.x, ...inPhoto]), y: grip.y };
};

/** Where the photo shows fingers that are curled away. */
export const fingersPast = (grip: Point, scene: Scene): Area =>
  where(scene.parts.arms, (x, y) =>
    Number(y > grip.y && distance({ x, y }, grip) < 1.5 * FINGERS.straight * centimetreOf(scene)),
  );

/** Curls the fingers of a hanging hand round what it holds at `grip`. */
export const closeHand = (arm: Layer, grip: Point, scene: Scene): Layer => {
  const [knuckles, cm, stride] = [grip.y * scene.zoom - arm.top, centimetreOf(scene) * scene.zoom, 4 * arm.width];
  const data = arm.data.slice();
  for (let row = Math.max(0, Math.ceil(knuckles)); row < arm.height; row++) {
    const curl = (row - knuckles) / (FINGERS.curled * cm);
    const from = stride * Math.round(row + (FINGERS.straight - FINGERS.curled) * cm * curl ** 2);
    const light = lerp(1, TIP_LIGHT, smoothStep(0.3, 1, curl));
    const seen = arm.data.subarray(from, from + stride).map((level, at) => (at % 4 < 3 ? level * light : level));
    data.fill(0, row * stride, (row + 1) * stride).set(seen, row * stride);
  }
  return layerAt(arm, { width: arm.width, height: arm.height, data });
};
