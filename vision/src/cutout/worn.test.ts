import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { alphaOf, sampleMask } from "../image/mask";
import { toRaster } from "../image/raster";
import { extentOf } from "./frame";
import { paintOver } from "./paintOver";
import { keptToPalette } from "./palette";

const draw = (body) =>
  toRaster(sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">${body}</svg>`)));
const rect = (x, y, width, height, fill = "black") =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
const maskOf = async (body) => alphaOf(await draw(body));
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

describe("keptToPalette", async () => {
  const view = await draw(
    BACKDROP +
      rect(0, 0, 400, 110, "tan") +
      rect(100, 100, 200, 200, "navy") +
      rect(190, 100, 20, 20, "tan") +
      rect(180, 180, 20, 20, "tan") +
      rect(100, 270, 200, 30, "gold"),
  );
  const kept = keptToPalette(view, await maskOf(rect(103, 100, 200, 200)), await maskOf(BACKDROP));

  it.each([
    ["drops a scrap of neck", 200, 110, 0],
    ["drops a rim of backdrop", 302, 200, 0],
    ["brings back cloth that was shaved off", 101.5, 200, 1],
    ["keeps a print in the colour of skin", 190, 190, 1],
    ["keeps a hem of another colour", 200, 296, 1],
  ])("%s", (_, x, y, wanted) => {
    expect(sampleMask(kept, x, y)).toBeCloseTo(wanted, 1);
  });
});

describe("paintOver", () => {
  const paintedAt = async (hidden, x, y) => {
    const picture = await draw(rect(0, 0, 400, 400, "#c80000") + hidden.replace("black", "lime"));
    paintOver(picture, await maskOf(rect(50, 50, 300, 300)), await maskOf(hidden));
    return [...picture.data.subarray((y * 400 + x) * 4).slice(0, 3)];
  };

  it("gives an open front a lining that is darker than the cloth, and darkest at its sides", async () => {
    const front = rect(160, 50, 80, 300);
    expect(await paintedAt(front, 200, 200)).toEqual([160, 0, 0]);
    expect((await paintedAt(front, 163, 200))[0]).toBeLessThan(130);
  });

  it("paints the cloth itself under a long necklace", async () => {
    const necklace = `<path d="M160 50L200 240L240 50" fill="none" stroke="black" stroke-width="14"/>`;
    expect(await paintedAt(necklace, 180, 145)).toEqual([200, 0, 0]);
  });

  it("paints the cloth itself under a forearm", async () => {
    expect(await paintedAt(rect(50, 180, 220, 40), 200, 200)).toEqual([200, 0, 0]);
  });
});
