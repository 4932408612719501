import { expect, test } from "vitest";
import { colourCast } from "./colourCast";

const castOf = (skin, wall) =>
  colourCast({ width: 2, height: 1, data: [...skin, 255, ...wall, 255] }, [230, 230, 230], [0], [1]);
const SKIN = { plain: [200, 152, 133], bluish: [170, 150, 165], tanned: [210, 145, 95] };
const WALL = { grey: [190, 190, 190], blue: [150, 180, 215], cream: [225, 205, 160] };

test("the light is blue where both the skin and the wall are", () => {
  expect(castOf(SKIN.bluish, WALL.blue).warmth).toBeLessThan(-0.1);
});

test("neither a painted wall nor a tan is taken for coloured light", () => {
  expect(castOf(SKIN.plain, WALL.blue).warmth).toBeCloseTo(0, 1);
  expect(castOf(SKIN.tanned, WALL.grey).warmth).toBeCloseTo(0);
  expect(castOf(SKIN.tanned, WALL.cream).warmth).toBeLessThan(0.06);
});
