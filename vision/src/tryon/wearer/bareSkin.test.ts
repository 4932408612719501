import { expect, test } from "vitest";
import { opacityAt } from "../draw/layer";
import { offBareSkin } from "./bareSkin";

const band = (left, width) => ({ left, top: 0, width, height: 1, data: new Uint8ClampedArray(4 * width).fill(255) });

test("the head throws its shadow on a collar, but draws no line on the bare neck", () => {
  const caster = offBareSkin(band(0, 30), band(0, 30), [band(20, 10)]);
  expect([10, 25].map((x) => opacityAt(caster, { x, y: 0 }))).toEqual([0, 1]);
});
