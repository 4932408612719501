import { type Box, wholeOf } from "../../geometry/box";
import { headingAt, pathAt, resamplePath, smoothPath } from "../../geometry/path";
import { across, between, DOWN, otherSide, outward, type Point, type Side, SIDES, step } from "../../geometry/point";
import { clamp, lerp, offCentre, smoothStep } from "../../geometry/scalar";
import { boxPatch, middleOf, type Patch, spanAt } from "../../geometry/strip";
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
const LONGEST_DROP = 58;
const STRAP_WIDTH = 1.8;
const PADDED_STRAP = 5;
/** A bag hangs turned toward the body's side, so it shows this share of its width, and its far edge this of its height. */
const TURNED = { width: 0.84, farEdge: 0.94 };
/** As shares of its width: how far a backpack on one shoulder hangs out past the arm, and how far its top leans back in. */
const [PEEKING, SLUNG] = [0.18, 0.25];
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

const turnedBag = ({ mask, kind }: Prop, box: Box, side: Side): Panel => ({
  source: boxPatch(wholeOf(mask)),
  target: (u, v) =>
    boxPatch(box)(
      u - (kind === "backpack" ? outward(side) * SLUNG * (1 - v) ** 2 : 0),
      v * lerp(1, TURNED.farEdge, side === "left" ? 1 - u : u),
    ),
  turn: (u) => 0.25 * outward(side) + 0.4 * offCentre(u),
  exposure: (_u, v) => lerp(1.04, 0.88, v ** 2),
});

/** `widths` are those at its two ends, in pixels, and `slope` is that of the shoulder that it comes over. */
const strapAlong = (through: Point[], widths: [number, number], material: Patch, slope = 0): Panel => {
  const path = smoothPath(resamplePath(through, 20), 4);
  return {
    source: (u, v) => material(lerp(0.15, 0.2, u), lerp(0.5, 0.8, v)),
    target: (u, v) => {
      const aside = (u - 0.5) * lerp(...widths, v ** 2);
      return step(step(pathAt(path, v), across(headingAt(path, v)), aside), DOWN, slope * aside * (1 - v));
    },
    turn: (u) => 0.85 * offCentre(u),
    exposure: (_u, v) => lerp(1.25, 0.95, smoothStep(0, 0.4, v)),
  };
};

/** By its handles, from a free hand or the shoulder. Otherwise on a strap of its own material. */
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
        depth: bag.style === "backpack" ? "behind" : "outer",
        layer: paint(turnedBag(prop, box, side), prop.cutOut, scene),
        shadow: { strength: 0.5, lift: 0.04 },
      },
    ],
  });

  const { axis } = figure.arms[side];
  if (bag.style === "shoulderBag") return carried(hungFrom(onShoulder(scene, side, 0.6)));
  if (bag.style === "handbag" && hangsFree(scene, side)) {
    const grip = gripOf(side, scene);
    return { ...carried(hungFrom(grip)), grips: [grip] };
  }

  const material = boxPatch(findSwatch(prop.mask));
  // A strap turns edge on where it goes round the back.
  const flankAt = (share: number): Point =>
    outlineAt(figure, lerp(figure.levels.waist, figure.levels.armpit, share))[side];
  if (bag.style === "backpack") {
    const [top, chest] = [
      step(onShoulder(scene, side, 0.5), DOWN, 0.5 * cm),
      between(flankAt(1), middleOf(figure.outline[0]), 0.28),
    ];
    const box = hungFrom({ x: pathAt(axis, 0.25).x + outward(side) * PEEKING * bag.width, y: top.y + 5 * cm });
    return carried(box, [
      strapAlong(
        [top, chest, flankAt(0.2)],
        [PADDED_STRAP * cm, 0.3 * PADDED_STRAP * cm],
        material,
        0.45 * outward(side),
      ),
    ]);
  }

  const hip = outlineAt(figure, figure.levels.hip)[side];
  const box = hungFrom({ x: hip.x - outward(side) * 0.3 * bag.width, y: hip.y - 9 * cm - bag.bodyTop });
  const [inner, outer] = [-1, 1].map((way) =>
    boxPatch(box)(0.5 + 0.38 * way * outward(side), (bag.bodyTop + 4 * cm) / box.height),
  );
  return carried(box, [
    strapAlong([outer, flankAt(0.1)], [STRAP_WIDTH * cm, 0], material),
    strapAlong([onShoulder(scene, otherSide(side), 0.4), inner], [STRAP_WIDTH * cm, STRAP_WIDTH * cm], material),
  ]);
};
