import { expect, it } from "vitest";
import { restoreColour } from "./trueColour";

it("leaves dark brown cloth that is filed as black most of its brown", () => {
  const data = new Uint8ClampedArray(400).map((_, at) => [54, 42, 36, 255][at % 4]);
  const [red, , blue] = restoreColour({ width: 10, height: 10, data }, "black").data;
  expect(red / blue).toBeGreaterThan(1.3);
});
