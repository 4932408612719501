import { CATEGORY_OF_KIND, COLOURS, DUPLICATE_ABOVE, KINDS } from "@penderie/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { rankMatches, sameness } from "./compare";
import { IDENTITY_LENGTH, packLikeness } from "./likeness";

const LAB = { navy: [20, 5, -22], black: [12, 0, 0], red: [45, 62, 40], beige: [74, 4, 18], white: [94, 0, 1] };
const PATTERNS = ["plain", "stripes", "check", "print", "graphic"];

const surely = (values, chosen) => values.map((value) => (value === chosen ? 0.98 : 0.02 / (values.length - 1)));

/** Pieces with the same `angle` are the same garment, and those a quarter turn apart have nothing in common. */
const piece = (
  kind,
  colour,
  { pattern = "plain", lab = LAB[colour], angle = 0, hemLength = null, style = "casual", deviation = [5, 1, 1] } = {},
) => ({
  facts: { category: CATEGORY_OF_KIND[kind], kind, colour, style, warmth: 3, sleeveLength: null, hemLength },
  likeness: packLikeness({
    identity: Object.assign(new Float32Array(IDENTITY_LENGTH), [Math.cos(angle), Math.sin(angle)]),
    tints: [...lab, ...lab, ...deviation],
    pattern: surely(PATTERNS, pattern),
    colour: surely(COLOURS, colour),
    kind: surely(KINDS, kind),
  }),
});

describe("sameness", () => {
  const redShirt = piece("shirt", "red").likeness;

  test("a garment in dimmer light is a duplicate", () => {
    const dimmer = piece("shirt", "red", { lab: [36, 53, 33], angle: 0.3 });
    expect(sameness(redShirt, dimmer.likeness)).toBeGreaterThan(DUPLICATE_ABOVE);
  });

  test("the same cut in another colour is not", () => {
    expect(sameness(redShirt, piece("shirt", "navy").likeness)).toBeLessThan(DUPLICATE_ABOVE);
    expect(sameness(piece("shirt", "black").likeness, piece("shirt", "navy").likeness)).toBeLessThan(DUPLICATE_ABOVE);
    expect(sameness(piece("shirt", "black").likeness, piece("shirt", "white").likeness)).toBeLessThan(DUPLICATE_ABOVE);
  });

  test("another garment in the same colour is not", () => {
    expect(sameness(redShirt, piece("shirt", "red", { angle: 1.2 }).likeness)).toBeLessThan(DUPLICATE_ABOVE);
  });

  test("it is symmetric, lies from 0 to 1, and is 1 for a piece and itself", () => {
    const likenesses = fc
      .record({
        lab: fc.tuple(fc.nat(100), fc.integer({ min: -90, max: 90 }), fc.integer({ min: -90, max: 90 })),
        angle: fc.nat(6),
      })
      .map((traits) => piece("shirt", "red", traits).likeness);
    const holds = fc.property(likenesses, likenesses, (a, b) => {
      expect(sameness(a, b)).toBeCloseTo(sameness(b, a));
      expect(Math.abs(sameness(a, b) - 0.5)).toBeLessThanOrEqual(0.5);
      expect(sameness(a, a)).toBeCloseTo(1);
    });
    fc.assert(holds, { seed: 1 });
  });
});

describe("rankMatches", () => {
  test("the same kind comes before its neighbour, and other kinds do not come", () => {
    const wardrobe = ["blazer", "coat", "trenchCoat", "dress"].map((kind) => piece(kind, "beige"));
    expect(rankMatches(piece("trenchCoat", "beige"), wardrobe)).toEqual([wardrobe[2], wardrobe[1]]);
  });

  test("another colour or another pattern is never passed off as a match", () => {
    const wardrobe = [piece("shirt", "red"), piece("shirt", "navy", { pattern: "check", angle: 1.6 })];
    expect(rankMatches(piece("shirt", "navy"), wardrobe)).toEqual([]);
  });

  test("the nearer hem wins, and a mini never stands in for a maxi", () => {
    const [mini, midi, maxi] = ["thigh", "calf", "ankle"].map((hemLength) => piece("skirt", "black", { hemLength }));
    expect(rankMatches(maxi, [mini, midi, maxi])).toEqual([maxi, midi]);
  });

  test.each([
    ["jacket", "coat"],
    ["jacket", "blazer"],
    ["boots", "heels"],
    ["sandals", "heels"],
    ["joggers", "trousers"],
  ])("%s cannot stand in for %s", (owned, wanted) => {
    expect(rankMatches(piece(wanted, "black"), [piece(owned, "black")])).toEqual([]);
  });

  test("a sporty piece does not stand in for a smart one", () => {
    const [sporty, smart, elegant] = ["sporty", "smart", "elegant"].map((style) => piece("jacket", "black", { style }));
    expect(rankMatches(smart, [sporty, elegant])).toEqual([elegant]);
  });

  test("two colours do not stand in for one, but shadows on a worn piece are forgiven", () => {
    const [even, varied] = [piece("boots", "black"), piece("boots", "black", { deviation: [22, 4, 9] })];
    expect(rankMatches(even, [varied])).toEqual([]);
    expect(rankMatches(varied, [even])).toEqual([even]);
  });

  test("an owner's corrections count", () => {
    const misread = piece("shorts", "black");
    const corrected = { ...misread, facts: piece("skirt", "navy").facts };
    expect(rankMatches(piece("skirt", "navy"), [misread, corrected])).toEqual([corrected]);
  });
});
