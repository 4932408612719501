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
import { plain } from "../draw/solid";
import { putOnExtras } from "./putOnExtras";

const PAIR = [200, 260, '<ellipse cx="48" cy="130" rx="48" ry="130"/><ellipse cx="152" cy="130" rx="48" ry="130"/>'];
const DOME = [200, 200, '<ellipse cx="100" cy="200" rx="100" ry="200"/>'];
const CAP = [200, 290, '<rect width="200" height="290" rx="90"/>'];
const SIDE_ON_CAP = [
  280,
  150,
  '<path d="M0 140C0 -40 200 -30 200 90z"/><path d="M110 112L200 88L280 125L235 150z" fill="blue"/>',
];
const BUCKET = [300, 190, '<path d="M70 0h160L300 175Q150 205 0 175z"/>'];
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

  it.each([
    ["a thong", '<path d="M8 110L48 200L88 110M112 110L152 200L192 110" stroke-width="12"', 0],
    ["a slide", '<path d="M4 165h88M108 165h88" stroke-width="70"', 1],
  ])("keep the straps of %s", async (_, straps, overInstep) => {
    const look = await wear(extra("sandals", [200, 260, `${PAIR[2]}${straps} fill="none" stroke="blue"/>`], "above"));
    const { layer } = look.placed.at(-1);
    const { left, top, width, height } = boundsOf(alphaOf(layer));
    expect(opacityAt(layer, { x: layer.left + left + width / 2, y: layer.top + top + height / 4 })).toBe(overInstep);
  });

  it("keep the closed toe of a clog that is filed as a sandal", async () => {
    const clogs = [200, 260, `${PAIR[2]}<path d="M48 15v90M152 15v90" stroke="blue" stroke-width="40"/>`];
    const [clog, shoe] = await Promise.all(["sandals", "dressShoes"].map((kind) => wear(extra(kind, clogs, "above"))));
    expect(areaOf(alphaOf(clog.placed.at(-1).layer))).toBe(areaOf(alphaOf(shoe.placed.at(-1).layer)));
  });

  it("that lie in a heap are worn in their leather", async () => {
    const look = await wear(extra("boots", [260, 200, '<path d="M0 0h100v110l160 50v40H0z"/>'], "above"));
    expect(inCentimetres(boundsOf(pixelsOf(look, ([red, green]) => red > 3 * green)).height)).toBeGreaterThan(17);
    expect(look.besideIds).toEqual([]);
  });

  it("from the side are set beside the figure, who keeps the old ones", async () => {
    expect(await wear(extra("boots", PAIR, "side"))).toMatchObject({ besideIds: ["boots"], hides: [] });
  });
});

it.each([
  ["beanie", DOME],
  ["cap", CAP],
  ["cap", SIDE_ON_CAP],
  ["hat", BRIMMED],
  ["hat", BUCKET],
])("a %s covers the top of the head but not the eyes", async (kind, shape) => {
  const look = await wear(extra(kind, shape));
  const { eye, mouth } = scene.figure.pose;
  expect(coverAt(look, between(middleOf(mouth), middleOf(eye), 2.2))).toBe(1);
  for (const side of SIDES) expect(coverAt(look, eye[side])).toBe(0);
});

it("a cap photographed from the side is worn with its visor to the front", async () => {
  const look = await wear(extra("cap", SIDE_ON_CAP, "side"));
  const [crown, visor] = [0, 2].map((channel) =>
    boundsOf(pixelsOf(look, (rgb) => rgb[channel] > 2 * rgb[2 - channel])),
  );
  expect(Math.abs(inCentimetres(visor.left + visor.width / 2 - crown.left - crown.width / 2))).toBeLessThan(2);
  expect(inCentimetres(visor.top - crown.top)).toBeGreaterThan(6);
});

it("a bucket hat's brim slopes down, where a stiff one stands out", async () => {
  const [soft, stiff] = await Promise.all([BUCKET, BRIMMED].map((shape) => wear(extra("hat", shape))));
  const [sloping, level] = [soft, stiff].map(({ placed }) => boundsOf(alphaOf(placed.at(-1).layer)));
  expect(inCentimetres(sloping.top + sloping.height - level.top - level.height)).toBeGreaterThan(1);
  expect(sloping.width).toBeLessThan(level.width);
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

describe("a belt", () => {
  const STRIPES = ["red", "blue", "red"];
  const nearSide = (colour, at) =>
    `<path d="M0 ${50 + 16 * at}a100 50 0 0 0 200 0v16a100 50 0 0 1 -200 0z" fill="${colour}" stroke="${colour}"/>`;
  const lining = '<path d="M0 50a100 50 0 0 1 200 0a100 50 0 0 1 -200 0" fill="#0f0"/>';
  const slanting = (colour, at) => `<path d="M20 20L580 300" stroke="${colour}" stroke-width="${45 - 30 * at}"/>`;

  it.each([
    ["coiled at an angle", [200, 148, lining + STRIPES.map(nearSide).join("")]],
    ["laid out at a slant", [600, 320, STRIPES.slice(0, 2).map(slanting).join("")]],
  ])("%s is worn as one even strap, with its stripe and without its lining", async (_, shape) => {
    const look = await wear(extra("belt", shape));
    const strap = boundsOf(pixelsOf(look, ([red, green]) => red > 2 * green));
    expect(inCentimetres(strap.width)).toBeGreaterThan(20);
    expect(inCentimetres(strap.height)).toBeLessThan(6);
    expect(boundsOf(pixelsOf(look, ([red, , blue]) => blue > 2 * red)).width).toBeGreaterThan(0.9 * strap.width);
    expect(areaOf(pixelsOf(look, ([red, green, blue]) => green > red + blue))).toBe(0);
  });

  it("has its own buckle in the middle, wherever that lay", async () => {
    const shape = [600, 40, '<rect width="600" height="40"/><rect x="540" width="60" height="40" fill="#0f0"/>'];
    const look = await wear(extra("belt", shape));
    const buckle = boundsOf(pixelsOf(look, ([red, green]) => green > 2 * red));
    expect(inCentimetres(buckle.width)).toBeLessThan(8);
    expect(Math.abs(inCentimetres(buckle.left + buckle.width / 2 - pictureOf(look).width / 2))).toBeLessThan(2);
  });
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
