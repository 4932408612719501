import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CATEGORIES } from "../vocabulary";
import { nextPiece, rollOutfit } from "./dice";
import { isComplete, outfitKey } from "./outfit";

fc.configureGlobal({ seed: 8, numRuns: 300 });

const piece = (id, category, warmth = 3) => ({ id, category, warmth });
const MILD = { warmth: 3, outerReason: null };
const COLD = { warmth: 5, outerReason: "coldAndRain" };
const BASICS = [piece("top", "top"), piece("bottom", "bottom"), piece("shoes", "shoes")];

const warmths = fc.integer({ min: 1, max: 5 });
const throws = fc.record({
  garments: fc
    .array(fc.tuple(fc.constantFrom(...CATEGORIES), warmths), { minLength: 3, maxLength: 30, size: "max" })
    .map((facts) => facts.map(([category, warmth], index) => piece(`g${index}`, category, warmth)))
    .filter(isComplete),
  climate: fc.record({ warmth: warmths, outerReason: fc.constantFrom(null, "rain") }),
  seed: fc.uuid(),
});
const always = (check) => () => fc.assert(fc.property(throws, check));

const rolled = (dice) => rollOutfit(dice).garmentIds.map((id) => dice.garments.find((garment) => garment.id === id));
const inRow = (pieces, row) => pieces.filter(({ category }) => category === row);
const suits =
  ({ climate }) =>
  (garment) =>
    Math.abs(garment.warmth - climate.warmth) <= 1;

describe("every roll", () => {
  test(
    "is complete, with one piece a row and never a dress with separates",
    always((dice) => {
      const rows = rolled(dice).map(({ category }) => category);
      expect(isComplete(rolled(dice))).toBe(true);
      expect(new Set(rows).size).toBe(rows.length);
      expect(rows.includes("dress")).toBe(!rows.includes("top") && !rows.includes("bottom"));
    }),
  );

  test(
    "strays from the day's warmth only where a row has nothing nearer, and says so",
    always((dice) => {
      const strays = rolled(dice).filter((garment) => !suits(dice)(garment));
      const gap = ({ warmth }) => Math.abs(warmth - dice.climate.warmth);
      expect(rollOutfit(dice).stretched).toEqual(strays.map(({ category }) => category));
      for (const stray of strays) expect(gap(stray)).toBe(Math.min(...inRow(dice.garments, stray.category).map(gap)));
    }),
  );

  test(
    "has an outer exactly when the day asks for one, or says that none is owned",
    always((dice) => {
      const [isAsked, isOwned] = [dice.climate.outerReason !== null, inRow(dice.garments, "outer").length > 0];
      expect(inRow(rolled(dice), "outer").length > 0).toBe(isAsked && isOwned);
      expect(rollOutfit(dice).lacksOuter).toBe(isAsked && !isOwned);
    }),
  );

  test(
    "fills head and accessories exactly when one suits the day",
    always((dice) => {
      for (const row of ["head", "accessory"]) {
        expect(inRow(rolled(dice), row).length > 0).toBe(inRow(dice.garments, row).some(suits(dice)));
      }
    }),
  );

  test(
    "keeps a locked row",
    always((dice) => {
      for (const kept of rolled(dice)) {
        expect(rolled({ ...dice, seed: "another", climate: COLD, locked: { [kept.category]: [kept] } })).toContain(
          kept,
        );
      }
    }),
  );

  test(
    "differs from the last whenever a row has a second piece that suits",
    always((dice) => {
      const last = rollOutfit(dice).garmentIds;
      fc.pre(rolled(dice).some(({ category }) => inRow(dice.garments, category).filter(suits(dice)).length > 1));
      expect(outfitKey(rollOutfit({ ...dice, avoid: [last] }).garmentIds)).not.toBe(outfitKey(last));
    }),
  );

  test(
    "is the same in whatever order the wardrobe is held",
    always((dice) => {
      expect(rollOutfit({ ...dice, garments: dice.garments.toReversed() })).toEqual(rollOutfit(dice));
    }),
  );
});

describe("the dice", () => {
  test("names what a wardrobe of shoes lacks", () => {
    expect(rollOutfit({ garments: [piece("a", "shoes")], climate: MILD, seed: "" })).toEqual({
      isPossible: false,
      missing: ["top", "bottom"],
    });
  });

  test("does not answer a locked top with a dress", () => {
    const garments = [piece("a", "top"), piece("b", "dress"), piece("c", "shoes")];
    expect(rollOutfit({ garments, climate: MILD, seed: "", locked: { top: [garments[0]] } }).missing).toEqual([
      "bottom",
    ]);
  });

  test("leaves a row that is locked empty", () => {
    const garments = [...BASICS, piece("hat", "head")];
    expect(rolled({ garments, climate: MILD, seed: "", locked: { head: [] } })).toEqual(BASICS);
  });

  test("takes a dress that suits the day over separates that do not", () => {
    expect(
      rollOutfit({ garments: [...BASICS, piece("knit", "dress", 4)], climate: COLD, seed: "" }).garmentIds,
    ).toEqual(["knit", "shoes"]);
  });

  test("gives every suitable piece an even chance", () => {
    const garments = [...BASICS, piece("top2", "top"), piece("top3", "top"), piece("dress", "dress")];
    const leads = Array.from(
      { length: 2000 },
      (_, seed) => rollOutfit({ garments, climate: MILD, seed: `${seed}` }).garmentIds[0],
    );
    for (const id of ["top", "top2", "top3", "dress"]) {
      expect(leads.filter((lead) => lead === id).length / leads.length).toBeCloseTo(0.25, 1);
    }
  });
});

describe("swapping a piece", () => {
  const tops = [piece("b", "top"), piece("c", "top"), piece("a", "top"), piece("wool", "top", 5)];

  test("goes round those that suit the day", () => {
    expect(tops.slice(0, 3).map((top) => nextPiece(top, tops, MILD).id)).toEqual(["c", "a", "b"]);
  });

  test("takes the nearest when no other suits, and nothing when there is no other", () => {
    expect(nextPiece(tops[2], tops.slice(2), MILD).id).toBe("wool");
    expect(nextPiece(BASICS[0], BASICS, MILD)).toBeUndefined();
  });
});
