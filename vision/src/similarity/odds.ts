import {
  COLOURS,
  HEM_LENGTHS,
  type Kind,
  KINDS,
  KINDS_BY_CATEGORY,
  PATTERNS,
  SLEEVE_LENGTHS,
  STYLES,
} from "@penderie/core";
import type { SeenPiece } from "../types";
import { SHOE_CUTS, type Traits, unpackLikeness } from "./likeness";

const VALUES = {
  kind: KINDS,
  colour: COLOURS,
  pattern: PATTERNS,
  style: STYLES,
  sleeve: SLEEVE_LENGTHS,
  hem: HEM_LENGTHS,
  shoeCut: SHOE_CUTS,
};
export type Attribute = keyof typeof VALUES;
export const ATTRIBUTES = Object.keys(VALUES) as Attribute[];

/** Something said of a piece: for each attribute that it speaks of, the values that make it true. */
export type Claim = { [Name in Attribute]?: readonly (typeof VALUES)[Name][number][] };

export const HEELED = ["highSandal", "highShoe", "highBoot"] as const;
export const FLAT = ["backless", "flatSandal", "flatShoe", "flatBoot", "snowBoot"] as const;

/** An owner cannot correct the cut of a shoe, so it follows a corrected kind. */
const CUTS_OF_KIND: Partial<Record<Kind, Claim["shoeCut"]>> = {
  heels: HEELED,
  flats: FLAT,
  trainers: FLAT,
  boots: ["flatBoot", "highBoot", "tallBoot", "snowBoot"],
  sandals: ["backless", "flatSandal", "highSandal"],
};

const oddsOfAny = (name: Attribute, values: readonly string[], traits: Traits): number => {
  const order: readonly string[] = VALUES[name];
  return values.reduce((sum, value) => sum + traits[name][order.indexOf(value)], 0);
};

/** Whether these values together are as likely as any one. */
const areLikeliest = (name: Attribute, values: readonly string[], traits: Traits): boolean => {
  const together = oddsOfAny(name, values, traits);
  return traits[name].every((odds) => odds <= together);
};

export const oddsOf = (claim: Claim, traits: Traits): number =>
  ATTRIBUTES.reduce((odds, name) => (claim[name] ? odds * oddsOfAny(name, claim[name], traits) : odds), 1);

export const holdsOf = (claim: Claim, traits: Traits): boolean =>
  ATTRIBUTES.every((name) => !claim[name] || areLikeliest(name, claim[name], traits));

/** The odds of an attribute's values once it is known to be one of these. */
const given = (name: Attribute, traits: Traits, values: readonly string[] = VALUES[name]): Float32Array => {
  const total = oddsOfAny(name, values, traits);
  return traits[name].map((odds, place) => (values.includes(VALUES[name][place]) ? odds / total : 0));
};

/**
 * The odds of a piece, given its category. A fact that is not the likeliest is its owner's correction or follows from
 * its kind, so it counts as certain.
 */
export const traitsOf = ({ facts, likeness }: SeenPiece): Traits => {
  const read = unpackLikeness(likeness);
  const traits = { ...read, kind: given("kind", read, KINDS_BY_CATEGORY[facts.category]) };
  const trusting = (name: Attribute, fact: string | null): Float32Array =>
    fact === null || areLikeliest(name, [fact], traits) ? traits[name] : given(name, traits, [fact]);
  return {
    ...traits,
    kind: trusting("kind", facts.kind),
    colour: trusting("colour", facts.colour),
    style: trusting("style", facts.style),
    sleeve: trusting("sleeve", facts.sleeveLength),
    hem: trusting("hem", facts.hemLength),
    shoeCut: areLikeliest("kind", [facts.kind], traits)
      ? traits.shoeCut
      : given("shoeCut", traits, CUTS_OF_KIND[facts.kind]),
  };
};
