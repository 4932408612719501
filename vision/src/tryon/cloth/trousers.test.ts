import { expect, it } from "vitest";
import { pathAt } from "../../geometry/path";
import { bothSides, outward } from "../../geometry/point";
import { evenly, lerp } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { maskFrom } from "../../image/mask";
import { createRaster } from "../../image/raster";
import { opacityAt } from "../draw/layer";
import { drawCloth } from "./draped";
import { fitFor } from "./fit";
import { drapeTrousers } from "./trousers";

const SIZE = { width: 600, height: 1000 };
const span = (half, y) => ({ left: { x: 300 - half, y }, right: { x: 300 + half, y } });
const lighting = { side: 0, hardness: 0, blur: 0, grain: 0, black: [0, 0, 0], white: [255, 255, 255] };

/** Grey trousers on someone whose knees and ankles are `stance` pixels from the middle. */
const wear = (facts, { inseam, hemWidth, stance = 40 }) => {
  const joints = [span(41, 450), span(stance, 650), span(stance, 850)];
  const figure = {
    unit: 250,
    levels: { shoulder: 200, waist: 355, hip: 450, crotch: 495, knee: 650, ankle: 850 },
    pose: { ankle: joints[2], toe: span(stance, 925) },
    legs: bothSides((side) => ({
      axis: evenly(41, (t) =>
        pathAt(
          joints.map((joint) => joint[side]),
          t,
        ),
      ),
      radii: evenly(41, (t) => seriesAt([41, 26, 15], t)),
      shodFrom: 1,
      instep: span(15, 875),
    })),
  };
  const legs = bothSides((side) => {
    const rung = (from, width, y) => ({
      inner: { x: 300 + outward(side) * from, y },
      outer: { x: 300 + outward(side) * (from + width), y },
    });
    return [rung(0, 120, 130), rung(20, hemWidth, 130 + inseam)];
  });
  const raster = createRaster(SIZE);
  new Uint32Array(raster.data.buffer).fill(0xffc0c0c0);
  const piece = {
    facts: { category: "bottom", ...facts },
    size: SIZE,
    silhouette: maskFrom(SIZE, () => 1),
    bolt: { raster, density: 1 },
  };
  const cut = { waist: span(95, 10), waistFront: { x: 300, y: 15 }, legs };
  const { front, hem } = drapeTrousers(piece, cut, { figure, fit: fitFor([], null), bulk: (y) => span(82, y) });
  const layer = drawCloth(front, { figure, lighting, zoom: 1, softness: 1.4, photo: SIZE });
  return {
    hem,
    covers: (x, y) => opacityAt(layer, { x, y }) > 0.5,
    lightAt: (x, y) => layer.data[((Math.round(y) - layer.top) * layer.width + x - layer.left) * 4],
    endAt: (x) => evenly(501, (t) => lerp(1000, 500, t)).find((y) => opacityAt(layer, { x, y }) > 0.5),
  };
};
const [SHORTS, TROUSERS] = [
  { kind: "shorts", hemLength: "knee" },
  { kind: "trousers", hemLength: "ankle" },
];

it("parts the legs of wide shorts wherever the thighs leave room", () => {
  const { covers, hem } = wear(SHORTS, { inseam: 110, hemWidth: 135 });
  expect([270, 300, 330].map((x) => covers(x, hem - 15))).toEqual([true, false, true]);
});

it("gives shorts on thighs that touch a dark crease and two hems", () => {
  const { lightAt, endAt, hem } = wear(SHORTS, { inseam: 110, hemWidth: 135, stance: 24 });
  const [crease] = evenly(25, (_, at) => 288 + at).sort((a, b) => lightAt(a, hem - 40) - lightAt(b, hem - 40));
  expect(lightAt(crease, hem - 40)).toBeLessThan(0.5 * lightAt(335, hem - 40));
  expect(Math.min(endAt(275), endAt(325)) - endAt(crease)).toBeGreaterThan(0);
});

it("drops a wide hem round the foot, and ends a narrow one on it", () => {
  const [wide, narrow] = [135, 50].map((hemWidth) => wear(TROUSERS, { inseam: 370, hemWidth, stance: 60 }));
  expect(wide.endAt(210) - wide.endAt(240)).toBeGreaterThan(-2);
  expect(wide.endAt(240) - narrow.endAt(240)).toBeGreaterThan(10);
  expect(wide.endAt(240)).toBeLessThan(910);
  expect(narrow.covers(210, 860)).toBe(false);
});

it("shows both legs where one knee hides the other", () => {
  const { covers } = wear(TROUSERS, { inseam: 370, hemWidth: 50, stance: 0 });
  expect([260, 340].map((x) => covers(x, 650))).toEqual([true, true]);
});

it("ends bermudas low on the thigh and short shorts high, though both are filed alike", () => {
  const [short, long] = [15, 70].map(
    (inseam) => wear({ ...SHORTS, hemLength: "thigh" }, { inseam, hemWidth: 120 }).hem,
  );
  expect(short).toBeLessThan(540);
  expect(long).toBeGreaterThan(590);
});
