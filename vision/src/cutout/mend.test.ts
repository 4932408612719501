import { describe, expect, it } from "vitest";
import { without } from "../image/area";
import { areaOf, createMask, maskFrom } from "../image/mask";
import { hiddenByWearer } from "./mend";

const SIZE = { width: 100, height: 120 };
const block = (left, top, right, bottom) =>
  maskFrom(SIZE, (_, x, y) => Number(x >= left && x < right && y >= top && y < bottom));

const mendedShare = (category, kind, occluder) => {
  const whole = block(4, 4, 96, 116);
  const mask = without(whole, occluder);
  const occluders = { hair: createMask(SIZE), other: createMask(SIZE), under: createMask(SIZE), [kind]: occluder };
  return areaOf(hiddenByWearer(category, mask, occluders)) / (areaOf(whole) - areaOf(mask));
};

describe("hiddenByWearer", () => {
  it("finds the cloth under hair that falls over a shoulder", () => {
    expect(mendedShare("top", "hair", block(20, 0, 36, 50))).toBeGreaterThan(0.9);
  });

  it("finds the cloth under a forearm", () => {
    expect(mendedShare("dress", "other", block(0, 70, 60, 84))).toBeGreaterThan(0.9);
  });

  it("finds the cloth under a hand on a hip", () => {
    expect(mendedShare("bottom", "other", block(0, 30, 18, 55))).toBeGreaterThan(0.8);
  });

  it("finds the back of an open jacket", () => {
    expect(mendedShare("outer", "under", block(38, 0, 62, 120))).toBeGreaterThan(0.9);
  });

  it("leaves a deep neckline open", () => {
    expect(mendedShare("top", "other", block(42, 0, 58, 50))).toBe(0);
  });
});
