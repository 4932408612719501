import { readFile } from "node:fs/promises";
import { CATEGORY_OF_KIND, isClothing, KINDS, KINDS_BY_CATEGORY } from "@penderie/core";
import sharp from "sharp";
import { beforeAll, describe, expect, it } from "vitest";
import { cutOut } from "../../cutout/cutOut";
import { between, bothSides, distance, DOWN, SIDES } from "../../geometry/point";
import { middleOf } from "../../geometry/strip";
import { firm, where, without } from "../../image/area";
import { alphaOf, areaOf, boundsOf, isInside, maskFrom } from "../../image/mask";
import { colourAt } from "../../image/raster";
import { MODELS_DIR } from "../../models/download";
import { loadModels } from "../../models/runtime";
import { analyseGarment, unpackGarment } from "../analyseGarment";
import { analyseBody } from "../body/analyseBody";
import { unpackBody } from "../body/body";
import { mergeLayers, opacityAt } from "../draw/layer";
import { plain } from "../draw/solid";
import { closeHand } from "./hands/closeHand";
import { putOnExtras } from "./putOnExtras";

const PAIR = [200, 260, '<ellipse cx="48" cy="130" rx="48" ry="130"/><ellipse cx="152" cy="130" rx="48" ry="130"/>'];
const DOME = [200, 200, '<ellipse cx="100" cy="200" rx="100" ry="200"/>'];
const CAP = [200, 290, '<rect width="200" height="290" rx="90"/>'];
const SIDE_ON_CAP = [
  280,
  150,
  '<path d="M0 140C0 -40 200 -30 200 90z"/><path d="M110 112L200 88L280 125L235 150z" fill="blue"/>',
];
const BUCKET = [300, 190, '<path d="M70 0h160L300 175Q150 205 0 175z"/>'];
const BRIMMED = [
  300,
  140,
  '<rect x="70" width="160" height="120" rx="30"/><ellipse cx="150" cy="115" rx="150" ry="25"/>',
];
const TOTE = [
  200,
  260,
  '<circle cx="100" cy="60" r="55" fill="none" stroke="red" stroke-width="10"/><rect y="90" width="200" height="170"/>',
];
const glasses = (lens) => [
  300,
  110,
  `<path d="M5 5h135v100h-135zM160 5h135v100h-135z" fill="${lens}" stroke="black" stroke-width="10"/>`,
];

const sample = (name) => readFile(new URL(`../../../../dev/samples/${name}.jpg`, import.meta.url));

let models, scene;
beforeAll(async () => {
  models = await loadModels({ modelsDir: MODELS_DIR, threads: 1 });
  const body = unpackBody(await analyseBody(models, await sample("mannequin")));
  scene = { ...body, photo: body.emptyView, zoom: 1, softness: 1.4 };
});

const extra = async (kind, [width, height, shapes], view = "front", id = kind) => ({
  id,
  view,
  facts: { kind, category: CATEGORY_OF_KIND[kind] },
  sticker: await sharp(Buffer.from(`<svg width="${width}" height="${height}" fill="red">${shapes}</svg>`))
    .png()
    .toBuffer(),
});
const wear = async (...extras) => putOnExtras(await Promise.all(extras), [], scene);
const coverAt = ({ placed }, point) =>
  Math.max(...placed.map(({ depth, layer }) => (depth === "behind" ? 0 : opacityAt(layer, point))));

const pictureOf = ({ placed }) => mergeLayers(placed.map(({ layer }) => layer));
const pixelsOf = (look, isWanted) => {
  const picture = pictureOf(look);
  return maskFrom(picture, (at, x, y) =>
    Number(picture.data[at * 4 + 3] > 200 && isWanted(colourAt(picture, { x, y }))),
  );
};
const inCentimetres = (pixels) => (50 * pixels) / scene.figure.unit;
/** A garment that covers the whole picture. */
const garment = (category) => ({
  category,
  outline: scene.figure.outline,
  front: [
    {
      texture: plain([0, 0, 0]),
      source: () => ({ x: 1, y: 1 }),
      target: (u, v) => ({ x: u * scene.photo.width, y: v * scene.photo.height }),
    },
  ],
});

describe("shoes", () => {
  const isBlue = ([red, , blue]) => blue > 2 * red;
  const isRed = ([red, green]) => red > 4 * green;
  /** One red shoe with its toe down, whose lining is blue between these rows of its sketch. */
  const lined = async (kind, rows, view = "above", heading = DOWN) => {
    const square = { width: 172, height: 172 };
    const outline = maskFrom(square, (_, x, y) => Number(Math.hypot((x - 86) / 30, (y - 86) / 80) < 1));
    const lining = maskFrom(square, (_, x, y) =>
      Number(Math.abs(x - 86) < 22 && rows.some(([from, to]) => y > from + 3 && y < to + 9)),
    );
    const blue = rows.map(([from, to]) => `<path d="M18 ${from}h24V${to}H18z" fill="blue"/>`).join("");
    const sticker = await extra(kind, [60, 160, `<ellipse cx="30" cy="80" rx="30" ry="80"/>${blue}`], view);
    return { ...sticker, shoes: [{ outline, lining, heading }] };
  };

  it("are found in their photo, go on both feet and replace the old ones", async () => {
    const { picture, facts } = await cutOut(models, { photo: await sample("garments/brown-loafers"), attempt: 0 });
    const analysis = unpackGarment(await analyseGarment(models, { sticker: picture.bytes, facts }));
    expect(analysis.shoes.map(({ heading }) => heading.y > 0.95)).toEqual([true, true]);
    const look = await wear({ id: "loafers", facts, sticker: picture.bytes, ...analysis });
    const { ankle, toe } = scene.figure.pose;
    for (const side of SIDES) expect(coverAt(look, between(ankle[side], toe[side], 0.7))).toBe(1);
    expect(areaOf(look.hides.reduce(without, firm(scene.parts.shoes)))).toBeLessThan(1);
  });

  it("have the foot where their lining is, so a clog stays closed and a slide open", async () => {
    const [clog, slide] = await Promise.all(
      [
        [[20, 70]],
        [
          [20, 70],
          [115, 140],
        ],
      ].map((rows) => wear(lined("sandals", rows))),
    );
    expect(areaOf(pixelsOf(slide, isRed))).toBeLessThan(0.85 * areaOf(pixelsOf(clog, isRed)));
    for (const look of [clog, slide]) expect(areaOf(pixelsOf(look, isBlue))).toBe(0);
  });

  it.each(KINDS_BY_CATEGORY.shoes)("filed as %s are no wider than a foot", async (kind) => {
    const { placed } = await wear(lined(kind, [[10, 50]]));
    expect(inCentimetres(boundsOf(placed.at(-1).layer).width)).toBeLessThan(12.5);
  });

  it("are worn from three quarters above, but from the side are set beside the figure", async () => {
    const [slanted, across] = [0.6, 1.4].map((angle) => ({ x: Math.sin(angle), y: Math.cos(angle) }));
    expect((await wear(lined("trainers", [[10, 50]], "side", slanted))).besideIds).toEqual([]);
    for (const shoe of [lined("boots", [[10, 50]], "side", across), lined("boots", [], "side")])
      expect(await wear(shoe)).toMatchObject({ besideIds: ["boots"], hides: [] });
  });

  it.each([[["left"]], [SIDES]])("are made up where a long hem hid %j", async (hidden) => {
    const { ankle, toe } = scene.figure.pose;
    const inSight = (x, y) =>
      Number(y < scene.figure.levels.knee || !hidden.includes(x < middleOf(ankle).x ? "left" : "right"));
    const parts = { ...scene.parts, shoes: where(scene.parts.shoes, inSight), skin: where(scene.parts.skin, inSight) };
    const look = await putOnExtras([], [garment("dress")], { ...scene, parts });
    for (const side of SIDES) expect(coverAt(look, between(ankle[side], toe[side])) > 0.9).toBe(hidden.includes(side));
    expect((await putOnExtras([], [garment("dress")], scene)).placed).toEqual([]);
  });

  /** With the person's own shoes showing from so many units below each ankle. */
  const withShoesFrom = async (depths) => {
    const { pose, unit } = scene.figure;
    const hems = bothSides((side) => pose.ankle[side].y + depths[side] * unit);
    const shoes = where(scene.parts.whole, (x, y) => Number(y > hems[x < middleOf(pose.ankle).x ? "left" : "right"]));
    const parts = { ...scene.parts, shoes, skin: where(scene.parts.skin, () => 0) };
    return { hems, look: await putOnExtras([], [garment("dress")], { ...scene, parts }) };
  };

  it("of the person's own close round both legs at one height, where a hem hid more of one", async () => {
    const { look, hems } = await withShoesFrom({ left: 0.03, right: 0.1 });
    const { x } = scene.figure.legs.right.axis.at(-1);
    expect(coverAt(look, { x, y: (hems.left + hems.right) / 2 })).toBe(1);
    expect(coverAt(look, { x, y: hems.left - 0.08 * scene.figure.unit })).toBeLessThan(0.3);
  });

  it("of the person's own lose the tights that made one boot look taller", async () => {
    const { look, hems } = await withShoesFrom({ left: -0.1, right: -0.22 });
    const { x } = scene.figure.legs.right.axis.at(-1);
    expect([hems.right + 3, hems.left + 3].map((y) => isInside(look.hides[0])(x, y))).toEqual([true, false]);
  });
});

it.each([
  ["beanie", DOME],
  ["cap", CAP],
  ["cap", SIDE_ON_CAP],
  ["hat", BRIMMED],
  ["hat", BUCKET],
])("a %s covers the top of the head but not the eyes", async (kind, shape) => {
  const look = await wear(extra(kind, shape));
  const { eye, mouth } = scene.figure.pose;
  expect(coverAt(look, between(middleOf(mouth), middleOf(eye), 2.2))).toBe(1);
  for (const side of SIDES) expect(coverAt(look, eye[side])).toBe(0);
});

it("a cap photographed from the side is worn with its visor to the front", async () => {
  const look = await wear(extra("cap", SIDE_ON_CAP, "side"));
  const [crown, visor] = [0, 2].map((channel) =>
    boundsOf(pixelsOf(look, (rgb) => rgb[channel] > 2 * rgb[2 - channel])),
  );
  expect(Math.abs(inCentimetres(visor.left + visor.width / 2 - crown.left - crown.width / 2))).toBeLessThan(2);
  expect(inCentimetres(visor.top - crown.top)).toBeGreaterThan(6);
});

it("a bobble stays as wide as it is in its photo", async () => {
  const shape = [
    200,
    250,
    '<ellipse cx="100" cy="250" rx="100" ry="180"/><circle cx="100" cy="40" r="40" fill="blue"/>',
  ];
  const look = await wear(extra("beanie", shape));
  const [knit, bobble] = [0, 2].map((channel) =>
    boundsOf(pixelsOf(look, (rgb) => rgb[channel] > 2 * rgb[2 - channel])),
  );
  expect(bobble.width / knit.width).toBeCloseTo(0.4, 1);
});

it("a round hat from above is worn as a beret, which is wider and lower than a beanie", async () => {
  const disc = [200, 200, '<circle cx="100" cy="100" r="100"/>'];
  const looks = await Promise.all([wear(extra("beanie", disc, "above")), wear(extra("beanie", DOME))]);
  const [beret, beanie] = looks.map(({ placed }) => boundsOf(placed.at(-1).layer));
  expect(beret.width / beret.height).toBeGreaterThan((1.2 * beanie.width) / beanie.height);
});

it("a bucket hat's brim slopes down, where a stiff one stands out", async () => {
  const [soft, stiff] = await Promise.all([BUCKET, BRIMMED].map((shape) => wear(extra("hat", shape))));
  const [sloping, level] = [soft, stiff].map(({ placed }) => boundsOf(alphaOf(placed.at(-1).layer)));
  expect(inCentimetres(sloping.top + sloping.height - level.top - level.height)).toBeGreaterThan(1);
  expect(sloping.width).toBeLessThan(level.width);
});

it("dark lenses hide the eyes and clear ones show them", async () => {
  const [dark, clear] = await Promise.all(["#222", "#eee"].map((lens) => wear(extra("glasses", glasses(lens)))));
  for (const side of SIDES) {
    expect(coverAt(dark, scene.figure.pose.eye[side])).toBe(1);
    expect(coverAt(clear, scene.figure.pose.eye[side])).toBeCloseTo(0.1, 1);
  }
});

it("glasses that lie tilted with their arms open are worn level and without them", async () => {
  const arms = '<path d="M10 10L90 -150M290 10L370 -150" stroke="black" stroke-width="10"/>';
  const look = await wear(
    extra("glasses", [440, 340, `<g transform="translate(30 150) rotate(15)">${arms}${glasses("#222")[2]}</g>`]),
  );
  for (const side of SIDES) expect(coverAt(look, scene.figure.pose.eye[side])).toBe(1);
  expect(inCentimetres(boundsOf(pictureOf(look)).height)).toBeLessThan(8);
});

it("new glasses cover the person's own larger ones", async () => {
  const { pose, unit } = scene.figure;
  const own = maskFrom(scene.photo, (_, x, y) =>
    Number(SIDES.some((side) => distance({ x, y }, pose.eye[side]) < 0.1 * unit)),
  );
  const pair = await extra("glasses", glasses("#222"));
  const oldRim = { x: pose.eye.left.x, y: pose.eye.left.y + 0.09 * unit };
  expect(coverAt(await putOnExtras([pair], [], { ...scene, parts: { ...scene.parts, glasses: own } }), oldRim)).toBe(1);
  expect(coverAt(await wear(pair), oldRim)).toBe(0);
});

describe("a belt", () => {
  const STRIPES = ["red", "blue", "red"];
  const nearSide = (colour, at) =>
    `<path d="M0 ${50 + 16 * at}a100 50 0 0 0 200 0v16a100 50 0 0 1 -200 0z" fill="${colour}" stroke="${colour}"/>`;
  const lining = '<path d="M0 50a100 50 0 0 1 200 0a100 50 0 0 1 -200 0" fill="#0f0"/>';
  const slanting = (colour, at) => `<path d="M20 20L580 300" stroke="${colour}" stroke-width="${45 - 30 * at}"/>`;

  it.each([
    ["coiled at an angle", [200, 148, lining + STRIPES.map(nearSide).join("")]],
    ["laid out at a slant", [600, 320, STRIPES.slice(0, 2).map(slanting).join("")]],
  ])("%s is worn as one even strap, with its stripe and without its lining", async (_, shape) => {
    const look = await wear(extra("belt", shape));
    const strap = boundsOf(pixelsOf(look, ([red, green]) => red > 2 * green));
    expect(inCentimetres(strap.width)).toBeGreaterThan(20);
    expect(inCentimetres(strap.height)).toBeLessThan(6);
    expect(boundsOf(pixelsOf(look, ([red, , blue]) => blue > 2 * red)).width).toBeGreaterThan(0.9 * strap.width);
    expect(areaOf(pixelsOf(look, ([red, green, blue]) => green > red + blue))).toBe(0);
  });

  it("is set beside the figure rather than worn white, when only a pale edge of it can be read", async () => {
    const coil =
      '<circle cx="100" cy="80" r="80"/><path d="M8 100a92 88 0 0 0 184 0" fill="none" stroke="white" stroke-width="16"/>';
    expect((await wear(extra("belt", [200, 196, coil]))).besideIds).toEqual(["belt"]);
  });

  it("has its own buckle in the middle, wherever that lay", async () => {
    const shape = [600, 40, '<rect width="600" height="40"/><rect x="540" width="60" height="40" fill="#0f0"/>'];
    const look = await wear(extra("belt", shape));
    const buckle = boundsOf(pixelsOf(look, ([red, green]) => green > 2 * red));
    expect(inCentimetres(buckle.width)).toBeLessThan(8);
    expect(Math.abs(inCentimetres(buckle.left + buckle.width / 2 - pictureOf(look).width / 2))).toBeLessThan(2);
  });
});

it("over a closed outer a belt is worn outside, and a tie is set beside the figure with no tip to retake it", async () => {
  const [belt, tie] = await Promise.all(
    ["belt", "tie"].map(async (kind) => putOnExtras([await extra(kind, CAP)], [garment("outer")], scene)),
  );
  expect(belt.placed.map(({ depth }) => depth)).toEqual(["outer", "outer"]);
  expect(tie).toMatchObject({ placed: [{ depth: "head" }], besideIds: [] });
});

it("a loop scarf keeps the colours of both its inner and its outer coil", async () => {
  const ring = (radius, colour) =>
    `<circle cx="100" cy="100" r="${radius}" fill="none" stroke="${colour}" stroke-width="32"/>`;
  const look = await wear(extra("scarf", [200, 200, ring(84, "blue") + ring(54, "red")]));
  const [red, blue] = [0, 2].map((channel) => areaOf(pixelsOf(look, (rgb) => rgb[channel] > 2 * rgb[2 - channel])));
  expect(Math.min(red, blue)).toBeGreaterThan(0.3 * (red + blue));
});

it("a pendant photographed close up is worn at a pendant's size", async () => {
  const closeUp = [
    120,
    300,
    '<path d="M20 0L60 180L100 0" fill="none" stroke="grey" stroke-width="4"/><circle cx="60" cy="240" r="60"/>',
  ];
  const pendant = boundsOf(pixelsOf(await wear(extra("necklace", closeUp)), ([red, green]) => red > 3 * green));
  expect(inCentimetres(pendant.width)).toBeCloseTo(4, 0);
});

it.each([
  [
    "a bangle",
    [200, 80, '<ellipse cx="100" cy="40" rx="92" ry="28" fill="none" stroke="red" stroke-width="16"/>'],
    "wrist",
    1,
  ],
  ["earrings", [150, 200, '<path d="M25 0l25 200h-50zM125 0l25 200h-50z"/>'], "ear", 2],
])("%s, filed as a necklace, is not worn as one", async (_, shape, landmark, count) => {
  const { placed } = await wear(extra("necklace", shape));
  expect(placed).toHaveLength(count);
  for (const [at, { layer }] of placed.entries()) {
    const top = { x: layer.left + layer.width / 2, y: layer.top };
    expect(inCentimetres(distance(top, scene.figure.pose[landmark][SIDES[at]]))).toBeLessThan(7);
  }
});

it("fingers curl round a handle, and the hand above them stays as it is", () => {
  const size = { width: 10, height: Math.round(scene.figure.unit * 0.4) };
  const hand = { left: 0, top: 0, ...size, data: new Uint8ClampedArray(4 * size.width * size.height).fill(255) };
  const closed = closeHand(hand, { x: 5, y: size.height / 2 }, scene);
  expect(inCentimetres(boundsOf(closed).height)).toBeCloseTo(14, 0);
  expect(colourAt(closed, { x: 5, y: size.height / 2 - 1 })).toEqual([255, 255, 255]);
});

it("a backpack hangs from the hand on a loop, though its photo shows none", async () => {
  const { placed, grips } = await wear(extra("backpack", CAP));
  const [loop, pack] = placed.map(({ layer }) => layer);
  expect(inCentimetres(loop.top - grips[0].y)).toBeLessThan(2);
  expect(inCentimetres(pack.top - grips[0].y)).toBeGreaterThan(3);
  expect(loop.top + loop.height).toBeGreaterThan(pack.top);
});

it("each hand carries one bag, and a third is set beside the figure", async () => {
  const look = await wear(...["first", "second", "third"].map((id) => extra("bag", TOTE, "front", id)));
  const { pose, unit } = scene.figure;
  for (const { x, y } of Object.values(pose.knuckle)) expect(coverAt(look, { x, y: y + 0.5 * unit })).toBe(1);
  expect(look.grips.map(({ side }) => side).sort()).toEqual(SIDES);
  const two = await wear(...["first", "second"].map((id) => extra("bag", TOTE, "front", id)));
  expect(look.placed).toHaveLength(two.placed.length + 1);
});

it("a second hat and a second top are set beside the figure, with no tip to retake them", async () => {
  const look = await wear(extra("beanie", DOME), extra("hat", BRIMMED), extra("shirt", CAP));
  expect(look.placed).toHaveLength((await wear(extra("beanie", DOME))).placed.length + 2);
  expect(look.besideIds).toEqual([]);
});

const ODD_STICKERS = {
  "a speck": [2, 2, '<rect width="2" height="2"/>'],
  "a wide sliver": [900, 3, '<rect width="900" height="3"/>'],
  "a tall sliver": [3, 900, '<rect width="3" height="900"/>'],
  "a slanting line": [300, 300, '<path d="M0 0L300 300" stroke="red" stroke-width="12"/>'],
  "two far corners": [300, 300, '<path d="M0 0h40v40h-40zM260 260h40v40h-40z"/>'],
};

it.each(KINDS.filter((kind) => !isClothing(CATEGORY_OF_KIND[kind])))(
  "a sticker filed as %s shows, whatever its shape",
  async (kind) => {
    for (const [name, shape] of Object.entries(ODD_STICKERS)) {
      const { placed } = await wear(extra(kind, shape));
      expect.soft(Math.max(...placed.map(({ layer }) => areaOf(alphaOf(layer)))), name).toBeGreaterThan(20);
    }
  },
);
