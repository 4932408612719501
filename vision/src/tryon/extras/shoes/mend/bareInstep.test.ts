import { expect, test } from "vitest";
import { bothSides, DOWN, outward } from "../../../../geometry/point";
import { evenly } from "../../../../geometry/scalar";
import { plainRaster } from "../../../../image/colour";
import { maskFrom } from "../../../../image/mask";
import { opacityAt } from "../../../draw/layer";
import { bareInstep } from "./bareInstep";

const SIZE = { width: 400, height: 300 };
const TONE = [200, 150, 120];

/** Wide trousers end at the ankles, over feet that are wider than the painted legs. A centimetre is 4 pixels. */
const paintOver = (instep) => {
  const ankle = bothSides((side) => ({ x: 200 + 100 * outward(side), y: 150 }));
  const band = (from, to, half) => maskFrom(SIZE, (_, x, y) => Number(y >= from && y < to && Math.abs(x - 100) < half));
  const legOf = (side) => ({ axis: evenly(3, (t) => ({ ...ankle[side], y: 150 * t })), radii: [12, 12], shodFrom: 1 });
  const wearer = {
    figure: { unit: 200, legs: bothSides(legOf), pose: { toe: bothSides((side) => ({ ...ankle[side], y: 220 })) } },
    parts: { skin: band(150, 200, 20), shoes: band(200, 225, 20) },
    skin: { legs: bothSides(() => plainRaster(TONE, { width: 8, height: 8 })) },
    photo: plainRaster(instep, SIZE),
  };
  wearer.parts.whole = maskFrom(SIZE, (_, x, y) => Number(y < 225 && Math.abs(x - 100) < (y < 150 ? 40 : 20)));
  const { patch } = bareInstep({ side: "left", middle: ankle.left, down: DOWN, isOpen: true }, wearer);
  return (x, y) => Math.round(opacityAt(patch, { x, y }));
};

test("a painted ankle widens into its foot, and not into the old hem", () => {
  const paintAt = paintOver(TONE);
  expect([paintAt(115, 148), paintAt(126, 148)]).toEqual([1, 0]);
});

test("a bare foot takes over from the paint, and one in sheer tights does not", () => {
  expect([TONE, [70, 50, 45]].map((instep) => paintOver(instep)(100, 192))).toEqual([0, 1]);
});
