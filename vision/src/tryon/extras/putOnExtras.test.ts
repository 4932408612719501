import { readFile } from "node:fs/promises";
import { CATEGORY_OF_KIND, isClothing, KINDS } from "@penderie/core";
import sharp from "sharp";
import { beforeAll, describe, expect, it } from "vitest";
import { between, SIDES } from "../../geometry/point";
import { middleOf } from "../../geometry/strip";
import { alphaOf, areaOf } from "../../image/mask";
import { MODELS_DIR } from "../../models/download";
import { loadModels } from "../../models/runtime";
import { analyseBody } from "../body/analyseBody";
import { unpackBody } from "../body/body";
import { opacityAt } from "../draw/layer";
import { firm, without } from "../../image/area";
import { putOnExtras } from "./putOnExtras";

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
const coverAt = ({ placed }, point) => Math.max(...placed.map(({ layer }) => opacityAt(layer, point)));

describe("shoes", () => {
  it("go on both feet and replace the old ones", async () => {
    const look = await wear(extra("trainers", PAIR, "above"));
    const { ankle, toe } = scene.figure.pose;
    for (const side of SIDES) expect(coverAt(look, between(ankle[side], toe[side], 0.7))).toBe(1);
    expect(areaOf(look.hides.reduce(without, firm(scene.parts.shoes)))).toBeLessThan(1);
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
