import {
  CATEGORY_OF_KIND,
  type Category,
  COLOURS,
  DUPLICATE_ABOVE,
  HEM_LENGTHS,
  isClothing,
  KINDS,
  SLEEVE_LENGTHS,
  STYLES,
} from "@penderie/core";
import learned from "../../models/match.json" with { type: "json" };
import type { SeenPiece } from "../types";
import { dot, type Traits, unpackLikeness } from "./likeness";
import { sameness } from "./sameness";
import { colourGaps, excessVariety } from "./tints";

const { affinities, weights, costs } = learned;
type Attribute = keyof typeof affinities;
const ATTRIBUTES = Object.keys(affinities) as Attribute[];

/** Below this, most of the judged pairs were poor ones, and calling the piece missing is more honest. */
const LEAST_MATCH = 0.4;
/** However well the rest agrees, it cannot make up for a plainly different kind, pattern or cut of shoe. */
const LEAST_AGREEMENT: Partial<Record<Attribute, number>> = { kind: 0.2, pattern: 0.1, shoeCut: 0.1 };
/** Nor for hems this many of HEM_LENGTHS apart: nearly two, as from hip to knee. */
const MOST_HEM_GAP = 1.75;

const expectedHem = ({ hem }: Traits): number => hem.reduce((sum, odds, place) => sum + odds * place, 0);

/** The odds of the kinds, given that the category is right. */
const traitsOf = ({ facts, likeness }: SeenPiece): Traits => {
  const traits = unpackLikeness(likeness);
  const kinds = traits.kind.map((odds, place) => (CATEGORY_OF_KIND[KINDS[place]] === facts.category ? odds : 0));
  const total = kinds.reduce((sum, odds) => sum + odds);
  return { ...traits, kind: kinds.map((odds) => odds / total) };
};

/** A fact that is not the likeliest may be its owner's correction, so it counts as certain. */
const trusting = <T>(fact: T | null, values: readonly T[], odds: Float32Array): Float32Array =>
  fact === null || odds[values.indexOf(fact)] === Math.max(...odds)
    ? odds
    : odds.map((_, place) => Number(values[place] === fact));

const asFiled = (garment: SeenPiece): Traits => {
  const [{ facts }, traits] = [garment, traitsOf(garment)];
  return {
    ...traits,
    kind: trusting(facts.kind, KINDS, traits.kind),
    colour: trusting(facts.colour, COLOURS, traits.colour),
    style: trusting(facts.style, STYLES, traits.style),
    sleeve: trusting(facts.sleeveLength, SLEEVE_LENGTHS, traits.sleeve),
    hem: trusting(facts.hemLength, HEM_LENGTHS, traits.hem),
  };
};

/** Grades garments from 0 for a poor stand-in to 1 for a good one, by the sum that training/facts/match.py fitted. */
const matcherFor = (wanted: Traits, category: Category): ((owned: Traits) => number) => {
  const wishes = ATTRIBUTES.filter((name) => weights[category][name] > 0).map((name) => ({
    name,
    liking: wanted[name].map((_, owned) =>
      wanted[name].reduce((sum, odds, value) => sum + odds * affinities[name][value][owned], 0),
    ),
  }));
  return (owned) => {
    if (isClothing(category) && Math.abs(expectedHem(owned) - expectedHem(wanted)) > MOST_HEM_GAP) return 0;
    let merit = weights[category].bias;
    for (const { name, liking } of wishes) {
      const agreement = dot(liking, owned[name]);
      if (agreement <= (LEAST_AGREEMENT[name] ?? 0)) return 0;
      merit += weights[category][name] * Math.log(agreement);
    }
    const { lightness, chroma, hue } = colourGaps(wanted, owned);
    const shade = costs.lightness * lightness + costs.chroma * chroma + costs.hue * hue;
    const variety = costs.busier * excessVariety(owned, wanted) + costs.plainer * excessVariety(wanted, owned);
    return 1 / (1 + Math.exp(shade + variety - merit));
  };
};

/** The garments that could stand in for the piece, best first. None means that it is missing. */
export const rankMatches = <T extends SeenPiece>(piece: SeenPiece, wardrobe: T[]): T[] => {
  const { category } = piece.facts;
  const grade = matcherFor(traitsOf(piece), category);
  const isThePiece = (garment: T): boolean => sameness(piece.likeness, garment.likeness) > DUPLICATE_ABOVE;
  return wardrobe
    .filter(({ facts }) => facts.category === category)
    .map((garment) => ({ garment, match: grade(asFiled(garment)) + Number(isThePiece(garment)) }))
    .filter(({ match }) => match >= LEAST_MATCH)
    .sort((a, b) => b.match - a.match)
    .map(({ garment }) => garment);
};
