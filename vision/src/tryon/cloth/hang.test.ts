import { expect, it } from "vitest";
import { spanAt, widthOf } from "../../geometry/strip";
import { fullnessOf, hang } from "./hang";

const outlineOf = (...widths) => widths.map((width, y) => ({ left: { x: 0, y }, right: { x: width, y } }));

it("gives a pencil skirt no flutes, and a circle skirt all of them", () => {
  expect(fullnessOf(outlineOf(130, 165, 150), 215)).toBe(0);
  expect(fullnessOf(outlineOf(130, 190, 260), 480)).toBe(1);
});

it("keeps an A-line flaring below hips that are wider than its cut", () => {
  const over = (y) => spanAt(outlineOf(150, 220, 170, 130), y / 300);
  const hemOf = (widthAt) => widthOf(hang({ over, from: 0, to: 300, ease: 0, widthAt, heldTo: 0 }).at(-1));
  expect(hemOf((v) => 130 + 60 * v)).toBeGreaterThan(240);
  expect(hemOf(() => 130)).toBeLessThan(205);
});
