import { expect, test } from "vitest";
import { plainRaster } from "../image/colour";
import { maskFrom } from "../image/mask";
import { checkCoverage } from "./coverage";

const SIZE = { width: 100, height: 300 };
const span = (y) => ({ left: { x: 20, y }, right: { x: 80, y } });

/** Cloth that ends 10 pixels above the crotch, on someone who is bare below it. A unit is 100. */
const check = (categories, { hasOwnBottom }) => {
  const figure = {
    unit: 100,
    levels: { armpit: 40, hip: 120, crotch: 140, ankle: 270 },
    outline: [span(40), span(270)],
  };
  const parts = {
    skin: maskFrom(SIZE, (_, _x, y) => Number(y >= 130)),
    bottom: maskFrom(SIZE, (_, _x, y) => Number(hasOwnBottom && y > 100 && y < 130)),
  };
  const cloth = { ...plainRaster([0, 0, 0], { width: 100, height: 130 }), left: 0, top: 0 };
  const worn = categories.map((category) => ({ id: category, category }));
  return () => checkCoverage([cloth], worn, { figure, parts, zoom: 1 });
};

test("a top can be tried with the person's own shorts, however short they are", () => {
  expect(check(["top"], { hasOwnBottom: true })).not.toThrow();
});

test.each([
  ["bottom", ["top", "bottom"], true],
  ["top", ["top"], false],
])("bare hips are refused, and blamed on the %s", (pieceId, categories, hasOwnBottom) => {
  expect(check(categories, { hasOwnBottom })).toThrow(expect.objectContaining({ fault: "cannotCover", pieceId }));
});
