import { expect, test } from "vitest";
import { evenly, mean } from "../../../geometry/scalar";
import { luminance } from "../../../image/raster";
import { withHair } from "./flesh";
import { skinColour } from "./skinColour";
import { USUAL_RESPONSE } from "./skinResponse";

const FRONT = { faceX: 0, faceY: 0, exposure: 1, tint: [1, 1, 1] };
const colourOf = (tone, flesh) =>
  skinColour(
    tone,
    { side: 0, hardness: 0, sun: 0, white: [240, 240, 240], onSkin: USUAL_RESPONSE },
    { ...FRONT, ...flesh },
    { x: 0, y: 0 },
  );

test("the palest skin keeps its form in a highlight", () => {
  const [lit, glaring] = [1.15, 1.3].map((exposure) => colourOf([228, 205, 195], { exposure }));
  expect(Math.max(...glaring)).toBeLessThan(255);
  expect(luminance(...glaring)).toBeGreaterThan(luminance(...lit) + 4);
});

test("dark skin is paler where it mirrors the sky, and redder in shade", () => {
  const redness = (flesh) => {
    const [red, , blue] = colourOf([95, 62, 48], flesh);
    return red / blue;
  };
  expect(redness({ faceY: -0.8 })).toBeLessThan(0.85 * redness({}));
  expect(redness({ exposure: 0.6 })).toBeGreaterThan(1.15 * redness({}));
});

test("body hair is faint, and grows on the forearm rather than the shoulder", () => {
  const lightAt = (t) => mean(evenly(30, (x) => withHair(FRONT, 1, x, t).tint[1]));
  expect(lightAt(0.73)).toBeGreaterThan(0.85);
  expect(lightAt(0.73)).toBeLessThan(0.95);
  expect(lightAt(0)).toBeCloseTo(1);
});
