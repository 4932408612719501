import {
  CATEGORIES,
  type Category,
  COLOURS,
  type GarmentFacts,
  hasSleeves,
  HEM_LENGTHS,
  HEM_LENGTHS_BY_CATEGORY,
  type HemLength,
  type Kind,
  KINDS,
  KINDS_BY_CATEGORY,
  SLEEVE_LENGTHS,
  type SleeveLength,
  STYLES,
} from "@penderie/core";
import { clamp } from "../geometry/scalar";
import { oddsOf } from "../similarity/odds";
import type { Reading } from "./readSquare";

type Limits = { warmth: [least: number, most: number]; sleeves?: SleeveLength[]; hems?: HemLength[] };

const PAST_THE_ELBOW: SleeveLength[] = ["threeQuarter", "long"];
const PAST_THE_KNEE: HemLength[] = ["calf", "ankle"];

/** What a kind's name already says, so that the facts never contradict each other. */
const LIMITS_OF_KIND: Record<Kind, Limits> = {
  cap: { warmth: [2, 3] },
  beanie: { warmth: [4, 5] },
  hat: { warmth: [1, 5] },
  tShirt: { warmth: [1, 2], sleeves: ["short"] },
  longSleeveTop: { warmth: [2, 3], sleeves: PAST_THE_ELBOW },
  tankTop: { warmth: [1, 2], sleeves: ["sleeveless"] },
  polo: { warmth: [1, 3] },
  shirt: { warmth: [1, 3] },
  blouse: { warmth: [1, 3] },
  sweater: { warmth: [3, 5] },
  sweatshirt: { warmth: [3, 4], sleeves: ["long"] },
  hoodie: { warmth: [3, 4], sleeves: ["long"] },
  jacket: { warmth: [3, 5], sleeves: ["long"] },
  denimJacket: { warmth: [3, 4], sleeves: ["long"] },
  leatherJacket: { warmth: [3, 4], sleeves: ["long"] },
  blazer: { warmth: [2, 4], sleeves: PAST_THE_ELBOW },
  cardigan: { warmth: [2, 4] },
  coat: { warmth: [4, 5], sleeves: ["long"] },
  trenchCoat: { warmth: [3, 4], sleeves: ["long"], hems: ["thigh", "knee", "calf"] },
  puffer: { warmth: [4, 5], sleeves: ["long"] },
  gilet: { warmth: [2, 4], sleeves: ["sleeveless"] },
  jeans: { warmth: [2, 4], hems: PAST_THE_KNEE },
  trousers: { warmth: [2, 5], hems: PAST_THE_KNEE },
  joggers: { warmth: [2, 4], hems: PAST_THE_KNEE },
  leggings: { warmth: [2, 4], hems: PAST_THE_KNEE },
  shorts: { warmth: [1, 2], hems: ["thigh", "knee"] },
  skirt: { warmth: [1, 4] },
  dress: { warmth: [1, 4] },
  jumpsuit: { warmth: [1, 5] },
  trainers: { warmth: [2, 3] },
  boots: { warmth: [4, 5] },
  sandals: { warmth: [1, 1] },
  heels: { warmth: [1, 3] },
  flats: { warmth: [2, 3] },
  dressShoes: { warmth: [2, 4] },
  bag: { warmth: [3, 3] },
  backpack: { warmth: [3, 3] },
  belt: { warmth: [3, 3] },
  scarf: { warmth: [3, 5] },
  tie: { warmth: [3, 3] },
  glasses: { warmth: [2, 2] },
  necklace: { warmth: [3, 3] },
  watch: { warmth: [3, 3] },
  gloves: { warmth: [5, 5] },
};

/** Where on a body a piece was found makes that category this many times likelier. */
const WORN_AS_WEIGHT = 20;

const best = <T>(values: readonly T[], score: (value: T) => number): T =>
  values.reduce((leader, value) => (score(value) > score(leader) ? value : leader));

/** `odds` runs along `values`. */
export const likeliest = <T>(values: readonly T[], odds: Float32Array, allowed = values): T =>
  best(allowed, (value) => odds[values.indexOf(value)]);

/** A category's odds are those of all its kinds, so a piece torn between blazer and coat is still an outer. */
export const oddsOfCategory = (category: Category, reading: Reading): number =>
  oddsOf({ kind: KINDS_BY_CATEGORY[category] }, reading);

export const chooseFacts = (reading: Reading, wornAs?: Category): GarmentFacts => {
  const category = best(CATEGORIES, (each) => oddsOfCategory(each, reading) * (each === wornAs ? WORN_AS_WEIGHT : 1));
  const kind = likeliest(KINDS, reading.kind, KINDS_BY_CATEGORY[category]);
  const { warmth, sleeves, hems = HEM_LENGTHS_BY_CATEGORY[category] } = LIMITS_OF_KIND[kind];
  const expectedWarmth = reading.warmth.reduce((sum, odds, index) => sum + odds * (index + 1), 0);
  return {
    category,
    kind,
    colour: likeliest(COLOURS, reading.colour),
    style: likeliest(STYLES, reading.style),
    warmth: clamp(Math.round(expectedWarmth), ...warmth),
    sleeveLength: hasSleeves(category) ? likeliest(SLEEVE_LENGTHS, reading.sleeve, sleeves) : null,
    hemLength: hems.length > 0 ? likeliest(HEM_LENGTHS, reading.hem, hems) : null,
  };
};
