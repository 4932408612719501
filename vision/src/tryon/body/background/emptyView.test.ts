import { expect, test } from "vitest";
import { noise } from "../../../geometry/noise";
import { mean } from "../../../geometry/scalar";
import { unionOf, without } from "../../../image/area";
import { grow } from "../../../image/distance";
import { areaOf, createMask, maskFrom } from "../../../image/mask";
import { createRaster } from "../../../image/raster";
import { indicesIn } from "../../../image/shapes";
import { FRINGE, paintOutPerson } from "./emptyView";

const SIZE = { width: 480, height: 480 };
const block = (left, top, right, bottom) =>
  maskFrom(SIZE, (_, x, y) => Number(x >= left && x < right && y >= top && y < bottom));
const pair = (reach, y) => ({ left: { x: 240 - reach, y }, right: { x: 240 + reach, y } });
const POSE = {
  nose: { x: 240, y: 0 },
  shoulder: pair(25, 40),
  elbow: pair(28, 120),
  wrist: pair(28, 200),
  hip: pair(15, 220),
  knee: pair(15, 340),
  ankle: pair(15, 460),
};
const NONE = createMask(SIZE);
const BAG = block(270, 190, 350, 270);
const PERSON = unionOf(block(210, 0, 270, 480), BAG);
const [WALL, DARK] = [200, 60];

const emptied = async (greyAt, others = NONE, companions = NONE) => {
  const view = createRaster(SIZE);
  const greys = maskFrom(SIZE, (index, x, y) => (PERSON.data[index] ? 0 : greyAt(index, x, y)));
  greys.data.forEach((grey, index) => view.data.set([grey, grey, grey, 255], index * 4));
  const parts = {
    whole: PERSON,
    skin: NONE,
    arms: NONE,
    hair: NONE,
    head: NONE,
    shoes: NONE,
    bottom: NONE,
    dress: NONE,
  };
  const framed = { pose: POSE, unit: 160, parts, missed: NONE };
  const { emptyView, leftovers } = await paintOutPerson(view, framed, { main: PERSON, others }, companions);
  return {
    leftovers,
    changed: maskFrom(SIZE, (index) => Number(Math.abs(emptyView.data[index * 4] - view.data[index * 4]) > 3)),
    greysIn: (mask) => indicesIn(mask).map((index) => emptyView.data[index * 4]),
  };
};
const onWall = (things) => (index) => (things.data[index] ? DARK : WALL);

test("a passer-by whose trunk a bag hid goes from head to foot, and one who stands clear stays", async () => {
  const [hidden, clear] = [block(295, 120, 335, 350), block(60, 120, 100, 350)];
  const both = unionOf(hidden, clear);
  const { greysIn } = await emptied(onWall(both), both);
  expect(Math.min(...greysIn(hidden))).toBeGreaterThan(WALL - 10);
  expect(new Set(greysIn(clear))).toEqual(new Set([DARK]));
});

test("a companion who is hardly hidden keeps even the foot that lies against the person", async () => {
  const companion = unionOf(block(70, 40, 180, 380), block(180, 350, 210, 380));
  const { greysIn } = await emptied(onWall(companion), companion);
  expect(new Set(greysIn(block(70, 350, 200, 380)))).toEqual(new Set([DARK]));
});

test("a companion stays, however much of them a bag hid", async () => {
  const friend = block(295, 120, 335, 350);
  const { greysIn } = await emptied(onWall(friend), friend, without(friend, BAG));
  expect(new Set(greysIn(without(friend, grow(BAG, FRINGE.faded))))).toEqual(new Set([DARK]));
});

test("half a word on a plain wall goes, and all that changed is uncovered with the person", async () => {
  const word = block(320, 220, 386, 244);
  const letters = maskFrom(SIZE, (index, x, y) => word.data[index] * Number(noise(x / 4, y / 7) > 0));
  const { greysIn, changed, leftovers } = await emptied(onWall(unionOf(letters, block(0, 200, 185, 260))));
  expect(Math.min(...greysIn(word))).toBeGreaterThan(WALL - 10);
  const uncovered = grow(unionOf(PERSON, leftovers), FRINGE.faded);
  expect(areaOf(unionOf(uncovered, changed))).toBe(areaOf(uncovered));
});

test("a plain wall is only painted where the person was", async () => {
  expect(areaOf((await emptied((_, x, y) => WALL + 6 * noise(x / 3, y / 3))).leftovers)).toBe(0);
});

test("clutter behind a bag comes out about as sharp as that beside it", async () => {
  const { greysIn } = await emptied((_, x, y) => (noise(x / 23, y / 31) > 0 ? WALL : DARK));
  const isFog = (grey) => Number(grey > DARK + 25 && grey < WALL - 25);
  expect(mean(greysIn(block(290, 190, 350, 270)).map(isFog))).toBeLessThan(0.2);
});
