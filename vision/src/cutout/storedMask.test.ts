import { expect, it } from "vitest";
import { wholeOf } from "../geometry/box";
import { block, pictureOf } from "./blocks.fixture";
import { levelsOf, LINING, PAINTED } from "./storedMask";

it("marks painted cloth and lining apart, and stores no opacity as a mark", () => {
  const lifted = pictureOf();
  lifted.data[3] = LINING;
  const unseen = { hidden: block(1, 0, 3, 9), lining: block(2, 0, 4, 9) };
  expect([...levelsOf(lifted, unseen, wholeOf(lifted), lifted).data.subarray(0, 5)]).toEqual([
    255,
    PAINTED,
    LINING,
    LINING,
    255,
  ]);
});
