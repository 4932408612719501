import { readFile } from "node:fs/promises";
import { CATEGORY_OF_KIND, isClothing, KINDS } from "@penderie/core";
import sharp from "sharp";
import { beforeAll, describe, expect, it } from "vitest";
import { between, distance, SIDES } from "../../geometry/point";
import { middleOf } from "../../geometry/strip";
import { firm, where, without } from "../../image/area";
import { alphaOf, areaOf, boundsOf, maskFrom } from "../../image/mask";
import { colourAt } from "../../image/raster";
import { MODELS_DIR } from "../../models/download";
import { loadModels } from "../../models/runtime";
import { analyseBody } from "../body/analyseBody";
import { unpackBody } from "../body/body";
import { mergeLayers, opacityAt } from "../draw/layer";
import { putOnExtras } from "./putOnExtras";
import { plain } from "./solid";

const PAIR = [200, 260, '<ellipse cx="48" cy="130" rx="48" ry="130"/><ellipse cx="152" cy="130" rx="48" ry="130"/>'];
const DOME = [200, 200, '<ellipse cx="100" cy="200" rx="100" ry="200"/>'];
const CAP = [200, 290, '<rect width="200" height="290" rx="90"/>'];
const BRIMMED = [
  300,
  140,
  '<rect x="70" width="160" height="120" rx="30"/><ellipse cx="150" cy="115" rx="150" ry="25"/>',
];
const TOTE = [
  200,
  260,
  '<circle cx="100" cy="60" r="55" fill="none" stroke="red" stroke-width="10"/><rect y="90" width="200" height="170"/>',
];
const glasses = (lens) => [
  300,
  110,
  `<path d="M5 5h135v100h-135zM160 5h135v100h-135z" fill="${lens}" stroke="black" stroke-width="10"/>`,
];

let scene;
beforeAll(async () => {
  const models = await loadModels({ modelsDir: MODELS_DIR, threads: 1 });
  const photo = await readFile(new URL("../../../../dev/samples/mannequin.jpg", import.meta.url));
  const body = unpackBody(await analyseBody(models, photo));
  scene = { ...body, photo: body.emptyView, zoom: 1, softness: 1.4 };
});

const extra = async (kind, [width, height, shapes], view = "front", id = kind) => ({
  id,
  view,
  facts: { kind, category: CATEGORY_OF_KIND[kind] },
  sticker: await sharp(Buffer.from(`<svg width="${width}" height="${height}" fill="red">${shapes}</svg>`))
    .png()
    .toBuffer(),
});
const wear = async (...extras) => putOnExtras(await Promise.all(extras), [], scene);
const coverAt = ({ placed }, point) =>
  Math.max(...placed.map(({ depth, layer }) => (depth === "behind" ? 0 : opacityAt(layer, point))));

const pictureOf = ({ placed }) => mergeLayers(placed.map(({ layer }) => layer));
const pixelsOf = (look, isWanted) => {
  const picture = pictureOf(look);
  return maskFrom(picture, (at, x, y) =>
    Number(picture.data[at * 4 + 3] > 200 && isWanted(colourAt(picture, { x, y }))),
  );
};
const inCentimetres = (pixels) => (50 * pixels) / scene.figure.unit;
/** A garment that covers the whole picture. */
const garment = (category) => ({
  category,
  outline: scene.figure.outline,
  front: [
    {
      texture: plain([0, 0, 0]),
      source: () => ({ x: 1, y: 1 }),
      target: (u, v) => ({ x: u * scene.photo.width, y: v * scene.photo.height }),
    },
  ],
});

describe("shoes", () => {
  it("go on both feet and replace the old ones", async () => {
    const look = await wear(extra("trainers", PAIR, "above"));
    const { ankle, toe } = scene.figure.pose;
    for (const side of SIDES) expect(coverAt(look, between(ankle[side], toe[side], 0.7))).toBe(1);
    expect(areaOf(look.hides.reduce(without, firm(scene.parts.shoes)))).toBeLessThan(1);
  });

  it("keep the pale sole that shows under the toe", async () => {
    const soled = [200, 260, `<g fill="white">${PAIR[2]}</g><g transform="scale(1 0.93)">${PAIR[2]}</g>`];
    const paleArea = async (shape) =>
      areaOf(pixelsOf(await wear(extra("boots", shape)), ([red, , blue]) => blue > 110 && red - blue < 20));
    expect(await paleArea(soled)).toBeGreaterThan((await paleArea(PAIR)) + 200);
  });

  it.each([[["left"]], [SIDES]])("are made up where a long hem hid %j", async (hidden) => {
    const { ankle, toe } = scene.figure.pose;
    const inSight = (x, y) =>
      Number(y < scene.figure.levels.knee || !hidden.includes(x < middleOf(ankle).x ? "left" : "right"));
    const parts = { ...scene.parts, shoes: where(scene.parts.shoes, inSight), skin: where(scene.parts.skin, inSight) };
    const look = await putOnExtras([], [garment("dress")], { ...scene, parts });
    for (const side of SIDES) expect(coverAt(look, between(ankle[side], toe[side])) > 0.9).toBe(hidden.includes(side));
    expect((await putOnExtras([], [garment("dress")], scene)).placed).toEqual([]);
  });

  it("from the side are set beside the figure, who keeps the old ones", async () => {
    expect(await wear(extra("boots", PAIR, "side"))).toMatchObject({ besideIds: ["boots"], hides: [] });
  });
});

it.each([
  ["beanie", DOME],
  ["cap", CAP],
  ["hat", BRIMMED],
])("a %s covers the top of the head but not the eyes", async (kind, shape) => {
  const look = await wear(extra(kind, shape));
  const { eye, mouth } = scene.figure.pose;
  expect(coverAt(look, between(middleOf(mouth), middleOf(eye), 2.2))).toBe(1);
  for (const side of SIDES) expect(coverAt(look, eye[side])).toBe(0);
});

it("dark lenses hide the eyes and clear ones show them", async () => {
  const [dark, clear] = await Promise.all(["#222", "#eee"].map((lens) => wear(extra("glasses", glasses(lens)))));
  for (const side of SIDES) {
    expect(coverAt(dark, scene.figure.pose.eye[side])).toBe(1);
    expect(coverAt(clear, scene.figure.pose.eye[side])).toBeCloseTo(0.1, 1);
  }
});

it("new glasses cover the person's own larger ones", async () => {
  const { pose, unit } = scene.figure;
  const own = maskFrom(scene.photo, (_, x, y) =>
    Number(SIDES.some((side) => distance({ x, y }, pose.eye[side]) < 0.1 * unit)),
  );
  const pair = await extra("glasses", glasses("#222"));
  const oldRim = { x: pose.eye.left.x, y: pose.eye.left.y + 0.09 * unit };
  expect(coverAt(await putOnExtras([pair], [], { ...scene, parts: { ...scene.parts, glasses: own } }), oldRim)).toBe(1);
  expect(coverAt(await wear(pair), oldRim)).toBe(0);
});

it("a belt coiled at an angle is worn as one even strap, without its lining", async () => {
  const coil = [
    200,
    150,
    '<ellipse cx="100" cy="75" rx="100" ry="75"/><ellipse cx="100" cy="50" rx="80" ry="35" fill="#0f0"/>',
  ];
  const look = await wear(extra("belt", coil));
  const strap = boundsOf(pixelsOf(look, ([red, green]) => red > 2 * green));
  expect(inCentimetres(strap.width)).toBeGreaterThan(20);
  expect(inCentimetres(strap.height)).toBeLessThan(6);
  expect(areaOf(pixelsOf(look, ([red, green]) => green > 2 * red))).toBe(0);
});

it("over a closed outer a belt is worn outside, and a tie is set beside the figure with no tip to retake it", async () => {
  const [belt, tie] = await Promise.all(
    ["belt", "tie"].map(async (kind) => putOnExtras([await extra(kind, CAP)], [garment("outer")], scene)),
  );
  expect(belt.placed.map(({ depth }) => depth)).toEqual(["outer", "outer"]);
  expect(tie).toMatchObject({ placed: [{ depth: "head" }], besideIds: [] });
});

it("a pendant photographed close up is worn at a pendant's size", async () => {
  const closeUp = [
    120,
    300,
    '<path d="M20 0L60 180L100 0" fill="none" stroke="grey" stroke-width="4"/><circle cx="60" cy="240" r="60"/>',
  ];
  const pendant = boundsOf(pixelsOf(await wear(extra("necklace", closeUp)), ([red, green]) => red > 3 * green));
  expect(inCentimetres(pendant.width)).toBeCloseTo(4, 0);
});

it("each hand carries one bag, and a third is set beside the figure", async () => {
  const look = await wear(...["first", "second", "third"].map((id) => extra("bag", TOTE, "front", id)));
  const { pose, unit } = scene.figure;
  for (const { x, y } of Object.values(pose.knuckle)) expect(coverAt(look, { x, y: y + 0.5 * unit })).toBe(1);
  const two = await wear(...["first", "second"].map((id) => extra("bag", TOTE, "front", id)));
  expect(look.placed).toHaveLength(two.placed.length + 1);
});

it("a second hat and a second top are set beside the figure, with no tip to retake them", async () => {
  const look = await wear(extra("beanie", DOME), extra("hat", BRIMMED), extra("shirt", CAP));
  expect(look.placed).toHaveLength((await wear(extra("beanie", DOME))).placed.length + 2);
  expect(look.besideIds).toEqual([]);
});

const ODD_STICKERS = {
  "a speck": [2, 2, '<rect width="2" height="2"/>'],
  "a wide sliver": [900, 3, '<rect width="900" height="3"/>'],
  "a tall sliver": [3, 900, '<rect width="3" height="900"/>'],
  "a slanting line": [300, 300, '<path d="M0 0L300 300" stroke="red" stroke-width="12"/>'],
  "two far corners": [300, 300, '<path d="M0 0h40v40h-40zM260 260h40v40h-40z"/>'],
};

it.each(KINDS.filter((kind) => !isClothing(CATEGORY_OF_KIND[kind])))(
  "a sticker filed as %s shows, whatever its shape",
  async (kind) => {
    for (const [name, shape] of Object.entries(ODD_STICKERS)) {
      const { placed } = await wear(extra(kind, shape));
      expect.soft(Math.max(...placed.map(({ layer }) => areaOf(alphaOf(layer)))), name).toBeGreaterThan(20);
    }
  },
);
