import { COLOURS, HEM_LENGTHS, KINDS, SLEEVE_LENGTHS } from "@penderie/core";
import { bell, clamp, lerp } from "../geometry/scalar";
import { type Profile, profileAt } from "../geometry/series";
import type { Likeness, SeenPiece } from "../types";
import { kinship } from "./kinship";
import { type Traits, unpackLikeness } from "./likeness";

/** From the cosine of two identities to sameness. The middle point is where copies and different garments part. */
const SAMENESS: Profile = [
  [0, 0],
  [0.6, 0.85],
  [1, 1],
];
/** In CIELAB units: other light moves a garment's colour this far, and each further unit takes this off the cosine. */
const RELIGHTING = { reach: 6, penalty: 0.08 };

/** A match scores 1 when kind, colour, pattern and cut all agree. Below this, calling it missing is more honest. */
const LEAST_MATCH = 0.45;
/** In CIELAB units: how far apart two colours can be and still be called a shade of each other. */
const SHADE = 12;

const dot = (a: Float32Array, b: Float32Array): number => a.reduce((sum, value, index) => sum + value * b[index], 0);

/** How much two lists of odds agree, from 0 to 1 (the Bhattacharyya coefficient). */
const agreement = (a: Float32Array, b: Float32Array): number =>
  a.reduce((sum, odds, index) => sum + Math.sqrt(odds * b[index]), 0);

/** Between two average colours. Light changes lightness most, then the strength of a colour, and its hue least. */
const colourGap = (a: Traits, b: Traits): number => {
  const [[lightnessA, ...tintA], [lightnessB, ...tintB]] = [a.tints.subarray(3, 6), b.tints.subarray(3, 6)];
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
  const recolouring = RELIGHTING.penalty * Math.max(0, colourGap(first, second) - RELIGHTING.reach);
  return profileAt(SAMENESS, dot(first.identity, second.identity) - recolouring);
};

const stepsBetween = <T>(scale: readonly T[], a: T | null, b: T | null): number =>
  a && b ? Math.abs(scale.indexOf(a) - scale.indexOf(b)) : 0;

/** The owned garment's kind and colour name count as true, because its owner may have corrected them. */
const matchOf = (wanted: SeenPiece, owned: SeenPiece): number => {
  const [seen, kept] = [unpackLikeness(wanted.likeness), unpackLikeness(owned.likeness)];
  const rivalry = <T>(values: readonly T[], odds: Float32Array, chosen: T, other: T): number =>
    Math.sqrt(clamp(odds[values.indexOf(other)] / odds[values.indexOf(chosen)]));

  const kind = Math.max(
    kinship(wanted.facts.kind, owned.facts.kind),
    0.9 * rivalry(KINDS, seen.kind, wanted.facts.kind, owned.facts.kind),
  );
  const name = rivalry(COLOURS, seen.colour, wanted.facts.colour, owned.facts.colour);
  const shade = bell(colourGap(seen, kept), 0, SHADE);
  const colour = wanted.facts.colour === "multicolour" ? shade * lerp(0.6, 1, name) : lerp(shade, name, 0.6);
  const pattern = lerp(0.3, 1, agreement(seen.pattern, kept.pattern));
  const hem = stepsBetween(HEM_LENGTHS, wanted.facts.hemLength, owned.facts.hemLength);
  const sleeve = stepsBetween(SLEEVE_LENGTHS, wanted.facts.sleeveLength, owned.facts.sleeveLength);
  const cut = 0.92 ** hem * 0.96 ** sleeve * (wanted.facts.style === owned.facts.style ? 1 : 0.96);
  return kind * colour * pattern * cut * lerp(0.95, 1, dot(seen.identity, kept.identity));
};

/** The garments that could stand in for the piece, best first. None means that it is missing. */
export const rankMatches = <T extends SeenPiece>(piece: SeenPiece, wardrobe: T[]): T[] =>
  wardrobe
    .filter(({ facts }) => facts.category === piece.facts.category)
    .map((garment) => ({ garment, match: matchOf(piece, garment) }))
    .filter(({ match }) => match >= LEAST_MATCH)
    .sort((a, b) => b.match - a.match)
    .map(({ garment }) => garment);
