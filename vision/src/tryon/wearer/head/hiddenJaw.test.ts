import { expect, test } from "vitest";
import { colourGap, plainRaster } from "../../../image/colour";
import { createMask, inverseOf, maskFrom } from "../../../image/mask";
import { colourAt, createRaster } from "../../../image/raster";
import { posedJaw } from "../../body/head/jaw";
import { opacityAt } from "../../draw/layer";
import { paintJaw } from "./hiddenJaw";

const SIZE = { width: 120, height: 120 };
const [SKIN, SCARF] = [
  [200, 150, 130],
  [20, 120, 40],
];
const pair = (half, y) => ({ left: { x: 60 - half, y }, right: { x: 60 + half, y } });
const HEAD = { unit: 200, pose: { eye: pair(12, 30), ear: pair(24, 36), mouth: pair(8, 58) } };
const FIGURE = { ...HEAD, jaw: posedJaw(HEAD) };

test("a chin that a scarf hid is painted in the face's colour, and narrows like a jaw", () => {
  const skin = maskFrom(SIZE, (_, x, y) => Number(y < 64));
  const photo = createRaster(SIZE);
  skin.data.forEach((isSkin, at) => photo.data.set([...(isSkin ? SKIN : SCARF), 255], 4 * at));
  const parts = { skin, hair: createMask(SIZE), head: createMask(SIZE), whole: maskFrom(SIZE, () => 1) };
  const jaw = paintJaw(inverseOf(skin), { figure: FIGURE, photo, zoom: 1, parts });
  expect(colourGap(colourAt(jaw, { x: 60 - jaw.left, y: 72 - jaw.top }), SKIN)).toBeLessThan(8);
  expect([60, 82].map((x) => opacityAt(jaw, { x, y: 72 }))).toEqual([1, 0]);
});

test("a jaw with no skin in sight is not painted black", () => {
  const [none, all] = [createMask(SIZE), maskFrom(SIZE, () => 1)];
  const parts = { skin: none, hair: none, head: none, whole: all };
  const jaw = paintJaw(all, { figure: FIGURE, photo: plainRaster(SCARF, SIZE), zoom: 1, parts });
  expect(opacityAt(jaw, { x: 60, y: 72 })).toBe(0);
});
