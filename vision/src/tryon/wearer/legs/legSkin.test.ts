import { expect, test } from "vitest";
import { without } from "../../../image/area";
import { maskFrom, sampleMask } from "../../../image/mask";
import { colourAt, createRaster } from "../../../image/raster";
import { boneLine } from "../../body/limb";
import { opacityAt } from "../../draw/layer";
import { findOldHems } from "../oldHems";
import { legSkin } from "./legSkin";

const SIZE = { width: 100, height: 300 };
const legTo = (x, ankle) => ({
  axis: boneLine([
    { x, y: 0 },
    { x, y: ankle },
  ]),
  radii: [10, 10],
  realFrom: 0.9,
  shodFrom: 1,
  instep: null,
});

/** Under a hem, of someone in mid-stride whose own skin shows below a height. */
const striding = (bareFrom, hem = 150) => {
  const skin = maskFrom(SIZE, (_, _x, y) => Number(y > bareFrom));
  const legs = { left: legTo(30, 180), right: legTo(70, 260) };
  const ankle = { left: legs.left.axis.at(-1), right: legs.right.axis.at(-1) };
  const swatch = createRaster({ width: 4, height: 4 });
  swatch.data.fill(255);
  const whole = maskFrom(SIZE, () => 1);
  const scene = {
    figure: { unit: 100, legs, levels: { hip: 0, knee: 110, ankle: 220 }, pose: { knee: ankle, ankle } },
    parts: { whole },
    skin: { legs: { left: swatch, right: swatch } },
    lighting: { side: 0, hardness: 0, grain: 0 },
    photo: createRaster(SIZE),
    zoom: 1,
    softness: 1,
  };
  return legSkin(hem, skin, findOldHems(without(whole, hem ? skin : whole), scene), scene);
};

test("a real ankle fades into its painted shin, though the other foot stands higher", () => {
  const { real } = striding(190);
  expect([230, 247, 262].map((y) => Math.round(2 * sampleMask(real, 70, y)) / 2)).toEqual([0, 0.5, 1]);
});

test("a lifted foot is whole under long trousers, though it is higher than their hem", () => {
  expect(sampleMask(striding(150, 228).real, 30, 190)).toBe(1);
});

test("an ankle keeps its own light under trousers that stay on", () => {
  const [underOwn, underNew] = [0, 150].map((hem) => {
    const { layer } = striding(190, hem).stack[2];
    return colourAt(layer, { x: 70 - layer.left, y: 260 - layer.top })[0];
  });
  expect(underOwn).toBe(0);
  expect(underNew).toBeGreaterThan(10);
});

test("a shin that is swung back lies in shade", () => {
  const [swung, upright] = striding(Infinity).stack.map(
    ({ layer }) => colourAt(layer, { x: layer.width / 2, y: 170 - layer.top })[0],
  );
  expect(swung / upright).toBeCloseTo(0.78, 1);
});

test("both legs of someone in mid-stride reach up under a skirt's hem", () => {
  const [further, nearer] = striding(Infinity).stack;
  expect([opacityAt(further.layer, { x: 30, y: 148 }), opacityAt(nearer.layer, { x: 70, y: 148 })]).toEqual([1, 1]);
});
