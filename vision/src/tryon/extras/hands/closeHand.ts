import { headingAt, pathAt } from "../../../geometry/path";
import { distance, outward, type Point, type Side, step } from "../../../geometry/point";
import { evenly, lerp, mean, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Area, where } from "../../../image/area";
import { isInside } from "../../../image/mask";
import { fadeLayer, type Layer, layerAt } from "../../draw/layer";
import type { Scene } from "../../scene";
import type { Grip } from "../extras";
import { centimetreOf } from "../prop";

/** In centimetres. */
const PALM_LENGTH = 7.5;
/** In centimetres past the knuckles: the length of the fingers, how much of it shows when they curl, and where that ends. */
const FINGERS = { straight: 10, seen: 6.5, curled: 4.2 };
/** In centimetres: half the width of a fist, and how far toward the body the fingers of a painted hand curl. */
const [FIST, INWARD] = [5.6, 1.3];
/** The share of the light that reaches their tips. */
const TIP_LIGHT = 0.68;

/** The middle of a hanging hand, where its fingers start. */
export const gripOf = (side: Side, scene: Scene): Grip => {
  const [{ axis, isHandPainted }, palm] = [scene.figure.arms[side], PALM_LENGTH * centimetreOf(scene)];
  const grip = step(pathAt(axis, 1), headingAt(axis, 0.95), palm);
  const inPhoto = evenly(30, (t) => grip.x + offCentre(t) * palm).filter((x) => isInside(scene.parts.arms)(x, grip.y));
  return {
    side,
    x: isHandPainted ? grip.x - outward(side) * INWARD * centimetreOf(scene) : mean([grip.x, ...inPhoto]),
    y: grip.y,
  };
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
    const from = stride * Math.round(row + (FINGERS.seen - FINGERS.curled) * cm * curl ** 2);
    const light = lerp(1, TIP_LIGHT, smoothStep(0.3, 1, curl));
    const seen = arm.data.subarray(from, from + stride).map((level, at) => (at % 4 < 3 ? level * light : level));
    data.fill(0, row * stride, (row + 1) * stride).set(seen, row * stride);
  }
  return fadeLayer(layerAt(arm, { width: arm.width, height: arm.height, data }), (x, y) => {
    const [aside, past] = [(x - grip.x * scene.zoom) / cm, (y - grip.y * scene.zoom) / cm];
    return smoothStep(0.15, -0.15, past - FINGERS.curled * (1 - 0.6 * Math.min(1, Math.abs(aside / FIST) ** 3)));
  });
};
