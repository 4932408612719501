import type { Essential, Translate } from "@penderie/core";

/** A whole sentence for each case, because a list of nouns cannot be joined rightly in every language. */
export const describeMissing = (t: Translate, missing: Essential[]): string => {
  if (missing.length === 1) return t(`dice.missing.${missing[0]}`);
  if (!missing.includes("shoes")) return t("dice.missing.topAndBottom");
  if (!missing.includes("bottom")) return t("dice.missing.topAndShoes");
  return t(missing.includes("top") ? "dice.missing.all" : "dice.missing.bottomAndShoes");
};
