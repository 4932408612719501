import { describe, expect, it } from "vitest";
import { maskFrom } from "../image/mask";
import { noFinerThan, tidy } from "./tidy";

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
    ["drops a crumb", "beside", 0.99, 0],
    ["clears haze", "beside", 0.45, 0],
  ])("%s", (_, place, likelihood, wanted) => {
    expect(spotAfterTidying(place, likelihood)).toBe(wanted);
  });

  it("keeps a loose link of a chain", () => {
    const chain = maskFrom({ width: 400, height: 21 }, (_, x, y) => 0.99 * (Math.abs(y - 10) < 2 && (x < 6 || x > 8)));
    expect(tidy(chain).data[10 * 400 + 3]).toBe(1);
  });

  it.each([
    ["evens out a doubtful bump", 54, 0],
    ["keeps a doubtful strap", 95, 1],
  ])("%s", (_, end, wanted) => {
    const mask = maskFrom({ width: 100, height: 100 }, (_, x, y) =>
      x < 50 ? 1 : 0.8 * (x < end && Math.abs(y - 50) < 2),
    );
    expect(tidy(mask).data[5000 + end - 2]).toBe(wanted);
  });
});

describe("noFinerThan", () => {
  const mask = maskFrom({ width: 100, height: 100 }, (_, x) => Number(x < 50));

  it("softens the edge for a picture with far fewer pixels", () => {
    expect(noFinerThan({ width: 25, height: 25 }, mask).data[12]).toBeCloseTo(0.5);
  });

  it("leaves any other mask alone", () => {
    expect(noFinerThan({ width: 80, height: 80 }, mask)).toBe(mask);
  });
});
