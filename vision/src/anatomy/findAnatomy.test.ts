import { readFile } from "node:fs/promises";
import { CATEGORY_OF_KIND } from "@penderie/core";
import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { cutOut } from "../cutout/cutOut";
import { distance, SIDES } from "../geometry/point";
import { areaOf, sampleMask } from "../image/mask";
import { createRaster, toRaster } from "../image/raster";
import { MODELS_DIR } from "../models/download";
import { loadModels } from "../models/runtime";
import { findAnatomy } from "./findAnatomy";

const models = await loadModels({ modelsDir: MODELS_DIR, threads: 1 });

const SIDE = 600;
const cloth = (path, fill = "#4a78b0") => `<path d="${path}" fill="${fill}" stroke="#22395a" stroke-width="2"/>`;
const pair = (shape) => `${shape}<g transform="translate(${SIDE}) scale(-1 1)">${shape}</g>`;
const draw = (shapes, zoom = 1) =>
  toRaster(
    sharp(
      Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE * zoom}" height="${SIDE * zoom}" viewBox="0 0 ${SIDE} ${SIDE}">${shapes}</svg>`,
      ),
    ),
  );
const factsOf = (kind, sleeveLength = null) => ({ category: CATEGORY_OF_KIND[kind], kind, sleeveLength });
const read = async (shapes, ...facts) => findAnatomy(models, await draw(shapes), factsOf(...facts));

const bodyWith = (neckline) =>
  cloth("M240 60 Q300 80 360 60 V260 H240Z", "#35598a") +
  `<rect x="286" y="78" width="28" height="14" fill="white"/>` +
  cloth(`M240 60 ${neckline} L440 90 L445 230 L450 540 H150 L155 230 L160 90Z`) +
  `<path d="M240 60 ${neckline}" transform="translate(0 6)" fill="none" stroke="#6f9bd0" stroke-width="10"/>`;
const CREW_NECK = bodyWith("C245 135 355 135 360 60");
const V_NECK = bodyWith("L300 200 L360 60");
const SHORT_SLEEVES = pair(cloth("M160 90 L50 190 L110 265 L155 230Z"));
const HANGING_SLEEVE = cloth("M160 90 Q110 130 100 330 L100 560 H150 L157 350 L155 230Z");
const WAISTBAND = cloth("M215 20 H385 V42 H215Z");
const TROUSERS = pair(cloth("M300 40 H215 L195 170 L165 580 H250 L300 190Z")) + WAISTBAND;

const expectNear = (point, x, y, slack = 25) =>
  expect(distance(point, { x, y }), `${point.x}, ${point.y}`).toBeLessThan(slack);
const coverage = (mask, x, y) => sampleMask(mask, (x * mask.width) / SIDE, (y * mask.height) / SIDE);

test.each([
  ["white-t-shirt", "round"],
  ["red-shirt", "turnDown"],
  ["camel-coat", "lapels"],
  ["olive-gilet", "standing"],
])("the neck of the %s is read as %s, whatever it is filed as", async (name, style) => {
  const photo = await readFile(new URL(`../../../dev/samples/garments/${name}.jpg`, import.meta.url));
  const { picture } = await cutOut(models, { photo, attempt: 0 });
  const anatomy = await findAnatomy(models, await toRaster(sharp(picture.bytes)), factsOf("blouse"));
  expect(anatomy).toMatchObject({ neckStyle: style, fur: [] });
});

describe("a top", () => {
  test("has its landmarks at its seams, in the sticker's own pixels", async () => {
    const top = await findAnatomy(models, await draw(CREW_NECK + SHORT_SLEEVES, 2), factsOf("tShirt", "short"));
    expectNear(top.neck.left, 480, 120, 40);
    expectNear(top.shoulder.right, 880, 180, 40);
    expectNear(top.armpit.left, 310, 460, 40);
    expectNear(top.hem.right, 900, 1080, 40);
    expect(top.sleeves.left[0]).toEqual({ outer: top.shoulder.left, inner: top.armpit.left });
    expectNear(top.sleeves.left.at(-1).outer, 100, 380, 40);
    expectNear(top.sleeves.right.at(-1).inner, 980, 530, 40);
  });

  test("with a crew neck hides its label and stays round", async () => {
    const { insideMask, throat } = await read(CREW_NECK + SHORT_SLEEVES, "tShirt", "short");
    for (const [x, y] of [
      [300, 85],
      [268, 94],
      [332, 94],
    ])
      expect(coverage(insideMask, x, y)).toBeGreaterThan(0.9);
    expect(coverage(insideMask, 300, 135)).toBe(0);
    expectNear(throat, 300, 116, 15);
  });

  test("with a V-neck opens to its point", async () => {
    const { insideMask, throat } = await read(V_NECK + SHORT_SLEEVES, "tShirt", "short");
    expect(coverage(insideMask, 300, 160)).toBeGreaterThan(0.9);
    expect(coverage(insideMask, 255, 160)).toBe(0);
    expectNear(throat, 300, 195);
  });

  test("keeps sleeves that hang against its body", async () => {
    const { sleeves, sleeveMask } = await read(CREW_NECK + pair(HANGING_SLEEVE), "sweater", "long");
    expectNear(sleeves.left.at(-1).outer, 100, 560);
    expectNear(sleeves.right.at(-1).inner, 450, 560);
    expect(coverage(sleeveMask, 125, 400)).toBeGreaterThan(0.9);
    expect(coverage(sleeveMask, 190, 400)).toBe(0);
  });

  test("gives up a sleeve that is folded under, so that its twin is worn on both arms", async () => {
    const foldedUnder = cloth("M440 90 Q490 130 500 330 H447 L445 230Z");
    const { sleeves } = await read(CREW_NECK + HANGING_SLEEVE + foldedUnder, "sweater", "long");
    expect(sleeves).toEqual({ left: expect.any(Array), right: null });
  });

  test("with scooped armholes gets the sleeves that it is filed with, unless as a T-shirt", async () => {
    const gilet = cloth("M240 60 Q300 170 360 60 L410 80 Q400 200 450 240 V540 H150 V240 Q200 200 190 80Z");
    expect((await read(gilet, "tShirt", "short")).sleeves).toEqual({ left: null, right: null });
    expect((await read(gilet, "jacket", "long")).hidesSleeves).toBe(true);
    expect((await read(gilet, "hoodie", "short")).hidesSleeves).toBe(true);
  });

  test("gets sleeves from its body when they are tucked behind it", async () => {
    const { sleeves } = await read(CREW_NECK, "hoodie", "long");
    expectNear(sleeves.left.at(-1).outer, 156, 540);
  });

  test("has no sleeves when its facts say so", async () => {
    const { sleeves, sleeveMask } = await read(CREW_NECK + SHORT_SLEEVES, "tankTop", "sleeveless");
    expect(sleeves).toEqual({ left: null, right: null });
    expect(areaOf(sleeveMask)).toBe(0);
  });
});

test("a strapless dress has its armpits at its top corners", async () => {
  const dress = cloth("M215 100 Q255 75 300 100 Q345 75 385 100 L370 230 L460 580 H140 L230 230Z");
  const { isStrapless, armpit } = await read(dress, "dress", "sleeveless");
  expect(isStrapless).toBe(true);
  expectNear(armpit.left, 215, 100);
});

test("a skirt that is moved to the dresses is strapless", async () => {
  const skirt = cloth("M215 40 H385 L500 560 H100Z") + WAISTBAND;
  expect((await read(skirt, "dress")).isStrapless).toBe(true);
});

test.each(["jumpsuit", "puffer"])("a suit that is filed as a %s has a bodice and two legs", async (kind) => {
  const half = cloth("M300 70 Q275 65 272 15 L250 20 Q252 80 235 100 L245 180 L228 280 L205 590 H275 L300 310Z");
  const { trousers, hem } = await read(pair(half), kind, "sleeveless");
  expectNear(trousers.legs.left[0].inner, 300, 310);
  expectNear(trousers.waist.left, 245, 170, 35);
  expectNear(hem.right, 395, 590);
});

test("a coat whose fronts hang apart has no legs", async () => {
  const front = cloth("M300 230L270 20L225 40L215 180L205 590H270L300 400Z");
  expect((await read(pair(front), "coat", "long")).trousers).toBeNull();
});

describe("a bottom", () => {
  test("has rungs from its crotch to each hem", async () => {
    const { waist, legs } = await read(TROUSERS, "jeans");
    expectNear(waist.left, 215, 20);
    expectNear(legs.left[0].inner, 300, 190);
    expectNear(legs.left.at(-1).outer, 165, 580);
    expectNear(legs.right.at(-1).inner, 350, 580);
  });

  test("that is folded in half has one leg for both", async () => {
    const folded = cloth("M255 20 H345 V42 H255Z") + cloth("M255 42 H345 Q345 160 370 185 L335 580 H260 L245 160Z");
    const { legs } = await read(folded, "trousers");
    expect(legs.left).toEqual(legs.right);
    expectNear(legs.left.at(-1).inner, 335, 580);
  });

  test("has no legs when its facts say that it is a skirt", async () => {
    expect((await read(TROUSERS, "skirt")).legs).toBeNull();
  });
});

describe("geometry is finite and in order", () => {
  const KINDS = [["coat", "long"], ["jumpsuit", "sleeveless"], ["jeans"]];

  const expectSane = (anatomy) => {
    JSON.stringify({ ...anatomy, sleeveMask: null, insideMask: null }, (_, value) => {
      if (typeof value === "number") expect(Number.isFinite(value)).toBe(true);
      return value;
    });
    const { neck, shoulder, armpit, waist, hem } = anatomy;
    const rows = anatomy.shape === "upper" ? [shoulder, armpit, hem] : [waist, hem];
    for (const span of [...rows, neck ?? waist]) expect(span.left.x).toBeLessThan(span.right.x);
    for (const side of SIDES)
      rows.slice(1).forEach((span, above) => expect(span[side].y).toBeGreaterThan(rows[above][side].y));
  };

  test.each([
    ["a blob", () => draw(`<circle cx="300" cy="300" r="290" fill="tan"/>`)],
    ["an empty picture", () => createRaster({ width: 1600, height: 1 })],
  ])("for %s", async (_, sticker) => {
    for (const facts of KINDS) expectSane(await findAnatomy(models, await sticker(), factsOf(...facts)));
  });

  test("wherever the head puts its landmarks", async () => {
    const sticker = await draw(cloth("M0 0 H600 V600 H0Z"), 0.1);
    const shares = (length) => fc.float32Array({ min: 0, max: 1, noNaN: true, minLength: length, maxLength: length });
    const places = fc.array(fc.integer({ min: -1, max: 11 }), { minLength: 48, maxLength: 48 });
    await fc.assert(
      fc.asyncProperty(places, shares(20), fc.constantFrom(...KINDS), async (tenths, data, facts) => {
        const run = async () => ({
          landmarks: { data: tenths.map((tenth) => tenth / 10) },
          parts: { dims: [1, 5, 2, 2], data },
          pattern: { data },
          odds: { data },
          fur: { dims: [1, 1, 4, 5], data },
        });
        expectSane(await findAnatomy({ run }, sticker, factsOf(...facts)));
      }),
      { seed: 1, numRuns: 20, endOnFailure: true },
    );
  });
});
