import { expect, it } from "vitest";
import { evenly } from "../../geometry/scalar";
import { colourAt } from "../../image/raster";
import { opacityAt } from "../draw/layer";
import { drawCloth } from "./draped";
import { edgeOf, frontOf, garment, JACKET, scene, wear } from "./dressForm.fixture";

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
