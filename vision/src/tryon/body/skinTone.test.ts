import fc from "fast-check";
import { expect, test } from "vitest";
import { luminance } from "../../image/raster";
import { bodyTone, passesFor } from "./skinTone";

const tones = fc
  .record({ red: fc.integer({ min: 50, max: 215 }), green: fc.integer({ min: 68, max: 84 }) })
  .map(({ red, green }) => [red, (red * green) / 100, (red * (green - 12)) / 100]);

test("painted skin is neither lighter nor darker than the person's own", () => {
  const keepsItsDepth = (tone) => Math.abs(luminance(...bodyTone(tone)) - luminance(...tone)) < 1;
  fc.assert(fc.property(tones, keepsItsDepth), { seed: 1 });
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
