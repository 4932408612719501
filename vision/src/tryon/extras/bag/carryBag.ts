import { headingAt, pathAt } from "../../../geometry/path";
import {
  between,
  distance,
  DOWN,
  otherSide,
  outward,
  type Point,
  type Side,
  SIDES,
  step,
} from "../../../geometry/point";
import { clamp, offCentre, smoothStep } from "../../../geometry/scalar";
import { boxPatch, type Patch } from "../../../geometry/strip";
import { outlineAt } from "../../body/figure";
import { fadeLayer } from "../../draw/layer";
import type { Scene } from "../../scene";
import { gripOf } from "../hands/closeHand";
import { centimetreOf, type Outcome, type PutOn } from "../prop";
import { type Bag, frontOf, measureBag } from "./measureBag";
import { paintBag, paintStrap } from "./paintBag";

type Carry = (bag: Bag, side: Side, scene: Scene) => Outcome;

/** In centimetres: the least drop of handles, and the widths of straps. */
const LEAST_DROP = { hand: 16, shoulder: 27 };
const [STRAP, PADDED_STRAP] = [1.8, 5];
/** As a share of its width: how far past the tip of the shoulder a backpack shows. */
const PAST_SHOULDER = 0.44;

const hangsFree = (side: Side, { figure: { arms, levels, unit } }: Scene): boolean => {
  const { axis, pocket } = arms[side];
  return !pocket && headingAt(axis, 0.85).y > 0.85 && pathAt(axis, 1).y > levels.hip - 0.15 * unit;
};

/** A free hand first, and then the side with more room. */
const sidesByEase = (scene: Scene): Side[] => {
  const { width } = scene.emptyView;
  const ease = (side: Side): number =>
    Number(hangsFree(side, scene)) - outward(side) * (scene.figure.pose.wrist[side].x / width - 0.5);
  return SIDES.toSorted((a, b) => ease(b) - ease(a));
};

/** Where a strap crosses the shoulder, a share of the way from the neck to its tip. */
const onShoulder = (side: Side, share: number, scene: Scene): Point => {
  const { x, y } = between(scene.figure.neck.base[side], scene.figure.shoulderTip[side], share);
  return { x, y: y - 0.7 * centimetreOf(scene) };
};

const hungFrom = ({ x, y }: Point, bag: Bag, { emptyView }: Scene): Patch =>
  boxPatch({ ...bag, left: clamp(x - bag.grip * bag.width, 0, emptyView.width - bag.width), top: y });

/** Short handles are drawn out to so many centimetres. */
const drawnOut = (bag: Bag, centimetres: number, scene: Scene): Bag => {
  const drop = Math.max(bag.drop, centimetres * centimetreOf(scene));
  return { ...bag, drop, height: bag.height - bag.drop + drop };
};

const inHand: Carry = (bag, side, scene) => {
  const [grip, held] = [gripOf(side, scene), drawnOut(bag, LEAST_DROP.hand, scene)];
  const inPalm = step(grip, DOWN, -1.5 * centimetreOf(scene));
  return {
    placed: [{ depth: "outer", ...paintBag(held, hungFrom(inPalm, held, scene), side, 0, scene) }],
    grips: [grip],
  };
};

const underArm: Carry = (bag, side, scene) => {
  const slung = drawnOut(bag, LEAST_DROP.shoulder, scene);
  const frame = hungFrom(onShoulder(side, 0.6, scene), slung, scene);
  return { placed: [{ depth: "outer", ...paintBag(slung, frame, side, 0, scene) }] };
};

const acrossBody: Carry = (bag, side, scene) => {
  const [{ figure }, cm] = [scene, centimetreOf(scene)];
  const [hip, shoulder] = [outlineAt(figure, figure.levels.hip)[side], onShoulder(otherSide(side), 0.4, scene)];
  const frame = hungFrom({ x: hip.x - outward(side) * 0.2 * bag.width, y: hip.y - 9 * cm - bag.drop }, bag, scene);
  // One end rises over the chest, and the other goes round the waist to the back.
  const straps = [shoulder, outlineAt(figure, figure.levels.waist - 5 * cm)[side]].map((from, end) => {
    const ring = frame(0.5 + 0.34 * offCentre(end) * outward(side), (bag.drop + 4 * cm) / bag.height);
    return paintStrap(
      bag,
      [from, step(between(from, ring), DOWN, 0.07 * distance(from, ring)), ring],
      [STRAP, STRAP],
      scene,
    );
  });
  return {
    placed: [
      ...straps.map((strap) => ({ depth: "outer" as const, ...strap })),
      { depth: "outer", ...paintBag(bag, frame, side, 0.12, scene) },
    ],
  };
};

/** From one shoulder only, so that it shows past the arm. */
const onBack: Carry = (bag, side, scene) => {
  const [{ figure }, cm, out] = [scene, centimetreOf(scene), outward(side)];
  const [shoulder, ribs] = [onShoulder(side, 0.6, scene), outlineAt(figure, figure.levels.armpit + 11 * cm)[side]];
  const left = figure.shoulderTip[side].x + (out * (PAST_SHOULDER - 0.5) - 0.5) * bag.width;
  const path = [
    shoulder,
    { x: shoulder.x - out * 1.5 * cm, y: figure.levels.armpit - 2 * cm },
    { x: ribs.x + out * 2.5 * cm, y: ribs.y },
  ];
  const { layer, shadow } = paintStrap(bag, path, [PADDED_STRAP, 0.7 * PADDED_STRAP], scene);
  // It lies over the top of a hanging arm's sleeve, and then passes under the arm.
  const overSleeve = fadeLayer(layer, (_x, y) => smoothStep(0, -4 * cm, y / scene.zoom - figure.levels.armpit));
  return {
    placed: [
      { depth: "behind", ...paintBag(bag, boxPatch({ ...bag, left, top: shoulder.y + cm }), side, -0.24, scene) },
      { depth: "outer", layer, shadow },
      ...(hangsFree(side, scene) ? [{ depth: "arms" as const, layer: overSleeve }] : []),
    ],
  };
};

export const carryBag: PutOn = (prop, scene, { earlier }) => {
  const [bag, side] = [measureBag(prop, centimetreOf(scene)), sidesByEase(scene)[earlier]];
  if (bag.style === "backpack") return onBack(bag, frontOf(prop) ?? side, scene);
  if (bag.style === "clutch") return acrossBody(bag, side, scene);
  return (bag.style === "handbag" && hangsFree(side, scene) ? inHand : underArm)(bag, side, scene);
};
