import { Tensor } from "onnxruntime-node";
import { expect, test } from "vitest";
import { wholeOf } from "../geometry/box";
import { maskFrom } from "../image/mask";
import { createRaster } from "../image/raster";
import { PARTS } from "./person";
import { revisitLayers } from "./revisitLayers";

const SIZE = { width: 40, height: 90 };
const LAYERS = ["top", "outer", "bottom", "dress", "tights"];

/** Each head's odds are given for the chest, the hips and the legs. Answers with the garment that each ends up in. */
const revisited = async (first, second) => {
  const bands = (part) => maskFrom(SIZE, (_, x, y) => first[Math.floor(y / 30)][part] ?? 0);
  const parts = Object.fromEntries(PARTS.map((part) => [part, bands(part)]));
  const odds = Float32Array.from(LAYERS.flatMap((layer) => second.flatMap((band) => Array(10).fill(band[layer] ?? 0))));
  const models = { run: async () => ({ layers: new Tensor(odds, [1, LAYERS.length, 30, 1]) }) };
  await revisitLayers(models, createRaster(SIZE), wholeOf(SIZE), parts);
  return [15, 45, 75].map((y) => PARTS.find((part) => parts[part].data[y * SIZE.width + 20] > 0.5));
};

const TOP_AND_BOTTOM = [{ top: 1 }, { bottom: 1 }, { bottom: 1 }];

test("tights are cut off the skirt or dress above them", async () => {
  const overSkirt = await revisited(TOP_AND_BOTTOM, [{ top: 1 }, { bottom: 1 }, { tights: 1 }]);
  expect(overSkirt).toEqual(["top", "bottom", undefined]);
  const dress = [{ dress: 1 }, { dress: 1 }];
  expect(await revisited([...dress, { bottom: 1 }], [...dress, { tights: 1 }])).toEqual(["dress", "dress", undefined]);
});

test("tights under a long coat stay as the bottom", async () => {
  const coat = [{ outer: 1 }, { outer: 1 }];
  expect(await revisited([...coat, { bottom: 1 }], [...coat, { tights: 1 }])).toEqual(["outer", "outer", "bottom"]);
});

test("the second head settles what the first is unsure of, and no more", async () => {
  const dressAt = (odds) => TOP_AND_BOTTOM.map((band) => ({ [Object.keys(band)[0]]: 1 - odds, dress: odds }));
  expect(await revisited(dressAt(0.7), TOP_AND_BOTTOM)).toEqual(["top", "bottom", "bottom"]);
  expect(await revisited(dressAt(0.99), TOP_AND_BOTTOM)).toEqual(["dress", "dress", "dress"]);
});

test("someone with no cloth in sight is left as they are", async () => {
  expect(await revisited([{ hair: 1 }, { skin: 1 }, { skin: 1 }], TOP_AND_BOTTOM)).toEqual(["hair", "skin", "skin"]);
});
