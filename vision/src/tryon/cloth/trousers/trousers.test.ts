import { expect, it } from "vitest";
import { pathAt } from "../../../geometry/path";
import { bothSides, outward } from "../../../geometry/point";
import { evenly, lerp, mean } from "../../../geometry/scalar";
import { seriesAt } from "../../../geometry/series";
import { maskFrom } from "../../../image/mask";
import { createRaster } from "../../../image/raster";
import { opacityAt } from "../../draw/layer";
import { drawCloth } from "../draped";
import { fitFor } from "../fit";
import { drapeTrousers } from "./trousers";

const SIZE = { width: 600, height: 1000 };
const span = (half, y) => ({ left: { x: 300 - half, y }, right: { x: 300 + half, y } });
const lighting = { side: 0, hardness: 0, blur: 0, grain: 0, black: [0, 0, 0], white: [255, 255, 255] };

/** Grey trousers on someone whose knees and ankles are `stance` pixels from the middle. */
const wear = (
  facts,
  {
    inseam,
    hemWidth,
    stance = 40,
    hips = 82,
    calfWidth = lerp(120, hemWidth, 0.75),
    stopsHem = 950,
    isStriped = () => false,
  },
) => {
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
      instep: { ...bothSides((edge) => ({ x: joints[2][side].x + 15 * outward(edge), y: 875 })), stopsHem, sole: 935 },
    })),
  };
  const legs = bothSides((side) => {
    const rung = (from, width, y) => ({
      inner: { x: 300 + outward(side) * from, y },
      outer: { x: 300 + outward(side) * (from + width), y },
    });
    const widths = [...evenly(4, (t) => lerp(120, calfWidth, t)), hemWidth];
    return evenly(5, (t, at) => rung(20 * t, widths[at], 130 + inseam * t));
  });
  const raster = createRaster(SIZE);
  const pixels = new Uint32Array(raster.data.buffer);
  for (const at of pixels.keys()) pixels[at] = isStriped(at % SIZE.width, at / SIZE.width) ? 0xff000000 : 0xffc0c0c0;
  const piece = {
    facts: { category: "bottom", ...facts },
    size: SIZE,
    silhouette: maskFrom(SIZE, () => 1),
    bolt: { raster, density: 1 },
  };
  const cut = { waist: span(95, 10), waistFront: { x: 300, y: 15 }, legs };
  const { front, hem } = drapeTrousers(piece, cut, { figure, fit: fitFor([], null), bulk: (y) => span(hips, y) });
  const layer = drawCloth(front, { figure, lighting, zoom: 1, softness: 1.4, photo: SIZE });
  return {
    hem,
    covers: (x, y) => opacityAt(layer, { x, y }) > 0.5,
    lightAt: (x, y) => layer.data[((Math.round(y) - layer.top) * layer.width + x - layer.left) * 4],
    widthAt: (y) => evenly(300, (_, x) => x).filter((x) => opacityAt(layer, { x, y }) > 0.5).length,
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

it("cuts a notch between the legs of short shorts on thighs that touch", () => {
  const { endAt } = wear({ ...SHORTS, hemLength: "thigh" }, { inseam: 15, hemWidth: 120, stance: 24 });
  expect(Math.min(endAt(270), endAt(330)) - endAt(300)).toBeGreaterThan(8);
});

it("draws a straight leg straight, though it lay crumpled at the calf", () => {
  const [smooth, crumpled] = [120, 100].map((calfWidth) =>
    wear(TROUSERS, { inseam: 370, calfWidth, hemWidth: 120, stance: 70 }),
  );
  const lost = [650, 740, 820].map((y) => smooth.widthAt(y) - crumpled.widthAt(y));
  expect(lost[1]).toBeLessThanOrEqual(Math.max(lost[0], lost[2]) + 1);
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

it("keeps a tapered leg as narrow on wide hips as on slim ones", () => {
  const [slim, wide] = [82, 105].map((hips) => wear(TROUSERS, { inseam: 370, hemWidth: 70, hips }).widthAt(800));
  expect(Math.abs(wide - slim)).toBeLessThan(2);
});

it("gathers joggers into a cuff, and lets a straight leg fall from the calf", () => {
  const cuffed = wear({ ...TROUSERS, kind: "joggers" }, { inseam: 370, calfWidth: 90, hemWidth: 60 });
  const straight = wear(TROUSERS, { inseam: 370, calfWidth: 70, hemWidth: 70 });
  expect(cuffed.widthAt(850)).toBeLessThan(0.75 * cuffed.widthAt(810));
  expect(straight.widthAt(850)).toBeGreaterThan(0.85 * straight.widthAt(780));
});

it("keeps roomy straight jeans from flaring below the knee", () => {
  const { widthAt } = wear({ ...TROUSERS, kind: "jeans" }, { inseam: 300, hemWidth: 120, stance: 70 });
  const [knee, hem] = [640, 790].map((from) => mean(evenly(20, (t) => widthAt(from + 60 * t))));
  expect(hem / knee).toBeLessThan(1.05);
});

it("stops a narrow hem on a bulky shoe", () => {
  const [onSlim, onBulky] = [950, 850].map((stopsHem) =>
    wear(TROUSERS, { inseam: 370, hemWidth: 50, stopsHem }).endAt(260),
  );
  expect(onSlim - onBulky).toBeGreaterThan(12);
});

it("wears a mark on the thigh there, though the legs touched far below it", () => {
  const { lightAt } = wear(TROUSERS, { inseam: 100, hemWidth: 90, isStriped: (_x, y) => y > 90 && y < 120 });
  expect([470, 590].map((y) => lightAt(260, y) < 60)).toEqual([false, true]);
});

it("tells two black legs that touch by the light on their fronts", () => {
  const { lightAt } = wear(TROUSERS, { inseam: 370, hemWidth: 100, stance: 25, isStriped: () => true });
  const [left, crease, right] = [265, 300, 335].map((x) => mean(evenly(30, (t) => lightAt(x, lerp(540, 620, t)))));
  expect(Math.min(left, right) - crease).toBeGreaterThan(6);
});

it("shows a stripe along the outer seam", () => {
  const { covers, lightAt } = wear(TROUSERS, { inseam: 370, hemWidth: 100, isStriped: (x) => x < 192 });
  expect(evenly(300, (_, x) => x).filter((x) => covers(x, 600) && lightAt(x, 600) < 40).length).toBeGreaterThan(3);
});
