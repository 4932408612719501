import { describe, expect, it } from "vitest";
import { direction, dot } from "../../../geometry/point";
import { maskFrom } from "../../../image/mask";
import { createRaster } from "../../../image/raster";
import { findShoe, slimnessOf } from "./findShoe";

const SIZE = { width: 160, height: 160 };

/** Soles 120 pixels long that are widest near the toes, at these distances from the middle. */
const soles = (toToe, places) =>
  maskFrom(SIZE, (_, x, y) => {
    const along = ((x - 80) * toToe.x + (y - 80) * toToe.y) / 60;
    const aside = (x - 80) * toToe.y - (y - 80) * toToe.x;
    const halfWidth = (20 + 6 * along) * (1 - along ** 4) ** 0.5;
    return Number(places.some((place) => Math.abs(aside - place) < halfWidth));
  });

const findPlainShoe = (mask, kind) => findShoe({ kind, mask, sketch: createRaster(mask) });

it("takes the end with the opening for the heel, though a padded collar makes it the wider", () => {
  const sketch = createRaster(SIZE);
  const opening = maskFrom(SIZE, (_, x, y) => Number(Math.hypot(x - 80, (y - 42) / 1.6) < 12));
  opening.data.forEach((isOpen, index) => sketch.data.fill(isOpen ? 40 : 220, 4 * index, 4 * index + 3));
  const { photo } = findShoe({ kind: "trainers", mask: soles({ x: 0, y: -1 }, [0]), sketch });
  expect(photo(0.5, 0).y).toBeLessThan(photo(0.5, 1).y);
});

describe.each([
  ["a pair that touches", [-19, 19]],
  ["a pair with a gap", [-27, 27]],
  ["a lone shoe", [0]],
])("in %s", (_, places) => {
  it.each([90, 60, 135, 0, 180, 270])(
    "finds one flat sole, heel first, when the toes point at %i degrees",
    (degrees) => {
      const toToe = { x: Math.cos((degrees * Math.PI) / 180), y: Math.sin((degrees * Math.PI) / 180) };
      const { photo } = findPlainShoe(soles(toToe, places), "sandals");
      expect(dot(direction(photo(0.5, 0), photo(0.5, 1)), toToe)).toBeGreaterThan(0.98);
      expect(slimnessOf(photo)).toBeGreaterThan(2.4);
      expect(slimnessOf(photo)).toBeLessThan(3.1);
    },
  );
});

it("finds one shoe of a staggered pair that touches", () => {
  const isSole = (x, y) => (x / 21) ** 2 + (y / 56) ** 2 < 1;
  const { photo } = findPlainShoe(
    maskFrom(SIZE, (_, x, y) => Number(isSole(x - 62, y - 58) || isSole(x - 98, y - 102))),
    "sandals",
  );
  expect(Math.abs(direction(photo(0.5, 0), photo(0.5, 1)).y)).toBeGreaterThan(0.98);
  expect(slimnessOf(photo)).toBeCloseTo(56 / 21, 0);
});

it("does not take the wide shaft of a boot for its toe", () => {
  const { photo } = findPlainShoe(soles({ x: 0, y: -1 }, [-19, 19]), "boots");
  expect(photo(0.5, 1).y).toBeGreaterThan(photo(0.5, 0).y);
});

it("finds none in the outline of a boot from the side", () => {
  expect(
    findPlainShoe(
      maskFrom(SIZE, (_, x, y) => Number((x < 50 && y > 60) || y > 125)),
      "boots",
    ),
  ).toBeNull();
});

it.each([
  [160, 160],
  [120, 160],
  [160, 9],
])("comes to an end on an uncropped photo of %i by %i", (width, height) => {
  const found = findPlainShoe(
    maskFrom({ width, height }, () => 1),
    "trainers",
  );
  expect(found === null || Number.isFinite(found.photo(0.5, 0.5).x)).toBe(true);
});
