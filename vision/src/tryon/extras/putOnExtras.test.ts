import { CATEGORY_OF_KIND, isClothing, KINDS } from "@penderie/core";
import { describe, expect, it } from "vitest";
import { distance, SIDES } from "../../geometry/point";
import { alphaOf, areaOf, boundsOf } from "../../image/mask";
import { colourAt } from "../../image/raster";
import { plain } from "../draw/solid";
import { closeHand } from "./hands/closeHand";
import {
  BRIMMED,
  CAP,
  coverAt,
  DOME,
  extra,
  inCentimetres,
  pictureOf,
  pixelsOf,
  redAndBlue,
  scene,
  wear,
} from "./mannequin.fixture";
import { putOnExtras } from "./putOnExtras";

const TOTE = [
  200,
  260,
  '<circle cx="100" cy="60" r="55" fill="none" stroke="red" stroke-width="10"/><rect y="90" width="200" height="170"/>',
];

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

  it("that is coiled and seen from above is worn in its own colour, not that of its pale edge", async () => {
    const coil =
      '<circle cx="100" cy="80" r="80"/><path d="M8 100a92 88 0 0 0 184 0" fill="none" stroke="white" stroke-width="16"/>';
    const look = await wear(extra("belt", [200, 196, coil]));
    expect(areaOf(redAndBlue(look)[0])).toBeGreaterThan(0.75 * areaOf(alphaOf(pictureOf(look))));
    expect(look.besideIds).toEqual([]);
  });

  it("that is coiled keeps one round buckle, though that stands out past the strap", async () => {
    const ring = `${lining}${["red", "red"].map(nearSide).join("")}<circle cx="90" cy="116" r="24" fill="blue"/>`;
    const [, buckle] = redAndBlue(await wear(extra("belt", [200, 140, ring])));
    const { width, height } = boundsOf(buckle);
    expect(Math.abs(width / height - 1)).toBeLessThan(0.2);
    expect(areaOf(buckle) / (width * height)).toBeLessThan(0.87);
  });

  it("whose end sticks out of its coil keeps the whole of the buckle there", async () => {
    const coil = '<path d="M70 20a65 20 0 0 1 130 0v40q0 40 -90 40H40V60H70z"/>';
    const frame = '<rect x="4" y="58" width="44" height="44" fill="none" stroke="blue" stroke-width="8"/>';
    const { width, height } = boundsOf(redAndBlue(await wear(extra("belt", [200, 106, coil + frame])))[1]);
    expect(Math.abs(width / height - 1)).toBeLessThan(0.2);
  });

  it("gets a whole buckle where only a scrap of its own lies on the strap", async () => {
    const shape = [600, 40, '<rect width="600" height="40"/><rect x="290" width="16" height="7" fill="white"/>'];
    const metal = boundsOf(pixelsOf(await wear(extra("belt", shape)), ([, green]) => green > 110));
    expect(inCentimetres(metal.height)).toBeGreaterThan(3.5);
  });

  it("that is slim in its photo is worn narrower", async () => {
    const looks = await Promise.all(
      [20, 45].map((width) => wear(extra("belt", [900, width, '<rect width="900" height="45"/>']))),
    );
    const [slim, usual] = looks.map((look) => areaOf(redAndBlue(look)[0]));
    expect(slim).toBeLessThan(0.85 * usual);
  });

  it("keeps a round buckle round, though it is wider than the strap", async () => {
    const shape = [900, 70, '<rect y="17" width="850" height="36"/><circle cx="865" cy="35" r="35" fill="blue"/>'];
    const [, buckle] = redAndBlue(await wear(extra("belt", shape)));
    const { width, height } = boundsOf(buckle);
    expect(Math.abs(width / height - 1)).toBeLessThan(0.2);
    expect(areaOf(buckle) / (width * height)).toBeLessThan(0.87);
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
  const [red, blue] = redAndBlue(look).map((pixels) => areaOf(pixels));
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

it("a pendant that lies aslant with its chain hangs upright at its full size", async () => {
  const chain = '<path d="M300 0L70 230" stroke="grey" stroke-width="4"/>';
  const look = await wear(
    extra("necklace", [300, 300, `${chain}<path d="M80 220L12 288" stroke="red" stroke-width="30"/>`]),
  );
  const { width, height } = boundsOf(redAndBlue(look)[0]);
  expect(inCentimetres(height)).toBeGreaterThan(3.5);
  expect(width).toBeLessThan(0.7 * height);
});

it("a pendant that lies aslant is worn though a crumb was cut out below it", async () => {
  const chain = '<path d="M300 0L20 200" stroke="grey" stroke-width="4"/>';
  const shapes = `${chain}<circle cx="20" cy="220" r="20"/><rect x="16" y="297" width="8" height="3"/>`;
  const { width } = boundsOf(redAndBlue(await wear(extra("necklace", [300, 300, shapes])))[0]);
  expect(inCentimetres(width)).toBeGreaterThan(1.5);
});

it("a pendant photographed without a chain gets one, and beads stay beads", async () => {
  const drop = [100, 240, '<path d="M50 0L90 60L50 120L10 60z"/><circle cx="50" cy="180" r="50"/>'];
  const beads = [150, 300, '<path d="M6 0C6 390 144 390 144 0" fill="none" stroke="red" stroke-width="12"/>'];
  const looks = await Promise.all([drop, beads].map((shape) => wear(extra("necklace", shape))));
  const [pendant, string] = looks.map((look) => inCentimetres(boundsOf(pictureOf(look)).height));
  expect(pendant).toBeLessThan(21);
  expect(string).toBeGreaterThan(25);
});

it("an open pendant is worn whole, though its sides are as thin as its chain", async () => {
  const chain = '<path d="M20 0L100 190L180 0" fill="none" stroke="grey" stroke-width="3"/>';
  const hoop = '<circle cx="100" cy="243" r="52" fill="none" stroke="grey" stroke-width="5"/>';
  const look = await wear(extra("necklace", [200, 300, `${chain}${hoop}<circle cx="100" cy="275" r="24"/>`]));
  expect(inCentimetres(boundsOf(redAndBlue(look)[0]).width)).toBeLessThan(2);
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

it("a backpack hangs behind one shoulder, shows past it, and has its strap in front", async () => {
  const { placed, grips } = await wear(extra("backpack", CAP));
  const [pack, strap] = placed.map(({ layer }) => layer);
  const { left, right } = scene.figure.shoulderTip;
  expect([placed.map(({ depth }) => depth), grips]).toEqual([["behind", "outer", "arms"], []]);
  expect(inCentimetres(Math.max(left.x - pack.left, pack.left + pack.width - right.x))).toBeGreaterThan(12);
  expect(strap.left > left.x - strap.width && strap.left < right.x).toBe(true);
});

it.each([
  [
    "left",
    '<rect width="150" height="290"/><path d="M150 20L195 140L150 270" fill="none" stroke="red" stroke-width="9"/>',
  ],
  [
    "right",
    '<rect x="50" width="150" height="290"/><path d="M50 20L5 140L50 270" fill="none" stroke="red" stroke-width="9"/>',
  ],
])("a backpack that faces %s in its photo hangs on that side, with its straps hidden", async (side, shape) => {
  const [{ layer }] = (await wear(extra("backpack", [200, 290, shape]))).placed;
  expect(layer.left + layer.width / 2 < scene.figure.pose.nose.x ? "left" : "right").toBe(side);
});

it.each([
  ["a tube stays round the neck", '<path d="M40 0h120L200 200H0z"/>', 8, 22],
  [
    "one with splayed ends hangs at its full length",
    '<path d="M100 0a35 35 0 0 1 15 70L200 200H0L85 70A35 35 0 0 1 100 0"/>',
    50,
    68,
  ],
  ["a folded one hangs down the chest", '<rect width="200" height="200"/>', 50, 65],
])("of scarves, %s", async (_, shape, shortest, longest) => {
  const length = inCentimetres(boundsOf(pictureOf(await wear(extra("scarf", [200, 200, shape])))).height);
  expect(length).toBeGreaterThan(shortest);
  expect(length).toBeLessThan(longest);
});

it("a bag that narrows toward its top but has no handles is slung, not held", async () => {
  const look = await wear(extra("bag", [200, 160, '<path d="M55 0h90L200 160H0z"/>']));
  expect(look).toMatchObject({ grips: [], besideIds: [] });
});

it("a long bag with short handles is carried at a holdall's size", async () => {
  const handle = '<circle cx="150" cy="50" r="44" fill="none" stroke="red" stroke-width="10"/>';
  const look = await wear(extra("bag", [300, 210, `${handle}<rect y="50" width="300" height="160"/>`]));
  expect(inCentimetres(boundsOf(pictureOf(look)).width)).toBeGreaterThan(42);
});

it("a clear bag of which only the piping was cut out is no larger than a holdall", async () => {
  const piping = '<rect x="3" y="3" width="294" height="294" fill="none" stroke="red" stroke-width="6"/>';
  const look = await wear(extra("bag", [300, 300, piping]));
  expect(inCentimetres(boundsOf(look.placed.at(-1).layer).width)).toBeLessThan(45);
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

it("a sheer hat of which only one edge is solid is set beside the figure", async () => {
  const veil = '<rect width="300" height="200" opacity="0.1"/><rect y="198" width="300" height="2"/>';
  expect((await wear(extra("hat", [300, 200, veil]))).besideIds).toEqual(["hat"]);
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
