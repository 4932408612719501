import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { wholeOf } from "../geometry/box";
import { areaOf, maskFrom, sampleMask } from "../image/mask";
import { block } from "./blocks.fixture";
import { hiddenCloth, lookAtHanger } from "./hanger";
import { openPhoto } from "./photo";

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

describe("lookAtHanger", async () => {
  const garment = block(60, 60, 180, 280);
  const { width, height } = garment;
  const photo = await openPhoto(
    await sharp({ create: { width, height, channels: 3, background: "grey" } })
      .png()
      .toBuffer(),
  );
  const seeingOnlyCloth = {
    run: async (name, { detail }) => {
      if (name === "backbone") return {};
      const [, rows, columns] = detail.dims;
      const data = new Float32Array(2 * rows * columns).fill(1, 0, rows * columns);
      return { masks: { dims: [1, 2, rows, columns], data }, worn: { dims: [1, 1, 1, 1], data } };
    },
  };
  const lookAt = (cover) => lookAtHanger(seeingOnlyCloth, photo, { box: wholeOf(photo), garment, cover });

  it("does not let a close-up add a piece of the room", async () => {
    expect(sampleMask((await lookAt(block(100, 50, 140, 66))).garment, 120, 38)).toBeLessThan(0.1);
  });

  it("takes no close-up of a label", async () => {
    const cut = await lookAt(block(116, 58, 124, 62));
    expect([cut.garment === garment, areaOf(cut.cover)]).toEqual([true, 0]);
  });
});
