import {
  CATEGORY_OF_KIND,
  hasSleeves,
  HEM_LENGTHS_BY_CATEGORY,
  type Category,
  type GarmentFacts,
  type HemLength,
  type Kind,
} from "@penderie/core";

const USUAL_HEM: Partial<Record<Category, HemLength>> = { top: "hip", outer: "hip", bottom: "ankle", dress: "knee" };

/** The changes that file a garment under another kind, with only the lengths that its category can have. */
export const refile = ({ sleeveLength, hemLength }: GarmentFacts, kind: Kind): Partial<GarmentFacts> => {
  const category = CATEGORY_OF_KIND[kind];
  return {
    kind,
    category,
    sleeveLength: hasSleeves(category) ? (sleeveLength ?? "long") : null,
    hemLength: HEM_LENGTHS_BY_CATEGORY[category].find((length) => length === hemLength) ?? USUAL_HEM[category] ?? null,
  };
};
