import { describe, expect, it } from "vitest";
import { unionOf, without } from "../../image/area";
import { areaOf, boundsOf, sampleMask } from "../../image/mask";
import { shareOf } from "../../image/shapes";
import { block } from "../blocks.fixture";
import { finishPiece } from "./finishPiece";

const NONE = block(0, 0, 0, 0);
const TORSO = block(50, 30, 190, 270);
const TANK_TOP = without(TORSO, block(85, 0, 155, 80));
const T_SHIRT = unionOf(TORSO, block(15, 30, 225, 110));
const OPEN_JACKET = without(TORSO, block(100, 0, 140, 300));

const finished = (category, whole, inFront = {}) => {
  const cloth = Object.values(inFront).reduce(without, whole);
  return finishPiece(category, { cloth, clothes: cloth, hair: NONE, arms: NONE, carried: NONE, ...inFront });
};

describe("finishPiece", () => {
  it.each([
    ["hair that falls over a shoulder", "top", TORSO, { hair: block(70, 0, 100, 120) }],
    ["hair that hides a whole strap", "top", TANK_TOP, { hair: block(40, 0, 100, 100) }],
    ["a forearm", "dress", TORSO, { arms: block(0, 170, 150, 200) }],
    ["a hand on a top's hip", "top", TORSO, { arms: block(10, 170, 85, 210) }],
    ["a hand on a skirt's hip", "bottom", TORSO, { arms: block(10, 50, 85, 90) }],
    ["a hand that hangs before a skirt", "dress", TORSO, { arms: block(30, 120, 68, 230) }],
    ["the side of a hand", "dress", TORSO, { arms: block(30, 150, 56, 210) }],
    ["a belt", "dress", TORSO, { carried: block(45, 130, 195, 150) }],
    ["a necklace", "top", TORSO, { carried: without(block(95, 0, 145, 160), block(105, 0, 135, 150)) }],
  ])("restores and paints the cloth under %s", (_, category, whole, inFront) => {
    const { garment, cover, lining } = finished(category, whole, inFront);
    const hidden = without(whole, Object.values(inFront).reduce(without, whole));
    expect(shareOf(hidden, garment)).toBeGreaterThan(0.9);
    expect(shareOf(hidden, cover)).toBeGreaterThan(0.95);
    expect(shareOf(garment, whole)).toBeGreaterThan(0.98);
    expect(lining).toBeUndefined();
  });

  it.each([
    ["hair behind a shoulder", TORSO, { hair: block(60, 0, 100, 30) }],
    ["an arm that hangs from a short sleeve", T_SHIRT, { arms: block(18, 110, 50, 290) }],
    ["a hand below a long sleeve", unionOf(T_SHIRT, block(15, 30, 50, 240)), { arms: block(18, 240, 50, 290) }],
    ["a deep neckline", TANK_TOP, {}],
  ])("adds no cloth for %s", (_, whole, inFront) => {
    expect(shareOf(finished("top", whole, inFront).garment, whole)).toBeGreaterThan(0.995);
  });

  it("paints over the shadow beside hair", () => {
    expect(sampleMask(finished("top", TORSO, { hair: block(70, 0, 100, 120) }).cover, 105, 100)).toBe(1);
  });

  it("trims the chink of backdrop beside an arm", () => {
    const { garment } = finished("top", T_SHIRT, { arms: block(18, 110, 50, 290) });
    expect([sampleMask(garment, 51.5, 200), sampleMask(garment, 55, 200)]).toEqual([0, 1]);
  });

  it("keeps a button that is read as something else", () => {
    const { garment, cover } = finished("top", without(TORSO, block(117, 150, 123, 156)));
    expect([sampleMask(garment, 120, 153), areaOf(cover)]).toEqual([1, 0]);
  });

  it("trims a tatter from the hem, but keeps a strap as thin", () => {
    const { garment } = finished("top", unionOf(TORSO, block(70, 5, 75, 295)));
    expect([sampleMask(garment, 72.5, 12), sampleMask(garment, 72.5, 288)]).toEqual([1, 0]);
  });

  it("gives an open jacket a lining between its halves, and cloth under a hand beside it", () => {
    const { garment, cover, lining } = finished("outer", OPEN_JACKET, { arms: block(20, 170, 100, 200) });
    expect(shareOf(TORSO, garment)).toBeGreaterThan(0.98);
    expect(shareOf(block(100, 40, 140, 265), lining)).toBeGreaterThan(0.97);
    expect([sampleMask(lining, 85, 185), sampleMask(cover, 85, 185)]).toEqual([0, 1]);
  });

  it("ends a short jacket's lining at its hem, above its cuffs", () => {
    const { top, height } = boundsOf(finished("outer", without(OPEN_JACKET, block(72, 200, 168, 300))).lining);
    expect(top + height).toBeCloseTo(200, -1);
  });

  it("answers with nothing when a close-up finds no cloth", () => {
    expect(areaOf(finished("outer", NONE).garment)).toBe(0);
  });
});
