import sharp from "sharp";
import { expect, it } from "vitest";
import { alphaOf, luminanceOf, maskFrom, sampleMask } from "../../image/mask";
import { colourAt, luminanceAt, toRaster } from "../../image/raster";
import { findRegions } from "../../image/regions";
import { press } from "./press";

const draw = (shapes) => toRaster(sharp(Buffer.from(`<svg width="300" height="400">${shapes}</svg>`)));
const span = (half, y) => ({ left: { x: 150 - half, y }, right: { x: 150 + half, y } });
const body = (fill) => `<path d="M50 120L110 100H190L250 120V400H50z" fill="${fill}"/>`;

const pressed = async (
  shapes,
  {
    sleeve = "",
    rungs = null,
    inside = "",
    neckStyle = "round",
    isPatterned = shapes.includes("<pattern"),
    ...facts
  } = {},
) => {
  const anatomy = {
    shape: "upper",
    isPatterned,
    neckStyle,
    neck: span(40, 100),
    throat: { x: 150, y: 110 },
    sleeves: { left: rungs, right: null },
    shoulder: span(100, 120),
    armpit: span(100, 200),
    hem: span(100, 400),
    sleeveMask: alphaOf(await draw(sleeve)),
    insideMask: alphaOf(await draw(inside)),
  };
  const sticker = await draw(shapes + inside + sleeve);
  const result = await press(sticker, anatomy, { category: "top", kind: "tShirt", colour: "blue", ...facts });
  return {
    ...result,
    sticker,
    cloth: await toRaster(sharp(result.cloth)),
    sleeve: rungs && (await toRaster(sharp(result.sleeves.right))),
  };
};
const rungsBetween = (...ends) =>
  ends.map(([outerX, outerY, innerX, innerY]) => ({
    outer: { x: outerX, y: outerY },
    inner: { x: innerX, y: innerY },
  }));
const lightAt = (raster, x, y) => luminanceAt(raster, { x, y });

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

it("leaves the fading of denim", async () => {
  const fading =
    '<filter id="soft" x="-1" width="3"><feGaussianBlur stdDeviation="10"/></filter><ellipse cx="150" cy="280" rx="25" ry="70" fill="#57a" filter="url(#soft)"/>';
  const { cloth, sticker } = await pressed(body("#3f5a85") + fading, { kind: "denimJacket" });
  const fade = (of) => lightAt(of, 150, 280) - lightAt(of, 80, 280);
  expect(fade(cloth)).toBeGreaterThan(0.85 * fade(sticker));
});

it.each([
  ["black", "#3c3c3c", 36],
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

it("keeps the mint of a pink tie-dye", async () => {
  const { cloth } = await pressed(`${body("#e8b8b4")}<circle cx="150" cy="260" r="45" fill="#b8d8cc"/>`, {
    colour: "pink",
  });
  const [red, green] = colourAt(cloth, { x: 150, y: 260 });
  expect(green - red).toBeGreaterThan(26);
});

it("recovers the stripe under a folded sleeve, and keeps the sleeve for the arm", async () => {
  const { cloth, sleeve, anatomy } = await pressed(`${body("#00c")}<path d="M50 270h200v30H50z" fill="#fff"/>`, {
    sleeve: '<path d="M20 130h40L135 330H85z" fill="#c00"/>',
    rungs: rungsBetween([20, 130, 60, 130], [85, 330, 135, 330]),
  });
  expect(lightAt(cloth, 100, 285)).toBeGreaterThan(230);
  expect(colourAt(cloth, { x: 105, y: 320 })[0]).toBeLessThan(20);
  expect(sampleMask(anatomy.sleeveMask, 100, 285)).toBe(0);
  expect(colourAt(sleeve, { x: 30, y: 120 })[0]).toBeGreaterThan(180);
});

it("closes the gaping front of a top, and moves an outer's to the middle", async () => {
  const inside = '<path d="M155 100h30v300h-30z" fill="#fff"/>';
  const [top, outer] = await Promise.all(
    ["top", "outer"].map((category) => pressed(body("#00c"), { inside, category })),
  );
  for (let x = 60; x < 240; x++) expect(lightAt(top.cloth, x, 300)).toBeLessThan(60);
  expect([125, 140, 160, 175].map((x) => Math.round(sampleMask(outer.anatomy.insideMask, x, 300)))).toEqual([
    0, 1, 1, 0,
  ]);
  expect(lightAt(outer.cloth, 140, 300)).toBeGreaterThan(230);
});

const limpSleeve = (fill) => ({
  sleeve: `<path d="M32 120h16v250h-16z" fill="${fill}"/>`,
  rungs: rungsBetween([32, 120, 48, 120], [32, 370, 48, 370]),
});

it("gives a sleeve that hung limp the body's stripes, and fewer of them at the wrist", async () => {
  const stripes = `<pattern id="stripes" width="8" height="8" patternUnits="userSpaceOnUse">
    <rect width="8" height="8" fill="#eee"/><rect width="4" height="8" fill="#226"/></pattern>`;
  const { sleeve } = await pressed(stripes + body("url(#stripes)"), limpSleeve("url(#stripes)"));
  const [atTop, atWrist] = [20, 300].map((y) => {
    const isLight = Array.from({ length: sleeve.width }, (_, x) => lightAt(sleeve, x, y) > 128);
    return isLight.filter((light, x) => x > 0 && light !== isLight[x - 1]).length;
  });
  expect(sleeve.width / atTop).toSatisfy((width) => width > 4 && width < 5.2);
  expect(atWrist).toBeLessThan(0.75 * atTop);
});

it("copies no lettering or buttons from the body to a sleeve", async () => {
  const buttons = [85, 215]
    .flatMap((x) => [230, 340].map((y) => `<circle cx="${x}" cy="${y}" r="3" fill="#fff"/>`))
    .join("");
  const lettering = '<path d="M50 280h200" stroke="#fff" stroke-width="14" stroke-dasharray="4"/>';
  const { sleeve } = await pressed(body("#226") + lettering + buttons, limpSleeve("#226"));
  expect(255 * Math.max(...luminanceOf(sleeve).data)).toBeLessThan(60);
});

const dotted = (
  spacing,
  radius,
) => `<pattern id="dots" width="${spacing}" height="${spacing}" patternUnits="userSpaceOnUse">
  <rect width="${spacing}" height="${spacing}" fill="#eee"/><circle cx="4" cy="4" r="${radius}" fill="#226"/></pattern>`;

it("keeps a scattered print on a sleeve that is cut anew", async () => {
  const { sleeve } = await pressed(dotted(36, 2) + body("url(#dots)"), limpSleeve("url(#dots)"));
  const { regions } = findRegions(maskFrom(sleeve, (index) => Number(sleeve.data[index * 4] < 150)));
  expect(regions.length).toBeGreaterThan(6);
  expect(regions[regions.length >> 1].box.width).toBeLessThan(9);
});

it("leaves plain sleeves plain on a printed body", async () => {
  const plain = limpSleeve("#bbb");
  const creased = { ...plain, sleeve: `${plain.sleeve}<path d="M32 290h16v16h-16z" fill="#666"/>` };
  const bands = '<path d="M150 200V400" stroke="#666" stroke-width="200" stroke-dasharray="4 5"/>';
  const { sleeve } = await pressed(body("#bbb") + bands, { ...creased, isPatterned: true });
  for (let y = 20; y < 150; y++) expect(lightAt(sleeve, 40, y)).toBeGreaterThan(150);
});

it("does not repeat the gloss of a jacket down a sleeve that is cut anew", async () => {
  const gloss = (x) => `<path d="M${x} 200V370" stroke="#cb9" stroke-width="8" stroke-dasharray="25 12"/>`;
  const own = limpSleeve("#742");
  const { sleeve } = await pressed(body("#742") + [70, 90, 110, 190, 210, 230].map(gloss).join(""), {
    ...own,
    sleeve: own.sleeve + gloss(40),
  });
  expect(255 * Math.max(...luminanceOf(sleeve).data.slice(0, 200 * sleeve.width))).toBeLessThan(140);
});

it("does not repeat the band of a sleeve that the photo cut short", async () => {
  const { sleeve } = await pressed(body("#a22"), {
    sleeve: '<path d="M0 120h48v90H0z" fill="#226"/><path d="M0 135h48v25H0z" fill="#eee"/>',
    rungs: rungsBetween([0, 120, 48, 120], [0, 210, 48, 210]),
  });
  expect(lightAt(sleeve, 40, 60)).toBeGreaterThan(200);
  for (let y = 110; y < sleeve.height; y++) expect(lightAt(sleeve, 40, y)).toBeLessThan(70);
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
