import { expect, test } from "vitest";
import { unionOf, without } from "./area";
import { blur } from "./blur";
import { grow, nearnessTo, shrink } from "./distance";
import { areaOf, boundsOf, maskFrom, resizeMask, sampleMask } from "./mask";
import { createRaster } from "./raster";
import { findRegions, keepRegions } from "./regions";
import { spreadColour } from "./spread";

const SIZE = { width: 60, height: 40 };
const block = (left, top, width, height) => ({
  ...maskFrom(SIZE, (_, x, y) => Number(x >= left && x < left + width && y >= top && y < top + height)),
  box: { left, top, width, height },
});

test("growing and shrinking move every edge by as many pixels", () => {
  expect(boundsOf(grow(block(20, 10, 12, 10), 3))).toEqual({ left: 17, top: 7, width: 18, height: 16 });
  expect(boundsOf(shrink(block(20, 10, 12, 10), 3))).toEqual({ left: 23, top: 13, width: 6, height: 4 });
});

test("the picture's border is no edge to shrink from or grow past, and nothing grows from nothing", () => {
  expect(boundsOf(shrink(block(0, 0, 12, 40), 3))).toEqual({ left: 0, top: 0, width: 9, height: 40 });
  expect(areaOf(grow(block(50, 0, 10, 40), 2.5))).toBe(500);
  expect(boundsOf(grow(block(0, 0, 0, 0), 3))).toBeNull();
});

test("a picture's bounds are those of its opacity", () => {
  const [raster, opaque] = [createRaster(SIZE), block(7, 3, 20, 37)];
  raster.data.fill(255);
  opaque.data.forEach((value, index) => (raster.data[index * 4 + 3] = value ? 13 : 12));
  expect(boundsOf(raster, 12)).toEqual(opaque.box);
});

test("a resized mask holds the values at its pixels' centres, also beyond the border", () => {
  const [mask, box] = [blur(block(0, 10, 30, 30), 3), { left: -4, top: 6.5, width: 50, height: 40 }];
  const resized = resizeMask(mask, { width: 100, height: 20 }, box);
  const error = maskFrom(resized, (index, x, y) =>
    Math.abs(resized.data[index] - sampleMask(mask, box.left + (x + 0.5) / 2, box.top + (y + 0.5) * 2)),
  );
  expect(boundsOf(error, 1e-6)).toBeNull();
});

test("a blur keeps the area and leaves the edge where it was", () => {
  const blurred = blur(block(20, 10, 20, 20), 2);
  expect(areaOf(blurred)).toBeCloseTo(400, 2);
  expect(sampleMask(blurred, 20, 20)).toBeCloseTo(0.5, 3);
});

test("areas add and subtract beyond each other's boxes", () => {
  const [a, b] = [block(0, 0, 10, 10), block(5, 5, 20, 20)];
  expect(areaOf(unionOf(a, b))).toBe(475);
  expect(areaOf(without(unionOf(a, b), a))).toBe(375);
  expect([9.5, 11.5, 20.5].map((x) => sampleMask(nearnessTo(a, 5), x, 4.5))).toEqual([5, 3, 0]);
});

test("regions come largest first", () => {
  const [small, large] = [block(1, 1, 3, 3), block(30, 20, 10, 5)];
  expect(findRegions(unionOf(small, large)).regions).toMatchObject([
    { area: 50, box: large.box },
    { area: 9, box: small.box },
  ]);
});

test("a region follows its bends, but neither a corner nor the end of a row joins two", () => {
  const cup = unionOf(block(10, 5, 2, 10), block(10, 15, 10, 2), block(18, 8, 2, 7));
  const others = [block(20, 17, 3, 3), block(58, 30, 2, 2), block(0, 31, 1, 2)];
  expect(findRegions(unionOf(cup, ...others)).regions).toMatchObject([
    { area: 54, box: { left: 10, top: 5, width: 10, height: 12 } },
    ...others.map(({ box }) => ({ box })),
  ]);
});

test("regions are kept by their shape, or by what marks them", () => {
  const [small, large] = [block(1, 1, 3, 3), block(30, 20, 10, 5)];
  const both = unionOf(small, large);
  expect(keepRegions(both, ({ area }) => area > 9).data).toEqual(large.data);
  expect(keepRegions(both, (_, marked) => marked === 4, block(2, 2, 9, 9)).data).toEqual(small.data);
});

test("spreading keeps known colours and shades between them", () => {
  const raster = createRaster(SIZE);
  block(50, 0, 10, 40).data.forEach((value, index) => (raster.data[index * 4] = 200 * value));
  const { data } = spreadColour(raster, unionOf(block(0, 0, 10, 40), block(50, 0, 10, 40)));
  const reds = [5, 20, 30, 40, 55].map((x) => data[(20 * SIZE.width + x) * 4]);
  expect([reds[0], reds[4]]).toEqual([0, 200]);
  expect(reds).toEqual(reds.toSorted((a, b) => a - b));
  expect(reds[2]).toSatisfy((red) => red > 40 && red < 160);
});
