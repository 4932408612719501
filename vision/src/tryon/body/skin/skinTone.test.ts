import fc from "fast-check";
import { expect, test } from "vitest";
import { maskFrom } from "../../../image/mask";
import { createRaster, luminance } from "../../../image/raster";
import { bodyTone, passesFor, seenTone } from "./skinTone";

const WHITE = [240, 240, 240];
const tones = fc
  .record({ red: fc.integer({ min: 50, max: 225 }), green: fc.integer({ min: 68, max: 84 }) })
  .map(({ red, green }) => [red, (red * green) / 100, (red * (green - 12)) / 100]);

test("short of the palest, painted skin is neither lighter nor darker than the person's own", () => {
  const keepsItsDepth = (tone) => Math.abs(luminance(...bodyTone(tone, WHITE)) - luminance(...tone)) < 1;
  fc.assert(fc.property(tones, keepsItsDepth), { seed: 1 });
});

test("a blown-out face leaves room for shading, and does not turn the body grey", () => {
  const [red, , blue] = bodyTone([250, 238, 232], WHITE);
  expect(red).toBeCloseTo(248);
  expect(red - blue).toBeGreaterThan(30);
});

test("a body in blue light is not tanned", () => {
  const [red, , blue] = bodyTone([225, 210, 235], WHITE);
  expect(red - blue).toBeLessThan(18);
  const cool = bodyTone([205, 180, 190], [215, 230, 250]);
  expect(cool[0] - cool[2]).toBeCloseTo(15, 0);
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
