import fc from "fast-check";
import sharp from "sharp";
import { expect, it } from "vitest";
import { heldApart, stacked } from "../../anatomy/order";
import { evenly, lerp } from "../../geometry/scalar";
import { profileAt } from "../../geometry/series";
import { widthOf } from "../../geometry/strip";
import { alphaOf, boundsOf, maskFrom } from "../../image/mask";
import { colourAt, toRaster } from "../../image/raster";
import { opacityAt } from "../draw/layer";
import { press } from "../press/press";
import { unfold } from "./clothing";
import { drawCloth } from "./draped";
import { dress, setSleeves } from "./dress";
import { fitFor } from "./fit";

const span = (half, y) => ({ left: { x: 300 - half, y }, right: { x: 300 + half, y } });
const arm = (way) => ({
  axis: evenly(41, (t) => ({ x: 300 + way * lerp(80, 110, t), y: lerp(200, 450, t) })),
  radii: evenly(41, (t) => lerp(24, 12, t)),
});
// prettier-ignore
const HOURGLASS = [[255, 75], [355, 60], [450, 82], [850, 50]];
const figure = {
  unit: 250,
  pose: { ankle: span(40, 850) },
  levels: { shoulder: 200, armpit: 255, waist: 355, hip: 450, crotch: 495, knee: 650, ankle: 850 },
  neck: { top: span(24, 125), base: span(27, 158) },
  shoulderTip: span(88, 182),
  outline: evenly(96, (t) => span(profileAt(HOURGLASS, lerp(255, 850, t)), lerp(255, 850, t))),
  arms: { left: arm(-1), right: arm(1) },
};
const lighting = { side: 0, hardness: 0, blur: 0, grain: 0, black: [0, 0, 0], white: [255, 255, 255] };
const scene = { figure, lighting, zoom: 1, softness: 1.4, photo: { width: 600, height: 900 } };

const draw = (shapes) => toRaster(sharp(Buffer.from(`<svg width="600" height="500">${shapes}</svg>`)));
const sleeve = (way) => [
  { outer: { x: 300 + way * 130, y: 125 }, inner: { x: 300 + way * 140, y: 230 } },
  { outer: { x: 300 + way * 290, y: 420 }, inner: { x: 300 + way * 235, y: 450 } },
];

const garment = async (
  facts,
  { over = "", inside = "", hem = 140, neckline = "Q300 160 250 100", path = "", ...landmarks } = {},
) => {
  const outline = `M250 100L170 125L10 420L65 450L160 230L${300 - hem} 500H${300 + hem}L440 230L535 450L590 420L430 125L350 100${neckline}z`;
  const anatomy = {
    shape: "upper",
    neck: span(50, 100),
    throat: { x: 300, y: 130 },
    neckStyle: facts?.kind === "hoodie" ? "hood" : "round",
    shoulder: span(130, 125),
    armpit: span(140, 230),
    hem: span(hem, 500),
    sleeves: { left: sleeve(-1), right: sleeve(1) },
    sleeveMask: alphaOf(await draw("")),
    insideMask: alphaOf(await draw(inside)),
    ...landmarks,
  };
  const filed = { category: "top", kind: "sweater", hemLength: "hip", sleeveLength: "long", ...facts };
  const sticker = await draw(`<g fill="#248"><path d="${path || outline}"/>${inside}${over}</g>`);
  return unfold({ id: filed.category, facts: filed }, await press(sticker, anatomy, filed), scene);
};
const wear = (...pieces) => {
  const outfit = pieces.map(({ facts }) => facts);
  return setSleeves(dress(figure, pieces, fitFor(outfit, null)), figure);
};
const JACKET = { category: "outer", kind: "jacket" };

it("keeps a square print square where the body narrows", async () => {
  const [top] = wear(await garment({}, { over: '<path d="M240 200h120v120H240z" fill="#fff"/>' }));
  const layer = drawCloth(top.front, scene);
  const printIn = (from, to) =>
    boundsOf(maskFrom(layer, (index, _, y) => Number(y >= from && y < to && layer.data[index * 4] > 128)));
  const { top: first, width, height } = printIn(0, Infinity);
  expect(width / height).toSatisfy((ratio) => ratio > 0.8 && ratio < 1.15);
  expect(printIn(first + height - 12, Infinity).width / printIn(0, first + 12).width).toSatisfy(
    (ratio) => Math.abs(ratio - 1) < 0.08,
  );
});

it("trims what stands up from a shoulder", async () => {
  const [top] = wear(await garment({}, { over: '<path d="M172 130L180 60L205 120z"/>' }));
  const layer = drawCloth(top.front, scene);
  expect(Math.max(...evenly(30, (t) => opacityAt(layer, { x: lerp(200, 240, t), y: 163 })))).toBe(0);
  expect(opacityAt(layer, { x: 235, y: 177 })).toBe(1);
});

/** The height at which cloth starts, so far from the middle. */
const edgeOf = (layer, aside) =>
  evenly(161, (_, row) => 120 + row).find((y) => opacityAt(layer, { x: 300 + aside, y }) > 0.5);
const frontOf = (...pieces) => drawCloth(wear(...pieces).at(-1).front, scene);
/** How deep a neckline is half way to each side, against its middle: a half for a V, and 0.87 for a circle. */
const fullnessOf = (layer) => [-14, 14].map((aside) => (edgeOf(layer, aside) - 156) / (edgeOf(layer, 0) - 156));

it("wears a crew neck round and even, though it lay creased to one side", async () => {
  const layer = frontOf(await garment({}, { neckline: "L315 122L250 100", throat: { x: 315, y: 122 } }));
  for (const fullness of fullnessOf(layer)) expect(fullness).toBeGreaterThan(0.8);
  expect(Math.abs(edgeOf(layer, -20) - edgeOf(layer, 19))).toBeLessThanOrEqual(1);
});

it("keeps the point of a V-neck", async () => {
  const layer = frontOf(await garment({}, { neckline: "L300 170L250 100", throat: { x: 300, y: 170 } }));
  for (const fullness of fullnessOf(layer)) expect(fullness).toBeLessThan(0.7);
});

it("stands a shirt's collar against both sides of the neck, and opens it at the throat", async () => {
  const lopsided = '<path d="M250 101L262 60L330 90L350 101L300 135z"/>';
  const layer = frontOf(
    await garment({ kind: "shirt" }, { neckStyle: "turnDown", over: lopsided, throat: { x: 305, y: 80 } }),
  );
  for (const aside of [-28, 28]) expect(edgeOf(layer, aside)).toBeLessThan(150);
  expect(edgeOf(layer, 0)).toBeGreaterThan(168);
});

it("gives a camisole two taut straps where the cutout left one curled one", async () => {
  const camisole = await garment(
    { kind: "tankTop", sleeveLength: "sleeveless" },
    {
      path: "M160 230L215 170L300 200L385 170L440 230V500H160z",
      over: '<path d="M215 175Q170 140 230 100" fill="none" stroke="#248" stroke-width="7"/>',
      neck: span(68, 100),
      shoulder: span(75, 100),
      throat: { x: 300, y: 200 },
      sleeves: { left: null, right: null },
    },
  );
  const layer = frontOf(camisole);
  const [left, right] = [-1, 1].map((way) =>
    evenly(90, (_, aside) => aside).filter((aside) => opacityAt(layer, { x: 300 + way * (aside + 0.5), y: 185 }) > 0.5),
  );
  expect(left.length).toSatisfy((width) => width >= 2 && width < 9);
  expect(Math.abs(left[0] - right[0])).toBeLessThan(2);
});

it("leaves no bite in a coat whose dark front was taken for its lining", async () => {
  const coat = await garment(JACKET, { inside: '<ellipse cx="270" cy="180" rx="75" ry="50"/>' });
  const layer = frontOf(await garment(), coat);
  expect(evenly(8, (t) => opacityAt(layer, { x: 255, y: lerp(185, 260, t) }))).toEqual(evenly(8, () => 1));
});

it("gives a hoodie the hood that hung behind it", async () => {
  const layer = drawCloth(wear(await garment({ kind: "hoodie" }))[0].hood, scene);
  expect([262, 300, 338].map((x) => opacityAt(layer, { x, y: 152 }))).toEqual([1, 0, 1]);
});

it("does not wear half a hood inside out", async () => {
  const inside = '<path d="M250 101V0H300V101z" fill="#fff"/><path d="M300 101V0H350V101z"/>';
  const layer = drawCloth(wear(await garment({ kind: "hoodie" }, { inside }))[0].hood, scene);
  for (const x of [256, 344]) expect(colourAt(layer, { x: x - layer.left, y: 152 - layer.top })[0]).toBeLessThan(90);
});

it("keeps the tails of a shirt", async () => {
  const path = "M250 100L170 125L160 230V450Q300 550 440 450V230L430 125L350 100Q300 160 250 100z";
  const shirt = await garment({ kind: "shirt" }, { path });
  const layer = frontOf({ ...shirt, anatomy: { ...shirt.anatomy, hem: span(140, 450) } });
  const hemAt = (x) => evenly(200, (_, row) => 350 + row).findLast((y) => opacityAt(layer, { x, y }) > 0.5);
  expect(hemAt(300) - hemAt(228)).toBeGreaterThan(18);
});

it("keeps a cap sleeve on the shoulder", async () => {
  const cap = [sleeve(-1)[0], { outer: { x: 125, y: 160 }, inner: { x: 155, y: 232 } }];
  const [top] = wear(await garment({ sleeveLength: "short" }, { sleeves: { left: cap, right: null } }));
  expect(top.sleeveReach).toBeLessThan(0.24);
});

it("covers the chest and leaves the face clear, wherever the landmarks were read", async () => {
  const piece = await garment();
  const point = fc.record({ x: fc.nat(600), y: fc.nat(500) });
  const ends = fc.record({ left: point, right: point });
  const filed = fc.constantFrom({}, { kind: "shirt" }, { kind: "hoodie" }, JACKET);
  fc.assert(
    fc.property(
      fc.tuple(ends, ends, ends),
      ends,
      point,
      filed,
      fc.boolean(),
      (spans, neck, throat, facts, hasSleeves) => {
        const [shoulder, armpit, hem] = stacked(spans, piece.size);
        const layer = frontOf({
          ...piece,
          facts: { ...piece.facts, ...facts },
          anatomy: { ...piece.anatomy, shoulder, armpit, hem, throat, neck: heldApart(neck, piece.size) },
          sleeves: hasSleeves ? piece.sleeves : null,
        });
        expect([262, 338].map((x) => opacityAt(layer, { x, y: 285 }))).toEqual([1, 1]);
        expect(opacityAt(layer, { x: 300, y: 125 })).toBe(0);
      },
    ),
    { seed: 5, numRuns: 12 },
  );
});

it("hangs the fronts of an open jacket evenly apart", async () => {
  const [, jacket] = wear(await garment(), await garment(JACKET));
  const layer = drawCloth(jacket.front, scene);
  for (const y of [220, 300, 380])
    expect([255, 284, 316, 345].map((x) => opacityAt(layer, { x, y }))).toEqual([1, 0, 0, 1]);
});

it("rolls a hood that fell to one side evenly round the neck, and over a jacket", async () => {
  const hoodie = await garment({ kind: "hoodie" }, { inside: '<path d="M250 101L300 0H420L350 101z"/>' });
  const [top, jacket] = wear(hoodie, await garment(JACKET));
  const layer = drawCloth(top.hood, scene);
  expect([262, 300, 338].map((x) => opacityAt(layer, { x, y: 152 }))).toEqual([1, 0, 1]);
  expect(jacket.front.at(-1)).toBe(top.hood.at(-1));
});

it("keeps a full dress from flaring under a jacket", async () => {
  const frock = await garment({ category: "dress", kind: "dress", hemLength: "knee" }, { hem: 230 });
  const atHip = ([{ outline }]) => widthOf(outline.find(({ left }) => left.y > figure.levels.hip));
  const coat = await garment({ ...JACKET, hemLength: "knee" });
  expect(widthOf(wear(frock, coat)[0].outline.at(-1))).toBeLessThan(0.9 * widthOf(wear(frock)[0].outline.at(-1)));
  expect(atHip(wear(frock, coat))).toBeGreaterThan(2 * 82);
});
