import { expect, test } from "vitest";
import { wholeOf } from "../geometry/box";
import { maskFrom } from "../image/mask";
import { createRaster } from "../image/raster";
import { PARTS } from "./person";
import { piecesAmong } from "./wornPieces";

const SIZE = { width: 100, height: 200 };

/** The parts that are found on a figure of even bands, from head to foot. */
const partsFoundOn = async (bands) => {
  const partAt = (x, y) => (Math.abs(x - 50) < 20 ? bands[Math.floor((y / SIZE.height) * bands.length)] : "background");
  const parts = Object.fromEntries(
    PARTS.map((part) => [part, maskFrom(SIZE, (_, x, y) => Number(partAt(x, y) === part))]),
  );
  return (await piecesAmong(parts, createRaster(SIZE), wholeOf(SIZE))).map(({ part }) => part);
};

test("someone who shows no skin is a wearer", async () => {
  expect(await partsFoundOn(["outer", "outer", "shoes"])).toEqual(["outer", "shoes"]);
  expect(await partsFoundOn(["hair", "dress", "dress", "shoes"])).toEqual(["dress", "shoes"]);
});

test("clothes alone are nobody", async () => {
  expect(await partsFoundOn(["outer", "bottom"])).toEqual([]);
});
