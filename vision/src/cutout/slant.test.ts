import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { toRaster } from "../image/raster";
import { slantOf } from "./slant";

const draw = (body) =>
  toRaster(sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">${body}</svg>`)));
const slantWhenTurned = async (path, degrees) =>
  slantOf(await draw(`<path d="${path}" transform="rotate(${degrees} 200 200)"/>`));

const SHIRT = "M150 90h100l70 50-25 35-35-20v160H140V155l-35 20-25-35z";
const TROUSERS = "M155 50h90l25 300h-45l-25-200-25 200h-45z";
const ONE_SLEEVE_RAISED = "M150 100h100l110 90-20 25-80-55v150H140V150L50 70l20-25z";
const SQUARE_WITHOUT_A_CORNER = "M100 100h140l60 60v140H100z";

describe("slantOf", () => {
  it.each([
    [SHIRT, 25, 25],
    [SHIRT, -38, -38],
    [SHIRT, 110, 20],
    [TROUSERS, -9, -9],
  ])("finds the lean of %s turned by %i degrees", async (path, degrees, lean) => {
    expect(Math.abs((await slantWhenTurned(path, degrees)) - lean)).toBeLessThanOrEqual(1);
  });

  it.each([
    ["a piece that is nearly straight", SHIRT, 4],
    ["a piece on its side", TROUSERS, 90],
    ["a raised sleeve", ONE_SLEEVE_RAISED, 0],
    ["a square without a corner", SQUARE_WITHOUT_A_CORNER, 0],
    ["a speck", "M0 0h3v3z", 0],
  ])("leaves %s alone", async (_, path, degrees) => {
    expect(await slantWhenTurned(path, degrees)).toBe(0);
  });
});
