import type { UpperAnatomy } from "../../anatomy/anatomy";
import { march } from "../../geometry/path";
import {
  across,
  between,
  bothSides,
  type Covers,
  direction,
  distance,
  dot,
  outward,
  type Point,
  type Side,
  type Sides,
  SIDES,
  step,
  subtract,
} from "../../geometry/point";
import { arch, bell, clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, type Patch, patchOf, type Span, tabulate, widthOf } from "../../geometry/strip";
import { type Pin, warpThrough } from "../../geometry/warp";
import type { Figure } from "../body/figure";
import type { Panel } from "../draw/panel";
import { standsAboveNeck } from "./flat";

/** The part of a top above the armpits. `throat` is where the front of its neckline lands; `straps` go under it. */
export type Yoke = {
  source: Patch;
  target: Patch;
  height: number;
  tips: Sides<Point>;
  throat: Point;
  /** The line of the shoulders with the cloth on them: at the neck, and at their tips. */
  ridge: [Span, Span];
  hasCollar: boolean;
  hasSleeves: boolean;
  straps: Panel[];
};

type YokeSetting = {
  anatomy: UpperAnatomy;
  isCloth: Covers;
  figure: Figure;
  hasSleeves: boolean;
  hasHood: boolean;
  /** How far the cloth lies above the shoulders. */
  thickness: number;
  /** The figure's pixels to each of the sticker's. */
  scale: number;
  /** The part below, whose top edge the yoke shares. */
  below: { source: Patch; target: Patch };
};

/** In units: a collar lies down behind the neck rather than standing as tall as it lay flat. */
const TALLEST_COLLAR = 0.17;
/** The share of the way from the neck to the shoulder's tip at which cloth starts to round off. */
const ROUNDS_OFF_AT = 0.88;
/** In units above the armpits: no neckline goes lower, so that the chest stays covered. */
const LOWEST_NECKLINE = 0.05;

/** In units: the neck leans forward and pushes a shallow neckline down by about this. */
const NECK_PUSH = 0.03;
/** In units: the least depth of a neckline without a collar, and how far down a hood opens. */
const CREW_NECK = 0.055;
const HOOD_OPENING = [0.07, 0.17] as const;
const GRID = 21;

const upFrom = ({ left, right }: Span): Point => across(direction(left, right));

const onNeckline = (neck: Span, throat: Point, aside: number): Point =>
  step(between(neck.left, neck.right, (1 + aside) / 2), subtract(throat, middleOf(neck)), Math.sqrt(1 - aside * aside));

const hasCollar = ({ anatomy, hasHood }: YokeSetting): boolean => !hasHood && standsAboveNeck(anatomy);

/** The width of a standing collar near its top, against that of its foot. It is 1 without a collar. */
const taperOf = (setting: YokeSetting): number => {
  if (!hasCollar(setting)) return 1;
  const {
    anatomy: { neck },
    isCloth,
  } = setting;
  const foot = Math.min(neck.left.y, neck.right.y);
  const onCloth = evenly(41, (t) => t).filter((t) => isCloth(lerp(neck.left.x, neck.right.x, t), 0.4 * foot));
  return clamp(Math.max(...onCloth) - Math.min(...onCloth), 0.72, 1);
};

/** Neck and shoulder seams keep their share of the garment's width, so a boat neck stays wide and a strap narrow. */
const restOnShoulders = (setting: YokeSetting): Record<"neck" | "tips", Span> & Pick<Yoke, "ridge"> => {
  const { anatomy, figure, hasSleeves, hasHood, thickness } = setting;
  const { base } = figure.neck;
  const up = upFrom(figure.shoulderTip);
  const garmentWidth = hasSleeves
    ? Math.min(widthOf(anatomy.shoulder), widthOf(anatomy.armpit))
    : 0.95 * widthOf(anatomy.armpit);
  const shareAt = (width: number): number => (width - widthOf(base)) / (widthOf(figure.shoulderTip) - widthOf(base));
  const shareOf = (seam: Span): number => shareAt((widthOf(seam) / garmentWidth) * widthOf(figure.shoulderTip));
  const along = (share: number): Span =>
    bothSides((side) => step(between(base[side], figure.shoulderTip[side], share), up, thickness));
  const roundNeck = shareAt((widthOf(base) + 2 * thickness) / taperOf(setting));
  const neckShare = clamp(
    Math.max(shareOf(anatomy.neck) - (hasSleeves ? 0.14 : 0.06), roundNeck),
    0.04,
    hasHood ? 0.25 : 0.55,
  );
  return {
    ridge: [along(0), along(ROUNDS_OFF_AT)],
    neck: along(neckShare),
    tips: along(hasSleeves ? ROUNDS_OFF_AT : clamp(shareOf(anatomy.shoulder) - 0.04, neckShare + 0.06, ROUNDS_OFF_AT)),
  };
};

/** A cutout may lose part of a thin strap, so one is drawn under what is left of it. */
const thinStraps = ({ anatomy, isCloth, figure: { unit } }: YokeSetting, warp: (point: Point) => Point): Panel[] => {
  const { neck, shoulder, armpit } = anatomy;
  const isThin = (side: Side): boolean => distance(neck[side], shoulder[side]) < 0.07 * widthOf(armpit);
  const isBroken = (side: Side): boolean =>
    evenly(16, (t) => lerp(neck[side].y, armpit[side].y, lerp(0.1, 1, t))).some((y) =>
      evenly(80, (t) => lerp(middleOf(armpit).x, armpit[side].x, t)).every((x) => !isCloth(x, y)),
    );
  return SIDES.filter(isThin)
    .filter(isBroken)
    .map((side) => {
      const top = between(neck[side], shoulder[side]);
      const foot = { x: top.x, y: armpit[side].y };
      const spans = [top, foot]
        .map(warp)
        .map(({ x, y }) => bothSides((edge) => ({ x: x + outward(edge) * 0.011 * unit, y })));
      return { source: () => between(top, foot, 0.2), target: patchOf(spans) };
    });
};

/** A point just inside the top edge of a shoulder as it lies, which may sag or hump between its two ends. */
const onFlatShoulder = ({ anatomy, isCloth }: YokeSetting, side: Side, t: number): Point => {
  const [chest, up] = [widthOf(anatomy.armpit), upFrom(anatomy.armpit)];
  const above = step(between(anatomy.neck[side], anatomy.shoulder[side], t), up, 0.015 * chest);
  return step(above, up, -0.012 * chest - march(above, { x: -up.x, y: -up.y }, 0.06 * chest, (x, y) => !isCloth(x, y)));
};

const necklineDepth = (setting: YokeSetting, flatDepth: number, flatHeight: number, height: number): number => {
  const { unit } = setting.figure;
  // A neckline is stretched only half as much as the yoke round it.
  const stretch = height / flatHeight;
  const asCut = (flatDepth * Math.min(stretch, (stretch + setting.scale) / 2)) / unit;
  const pushed = asCut + NECK_PUSH * bell(asCut, 0.06, 0.06);
  const lowest = height / unit - LOWEST_NECKLINE;
  if (setting.hasHood && flatDepth < flatHeight / 2) return unit * clamp(pushed, ...HOOD_OPENING);
  return unit * clamp(pushed, hasCollar(setting) ? -Infinity : CREW_NECK, lowest);
};

/** The cloth of a yoke in its photo, up to `height` above the chest. */
const flatYoke = ({ anatomy, hasSleeves, below }: YokeSetting, throat: Point, height: number): Patch => {
  const chest = { left: below.source(0, 0), right: below.source(1, 0) };
  const [up, sideways] = [upFrom(anatomy.armpit), direction(chest.left, chest.right)];
  // With sleeves the yoke stops at the armhole seam. Without, it takes in the whole armhole, whose edge is its own.
  const margin = (hasSleeves ? 0.03 : 0.25) * widthOf(chest);
  const shoulders = bothSides((side) => step(anatomy.shoulder[side], sideways, outward(side) * margin));
  const rise = dot(subtract(middleOf(shoulders), middleOf(chest)), up);
  const frame = patchOf([bothSides((side) => step(shoulders[side], up, Math.max(height - rise, 1))), shoulders, chest]);
  const toThroat = throat.x - middleOf(shoulders).x;
  // Its middle runs through the throat, where an outer parts, and its columns go on into those of the part below.
  return tabulate((u, v) => {
    const { x, y } = step(frame(u, v), subtract(below.source(u, 0), frame(u, 1)), smoothStep(0.4, 1, v));
    return { x: x + toThroat * arch(u) * smoothStep(1, 0.5, v), y };
  }, GRID);
};

export const shapeYoke = (setting: YokeSetting): Yoke => {
  const { anatomy, figure, hasSleeves, scale, below } = setting;
  const { neck, tips, ridge } = restOnShoulders(setting);
  const [flatUp, up] = [upFrom(anatomy.armpit), upFrom(neck)];
  const [flatChest, chest] = [below.source, below.target].map((patch) => ({ left: patch(0, 0), right: patch(1, 0) }));
  const flatHeight = Math.max(1, dot(subtract(middleOf(anatomy.neck), middleOf(flatChest)), flatUp));
  const height = distance(middleOf(neck), middleOf(chest));

  const flatCollar = Math.max(middleOf(anatomy.neck).y, 0) + 0.15 * flatHeight;
  const collar = Math.min(flatCollar * scale, TALLEST_COLLAR * figure.unit);
  const flatDepth = dot(subtract(middleOf(anatomy.neck), anatomy.throat), flatUp);
  const throat = between(
    middleOf(neck),
    middleOf(chest),
    necklineDepth(setting, flatDepth, flatHeight, height) / height,
  );

  const onChest = [0, 0.1].flatMap((v) =>
    evenly(9, (u): Pin => ({ from: below.source(u, v), to: below.target(u, v) })),
  );
  const standingFree = evenly(5, (u): Pin => ({
    from: step(below.source(u, 0), flatUp, flatHeight),
    to: step(below.target(u, 0), up, flatHeight * scale),
  }));
  const onAxis = between(middleOf(anatomy.neck), middleOf(flatChest), Math.min(flatDepth / flatHeight, 0.92));
  const askew = (standsAboveNeck(anatomy) ? 0.16 : 0.05) * widthOf(anatomy.neck);
  const flatThroat = { x: clamp(anatomy.throat.x, onAxis.x - askew, onAxis.x + askew), y: onAxis.y };
  const onShoulders: Pin[] = [
    // Pinned at the throat alone, a round neckline would be pulled into a point.
    ...[-0.6, 0, 0.6].map((aside) => ({
      from: onNeckline(anatomy.neck, flatThroat, aside),
      to: onNeckline(neck, throat, aside),
    })),
    ...SIDES.flatMap((side) => [
      { from: anatomy.neck[side], to: neck[side] },
      { from: anatomy.shoulder[side], to: tips[side] },
      { from: step(anatomy.neck[side], flatUp, flatCollar), to: step(neck[side], up, collar) },
      ...(hasSleeves ? [1 / 3, 2 / 3] : []).flatMap((t) => [
        { from: between(anatomy.shoulder[side], flatChest[side], t), to: between(tips[side], chest[side], t) },
        { from: onFlatShoulder(setting, side, t), to: between(neck[side], tips[side], t) },
      ]),
    ]),
  ];
  // A print goes on up from the chest at the same width, rather than fanning out to the shoulders.
  const onPrint = (hasSleeves && flatDepth < 0.5 * flatHeight ? [0.28, 0.72] : []).map((u): Pin => ({
    from: step(below.source(u, 0), subtract(middleOf(anatomy.neck), middleOf(flatChest)), 0.4),
    to: step(below.target(u, 0), subtract(middleOf(neck), middleOf(chest)), 0.4),
  }));
  const warp = warpThrough([...onChest, ...onPrint, ...(anatomy.isStrapless ? standingFree : onShoulders)]);

  const source = flatYoke(setting, flatThroat, flatHeight + flatCollar);
  return {
    source,
    target: tabulate((u, v) => warp(source(u, v)), GRID),
    height: height + collar,
    tips,
    throat,
    ridge,
    hasSleeves,
    hasCollar: hasCollar(setting),
    straps: hasSleeves || anatomy.isStrapless ? [] : thinStraps(setting, warp),
  };
};
