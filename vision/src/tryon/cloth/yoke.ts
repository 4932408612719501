import type { UpperAnatomy } from "../../anatomy/anatomy";
import {
  across,
  between,
  bothSides,
  direction,
  distance,
  dot,
  outward,
  type Point,
  type Side,
  SIDES,
  type Sides,
  step,
  subtract,
} from "../../geometry/point";
import { bell, clamp, evenly, lerp } from "../../geometry/scalar";
import { middleOf, type Patch, patchOf, type Span, spanOf, tabulate, widthOf } from "../../geometry/strip";
import { type Pin, warpThrough } from "../../geometry/warp";
import type { Figure } from "../body/figure";
import type { Panel } from "../draw/panel";

/** The part of a top above the armpits. `throat` is where the front of its neckline lands; `underlay` fills gaps. */
export type Yoke = {
  source: Patch;
  target: Patch;
  height: number;
  tips: Sides<Point>;
  throat: Point;
  underlay: Panel[];
};

type YokeSetting = {
  anatomy: UpperAnatomy;
  isCloth: (x: number, y: number) => boolean;
  figure: Figure;
  hasSleeves: boolean;
  /** How far the cloth lies above the shoulders. */
  thickness: number;
  /** The figure's pixels to each of the sticker's. */
  scale: number;
  /** The part below, whose top edge the yoke shares. */
  below: { source: Patch; target: Patch };
};

/** In units: a hood or collar lies down behind the neck rather than standing as tall as it lay flat. */
const TALLEST_COLLAR = 0.17;
/** In units above the armpits: no neckline goes lower, so that the chest stays covered. */
const LOWEST_NECKLINE = 0.05;

/** In units: the neck leans forward and pushes a shallow neckline down by about this. */
const NECK_PUSH = 0.03;

const upFrom = ({ left, right }: Span): Point => across(direction(left, right));

const onNeckline = (neck: Span, throat: Point, aside: number): Point =>
  step(between(neck.left, neck.right, (1 + aside) / 2), subtract(throat, middleOf(neck)), Math.sqrt(1 - aside * aside));

/** Neck and shoulder seams keep their share of the garment's width, so a boat neck stays wide and a strap narrow. */
const restOnShoulders = ({ anatomy, figure, hasSleeves, thickness }: YokeSetting): Record<"neck" | "tips", Span> => {
  const { base } = figure.neck;
  const up = upFrom(figure.shoulderTip);
  const garmentWidth = hasSleeves
    ? Math.min(widthOf(anatomy.shoulder), widthOf(anatomy.armpit))
    : 0.95 * widthOf(anatomy.armpit);
  const shareOf = (seam: Span): number =>
    ((widthOf(seam) / garmentWidth) * widthOf(figure.shoulderTip) - widthOf(base)) /
    (widthOf(figure.shoulderTip) - widthOf(base));
  const along = (share: number): Span =>
    bothSides((side) => step(between(base[side], figure.shoulderTip[side], share), up, thickness));
  const neckShare = clamp(shareOf(anatomy.neck) - 0.14, 0.04, 0.6);
  return {
    neck: along(neckShare),
    tips: along(hasSleeves ? 1 : clamp(shareOf(anatomy.shoulder) - 0.04, neckShare + 0.06, 0.95)),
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

/** Cloth under the shoulder and the armhole, so that no skin shows where a sleeve blends in or the sticker's outline dips. */
const underShoulder = (
  { anatomy }: YokeSetting,
  { neck, tips, chest }: Record<"neck" | "tips" | "chest", Span>,
  side: Side,
): Panel => ({
  source: () => between(anatomy.shoulder[side], middleOf(anatomy.armpit), 0.15),
  target: patchOf([
    spanOf(side, tips[side], between(neck[side], tips[side], 0.35)),
    spanOf(side, chest[side], between(chest[side], middleOf(chest), 0.12)),
  ]),
});

export const shapeYoke = (setting: YokeSetting): Yoke => {
  const { anatomy, figure, hasSleeves, scale, below } = setting;
  const { neck, tips } = restOnShoulders(setting);
  const [flatUp, up] = [upFrom(anatomy.armpit), upFrom(neck)];
  const [flatChest, chest] = [below.source, below.target].map((patch) => ({ left: patch(0, 0), right: patch(1, 0) }));
  const flatHeight = Math.max(1, dot(subtract(middleOf(anatomy.neck), middleOf(flatChest)), flatUp));
  const height = distance(middleOf(neck), middleOf(chest));

  const flatCollar = Math.max(middleOf(anatomy.neck).y, 0) + 0.15 * flatHeight;
  const collar = Math.min(flatCollar * scale, TALLEST_COLLAR * figure.unit);
  const flatDepth = dot(subtract(middleOf(anatomy.neck), anatomy.throat), flatUp);
  const asCut = (flatDepth / flatHeight) * height;
  const depth = Math.min(
    asCut + NECK_PUSH * figure.unit * bell(asCut / figure.unit, 0.06, 0.06),
    height - LOWEST_NECKLINE * figure.unit,
  );
  const throat = between(middleOf(neck), middleOf(chest), depth / height);

  const onChest = [0, 0.1].flatMap((v) =>
    evenly(9, (u): Pin => ({ from: below.source(u, v), to: below.target(u, v) })),
  );
  const standingFree = evenly(5, (u): Pin => ({
    from: step(below.source(u, 0), flatUp, flatHeight),
    to: step(below.target(u, 0), up, flatHeight * scale),
  }));
  const flatThroat = between(middleOf(anatomy.neck), middleOf(flatChest), Math.min(flatDepth / flatHeight, 0.92));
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
      ...(hasSleeves ? [1 / 3, 2 / 3] : []).map((t) => ({
        from: between(anatomy.shoulder[side], flatChest[side], t),
        to: between(tips[side], chest[side], t),
      })),
    ]),
  ];
  const warp = warpThrough([...onChest, ...(anatomy.isStrapless ? standingFree : onShoulders)]);

  // With sleeves the yoke stops at the armhole seam. Without, it takes in the whole armhole, whose edge is its own.
  const margin = (hasSleeves ? 0.012 : 0.25) * widthOf(flatChest);
  const sideways = direction(flatChest.left, flatChest.right);
  const shoulders = bothSides((side) => step(anatomy.shoulder[side], sideways, outward(side) * margin));
  const rise = dot(subtract(middleOf(shoulders), middleOf(flatChest)), flatUp);
  const crown = bothSides((side) => step(shoulders[side], flatUp, Math.max(flatHeight + flatCollar - rise, 1)));
  const source = patchOf([crown, shoulders, flatChest]);
  return {
    source,
    target: tabulate((u, v) => warp(source(u, v)), 25),
    height: height + collar,
    tips,
    throat,
    underlay: hasSleeves
      ? SIDES.map((side) => underShoulder(setting, { neck, tips, chest }, side))
      : anatomy.isStrapless
        ? []
        : thinStraps(setting, warp),
  };
};
