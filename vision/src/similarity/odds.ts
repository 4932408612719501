import { COLOURS, HEM_LENGTHS, KINDS, PATTERNS, SLEEVE_LENGTHS, STYLES } from "@penderie/core";
import { SHOE_CUTS, type Traits } from "./likeness";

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

const oddsOfAny = (name: Attribute, values: readonly string[], traits: Traits): number => {
  const order: readonly string[] = VALUES[name];
  return values.reduce((sum, value) => sum + traits[name][order.indexOf(value)], 0);
};

/** Whether these values together are as likely as any one. */
export const areLikeliest = (name: Attribute, values: readonly string[], traits: Traits): boolean => {
  const together = oddsOfAny(name, values, traits);
  return traits[name].every((odds) => odds <= together);
};

export const oddsOf = (claim: Claim, traits: Traits): number =>
  ATTRIBUTES.reduce((odds, name) => (claim[name] ? odds * oddsOfAny(name, claim[name], traits) : odds), 1);

/** The odds of an attribute's values once it is known to be one of these. */
export const given = (name: Attribute, traits: Traits, values: readonly string[] = VALUES[name]): Float32Array => {
  const total = oddsOfAny(name, values, traits);
  return traits[name].map((odds, place) => (values.includes(VALUES[name][place]) ? odds / total : 0));
};
