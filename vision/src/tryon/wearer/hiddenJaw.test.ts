import { expect, test } from "vitest";
import { colourGap } from "../../image/colour";
import { createMask, inverseOf, maskFrom } from "../../image/mask";
import { colourAt, createRaster } from "../../image/raster";
import { posedJaw } from "../body/jaw";
import { opacityAt } from "../draw/layer";
import { paintJaw } from "./hiddenJaw";

const SIZE = { width: 120, height: 120 };
const [SKIN, SCARF] = [
  [200, 150, 130],
  [20, 120, 40],
];
const pair = (half, y) => ({ left: { x: 60 - half, y }, right: { x: 60 + half, y } });

test("a chin that a scarf hid is painted in the face's colour, and narrows like a jaw", () => {
  const skin = maskFrom(SIZE, (_, x, y) => Number(y < 64));
  const photo = createRaster(SIZE);
  skin.data.forEach((isSkin, at) => photo.data.set([...(isSkin ? SKIN : SCARF), 255], 4 * at));
  const head = { unit: 200, pose: { eye: pair(12, 30), ear: pair(24, 36), mouth: pair(8, 58) } };
  const parts = { skin, hair: createMask(SIZE), head: createMask(SIZE), whole: maskFrom(SIZE, () => 1) };
  const jaw = paintJaw(inverseOf(skin), { figure: { ...head, jaw: posedJaw(head) }, photo, zoom: 1, parts });
  expect(colourGap(colourAt(jaw, { x: 60 - jaw.left, y: 72 - jaw.top }), SKIN)).toBeLessThan(8);
  expect([60, 82].map((x) => opacityAt(jaw, { x, y: 72 }))).toEqual([1, 0]);
});
