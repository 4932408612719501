import { describe, expect, test } from "vitest";
import { distinctOutfits, isComplete, missingEssentials, piecesOf, tryOnObstacle } from "./outfit";

const filed = (...categories) => categories.map((category) => ({ category, uncropped: false }));

describe("an outfit", () => {
  test.each([
    [["top", "bottom", "shoes"], []],
    [["dress", "shoes"], []],
    [["shoes"], ["top", "bottom"]],
    [["dress", "outer"], ["shoes"]],
    [["outer", "bottom", "shoes"], ["top"]],
    [[], ["top", "bottom", "shoes"]],
  ])("of %j lacks %j", (categories, missing) => {
    expect(missingEssentials(filed(...categories))).toEqual(missing);
    expect(isComplete(filed(...categories))).toBe(missing.length === 0);
  });

  test("becomes incomplete when one of its garments is deleted", () => {
    const wardrobe = { a: { category: "dress" }, b: { category: "shoes" } };
    expect(isComplete(piecesOf(["a", "b"], wardrobe))).toBe(true);
    expect(isComplete(piecesOf(["a", "b"], { a: wardrobe.a }))).toBe(false);
  });

  test("counts once, whatever the order of its garments", () => {
    const outfits = [
      { id: 1, garmentIds: ["a", "b"] },
      { id: 2, garmentIds: ["b", "a"] },
      { id: 3, garmentIds: ["a"] },
    ];
    expect(distinctOutfits(outfits).map(({ id }) => id)).toEqual([1, 3]);
  });

  test("can be tried on with one piece of clothing, none of it uncropped", () => {
    expect(tryOnObstacle(filed("outer"))).toBeNull();
    expect(tryOnObstacle(filed("shoes", "head", "accessory"))).toBe("nothingToWear");
    expect(tryOnObstacle([...filed("top"), { category: "shoes", uncropped: true }])).toBe("touchUpNeeded");
  });
});
