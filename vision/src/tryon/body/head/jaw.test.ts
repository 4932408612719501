import { expect, test } from "vitest";
import { widthOf } from "../../../geometry/strip";
import { maskFrom } from "../../../image/mask";
import { createRaster, paintPixel } from "../../../image/raster";
import { belowJawOf, cheeksOf } from "./jaw";
import { traceJaw } from "./traceJaw";

const SIZE = { width: 160, height: 160 };
const pair = (half, y) => ({ left: { x: 80 - half, y }, right: { x: 80 + half, y } });
/** It has the chin at a height of 92, and the ears well inside the face. */
const POSE = { nose: { x: 80, y: 62 }, eye: pair(12, 50), ear: pair(22, 54), mouth: pair(8, 75) };

/** A face 70 pixels wide whose chin is at a height of 100, over a shaded neck that ends at a black collar. */
const jawOver = (collar) => {
  const view = createRaster(SIZE);
  const skin = maskFrom(SIZE, (at, x, y) => {
    const isFace = Math.hypot((x - 80) / 35, (y - 50) / 50) < 1;
    const isNeck = Math.abs(x - 80) < 22 && y > 50 && y < collar;
    paintPixel(view, at, [200, 150, 125], 1, isFace ? 1 : isNeck ? 0.82 : 0);
    return Number(isFace || isNeck);
  });
  return { jaw: traceJaw(view, { pose: POSE, unit: 200, parts: { skin } }), unit: 200 };
};

test.each([
  ["a bare neck", 160],
  ["a collar just below it", 106],
  ["a roll neck", 0],
])("a jaw that the pose has too high and narrow is found over %s", (_, collar) => {
  const head = jawOver(collar);
  expect(Math.abs(head.jaw.chin.y - 100)).toBeLessThan(3);
  expect(Math.abs(widthOf(cheeksOf(head)) - 61)).toBeLessThan(5);
});

test("the ears are part of the face, and the neck under them is not", () => {
  const belowJaw = belowJawOf(jawOver(160));
  expect(belowJaw({ x: 38, y: 60 })).toBeLessThan(0);
  expect(belowJaw({ x: 60, y: 100 })).toBeGreaterThan(0.02);
});
