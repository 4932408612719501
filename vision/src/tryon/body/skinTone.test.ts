import fc from "fast-check";
import { expect, test } from "vitest";
import { createMask, maskFrom } from "../../image/mask";
import { createRaster, luminance } from "../../image/raster";
import { bodyTone, passesFor, seenTone, tonesOf } from "./skinTone";

const tones = fc
  .record({ red: fc.integer({ min: 50, max: 198 }), green: fc.integer({ min: 68, max: 84 }) })
  .map(({ red, green }) => [red, (red * green) / 100, (red * (green - 12)) / 100]);

test("short of the palest, painted skin is neither lighter nor darker than the person's own", () => {
  const keepsItsDepth = (tone) => Math.abs(luminance(...bodyTone(tone)) - luminance(...tone)) < 1;
  fc.assert(fc.property(tones, keepsItsDepth), { seed: 1 });
});

test("a blown-out face leaves room for shading, and does not turn the body grey", () => {
  const [red, , blue] = bodyTone([250, 238, 232]);
  expect(red).toBeLessThan(230);
  expect(red - blue).toBeGreaterThan(30);
});

/** The tone of someone whose face, arms and legs have these colours. */
const limbsOf = (face, arms, legs) => {
  const view = createRaster({ width: 100, height: 300 });
  for (let at = 0; at < 30000; at++) view.data.set([...(at < 5000 ? face : at < 20000 ? arms : legs), 255], at * 4);
  const level = (y) => ({ left: { x: 20, y }, right: { x: 80, y } });
  const pose = {
    eye: level(15),
    ear: level(18),
    mouth: level(30),
    shoulder: level(60),
    elbow: level(115),
    knuckle: level(180),
  };
  const skin = {
    rest: maskFrom(view, (_, x, y) => Number(y < 40 || y > 200)),
    arms: maskFrom(view, (_, x, y) => Number(y > 70 && y < 180 && Math.abs(x - 20) < 7)),
    hat: createMask(view),
  };
  return tonesOf(
    view,
    { unit: 100, pose, arms: { left: {}, right: {} }, levels: { shoulder: 60, waist: 120, crotch: 190 } },
    skin,
    face,
  ).arm;
};
const [SHADED, PLAIN, LIT] = [0.6, 1, 1.25].map((light) => [160, 120, 100].map((level) => light * level));

test("lit arms lighten the body under a shaded face, and legs in a skirt's shade do not darken it", () => {
  expect(luminance(...limbsOf(PLAIN, LIT, PLAIN))).toBeGreaterThan(1.08 * luminance(...PLAIN));
  expect(limbsOf(PLAIN, PLAIN, SHADED)).toEqual(bodyTone(PLAIN));
});

test("the sky that a dark face mirrors is no part of its tone", () => {
  const view = createRaster({ width: 30, height: 30 });
  for (let at = 0; at < 900; at++) view.data.set(at < 400 ? [190, 182, 190, 255] : [90, 68, 54, 255], at * 4);
  const parts = { skin: maskFrom(view, () => 1) };
  expect(seenTone(view, { parts, unit: 100 })).toEqual([90, 68, 54]);
});

test("skin in shade passes for skin, and a blue or green collar does not", () => {
  const tellsApart = (tone) => {
    const isSkin = passesFor(tone);
    expect(isSkin(tone.map((level) => 0.7 * level))).toBe(true);
    expect(isSkin([60, 90, 160])).toBe(false);
    expect(isSkin([90, 130, 60])).toBe(false);
  };
  fc.assert(fc.property(tones, tellsApart), { seed: 2 });
});
