import { describe, expect, it } from "vitest";
import { evenly, extentOf, offCentre } from "../../geometry/scalar";
import { bodiceFolds, skirtFolds, sleeveFolds, trouserFolds } from "./folds";

const CENTIMETRES_PER_UNIT = 50;

const spreadOf = (heights) => {
  const [lowest, highest] = extentOf(heights);
  return CENTIMETRES_PER_UNIT * (highest - lowest);
};
const depthAcross = (folds, y) => spreadOf(evenly(80, (u) => folds(0.8 * offCentre(u), y)));
const depthBetween = (folds, from, to) =>
  spreadOf(evenly(20, (u) => evenly(20, (v) => folds(offCentre(u), from + v * (to - from)))).flat());

describe.each([0, 1, 2, 3, -5])("fall %i", (seed) => {
  it("gives a full skirt flutes that deepen toward the hem, and a narrow one none", () => {
    const full = skirtFolds(1.2, 1, seed);
    expect(depthAcross(full, 1.2)).toBeGreaterThan(3);
    expect(depthAcross(full, 0)).toBeLessThan(depthAcross(full, 1.2) / 2);
    expect(depthAcross(skirtFolds(1.2, 0, seed), 1.2)).toBeLessThan(2);
  });

  it("bunches slim trousers above the ankle and leaves the thigh smooth", () => {
    const slim = trouserFolds(0, seed);
    expect(depthBetween(slim, 0.85, 0.97)).toBeGreaterThan(1.5 * depthBetween(slim, 0.22, 0.3));
  });

  it("falls the same way every time, and another way for another seed", () => {
    const heights = (fall) => evenly(20, (t) => sleeveFolds(0, fall)(0.2, t));
    expect(heights(seed)).toEqual(heights(seed));
    expect(heights(seed)).not.toEqual(heights(seed + 1));
  });

  it("leaves the upper chest, where prints are, without creases", () => {
    expect(depthAcross(bodiceFolds(0.7, 1, seed), -0.2)).toBeLessThan(0.4);
  });
});
