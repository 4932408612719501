import { type Category, DUPLICATE_ABOVE, KINDS_BY_CATEGORY } from "@penderie/core";
import type { SeenPiece } from "../types";
import { graderFor } from "./grade";
import type { Traits } from "./likeness";
import { claimOfName } from "./naming";
import { type Claim, FLAT, HEELED, oddsOf } from "./odds";
import { sameness } from "./sameness";
import { traitsOf } from "./traitsOf";

/** At this grade, passing a garment off is as likely to be wrong as calling the piece missing. */
const LEAST_GRADE = 0.48;
/** Nobody wants to read that black heels are missing while owning some, so going by the piece's name adds this. */
const NAMESAKE = 0.12;
/** The grade can hardly tell one print from the next, so a printed piece asks for this much more. */
const PRINT = 0.06;

/** Pieces never match if they are this likely to be on opposite sides. A heel is hard to see, so it must be surer. */
const DIVIDES: { category?: Category; sides: [Claim, Claim]; odds: number }[] = [
  { sides: [{ pattern: ["plain"] }, { pattern: ["stripes", "check", "print"] }], odds: 0.9 },
  {
    category: "bottom",
    sides: [{ kind: ["skirt"] }, { kind: KINDS_BY_CATEGORY.bottom.filter((kind) => kind !== "skirt") }],
    odds: 0.5,
  },
  { category: "dress", sides: [{ sleeve: ["sleeveless"] }, { sleeve: ["long"] }], odds: 0.6 },
  { category: "shoes", sides: [{ shoeCut: HEELED }, { shoeCut: FLAT }], odds: 0.68 },
  { category: "shoes", sides: [{ shoeCut: ["tallBoot"] }, { shoeCut: FLAT }], odds: 0.6 },
];

const oddsOfOpposites = ([one, other]: Claim[], a: Traits, b: Traits): number =>
  oddsOf(one, a) * oddsOf(other, b) + oddsOf(other, a) * oddsOf(one, b);

/** A garment's grade as a stand-in for the piece, or 0 if it is no match. */
const matcherFor = (piece: SeenPiece): ((owned: Traits) => number) => {
  const [wanted, name, gradeOf] = [traitsOf(piece), claimOfName(piece), graderFor(piece)];
  const leastGrade = LEAST_GRADE + PRINT * oddsOf({ pattern: ["print"] }, wanted);
  const divides = DIVIDES.filter(({ category }) => !category || category === piece.facts.category);
  return (owned) => {
    if (divides.some(({ sides, odds }) => oddsOfOpposites(sides, wanted, owned) > odds)) return 0;
    const grade = gradeOf(owned) + (name ? NAMESAKE * oddsOf(name, owned) : 0);
    return grade < leastGrade ? 0 : grade;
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
