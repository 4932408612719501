import { expect, test } from "vitest";
import { DOWN } from "../../geometry/point";
import { patchOf } from "../../geometry/strip";
import { stripAlong } from "./silhouette";

test("the outline of a lone speck is the speck", () => {
  const speck = { x: 4.5, y: 7.5 };
  expect(patchOf(stripAlong([speck], DOWN))(0.5, 1)).toEqual(speck);
});
