import { expect, test } from "vitest";
import { nearnessTo, unionOf, without } from "./area";
import { blur } from "./blur";
import { grow, shrink } from "./distance";
import { areaOf, boundsOf, maskFrom, sampleMask } from "./mask";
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
