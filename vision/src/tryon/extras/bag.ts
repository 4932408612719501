import { type Box, wholeOf } from "../../geometry/box";
import { noise } from "../../geometry/noise";
import { headingAt, pathAt, resamplePath, smoothPath } from "../../geometry/path";
import { across, between, DOWN, otherSide, outward, type Point, type Side, SIDES, step } from "../../geometry/point";
import { arch, clamp, lerp, offCentre, smoothStep } from "../../geometry/scalar";
import { profileAt } from "../../geometry/series";
import { boxPatch, middleOf, outwardShare, spanAt } from "../../geometry/strip";
import { boundsOf } from "../../image/mask";
import { outlineAt } from "../body/figure";
import type { Panel } from "../draw/panel";
import type { Scene } from "../scene";
import type { Depth, Placed } from "./extras";
import { gripOf } from "./hands/closeHand";
import { centimetreOf, paint, type Prop, type PutOn } from "./prop";
import { holesIn, rowAreas, rowSpans } from "./silhouette";
import { findSwatch } from "./swatch";

/** In centimetres. A photo has no scale, so a bag's body is given the area of a square with one of these sides. */
const SIDE = { handbag: 28.5, shoulderBag: 22, clutch: 21, backpack: 37 };
/** In centimetres. */
const [SHOULDER_DROP, LONGEST_DROP, STRAP_WIDTH, PADDED_STRAP] = [27, 58, 1.8, 5];
/** As a share of its width: how far past the tip of the shoulder the middle of a backpack hangs. */
const PAST_SHOULDER = 0.04;
/** A bag hangs turned toward the body's side, so it shows this share of its width, and its far edge this of its height. */
const TURNED = { width: 0.84, farEdge: 0.94 };
/** Its weight draws its handles in to this share of their width in the hand. */
const PINCHED = 0.55;
/** Handles over the height of the body: longer ones go over the shoulder, and shorter ones are no handles. */
const HANDLES = { long: 1.25, none: 0.12 };

/** In the pixels of a standard look, but `grip` is how far across its photo the handles' top is, and `handles` how far down they end. */
type Bag = { width: number; height: number; bodyTop: number; grip: number; handles: number; style: keyof typeof SIDE };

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
    handles: bodyTop / mask.height,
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

/** The side that a backpack's front is on in its photo, if gaps behind its straps tell. */
const frontOf = ({ mask }: Prop): Side | null => {
  const gaps = boundsOf(holesIn(mask));
  return gaps && (gaps.left + gaps.width / 2 < mask.width / 2 ? "right" : "left");
};

/** Where a strap crosses the shoulder, a share of the way from the neck to its tip. */
const onShoulder = (scene: Scene, side: Side, share: number): Point => {
  const { x, y } = between(scene.figure.neck.base[side], scene.figure.shoulderTip[side], share);
  return { x, y: y - 0.7 * centimetreOf(scene) };
};

/** On a strap, the corner that is toward the body is pulled up by `tilt` of its width. */
const turnedBag = ({ mask }: Prop, box: Bag & Box, side: Side, tilt: number): Panel => ({
  source: (u, v) =>
    boxPatch(wholeOf(mask))(
      u,
      profileAt(
        [
          [0, 0],
          [box.bodyTop / box.height, box.handles],
          [1, 1],
        ],
        v,
      ),
    ),
  target: (u, v) => {
    const pinch = box.style === "handbag" ? lerp(PINCHED, 1, clamp((v * box.height) / box.bodyTop)) : 1;
    const { x, y } = boxPatch(box)(lerp(box.grip, u, pinch), v * lerp(1, TURNED.farEdge, outwardShare(side, u)));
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
    // The sky lights it where it lies on the shoulder.
    exposure: (u, v) =>
      lerp(1.22, 0.86, smoothStep(0, 0.6, v)) * lerp(0.8, 1.05, arch(u)) * (1 + 0.1 * noise(u, 9 * v)),
  };
};

/** By its handles, from a free hand or the shoulder. Otherwise across the body, on a strap. */
export const carryBag: PutOn = (prop, scene, { earlier }) => {
  const { figure, emptyView } = scene;
  const cm = centimetreOf(scene);
  const [bag, strap] = [measureBag(prop, cm), STRAP_WIDTH * cm];
  const side = (bag.style === "backpack" && frontOf(prop)) || sidesByEase(scene)[earlier];
  const hungFrom = ({ x, y }: Point): Bag & Box => ({
    ...bag,
    left: clamp(x - bag.grip * bag.width, 0, emptyView.width - bag.width),
    top: y,
  });
  const bodyAt = (box: Bag & Box, tilt = 0, depth: Depth = "outer"): Placed => ({
    depth,
    layer: paint(turnedBag(prop, box, side, tilt), prop.cutOut, scene),
    shadow: { strength: 0.7, lift: 0.05 },
  });
  const strapAt = (panel: Panel, depth: Depth): Placed => ({
    depth,
    layer: paint(panel, prop.filled, scene),
    shadow: { strength: 0.5, lift: 0.012 },
  });

  if (bag.style === "backpack") {
    // Slung from one shoulder, so that it shows past the arm.
    const [shoulder, flank] = [onShoulder(scene, side, 0.6), outlineAt(figure, figure.levels.armpit + 9 * cm)[side]];
    const left = figure.shoulderTip[side].x + (outward(side) * PAST_SHOULDER - 0.5) * bag.width;
    const chest = { x: shoulder.x - outward(side) * 2.5 * cm, y: figure.levels.armpit - 3 * cm };
    const padded = strapAlong(
      [shoulder, chest, step(flank, across(DOWN), outward(side) * 1.5 * cm)],
      [PADDED_STRAP * cm, strap],
      prop,
    );
    return {
      placed: [
        bodyAt({ ...bag, left, top: shoulder.y + 2 * cm }, -0.16, "behind"),
        strapAt(padded, hangsFree(scene, side) ? "arms" : "outer"),
      ],
    };
  }
  if (bag.style === "handbag" && hangsFree(scene, side)) {
    const grip = gripOf(side, scene);
    return { placed: [bodyAt(hungFrom(grip))], grips: [grip] };
  }
  if (bag.style !== "clutch") {
    // Short handles are drawn out to go over the shoulder.
    const lacking = Math.max(0, SHOULDER_DROP * cm - bag.bodyTop);
    const box = hungFrom(onShoulder(scene, side, 0.6));
    return { placed: [bodyAt({ ...box, height: bag.height + lacking, bodyTop: bag.bodyTop + lacking })] };
  }

  const hip = outlineAt(figure, figure.levels.hip)[side];
  const box = hungFrom({ x: hip.x - outward(side) * 0.2 * bag.width, y: hip.y - 9 * cm - bag.bodyTop });
  const [inFront, roundBack] = [-1, 1].map((way) => {
    const ring = boxPatch(box)(0.5 + 0.34 * way * outward(side), (bag.bodyTop + 4 * cm) / box.height);
    const shoulder = onShoulder(scene, otherSide(side), 0.4);
    // It bows over the chest.
    return strapAlong([shoulder, step(between(shoulder, ring), DOWN, 3 * cm), ring], [strap, strap], prop);
  });
  return { placed: [strapAt(roundBack, "behind"), strapAt(inFront, "outer"), bodyAt(box, 0.12)] };
};
