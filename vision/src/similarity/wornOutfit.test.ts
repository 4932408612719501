import { KINDS } from "@penderie/core";
import sharp from "sharp";
import { expect, test } from "vitest";
import { maskFrom } from "../image/mask";
import { toRaster, toSharp } from "../image/raster";
import { MODELS_DIR } from "../models/download";
import { loadModels } from "../models/runtime";
import { findWornPieces } from "../person/wornPieces";
import { joinOutlines } from "./outlines";
import { fileOutfit } from "./wornOutfit";

const models = await loadModels({ modelsDir: MODELS_DIR, threads: 2 });
const photo = await toRaster(sharp("dev/samples/mannequin.jpg"));
const { top, bottom } = Object.fromEntries((await findWornPieces(models, photo)).map((piece) => [piece.part, piece]));

const categoriesOf = async (found, view = photo) =>
  (await fileOutfit(models, view, found)).map(({ facts }) => facts.category);

test("a top and a bottom of different cloth stay apart", async () => {
  expect(await categoriesOf([top, bottom])).toEqual(["top", "bottom"]);
});

test("a top and a bottom that were taken for a dress are divided", async () => {
  const dress = { ...joinOutlines([top, bottom]), part: "dress", category: "dress" };
  const vivid = await toRaster(toSharp(photo).modulate({ saturation: 2.5 }).linear(1.5, -80));
  expect(await categoriesOf([dress], vivid)).toEqual(["top", "bottom"]);
});

test("a top that was taken for a dress is a top again over trousers", async () => {
  expect(await categoriesOf([{ ...top, part: "dress", category: "dress" }, bottom])).toEqual(["top", "bottom"]);
});

test("only a top with an outer over it is covered", async () => {
  const kind = { data: Float32Array.from(KINDS, (each) => ({ shirt: 0.5, jacket: 0.5 })[each] ?? 0) };
  const unsure = { run: async (name, inputs) => ({ ...(await models.run(name, inputs)), kind }) };
  const coveredOf = async (found) => (await fileOutfit(unsure, photo, found)).map(({ isCovered }) => isCovered);
  expect(await coveredOf([top])).toEqual([false]);
  expect(await coveredOf([top, { ...bottom, part: "outer", category: "outer" }])).toEqual([true, false]);
});

test("a top whose sides were taken for an outer is whole again", async () => {
  const strip = (isMiddle) =>
    maskFrom(top.mask, (index, x) =>
      Math.abs(x / top.mask.width - 0.5) < 0.15 === isMiddle ? top.mask.data[index] : 0,
    );
  const outer = { ...top, mask: strip(false), part: "outer", category: "outer" };
  expect(await categoriesOf([bottom, outer, { ...top, mask: strip(true) }])).toEqual(["bottom", "top"]);
});

test("what was taken for a bag but looks like none is left out", async () => {
  expect(await categoriesOf([top, { ...bottom, part: "bag", category: "accessory" }])).toEqual(["top"]);
});

test("tights count as leggings unless a dress is worn over them", async () => {
  const kind = { data: Float32Array.from(KINDS, (each) => ({ leggings: 0.6, dress: 0.4 })[each] ?? 0) };
  const wearable = { data: Float32Array.of(0.9, 0.1) };
  const seeingTights = { run: async (name, inputs) => ({ ...(await models.run(name, inputs)), kind, wearable }) };
  const kindsOf = async (found) => (await fileOutfit(seeingTights, photo, found)).map(({ facts }) => facts.kind);
  expect(await kindsOf([bottom])).toEqual(["leggings"]);
  expect(await kindsOf([{ ...top, part: "dress", category: "dress" }, bottom])).toEqual(["dress"]);
});
