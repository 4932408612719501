import { type Box, wholeOf } from "../../geometry/box";
import { headingAt, pathAt } from "../../geometry/path";
import {
  across,
  between,
  direction,
  otherSide,
  outward,
  type Point,
  type Side,
  SIDES,
  step,
} from "../../geometry/point";
import { clamp, lerp, offCentre } from "../../geometry/scalar";
import { boxPatch, middleOf, spanAt } from "../../geometry/strip";
import { outlineAt } from "../body/figure";
import type { Panel } from "../draw/panel";
import type { Scene } from "../scene";
import { centimetreOf, type Outcome, paint, type Prop, type PutOn } from "./prop";
import { rowAreas, rowSpans } from "./silhouette";
import { findSwatch } from "./swatch";

/** In centimetres. A photo has no scale, so a bag's body is given the area of a square with one of these sides. */
const SIDE = { handbag: 25, shoulderBag: 22, clutch: 20, backpack: 34 };
/** In centimetres. */
const LONGEST_DROP = 58;
const STRAP_WIDTH = 1.8;
const PALM_LENGTH = 9;
const FOREARM_RADIUS = 3;
/** A bag hangs turned toward the body's side, so it shows this share of its width, and its far edge this of its height. */
const TURNED = { width: 0.84, farEdge: 0.94 };
/** Handles over the height of the body: longer ones go over the shoulder, and shorter ones are no handles. */
const HANDLES = { long: 1.25, none: 0.12 };

/** In the pixels of a standard look, but `grip` is how far across it the top of the handles is. */
type Bag = { width: number; height: number; bodyTop: number; grip: number; style: keyof typeof SIDE };

const measureBag = ({ mask, kind }: Prop, cm: number): Bag => {
  const areas = rowAreas(mask);
  const fullest = Math.max(...areas);
  const bodyTop = areas.findIndex((area) => area >= 0.6 * fullest);
  const handles = bodyTop / (mask.height - bodyTop);
  const byHandles = handles > HANDLES.long ? "shoulderBag" : handles < HANDLES.none ? "clutch" : "handbag";
  const style = kind === "backpack" ? kind : byHandles;
  const scale = cm * Math.min(SIDE[style] / Math.sqrt(mask.width * (mask.height - bodyTop)), LONGEST_DROP / bodyTop);
  const grip = middleOf(spanAt(rowSpans(mask), style === "clutch" ? 0.5 : 0.03)).x / mask.width;
  return {
    width: TURNED.width * mask.width * scale,
    height: mask.height * scale,
    bodyTop: bodyTop * scale,
    grip,
    style,
  };
};

const hangsFree = ({ figure }: Scene, side: Side): boolean => headingAt(figure.arms[side].axis, 0.85).y > 0.85;

/** Where the fingers close. A painted hand is not where the pose has it. */
const gripOf = (scene: Scene, side: Side): Point => {
  const { axis, isHandPainted } = scene.figure.arms[side];
  return isHandPainted
    ? step(pathAt(axis, 1), headingAt(axis, 0.95), PALM_LENGTH * centimetreOf(scene))
    : scene.figure.pose.knuckle[side];
};

/** A free hand first, and then the side with more room. */
const sidesByEase = (scene: Scene): Side[] => {
  const { width } = scene.emptyView;
  const ease = (side: Side): number =>
    Number(hangsFree(scene, side)) - outward(side) * (scene.figure.pose.wrist[side].x / width - 0.5);
  return SIDES.toSorted((a, b) => ease(b) - ease(a));
};

/** Where a strap crosses the shoulder, a share of the way from the neck to its tip. */
const onShoulder = (scene: Scene, side: Side, share: number): Point => {
  const { x, y } = between(scene.figure.neck.base[side], scene.figure.shoulderTip[side], share);
  return { x, y: y - centimetreOf(scene) };
};

const turnedBag = ({ mask }: Prop, box: Box, side: Side): Panel => ({
  source: boxPatch(wholeOf(mask)),
  target: (u, v) => boxPatch(box)(u, v * lerp(1, TURNED.farEdge, side === "left" ? 1 - u : u)),
  turn: (u) => 0.25 * outward(side) + 0.4 * offCentre(u),
  exposure: (_u, v) => lerp(1.04, 0.88, v ** 2),
});

/** By its handles, from a hand, a bent arm or the shoulder. Otherwise across the body, on a strap of its own material. */
export const carryBag: PutOn = (prop, scene, { earlier }) => {
  const { figure, emptyView } = scene;
  const cm = centimetreOf(scene);
  const side = sidesByEase(scene)[earlier];
  const bag = measureBag(prop, cm);
  const hungFrom = ({ x, y }: Point): Box => ({
    ...bag,
    left: clamp(x - bag.grip * bag.width, 0, emptyView.width - bag.width),
    top: y,
  });
  const carried = (box: Box, straps: Panel[] = []): Outcome => ({
    placed: [
      ...straps.map((strap) => ({
        depth: "outer" as const,
        layer: paint(strap, prop.filled, scene),
        shadow: { strength: 0.4, lift: 0.01 },
      })),
      {
        depth: "outer",
        layer: paint(turnedBag(prop, box, side), prop.cutOut, scene),
        shadow: { strength: 0.5, lift: 0.04 },
      },
    ],
  });

  if (bag.style === "shoulderBag") return carried(hungFrom(onShoulder(scene, side, 0.6)));
  const { axis } = figure.arms[side];
  if (hangsFree(scene, side) && bag.style !== "clutch") return carried(hungFrom(gripOf(scene, side)));
  if (bag.style === "handbag") {
    const { x, y } = pathAt(axis, 0.68);
    return carried(hungFrom({ x, y: y - FOREARM_RADIUS * cm }));
  }

  const hip = outlineAt(figure, figure.levels.hip)[side];
  const box = hungFrom({ x: hip.x - outward(side) * 0.3 * bag.width, y: hip.y - 9 * cm - bag.bodyTop });
  const material = boxPatch(findSwatch(prop.mask));
  const strap = (from: Point, share: number, firstWidth: number): Panel => ({
    source: (u, v) => material(lerp(0.15, 0.2, u), lerp(0.5, 0.8, v)),
    target: (u, v) => {
      const end = { x: box.left + share * box.width, y: box.top + bag.bodyTop + 4 * cm };
      return step(
        between(from, end, v),
        across(direction(from, end)),
        (u - 0.5) * lerp(firstWidth, STRAP_WIDTH, Math.sqrt(v)) * cm,
      );
    },
    turn: (u) => 0.7 * offCentre(u),
  });
  // The strap's other end turns edge on as it goes round the back.
  const flank = outlineAt(figure, lerp(figure.levels.waist, figure.levels.armpit, 0.1))[side];
  const outerEnd = 0.5 + 0.38 * outward(side);
  return carried(box, [
    strap(flank, outerEnd, 0),
    strap(onShoulder(scene, otherSide(side), 0.4), 1 - outerEnd, STRAP_WIDTH),
  ]);
};
