import { type Category, DUPLICATE_ABOVE, isClothing, KINDS_BY_CATEGORY } from "@penderie/core";
import learned from "../../models/match.json" with { type: "json" };
import type { SeenPiece } from "../types";
import { dot, type Traits } from "./likeness";
import { claimOfName } from "./naming";
import { type Attribute, ATTRIBUTES, type Claim, FLAT, HEELED, holdsOf, oddsOf, traitsOf } from "./odds";
import { sameness } from "./sameness";
import { colourGaps, excessVariety } from "./tints";

const { affinities, weights, costs } = learned;

/**
 * The grade that a garment needs. Nobody wants to read that black heels are missing while owning some, so a garment
 * that goes by the piece's name needs far less than one that would stand in under another. The grade cannot tell
 * one print from the next, so a patterned piece asks for most.
 */
const LEAST_MATCH = { namesake: 0.14, plain: 0.36, patterned: 0.55 };
/** Under another name, nothing makes up for a plainly different kind, pattern or cut of shoe. */
const LEAST_AGREEMENT: Partial<Record<Attribute, number>> = { kind: 0.2, pattern: 0.1, shoeCut: 0.1 };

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
  { category: "shoes", sides: [{ shoeCut: ["tallBoot"] }, { shoeCut: [...HEELED, ...FLAT] }], odds: 0.5 },
  { category: "shoes", sides: [{ shoeCut: ["backless"] }, { shoeCut: ["flatShoe", "flatBoot"] }], odds: 0.6 },
];

const expectedHem = ({ hem }: Traits): number => hem.reduce((sum, odds, place) => sum + odds * place, 0);

const oddsOfOpposites = ([one, other]: Claim[], a: Traits, b: Traits): number =>
  oddsOf(one, a) * oddsOf(other, b) + oddsOf(other, a) * oddsOf(one, b);

/** Grades garments up to 1 for a good stand-in, by the sum that training/facts/match.py fitted. A poor one gets 0. */
const matcherFor = (piece: SeenPiece): ((owned: Traits) => number) => {
  const [{ category }, wanted, name] = [piece.facts, traitsOf(piece), claimOfName(piece)];
  const wishes = ATTRIBUTES.filter((attribute) => weights[category][attribute] > 0).map((attribute) => ({
    attribute,
    liking: wanted[attribute].map((_, owned) =>
      wanted[attribute].reduce((sum, odds, value) => sum + odds * affinities[attribute][value][owned], 0),
    ),
  }));
  const leastForOthers = LEAST_MATCH[holdsOf({ pattern: ["plain"] }, wanted) ? "plain" : "patterned"];
  const divides = DIVIDES.filter((divide) => divide.category === category);
  return (owned) => {
    if (isClothing(category) && Math.abs(expectedHem(owned) - expectedHem(wanted)) > MOST_HEM_GAP) return 0;
    const risks = divides.map(({ sides }) => oddsOfOpposites(sides, wanted, owned));
    if (risks.some((risk, place) => risk > divides[place].odds)) return 0;
    const isNamesake = name !== null && holdsOf(name, owned);
    let merit = weights[category].bias;
    for (const { attribute, liking } of wishes) {
      const agreement = dot(liking, owned[attribute]);
      if (!isNamesake && agreement <= (LEAST_AGREEMENT[attribute] ?? 0)) return 0;
      merit += weights[category][attribute] * Math.log(agreement);
    }
    const { lightness, chroma, hue } = colourGaps(wanted, owned);
    const shade = costs.lightness * lightness + costs.chroma * chroma + costs.hue * hue;
    const variety = costs.busier * excessVariety(owned, wanted) + costs.plainer * excessVariety(wanted, owned);
    const grade = 1 / (1 + Math.exp(shade + variety - merit));
    if (grade < (isNamesake ? LEAST_MATCH.namesake : leastForOthers)) return 0;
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
