import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { noise } from "../geometry/noise";
import { seededRandom } from "../geometry/random";
import { mean } from "../geometry/scalar";
import { createMask, maskFrom } from "../image/mask";
import { createRaster } from "../image/raster";
import { inpaint, paintBehind } from "./inpaint";

const SIZE = { width: 320, height: 400 };
const RED = [255, 0, 0];

const rectangle = (left, top, right, bottom, size = SIZE) =>
  maskFrom(size, (_, x, y) => Number(x >= left && x < right && y >= top && y < bottom));
const PERSON = rectangle(110, 80, 210, 330);

/** A grey scene with a red figure in front of it. */
const photograph = (greyAt, figure = PERSON) => {
  const photo = createRaster(figure);
  figure.data.forEach((isFigure, index) => {
    const grey = greyAt(index % figure.width, Math.floor(index / figure.width));
    photo.data.set([...(isFigure ? RED : [grey, grey, grey]), 255], index * 4);
  });
  return photo;
};
const levelsIn = (raster, mask, channel = 0) =>
  [...mask.data.keys()].filter((index) => mask.data[index]).map((index) => raster.data[index * 4 + channel]);
const errorOf = (painted, greyAt) => {
  const truth = levelsIn(photograph(greyAt, createMask(SIZE)), PERSON);
  return mean(levelsIn(painted, PERSON).map((level, at) => Math.abs(level - truth[at])));
};

describe("inpaint", () => {
  test.each([
    ["a skirting board", (x, y) => (y < 200 ? 190 : y < 224 ? 250 : 90)],
    ["a door frame", (x) => (x < 140 ? 190 : x < 164 ? 250 : 90)],
    ["a wall that darkens to one side", (x, y) => 240 - 0.3 * x - 0.1 * y],
  ])("continues %s behind the person", (_, greyAt) => {
    expect(errorOf(inpaint(photograph(greyAt), PERSON, PERSON), greyAt)).toBeLessThan(5);
  });

  test.each([
    ["a skirting board", (x, y) => (y < 200 ? 190 : y < 224 ? 250 : 90)],
    ["a wall that darkens to one side", (x, y) => 240 - 0.3 * x - 0.1 * y],
    ["a post that the person half hides", (x) => (x > 92 && x < 128 ? 240 : 70)],
    ["the slanted foot of a wall", (x, y) => (y < 290 - x / 2 ? 70 : 220)],
    ["a thin slanted rail", (x, y) => (Math.abs(y - 240 + x / 6) < 7 ? 20 : 230)],
  ])("carries %s through a scene", (_, greyAt) => {
    expect(errorOf(paintBehind(photograph(greyAt), PERSON), greyAt)).toBeLessThan(5);
  });

  test("completes a half-hidden emblem from its twin, in the light of its own place", () => {
    const isEmblem = (x, y) => Math.abs(Math.hypot(x, y) - 22) < 4 || (Math.abs(x - y) < 5 && Math.hypot(x, y) < 22);
    const greyAt = (x, y) => 220 - 0.1 * x - 150 * Number(isEmblem(x - 55, y - 120) || isEmblem(x - 211, y - 250));
    expect(errorOf(paintBehind(photograph(greyAt), PERSON), greyAt)).toBeLessThan(1.5);
  });

  test("completes a half-hidden sign instead of drawing it out", () => {
    const sign = (x, y) =>
      Math.hypot(x - 110, y - 200) < 28 ? 60 + 50 * noise(x / 5, y / 5) : 200 + 50 * noise(x / 9, y / 9);
    const painted = paintBehind(photograph(sign), PERSON);
    expect(mean(levelsIn(painted, rectangle(112, 190, 126, 210)))).toBeLessThan(110);
    expect(mean(levelsIn(painted, rectangle(144, 190, 156, 210)))).toBeGreaterThan(160);
  });

  test("does not run a pillar on down the floor where the person reaches the picture's edge", () => {
    const hall = (x, y) => (y < 150 && x > 140 && x < 180 ? 60 : 220);
    const person = rectangle(110, 60, 210, SIZE.height);
    const floor = levelsIn(paintBehind(photograph(hall, person), person), rectangle(110, 300, 210, 400));
    expect(Math.min(...floor)).toBeGreaterThan(200);
  });

  test("carries on what shows only through a narrow gap", () => {
    const person = maskFrom(
      SIZE,
      (index, x, y) => PERSON.data[index] * Number(x < 157 || x > 164 || y < 150 || y > 250),
    );
    const chair = (x, y) => (x < 60 || (x > 140 && x < 180 && y > 140 && y < 260) ? 40 : 200);
    const beside = levelsIn(paintBehind(photograph(chair, person), person), rectangle(154, 170, 157, 230));
    expect(mean(beside)).toBeLessThan(120);
  });

  test("makes no sharp edge in a background that is out of focus", () => {
    const blurred = (x, y) => 128 + 110 * noise(x / 30, y / 30);
    const steepestIn = (picture) => {
      const [here, beside] = [0, 1].map((step) => levelsIn(picture, rectangle(114 + step, 84, 205 + step, 326)));
      return Math.max(...here.map((level, at) => Math.abs(level - beside[at])));
    };
    const real = steepestIn(photograph(blurred, createMask(SIZE)));
    expect(steepestIn(paintBehind(photograph(blurred), PERSON))).toBeLessThan(1.7 * real);
  });

  test("keeps the photo's grain", () => {
    const random = seededRandom(7);
    const painted = levelsIn(
      inpaint(
        photograph(() => 100 + 40 * random()),
        PERSON,
        PERSON,
      ),
      PERSON,
    );
    expect(mean(painted.map((level) => Math.abs(level - 120)))).toBeGreaterThan(7);
  });

  test("lays cobbles where a bag was, with the contrast of those beside it", () => {
    const cobbles = (x, y) => 130 + 60 * noise(x / 9, y / 6);
    const contrastOf = (picture) => mean(levelsIn(picture, PERSON).map((level) => Math.abs(level - 130)));
    const real = contrastOf(photograph(cobbles, createMask(SIZE)));
    expect(contrastOf(paintBehind(photograph(cobbles), PERSON))).toBeGreaterThan(0.7 * real);
  });

  test("gives the same picture each time", () => {
    const photo = photograph((x, y) => (x * y) % 251);
    expect(
      Buffer.from(inpaint(photo, PERSON, PERSON).data).equals(Buffer.from(inpaint(photo, PERSON, PERSON).data)),
    ).toBe(true);
  });

  test("copies nothing from the person and changes only the hole, at any size and place", () => {
    const side = fc.integer({ min: 12, max: 220 });
    const share = fc.double({ min: 0, max: 0.5, noNaN: true });
    fc.assert(
      fc.property(side, side, share, share, (width, height, left, top) => {
        const size = { width, height };
        const figure = rectangle(left * width, top * height, (left + 0.5) * width, height, size);
        const clothes = rectangle(left * width, (top + 0.2) * height, (left + 0.5) * width, height, size);
        const photo = photograph((x, y) => 60 + ((x * 7 + y * 3) % 90), figure);
        const result = inpaint(photo, clothes, figure);
        expect(levelsIn(result, clothes, 0)).toEqual(levelsIn(result, clothes, 1));
        expect(result.data.every((level, at) => clothes.data[at >> 2] || level === photo.data[at])).toBe(true);
      }),
      { seed: 1, numRuns: 10 },
    );
  });

  test("leaves nothing of a person who fills the photo", () => {
    const everything = rectangle(0, 0, SIZE.width, SIZE.height);
    const result = inpaint(
      photograph(() => 0, everything),
      everything,
      everything,
    );
    expect(new Set(levelsIn(result, everything))).toEqual(new Set([128]));
  });
});
