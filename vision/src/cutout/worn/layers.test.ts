import { describe, expect, it } from "vitest";
import { wholeOf } from "../../geometry/box";
import { unionOf, where, without } from "../../image/area";
import { createMask, inverseOf, sampleMask } from "../../image/mask";
import { PARTS } from "../../person/person";
import { block, pictureOf } from "../blocks.fixture";
import { layersOf } from "./layers";
import { piecesIn } from "./pieces";
import { dressedIn } from "./sight";

const [SKIN, LILAC, BLACK] = [
  [210, 160, 130],
  [170, 150, 200],
  [20, 20, 20],
];
const [NECK, TORSO, LEGS] = [block(100, 0, 140, 50), block(50, 50, 190, 220), block(60, 220, 180, 300)];

/** Each patch is a mask, its colour and the part that it is read as. */
const sightOf = (...patches) => {
  const view = pictureOf(...patches);
  const parts = Object.fromEntries(PARTS.map((part) => [part, createMask(view)]));
  parts.background = inverseOf(parts.background);
  for (const [mask, , readAs] of patches) {
    for (const part of PARTS) parts[part] = (part === readAs ? unionOf : without)(parts[part], mask);
  }
  return { box: wholeOf(view), view, parts, armShare: createMask(view) };
};
const wearing = (...patches) => sightOf([NECK, SKIN, "skin"], ...patches);
const wavering = (sight, from, to) => {
  const { parts } = sight;
  const doubt = where(parts[from], () => 0.22);
  return { ...sight, parts: { ...parts, [from]: without(parts[from], doubt), [to]: unionOf(parts[to], doubt) } };
};

const categoriesIn = async (sight) => (await piecesIn(sight)).map(({ category }) => category);
const clothAt = async (sight, x, y) => {
  const pieces = await piecesIn(sight);
  return sampleMask(layersOf(sight, pieces[0], pieces).cloth, x, y);
};

describe("piecesIn", () => {
  it("joins the parts of a cardigan that is read as two layers", async () => {
    const sight = wearing([TORSO, LILAC, "outer"], [block(50, 50, 95, 220), LILAC, "top"], [LEGS, BLACK, "bottom"]);
    expect(await categoriesIn(wavering(sight, "top", "outer"))).toEqual(["outer", "bottom"]);
  });

  it("joins a top and a skirt of one cloth that may be a dress", async () => {
    const sight = wearing([TORSO, BLACK, "top"], [LEGS, BLACK, "bottom"]);
    expect(await categoriesIn(wavering(wavering(sight, "top", "dress"), "bottom", "dress"))).toEqual(["dress"]);
  });

  it("keeps the pieces of a suit apart", async () => {
    expect(await categoriesIn(wearing([TORSO, BLACK, "outer"], [LEGS, BLACK, "bottom"]))).toEqual(["outer", "bottom"]);
  });

  it("knows a skirt from a dress by the bare waist above it", async () => {
    const cloth = [TORSO, LILAC, "dress"];
    expect(await categoriesIn(sightOf([block(60, 0, 180, 50), SKIN, "skin"], cloth))).toEqual(["bottom"]);
    expect(await categoriesIn(wearing(cloth))).toEqual(["dress"]);
  });

  it("parts the clothes of someone seen from behind", async () => {
    const sight = sightOf([NECK, BLACK, "hair"], [TORSO, LILAC, "top"], [LEGS, BLACK, "bottom"]);
    expect(await categoriesIn(sight)).toEqual(["top", "bottom"]);
  });

  it("parts trousers from shoes when no skin shows", async () => {
    const sight = sightOf([block(70, 0, 170, 260), LILAC, "bottom"], [block(70, 260, 170, 290), BLACK, "shoes"]);
    expect(await categoriesIn(sight)).toEqual(["bottom", "shoes"]);
  });
});

describe("layersOf", () => {
  const PATCH = block(140, 70, 175, 105);

  it("gives a shirt back a patch of its own colour that is read as something else", async () => {
    expect(
      await clothAt(wavering(wearing([TORSO, LILAC, "top"], [PATCH, LILAC, "head"]), "head", "top"), 157, 87),
    ).toBeCloseTo(1);
  });

  it("leaves out a bag that the head is sure of, even in the cloth's colour", async () => {
    expect(await clothAt(wearing([TORSO, LILAC, "top"], [PATCH, LILAC, "bag"]), 157, 87)).toBeCloseTo(0);
  });

  it("leaves out a glimpse of skirt under a coat", async () => {
    const sight = wearing([TORSO, LILAC, "outer"], [block(95, 220, 145, 228), BLACK, "bottom"]);
    expect(await clothAt(sight, 120, 224)).toBeCloseTo(0);
  });

  it("fills what a close-up lost from the cutout head's cloth, but not the neck", async () => {
    const sight = dressedIn(wearing([TORSO, LILAC, "top"], [PATCH, LILAC, "background"]), "top", unionOf(TORSO, NECK));
    expect([await clothAt(sight, 157, 87), await clothAt(sight, 120, 30)].map(Math.round)).toEqual([1, 0]);
  });
});
