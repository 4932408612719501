import { expect, test } from "vitest";
import { plainRaster } from "../../image/colour";
import { maskFrom } from "../../image/mask";
import { judgeHands } from "./wholeHands";

const SIZE = { width: 100, height: 200 };
const pair = (y) => ({ left: { x: 20, y }, right: { x: 80, y } });

test("a grey glove is no whole hand, however well it is shaped", async () => {
  const view = plainRaster([200, 140, 110], SIZE);
  for (let y = 160; y < 200; y++) view.data.fill(190, 4 * (100 * y + 50), 4 * 100 * (y + 1));
  const [skin, arms] = [0, 160].map((from) => maskFrom(SIZE, (_, x, y) => Number(y >= from)));
  const pose = { nose: { x: 50, y: 20 }, elbow: pair(110), wrist: pair(165), knuckle: pair(180) };
  const models = { run: async () => ({ whole: { data: [1] } }) };
  expect(await judgeHands(models, view, { pose, parts: { skin, arms }, unit: 100 })).toEqual({ left: 1, right: 0 });
});
