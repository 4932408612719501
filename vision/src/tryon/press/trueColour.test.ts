import { expect, it } from "vitest";
import { restoreColour } from "./trueColour";

const clothOf = (...colour: number[]) => ({
  width: 10,
  height: 10,
  data: new Uint8ClampedArray(400).map((_, at) => colour[at % 4] ?? 255),
});

it("leaves dark brown cloth that is filed as black most of its brown", () => {
  const [red, , blue] = restoreColour(clothOf(54, 42, 36), "black").data;
  expect(red / blue).toBeGreaterThan(1.3);
});

it("leaves pale blue cloth that is filed as white most of its blue", () => {
  const [red, , blue] = restoreColour(clothOf(175, 185, 210), "white").data;
  expect(blue - red).toBeGreaterThan(25);
});

it("leaves blush cloth that is filed as white its pink", () => {
  const [red, green] = restoreColour(clothOf(218, 203, 209), "white").data;
  expect(red - green).toBeGreaterThan(13);
});

it("leaves mint cloth that is filed as white its green", () => {
  const [red, green] = restoreColour(clothOf(202, 216, 208), "white").data;
  expect(green - red).toBeGreaterThan(12);
});
