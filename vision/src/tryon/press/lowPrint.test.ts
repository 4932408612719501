import { expect, it } from "vitest";
import { body, pressed } from "./top.fixture";

it.each([
  ["lettering across the belly", '<path d="M105 325h90" stroke="#fff" stroke-width="50" stroke-dasharray="6"/>', true],
  ["a picture on the chest", '<circle cx="150" cy="230" r="45" fill="#fff"/>', false],
  ["stripes all over", '<path d="M150 120V400" stroke="#fff" stroke-width="200" stroke-dasharray="9"/>', false],
])("tells whether a waistband would cut through %s", async (_, print, isCut) => {
  expect((await pressed(body("#226") + print)).hasLowPrint).toBe(isCut);
});
