import { expect, it } from "vitest";
import { sampleMask } from "../image/mask";
import { block, pictureOf } from "./blocks.fixture";
import { settledByColour } from "./palette";

it("leaves pixels that no rival claims to none, and the rest as they were", () => {
  const [top, skirt] = [block(50, 50, 190, 150), block(50, 150, 190, 250)];
  const settled = settledByColour(pictureOf([top, [200, 30, 30]], [skirt, [30, 30, 200]]), [top, skirt]);
  const claimsAt = (y) => settled.map((mask) => Math.round(sampleMask(mask, 120, y)));
  expect(claimsAt(20)).toEqual([0, 0]);
  expect(claimsAt(100)).toEqual([1, 0]);
  expect(claimsAt(200)).toEqual([0, 1]);
});
