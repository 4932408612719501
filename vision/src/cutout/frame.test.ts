import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { toRaster } from "../image/raster";
import { extentOf } from "./frame";

const draw = (body) =>
  toRaster(sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">${body}</svg>`)));
const rect = (x, y, width, height, fill = "black") =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
const BACKDROP = rect(0, 0, 400, 400, "white");

describe("extentOf", () => {
  const DRESS = { left: 150, top: 100, width: 100, height: 150 };
  const FIGURE = rect(185, 60, 30, 260, "tan") + rect(150, 100, 100, 150, "navy") + rect(170, 170, 90, 9, "red");

  it("takes in the head and legs, with some room around them", async () => {
    const { top, height } = extentOf(await draw(BACKDROP + FIGURE), DRESS);
    expect([top, top + height]).toEqual([48, 331]);
  });

  it("stops where the page cuts the picture off", async () => {
    const { top, height } = extentOf(await draw(BACKDROP + FIGURE + rect(0, 280, 400, 120)), DRESS);
    expect(top + height).toBe(277);
  });
});
