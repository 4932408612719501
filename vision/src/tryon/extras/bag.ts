import { type Box, wholeOf } from "../../geometry/box";
import { headingAt, pathAt, resamplePath, smoothPath } from "../../geometry/path";
import { across, between, DOWN, otherSide, outward, type Point, type Side, SIDES, step } from "../../geometry/point";
import { clamp, lerp, offCentre } from "../../geometry/scalar";
import { boxPatch, middleOf, outwardShare, spanAt } from "../../geometry/strip";
import { outlineAt } from "../body/figure";
import type { Panel } from "../draw/panel";
import type { Scene } from "../scene";
import { gripOf } from "./hands/closeHand";
import { centimetreOf, type Outcome, paint, type Prop, type PutOn } from "./prop";
import { rowAreas, rowSpans } from "./silhouette";
import { findSwatch } from "./swatch";

/** In centimetres. A photo has no scale, so a bag's body is given the area of a square with one of these sides. */
const SIDE = { handbag: 27, shoulderBag: 22, clutch: 21, backpack: 35 };
/** In centimetres. */
const [LEAST_DROP, LONGEST_DROP] = [10, 58];
const STRAP_WIDTH = 1.8;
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

const hangsFree = ({ figure: { arms, levels, unit } }: Scene, side: Side): boolean => {
  const { axis, pocket } = arms[side];
  return !pocket && headingAt(axis, 0.85).y > 0.85 && pathAt(axis, 1).y > levels.hip - 0.15 * unit;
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

/** On a strap, the corner that is toward the body is pulled up by `tilt` of its width. */
const turnedBag = ({ mask }: Prop, box: Box, side: Side, tilt: number): Panel => ({
  source: boxPatch(wholeOf(mask)),
  target: (u, v) => {
    const { x, y } = boxPatch(box)(u, v * lerp(1, TURNED.farEdge, outwardShare(side, u)));
    return step({ x, y }, { x: (0.5 - v) * box.height, y: (u - 0.5) * box.width }, tilt * outward(side));
  },
  turn: (u) => 0.2 * outward(side) + 0.6 * offCentre(u),
  exposure: (_u, v) => lerp(0.96, 0.72, v ** 2),
});

/** A strap of the bag's own material. `widths` are those at its two ends, in pixels. */
const strapAlong = (through: Point[], widths: [number, number], { mask }: Prop): Panel => {
  const [path, material] = [smoothPath(resamplePath(through, 20), 3), boxPatch(findSwatch(mask))];
  return {
    source: (u, v) => material(lerp(0.15, 0.2, u), lerp(0.5, 0.8, v)),
    target: (u, v) => step(pathAt(path, v), across(headingAt(path, v)), (u - 0.5) * lerp(...widths, v ** 2)),
    turn: (u) => 0.85 * offCentre(u),
    exposure: () => 0.88,
  };
};

/** By its handles, from a free hand or the shoulder. Otherwise across the body, on a strap. */
export const carryBag: PutOn = (prop, scene, { worn, earlier }) => {
  const { figure, emptyView } = scene;
  const cm = centimetreOf(scene);
  const [side, bag, strap] = [sidesByEase(scene)[earlier], measureBag(prop, cm), STRAP_WIDTH * cm];
  const hungFrom = ({ x, y }: Point): Box => ({
    ...bag,
    left: clamp(x - bag.grip * bag.width, 0, emptyView.width - bag.width),
    top: y,
  });
  const carried = (box: Box, straps: Panel[] = [], tilt = 0): Outcome["placed"] =>
    [
      ...straps.map((each) => ({ layer: paint(each, prop.filled, scene), shadow: { strength: 0.5, lift: 0.012 } })),
      { layer: paint(turnedBag(prop, box, side, tilt), prop.cutOut, scene), shadow: { strength: 0.7, lift: 0.05 } },
    ].map((stacked) => ({ ...stacked, depth: "outer" }));

  if (bag.style === "shoulderBag") return { placed: carried(hungFrom(onShoulder(scene, side, 0.6))) };
  if (bag.style !== "clutch" && hangsFree(scene, side)) {
    const grip = gripOf(side, scene);
    // The loop on top of a backpack seldom stands up for its photo.
    const lacking = Math.max(0, LEAST_DROP * cm - bag.bodyTop);
    const [from, to] = [-3, 3].map((aside) => ({ x: grip.x + aside * cm, y: grip.y + (LEAST_DROP + 3) * cm }));
    const loop = lacking > cm ? [strapAlong([from, grip, to], [strap, strap], prop)] : [];
    return { placed: carried(hungFrom(step(grip, DOWN, lacking)), loop), grips: [grip] };
  }
  if (bag.style === "backpack") return "noPlace";

  const hip = outlineAt(figure, figure.levels.hip)[side];
  const box = hungFrom({ x: hip.x - outward(side) * 0.3 * bag.width, y: hip.y - 9 * cm - bag.bodyTop });
  const [inner, outer] = [-1, 1].map((way) =>
    boxPatch(box)(0.5 + 0.34 * way * outward(side), (bag.bodyTop + 4 * cm) / box.height),
  );
  // The strap's other end turns edge on as it goes round the back.
  const ribs = lerp(figure.levels.waist, figure.levels.armpit, 0.1);
  const flank = (worn.at(-1)?.outline.find((span) => span[side].y >= ribs) ?? outlineAt(figure, ribs))[side];
  return {
    placed: carried(
      box,
      [
        strapAlong([outer, flank], [strap, 0.4 * strap], prop),
        strapAlong([onShoulder(scene, otherSide(side), 0.4), inner], [strap, strap], prop),
      ],
      0.12,
    ),
  };
};
