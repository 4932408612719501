import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { alphaOf, areaOf, boundsOf, maskFrom, resizeMask } from "../image/mask";
import { toRaster } from "../image/raster";
import { MODELS_DIR } from "../models/download";
import { loadModels, masksOf } from "../models/runtime";
import { cutOut } from "./cutOut";
import { keepUncropped } from "./keepUncropped";
import { touchUp } from "./touchUp";

const models = await loadModels({ modelsDir: MODELS_DIR, threads: 1 });

const sample = (name) => readFile(new URL(`../../../dev/samples/${name}.jpg`, import.meta.url));
const cut = (photo, request = {}) => cutOut(models, { photo, attempt: 0, ...request });
const pixels = ({ bytes }) => toRaster(sharp(bytes));
const areaIn = async ({ picture }) => areaOf(alphaOf(await pixels(picture)));
const svg = (width, height, body) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`);
const blank = (width, height, background) => sharp({ create: { width, height, channels: 3, background } });
const sized = ({ picture }, side) => sharp(picture.bytes).resize(side, side, { fit: "inside" }).png().toBuffer();

const shirtPhoto = await sample("garments/red-shirt");
const shirt = await cut(shirtPhoto);
const jeans = await cut(await sample("garments/blue-jeans"));

describe("cutOut", () => {
  it("makes a trimmed sticker, a thumbnail and a mask in the photo's frame", async () => {
    const { width, height } = shirt.picture;
    expect(boundsOf(alphaOf(await pixels(shirt.picture)), 0)).toEqual({ left: 0, top: 0, width, height });
    expect((await areaIn(shirt)) / (width * height)).toBeLessThan(0.85);
    expect(Math.max(shirt.thumbnail.width, shirt.thumbnail.height)).toBe(360);
    const photo = await sharp(shirtPhoto).metadata();
    expect(shirt.mask.width / shirt.mask.height).toBeCloseTo(photo.width / photo.height);
    expect(shirt.pieces).toHaveLength(1);
  });

  it("cuts the same shape from a photo taken sideways", async () => {
    const sideways = await cut(await sharp(shirtPhoto).rotate(90).toBuffer());
    expect((await areaIn(sideways)) / (await areaIn(shirt))).toBeCloseTo(1, 1);
  });

  it("straightens a piece that lies at a slant, and Touch up keeps it so", async () => {
    const leaning = await sharp(await sized(jeans, 700))
      .rotate(25, { background: "transparent" })
      .toBuffer();
    const photo = await blank(800, 900, "#ddd8d0")
      .composite([{ input: leaning }])
      .jpeg()
      .toBuffer();
    const sticker = await cut(photo);
    const touched = await touchUp(models, { photo, mask: sticker.mask.bytes, strokes: [], quarterTurns: 0 });
    const shapeOf = ({ picture }) => picture.width / picture.height;
    expect(shapeOf(sticker)).toBeCloseTo(shapeOf(jeans), 1);
    expect(shapeOf(touched)).toBeCloseTo(shapeOf(sticker), 1);
  });

  it("cuts another way on a retry", async () => {
    const retried = await cut(shirtPhoto, { attempt: 1 });
    expect(Buffer.compare(retried.mask.bytes, shirt.mask.bytes)).not.toBe(0);
    expect((await areaIn(retried)) / (await areaIn(shirt))).toBeCloseTo(1, 1);
  });

  it.each([
    [600, 800],
    [1, 1],
    [3, 9000],
  ])("refuses an empty photo of %i × %i", async (width, height) => {
    await expect(cut(await blank(width, height, "#c8c4bc").jpeg().toBuffer())).rejects.toMatchObject({
      fault: "noGarment",
    });
  });

  it("offers each product on a shop's page, and cuts the one asked for", async () => {
    const button = svg(
      780,
      1400,
      '<rect x="40" y="1280" width="700" height="80" rx="40"/><rect width="780" height="90"/>',
    );
    const layers = [
      { input: button },
      { input: await sized(shirt, 560), left: 110, top: 130 },
      { input: await sized(jeans, 480), left: 250, top: 760 },
    ];
    const page = await blank(780, 1400, "white").composite(layers).jpeg().toBuffer();
    expect((await cut(page)).pieces.map(({ category }) => category)).toEqual(["top", "bottom"]);
    const chosen = await cut(page, { pieceIndex: 1 });
    expect(chosen.facts.category).toBe("bottom");
    expect(Math.abs(chosen.picture.height - 480)).toBeLessThan(8);
  });

  it("refuses clothes that come out as scraps, until the user retries", async () => {
    const rags = maskFrom({ width: 384, height: 512 }, (_, x, y) => Number(x % 24 > 5 || y % 64 < 8));
    const tearing = {
      run: async (name, inputs) => {
        const outputs = await models.run(name, inputs);
        if (name !== "cutout") return outputs;
        const [garment] = masksOf(outputs.masks);
        resizeMask(rags, garment).data.forEach((kept, index) => (garment.data[index] *= kept));
        return outputs;
      },
    };
    await expect(cutOut(tearing, { photo: shirtPhoto, attempt: 0 })).rejects.toMatchObject({ fault: "noGarment" });
    expect((await cutOut(tearing, { photo: shirtPhoto, attempt: 2 })).facts.category).toBe("top");
  });

  it("removes clips and paints the cloth under them, and Touch up keeps it so", async () => {
    const garment = await sized(jeans, 800);
    const { width } = await sharp(garment).metadata();
    const clip = (x) => `<path d="M${x - 8} 82h16v48h5v16h-26v-16h5z" stroke="#064"/>`;
    const hanger = `<g fill="#0c3"><rect x="240" y="96" width="270" height="12" rx="5"/>${clip(295)}${clip(455)}</g>
      <path d="M375 96v-30a18 18 0 1 0-18-18" fill="none" stroke="#0c3" stroke-width="5"/>`;
    const layers = [{ input: garment, left: 375 - (width >> 1), top: 112 }, { input: svg(750, 1000, hanger) }];
    const photo = await blank(750, 1000, "#ddd8d0").composite(layers).jpeg().toBuffer();
    const greenIn = async ({ picture }) => {
      const { data } = await pixels(picture);
      return data.filter(
        (alpha, at) => at % 4 === 3 && alpha > 127 && data[at - 2] > Math.max(data[at - 3], data[at - 1]) + 30,
      ).length;
    };
    const sticker = await cut(photo);
    expect(await greenIn(sticker)).toBeLessThan(20);
    expect(
      await greenIn(await touchUp(models, { photo, mask: sticker.mask.bytes, strokes: [], quarterTurns: 0 })),
    ).toBeLessThan(20);
  });

  it("cuts one piece off a person and offers the others", async () => {
    const { facts, pieces } = await cut(await sample("mannequin"));
    expect(facts.category).toBe("top");
    expect(pieces.map(({ category }) => category)).toEqual(["top", "bottom", "shoes"]);
  });
});

describe("touchUp", () => {
  const touch = (strokes, quarterTurns = 0, { mask } = shirt) =>
    touchUp(models, { photo: shirtPhoto, mask: mask.bytes, strokes, quarterTurns });
  const down = (brush, x) => ({
    brush,
    radius: 0.25,
    points: [
      { x, y: 0 },
      { x, y: 1 },
    ],
  });

  it("turns the sticker without wearing its edge away", async () => {
    const turned = await touch([], 1);
    expect([turned.picture.height, turned.picture.width]).toEqual([shirt.picture.width, shirt.picture.height]);
    expect((await areaIn(turned)) / (await areaIn(shirt))).toBeCloseTo(1, 3);
  });

  it("restores what was cut away", async () => {
    expect((await touch([down("restore", 0.5)])).picture.height).toBe(shirt.mask.height);
  });

  it("erases from an uncropped photo", async () => {
    const whole = await keepUncropped(models, shirtPhoto);
    const half = await touch([down("erase", 0.25)], 0, whole);
    expect(half.picture.width / whole.picture.width).toBeCloseTo(0.5);
  });

  it("refuses to erase everything", async () => {
    await expect(touch([0.2, 0.5, 0.8].map((x) => down("erase", x)))).rejects.toMatchObject({ fault: "emptyTouchUp" });
  });
});
