import {
  CATEGORY_OF_KIND,
  type GarmentFacts,
  garmentFactsSchema,
  hasSleeves,
  HEM_LENGTHS_BY_CATEGORY,
  KINDS_BY_CATEGORY,
} from "@penderie/core";

export type FactName = keyof GarmentFacts;

export const FACT_NAMES = garmentFactsSchema.keyof().options;

/** What a garment carries until it has been filed. */
export const UNFILED: GarmentFacts = {
  category: "top",
  kind: "tShirt",
  colour: "grey",
  style: "casual",
  warmth: 3,
  sleeveLength: null,
  hemLength: null,
};

export const factsOf = (garment: GarmentFacts): GarmentFacts => garmentFactsSchema.parse(garment);

/** Lays the named facts of `chosen` over `base`, then mends whatever no longer goes with the category. */
export const overrideFacts = (base: GarmentFacts, chosen: Partial<GarmentFacts>, names: FactName[]): GarmentFacts => {
  const facts: GarmentFacts = { ...factsOf(base), ...Object.fromEntries(names.map((name) => [name, chosen[name]])) };
  const category =
    names.includes("kind") && !names.includes("category") ? CATEGORY_OF_KIND[facts.kind] : facts.category;
  return {
    ...facts,
    category,
    kind: CATEGORY_OF_KIND[facts.kind] === category ? facts.kind : KINDS_BY_CATEGORY[category][0],
    sleeveLength: hasSleeves(category) ? facts.sleeveLength : null,
    hemLength: HEM_LENGTHS_BY_CATEGORY[category].find((length) => length === facts.hemLength) ?? null,
  };
};
