import { expect, test } from "vitest";
import { evenly, lerp } from "../../../geometry/scalar";
import { middleOf, widthOf } from "../../../geometry/strip";
import { maskFrom } from "../../../image/mask";
import { PARTS } from "../../../person/person";
import { belowJawOf, posedJaw } from "../head/jaw";
import { measureNeck, unpadShoulders } from "../shoulders";
import { bustFlesh, realChestShare } from "./bust";

const pair = (x, half, y) => ({ left: { x: x - half, y }, right: { x: x + half, y } });
const FACING = {
  eye: pair(100, 6, 56),
  ear: pair(100, 12, 59),
  mouth: pair(100, 4, 70),
  shoulder: pair(100, 31, 100),
};
const TURNED = { ...FACING, eye: pair(120, 4, 56), ear: pair(111, 8, 59), mouth: pair(121, 3, 70) };

/** Someone in a scarf, with a unit of 100 pixels. It leaves a strip of throat `bare` pixels wide. */
const inScarf = (pose, bare = 0) => {
  const maskOf = (covers) => maskFrom({ width: 200, height: 200 }, (_, x) => Number(covers(Math.abs(x - 99.5))));
  const parts = {
    ...Object.fromEntries([...PARTS, "arms"].map((part) => [part, maskOf(() => false)])),
    whole: maskOf(() => true),
    skin: maskOf((aside) => aside < bare / 2),
    neckwear: maskOf((aside) => aside >= bare / 2),
  };
  return { pose, parts, unit: 100, brawn: 0, jaw: posedJaw({ pose, unit: 100 }) };
};
const neckOf = (...person) => measureNeck(inScarf(...person), 1);

const FIGURE = {
  pose: FACING,
  jaw: posedJaw({ pose: FACING, unit: 100 }),
  unit: 100,
  brawn: 0,
  neck: neckOf(FACING),
  outline: evenly(8, (t) => pair(100, 28, lerp(122, 350, t))),
  shoulderTip: pair(100, 34, 93),
  levels: { armpit: 122, waist: 162, ankle: 350 },
};
const lightAt = (hardness) => {
  const flesh = bustFlesh(FIGURE, { hardness, side: 0 });
  return (x, y) => flesh({ x, y }).exposure;
};

test("the neck of a turned head ends between its ears, not in a stub behind it", () => {
  const { top } = neckOf(TURNED);
  expect(Math.abs(middleOf(top).x - 111)).toBeLessThan(3);
  expect(middleOf(top).y).toBeLessThan(66);
});

test("a neck is no thinner for a collar that shows only a strip of it", () => {
  expect(widthOf(neckOf(FACING, 16).base)).toBeCloseTo(widthOf(neckOf(FACING).base));
});

test("shoulders that a scarf hunches are let down, and bare ones are believed", () => {
  const hunched = { ...FACING, shoulder: pair(100, 35, 95) };
  const { shoulder } = unpadShoulders(inScarf(hunched));
  expect(middleOf(shoulder).y).toBeGreaterThan(99);
  expect(widthOf(shoulder)).toBeLessThan(64);
  expect(unpadShoulders(inScarf(hunched, 90)).shoulder).toEqual(hunched.shoulder);
});

test("a shoulder that a lifted arm hitched up comes down toward the other", () => {
  const hitched = { ...FACING, shoulder: { ...FACING.shoulder, left: { x: 69, y: 86 } } };
  const { left, right } = unpadShoulders(inScarf(hitched)).shoulder;
  expect(right.y - left.y).toBeLessThan(8);
  expect(right.y - left.y).toBeGreaterThan(3);
});

test("the jaw of a turned head rises to the near ear, so the skin under that is neck", () => {
  const belowJaw = belowJawOf({ jaw: posedJaw({ pose: TURNED, unit: 100 }), unit: 100 });
  expect(belowJaw({ x: 102, y: 72 })).toBeGreaterThan(0.03);
  expect(belowJaw({ x: 121, y: 76 })).toBeLessThan(0);
});

test("the jaw shades a painted neck, and less so in flat light", () => {
  const [hard, flat] = [1, 0].map(lightAt).map((light) => light(100, 84) / light(100, 108));
  expect(hard).toBeLessThan(0.8);
  expect(flat).toBeGreaterThan(hard + 0.05);
});

test("a chest that showed only between lapels is painted, but not the neck or a midriff", () => {
  const sharesWith = (opening) => {
    const clothes = maskFrom({ width: 200, height: 200 }, (_, x) => Number(Math.abs(x - 99.5) > opening));
    return [82, 105, 160].map(realChestShare(FIGURE, clothes));
  };
  expect(sharesWith(8)).toEqual([1, 0, 1]);
  expect(sharesWith(24)).toEqual([1, 1, 1]);
});

test("a painted chest has collarbones", () => {
  const down = evenly(16, (t) => lightAt(0.5)(87, lerp(90, 101, t)));
  const dips = down.map((light, at) => Math.max(...down.slice(0, at + 1)) - light);
  expect(Math.max(...dips)).toBeGreaterThan(0.05);
});
