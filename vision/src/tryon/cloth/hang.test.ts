import { expect, it } from "vitest";
import { fullnessOf } from "./hang";

const outlineOf = (...widths) => widths.map((width, y) => ({ left: { x: 0, y }, right: { x: width, y } }));

it("gives a pencil skirt no flutes, and a circle skirt all of them", () => {
  expect(fullnessOf(outlineOf(130, 165, 150), 215)).toBe(0);
  expect(fullnessOf(outlineOf(130, 190, 260), 480)).toBe(1);
});
