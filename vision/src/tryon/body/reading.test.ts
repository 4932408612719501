import { expect, test } from "vitest";
import { areaOf, maskFrom, sampleMask } from "../../image/mask";
import { createRaster } from "../../image/raster";
import { PARTS } from "../../person/person";
import { posedJaw } from "./head/jaw";
import { settleAnkles } from "./legs/ankles";
import { sweepScraps } from "./scraps";

const SIZE = { width: 200, height: 400 };
const TONE = [200, 150, 125];
const holds = ([left, top, right, bottom], x, y) => x >= left && x < right && y >= top && y < bottom;
const pair = (leftX, rightX, y) => ({ left: { x: leftX, y }, right: { x: rightX, y } });

/** A person made of boxes, with a unit of 100 pixels and the chin at a height of 57. */
const personOf = (boxes, ankle = pair(85, 115, 360)) => {
  const maskOf = (some = []) => maskFrom(SIZE, (_, x, y) => Number(some.some((box) => holds(box, x, y))));
  const parts = Object.fromEntries([...PARTS, "arms"].map((part) => [part, maskOf(boxes[part])]));
  const pose = {
    eye: pair(93, 107, 40),
    mouth: pair(96, 104, 50),
    ear: pair(88, 112, 42),
    shoulder: pair(68, 132, 90),
    hip: pair(85, 115, 190),
    elbow: pair(64, 136, 140),
    wrist: pair(60, 140, 190),
    knee: pair(85, 115, 275),
    ankle,
    toe: ankle,
  };
  return {
    unit: 100,
    pose,
    jaw: posedJaw({ pose, unit: 100 }),
    brawn: 0,
    parts: { ...parts, whole: maskOf(Object.values(boxes).flat()) },
  };
};

const skinWith = (darkBoxes) => {
  const view = createRaster(SIZE);
  for (let index = 0; index < SIZE.width * SIZE.height; index++) {
    const isDark = darkBoxes.some((box) => holds(box, index % SIZE.width, Math.floor(index / SIZE.width)));
    view.data.set(isDark ? [30, 30, 40, 255] : [...TONE, 255], index * 4);
  }
  return view;
};

const DRESSED = { skin: [[82, 25, 118, 100]], top: [[60, 100, 140, 190]] };

test("the rim of a collar is swept off the neck, and a beard is not", () => {
  const [beard, rim] = [
    [92, 50, 108, 66],
    [82, 95, 118, 100],
  ];
  const { skin, neckwear } = sweepScraps(skinWith([beard, rim]), personOf(DRESSED), TONE);
  expect([sampleMask(skin, 100, 62), sampleMask(skin, 100, 97), sampleMask(neckwear, 100, 97)]).toEqual([1, 0, 1]);
});

test("a choker that was mostly read as skin is swept off, and the jaw's shadow is not", () => {
  const person = personOf(DRESSED);
  const view = skinWith([]);
  for (let index = 58 * SIZE.width; index < 66 * SIZE.width; index++) view.data.set([70, 50, 40, 255], index * 4);
  for (let y = 70; y < 76; y++) person.parts.top.data.fill(0.3, y * SIZE.width + 82, y * SIZE.width + 118);
  const { skin } = sweepScraps(view, person, TONE);
  expect([sampleMask(skin, 100, 62), sampleMask(skin, 100, 73)]).toEqual([1, 0]);
});

test("legs that are half read as cloth lose all their skin, and bare ones keep it", () => {
  const bare = personOf({ skin: [75, 105].map((x) => [x, 250, x + 20, 360]), bottom: [[70, 190, 130, 250]] });
  const onLegs = (above, below) => maskFrom(SIZE, (at, _x, y) => (y < 300 ? above : below) * bare.parts.skin.data[at]);
  const sheer = { ...bare, parts: { ...bare.parts, skin: onLegs(1, 0.6), bottom: onLegs(0, 0.4) } };
  const skinLeftOf = (person) => areaOf(sweepScraps(skinWith([]), person, TONE).skin);
  expect([bare, sheer].map(skinLeftOf)).toEqual([areaOf(bare.parts.skin), 0]);
});

test("sunglasses on the chest go with the old top, and cloth on the head stays as a hat", () => {
  const person = personOf({ ...DRESSED, glasses: [[90, 110, 110, 120]], outer: [[82, 8, 118, 25]] });
  const { glasses, head } = sweepScraps(skinWith([]), person, TONE);
  expect(areaOf(glasses)).toBe(0);
  expect(sampleMask(head, 100, 15)).toBe(1);
});

test("a hood or a scarf stays all round the face, whether or not hair shows", () => {
  const around = [
    [78, 10, 122, 18],
    [78, 18, 86, 70],
    [114, 18, 122, 70],
  ];
  const headIn = (part, more) => {
    const { head } = sweepScraps(skinWith([]), personOf({ skin: [[86, 32, 114, 60]], [part]: around, ...more }), TONE);
    return [sampleMask(head, 100, 14), sampleMask(head, 82, 55)];
  };
  const hair = [[86, 18, 114, 32]];
  expect(headIn("outer", { hair })).toEqual([1, 1]);
  expect(headIn("outer")).toEqual([1, 1]);
  expect(headIn("neckwear", { hair })).toEqual([1, 1]);
});

test("a lone toe under a long hem goes with it, and a pair of shoes stays", () => {
  const shoesLeftOf = (shoes) => areaOf(sweepScraps(skinWith([]), personOf({ ...DRESSED, shoes }), TONE).shoes);
  expect(shoesLeftOf([[80, 380, 105, 392]])).toBe(0);
  expect(
    shoesLeftOf([
      [76, 360, 92, 385],
      [108, 360, 124, 385],
      [110, 350, 118, 354],
    ]),
  ).toBe(800);
});

test("two ankles that the pose put in one shoe get a shoe each", () => {
  const bottom = [
    [84, 200, 96, 360],
    [102, 200, 114, 360],
  ];
  const shoes = [
    [84, 360, 96, 390],
    [102, 360, 114, 390],
  ];
  const { left, right } = settleAnkles(personOf({ bottom, shoes }, pair(105, 109, 358)));
  expect(Math.abs(left.ankle.x - 90)).toBeLessThan(2);
  expect(Math.abs(right.ankle.x - 108)).toBeLessThan(2);
});

test("a leg in tights ends at its ankle, and an instep joins it to a low shoe", () => {
  const bottom = [60, 120].map((x) => [x, 200, x + 14, 380]);
  const shoes = [60, 120].map((x) => [x - 1, 380, x + 15, 392]);
  const { ankle, instep } = settleAnkles(personOf({ bottom, shoes }, pair(67, 127, 358))).left;
  expect(ankle.y).toBeLessThan(366);
  expect(instep.left.y).toBeGreaterThan(382);
});

test("a hidden foot stands beside its twin", () => {
  const parts = { dress: [[40, 100, 160, 360]], shoes: [[130, 360, 144, 390]] };
  const { left, right } = settleAnkles(personOf(parts, { left: { x: 70, y: 300 }, right: { x: 137, y: 358 } }));
  expect(left.instep).toBeNull();
  expect(left.ankle.y).toBeCloseTo(right.ankle.y, -1);
});
