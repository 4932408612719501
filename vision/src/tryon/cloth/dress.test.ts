import fc from "fast-check";
import { expect, it } from "vitest";
import { NECK_STYLES } from "../../anatomy/anatomy";
import { heldApart, stacked } from "../../anatomy/order";
import { evenly, lerp, mean } from "../../geometry/scalar";
import { widthOf } from "../../geometry/strip";
import { boundsOf, maskFrom } from "../../image/mask";
import { colourAt } from "../../image/raster";
import { opacityAt } from "../draw/layer";
import { drawCloth } from "./draped";
import { edgeOf, figure, frontOf, garment, JACKET, scene, sleeve, span, wear } from "./dressForm.fixture";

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

it("shades a plain top under the chest and beside the arms", async () => {
  const layer = frontOf(await garment({}, { over: '<path d="M160 150h280v350H160z" fill="#999"/>' }));
  const lightAt = (x, y) =>
    mean(evenly(30, (_, down) => colourAt(layer, { x: x - layer.left, y: y + down - layer.top })[0]));
  expect(lightAt(300, 330)).toBeLessThan(0.92 * lightAt(300, 220));
  expect(mean([240, 360].map((x) => lightAt(x, 330)))).toBeLessThan(0.85 * lightAt(300, 330));
});

it("trims what stands up from a shoulder", async () => {
  const [top] = wear(await garment({}, { over: '<path d="M172 130L180 60L205 120z"/>' }));
  const layer = drawCloth(top.front, scene);
  expect(Math.max(...evenly(30, (t) => opacityAt(layer, { x: lerp(200, 240, t), y: 163 })))).toBe(0);
  expect(opacityAt(layer, { x: 235, y: 177 })).toBe(1);
});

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
  const layer = drawCloth(top.sleeves.left, scene);
  expect([205, 245].map((y) => opacityAt(layer, { x: 203, y }))).toEqual([1, 0]);
});

it("covers the chest and leaves the face clear, wherever the landmarks were read", async () => {
  const piece = await garment({ kind: "hoodie" });
  const point = fc.record({ x: fc.nat(600), y: fc.nat(500) });
  const ends = fc.record({ left: point, right: point });
  const filed = fc.tuple(fc.constantFrom({}, JACKET), fc.constantFrom(...NECK_STYLES));
  fc.assert(
    fc.property(
      fc.tuple(ends, ends, ends),
      ends,
      point,
      filed,
      fc.boolean(),
      (spans, neck, throat, [facts, neckStyle], hasSleeves) => {
        const [shoulder, armpit, hem] = stacked(spans, piece.size);
        const layer = frontOf({
          ...piece,
          facts: { ...piece.facts, ...facts },
          anatomy: { ...piece.anatomy, shoulder, armpit, hem, throat, neckStyle, neck: heldApart(neck, piece.size) },
          sleeves: hasSleeves ? piece.sleeves : null,
        });
        expect([262, 338].map((x) => opacityAt(layer, { x, y: 285 }))).toEqual([1, 1]);
        expect(opacityAt(layer, { x: 300, y: 125 })).toBe(0);
      },
    ),
    { seed: 5, numRuns: 20 },
  );
});

it("hangs the fronts of an open jacket evenly apart", async () => {
  const [, jacket] = wear(await garment(), await garment(JACKET));
  const layer = drawCloth(jacket.front, scene);
  for (const y of [220, 300, 380])
    expect([255, 284, 316, 345].map((x) => opacityAt(layer, { x, y }))).toEqual([1, 0, 0, 1]);
});

it("keeps a full dress from flaring under a jacket", async () => {
  const frock = await garment({ category: "dress", kind: "dress", hemLength: "knee" }, { hem: 230 });
  const atHip = ([{ outline }]) => widthOf(outline.find(({ left }) => left.y > figure.levels.hip));
  const coat = await garment({ ...JACKET, hemLength: "knee" });
  expect(widthOf(wear(frock, coat)[0].outline.at(-1))).toBeLessThan(0.9 * widthOf(wear(frock)[0].outline.at(-1)));
  expect(atHip(wear(frock, coat))).toBeGreaterThan(2 * 82);
});

it("keeps the length of a coat whose sleeves are folded behind it", async () => {
  const alongBody = [150, 500].map((y) => ({ outer: { x: 215, y }, inner: { x: 245, y } }));
  const narrow = {
    path: "M250 100L210 125V500H390V125L350 100Q300 160 250 100z",
    hem: 90,
    shoulder: span(90, 125),
    armpit: span(90, 210),
  };
  const facts = { ...JACKET, kind: "coat", hemLength: "knee" };
  const [coat] = wear(
    await garment(facts, { ...narrow, sleeves: { left: alongBody, right: null }, hidesSleeves: true }),
  );
  const [gilet] = wear(
    await garment({ ...facts, sleeveLength: "sleeveless" }, { ...narrow, sleeves: { left: null, right: null } }),
  );
  expect(coat.hem).toBe(gilet.hem);
});

it("ends a jacket that is drawn in at its hem on the hips", async () => {
  const hemOf = async (hem) => {
    const path = `M250 100L210 125V450L${300 - hem} 500H${300 + hem}L390 450V125L350 100Q300 160 250 100z`;
    const cut = { path, hem, shoulder: span(90, 125), armpit: span(90, 210), sleeves: { left: null, right: null } };
    return wear(await garment({ ...JACKET, sleeveLength: "sleeveless" }, cut))[0].hem;
  };
  expect(await hemOf(75)).toBe(figure.levels.hip);
  expect(await hemOf(90)).toBeGreaterThan(figure.levels.hip + 20);
});

it("hangs a top straight whose hem was nearer the camera", async () => {
  const [straight, foreshortened] = await Promise.all([140, 190].map((hem) => garment({ kind: "tShirt" }, { hem })));
  const atWaist = (piece) => widthOf(wear(piece)[0].outline.find(({ left }) => left.y > figure.levels.waist));
  expect(atWaist(foreshortened) / atWaist(straight)).toBeLessThan(1.05);
});

it("hides a label that hangs over the band of a neckline", async () => {
  const layer = frontOf(await garment({}, { over: '<path d="M290 128h20v6h-20z" fill="#fff"/>' }));
  const y = edgeOf(layer, 0) + 3 - layer.top;
  expect(colourAt(layer, { x: 300 - layer.left, y })[0]).toBeLessThan(90);
});

it("unzips a snowsuit over a top, and only then", async () => {
  const leg = (way) => [400, 500].map((y) => ({ outer: { x: 300 + way * 140, y }, inner: { x: 300 + way * 5, y } }));
  const suit = await garment(JACKET, { trousers: { waist: span(140, 330), legs: { left: leg(-1), right: leg(1) } } });
  const atChest = (layer) => opacityAt(layer, { x: 300, y: 240 });
  expect([frontOf(await garment(), suit), frontOf(suit)].map(atChest)).toEqual([0, 1]);
});
