import { expect, test } from "vitest";
import { bothSides, outward } from "../../../geometry/point";
import { evenly, lerp } from "../../../geometry/scalar";
import { meanColour, plainRaster } from "../../../image/colour";
import { maskFrom } from "../../../image/mask";
import { boneLine } from "../limb";
import { paintLegs } from "./legTextures";
import { USUAL_RESPONSE } from "./skinResponse";

const SIZE = { width: 100, height: 200 };
const BODY = [205, 160, 135];

/** The painted thighs of someone whose legs show in this colour below a share of their length. */
const thighsOver = (shown, realFrom) => {
  const legs = bothSides((side) => ({
    axis: boneLine([0, 160].map((y) => ({ x: 50 + 25 * outward(side), y }))),
    radii: evenly(41, () => 10),
    realFrom,
  }));
  const ankle = bothSides((side) => legs[side].axis[40]);
  const figure = { unit: 100, brawn: 0, legs, pose: { knee: ankle, ankle } };
  const skin = maskFrom(SIZE, (_, _x, y) => Number(y > 161 * realFrom));
  const lighting = { side: 0, hardness: 0, sun: 0, white: [255, 255, 255], onSkin: USUAL_RESPONSE };
  const onThigh = evenly(9, (u) => evenly(9, (v) => ({ x: lerp(5, 39, u), y: lerp(50, 110, v) }))).flat();
  return meanColour(paintLegs(plainRaster(shown, SIZE), { figure, skin, lighting }, BODY, 0).left, onThigh);
};

test("thighs are painted as tanned as the bare shins below them", () => {
  const tanned = [195, 138, 105];
  const [overBare, overHidden] = [0.5, 1].map((from) => thighsOver(tanned, from)).map(([red, , blue]) => red - blue);
  expect(Math.abs(overBare - 90)).toBeLessThan(5);
  expect(overHidden).toBeLessThan(78);
});

test("an ankle that only peeps out has no say in the tone", () => {
  expect(thighsOver([90, 85, 50], 0.93)).toEqual(thighsOver(BODY, 1));
});

test("legs that are bare from the thigh down are not lightened", () => {
  const dark = [95, 62, 45];
  expect(thighsOver(dark, 0.3)[1]).toBeLessThan(1.15 * dark[1]);
});

test("thighs stay the colour of skin over grey tights", () => {
  const [red, , blue] = thighsOver([105, 100, 100], 0.5);
  expect(red).toBeGreaterThan(160);
  expect(red - blue).toBeGreaterThan(45);
});
