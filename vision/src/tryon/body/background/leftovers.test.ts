import { expect, test } from "vitest";
import { bell } from "../../../geometry/scalar";
import { createMask, isInside, maskFrom } from "../../../image/mask";
import { createRaster } from "../../../image/raster";
import { findLeftovers } from "./leftovers";

const SIZE = { width: 480, height: 480 };
const FIGURE = {
  unit: 260,
  pose: { nose: { y: 0 }, ankle: { left: { y: 440 }, right: { y: 440 } } },
};
const WALL = 200;

const within = (left, top, right, bottom) => (x, y) => x >= left && x < right && y >= top && y < bottom;
const maskOf = (...shapes) => maskFrom(SIZE, (_, x, y) => Math.max(...shapes.map((shape) => shape(x, y))));
const [BODY, SHOES, BAG] = [within(200, 0, 280, 480), within(200, 420, 280, 480), within(140, 100, 200, 160)];
const NONE = createMask(SIZE);
const PARTS = { arms: NONE, shoes: maskOf(SHOES), hair: NONE, head: NONE, bottom: NONE, dress: NONE };
const dark = (shape) => (x, y) => (shape(x, y) ? 60 : WALL);

const leftoversOn = async (greyAt, otherLeg = () => 0) => {
  const view = createRaster(SIZE);
  const greys = maskFrom(SIZE, (_, x, y) => (BODY(x, y) || BAG(x, y) ? 20 : greyAt(x, y)));
  greys.data.forEach((grey, index) => view.data.set([grey, grey, grey, 255], index * 4));
  return isInside(
    await findLeftovers(view, { ...FIGURE, parts: { ...PARTS, whole: maskOf(BODY, BAG, otherLeg) }, missed: NONE }),
  );
};

test("findLeftovers takes a flash's shadow beside the clothes", async () => {
  expect((await leftoversOn(dark(within(280, 0, 300, 480))))(294, 100)).toBe(true);
});

test("findLeftovers takes a passer-by's foot that shows between the legs", async () => {
  expect((await leftoversOn(dark(within(284, 290, 316, 315)), within(320, 120, 360, 480)))(300, 302)).toBe(true);
});

test("findLeftovers takes a tassel", async () => {
  expect((await leftoversOn(dark(within(148, 160, 156, 184))))(152, 178)).toBe(true);
});

test("findLeftovers takes a tuft of fur that stands off the coat", async () => {
  expect((await leftoversOn(dark(within(301, 200, 307, 212))))(304, 206)).toBe(true);
});

test("findLeftovers leaves the person's own shadow between their legs", async () => {
  expect((await leftoversOn(dark(within(280, 280, 360, 440)), within(360, 120, 400, 480)))(320, 300)).toBe(false);
});

test.each([
  ["the shoes' shadow", dark(within(280, 0, 300, 480)), [294, 465]],
  ["their shadow on the floor", dark(within(280, 365, 305, 400)), [294, 375]],
  ["a dark door behind the person", dark(within(280, 0, 410, 480)), [294, 100]],
  ["a post that stands clear of them", dark(within(304, 40, 312, 300)), [308, 100]],
  ["a kerb that runs on behind them", dark(within(0, 300, 480, 310)), [294, 305]],
  ["a leaning door frame that they half hide", (x, y) => (Math.abs(x - 350 + y / 5) < 15 ? 255 : WALL), [305, 260]],
  ["a wheel beside the hand", dark((x, y) => Math.hypot(x - 305, y - 260) < 35), [310, 260]],
  ["a passer-by whom the bag half hides", dark(within(120, 60, 150, 200)), [130, 130]],
  ["a soft patch of shade", (x, y) => WALL - 50 * bell(x, 280, 60) * bell(y, 200, 60), [294, 200]],
])("findLeftovers leaves %s", async (_, greyAt, place) => {
  expect((await leftoversOn(greyAt))(...place)).toBe(false);
});
