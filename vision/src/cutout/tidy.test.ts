import { describe, expect, it } from "vitest";
import { maskFrom } from "../image/mask";
import { tidy } from "./tidy";

/** What becomes of a small spot of that likelihood, in or beside cloth that fills the left half. */
const spotAfterTidying = (place, likelihood) => {
  const middle = place === "in" ? 25 : 75;
  const isSpot = (x, y) => Math.hypot(x - middle, y - 50) < 4;
  return tidy(maskFrom({ width: 100, height: 100 }, (_, x, y) => (isSpot(x, y) ? likelihood : Number(x < 50)))).data[
    5000 + middle
  ];
};

describe("tidy", () => {
  it.each([
    ["fills a doubtful hole", "in", 0.3, 1],
    ["keeps a certain hole", "in", 0.01, 0],
    ["makes hazy cloth solid", "in", 0.6, 1],
    ["drops a doubtful crumb", "beside", 0.7, 0],
    ["keeps a certain tassel", "beside", 0.99, 1],
    ["clears haze", "beside", 0.45, 0],
  ])("%s", (_, place, likelihood, wanted) => {
    expect(spotAfterTidying(place, likelihood)).toBe(wanted);
  });
});
