import { describe, expect, it } from "vitest";
import { areaOf, createMask, maskFrom } from "../image/mask";
import { findItems } from "./findItems";

/** Squares of cloth as [left, top, side], in a photo ten times the mask's size. */
const seeing = (squares, height = 300) => {
  const size = { width: 200, height };
  const holds = (x, y) =>
    squares.some(([left, top, side]) => x >= left && x < left + side && y >= top && y < top + side);
  return {
    box: { left: 0, top: 0, width: 2000, height: 10 * height },
    garment: maskFrom(size, (_, x, y) => Number(holds(x, y))),
    cover: createMask(size),
    worn: createMask({ width: 10, height: 15 }),
  };
};

describe("findItems", () => {
  it("finds nothing in specks", () => {
    expect(
      findItems(
        seeing([
          [20, 20, 3],
          [90, 90, 4],
        ]),
      ),
    ).toEqual([]);
  });

  it("leaves out thumbnails, and specks beside the product", () => {
    const items = findItems(
      seeing([
        [40, 20, 120],
        [10, 200, 25],
        [50, 200, 25],
        [166, 60, 2],
      ]),
    );
    expect(items).toHaveLength(1);
    expect(areaOf(items[0].garment)).toBeCloseTo(120 * 120);
  });

  it("keeps a part that hangs by a thread", () => {
    expect(
      areaOf(
        findItems(
          seeing([
            [40, 20, 100],
            [142, 60, 10],
          ]),
        )[0].garment,
      ),
    ).toBeCloseTo(100 * 100 + 10 * 10);
  });

  it("offers each product of a grid", () => {
    expect(
      findItems(
        seeing([
          [10, 20, 70],
          [120, 20, 70],
          [10, 150, 70],
          [120, 150, 70],
        ]),
      ),
    ).toHaveLength(4);
  });

  it("puts a long page's own product before a larger suggestion far below", () => {
    expect(
      findItems(
        seeing(
          [
            [50, 60, 100],
            [40, 1000, 120],
          ],
          1200,
        ),
      )[0].box.top,
    ).toBeLessThan(600);
  });
});
