import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { clamp } from "../geometry/scalar";
import { alphaOf, areaOf, maskFrom } from "../image/mask";
import { toRaster } from "../image/raster";
import { liftOut } from "./edge";

const disc = (cloth, room) =>
  toRaster(
    sharp(
      Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300">
        <rect width="300" height="300" fill="${room}"/><circle cx="150" cy="150" r="90" fill="${cloth}"/></svg>`),
    ),
  );

/** At a third of the picture's size, where the disc's radius is 30. */
const roughMask = (radius) =>
  maskFrom({ width: 100, height: 100 }, (_, x, y) => clamp(0.5 + (radius - Math.hypot(x - 49.5, y - 49.5)) / 1.5));

const radiusOf = (lifted) => Math.sqrt(areaOf(alphaOf(lifted)) / Math.PI);

const pixelsOf = ({ data }) => Array.from({ length: data.length / 4 }, (_, at) => data.subarray(at * 4, at * 4 + 4));

describe("liftOut", () => {
  it.each([29.5, 30.5])("moves an edge drawn at %d most of the way to the real one", async (radius) => {
    expect(Math.abs(radiusOf(liftOut(await disc("navy", "white"), roughMask(radius))) - 90)).toBeLessThan(0.6);
  });

  it("keeps to the mask where both sides have one colour", async () => {
    expect(radiusOf(liftOut(await disc("white", "white"), roughMask(31)))).toBeCloseTo(93, 0);
  });

  it("leaves a soft edge with none of the room's colour in it", async () => {
    const pixels = pixelsOf(liftOut(await disc("black", "red"), roughMask(30.3)));
    expect(pixels.filter(([, , , alpha]) => alpha > 20 && alpha < 235).length).toBeGreaterThan(200);
    expect(pixels.filter(([red, , , alpha]) => (red * alpha) / 255 > 30)).toEqual([]);
  });

  it("hides nothing of the room under clear pixels", async () => {
    const pixels = pixelsOf(liftOut(await disc("black", "red"), roughMask(30)));
    expect(pixels.filter(([red, , , alpha]) => alpha === 0 && red > 30)).toEqual([]);
  });
});
