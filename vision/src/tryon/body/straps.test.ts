import { expect, test } from "vitest";
import { isInside, maskFrom } from "../../image/mask";
import { createRaster } from "../../image/raster";
import { withStraps } from "./straps";

test("withStraps takes a line that hangs from the bag, but not a crack in the wall or the floor's edge", () => {
  const view = createRaster({ width: 200, height: 200 });
  const bag = maskFrom(view, (_, x, y) => Number(x >= 80 && x < 120 && y >= 40 && y < 80));
  const isDark = maskFrom(view, (index, x, y) => {
    const [strap, crack] = [100, 150].map((column) => Math.abs(x - column) < 2 && y >= 80 && y < 130);
    return Number(bag.data[index] || strap || crack || y >= 150);
  });
  isDark.data.forEach((dark, index) => view.data.fill(dark ? 30 : 220, index * 4, index * 4 + 3));

  const isBag = isInside(withStraps(view, { bag, whole: bag }, 200).bag);
  expect([isBag(100, 120), isBag(150, 120), isBag(60, 151)]).toEqual([true, false, false]);
});
