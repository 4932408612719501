import { expect, test } from "vitest";
import { bothSides, outward } from "../../../geometry/point";
import { colourGap, plainRaster } from "../../../image/colour";
import { maskFrom } from "../../../image/mask";
import { colourAt } from "../../../image/raster";
import { boneLine } from "../../body/limb";
import { ownLegs } from "./ownLegs";

const SIZE = { width: 100, height: 200 };
const [SKIN, OVER_GRASS] = [
  [200, 150, 120],
  [90, 85, 50],
];

const ankleOf = (realFrom) => {
  const legs = bothSides((side) => ({
    axis: boneLine([0, 160].map((y) => ({ x: 50 + 20 * outward(side), y }))),
    radii: [10, 6],
    realFrom,
  }));
  const scene = {
    figure: { unit: 100, legs, levels: { ankle: 200 }, pose: { ankle: bothSides((side) => legs[side].axis[40]) } },
    skin: { legs: bothSides(() => plainRaster(SKIN, SIZE)) },
    photo: plainRaster(OVER_GRASS, SIZE),
    zoom: 1,
  };
  const hems = { clearance: () => 1 };
  const skin = maskFrom(SIZE, () => 1);
  const { layer } = ownLegs(skin, { left: 0, right: 0 }, [], hems, scene);
  return colourAt(layer, { x: 30 - layer.left, y: 160 - layer.top });
};

test.each([0.95, 0.5])("skin that lay in the shade below %d of the leg takes the colour of the paint", (realFrom) => {
  expect(colourGap(ankleOf(realFrom), SKIN)).toBeLessThan(4);
});
