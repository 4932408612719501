import type { UpperAnatomy } from "../../anatomy/anatomy";
import { march, type Path } from "../../geometry/path";
import { between, bothSides, direction, distance, outward, type Side, type Sides, step } from "../../geometry/point";
import { bell, clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { dropSpikes, smoothSeries, tautOver } from "../../geometry/series";
import { heightAbove, middleOf, type Span, spanAt, upFrom, widthOf } from "../../geometry/strip";
import type { Figure } from "../body/figure";
import type { Clothing } from "./clothing";
import { frontOf } from "./flat";
import { type Neckline, type Opening, SHIRTS } from "./neckline";

/** A piece above its armpits, and what it is put on. */
export type Fitting = {
  piece: Clothing<UpperAnatomy>;
  neckline: Neckline;
  figure: Figure;
  /** The line across the armpits, in the piece's photo and on the figure. */
  flatChest: Span;
  chest: Span;
  /** How far the cloth lies above the shoulders. */
  thickness: number;
  /** The figure's pixels to each of the sticker's. */
  scale: number;
};

/** Where a neckline and the seams of the shoulders lie on the figure: alike on both sides, however the piece lay. */
export type Tailored = Opening & { neck: Span; shoulder: Span };

/** The share of the way from the neck to the shoulder's tip at which cloth starts to round off. */
const ROUNDS_OFF_AT = 0.88;
/** A jacket holds its own shoulders further out, and so many units higher. */
const STIFF_SHOULDER = { share: 0.96, padding: 0.014 };
/** In units above the armpits: no neckline goes lower, so that the chest stays covered. */
const LOWEST_NECKLINE = 0.05;
/** In units above the armpits: the peaks of a bodice that does not reach the shoulders. */
const PEAKS = { straps: [0.1, 0.2], strapless: [0.08, 0.1] } as const;
/** In units: the neck leans forward and pushes a shallow neckline down by about this. */
const NECK_PUSH = 0.03;
/** In units below the base of the neck: the highest that each neckline closes, and the lowest that a hood does. */
const THROAT = { crew: 0.065, shirt: 0.06, stand: -0.04, hood: 0.07, openHood: 0.17 };
/** In units: how high a collar stands above the base of the neck, and how far out from there its foot lies. */
const COLLAR = { height: [0.05, 0.1], flare: [0.035, 0.07] } as const;
/** Depth against width. However it lay, a shallower neckline is round once a neck fills it. */
const SHALLOWEST_V = [0.3, 0.42] as const;
const NARROWEST_STRAP = 0.02;
const ARMHOLE_POINTS = 13;

const isStiff = ({ facts }: Clothing): boolean => facts.category === "outer" && facts.kind !== "cardigan";

const widened = (span: Span, by: number): Span =>
  bothSides((side) => step(span[side], direction(span.left, span.right), outward(side) * by));

const wornRoundness = ({ piece, neckline: { finish, rim, throat, roundness } }: Fitting): number => {
  if (SHIRTS.includes(piece.facts.kind)) return clamp(roundness, 1.25, 1.5);
  const asCut = roundness < 1.4 ? 1.15 : clamp(roundness, 1.8, finish === "band" ? 4 : 2);
  if (finish === "collar" && piece.facts.category === "outer") return 1.2;
  if (finish === "straps" || finish === "strapless") return asCut;
  return lerp(2.1, asCut, smoothStep(...SHALLOWEST_V, distance(middleOf(rim), throat) / widthOf(rim)));
};

/** Neck and shoulder seams keep their share of the garment's width, so a boat neck stays wide and a strap narrow. */
const restOnShoulders = ({
  piece,
  neckline,
  figure,
  thickness,
  scale,
}: Fitting): Omit<Tailored, "throat" | "roundness"> => {
  const {
    unit,
    shoulderTip,
    neck: { base, top },
  } = figure;
  const { anatomy, sleeves } = piece;
  const garmentWidth = sleeves
    ? Math.min(widthOf(anatomy.shoulder), widthOf(anatomy.armpit))
    : 0.95 * widthOf(anatomy.armpit);
  const shareAt = (width: number): number => (width - widthOf(base)) / (widthOf(shoulderTip) - widthOf(base));
  const shareOf = (seam: Span): number => shareAt((widthOf(seam) / garmentWidth) * widthOf(shoulderTip));
  const along = (share: number, padding = 0): Span =>
    bothSides((side) =>
      step(between(base[side], shoulderTip[side], share), upFrom(shoulderTip), thickness + padding * unit),
    );
  const shoulderFrom = (share: number): Span =>
    isStiff(piece) && sleeves
      ? along(STIFF_SHOULDER.share, STIFF_SHOULDER.padding)
      : along(
          sleeves || isStiff(piece)
            ? ROUNDS_OFF_AT
            : clamp(shareOf(anatomy.shoulder) - 0.04, share + 0.18, ROUNDS_OFF_AT),
        );

  if (neckline.finish !== "collar") {
    const asCut = shareOf(anatomy.neck) - (sleeves ? 0.16 : 0.06);
    const share = clamp(
      asCut,
      shareAt(widthOf(base) + thickness),
      neckline.finish === "hood" || piece.facts.kind === "sweatshirt" ? 0.15 : 0.55,
    );
    return { rim: along(share), neck: along(share), shoulder: shoulderFrom(share) };
  }
  const height = unit * clamp((heightAbove(neckline.neck, middleOf(neckline.rim)) * scale) / unit, ...COLLAR.height);
  const rim = widened(
    spanAt([base, top], Math.min(0.8, height / distance(middleOf(base), middleOf(top)))),
    thickness - (isStiff(piece) ? 0 : 0.01 * unit),
  );
  const flare = unit * clamp(((widthOf(neckline.neck) - widthOf(neckline.rim)) * scale) / (2 * unit), ...COLLAR.flare);
  const share = clamp(shareAt(widthOf(rim) + 2 * flare), 0.1, 0.55);
  return { rim, neck: along(share), shoulder: shoulderFrom(share) };
};

const restOnBust = ({
  neckline,
  figure: { unit },
  flatChest,
  chest,
  scale,
}: Fitting): Omit<Tailored, "throat" | "roundness"> => {
  const [lowest, highest] = PEAKS[neckline.finish === "straps" ? "straps" : "strapless"];
  const height = clamp(heightAbove(flatChest, middleOf(neckline.shoulder)) * scale, lowest * unit, highest * unit);
  const share = clamp(
    widthOf(neckline.shoulder) / widthOf(flatChest),
    0.55,
    neckline.finish === "straps" ? 0.72 : 0.92,
  );
  const shoulder = bothSides((side) => step(between(middleOf(chest), chest[side], share), upFrom(chest), height));
  const strap = 0.8 * scale * distance(neckline.neck.left, neckline.shoulder.left);
  const neck = widened(shoulder, -Math.max(NARROWEST_STRAP * unit, strap));
  return { rim: neck, neck, shoulder };
};

/** In units below the line between the seams at the neck. */
const throatDepth = ({ piece, neckline, figure, flatChest, chest, scale }: Fitting, neck: Span): number => {
  const { unit } = figure;
  const { finish } = neckline;
  const [flatHeight, height] = [
    Math.max(1, heightAbove(flatChest, middleOf(neckline.neck))),
    distance(middleOf(neck), middleOf(chest)),
  ];
  const flatDepth = -heightAbove(neckline.neck, neckline.throat);
  // A neckline is stretched only half as much as the yoke round it.
  const stretch = height / flatHeight;
  const asCut = (flatDepth * Math.min(stretch, (stretch + scale) / 2)) / unit;
  const lowest = height / unit - LOWEST_NECKLINE;
  if (finish === "straps" || finish === "strapless") return clamp(asCut, 0.015, lowest);

  const base = -heightAbove(neck, middleOf(figure.neck.base)) / unit;
  const pushed = asCut + NECK_PUSH * bell(asCut, 0.06, 0.06);
  if (finish === "hood")
    return clamp(pushed, base + THROAT.hood, flatDepth < flatHeight / 2 ? base + THROAT.openHood : lowest);
  if (finish === "band") return clamp(pushed, Math.max(0.05, base + THROAT.crew), lowest);
  return clamp(pushed, base + THROAT[SHIRTS.includes(piece.facts.kind) ? "shirt" : "stand"], lowest);
};

export const tailor = (fitting: Fitting): Tailored => {
  const { neckline, figure, chest } = fitting;
  const seams = (neckline.finish === "straps" || neckline.finish === "strapless" ? restOnBust : restOnShoulders)(
    fitting,
  );
  const from = middleOf(seams.neck);
  const depth = Math.max(
    figure.unit * throatDepth(fitting, seams.neck),
    neckline.finish === "collar" ? 0.045 * figure.unit - heightAbove(seams.neck, middleOf(seams.rim)) : 0,
  );
  return { ...seams, throat: step(from, direction(from, middleOf(chest)), depth), roundness: wornRoundness(fitting) };
};

/** The edges of a piece without sleeves from its shoulders to the chest: as they lie, and evened out on the figure. */
export const traceArmholes = (fitting: Fitting, tailored: Tailored): Record<"flat" | "worn", Sides<Path>> => {
  const { piece, neckline, flatChest, chest } = fitting;
  const [isFront, width] = [frontOf(piece), widthOf(flatChest)];
  const scooped = (shoulder: Span, line: Span, side: Side, insets: number[]): Path =>
    evenly(ARMHOLE_POINTS, (t, at) =>
      step(between(shoulder[side], line[side], t), direction(line[side], middleOf(line)), insets[at]),
    );
  const insets = bothSides((side) => {
    const outside = scooped(
      neckline.shoulder,
      flatChest,
      side,
      evenly(ARMHOLE_POINTS, () => 0),
    );
    const walks = outside.map((from) =>
      march(from, direction(flatChest[side], middleOf(flatChest)), 0.25 * width, (x, y) => !isFront(x, y)),
    );
    return smoothSeries(
      tautOver(
        dropSpikes(
          walks.map((walk) => (walk < 0.25 * width ? walk : 0)),
          1,
        )
          .with(0, 0)
          .with(-1, 0),
      ),
      1,
    );
  });
  const depth = (isStiff(piece) ? 0.4 : 1) * (widthOf(chest) / width);
  const even = insets.left.map((inset, at) => (depth * (inset + insets.right[at])) / 2);
  return {
    flat: bothSides((side) => scooped(neckline.shoulder, flatChest, side, insets[side])),
    worn: bothSides((side) => scooped(tailored.shoulder, chest, side, even)),
  };
};
