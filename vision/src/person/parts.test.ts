import { describe, expect, test } from "vitest";
import { smoothStep } from "../geometry/scalar";
import { areaOf, cropMask, maskFrom } from "../image/mask";
import { createRaster } from "../image/raster";
import { dropStrangers } from "./dropStrangers";
import { PARTS } from "./person";
import { redrawArms } from "./revisitHand";
import { weighIn } from "./revisitHead";
import { settleOutfit } from "./settleOutfit";
import { trimByColour } from "./trimByColour";

const SIZE = { width: 100, height: 200 };

const partsFrom = (likelihoodsAt) =>
  Object.fromEntries(PARTS.map((part) => [part, maskFrom(SIZE, (_, x, y) => likelihoodsAt(x, y)[part] ?? 0)]));
const shares = (parts) =>
  Object.fromEntries(
    PARTS.map((part) => [part, Math.round((100 * areaOf(parts[part])) / parts[part].data.length)]).filter(
      ([, percent]) => percent > 0,
    ),
  );

describe("settleOutfit", () => {
  const settled = (likelihoodsAt, view = createRaster(SIZE)) => {
    const parts = partsFrom(likelihoodsAt);
    settleOutfit(parts, view);
    return shares(parts);
  };

  test("keeps a dress whole though its bodice looks a little more like a top", () => {
    expect(settled((_, y) => (y < 60 ? { top: 0.6, dress: 0.4 } : { dress: 0.8, bottom: 0.2 }))).toEqual({
      dress: 100,
    });
  });

  test("gives a doubtful hem to the skirt", () => {
    const likelihoodsAt = (_, y) =>
      y < 100 ? { top: 0.95, dress: 0.05 } : y < 180 ? { bottom: 0.9, dress: 0.1 } : { bottom: 0.4, dress: 0.6 };
    expect(settled(likelihoodsAt)).toEqual({ top: 50, bottom: 50 });
  });

  test("moves a blurred waistline to where the colour changes", () => {
    const whiteOverBlack = createRaster(SIZE);
    whiteOverBlack.data.fill(255, 0, 0.45 * whiteOverBlack.data.length);
    const likelihoodsAt = (_, y) => ({ top: smoothStep(130, 70, y), bottom: smoothStep(70, 130, y) });
    expect(settled(likelihoodsAt, whiteOverBlack)).toEqual({ top: 45, bottom: 55 });
  });

  test("keeps the strip of a top that shows under an open coat", () => {
    const likelihoodsAt = (x, y) =>
      y >= 140 ? { bottom: 1 } : x >= 45 && x < 55 ? { top: 0.95, outer: 0.05 } : { outer: 1 };
    expect(settled(likelihoodsAt)).toEqual({ top: 7, outer: 63, bottom: 30 });
  });
});

test("dropStrangers clears a bystander, and keeps a bag that the silhouette leaves out", () => {
  const parts = partsFrom((x) =>
    x < 40 ? { dress: 1 } : x < 60 ? { bag: 1 } : x < 80 ? { background: 1 } : { outer: 1 },
  );
  dropStrangers(
    parts,
    maskFrom(SIZE, (_, x) => Number(x < 40)),
  );
  expect(shares(parts)).toEqual({ background: 40, dress: 40, bag: 20 });
});

test("dropStrangers keeps a bag whose handle was barely read", () => {
  const parts = partsFrom((x, y) =>
    x < 40 ? { dress: 1 } : x >= 70 ? { bag: 1 } : y < 4 ? { bag: 0.1, background: 0.9 } : { background: 1 },
  );
  dropStrangers(
    parts,
    maskFrom(SIZE, (_, x) => Number(x < 40)),
  );
  expect(shares(parts).bag).toBe(30);
});

describe("weighIn", () => {
  const weighed = (first, close, allowedAt = () => 1) => {
    const parts = partsFrom(() => first);
    weighIn(
      parts,
      partsFrom(() => close),
      maskFrom(SIZE, allowedAt),
    );
    return shares(parts);
  };

  test("finds a roll neck in what the whole figure showed as hair", () => {
    expect(weighed({ hair: 0.999, top: 0.001 }, { hair: 0.2, top: 0.8 }).top).toBeGreaterThan(70);
  });

  test("is slower to find hair in what the whole figure showed as cloth", () => {
    expect(weighed({ top: 0.999, hair: 0.001 }, { top: 0.2, hair: 0.8 }).top).toBeGreaterThan(60);
  });

  test.each(["dress", "bag", "head", "background"])("does not turn the %s into a top", (part) => {
    expect(weighed({ [part]: 0.999, top: 0.001 }, { top: 1 })).toEqual({ [part]: 100 });
  });

  test("changes only what it is allowed to", () => {
    expect(weighed({ skin: 0.999, top: 0.001 }, { top: 1 }, (_, x) => Number(x < 30))).toEqual({ skin: 70, top: 30 });
  });
});

test("redrawArms gives the gap between two fingers to the cloth that they lie on", () => {
  const window = { left: 10, top: 20, width: 80, height: 160 };
  const parts = partsFrom((x, y) => (x >= 40 && x < 60 && y >= 50 && y < 150 ? { skin: 1 } : { dress: 1 }));
  const arms = maskFrom(SIZE, (index) => parts.skin.data[index]);
  const parted = maskFrom(SIZE, (index, x) => (x >= 46 && x < 54 ? 0 : arms.data[index]));
  redrawArms({ parts, arms }, window, cropMask(parted, window));
  expect(shares(parts)).toEqual({ skin: 6, dress: 94 });
  expect(arms.data).toEqual(parted.data);
});

test.each([
  ["takes a rim of white cloth off a hand", 255, 20],
  ["leaves a hand on cloth of its own colour alone", 135, 24],
])("trimByColour %s", (_, cloth, width) => {
  const band = (reach) => maskFrom(SIZE, (_index, x) => Number(Math.abs(x - 49.5) < reach));
  const view = createRaster(SIZE);
  band(10).data.forEach((isHand, index) => view.data.fill(isHand ? 130 : cloth, index * 4, index * 4 + 3));
  expect(areaOf(trimByColour(band(12), view)) / SIZE.height).toBeCloseTo(width, 1);
});
