import { expect, test } from "vitest";
import { unionOf } from "../../image/area";
import { maskFrom } from "../../image/mask";
import { createRaster } from "../../image/raster";
import { opacityAt } from "../draw/layer";
import { uncover } from "./backdrop";

const SIZE = { width: 240, height: 400 };
const box = (left, top, right, bottom) =>
  maskFrom(SIZE, (_, x, y) => Number(x >= left && x < right && y >= top && y < bottom));
const [HAIR, COAT, LEGS] = [box(100, 30, 140, 120), box(100, 120, 140, 280), box(100, 280, 140, 400)];
const [WISPS, SHADOW] = [box(84, 14, 156, 60), box(140, 160, 170, 380)];

const uncovered = (gone) =>
  uncover(gone, {
    parts: { whole: unionOf(HAIR, COAT, LEGS) },
    leftovers: unionOf(WISPS, SHADOW),
    emptyView: createRaster(SIZE),
    zoom: 1,
  });

test("a coat's shadow goes whole, even beside the bare legs that stay", async () => {
  expect(opacityAt(await uncovered(COAT), { x: 165, y: 370 })).toBe(1);
});

test("wisps stay round the hair, and go with it under a hat", async () => {
  const wisp = { x: 86, y: 16 };
  expect(opacityAt(await uncovered(COAT), wisp)).toBe(0);
  expect(opacityAt(await uncovered(unionOf(COAT, HAIR)), wisp)).toBe(1);
});
