import type { UpperAnatomy } from "../../anatomy/anatomy";
import { bothSides, direction, distance, outward, SIDES, step } from "../../geometry/point";
import { bell, clamp, lerp, mean, smoothStep } from "../../geometry/scalar";
import { heightAbove, middleOf, type Span, spanAt, spanDistance, upFrom, widthOf } from "../../geometry/strip";
import type { Figure } from "../body/figure";
import type { Clothing } from "./clothing";
import type { Neckline } from "./neck/neckline";
import type { Opening } from "./neck/opening";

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

type Seams = Record<"rim" | "neck" | "shoulder", Span>;

/** Where a neckline and the seams of the shoulders lie on the figure: alike on both sides, however the piece lay. */
export type Tailored = Opening & Seams;

// Places on a shoulder are shares of the way from the neck to its tip.

/** The farthest out that an armhole rests. */
const WIDEST_ARMHOLE = 0.88;
/** Where a sleeve is set in, and by how many units the cloth has rounded off there. */
const SLEEVE_SEAM = {
  inner: { place: 0.95, drop: 0.024 },
  outer: { place: 1, drop: 0.014 },
  tailored: { place: 1.04, drop: 0.006 },
  gilet: { place: WIDEST_ARMHOLE, drop: 0.03 },
};
/** The sines of their slope: shoulders that are square, and ones that fall too steeply to be rounded further. */
const SLOPE = { square: 0.38, steep: 0.55 };
/** The farthest out that a neckline rests. A sweatshirt's or an outer's is close, though a hanger pulls it wide. */
const WIDEST_NECK = { close: 0.15, any: 0.55 };
/** A V that rested nearer would seem to climb the neck. */
const CLOSEST_V = 0.15;
/** How much nearer the neck a neckline rests than it lay, and the narrowest shoulder beside it. */
const DRAWN_IN = { sleeved: 0.16, sleeveless: 0.05 };
const NARROWEST_SHOULDER = 0.18;

/** In units: how high a collar stands above the base of the neck, and how far out from there its foot lies. */
const COLLAR = {
  height: { standing: [0.05, 0.1], folded: [0.04, 0.055] },
  flare: [0.035, 0.07],
  leastOpening: 0.045,
} as const;
/** The largest share of a neck that a collar covers. */
const MOST_OF_NECK = 0.55;
/** The peaks of a bodice that does not reach the shoulders: in units above the armpits, and apart against the chest's width. */
const PEAKS = {
  straps: { height: [0.1, 0.27], apart: [0.55, 0.72] },
  strapless: { height: [0.08, 0.1], apart: [0.55, 0.92] },
} satisfies Record<string, Record<string, [number, number]>>;
/** In units. */
const STRAP_WIDTH = [0.02, 0.042] as const;

/** In units above the armpits: no neckline goes lower, so that the chest stays covered. */
const LOWEST_NECKLINE = 0.05;
/** In units: the neck leans forward and pushes a shallow neckline down by about this. */
const NECK_PUSH = 0.03;
/** In units below the base of the neck: the highest that each neckline closes, and the lowest that a shirt and a hood do. */
const THROAT = { crew: 0.065, vee: 0.14, shirt: 0.09, openShirt: 0.115, rollNeck: -0.04, hood: 0.12, openHood: 0.17 };
/** In units: the least that an edge sags between its ends. */
const SAG = { band: 0.05, bodice: 0.015 };

const ROUNDNESS = { pointed: 1.15, crew: 2.1, shirt: [1.25, 1.5], scoop: [1.8, 4] } as const;
/** The roundest that a V lies. */
const ROUNDEST_V = 1.4;
/** Depths against widths: a shallower V is round once a neck fills it. */
const SHALLOWEST_V = [0.3, 0.42] as const;

const isJacket = ({ facts }: Clothing): boolean => facts.category === "outer" && facts.kind !== "cardigan";

export const isTailored = ({ anatomy, facts }: Clothing<UpperAnatomy>): boolean =>
  facts.kind === "blazer" || anatomy.neckStyle === "lapels";

const widened = (span: Span, by: number): Span =>
  bothSides((side) => step(span[side], direction(span.left, span.right), outward(side) * by));

const raised = (span: Span, by: number): Span => bothSides((side) => step(span[side], upFrom(span), by));

/** The place at which the shoulders are so wide. */
const placeAt = ({ neck, shoulderTip }: Figure, width: number): number =>
  (width - widthOf(neck.base)) / (widthOf(shoulderTip) - widthOf(neck.base));

const onShoulders = ({ figure, thickness }: Fitting, place: number): Span =>
  raised(spanAt([figure.neck.base, figure.shoulderTip], place), thickness);

/** A seam keeps its share of the garment's width, so a boat neck stays wide and a racer narrow. */
const placeAsCut = ({ piece: { anatomy, sleeves }, figure }: Fitting, seam: Span): number => {
  const [shoulders, chest] = [anatomy.shoulder, anatomy.armpit].map(widthOf);
  const share = widthOf(seam) / (sleeves ? Math.min(shoulders, chest) : 0.95 * chest);
  return placeAt(figure, share * widthOf(figure.shoulderTip)) - DRAWN_IN[sleeves ? "sleeved" : "sleeveless"];
};

const seamsFrom = (fitting: Fitting, neckPlace: number): Omit<Seams, "rim"> => {
  const { piece, figure } = fitting;
  const isOuter = piece.facts.category === "outer";
  const seam = SLEEVE_SEAM[!isOuter ? "inner" : !piece.sleeves ? "gilet" : isTailored(piece) ? "tailored" : "outer"];
  const nearest = isJacket(piece) ? WIDEST_ARMHOLE : neckPlace + NARROWEST_SHOULDER;
  const armhole = clamp(placeAsCut(fitting, piece.anatomy.shoulder), nearest, WIDEST_ARMHOLE);
  const slope = mean(SIDES.map((side) => direction(figure.neck.base[side], figure.shoulderTip[side]).y));
  const drop = piece.sleeves || isOuter ? seam.drop * smoothStep(SLOPE.steep, SLOPE.square, slope) : 0;
  return {
    neck: onShoulders(fitting, neckPlace),
    shoulder: raised(onShoulders(fitting, piece.sleeves ? seam.place : armhole), -drop * figure.unit),
  };
};

const restOnShoulders = (fitting: Fitting): Seams => {
  const { piece, neckline, figure, thickness } = fitting;
  const isClose = neckline.finish === "hood" || piece.facts.kind === "sweatshirt" || piece.facts.category === "outer";
  const widest = WIDEST_NECK[isClose ? "close" : "any"];
  const isVee = !isClose && piece.anatomy.neckStyle === "vee";
  const closest = isVee ? CLOSEST_V : placeAt(figure, widthOf(figure.neck.base) + thickness);
  const seams = seamsFrom(fitting, clamp(placeAsCut(fitting, neckline.neck), closest, widest));
  return { ...seams, rim: seams.neck };
};

const standRoundNeck = (fitting: Fitting): Seams => {
  const { piece, neckline, figure, thickness, scale } = fitting;
  const { base, top } = figure.neck;
  const worn = (length: number, [least, most]: readonly [number, number]): number =>
    clamp(length * scale, least * figure.unit, most * figure.unit);
  const height = worn(
    heightAbove(neckline.neck, middleOf(neckline.rim)),
    COLLAR.height[piece.collar && piece.anatomy.neckStyle !== "standing" ? "folded" : "standing"],
  );
  const flare = worn((widthOf(neckline.neck) - widthOf(neckline.rim)) / 2, COLLAR.flare);
  const onNeck = spanAt([base, top], Math.min(MOST_OF_NECK, height / spanDistance(base, top)));
  const rim = isJacket(piece) ? widened(onNeck, thickness) : onNeck;
  return { ...seamsFrom(fitting, clamp(placeAt(figure, widthOf(rim) + 2 * flare), 0.1, WIDEST_NECK.any)), rim };
};

const restOnBust = ({ neckline, figure: { unit }, flatChest, chest, scale }: Fitting): Seams => {
  const peaks = PEAKS[neckline.finish === "straps" ? "straps" : "strapless"];
  const height = clamp((heightAbove(flatChest, middleOf(neckline.shoulder)) * scale) / unit, ...peaks.height);
  const apart = clamp(widthOf(neckline.shoulder) / widthOf(flatChest), ...peaks.apart);
  const shoulder = raised(widened(chest, ((apart - 1) * widthOf(chest)) / 2), height * unit);
  const strap = 0.8 * scale * distance(neckline.neck.left, neckline.shoulder.left);
  const neck = widened(shoulder, -unit * clamp(strap / unit, ...STRAP_WIDTH));
  return { rim: neck, neck, shoulder };
};

const SEAMS = {
  band: restOnShoulders,
  hood: restOnShoulders,
  collar: standRoundNeck,
  straps: restOnBust,
  strapless: restOnBust,
};

/** In units below the line between the seams at the neck. */
const throatDepth = ({ piece, neckline, figure, flatChest, chest, scale }: Fitting, { rim, neck }: Seams): number => {
  const { unit } = figure;
  const { neckStyle } = piece.anatomy;
  const flatHeight = Math.max(1, heightAbove(flatChest, middleOf(neckline.neck)));
  const flatDepth = -heightAbove(neckline.neck, neckline.throat);
  const height = spanDistance(neck, chest);
  // A neckline is stretched only half as much as the yoke round it.
  const stretch = height / flatHeight;
  const asCut = (flatDepth * Math.min(stretch, (stretch + scale) / 2)) / unit;
  const pushed = asCut + NECK_PUSH * bell(asCut, 0.06, 0.06);
  const lowest = height / unit - LOWEST_NECKLINE;
  const [base, top] = [figure.neck.base, rim].map((span) => -heightAbove(neck, middleOf(span)) / unit);
  switch (neckline.finish) {
    case "band":
      return clamp(pushed, Math.max(SAG.band, base + THROAT[neckStyle === "vee" ? "vee" : "crew"]), lowest);
    case "hood":
      return clamp(pushed, base + THROAT.hood, flatDepth < flatHeight / 2 ? base + THROAT.openHood : lowest);
    case "collar": {
      const isFolded = neckStyle === "turnDown" || neckStyle === "lapels";
      const highest = Math.max(base + THROAT[isFolded ? "shirt" : "rollNeck"], top + COLLAR.leastOpening);
      return clamp(pushed, highest, neckStyle === "turnDown" && piece.collar ? base + THROAT.openShirt : lowest);
    }
    default:
      return clamp(asCut, SAG.bodice, lowest);
  }
};

const wornRoundness = ({ piece, neckline: { finish, rim, throat, roundness } }: Fitting): number => {
  const { neckStyle } = piece.anatomy;
  if (neckStyle === "turnDown") return clamp(roundness, ...ROUNDNESS.shirt);
  const isVee = finish === "band" ? neckStyle === "vee" : finish === "collar" && piece.facts.category === "outer";
  if (isVee || finish === "strapless") return ROUNDNESS.pointed;
  const scoop = finish === "band" ? clamp(roundness, ...ROUNDNESS.scoop) : ROUNDNESS.crew;
  const depth = distance(middleOf(rim), throat) / widthOf(rim);
  // A collar can be undone, but is never scooped out.
  const asCut = roundness < ROUNDEST_V || finish === "collar" ? ROUNDNESS.pointed : scoop;
  if (finish === "straps") return asCut;
  return lerp(ROUNDNESS.crew, asCut, smoothStep(...SHALLOWEST_V, depth));
};

export const tailor = (fitting: Fitting): Tailored => {
  const seams = SEAMS[fitting.neckline.finish](fitting);
  const from = middleOf(seams.neck);
  const throat = step(
    from,
    direction(from, middleOf(fitting.chest)),
    fitting.figure.unit * throatDepth(fitting, seams),
  );
  return { ...seams, throat, roundness: wornRoundness(fitting) };
};
