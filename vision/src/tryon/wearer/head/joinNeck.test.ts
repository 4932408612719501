import { expect, test } from "vitest";
import { colourGap, plainRaster } from "../../../image/colour";
import { createMask, maskFrom } from "../../../image/mask";
import { colourAt, luminanceAt } from "../../../image/raster";
import { layerAt, opacityAt } from "../../draw/layer";
import { shadeOn } from "./hairShade";
import { joinNeck } from "./joinNeck";

const SIZE = { width: 240, height: 240 };
const [PAINT, SKIN] = [
  [220, 150, 140],
  [175, 128, 105],
];
const CHEEK = { reach: 30, rise: 50 };
const JAW = { chin: { x: 120, y: 90 }, brow: { x: 120, y: 40 }, cheeks: { left: CHEEK, right: CHEEK } };
const painted = () => layerAt({ left: 0, top: 0 }, plainRaster(PAINT, SIZE));

const sceneWith = (hair = createMask(SIZE)) => ({
  figure: { jaw: JAW, unit: 200, shoulderTip: { left: { x: 50, y: 120 }, right: { x: 190, y: 120 } } },
  parts: { hair, arms: createMask(SIZE) },
  lighting: { hardness: 0, black: [0, 0, 0] },
  photo: plainRaster(SKIN, SIZE),
  zoom: 1,
});

const neckUnder = (collar) => {
  const skin = maskFrom(SIZE, (_, x, y) => Number(y < collar && Math.abs(x - 120) < 14));
  return joinNeck(painted(), { real: skin, skin, hems: { clearance: () => 1 } }, sceneWith());
};

test("paint meets a real neck in its very colour, and has its own again on the chest", () => {
  const neck = neckUnder(110);
  expect(colourGap(colourAt(neck, { x: 120, y: 108 }), SKIN)).toBeLessThan(6);
  expect(colourAt(neck, { x: 120, y: 150 })).toEqual(PAINT);
});

test("a neck that was wholly covered is a little darker than the jaw over it", () => {
  const share = luminanceAt(neckUnder(89), { x: 120, y: 90 }) / luminanceAt(sceneWith().photo, JAW.chin);
  expect(share).toBeGreaterThan(0.7);
  expect(share).toBeLessThan(1);
});

test("long hair shades a collar beside the jaw, but not at the throat or past the hair's ends", () => {
  const hair = maskFrom(SIZE, (_, x, y) => Number(y < 140 && Math.abs(Math.abs(x - 120) - 45) < 20));
  const trunk = painted();
  const shade = shadeOn([trunk, painted()], trunk, sceneWith(hair));
  expect(opacityAt(shade, { x: 142, y: 95 })).toBeGreaterThan(0.2);
  expect(opacityAt(shade, { x: 120, y: 115 })).toBeLessThan(0.05);
  expect(opacityAt(shade, { x: 165, y: 165 })).toBe(0);
  expect(opacityAt(shadeOn([trunk], trunk, sceneWith(hair)), { x: 142, y: 95 })).toBe(0);
});
