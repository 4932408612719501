import { CATEGORY_OF_KIND, KINDS } from "@penderie/core";
import * as fc from "fast-check";
import { arrangeFlatLay } from "./arrangeFlatLay";

const piece = (kind, aspect) => ({ kind, aspect, category: CATEGORY_OF_KIND[kind] });
const overlaps = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

test("any outfit lies inside its frame, with every piece in its own shape and clear of the others", () => {
  const pieces = fc.array(
    fc
      .tuple(fc.constantFrom(...KINDS), fc.integer({ min: 1, max: 80 }))
      .map(([kind, tenths]) => piece(kind, tenths / 10)),
    { maxLength: 16 },
  );
  const side = fc.integer({ min: 30, max: 800 });

  const property = fc.property(pieces, side, side, (outfit, width, height) => {
    const laid = arrangeFlatLay(outfit, { width, height });
    expect(laid).toHaveLength(outfit.length);
    for (const { piece, box } of laid) {
      expect(box.width / box.height).toBeCloseTo(piece.aspect);
      expect(Math.min(box.left, box.top, width - box.left - box.width, height - box.top - box.height)).toBeGreaterThan(
        -0.001,
      );
      expect(laid.filter((other) => overlaps(box, other.box))).toHaveLength(1);
    }
  });
  fc.assert(property, { seed: 3 });
});

test("the top lies squarely above the bottom, with the coat beside it and the shoes under the coat", () => {
  const outfit = [piece("boots", 1), piece("jeans", 0.4), piece("coat", 0.7), piece("shirt", 1)];
  const { boots, jeans, coat, shirt } = Object.fromEntries(
    arrangeFlatLay(outfit, { width: 300, height: 400 }).map(({ piece, box }) => [piece.kind, box]),
  );

  expect(shirt.left + shirt.width / 2).toBeCloseTo(jeans.left + jeans.width / 2);
  expect(shirt.top + shirt.height).toBeLessThan(jeans.top);
  expect(coat.left + coat.width).toBeLessThan(shirt.left);
  expect(coat.top + coat.height).toBeLessThan(boots.top);
});
