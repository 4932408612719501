import sharp from "sharp";
import { expect, it } from "vitest";
import { chromaOf, colourGap } from "../../image/colour";
import { alphaOf, sampleMask } from "../../image/mask";
import { colourAt, toRaster } from "../../image/raster";
import { press } from "./press";
import { body, draw, lightAt, pressed, span } from "./top.fixture";

it("evens out light that falls from one side, and keeps the print", async () => {
  const dusk = `<linearGradient id="dusk"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.45"/></linearGradient>`;
  const print = '<circle cx="150" cy="220" r="45" fill="#123"/>';
  const { cloth, sticker } = await pressed(dusk + body("#69c") + print + body("url(#dusk)"));
  const [fall, contrast] = [
    (of) => lightAt(of, 230, 330) / lightAt(of, 70, 330),
    (of) => lightAt(of, 150, 220) / lightAt(of, 150, 330),
  ];
  expect(fall(sticker)).toBeLessThan(0.65);
  expect(fall(cloth)).toBeGreaterThan(0.9);
  expect(contrast(cloth)).toBeCloseTo(contrast(sticker), 1);
});

it("takes the brown out of a shadow on pale trousers", async () => {
  const sticker = await draw(`${body("#d8d8d8")}<path d="M140 200h14v60h-14z" fill="#8c7440"/>`);
  const { cloth } = await press(
    sticker,
    { shape: "lower" },
    { category: "bottom", kind: "joggers", colour: "lightGrey" },
  );
  const [red, , blue] = colourAt(await toRaster(sharp(cloth)), { x: 147, y: 230 });
  expect(red - blue).toBeLessThan(25);
});

it.each(["#c33", "#2b2", "#ca1"])(
  "takes the olive out of a fold in a white shirt, and keeps its stripes of %s",
  async (dye) => {
    const stripes = `<path d="M60 300h180" stroke="${dye}" stroke-width="200" stroke-dasharray="6 24"/>`;
    const { cloth } = await pressed(`${body("#ddd") + stripes}<path d="M130 250h14v60h-14z" fill="#7c7c4c"/>`, {
      kind: "shirt",
      colour: "white",
      isPatterned: true,
    });
    const [fold, stripe] = [137, 153].map((x) => chromaOf(...colourAt(cloth, { x, y: 280 })));
    expect(fold).toBeLessThan(20);
    expect(stripe).toBeGreaterThan(130);
  },
);

it("leaves the fading of denim", async () => {
  const fading =
    '<filter id="soft" x="-1" width="3"><feGaussianBlur stdDeviation="10"/></filter><ellipse cx="150" cy="280" rx="25" ry="70" fill="#57a" filter="url(#soft)"/>';
  const { cloth, sticker } = await pressed(body("#3f5a85") + fading, { kind: "denimJacket" });
  const fade = (of) => lightAt(of, 150, 280) - lightAt(of, 80, 280);
  expect(fade(cloth)).toBeGreaterThan(0.85 * fade(sticker));
});

it.each([
  ["black", "#3c3c3c", 45],
  ["white", "#b6bec6", 210],
  ["grey", "#3c3c3c", 60],
])("brings %s cloth that was photographed as %s to level %i", async (colour, seen, level) => {
  const { cloth } = await pressed(body(seen), { colour });
  for (const channel of colourAt(cloth, { x: 150, y: 300 })) expect(Math.abs(channel - level)).toBeLessThan(5);
});

it("leaves cream cloth that is filed as white its warmth", async () => {
  const { cloth } = await pressed(body("#e6dcc4"), { colour: "white" });
  const [red, , blue] = colourAt(cloth, { x: 150, y: 300 });
  expect(red - blue).toBeGreaterThan(20);
});

it("takes a window's blue patch out of cloth under a lamp", async () => {
  const { cloth } = await pressed(`${body("#a89c94")}<circle cx="110" cy="300" r="22" fill="#9ca0a8"/>`, {
    colour: "grey",
  });
  const warmth = ([red, , blue]) => red - blue;
  expect(warmth(colourAt(cloth, { x: 200, y: 200 })) - warmth(colourAt(cloth, { x: 110, y: 300 }))).toBeLessThan(16);
});

it("keeps a bright dye where a window's glare paled it", async () => {
  const glare =
    '<linearGradient id="glare"><stop offset="0.3" stop-color="#b82848"/><stop offset="1" stop-color="#f070b0"/></linearGradient>';
  const { cloth } = await pressed(glare + body("url(#glare)"), { colour: "pink" });
  expect(colourGap(colourAt(cloth, { x: 80, y: 300 }), colourAt(cloth, { x: 220, y: 300 }))).toBeLessThan(20);
});

it("keeps the colour of fine lettering", async () => {
  const lettering = '<path d="M110 240h80" stroke="#ca8" stroke-width="60" stroke-dasharray="2 4"/>';
  const { cloth } = await pressed(body("#78b") + lettering, { hasGraphic: true });
  const [red, , blue] = colourAt(cloth, { x: 147, y: 240 });
  expect(blue - red).toBeLessThan(10);
});

it("keeps a wide border of a darker colour", async () => {
  const { cloth } = await pressed(`${body("#c88c7d")}<path d="M50 320h200v80H50z" fill="#82555f"/>`, {
    colour: "pink",
  });
  expect(colourGap(colourAt(cloth, { x: 150, y: 380 }), [130, 85, 95])).toBeLessThan(12);
});

it("keeps the mint of a pink tie-dye", async () => {
  const { cloth } = await pressed(`${body("#e8b8b4")}<circle cx="150" cy="260" r="45" fill="#b8d8cc"/>`, {
    colour: "pink",
  });
  const [red, green] = colourAt(cloth, { x: 150, y: 260 });
  expect(green - red).toBeGreaterThan(26);
});

it.each(["top", "outer"])("closes a gaping front down the middle: %s", async (category) => {
  const inside = '<path d="M155 100h30v300h-30z" fill="#fff"/>';
  const button = '<circle cx="200" cy="350" r="5" fill="#f00"/>';
  const { cloth, anatomy } = await pressed(body("#00c") + button, { inside, category });
  for (let x = 60; x < 240; x++) expect(lightAt(cloth, x, 300)).toBeLessThan(60);
  for (const x of [140, 160, 175]) expect(sampleMask(anatomy.insideMask, x, 300)).toBe(0);
  expect(colourAt(cloth, { x: 170, y: 350 })[0]).toBeGreaterThan(230);
});

it("moves an outer's zip to the middle, where it is parted", async () => {
  const zip = '<path d="M150 110L170 400" stroke="#fff" stroke-width="3"/>';
  const { cloth } = await pressed(body("#226") + zip, { category: "outer", kind: "jacket" });
  expect(Math.max(...[148, 150, 152].map((x) => lightAt(cloth, x, 340)))).toBeGreaterThan(180);
});

it("clears a racer's strap out of the neckline", async () => {
  const sticker = await draw(`<path fill="#c22" fill-rule="evenodd"
    d="M80 0H220L250 200V400H50V200zM105 30h25v90h-25zM170 30h25v90h-25z"/>`);
  const insideMask = alphaOf(await draw('<path d="M100 0h100v60H100z"/>'));
  const { anatomy } = await press(
    sticker,
    { ...(await pressed("")).anatomy, neck: span(50, 0), insideMask },
    { category: "top", kind: "tankTop" },
  );
  expect([100, 130].map((y) => Math.round(sampleMask(anatomy.insideMask, 150, y)))).toEqual([1, 0]);
});

it("softens the long folds of a piece on a hanger, and keeps a band of a darker shade", async () => {
  const folds = `<linearGradient id="folds" x2="0.12" spreadMethod="reflect">
    <stop stop-color="#aaa"/><stop offset="1" stop-color="#555"/></linearGradient>`;
  const { cloth, sticker } = await pressed(
    `${folds + body("url(#folds)")}<path d="M50 300h200v16H50z" opacity="0.4"/>`,
  );
  const depth = (of, x, y) => Math.log(lightAt(of, 146, 260) / lightAt(of, x, y));
  expect(depth(cloth, 170, 260)).toBeLessThan(0.6 * depth(sticker, 170, 260));
  expect(depth(cloth, 146, 308)).toBeGreaterThan(0.8 * depth(sticker, 146, 308));
});

it("zips up a hoodie that lay open to the chest", async () => {
  const inside = '<path d="M132 100h36L150 195z" fill="#fff"/>';
  const { anatomy } = await pressed(body("#226"), { inside, neckStyle: "hood" });
  expect(sampleMask(anatomy.insideMask, 150, 160)).toBeLessThan(0.1);
});

it("leaves a deep scoop as wide as it lay", async () => {
  const { anatomy } = await pressed(body("#226"), {
    inside: '<ellipse cx="150" cy="100" rx="40" ry="130" fill="#fff"/>',
  });
  expect(sampleMask(anatomy.insideMask, 130, 190)).toBe(1);
});

it("leaves an empty sticker empty", async () => {
  const { cloth, sleeves } = await pressed("", { category: "outer", colour: "black" });
  expect(alphaOf(cloth).data.some(Boolean)).toBe(false);
  expect(sleeves).toBeNull();
});

it("covers the lining of a back that hangs below the front, and keeps a trim of the same colour", async () => {
  const [lined, trimmed] = await Promise.all(
    ["M90 382h120v18H90z", "M50 382h200v18H50z"].map((path) =>
      pressed(`${body("#226")}<path d="${path}" fill="#fff"/>`),
    ),
  );
  expect(lightAt(lined.cloth, 150, 392)).toBeLessThan(60);
  expect(lightAt(trimmed.cloth, 150, 392)).toBeGreaterThan(230);
});

it("leaves a line where it closes a cardigan", async () => {
  const { cloth } = await pressed(body("#9ab"), { inside: '<path d="M140 100h20v300h-20z" fill="#fff"/>' });
  expect(lightAt(cloth, 150, 300)).toBeLessThan(0.7 * lightAt(cloth, 130, 300));
});
