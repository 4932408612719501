import { describe, expect, it } from "vitest";
import { evenly } from "../../geometry/scalar";
import type { Lighting } from "../body/light/lighting";
import type { Scene } from "../scene";
import { develop } from "./develop";
import type { Layer } from "./layer";
import { brightnessUnder } from "./shading";
import { castShadow } from "./shadow";

const lightingWith = (sun: number): Lighting => ({
  side: -1,
  hardness: 1,
  sun,
  black: [0, 0, 0],
  white: [255, 255, 255],
  grain: 0,
  blur: 0,
});

const sceneWith = (sun: number): Scene =>
  ({
    lighting: lightingWith(sun),
    figure: { unit: 280, levels: { shoulder: 0, armpit: 1, hip: 400, crotch: 450 } },
    photo: { width: 200, height: 800 },
    zoom: 1,
  }) as Scene;

const sheet = (height: number, level: number): Layer => ({
  left: 0,
  top: 0,
  width: 200,
  height,
  data: new Uint8ClampedArray(200 * height * 4).map((_, at) => (at % 4 === 3 ? 255 : level)),
});

/** The levels down a white leg, from a hem. */
const belowHem = (sun: number, flare = 1): number[] => {
  const [hem, leg] = [590, sheet(800, 255)];
  castShadow(leg, sheet(hem, 0), { strength: 0.55, lift: 0.028, flare }, sceneWith(sun));
  return evenly(100, (_, down) => leg.data[((hem + down) * 200 + 100) * 4 + 1]);
};

const steepest = (levels: number[]): number =>
  Math.max(...levels.slice(1).map((level, at) => Math.abs(level - levels[at])));

describe("a hem's shadow", () => {
  it("is deepest at the hem, and fades out without a step", () => {
    const levels = belowHem(0);
    expect(levels[0]).toBeLessThan(170);
    expect(levels[40]).toBe(255);
    expect(steepest(levels.slice(26))).toBeLessThan(4);
  });

  it("reaches further down a leg that the hem stands off", () => {
    const levels = belowHem(0, 2);
    expect(levels[40]).toBeLessThan(250);
    expect(steepest(levels.slice(26))).toBeLessThan(4);
  });

  it("is warm on the palest skin", () => {
    const leg = sheet(800, 232);
    leg.data.forEach((_, at) => (leg.data[at] += at % 4 ? 0 : 12));
    castShadow(leg, sheet(590, 0), { strength: 0.55, lift: 0.028 }, sceneWith(1));
    const [red, green] = leg.data.subarray((595 * 200 + 100) * 4);
    expect(red - green).toBeGreaterThan(22);
  });

  it("has a sharp edge in the sun, and still deepens toward the hem", () => {
    expect(belowHem(1)[1]).toBeLessThan(belowHem(1)[22] - 25);
    expect(steepest(belowHem(1).slice(8))).toBeGreaterThan(2 * steepest(belowHem(0).slice(8)));
  });
});

describe("the light on a limb", () => {
  const across = (sun: number): number[] =>
    evenly(41, (t) => brightnessUnder(lightingWith(sun))(1.6 * t - 0.8, 0, Math.sqrt(1 - (1.6 * t - 0.8) ** 2)));

  it.each([0, 0.5, 1])("keeps the colour of what faces the camera, with a sun of %d", (sun) => {
    expect(across(sun)[20]).toBeCloseTo(1);
  });

  it("turns to shade more abruptly in the sun", () => {
    expect(steepest(across(1))).toBeGreaterThan(1.3 * steepest(across(0)));
  });
});

it("develops black cloth darker and white cloth lighter than a close-up shows them", () => {
  const [black, grey, white] = [40, 122, 200].map((level) => develop(sheet(1, level), sceneWith(0)).data[0]);
  expect([black, white]).toEqual([33, 210]);
  expect(Math.abs(grey - 122)).toBeLessThan(3);
});
