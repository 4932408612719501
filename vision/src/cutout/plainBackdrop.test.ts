import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { maskFrom } from "../image/mask";
import { toRaster } from "../image/raster";
import { oddsFromBackdrop } from "./plainBackdrop";

/** A square bag with a slit at x = 50, hanging on a thread at x = 40. The head has missed both. */
const oddsFor = async (cloth, backdrop) => {
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="100" height="100">
    <linearGradient id="wall"><stop stop-color="#999"/><stop offset="1" stop-color="#eee"/></linearGradient>
    <rect width="100" height="100" fill="${backdrop}"/>
    <path d="M30 30h20v20h1v-20h19v40h-40z" fill="${cloth}"/><rect x="40" width="1" height="30"/></svg>`;
  const garment = maskFrom({ width: 100, height: 100 }, (_, x, y) =>
    Number(Math.min(x, y) >= 30 && Math.max(x, y) < 70),
  );
  const odds = oddsFromBackdrop(await toRaster(sharp(Buffer.from(picture))), garment);
  return odds && { thread: odds.data[10 * 100 + 40], slit: odds.data[40 * 100 + 50], cloth: odds.data[60 * 100 + 50] };
};

describe("oddsFromBackdrop", () => {
  it("favours a thread and opens a slit", async () => {
    const { thread, slit, cloth } = await oddsFor("brown", "white");
    expect(thread).toBeGreaterThan(5);
    expect(slit).toBeLessThan(0.1);
    expect(cloth).toBe(1);
  });

  it("takes nothing from white on white", async () => {
    expect((await oddsFor("#fdfdfd", "white")).cloth).toBe(1);
  });

  it("says nothing of an unevenly lit wall", async () => {
    expect(await oddsFor("brown", "url(#wall)")).toBeNull();
  });
});
