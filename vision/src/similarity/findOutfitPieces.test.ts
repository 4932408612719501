import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { expect, test } from "vitest";
import { cutOut } from "../cutout/cutOut";
import { MODELS_DIR } from "../models/download";
import { loadModels } from "../models/runtime";
import { findOutfitPieces } from "./findOutfitPieces";
import { rankMatches } from "./rankMatches";

const models = await loadModels({ modelsDir: MODELS_DIR, threads: 2 });

const sample = (name) => readFile(`dev/samples/${name}.jpg`);
const floor = () => sharp({ create: { width: 800, height: 900, channels: 3, background: "#d8d2c8" } });
const categoriesIn = async (photo) => (await findOutfitPieces(models, photo)).map(({ facts }) => facts.category);

test("finds what a person wears", async () => {
  expect(await categoriesIn(await sample("mannequin"))).toEqual(["top", "bottom", "shoes"]);
});

test("a single dress is not taken for a top and a skirt", async () => {
  expect(await categoriesIn(await sample("garments/green-dress"))).toEqual(["dress"]);
});

test("parts the overlapping pieces of a flat lay and matches each to its garment", async () => {
  const places = [
    { name: "blue-jeans", left: 70, top: 350, side: 520 },
    { name: "red-shirt", left: 20, top: 20, side: 420 },
    { name: "tan-boots", left: 520, top: 600, side: 230 },
  ];
  const wardrobe = [];
  const layers = [];
  for (const { name, left, top, side } of places) {
    const garment = await cutOut(models, { photo: await sample(`garments/${name}`), attempt: 0 });
    wardrobe.push({ ...garment, name });
    layers.push({
      left,
      top,
      input: await sharp(garment.picture.bytes).resize(side, side, { fit: "inside" }).toBuffer(),
    });
  }
  const pieces = await findOutfitPieces(models, await floor().composite(layers).jpeg().toBuffer());
  expect(pieces.map((piece) => rankMatches(piece, wardrobe)[0]?.name)).toEqual([
    "red-shirt",
    "blue-jeans",
    "tan-boots",
  ]);
});

test("refuses a picture with no clothes in it", async () => {
  await expect(findOutfitPieces(models, await floor().jpeg().toBuffer())).rejects.toMatchObject({ fault: "noGarment" });
});
