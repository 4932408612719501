import { expect, test } from "vitest";
import { plainRaster } from "../../../image/colour";
import { maskFrom } from "../../../image/mask";
import { judgeHands } from "./wholeHands";

const SIZE = { width: 100, height: 240 };
const pair = (y) => ({ left: { x: 20, y }, right: { x: 80, y } });

/** The right hand is grey. */
const judgeWithElbowsAt = (height) => {
  const view = plainRaster([200, 140, 110], SIZE);
  for (let y = 160; y < 200; y++) view.data.fill(190, 4 * (100 * y + 50), 4 * 100 * (y + 1));
  const [skin, arms] = [0, 160].map((from) => maskFrom(SIZE, (_, x, y) => Number(y >= from && y < 200)));
  const pose = { nose: { x: 50, y: 20 }, elbow: pair(height), wrist: pair(165), knuckle: pair(180) };
  const models = { run: async () => ({ whole: { data: [1] } }) };
  return judgeHands(models, view, { pose, parts: { skin, arms }, unit: 100 });
};

test("a grey glove is no whole hand, however well it is shaped", async () => {
  expect(await judgeWithElbowsAt(110)).toEqual({ left: 1, right: 0 });
});

test("a grey phone that is held up is no glove", async () => {
  expect(await judgeWithElbowsAt(220)).toEqual({ left: 1, right: 1 });
});
