import { expect, it } from "vitest";
import { evenly } from "../../../geometry/scalar";
import { colourAt } from "../../../image/raster";
import { opacityAt } from "../../draw/layer";
import { drawCloth } from "../draped";
import { edgeOf, frontOf, garment, JACKET, scene, wear } from "../dressForm.fixture";

const colourOf = (layer, x, y) => colourAt(layer, { x: x - layer.left, y: y - layer.top });

it("gives a polo both points of a red collar that lay turned up behind", async () => {
  const inside = '<path d="M250 101L258 70H342L350 101z" fill="#c22"/>';
  const layer = frontOf(await garment({ kind: "polo" }, { neckStyle: "turnDown", inside }));
  for (const x of [275, 325]) expect(colourOf(layer, x, 180)[0]).toBeGreaterThan(150);
  expect(colourOf(layer, 300, 200)[0]).toBeLessThan(60);
});

it("folds back a jacket's red lapels as far as its waist", async () => {
  const inside = '<path d="M250 101L258 70H342L350 101z" fill="#c22"/>';
  const layer = frontOf(await garment(), await garment(JACKET, { neckStyle: "lapels", inside }));
  const [atChest, lower, atWaist] = [225, 280, 350].map(
    (y) => evenly(140, (_, at) => colourOf(layer, 230 + at, y)).filter(([red]) => red > 120).length,
  );
  expect(atChest).toBeGreaterThan(50);
  expect(lower).toSatisfy((width) => width > 10 && width < 0.7 * atChest);
  expect(atWaist).toBe(0);
});

it("does not give a collar the colour of the hanger behind it", async () => {
  const over = '<path d="M250 101L256 70H275L300 135L325 70H344L350 101L300 140z"/>';
  const inside = '<path d="M245 55h110v15H245z" fill="#c22"/>';
  const layer = frontOf(await garment({ kind: "shirt" }, { neckStyle: "turnDown", over, inside }));
  for (const x of [275, 325]) expect(colourOf(layer, x, 180)[0]).toBeLessThan(70);
});

it("hoods a jacket in its own cloth, with the lining next to the neck", async () => {
  const inside = '<path d="M250 101V0H350V101z" fill="#fff"/>';
  const [, jacket] = wear(await garment(), await garment(JACKET, { neckStyle: "hood", inside }));
  const layer = drawCloth(jacket.hood, scene);
  expect(colourOf(layer, 266, 148)[0]).toBeGreaterThan(110);
  expect(colourOf(layer, 242, 170)[0]).toBeLessThan(70);
});

it("leaves a tall roll neck without a hood", async () => {
  const [top] = wear(await garment({}, { neckStyle: "standing", inside: '<path d="M250 101V0H350V101z"/>' }));
  expect(top.hood).toEqual([]);
});

it("stands a shirt's collar against both sides of the neck, and opens it at the throat", async () => {
  const lopsided = '<path d="M250 101L262 60L330 90L350 101L300 135z"/>';
  const layer = frontOf(
    await garment({ kind: "shirt" }, { neckStyle: "turnDown", over: lopsided, throat: { x: 305, y: 80 } }),
  );
  for (const aside of [-28, 28]) expect(edgeOf(layer, aside)).toBeLessThan(150);
  expect(edgeOf(layer, 0)).toBeGreaterThan(168);
});

it("gives a hoodie the hood that hung behind it", async () => {
  const layer = drawCloth(wear(await garment({ kind: "hoodie" }))[0].hood, scene);
  expect([262, 300, 338].map((x) => opacityAt(layer, { x, y: 152 }))).toEqual([1, 0, 1]);
});

it("rolls a hood that fell to one side evenly round the neck, and over a jacket", async () => {
  const hoodie = await garment({ kind: "hoodie" }, { inside: '<path d="M250 101L300 0H420L350 101z"/>' });
  const [top, jacket] = wear(hoodie, await garment(JACKET));
  const layer = drawCloth(top.hood, scene);
  expect([262, 300, 338].map((x) => opacityAt(layer, { x, y: 152 }))).toEqual([1, 0, 1]);
  expect(jacket.front.at(-1)).toBe(top.hood.at(-1));
});

it("grows a hood's fur round the neck in its own colour, and none on a fluffy cardigan", async () => {
  const cut = {
    inside: '<path d="M250 101V0H350V101z"/>',
    over: '<circle cx="300" cy="60" r="12" fill="#c84"/>',
    fur: [{ x: 300, y: 60 }],
  };
  const [parka] = wear(await garment(JACKET, { ...cut, neckStyle: "hood" }));
  const layer = drawCloth(parka.hood, scene);
  for (const x of [245, 355]) expect(colourOf(layer, x, 165)).toSatisfy(([red, , blue]) => red > 2 * blue);
  expect(opacityAt(layer, { x: 300, y: 152 })).toBe(0);
  expect((await garment({ category: "outer", kind: "cardigan" }, cut)).fur).toBeUndefined();
});

it("keeps the stripe on a polo's collar, and takes no shadow for one", async () => {
  const [tipped, shaded] = await Promise.all(
    ["#fff", "#124"].map((stroke) => {
      const over = `<path d="M255 108L280 160M345 108L320 160" stroke="${stroke}" stroke-width="6"/>`;
      return garment({ kind: "polo" }, { neckStyle: "turnDown", over });
    }),
  );
  expect(Math.min(...tipped.tipping)).toBeGreaterThan(200);
  expect(shaded.tipping).toBeUndefined();
});

it("hides the points of a collar that lay spread wider than its new ones", async () => {
  const over = '<path d="M246 104h14v50h-14zM340 104h14v50h-14z" fill="#fff"/>';
  const layer = frontOf(await garment({ kind: "shirt" }, { neckStyle: "turnDown", over }));
  const reds = evenly(60, (_, row) => evenly(140, (_, column) => colourOf(layer, 230 + column, 170 + row)[0]));
  expect(Math.max(...reds.flat())).toBeLessThan(110);
});

it("fastens a jacket that lay open up to its collar, and a blazer up to its lapels", async () => {
  const cut = { inside: '<path d="M275 125h50v375h-50z" fill="#fff"/>', throat: { x: 300, y: 270 } };
  const [jacket, blazer] = await Promise.all(
    ["turnDown", "lapels"].map(async (neckStyle) => frontOf(await garment(JACKET, { ...cut, neckStyle }))),
  );
  const downMiddle = (layer) => [205, 250, 380].map((y) => Math.round(opacityAt(layer, { x: 302, y })));
  expect([jacket, blazer].map(downMiddle)).toEqual([
    [1, 1, 1],
    [0, 0, 1],
  ]);
});
