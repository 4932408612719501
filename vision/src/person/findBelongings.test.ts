import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { expect, test } from "vitest";
import { wholeOf } from "../geometry/box";
import { without } from "../image/area";
import { alphaOf, createMask, isInside, reframeMask } from "../image/mask";
import { toRaster, toSharp } from "../image/raster";
import { MODELS_DIR } from "../models/download";
import { loadModels } from "../models/runtime";
import { findLeftovers } from "../tryon/body/background/leftovers";
import { findBelongings } from "./findBelongings";
import { armsOf, figureOf, parseParts } from "./parseParts";

const models = await loadModels({ modelsDir: MODELS_DIR, threads: 2 });
const room = await toRaster(
  sharp(fileURLToPath(new URL("../../../dev/samples/mannequin.jpg", import.meta.url))).resize(952, 1270),
);
const box = { left: 100, top: 20, width: 752, height: 1250 };
const { parts, armShare } = await parseParts(models, room, box, 600);
const figure = figureOf(parts);
const inFront = reframeMask(figure, box, wholeOf(room));

const NONE = createMask(room);
const FRAMED = {
  unit: 340,
  pose: {
    nose: { y: 165 },
    knuckle: { left: { x: 297, y: 695 }, right: { x: 655, y: 695 } },
    ankle: { left: { y: 1130 }, right: { y: 1130 } },
  },
  parts: {
    hair: NONE,
    arms: reframeMask(armsOf({ parts, armShare }), box, wholeOf(room)),
    head: NONE,
    shoes: NONE,
    bottom: NONE,
    dress: NONE,
  },
};

const drawing = (shapes) => toRaster(sharp(Buffer.from(`<svg width="952" height="1270">${shapes}</svg>`)));

/** Draws `shapes` behind the mannequin. The reading finds each pixel as likely to be hers as `doubted` is opaque there. */
const judged = async (shapes, doubted = "") => {
  const behind = await drawing(shapes);
  inFront.data.forEach((share, index) => (behind.data[index * 4 + 3] *= 1 - share));
  const photo = await toRaster(toSharp(room).composite([{ input: await toSharp(behind).png().toBuffer() }]));
  const background = without(
    parts.background,
    reframeMask(alphaOf(await drawing(doubted)), wholeOf(room), box, figure),
  );
  const found = await findBelongings(
    models,
    photo,
    { box, parts: { ...parts, background }, armShare },
    { silhouette: figure, square: box },
  );
  const [missed, strangers] = [found.missed, found.strangers].map((mask) =>
    reframeMask(mask, found.box, wholeOf(room)),
  );
  return {
    isMissed: isInside(
      await findLeftovers(photo, {
        ...FRAMED,
        parts: { ...FRAMED.parts, whole: reframeMask(figureOf({ background }), box, wholeOf(room)) },
        missed,
      }),
    ),
    isStranger: isInside(strangers),
  };
};

const block = (left, top, right, bottom, paint) =>
  `<rect x="${left}" y="${top}" width="${right - left}" height="${bottom - top}" ${paint}/>`;

test.each([
  ["a pale cigarette", block(665, 705, 705, 711, 'fill="#fff"'), "", [700, 708]],
  [
    "a strap's loop on from where the reading lost it",
    '<path d="M290 730 C230 960 350 960 305 735" fill="none" stroke="#222" stroke-width="8"/>',
    block(276, 735, 290, 785, 'opacity="0.1"'),
    [292, 903],
  ],
  [
    "all of an umbrella that was suspected in part",
    '<path d="M648 720 h14 l22 110 -26 170 -30 -170z" fill="#a22"/>',
    block(636, 780, 676, 850, 'opacity="0.1"'),
    [657, 950],
  ],
  [
    "all of a pale paper that was suspected in part",
    block(655, 690, 750, 790, 'fill="#f4f4fa"'),
    block(665, 700, 705, 745, 'opacity="0.03"'),
    [738, 778],
  ],
])("findBelongings takes %s", async (_, shapes, doubted, place) => {
  expect((await judged(shapes, doubted)).isMissed(...place)).toBe(true);
});

test.each([
  ["a dark door behind the person", block(560, 0, 952, 1020, 'fill="#433"'), [700, 720]],
  ["a rail that runs on behind a hand", block(0, 690, 952, 706, 'fill="#333"'), [220, 698]],
  ["a post that stands clear of them", block(730, 500, 750, 1020, 'fill="#333"'), [740, 720]],
])("findBelongings leaves %s", async (_, shapes, place) => {
  expect((await judged(shapes)).isMissed(...place)).toBe(false);
});

test("findBelongings gives back a poster that the reading half took for a coat", async () => {
  const { isStranger } = await judged(
    block(560, 150, 952, 620, 'fill="#354"'),
    block(600, 260, 760, 560, 'opacity="0.5"'),
  );
  expect([isStranger(720, 400), isStranger(600, 350)]).toEqual([true, false]);
});
