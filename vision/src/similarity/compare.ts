import {
  COLOURS,
  DUPLICATE_ABOVE,
  type GarmentFacts,
  HEM_LENGTHS,
  KINDS,
  SLEEVE_LENGTHS,
  type Style,
} from "@penderie/core";
import { bell, clamp, lerp } from "../geometry/scalar";
import { type Profile, profileAt } from "../geometry/series";
import type { Likeness, SeenPiece } from "../types";
import { kinship } from "./kinship";
import { type Traits, unpackLikeness } from "./likeness";

type Piece = GarmentFacts & { traits: Traits };

/** From the cosine of two identities to sameness. The middle point is where copies and different garments part. */
const SAMENESS: Profile = [
  [0, 0],
  [0.54, DUPLICATE_ABOVE],
  [1, 1],
];
/** In CIELAB units: other light moves a middling colour this far, and each further unit takes this off the cosine. */
const RELIGHTING = { reach: 6, penalty: 0.12 };

/** A match scores 1 when kind, colour, pattern and cut all agree. Below this, calling it missing is more honest. */
const LEAST_MATCH = 0.62;
/** In CIELAB units: how far apart two colours can be and still be called a shade of each other. */
const SHADE = 15;
/** In CIELAB units: how much more varied a garment's colours can be before it is plainly of two colours. */
const VARIETY = 15;
/** The share of a match that is left when each of these differs. A top's hem counts least, as it may be tucked in. */
const KEPT_DESPITE = { pattern: 0.15, hemStep: 0.8, topHemStep: 0.97, sleeveStep: 0.92, identity: 0.8 };

const FORMALITY: Record<Style, number> = { sporty: 0, outdoor: 0, casual: 1, smart: 2, elegant: 2 };
/** The share of a match that is left at each gap in formality. An outer sets the tone of the whole look. */
const KEPT_AT_FORMALITY_GAP = { outer: [1, 0.75, 0.5], other: [1, 0.96, 0.6] };

const dot = (a: Float32Array, b: Float32Array): number => a.reduce((sum, value, index) => sum + value * b[index], 0);

/** How much two lists of odds agree, from 0 to 1 (the Bhattacharyya coefficient). */
const agreement = (a: Float32Array, b: Float32Array): number =>
  a.reduce((sum, odds, index) => sum + Math.sqrt(odds * b[index]), 0);

const averageOf = ({ tints }: Traits): Float32Array => tints.subarray(3, 6);
const deviationOf = ({ tints }: Traits): Float32Array => tints.subarray(6, 9);

/** Between two average colours. Light changes lightness most, then the strength of a colour, and its hue least. */
const colourGap = (a: Traits, b: Traits): number => {
  const [[lightnessA, ...tintA], [lightnessB, ...tintB]] = [averageOf(a), averageOf(b)];
  const [chromaA, chromaB] = [Math.hypot(...tintA), Math.hypot(...tintB)];
  const hueGap = Math.sqrt(
    Math.max(0, (tintA[0] - tintB[0]) ** 2 + (tintA[1] - tintB[1]) ** 2 - (chromaA - chromaB) ** 2),
  );
  const chroma = (chromaA + chromaB) / 2;
  return Math.hypot(
    (lightnessA - lightnessB) / 3,
    (chromaA - chromaB) / (1 + 0.03 * chroma),
    hueGap / (1 + 0.01 * chroma),
  );
};

/** From 0 to 1: how surely two pictures show the very same garment in the same colour. */
export const sameness = (a: Likeness, b: Likeness): number => {
  const [first, second] = [unpackLikeness(a), unpackLikeness(b)];
  // Light moves a pale colour about twice as far as a dark one.
  const sway = lerp(0.5, 1.35, (averageOf(first)[0] + averageOf(second)[0]) / 200);
  const recolouring = RELIGHTING.penalty * Math.max(0, colourGap(first, second) / sway - RELIGHTING.reach);
  return profileAt(SAMENESS, dot(first.identity, second.identity) - recolouring);
};

const stepsBetween = <T>(scale: readonly T[], a: T | null, b: T | null): number =>
  a && b ? Math.abs(scale.indexOf(a) - scale.indexOf(b)) : 0;

/** From 0 to 1: how close another value came to being chosen. */
const rivalry = <T>(values: readonly T[], odds: Float32Array, chosen: T, other: T): number =>
  Math.sqrt(clamp(odds[values.indexOf(other)] / odds[values.indexOf(chosen)]));

const kindMatch = (wanted: Piece, owned: Piece): number =>
  Math.max(kinship(wanted.kind, owned.kind), 0.85 * rivalry(KINDS, wanted.traits.kind, wanted.kind, owned.kind));

/** The name counts for more than the pixels, which carry the light of two places. "Multicolour" says too little. */
const colourMatch = (wanted: Piece, owned: Piece): number => {
  const name = rivalry(COLOURS, wanted.traits.colour, wanted.colour, owned.colour);
  const shade = bell(colourGap(wanted.traits, owned.traits), 0, SHADE);
  return wanted.colour === "multicolour" ? shade * lerp(0.6, 1, name) : Math.max(0.85 * shade, lerp(shade, name, 0.6));
};

/** Only the garment's excess counts, because folds and shadows add variety to whatever is worn. */
const excessVariety = (wanted: Traits, owned: Traits): number =>
  Math.hypot(...deviationOf(owned).map((deviation, axis) => Math.max(0, deviation - deviationOf(wanted)[axis])));

const patternMatch = (wanted: Piece, owned: Piece): number =>
  lerp(KEPT_DESPITE.pattern, 1, agreement(wanted.traits.pattern, owned.traits.pattern)) *
  bell(excessVariety(wanted.traits, owned.traits), 0, VARIETY);

const styleMatch = (wanted: Piece, owned: Piece): number => {
  const gap = Math.abs(FORMALITY[wanted.style] - FORMALITY[owned.style]);
  return KEPT_AT_FORMALITY_GAP[wanted.category === "outer" ? "outer" : "other"][gap];
};

const hemMatch = (wanted: Piece, owned: Piece): number =>
  KEPT_DESPITE[wanted.category === "top" ? "topHemStep" : "hemStep"] **
  stepsBetween(HEM_LENGTHS, wanted.hemLength, owned.hemLength);

const cutMatch = (wanted: Piece, owned: Piece): number =>
  hemMatch(wanted, owned) *
  styleMatch(wanted, owned) *
  KEPT_DESPITE.sleeveStep ** stepsBetween(SLEEVE_LENGTHS, wanted.sleeveLength, owned.sleeveLength) *
  lerp(KEPT_DESPITE.identity, 1, dot(wanted.traits.identity, owned.traits.identity));

/** The owned garment's facts count as true, whatever its odds say, because its owner may have corrected them. */
const matchOf = (...pair: [wanted: SeenPiece, owned: SeenPiece]): number => {
  const [wanted, owned] = pair.map(({ facts, likeness }) => ({ ...facts, traits: unpackLikeness(likeness) }));
  return kindMatch(wanted, owned) * colourMatch(wanted, owned) * patternMatch(wanted, owned) * cutMatch(wanted, owned);
};

/** The garments that could stand in for the piece, best first. None means that it is missing. */
export const rankMatches = <T extends SeenPiece>(piece: SeenPiece, wardrobe: T[]): T[] =>
  wardrobe
    .filter(({ facts }) => facts.category === piece.facts.category)
    .map((garment) => ({ garment, match: matchOf(piece, garment) }))
    .filter(({ match }) => match >= LEAST_MATCH)
    .sort((a, b) => b.match - a.match)
    .map(({ garment }) => garment);
