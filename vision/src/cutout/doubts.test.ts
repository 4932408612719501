import { describe, expect, it } from "vitest";
import { unionOf } from "../image/area";
import { maskFrom, sampleMask } from "../image/mask";
import { block, pictureOf } from "./blocks.fixture";
import { oddsInDoubt } from "./doubts";

const SHIRT = block(60, 40, 180, 260);
const [RUFFLE, RUG] = [block(30, 60, 60, 100), block(180, 60, 210, 100)];
const VIEW = pictureOf([unionOf(SHIRT, RUFFLE), [20, 40, 120]]);

const oddsWhenDoubting = (doubted, cover = block(0, 0, 0, 0)) =>
  oddsInDoubt(
    VIEW,
    maskFrom(SHIRT, (index) => (doubted.data[index] ? 0.5 : SHIRT.data[index])),
    cover,
  );

describe("oddsInDoubt", () => {
  it("settles a broad doubt by colour, but never rules a pixel out for good", () => {
    const odds = oddsWhenDoubting(unionOf(RUFFLE, RUG));
    expect(sampleMask(odds, 45, 80)).toBeGreaterThan(20);
    expect(sampleMask(odds, 195, 80)).toBeCloseTo(0.12);
  });

  it("leaves a small doubt to the head", () => {
    expect(oddsWhenDoubting(block(110, 40, 130, 55))).toBeNull();
  });

  it("leaves the cloth behind a hanger to the head", () => {
    expect(oddsWhenDoubting(RUG, RUG)).toBeNull();
  });
});
