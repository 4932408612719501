import { expect, test } from "vitest";
import { colourGap } from "../../../image/colour";
import { createRaster } from "../../../image/raster";
import { relightHand } from "./handLight";

const [ARM, COLD_HAND, GLOVE] = [
  [190, 145, 120],
  [215, 165, 165],
  [40, 60, 120],
];

const plain = (colour) => {
  const raster = createRaster({ width: 4, height: 4 });
  return { ...raster, data: raster.data.map((_, at) => colour[at % 4] ?? 255) };
};
const relit = (colour, realFrom) => {
  const scene = { figure: { arms: { left: { realFrom } } }, skin: { arms: { left: plain(ARM) } } };
  return [...relightHand(plain(colour), "left", scene).data.subarray(0, 3)];
};

test("a cold hand out of a sleeve takes the tone of its painted arm", () => {
  expect(colourGap(relit(COLD_HAND, 0.95), ARM)).toBeLessThan(colourGap(COLD_HAND, ARM) / 3);
});

test("an arm that was bare keeps its own pixels, and a glove its colour", () => {
  expect(relit(COLD_HAND, 0.2)).toEqual(COLD_HAND);
  expect(relit(GLOVE, 0.95)).toEqual(GLOVE);
});
