import { expect, it } from "vitest";
import { judgePurchase } from "./verdict";

const CATEGORIES = { tee: "top", shirt: "top", jeans: "bottom", boots: "shoes", frock: "dress", coat: "outer" };

const judge = (category, outfits: string[], sameness = {}) =>
  judgePurchase(
    category,
    Object.entries(CATEGORIES).map(([id, category]) => ({ id, category, sameness: sameness[id] ?? 0 })),
    outfits.map((id) => ({ id, garmentIds: id.split(" ") })),
  );

const TWO_WITH_TOPS = ["tee jeans boots", "shirt jeans boots"];

it("fits from two complete outfits that hold the category", () => {
  expect(judge("top", [...TWO_WITH_TOPS, "frock boots"])).toMatchObject({
    verdict: "fits",
    matchingOutfitIds: TWO_WITH_TOPS,
  });
});

it("counts neither an incomplete outfit nor the same one twice", () => {
  const outfits = ["tee jeans boots", "boots tee jeans", "shirt jeans", "shirt deleted boots"];
  expect(judge("top", outfits)).toMatchObject({ verdict: "noMatch", matchCount: 1, caveat: null });
});

it("calls the closest garment above 0.85 a duplicate, even when the item fits", () => {
  expect(judge("top", TWO_WITH_TOPS, { tee: 0.85 }).verdict).toBe("fits");
  expect(judge("top", TWO_WITH_TOPS, { tee: 0.86, shirt: 0.9 })).toMatchObject({
    verdict: "duplicate",
    duplicateOfId: "shirt",
    matchCount: 2,
  });
});

it("says why it has little to go on", () => {
  expect(judge("outer", TWO_WITH_TOPS).caveat).toBe("firstOfCategory");
  expect(judge("outer", ["frock boots"]).caveat).toBe("fewOutfits");
});
