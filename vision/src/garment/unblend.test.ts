import { COLOURS, PATTERNS } from "@penderie/core";
import { expect, test } from "vitest";
import { createRaster } from "../image/raster";
import { likeliest } from "./chooseFacts";
import { unblend } from "./unblend";

const NAVY = [28, 36, 62, 255];
const PINK = [235, 130, 165, 255];
const BLACK = [25, 25, 27, 255];
const WHITE = [235, 235, 235, 255];
const GREEN = [40, 120, 60, 255];
const CUT_AWAY_PURPLE = [110, 70, 130, 0];

const striped = (...stripes) => {
  const sticker = createRaster({ width: 120, height: 120 });
  for (let pixel = 0; pixel < 120 * 120; pixel++)
    sticker.data.set(stripes[Math.floor(pixel / 1200) % stripes.length], pixel * 4);
  return sticker;
};

const readAs = (odds, pattern, deviation = 20) => ({
  colour: Float32Array.from(COLOURS, (colour) => odds[colour] ?? 0),
  pattern: Float32Array.from(PATTERNS, (each) => Number(each === pattern)),
  tints: new Float32Array(9).fill(deviation, 6),
});

const nameOf = (reading, sticker) => likeliest(COLOURS, unblend(reading, sticker).colour);

test.each([
  ["purple", "navy", [NAVY, NAVY, PINK]],
  ["purple", "navy", [NAVY, PINK, CUT_AWAY_PURPLE, CUT_AWAY_PURPLE]],
  ["grey", "black", [BLACK, BLACK, WHITE]],
  ["brown", "multicolour", [BLACK, WHITE]],
])("stripes that blend into %s are called %s", (blend, name, stripes) => {
  expect(nameOf(readAs({ [blend]: 0.7, [name]: 0.3 }, "stripes"), striped(...stripes))).toBe(name);
});

test.each([
  ["plain", "green"],
  ["graphic", "green"],
  ["print", "multicolour"],
])("a %s piece in green with some white is called %s", (pattern, name) => {
  expect(nameOf(readAs({ multicolour: 0.6, green: 0.4 }, pattern), striped(GREEN, GREEN, WHITE))).toBe(name);
});

test("a piece of one colour keeps its name, whatever the light made of its pixels", () => {
  expect(nameOf(readAs({ white: 0.6, grey: 0.4 }, "plain", 2), striped([115, 115, 118, 255]))).toBe("white");
});

test("a sticker without a solid pixel keeps its odds", () => {
  const { colour } = unblend(readAs({ red: 0.6, pink: 0.4 }, "print"), striped(CUT_AWAY_PURPLE));
  expect(colour[COLOURS.indexOf("red")]).toBeCloseTo(0.6);
});
