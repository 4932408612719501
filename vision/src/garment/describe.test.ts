import { readFile } from "node:fs/promises";
import { COLOURS, DUPLICATE_ABOVE, HEM_LENGTHS, KINDS, PATTERNS, SLEEVE_LENGTHS, STYLES } from "@penderie/core";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { cutOut } from "../cutout/cutOut";
import { toRaster } from "../image/raster";
import { MODELS_DIR } from "../models/download";
import { loadModels } from "../models/runtime";
import { sameness } from "../similarity/sameness";
import { IDENTITY_LENGTH, SHOE_CUTS } from "../similarity/likeness";
import { measureLikeness } from "../similarity/measureLikeness";
import { chooseFacts } from "./chooseFacts";
import { describeSticker } from "./describe";
import { readSquare } from "./readSquare";
import { settleSleeves } from "./settleSleeves";
import { onWhite } from "./squares";

const models = await loadModels({ modelsDir: MODELS_DIR, threads: 2 });

const cutSample = async (name) =>
  cutOut(models, { photo: await readFile(`dev/samples/garments/${name}.jpg`), attempt: 0 });

const shirt = await cutSample("red-shirt");
const describeShirt = async (change) => describeSticker(models, await toRaster(change(sharp(shirt.thumbnail.bytes))));
const patch = (width, height) => toRaster(sharp({ create: { width, height, channels: 3, background: "#d8d2c8" } }));

test("the head was trained on today's vocabulary", async () => {
  const reading = await readSquare(models, await onWhite(await patch(8, 8)));
  const lists = {
    kind: KINDS,
    colour: COLOURS,
    style: STYLES,
    sleeve: SLEEVE_LENGTHS,
    hem: HEM_LENGTHS,
    pattern: PATTERNS,
    shoeCut: SHOE_CUTS,
  };
  for (const [name, values] of Object.entries(lists)) expect(reading[name], name).toHaveLength(values.length);
  expect(reading.identity).toHaveLength(IDENTITY_LENGTH);
});

test.each([
  ["white-t-shirt", { category: "top", kind: "tShirt", colour: "white", warmth: 2, sleeveLength: "short" }],
  ["blue-jeans", { category: "bottom", kind: "jeans", colour: "blue", sleeveLength: null, hemLength: "ankle" }],
  ["camel-coat", { category: "outer", kind: "coat", style: "smart", sleeveLength: "long" }],
  ["black-tank-top", { kind: "tankTop", colour: "black" }],
  ["grey-trousers", { kind: "trousers", colour: "grey" }],
  ["brown-loafers", { category: "shoes", kind: "dressShoes", colour: "brown", hemLength: null }],
  ["mustard-beanie", { category: "head", kind: "beanie", warmth: 5 }],
  ["green-scarf", { category: "accessory", kind: "scarf" }],
])("files %s and leaves it upright", async (name, facts) => {
  expect(await cutSample(name)).toMatchObject({ facts, quarterTurns: 0 });
});

test.each([1, 2, 3])("a shirt that needs %i quarter turns gets them, and is still the same shirt", async (needed) => {
  const { quarterTurns, facts, likeness } = await describeShirt((image) => image.rotate(-90 * needed));
  expect({ quarterTurns, kind: facts.kind }).toEqual({ quarterTurns: needed, kind: "shirt" });
  expect(sameness(likeness, shirt.likeness)).toBeGreaterThan(DUPLICATE_ABOVE);
});

test.each([
  ["red-shirt", "long", { short: 0.7, long: 0.3 }],
  ["red-shirt", "short", { short: 0.9, long: 0.1 }],
  ["green-dress", "short", { long: 0.7, short: 0.3 }],
  ["burgundy-dress", "sleeveless", { sleeveless: 0.6, short: 0.4 }],
])("the sleeves of %s are settled as %s from odds of %o", async (name, length, odds) => {
  const lying = await toRaster(sharp((await cutSample(name)).thumbnail.bytes).rotate(-90));
  const sleeve = Float32Array.from(SLEEVE_LENGTHS, (each) => odds[each] ?? 0);
  const reading = { ...(await readSquare(models, await onWhite(lying, 1))), sleeve };
  expect(chooseFacts(await settleSleeves(models, lying, { reading, quarterTurns: 1 })).sleeveLength).toBe(length);
});

test("sleeves that are surely long stay so on a piece that is taken for a T-shirt", async () => {
  const sticker = await toRaster(sharp((await cutSample("cream-sweater")).thumbnail.bytes));
  const reading = {
    ...(await readSquare(models, await onWhite(sticker))),
    kind: Float32Array.from(KINDS, (each) => ({ tShirt: 0.92, sweater: 0.08 })[each] ?? 0),
    sleeve: Float32Array.from(SLEEVE_LENGTHS, (each) => ({ long: 0.88, short: 0.12 })[each] ?? 0),
  };
  const settled = await settleSleeves(models, sticker, { reading, quarterTurns: 0 });
  expect([reading, settled].map((each) => chooseFacts(each).sleeveLength)).toEqual(["short", "long"]);
});

test("a sweater whose sleeves run out of the photo still has long ones", async () => {
  const image = sharp((await cutSample("cream-sweater")).thumbnail.bytes);
  const { width, height } = await image.metadata();
  const cropped = image.extract({ left: Math.round(0.15 * width), top: 0, width: Math.round(0.7 * width), height });
  expect((await describeSticker(models, await toRaster(cropped))).facts.sleeveLength).toBe("long");
});

const dyed = async (name, colourOf) => {
  const sticker = await toRaster(sharp((await cutSample(name)).thumbnail.bytes));
  for (let pixel = 0; pixel < sticker.width * sticker.height; pixel++) {
    const shade = sticker.data[pixel * 4 + 1] / 255;
    const colour = colourOf(Math.floor(pixel / sticker.width)).map((level) => level * shade);
    sticker.data.set(colour, pixel * 4);
  }
  return sticker;
};

test.each([
  ["navy", "pink", [28, 36, 72], [235, 130, 165]],
  ["black", "white", [25, 25, 27], [250, 250, 250]],
  ["red", "white", [200, 30, 35], [250, 250, 250]],
])("%s with %s stripes is not named by their blend", async (name, _, ground, stripe) => {
  const { facts } = await describeSticker(models, await dyed("white-t-shirt", (y) => (y % 40 < 10 ? stripe : ground)));
  expect([name, "multicolour"]).toContain(facts.colour);
});

test("a patch of wall is not something to wear", async () => {
  expect((await describeSticker(models, await patch(300, 400))).isGarment).toBeLessThan(0.5);
  expect((await describeShirt((image) => image)).isGarment).toBeGreaterThan(0.9);
});

test.each([
  [1, 1],
  [900, 1],
])("what Touch up leaves of %i by %i pixels still has a likeness", async (width, height) => {
  const { likeness } = await describeSticker(models, await patch(width, height));
  expect(sameness(likeness, likeness)).toBeCloseTo(1);
});

describe("likeness", () => {
  test("survives being stored and measured again", async () => {
    expect(sameness(await measureLikeness(models, shirt.picture.bytes), shirt.likeness)).toBeGreaterThan(0.95);
  });

  test("survives a tilt and dimmer light, but not another colour", async () => {
    const copy = await describeShirt((image) => image.rotate(9, { background: "transparent" }).linear(0.85, 0));
    const recoloured = await describeShirt((image) => image.modulate({ hue: 120 }));
    expect(sameness(copy.likeness, shirt.likeness)).toBeGreaterThan(DUPLICATE_ABOVE);
    expect(sameness(recoloured.likeness, shirt.likeness)).toBeLessThan(DUPLICATE_ABOVE);
  });

  test("tells two garments of one colour apart", async () => {
    const [sweater, trousers] = [await cutSample("cream-sweater"), await cutSample("cream-trousers")];
    expect(sameness(sweater.likeness, trousers.likeness)).toBeLessThan(DUPLICATE_ABOVE);
  });
});
