import { expect, test } from "vitest";
import { widthOf } from "../../geometry/strip";
import { createMask, maskFrom } from "../../image/mask";
import { PARTS } from "../../person/person";
import { measureTrunk } from "./trunk";

const SIZE = { width: 200, height: 400 };
const LEVELS = { shoulder: 100, armpit: 122, waist: 162, hip: 200, crotch: 218 };
const pair = (half, y) => ({ left: { x: 100 - half, y, visibility: 1 }, right: { x: 100 + half, y, visibility: 0.1 } });

test("a full figure that stands turned is not slimmed to the gap between its joints", () => {
  const parts = {
    ...Object.fromEntries([...PARTS, "arms"].map((part) => [part, createMask(SIZE)])),
    whole: maskFrom(SIZE, (_, x, y) => Number(Math.abs(x - 99.5) < 32 && y < 230)),
  };
  const arms = { shoulder: pair(21, 100), elbow: pair(24, 155), knuckle: pair(24, 215) };
  const pose = { ...arms, hip: pair(12, 200), knee: pair(12, 275), ankle: pair(12, 350) };
  expect(Math.min(...measureTrunk({ pose, parts, unit: 100, brawn: 0 }, LEVELS).map(widthOf))).toBeGreaterThan(
    1.2 * widthOf(pose.shoulder),
  );
});
