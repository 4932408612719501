import { readFile } from "node:fs/promises";
import { createVision } from "@penderie/vision";
import { between } from "@penderie/vision/geometry/point";
import { middleOf, widthOf } from "@penderie/vision/geometry/strip";
import { shrink } from "@penderie/vision/image/distance";
import { toRaster } from "@penderie/vision/image/raster";
import { MODELS_DIR } from "@penderie/vision/models/download";
import { unpackGarment } from "@penderie/vision/tryon/analyseGarment";
import { unpackBody } from "@penderie/vision/tryon/body/body";
import { outlineAt } from "@penderie/vision/tryon/body/figure";
import { pack } from "@penderie/vision/tryon/packing";
import { paintLook } from "@penderie/vision/tryon/paintLook";
import { drapeLook } from "@penderie/vision/tryon/renderLook";
import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";

const sample = (name) => readFile(new URL(`../../dev/samples/${name}.jpg`, import.meta.url));

let vision, wearer, figure;
const wardrobe = {};

beforeAll(async () => {
  vision = await createVision({ modelsDir: MODELS_DIR, threads: 2 });
  const bodyPhoto = await sample("mannequin");
  wearer = { bodyPhoto, bodyAnalysis: await vision.analyseBody(bodyPhoto) };
  ({ figure } = unpackBody(wearer.bodyAnalysis));
  for (const id of ["red-shirt", "black-tank-top", "blue-jeans", "rust-skirt", "camel-coat", "olive-gilet"]) {
    const { picture, facts } = await vision.cutOut({ photo: await sample(`garments/${id}`), attempt: 0 });
    const piece = { sticker: picture.bytes, facts };
    wardrobe[id] = { ...piece, id, analysis: await vision.analyseGarment(piece) };
  }
});

const request = (outfit, changes = {}) => ({
  ...wearer,
  pieces: outfit.map((piece) => wardrobe[piece] ?? piece),
  fix: null,
  quality: "standard",
  ...changes,
});
const render = async (...asked) => toRaster(sharp((await vision.renderLook(request(...asked))).picture.bytes));
const drape = async (...asked) => (await drapeLook(request(...asked))).worn;

const colourAt = ({ data, width }, { x, y }) => {
  const sum = [0, 0, 0];
  for (let at = 0; at < 81; at++) {
    const index = (Math.round(y) - 4 + Math.floor(at / 9)) * width + Math.round(x) - 4 + (at % 9);
    for (const channel of [0, 1, 2]) sum[channel] += data[index * 4 + channel] / 81;
  }
  return sum;
};
const SWATCHES = {
  skin: [200, 150, 120],
  "red-shirt": [120, 35, 35],
  "black-tank-top": [30, 30, 32],
  "blue-jeans": [80, 112, 150],
};
const seenAt = (look, point) => {
  const gap = (name) => Math.hypot(...colourAt(look, point).map((level, channel) => level - SWATCHES[name][channel]));
  return Object.keys(SWATCHES).sort((a, b) => gap(a) - gap(b))[0];
};
const onTrunk = (y, u = 0.5) => between(outlineAt(figure, y).left, outlineAt(figure, y).right, u);
const onLimb = ({ axis }, t) => axis[Math.round(t * (axis.length - 1))];

test("short sleeves and shorts become long sleeves and jeans", async () => {
  const look = await render(["red-shirt", "blue-jeans"]);
  expect(look.height).toBe(1024);
  expect(seenAt(look, onTrunk(figure.levels.waist, 0.3))).toBe("red-shirt");
  for (const side of ["left", "right"]) {
    expect(seenAt(look, onLimb(figure.arms[side], 0.75))).not.toBe("skin");
    expect(seenAt(look, onLimb(figure.legs[side], 0.75))).toBe("blue-jeans");
  }
});

test("a sleeveless top leaves skin where the old sleeves were", async () => {
  const look = await render(["black-tank-top", "blue-jeans"]);
  expect(seenAt(look, onTrunk(figure.levels.waist))).toBe("black-tank-top");
  for (const side of ["left", "right"]) expect(seenAt(look, onLimb(figure.arms[side], 0.15))).toBe("skin");
});

test.each(["standard", "refined"])("face and hair keep their very pixels in a %s look", async (quality) => {
  const { scene, worn, extras } = await drapeLook(request(["red-shirt", "blue-jeans", "camel-coat"], { quality }));
  const look = await paintLook(worn, extras, scene);
  const { parts, zoom, photo } = scene;
  const inside = shrink(parts.whole, 4);
  let [compared, changed] = [0, 0];
  for (let y = 0; y < (middleOf(figure.pose.mouth).y + 4) * zoom; y++) {
    for (let x = 0; x < look.width; x++) {
      if (inside.data[Math.floor(y / zoom) * inside.width + Math.floor(x / zoom)] < 1) continue;
      const at = (y * look.width + x) * 4;
      compared++;
      if ([0, 1, 2].some((channel) => look.data[at + channel] !== photo.data[at + channel])) changed++;
    }
  }
  expect(look.height).toBe(quality === "refined" ? 2048 : 1024);
  expect(compared).toBeGreaterThan(5000 * zoom * zoom);
  expect(changed).toBe(0);
});

test("the person keeps their own clothes where the outfit has none", async () => {
  const { scene } = await drapeLook(request(["red-shirt"]));
  const kept = { "black-tank-top": onLimb(figure.legs.left, 0.22), "blue-jeans": onLimb(figure.arms.left, 0.1) };
  for (const [piece, point] of Object.entries(kept)) {
    const colour = colourAt(await render([piece]), point);
    colourAt(scene.photo, point).forEach((level, channel) =>
      expect(Math.abs(colour[channel] - level)).toBeLessThan(10),
    );
  }
});

test("a gilet stays sleeveless", async () => {
  const [top, gilet] = await drape(["red-shirt", "olive-gilet"]);
  expect(top.sleeveReach).toBeGreaterThan(0.9);
  expect(gilet.sleeves).toBeNull();
});

test("a skirt ends where its hem length says", async () => {
  const { crotch, knee, ankle } = figure.levels;
  const skirt = wardrobe["rust-skirt"];
  const hemAs = async (hemLength) => (await drape([{ ...skirt, facts: { ...skirt.facts, hemLength } }]))[0].hem;
  expect(await hemAs("thigh")).toSatisfy((hem) => hem > crotch && hem < knee);
  expect(await hemAs("calf")).toSatisfy((hem) => hem > knee + 20 && hem < ankle - 20);
});

describe("Fix", () => {
  const OUTFIT = ["red-shirt", "rust-skirt"];

  test("moves the hems and the width the way that was asked", async () => {
    const skirtAfter = async (fix) => (await drape(OUTFIT, { fix })).find(({ category }) => category === "bottom");
    const [usual, shorter, longer, tighter, looser] = await Promise.all(
      [null, "shorter", "longer", "tighter", "looser"].map(skirtAfter),
    );
    const width = ({ outline }) => widthOf(outline.at(-1));
    expect(shorter.hem).toBeLessThan(usual.hem - 20);
    expect(longer.hem).toBeGreaterThan(usual.hem + 20);
    expect(width(tighter)).toBeLessThan(width(usual) - 5);
    expect(width(looser)).toBeGreaterThan(width(usual) + 5);
  });

  test("tucks a top in", async () => {
    const outfit = ["black-tank-top", "blue-jeans"];
    const belowBand = onTrunk(figure.levels.hip - 0.12 * figure.unit, 0.35);
    expect(seenAt(await render(outfit), belowBand)).toBe("black-tank-top");
    expect(seenAt(await render(outfit, { fix: "tuck" }), belowBand)).toBe("blue-jeans");
  });

  test("closes an open coat", async () => {
    const outfit = ["black-tank-top", "blue-jeans", "camel-coat"];
    const navel = onTrunk(figure.levels.waist);
    expect(seenAt(await render(outfit), navel)).toBe("black-tank-top");
    expect(seenAt(await render(outfit, { fix: "outer" }), navel)).not.toBe("black-tank-top");
  });
});

test("a top with its chest erased still covers it", async () => {
  const shirt = wardrobe["red-shirt"];
  const { width, height } = await sharp(shirt.sticker).metadata();
  const hole = `<svg width="${width}" height="${height}"><rect x="28%" y="8%" width="44%" height="80%"/></svg>`;
  const sticker = await sharp(shirt.sticker)
    .composite([{ input: Buffer.from(hole), blend: "dest-out" }])
    .png()
    .toBuffer();
  const analysis = await vision.analyseGarment({ ...shirt, sticker });
  const look = await render([{ ...shirt, sticker, analysis }, "blue-jeans"]);
  const bust = figure.levels.armpit + 0.14 * figure.unit;
  for (const u of [0.3, 0.5, 0.7]) expect(seenAt(look, onTrunk(bust, u))).toBe("red-shirt");
});

test("a top that leaves the chest bare is refused by name", async () => {
  const { worn, extras, scene } = await drapeLook(request(["red-shirt", "blue-jeans"]));
  const [jeans, shirt] = worn;
  const sheer = { ...shirt, front: shirt.front.map((panel) => ({ ...panel, opacity: () => 0.5 })) };
  await expect(paintLook([jeans, sheer], extras, scene).then(() => "drawn")).rejects.toMatchObject({
    fault: "cannotCover",
    pieceId: "red-shirt",
  });
});

test("a fuller body is not slimmed", async () => {
  const { width, height } = await sharp(wearer.bodyPhoto).metadata();
  const widened = await sharp(wearer.bodyPhoto)
    .resize(Math.round(1.4 * width), height, { fit: "fill" })
    .toBuffer();
  const fuller = unpackBody(await vision.analyseBody(widened)).figure;
  for (const level of ["waist", "hip"]) {
    const [before, after] = [figure, fuller].map((body) => widthOf(outlineAt(body, body.levels[level])));
    expect(after / before).toBeGreaterThan(1.3);
  }
});

test("a hand in sight is kept, and one behind a bag is painted", async () => {
  const { crop, emptyView } = unpackBody(wearer.bodyAnalysis);
  const { width, height } = await sharp(wearer.bodyPhoto).metadata();
  const zoom = (crop.height * height) / emptyView.height;
  const { x, y } = figure.pose.knuckle.left;
  const bag = `<svg width="${width}" height="${height}"><circle fill="#234" r="${0.25 * figure.unit * zoom}"
    cx="${crop.left * width + x * zoom}" cy="${crop.top * height + y * zoom}"/></svg>`;
  const bodyPhoto = await sharp(wearer.bodyPhoto)
    .composite([{ input: Buffer.from(bag) }])
    .toBuffer();
  const bodyAnalysis = await vision.analyseBody(bodyPhoto);
  const { left, right } = unpackBody(bodyAnalysis).figure.arms;
  expect([left.isHandPainted, right.isHandPainted]).toEqual([true, false]);

  const look = await render(["red-shirt", "blue-jeans"], { bodyPhoto, bodyAnalysis });
  const [red, , blue] = colourAt(look, between(onLimb(left, 0.5), onLimb(left, 1), 1.25));
  expect(red / blue).toBeGreaterThan(1.3);
});

test("a skirt that a snowsuit would hide is set beside the figure, with no tip to retake it", async () => {
  const [coat, jeans] = ["camel-coat", "blue-jeans"].map((id) => unpackGarment(wardrobe[id].analysis));
  const analysis = pack({ ...coat, anatomy: { ...coat.anatomy, trousers: jeans.anatomy } });
  const { extras } = await drapeLook(request(["rust-skirt", { ...wardrobe["camel-coat"], analysis }]));
  expect(extras).toMatchObject({ placed: [{ depth: "head" }], besideIds: [] });
});
