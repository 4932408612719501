import { expect, test } from "vitest";
import { createMask, maskFrom } from "../../../image/mask";
import { createRaster, luminance } from "../../../image/raster";
import { posedJaw } from "../head/jaw";
import { paintedTones } from "./paintedTones";
import { bodyTone } from "./skinTone";

const WHITE = [240, 240, 240];

/** The tone of someone whose face, arms and legs have these colours. */
const limbsOf = (face, arms, legs, arm = {}) => {
  const view = createRaster({ width: 100, height: 300 });
  for (let at = 0; at < 30000; at++) view.data.set([...(at < 5000 ? face : at < 20000 ? arms : legs), 255], at * 4);
  const level = (y) => ({ left: { x: 20, y }, right: { x: 80, y } });
  const pose = {
    eye: level(15),
    ear: level(18),
    mouth: level(30),
    shoulder: level(60),
    elbow: level(115),
    knuckle: level(180),
  };
  const skin = {
    rest: maskFrom(view, (_, x, y) => Number(y < 40 || y > 200)),
    arms: maskFrom(view, (_, x, y) => Number(y > 70 && y < 180 && Math.abs(x - 20) < 7)),
    hat: createMask(view),
  };
  return paintedTones(
    view,
    {
      unit: 100,
      pose,
      jaw: posedJaw({ pose, unit: 100 }),
      arms: { left: arm },
      legs: {},
      levels: { shoulder: 60, waist: 120, crotch: 190 },
    },
    skin,
    face,
    WHITE,
  ).limbs;
};
const [SHADED, PLAIN, LIT] = [0.6, 1, 1.25].map((light) => [160, 120, 100].map((level) => light * level));

test("lit arms lighten the body under a shaded face, and legs in a skirt's shade do not darken it", () => {
  expect(luminance(...limbsOf(PLAIN, LIT, PLAIN))).toBeGreaterThan(1.08 * luminance(...PLAIN));
  expect(limbsOf(PLAIN, PLAIN, SHADED)).toEqual(bodyTone(PLAIN, WHITE));
});

test("a pale face gets arms as pale", () => {
  const pale = [232, 200, 185];
  expect(luminance(...limbsOf(pale, SHADED, SHADED))).toBeCloseTo(luminance(...pale), 0);
});

test("a painted arm is as pale as a bare one that stays beside it", () => {
  const palest = [245, 228, 220];
  const beside = limbsOf(palest, palest, palest, { realFrom: 0, realUntil: 1 });
  expect(luminance(...beside)).toBeGreaterThan(luminance(...palest) - 4);
});
