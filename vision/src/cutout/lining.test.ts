import { expect, it } from "vitest";
import { unionOf } from "../image/area";
import { boundsOf } from "../image/mask";
import { block } from "./blocks.fixture";
import { liningAmong } from "./lining";

const JACKET = block(50, 30, 190, 270);
const [FRONT, UNDER_HAIR, UNDER_HANGER] = [block(100, 30, 140, 270), block(55, 30, 85, 120), block(90, 30, 150, 45)];

it("tells an open front from other painted cloth", () => {
  expect(boundsOf(liningAmong(unionOf(FRONT, UNDER_HAIR), JACKET))).toEqual(boundsOf(FRONT));
});

it("takes nothing under hair or a hanger for a lining", () => {
  expect(boundsOf(liningAmong(unionOf(UNDER_HAIR, UNDER_HANGER), JACKET))).toBeNull();
});
