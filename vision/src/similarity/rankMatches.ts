import { type Category, DUPLICATE_ABOVE, isClothing, KINDS_BY_CATEGORY } from "@penderie/core";
import learned from "../../models/match.json" with { type: "json" };
import type { SeenPiece } from "../types";
import { dot, type Traits } from "./likeness";
import { claimOfName } from "./naming";
import { type Attribute, ATTRIBUTES, type Claim, FLAT, HEELED, holdsOf, oddsOf } from "./odds";
import { sameness } from "./sameness";
import { tintGaps } from "./tints";
import { traitsOf } from "./traitsOf";

const { affinities, weights, costs, softening } = learned;

/**
 * The grade that a garment needs. Nobody wants to read that black heels are missing while owning some, so a garment
 * that goes by the piece's name needs less than one that would stand in under another. The grade cannot tell one
 * print from the next, so a print asks for most.
 */
const LEAST_MATCH = { namesake: 0.3, print: 0.52, other: 0.46 };
/** The very colour does not make up for a plainly different kind or pattern. */
const LEAST_AGREEMENT: Partial<Record<Attribute, number>> = { kind: 0.2, pattern: 0.15 };

/** Pieces never match if their hems are this many of HEM_LENGTHS apart: nearly two, as from hip to knee. */
const MOST_HEM_GAP = 1.75;
/** Nor if they are this likely to be on opposite sides. A heel is hard to see from the front, so it must be surer. */
const DIVIDES: { category: Category; sides: [Claim, Claim]; odds: number }[] = [
  {
    category: "bottom",
    sides: [{ kind: ["skirt"] }, { kind: KINDS_BY_CATEGORY.bottom.filter((kind) => kind !== "skirt") }],
    odds: 0.5,
  },
  { category: "dress", sides: [{ sleeve: ["sleeveless"] }, { sleeve: ["long"] }], odds: 0.6 },
  { category: "shoes", sides: [{ shoeCut: HEELED }, { shoeCut: FLAT }], odds: 0.68 },
  { category: "shoes", sides: [{ shoeCut: ["tallBoot"] }, { shoeCut: FLAT }], odds: 0.6 },
  { category: "shoes", sides: [{ shoeCut: ["backless"] }, { shoeCut: ["flatShoe", "flatBoot"] }], odds: 0.6 },
];

const expectedHem = ({ hem }: Traits): number => hem.reduce((sum, odds, place) => sum + odds * place, 0);

const oddsOfOpposites = ([one, other]: Claim[], a: Traits, b: Traits): number =>
  oddsOf(one, a) * oddsOf(other, b) + oddsOf(other, a) * oddsOf(one, b);

const softened = (odds: Float32Array): Float32Array => {
  const powers = odds.map((each) => each ** softening);
  const total = powers.reduce((sum, power) => sum + power);
  return powers.map((power) => power / total);
};

/** Grades garments up to 1 for the best stand-in, by the sum that training/facts/match.py fitted. */
const graderFor = (category: Category, wanted: Traits): ((owned: Traits) => number) => {
  const wishes = ATTRIBUTES.filter((attribute) => weights[category][attribute] > 0).map((attribute) => {
    const odds = softened(wanted[attribute]);
    const likingFor = (owned: number): number =>
      odds.reduce((sum, each, value) => sum + each * affinities[attribute][value][owned], 0);
    return { attribute, liking: odds.map((_, owned) => likingFor(owned)) };
  });
  return (owned) => {
    let merit = weights[category].bias - dot(costs, tintGaps(wanted, owned));
    for (const { attribute, liking } of wishes) {
      const agreement = dot(liking, softened(owned[attribute]));
      if (agreement < (LEAST_AGREEMENT[attribute] ?? 0)) return 0;
      merit += weights[category][attribute] * Math.log(agreement);
    }
    return 1 / (1 + Math.exp(-merit));
  };
};

/** A garment's grade as a stand-in for the piece, less its risk of being across a divide, or 0 if it is no match. */
const matcherFor = (piece: SeenPiece): ((owned: Traits) => number) => {
  const [{ category }, wanted, name] = [piece.facts, traitsOf(piece), claimOfName(piece)];
  const gradeOf = graderFor(category, wanted);
  const leastForOthers = LEAST_MATCH[holdsOf({ pattern: ["print"] }, wanted) ? "print" : "other"];
  const divides = DIVIDES.filter((divide) => divide.category === category);
  return (owned) => {
    if (isClothing(category) && Math.abs(expectedHem(owned) - expectedHem(wanted)) > MOST_HEM_GAP) return 0;
    const risks = divides.map(({ sides }) => oddsOfOpposites(sides, wanted, owned));
    if (risks.some((risk, place) => risk > divides[place].odds)) return 0;
    const grade = gradeOf(owned);
    if (grade < (name && holdsOf(name, owned) ? LEAST_MATCH.namesake : leastForOthers)) return 0;
    return risks.reduce((left, risk) => left * (1 - risk), grade);
  };
};

/** The garments that could stand in for the piece, best first. None means that it is missing. */
export const rankMatches = <T extends SeenPiece>(piece: SeenPiece, wardrobe: T[]): T[] => {
  const grade = matcherFor(piece);
  const isThePiece = (garment: T): boolean => sameness(piece.likeness, garment.likeness) > DUPLICATE_ABOVE;
  return wardrobe
    .filter(({ facts }) => facts.category === piece.facts.category)
    .map((garment) => ({ garment, match: grade(traitsOf(garment)) + Number(isThePiece(garment)) }))
    .filter(({ match }) => match > 0)
    .sort((a, b) => b.match - a.match)
    .map(({ garment }) => garment);
};
