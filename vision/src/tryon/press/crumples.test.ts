import { expect, it } from "vitest";
import { createMask, maskFrom } from "../../image/mask";
import { excessCrumples } from "./crumples";

const SIZE = { width: 96, height: 96 };
const RIDGE = 48 * SIZE.width + 48;
const NONE = createMask(SIZE);

const excessOf = (levelAt) =>
  excessCrumples(
    {
      tones: { brightness: maskFrom(SIZE, (_, x) => levelAt(x)).data, tints: [NONE.data, NONE.data, NONE.data] },
      offHue: NONE,
      printable: NONE,
      showsStains: false,
    },
    { depth: [0.05, 0.05], mostRemoved: 0.6, fineKept: 0.7, lightKept: 0 },
  ).brightness;
const crumpled = (depth) => (x) => depth * Math.cos((Math.PI * x) / 8);

it("takes about half out of deep crumples, and keeps their shape", () => {
  const excess = excessOf(crumpled(0.4));
  for (const x of [0, 2, 8]) expect(excess[RIDGE + x] / crumpled(0.4)(x)).toBeCloseTo(0.55, 1);
});

it("leaves calm cloth, and cloth of two colours, as they are", () => {
  expect(excessOf(crumpled(0.05)).some(Boolean)).toBe(false);
  expect(excessOf((x) => (x % 32 < 12 ? -0.4 : 0)).some(Boolean)).toBe(false);
});
