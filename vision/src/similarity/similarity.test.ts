import {
  CATEGORY_OF_KIND,
  COLOURS,
  DUPLICATE_ABOVE,
  HEM_LENGTHS,
  KINDS,
  PATTERNS,
  SLEEVE_LENGTHS,
  STYLES,
} from "@penderie/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { graderFor } from "./grade";
import { IDENTITY_LENGTH, packLikeness, SHOE_CUTS } from "./likeness";
import { namePiece } from "./naming";
import { rankMatches } from "./rankMatches";
import { sameness } from "./sameness";
import { traitsOf } from "./traitsOf";

const LAB = { navy: [20, 5, -22], black: [12, 0, 0], red: [45, 62, 40], beige: [74, 4, 18], white: [94, 0, 1] };

const surely = (values, chosen, doubts) =>
  values.map((value) => doubts?.[value] ?? (value === chosen ? 0.98 : 0.02 / (values.length - 1)));

/** Pieces with the same `angle` are the same garment. Those without one have nothing in common. */
const piece = (
  kind,
  colour,
  {
    kinds,
    colours,
    patterns,
    pattern = "plain",
    lab = LAB[colour],
    angle,
    hemLength = "hip",
    style = "casual",
    shoeCut = "flatShoe",
    shoeCuts,
    deviation = [5, 1, 1],
  } = {},
) => ({
  facts: { category: CATEGORY_OF_KIND[kind], kind, colour, style, warmth: 3, sleeveLength: null, hemLength },
  likeness: packLikeness({
    identity: Object.assign(
      new Float32Array(IDENTITY_LENGTH),
      angle === undefined ? [] : [Math.cos(angle), Math.sin(angle)],
    ),
    tints: [...lab, ...lab, ...deviation],
    pattern: surely(PATTERNS, pattern, patterns),
    colour: surely(COLOURS, colour, colours),
    kind: surely(KINDS, kind, kinds),
    style: surely(STYLES, style),
    sleeve: surely(SLEEVE_LENGTHS, "long"),
    hem: surely(HEM_LENGTHS, hemLength),
    shoeCut: surely(SHOE_CUTS, shoeCut, shoeCuts),
  }),
});

describe("sameness", () => {
  const shirtIn = (colour) => piece("shirt", colour, { angle: 0 }).likeness;
  const redShirt = shirtIn("red");

  test("a garment in dimmer light is a duplicate", () => {
    const dimmer = piece("shirt", "red", { lab: [36, 53, 33], angle: 0.3 });
    expect(sameness(redShirt, dimmer.likeness)).toBeGreaterThan(DUPLICATE_ABOVE);
  });

  test("the same cut in another colour is not", () => {
    expect(sameness(redShirt, shirtIn("navy"))).toBeLessThan(DUPLICATE_ABOVE);
    expect(sameness(shirtIn("black"), shirtIn("navy"))).toBeLessThan(DUPLICATE_ABOVE);
    expect(sameness(shirtIn("black"), shirtIn("white"))).toBeLessThan(DUPLICATE_ABOVE);
  });

  test("nor is a muted colour of another hue, or a print whose other dyes average to the same grey", () => {
    const dyed = (lab, deviation) => piece("shirt", "multicolour", { angle: 0, lab, deviation }).likeness;
    expect(sameness(dyed([32, -3, 1]), dyed([32, 3, -2]))).toBeLessThan(DUPLICATE_ABOVE);
    expect(sameness(dyed([55, 0, 0], [15, 14, 5]), dyed([55, 0, 0], [15, 6, 13]))).toBeLessThan(DUPLICATE_ABOVE);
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
    const wardrobe = [piece("shirt", "red"), piece("shirt", "navy", { pattern: "check" })];
    expect(rankMatches(piece("shirt", "navy"), wardrobe)).toEqual([]);
  });

  test("a print is matched to one of like colours, but not to any print", () => {
    const printed = (lab) => piece("jacket", "multicolour", { pattern: "print", lab });
    const [near, far] = [printed([52, 6, 12]), printed([35, 14, -22])];
    expect(rankMatches(printed([55, 4, 10]), [far, near])).toEqual([near]);
  });

  test("the nearer hem wins, and a mini never stands in for a maxi", () => {
    const [mini, midi, maxi] = ["thigh", "calf", "ankle"].map((hemLength) => piece("skirt", "black", { hemLength }));
    expect(rankMatches(maxi, [mini, midi, maxi])).toEqual([maxi, midi]);
  });

  test.each([
    ["jacket", "blazer"],
    ["trainers", "heels"],
    ["sandals", "boots"],
    ["shorts", "skirt"],
    ["beanie", "hat"],
    ["belt", "bag"],
  ])("%s cannot stand in for %s", (owned, wanted) => {
    expect(rankMatches(piece(wanted, "black"), [piece(owned, "black")])).toEqual([]);
  });

  test("trousers that look short under a long coat still match trousers", () => {
    const owned = piece("trousers", "black", { hemLength: "ankle" });
    const halfHidden = { ...piece("trousers", "black", { hemLength: "thigh" }), facts: owned.facts };
    expect(rankMatches(halfHidden, [owned])).toEqual([owned]);
  });

  test("a sleeveless dress cannot stand in for a long-sleeved one", () => {
    const sleeved = piece("dress", "black");
    expect(rankMatches(sleeved, [{ ...sleeved, facts: { ...sleeved.facts, sleeveLength: "sleeveless" } }])).toEqual([]);
  });

  test("sleeves count for less under a jacket", () => {
    const wanted = piece("blouse", "black");
    const sleeveless = { ...wanted, facts: { ...wanted.facts, sleeveLength: "sleeveless" } };
    const lossIf = (isCovered) => {
      const gradeOf = graderFor({ ...wanted, isCovered });
      return gradeOf(traitsOf(wanted)) - gradeOf(traitsOf(sleeveless));
    };
    expect(lossIf(true)).toBeLessThan(0.75 * lossIf(false));
  });

  test("of two garments with the same facts, the one that looks more like the piece comes first", () => {
    const [unlike, alike] = [2, 1].map((angle) => piece("jacket", "black", { angle }));
    expect(rankMatches(piece("jacket", "black", { angle: 0 }), [unlike, alike])).toEqual([alike, unlike]);
  });

  test("a short jacket cannot stand in for a long coat", () => {
    expect(rankMatches(piece("coat", "black", { hemLength: "knee" }), [piece("jacket", "black")])).toEqual([]);
  });

  test("boots are matched by their heel and shaft", () => {
    const wardrobe = ["flatBoot", "highBoot", "tallBoot"].map((shoeCut) => piece("boots", "black", { shoeCut }));
    expect(wardrobe.map((wanted) => rankMatches(wanted, wardrobe)[0])).toEqual(wardrobe);
  });

  test.each([
    ["flats", "flatShoe", "heels", "highShoe"],
    ["sandals", "flatSandal", "sandals", "highSandal"],
    ["boots", "flatBoot", "boots", "highBoot"],
    ["boots", "flatBoot", "boots", "tallBoot"],
  ])("%s cut as %s and %s cut as %s never stand in for each other", (flatKind, flatCut, highKind, highCut) => {
    const flat = piece(flatKind, "black", { shoeCut: flatCut, shoeCuts: { [flatCut]: 0.75, [highCut]: 0.25 } });
    const high = piece(highKind, "black", { shoeCut: highCut });
    expect([...rankMatches(flat, [high]), ...rankMatches(high, [flat])]).toEqual([]);
  });

  test("black heels are not missing while other black heels are owned", () => {
    const strappy = piece("heels", "black", { shoeCut: "highSandal", lab: [30, 4, 6], deviation: [24, 6, 9] });
    expect(rankMatches(piece("heels", "black", { shoeCut: "highShoe" }), [strappy])).toEqual([strappy]);
  });

  test("flats that their owner has refiled as heels are matched as heels", () => {
    const corrected = { ...piece("flats", "black"), facts: piece("heels", "black").facts };
    expect(rankMatches(piece("heels", "black", { shoeCut: "highShoe" }), [corrected])).toEqual([corrected]);
  });

  test.each([
    ["flats", "flatShoe"],
    ["sandals", "highSandal"],
  ])("backless %s cannot stand in for a %s", (kind, shoeCut) => {
    const backless = piece(kind, "black", { shoeCut: "backless" });
    expect(rankMatches(piece(kind, "black", { shoeCut }), [backless])).toEqual([]);
  });

  test("what a category does not have cannot spoil a match", () => {
    expect(rankMatches(piece("shirt", "red"), [piece("shirt", "red", { shoeCut: "backless" })])).toHaveLength(1);
    expect(rankMatches(piece("flats", "red"), [piece("flats", "red", { hemLength: "ankle" })])).toHaveLength(1);
  });

  test("a smart piece comes before a sporty one for a smart look", () => {
    const [sporty, casual, smart] = ["sporty", "casual", "smart"].map((style) => piece("jacket", "black", { style }));
    expect(rankMatches(smart, [sporty, casual, smart]).slice(0, 2)).toEqual([smart, casual]);
  });

  test("one colour comes before two, and shadows on a worn piece are forgiven", () => {
    const [even, varied] = [piece("boots", "black"), piece("boots", "black", { deviation: [22, 4, 9] })];
    expect(rankMatches(even, [varied, even])[0]).toBe(even);
    expect(rankMatches(varied, [even])).toEqual([even]);
  });

  test("the very garment comes before its look-alike", () => {
    const [other, same] = [piece("shirt", "red"), piece("shirt", "red", { angle: 0, lab: [40, 58, 36] })];
    expect(rankMatches(piece("shirt", "red", { angle: 0 }), [other, same])).toEqual([same, other]);
  });

  test("a piece that could be either of two kinds is matched to both", () => {
    const wardrobe = [piece("tShirt", "black"), piece("sweater", "black")];
    const underACoat = piece("tShirt", "black", { kinds: { tShirt: 0.5, sweater: 0.45 } });
    expect(rankMatches(underACoat, wardrobe)).toHaveLength(2);
  });

  test("an owner's corrections count", () => {
    const misread = piece("shorts", "black");
    const corrected = { ...misread, facts: piece("skirt", "navy").facts };
    expect(rankMatches(piece("skirt", "navy"), [misread, corrected])).toEqual([corrected]);
  });
});

test.each([
  ["heels", { kinds: { heels: 0.5, sandals: 0.45 }, shoeCut: "highSandal" }, "heels"],
  ["flats", { kinds: { flats: 0.5, trainers: 0.4 } }, "shoes"],
  ["boots", { shoeCut: "highBoot" }, "heeledBoots"],
  ["boots", { shoeCut: "highBoot", shoeCuts: { highBoot: 0.6, flatBoot: 0.4 } }, "boots"],
  ["blouse", { kinds: { blouse: 0.4, tShirt: 0.3 } }, "top"],
  ["blouse", { kinds: { blouse: 0.5, shirt: 0.45 } }, "shirt"],
  ["blazer", { kinds: { blazer: 0.5, leatherJacket: 0.4 } }, "jacket"],
  ["skirt", { hemLength: "ankle" }, "longSkirt"],
  ["skirt", { kinds: { skirt: 0.6, shorts: 0.4 }, hemLength: "thigh" }, "skirt"],
])("%s with %o is named %s", (kind, traits, name) => {
  expect(namePiece(piece(kind, "black", traits)).kind).toBe(name);
});

test.each([
  ["navy", {}, "navy", "plain"],
  ["navy", { colours: { navy: 0.5, black: 0.45 } }, "dark", "plain"],
  ["white", { colours: { white: 0.4, lightBlue: 0.3 } }, "pale", "plain"],
  ["red", { colours: { red: 0.5, orange: 0.45 } }, "red", "plain"],
  ["tan", { colours: { tan: 0.5, brown: 0.4 }, lab: [50, 12, 28] }, "brown", "plain"],
  ["red", { colours: { red: 0.32, brown: 0.3, pink: 0.3 } }, null, "plain"],
  ["multicolour", { colours: { multicolour: 0.55, brown: 0.4 }, lab: LAB.beige }, null, "plain"],
  ["red", { pattern: "check" }, "red", "check"],
  ["white", { pattern: "stripes", colours: { white: 0.4, navy: 0.3 } }, null, "stripes"],
  ["multicolour", { pattern: "stripes", lab: LAB.beige }, null, "stripes"],
  ["red", { pattern: "check", patterns: { check: 0.45, stripes: 0.4 } }, "red", "print"],
  ["red", { pattern: "check", patterns: { check: 0.5, plain: 0.47 } }, "red", "plain"],
])("%s with %o is named %s and %s", (filed, doubts, colour, pattern) => {
  expect(namePiece(piece("shirt", filed, doubts))).toEqual({ kind: "shirt", colour, pattern });
});

test("a T-shirt that is filed as a sweater for its jacket's sleeves is not named or matched as a sure one", () => {
  const underAJacket = piece("sweater", "red", { kinds: { tShirt: 0.6, sweater: 0.38 } });
  expect(namePiece(underAJacket).kind).toBe("top");
  const wardrobe = [piece("sweater", "red"), piece("tShirt", "red")];
  expect(rankMatches(underAJacket, wardrobe)[0].facts.kind).toBe("tShirt");
});
