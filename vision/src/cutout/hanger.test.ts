import { describe, expect, it } from "vitest";
import { maskFrom, sampleMask } from "../image/mask";
import { hiddenCloth } from "./hanger";

describe("hiddenCloth", () => {
  const box = { left: 0, top: 0, width: 200, height: 100 };
  const bars = [
    { left: 20, right: 100, top: 20, likelihood: 0.9 },
    { left: 100, right: 150, top: 20, likelihood: 0.25 },
    { left: 20, right: 100, top: 36, likelihood: 0.9 },
    { left: 20, right: 100, top: 80, likelihood: 0.25 },
  ];
  const cover = maskFrom(
    box,
    (_, x, y) =>
      bars.find(({ left, right, top }) => x >= left && x < right && y >= top && y < top + 5)?.likelihood ?? 0,
  );
  const hidden = hiddenCloth({ box, garment: maskFrom(box, () => 1), cover });

  it.each([
    ["takes a bar's shadow", 60, 42, 1],
    ["follows a bar to its faint end", 145, 22, 1],
    ["takes a sliver between two bars", 60, 30.5, 1],
    ["leaves a faint stripe that touches no bar", 60, 82, 0],
    ["leaves the cloth below", 60, 48, 0],
  ])("%s", (_, x, y, wanted) => {
    expect(sampleMask(hidden, x, y)).toBe(wanted);
  });
});
