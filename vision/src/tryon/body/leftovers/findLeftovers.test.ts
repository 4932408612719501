import { expect, test } from "vitest";
import { bell } from "../../../geometry/scalar";
import { createMask, isInside, maskFrom } from "../../../image/mask";
import { createRaster } from "../../../image/raster";
import { findLeftovers } from "./findLeftovers";

const SIZE = { width: 480, height: 480 };
const KNUCKLES = { left: { x: 190, y: 100 }, right: { x: 275, y: 240 } };
const FIGURE = {
  unit: 260,
  pose: { nose: { y: 0 }, ankle: { left: { y: 440 }, right: { y: 440 } }, knuckle: KNUCKLES },
};
const WALL = 200;

const within = (left, top, right, bottom) => (x, y) => x >= left && x < right && y >= top && y < bottom;
const maskOf = (...shapes) => maskFrom(SIZE, (_, x, y) => Math.max(...shapes.map((shape) => shape(x, y))));
const [BODY, SHOES, BAG] = [within(200, 0, 280, 480), within(200, 420, 280, 480), within(140, 100, 200, 160)];
const NONE = createMask(SIZE);
const PARTS = { bag: maskOf(BAG), shoes: maskOf(SHOES), hair: NONE, head: NONE, bottom: NONE, dress: NONE };
const dark = (shape) => (x, y) => (shape(x, y) ? 60 : WALL);

const leftoversOn = async (greyAt, doubted = () => 0) => {
  const view = createRaster(SIZE);
  const greys = maskFrom(SIZE, (_, x, y) => (BODY(x, y) || BAG(x, y) ? 20 : greyAt(x, y)));
  greys.data.forEach((grey, index) => view.data.set([grey, grey, grey, 255], index * 4));
  return isInside(await findLeftovers(view, { ...PARTS, whole: maskOf(BODY, BAG, doubted) }, FIGURE));
};

test("findLeftovers takes a flash's shadow beside the clothes", async () => {
  expect((await leftoversOn(dark(within(280, 0, 300, 480))))(294, 100)).toBe(true);
});

test("findLeftovers takes a pale cigarette", async () => {
  expect((await leftoversOn((x, y) => (within(280, 240, 306, 244)(x, y) ? 235 : WALL)))(303, 242)).toBe(true);
});

test("findLeftovers takes the broad end of a ribbon on an even wall", async () => {
  expect((await leftoversOn((x, y) => (within(150, 160, 175, 190)(x, y) ? 250 : WALL)))(162, 182)).toBe(true);
});

test("findLeftovers takes all of a passer-by's leg that shows between the legs", async () => {
  const leg = (x, y) => (within(300, 290, 335, 315)(x, y) ? 40 : within(305, 240, 325, 290)(x, y) ? 190 : WALL);
  expect((await leftoversOn(leg, within(360, 120, 400, 480)))(315, 250)).toBe(true);
});

test("findLeftovers takes all of an umbrella that the reading only suspected in part", async () => {
  const isTaken = await leftoversOn(dark(within(310, 250, 350, 420)), (x, y) => 0.1 * within(310, 290, 350, 330)(x, y));
  expect(isTaken(340, 412)).toBe(true);
});

test("findLeftovers leaves the person's own shadow between their legs", async () => {
  expect((await leftoversOn(dark(within(280, 280, 360, 440)), within(360, 120, 400, 480)))(320, 300)).toBe(false);
});

test("findLeftovers takes a tassel that the reading barely suspected", async () => {
  const tassel = within(148, 160, 156, 184);
  expect((await leftoversOn(dark(tassel), (x, y) => 0.03 * tassel(x, y)))(152, 178)).toBe(true);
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

test("findLeftovers follows a strap on from where the reading lost it", async () => {
  const bag = maskOf(BAG, within(144, 160, 153, 290));
  const view = createRaster(SIZE);
  maskOf(dark(within(144, 160, 153, 400))).data.forEach((grey, index) =>
    view.data.set([grey, grey, grey, 255], index * 4),
  );
  expect(isInside(await findLeftovers(view, { ...PARTS, whole: bag, bag }, FIGURE))(148, 390)).toBe(true);
});

test("findLeftovers leaves a wall's foot that runs from a bag out of the picture", async () => {
  const bag = maskOf(within(40, 100, 200, 160));
  const view = createRaster(SIZE);
  const greys = maskOf(dark(within(0, 125, 200, 133)));
  greys.data.forEach((grey, index) => view.data.set([grey, grey, grey, 255], index * 4));
  const leftovers = await findLeftovers(view, { ...PARTS, whole: bag, bag }, FIGURE);
  expect(isInside(leftovers)(15, 129)).toBe(false);
});

test("findLeftovers takes all of a pale paper that the reading only suspected in part", async () => {
  const isTaken = await leftoversOn(
    (x, y) => (within(280, 220, 360, 290)(x, y) ? 220 : WALL),
    (x, y) => 0.03 * within(280, 225, 315, 260)(x, y),
  );
  expect(isTaken(354, 284)).toBe(true);
});
