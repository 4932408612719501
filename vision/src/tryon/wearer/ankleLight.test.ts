import { expect, test } from "vitest";
import { bothSides, outward } from "../../geometry/point";
import { colourAt, createRaster } from "../../image/raster";
import { boneLine } from "../body/limb";
import { relightAnkles } from "./ankleLight";

const [SKIN, OVER_GRASS] = [
  [200, 150, 120],
  [90, 85, 50],
];

const filled = (colour) => {
  const raster = createRaster({ width: 100, height: 200 });
  for (let at = 0; at < raster.data.length; at += 4) raster.data.set([...colour, 255], at);
  return { ...raster, left: 0, top: 0 };
};

const ankleOf = ({ realFrom = 0.95, isTakenOff = true }) => {
  const legs = bothSides((side) => ({
    axis: boneLine([0, 160].map((y) => ({ x: 50 + 20 * outward(side), y }))),
    radii: [10, 6],
    realFrom,
  }));
  const scene = {
    figure: { unit: 100, legs },
    skin: { legs: bothSides(() => filled(SKIN)) },
    photo: filled(OVER_GRASS),
    zoom: 1,
  };
  return colourAt(relightAnkles(filled(OVER_GRASS), { isTakenOff: () => isTakenOff }, scene), { x: 30, y: 160 });
};

test("an ankle that lay in the shade of old trousers takes the colour of its painted leg", () => {
  ankleOf({}).forEach((level, channel) => expect(Math.abs(level - SKIN[channel])).toBeLessThan(4));
});

test("an ankle keeps its light below a bare shin, and under trousers that stay on", () => {
  expect([{ realFrom: 0.5 }, { isTakenOff: false }].map(ankleOf)).toEqual([OVER_GRASS, OVER_GRASS]);
});
