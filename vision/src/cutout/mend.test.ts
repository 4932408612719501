import { describe, expect, it } from "vitest";
import { unionOf, without } from "../image/area";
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

  it("copies the other shoulder where hair hides a whole one", () => {
    expect(mendedShare("top", "hair", block(0, 0, 30, 40))).toBeCloseTo(1, 1);
  });

  it("adds nothing for hair that hangs behind a shoulder", () => {
    const none = createMask(SIZE);
    const by = { hair: block(20, 0, 40, 10), other: none, under: none };
    expect(areaOf(hiddenByWearer("top", unionOf(block(4, 10, 96, 116), block(50, 2, 96, 10)), by))).toBe(0);
  });

  it.each(["top", "dress", "bottom"])("finds the edge of a %s under a hand on the hip", (category) => {
    expect(mendedShare(category, "other", block(0, 50, 18, 75))).toBeCloseTo(1, 1);
  });

  it("joins the halves of a dress under a belt that touches a bare arm", () => {
    expect(mendedShare("dress", "other", unionOf(block(0, 50, 100, 58), block(0, 0, 4, 70)))).toBeCloseTo(1, 1);
  });

  it.each([35, 90])("does not lengthen a sleeve that ends at row %i over the arm", (cuff) => {
    expect(mendedShare("top", "other", block(0, cuff, 18, 120))).toBe(0);
  });

  it("leaves the slit of a skirt open", () => {
    expect(mendedShare("bottom", "other", block(55, 70, 70, 120))).toBe(0);
  });

  it("finds the back of an open jacket", () => {
    expect(mendedShare("outer", "under", block(38, 0, 62, 120))).toBeGreaterThan(0.9);
  });

  it("leaves a deep neckline open", () => {
    expect(mendedShare("top", "other", block(42, 0, 58, 50))).toBe(0);
  });
});
