import { expect, test } from "vitest";
import { wholeOf } from "../../../geometry/box";
import { plainRaster } from "../../../image/colour";
import { maskFrom, sampleMask } from "../../../image/mask";
import { colourAt, createRaster } from "../../../image/raster";
import { PARTS } from "../../../person/person";
import { opacityAt } from "../../draw/layer";
import { lift } from "../../draw/lift";
import { withHairEnds } from "../../wearer/head/hairEnds";
import { withWholePhone } from "../arms/phone";
import { sweepScraps } from "../scraps";
import { combHair } from "./hair";
import { settleHeadwear } from "./headwear";
import { drawHiddenHair } from "./hiddenHair";
import { posedJaw } from "./jaw";

const SIZE = { width: 300, height: 300 };
const COLOURS = { hair: [120, 90, 50], skin: [200, 150, 125], top: [40, 40, 230], neckwear: [40, 40, 230] };
const pair = (leftX, rightX, y) => ({ left: { x: leftX, y }, right: { x: rightX, y } });
const POSE = {
  nose: { x: 150, y: 72 },
  eye: pair(138, 162, 60),
  ear: pair(122, 178, 64),
  mouth: pair(142, 158, 85),
  shoulder: pair(85, 215, 160),
  elbow: pair(75, 225, 230),
  wrist: pair(70, 230, 290),
  knuckle: pair(70, 230, 299),
};
const JAW = posedJaw({ pose: POSE, unit: 200 });
const FACE = ["skin", 125, 40, 175, 102];

/** A bust made of boxes from back to front, with a unit of 200 pixels and the chin at a height of 102. */
const bustOf = (...boxes) => {
  const partAt = (x, y) =>
    boxes.findLast(([, left, top, right, bottom]) => x >= left && x < right && y >= top && y < bottom)?.[0];
  const maskOf = (isIn) => ({ ...maskFrom(SIZE, (_, x, y) => Number(isIn(partAt(x, y)))), box: wholeOf(SIZE) });
  const parts = Object.fromEntries([...PARTS, "arms"].map((name) => [name, maskOf((part) => part === name)]));
  const photo = createRaster(SIZE);
  for (let index = 0; index < SIZE.width * SIZE.height; index++) {
    const colour = COLOURS[partAt(index % SIZE.width, Math.floor(index / SIZE.width))] ?? [255, 255, 255];
    photo.data.set([...colour, 255], index * 4);
  }
  return { photo, pose: POSE, unit: 200, jaw: JAW, brawn: 0, parts: { ...parts, whole: maskOf(Boolean) } };
};

const lowestIn = (layer, x) => [...Array(SIZE.height).keys()].findLast((y) => opacityAt(layer, { x, y }) > 0.5);
const COLUMNS = [112, 114, 116, 118, 120, 122];

test("hair that a scarf cut level falls on behind it to uneven ends, and no wider than it was", () => {
  const bust = bustOf(["hair", 108, 20, 192, 100], ["neckwear", 80, 100, 220, 170], FACE);
  const hidden = drawHiddenHair(bust.photo, bust, bust.parts);
  const ends = COLUMNS.map((x) => lowestIn(hidden, x));
  expect(Math.min(...ends)).toBeGreaterThan(102);
  expect(Math.max(...ends)).toBeLessThan(125);
  expect(new Set(ends).size).toBeGreaterThan(2);
  expect(lowestIn(hidden, 100)).toBeUndefined();
});

test("a high collar hides no hair of a short cut", () => {
  const bust = bustOf(["hair", 120, 20, 180, 55], ["top", 90, 88, 210, 300], FACE);
  expect(drawHiddenHair(bust.photo, bust, bust.parts).data.some(Boolean)).toBe(false);
});

test("hair on the chest loses the old top's colour and ends in strands", () => {
  const { photo, parts, ...body } = bustOf(["top", 70, 130, 230, 300], ["hair", 95, 20, 140, 220], FACE);
  for (let y = 195; y < 220; y++)
    for (let x = 95; x < 140; x++) photo.data.set([95, 75, 105], (y * SIZE.width + x) * 4);
  const figure = { ...body, neck: { base: pair(130, 170, 130) }, shoulderTip: pair(75, 225, 150) };
  const scene = { photo, parts, figure, zoom: 1 };

  const hair = withHairEnds(lift(parts.hair, scene), parts.top, scene);
  const [red, , blue] = colourAt(hair, { x: 117 - hair.left, y: 200 - hair.top });
  expect(blue).toBeLessThan(0.5 * red);
  expect(new Set(COLUMNS.map((x) => lowestIn(hair, x))).size).toBeGreaterThan(2);
});

test("a hank that hangs by a thread under the old collar is combed out", () => {
  const hair = [
    ["hair", 95, 20, 140, 130],
    ["hair", 110, 130, 114, 160],
    ["hair", 95, 160, 140, 220],
  ];
  const bust = bustOf(["top", 70, 130, 230, 300], ...hair, FACE);
  const combed = combHair(bust.photo, bust.parts, bust);
  expect([sampleMask(combed, 110, 115), sampleMask(combed, 117, 190)]).toEqual([1, 0]);
});

test("a scarf stays on if it hides the mouth, without the coat around it", () => {
  const keptFrom = (scarfTop) => {
    const bust = bustOf(["top", 70, 115, 230, 300], FACE, ["neckwear", 118, scarfTop, 182, 170]);
    const cloth = maskFrom(SIZE, (index) => bust.parts.top.data[index] + bust.parts.neckwear.data[index]);
    const head = settleHeadwear(cloth, bust);
    return [sampleMask(head, 150, 165), sampleMask(head, 110, 120)];
  };
  expect(keptFrom(80)).toEqual([1, 0]);
  expect(keptFrom(100)).toEqual([0, 0]);
});

test("a wide hat that was partly read as cloth stays whole below the eyes", () => {
  const bust = bustOf(["top", 90, 10, 210, 75], ["head", 110, 10, 190, 50], FACE);
  expect(sampleMask(settleHeadwear(bust.parts.top, bust), 100, 70)).toBe(1);
});

test("a collar that rises past the eyes comes off whole", () => {
  const bust = bustOf(["top", 170, 45, 220, 300], ["hair", 118, 20, 182, 70], FACE);
  expect(sampleMask(settleHeadwear(bust.parts.top, bust), 200, 52)).toBe(0);
});

test("something held up well beside the face is no headscarf", () => {
  const bust = bustOf(["top", 70, 110, 230, 300], ["top", 60, 30, 85, 130], ["hair", 120, 25, 180, 50], FACE);
  expect(sampleMask(settleHeadwear(bust.parts.top, bust), 75, 45)).toBe(0);
});

test("a slouchy hat keeps its top, though a scarf reaches round the mouth", () => {
  const bust = bustOf(
    ["top", 90, 78, 210, 300],
    ["top", 115, 0, 195, 78],
    ["head", 120, 12, 190, 26],
    ["hair", 120, 26, 180, 60],
    FACE,
  );
  expect(sampleMask(settleHeadwear(bust.parts.top, bust), 150, 5)).toBe(1);
});

test("braids that were half read as a scarf stay whole on a top of another colour", () => {
  const bust = bustOf(["top", 70, 130, 230, 300], ["hair", 95, 20, 140, 240], FACE);
  for (let y = 160; y < 240; y++) {
    bust.parts.hair.data.fill(0.3, y * SIZE.width + 95, y * SIZE.width + 140);
    bust.parts.neckwear.data.fill(0.7, y * SIZE.width + 95, y * SIZE.width + 140);
  }
  expect(sampleMask(combHair(bust.photo, bust.parts, bust), 117, 210)).toBeCloseTo(1);
});

test("a hood stays whole over a hat, from which it could not be parted", () => {
  const bust = bustOf(["top", 95, 5, 205, 300], ["head", 120, 20, 180, 45], FACE);
  expect(sampleMask(settleHeadwear(bust.parts.top, bust), 105, 40)).toBe(1);
});

test("a hood whose top was read as a hat stays round the cheeks", () => {
  const bust = bustOf(["top", 95, 5, 205, 300], ["head", 95, 20, 205, 75], FACE);
  expect(sampleMask(settleHeadwear(bust.parts.top, bust), 112, 90)).toBe(1);
});

test("hair that old cloth hid round the skull is drawn in the colour of that in sight", () => {
  const bust = bustOf(["top", 95, 0, 205, 300], FACE, ["hair", 122, 34, 178, 50]);
  const hidden = drawHiddenHair(bust.photo, bust, bust.parts);
  const [red, , blue] = colourAt(hidden, { x: 140 - hidden.left, y: 22 - hidden.top });
  expect(blue / red).toBeCloseTo(50 / 120, 1);
  expect([140, 100].map((x) => opacityAt(hidden, { x, y: 22 }))).toEqual([1, 0]);
});

test.each(["neckwear", "top"])("a snug headscarf that shows hair stays, when read as %s", (part) => {
  const bust = bustOf([part, 110, 30, 190, 130], FACE, ["hair", 122, 15, 178, 50]);
  const head = settleHeadwear(bust.parts[part], bust);
  expect([sampleMask(head, 115, 45), sampleMask(head, 150, 120)]).toEqual([1, 1]);
});

const keptOf = (bust, part) => {
  const head = settleHeadwear(bust.parts[part], bust);
  return { crown: sampleMask(head, 150, 20), cheek: sampleMask(head, 115, 80), neck: sampleMask(head, 150, 124) };
};
const ALL_ROUND = { crown: 1, cheek: 1, neck: 1 };

test.each([
  ["top", 75],
  ["dress", 95],
  ["outer", 75],
])("a loose veil that shows a fringe stays over head and neck, when read as %s", (part, left) => {
  expect(keptOf(bustOf([part, left, 0, 300 - left, 300], FACE, ["hair", 122, 34, 178, 50]), part)).toEqual(ALL_ROUND);
});

test("a headscarf of the dress's cloth stays on someone who holds a phone up", () => {
  const pose = { ...POSE, wrist: { ...POSE.wrist, right: { x: 215, y: 95 } } };
  expect(keptOf({ ...bustOf(["dress", 95, 0, 205, 300], FACE), pose }, "dress")).toEqual(ALL_ROUND);
});

test("a scarf that lies far back on the head stays, though it gapes under the chin", () => {
  const bust = bustOf(["neckwear", 95, 30, 205, 300], FACE, ["skin", 145, 102, 155, 120], ["hair", 122, 15, 178, 50]);
  expect(keptOf(bust, "neckwear")).toMatchObject({ cheek: 1, neck: 1 });
});

test.each([
  ["top", 108],
  ["neckwear", 75],
])("the neck stays covered where the lower part of a hijab was read as %s", (part, from) => {
  const bust = bustOf(["head", 100, 0, 200, from], [part, 100, from, 200, 300], FACE);
  expect(keptOf(bust, part)).toEqual(ALL_ROUND);
});

test("a crack in the reading of a long headscarf is closed", () => {
  const bust = bustOf(["head", 95, 0, 205, 220], FACE, ["top", 95, 170, 205, 175]);
  expect(sampleMask(settleHeadwear(bust.parts.top, bust), 150, 172)).toBe(1);
});

test("a roll neck of the hair's colour is combed off the throat on a slight doubt, but not beside it", () => {
  const bust = bustOf(["hair", 100, 20, 200, 200], FACE);
  const top = maskFrom(SIZE, (_, _x, y) => (y >= 160 && y < 200 ? 1 : y > 102 ? 0.08 : 0));
  const photo = plainRaster(COLOURS.hair, SIZE);
  const combed = combHair(photo, { ...bust.parts, top }, bust);
  expect([sampleMask(combed, 150, 115), sampleMask(combed, 110, 115)]).toEqual([0, 1]);
});

test("a thin lock that lay far out on a bulky shoulder is combed out", () => {
  const bust = bustOf(["top", 30, 120, 270, 300], ["hair", 105, 20, 195, 120], ["hair", 195, 110, 260, 120], FACE);
  const combed = combHair(bust.photo, bust.parts, bust);
  expect([sampleMask(combed, 205, 114), sampleMask(combed, 250, 114)]).toEqual([1, 0]);
});

test("a strap is swept off a bare shoulder, and a tattoo clear of the clothes is not", () => {
  const bust = bustOf(FACE, ["skin", 70, 102, 230, 230], ["top", 70, 230, 230, 300]);
  for (let y = 140; y < 230; y++) {
    for (const x of y < 170 ? [120, 180] : [120])
      bust.photo.data.fill(20, (y * SIZE.width + x) * 4, (y * SIZE.width + x + 3) * 4);
  }
  const standing = {
    ...bust,
    pose: { ...POSE, hip: pair(120, 180, 360), knee: pair(120, 180, 510), ankle: pair(120, 180, 660) },
  };
  const { skin } = sweepScraps(
    bust.photo,
    { ...standing, parts: { ...bust.parts, arms: bust.parts.skin } },
    COLOURS.skin,
  );
  expect([sampleMask(skin, 121, 160), sampleMask(skin, 181, 160)]).toEqual([0, 1]);
});

test("a phone held up is whole, though its case was read as a hat and as the wall", () => {
  const hand = [
    ["arms", 200, 30, 245, 200],
    ["head", 205, 40, 230, 55],
    [undefined, 200, 70, 220, 82],
  ];
  const bust = bustOf(["head", 120, 15, 180, 45], FACE, ...hand);
  const { arms, head } = withWholePhone({ ...bust, pose: { ...POSE, knuckle: pair(70, 230, 100) } }).parts;
  expect([sampleMask(arms, 215, 47), sampleMask(arms, 212, 76), sampleMask(arms, 150, 70)]).toEqual([1, 1, 0]);
  expect([sampleMask(head, 215, 47), sampleMask(head, 150, 25)]).toEqual([0, 1]);
});

test("a coat's shoulder beside a raised hand is no part of the phone", () => {
  const bust = bustOf(["top", 70, 104, 270, 300], FACE, ["arms", 200, 30, 245, 200]);
  const { arms } = withWholePhone({ ...bust, pose: { ...POSE, knuckle: pair(70, 230, 100) } }).parts;
  expect(sampleMask(arms, 262, 108)).toBe(0);
});
