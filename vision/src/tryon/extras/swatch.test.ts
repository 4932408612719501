import fc from "fast-check";
import { expect, it } from "vitest";
import { maskFrom } from "../../image/mask";
import { findSwatch } from "./swatch";

const span = fc.integer({ min: 1, max: 15 });
const box = fc.record({ left: span, top: span, width: span, height: span });
const holds = ({ left, top, width, height }, x, y) => x >= left && x < left + width && y >= top && y < top + height;

it("finds a swatch that is all material, and no smaller than any rectangle in it", () => {
  const property = fc.property(fc.array(box, { minLength: 1, maxLength: 4 }), (boxes) => {
    const mask = maskFrom({ width: 30, height: 30 }, (_, x, y) => Number(boxes.some((each) => holds(each, x, y))));
    const swatch = findSwatch(mask);
    expect(mask.data.every((cover, at) => cover || !holds(swatch, at % 30, Math.floor(at / 30)))).toBe(true);
    expect(swatch.width * swatch.height).toBeGreaterThanOrEqual(
      Math.max(...boxes.map((each) => each.width * each.height)),
    );
  });
  fc.assert(property, { seed: 1 });
});
