import { expect, test } from "vitest";
import { createMask, maskFrom, sampleMask } from "../../image/mask";
import { createRaster } from "../../image/raster";
import { withClingingShadow } from "./clinging";

const SIZE = { width: 400, height: 400 };
const figureBelow = (top) => maskFrom(SIZE, (_, x, y) => Number(x >= 120 && x < 200 && y >= top));
const PARTS = { whole: figureBelow(0), shoes: figureBelow(340), hair: createMask(SIZE), head: createMask(SIZE) };

const wallDarkBetween = (left, right) => {
  const view = createRaster(SIZE);
  for (let index = 0; index < SIZE.width * SIZE.height; index++) {
    const grey = index % SIZE.width >= left && index % SIZE.width < right ? 60 : 200;
    view.data.set([grey, grey, grey, 255], index * 4);
  }
  return view;
};

test.each([
  ["takes a flash's shadow beside the clothes", [200, 220], { x: 212, y: 100 }, 1],
  ["leaves it beside the shoes", [200, 220], { x: 212, y: 380 }, 0],
  ["leaves a dark door behind the person", [200, 330], { x: 212, y: 100 }, 0],
  ["leaves a dark post that stands clear of them", [220, 232], { x: 226, y: 100 }, 0],
])("withClingingShadow %s", async (_, dark, { x, y }, expected) => {
  const { whole } = await withClingingShadow(wallDarkBetween(...dark), PARTS);
  expect(sampleMask(whole, x, y)).toBe(expected);
});
