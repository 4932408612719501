import { describe, expect, it } from "vitest";
import { between, bothSides, outward, SIDES } from "../../../geometry/point";
import { middleOf } from "../../../geometry/strip";
import { firm, unionOf, where, without } from "../../../image/area";
import { plainRaster } from "../../../image/colour";
import { alphaOf, areaOf, boundsOf, isInside, maskFrom } from "../../../image/mask";
import { settleAnkles } from "../../body/legs/ankles";
import { toBytes } from "../../packing";
import { keepOwnShoes } from "../../wearer/legs/ownShoes";
import { coverAt, inCentimetres, redAndBlue, scene } from "../mannequin.fixture";
import { putOnExtras } from "../putOnExtras";
import { mendFootwear } from "./mend/footwear";
import { lacksFoot } from "./mend/lacksFoot";

const DRESS = { category: "dress", hem: scene.figure.levels.knee };

const mended = (changes) => ({ ...scene, ...changes, footwear: mendFootwear({ ...scene, ...changes }) });

const withParts = (parts) => {
  const feet = settleAnkles({ ...scene.figure, parts });
  const legs = bothSides((side) => ({
    ...scene.figure.legs[side],
    instep: feet[side].instep,
  }));
  return mended({ parts, figure: { ...scene.figure, legs }, photo: plainRaster([20, 40, 200], scene.photo) });
};

describe("a person's own shoes", () => {
  it.each([[["left"]], [SIDES]])("are replaced where a long hem hid %j", async (hidden) => {
    const { ankle, toe } = scene.figure.pose;
    const inSight = (x, y) =>
      Number(y < scene.figure.levels.knee || !hidden.includes(x < middleOf(ankle).x ? "left" : "right"));
    const parts = { ...scene.parts, shoes: where(scene.parts.shoes, inSight), skin: where(scene.parts.skin, inSight) };
    const look = await putOnExtras([], [DRESS], withParts(parts));
    for (const side of SIDES) expect(coverAt(look, between(ankle[side], toe[side]))).toBeGreaterThan(0.9);
    expect((await putOnExtras([], [DRESS], scene)).placed).toEqual([]);
  });

  it("stay in one piece where tights showed between their straps", () => {
    const { x, y: middle } = between(scene.figure.pose.ankle.left, scene.figure.pose.toe.left, 0.7);
    const shoes = where(scene.parts.shoes, (_x, y) => Number(Math.abs(y - middle) > 6));
    expect(isInside(keepOwnShoes(DRESS.hem, mended({ parts: { ...scene.parts, shoes } })))(x, middle)).toBe(true);
  });

  it("keep the skin of a foot that is lifted above the new hem", () => {
    const { x, y } = between(scene.figure.pose.ankle.left, scene.figure.pose.toe.left);
    const parts = { ...scene.parts, skin: scene.parts.shoes, shoes: where(scene.parts.shoes, () => 0) };
    const figure = { ...scene.figure, levels: { ...scene.figure.levels, ankle: y + scene.figure.unit } };
    expect(isInside(keepOwnShoes(figure.levels.ankle, mended({ figure, parts })))(x, y)).toBe(true);
  });

  /** With the person's own shoes showing from so many units below each ankle. */
  const withShoesFrom = async (depths, isInTights = false) => {
    const { pose, unit } = scene.figure;
    const hems = bothSides((side) => pose.ankle[side].y + depths[side] * unit);
    const shoes = where(scene.parts.whole, (x, y) => Number(y > hems[x < middleOf(pose.ankle).x ? "left" : "right"]));
    const hem = Math.min(hems.left, hems.right, pose.toe.left.y);
    const skirt = maskFrom(shoes, (_, _x, y) => Number(!isInTights && y < hem));
    const whole = unionOf(scene.parts.whole, skirt);
    const parts = { ...scene.parts, shoes, whole, bottom: without(whole, shoes), skin: where(shoes, () => 0) };
    const shod = withParts(parts);
    return { hems, kept: keepOwnShoes(DRESS.hem, shod), look: await putOnExtras([], [DRESS], shod) };
  };

  it("lose the tights that made one boot look taller", async () => {
    const { kept, hems } = await withShoesFrom({ left: -0.1, right: -0.22 });
    const { x } = scene.figure.legs.right.axis.at(-1);
    expect([hems.right + 3, hems.left + 3].map((y) => !isInside(kept)(x, y))).toEqual([true, false]);
  });

  it("are built up to the ankle in their own colour where a hem hid their heels", async () => {
    const { look, hems } = await withShoesFrom({ left: 0.15, right: 0.15 });
    for (const side of SIDES) {
      const { x, y } = scene.figure.legs[side].axis.at(-1);
      expect([y - 0.1 * scene.figure.unit, hems[side] - 5].map((y) => coverAt(look, { x, y }) > 0.9)).toEqual([
        false,
        true,
      ]);
    }
    const [, blue] = redAndBlue(look);
    expect(inCentimetres(Math.sqrt(areaOf(blue)))).toBeGreaterThan(6);
  });

  it("stay open where tights went into them", async () => {
    const { look, hems } = await withShoesFrom({ left: 0.15, right: 0.15 }, true);
    expect(coverAt(look, { x: scene.figure.legs.left.axis.at(-1).x, y: hems.left - 5 })).toBeGreaterThan(0.9);
    expect(areaOf(redAndBlue(look)[1])).toBe(0);
  });

  it("lend their colour to plain ones where only the toes show", async () => {
    const { legs, pose, unit } = scene.figure;
    const { look } = await withShoesFrom(
      bothSides((side) => (legs[side].instep.sole - pose.ankle[side].y) / unit - 0.07),
    );
    expect(areaOf(look.hides.reduce(without, firm(scene.parts.shoes)))).toBeLessThan(1);
    expect(inCentimetres(Math.sqrt(areaOf(redAndBlue(look)[1])))).toBeGreaterThan(10);
  });

  it("give way to boots of a true size where a hem hid them wholly", async () => {
    const { look } = await withShoesFrom({ left: 1, right: 1 });
    const { width, height } = boundsOf(alphaOf(look.placed.at(-1).layer));
    expect(inCentimetres(width)).toSatisfy((across) => across > 8 && across < 20);
    expect(inCentimetres(height)).toSatisfy((down) => down > 17 && down < 25);
    for (const side of SIDES) expect(coverAt(look, scene.figure.legs[side].axis.at(-1))).toBeGreaterThan(0.9);
  });

  it("lose a strap that would stand out beside long trousers", () => {
    const { legs, levels, unit } = scene.figure;
    const figure = { ...scene.figure, legs: bothSides((side) => ({ ...legs[side], shodFrom: 0.9 })) };
    const shoes = maskFrom(scene.photo, (_, _x, y) => Number(y > levels.ankle - 0.15 * unit));
    const { x, y } = legs.left.axis.at(-1);
    const keepsStrap = (hem) =>
      isInside(keepOwnShoes(hem, { ...scene, figure, footwear: { shoes: toBytes(shoes) } }))(
        x - 0.13 * unit,
        y + 0.03 * unit,
      );
    expect([levels.knee, levels.ankle + 0.08 * unit].map(keepsStrap)).toEqual([true, false]);
  });

  it("keep a long stretch of their shaft that was read as tights", () => {
    const { legs, unit } = scene.figure;
    const figure = { ...scene.figure, legs: bothSides((side) => ({ ...legs[side], shodFrom: 0.6 })) };
    const { x, y: calf } = legs.left.axis[32];
    const shoes = where(scene.parts.whole, (_x, y) =>
      Number(y > legs.left.axis[24].y && Math.abs(y - calf) > 0.15 * unit),
    );
    const parts = { ...scene.parts, shoes, skin: where(scene.parts.skin, () => 0) };
    expect(isInside(keepOwnShoes(DRESS.hem, mended({ figure, parts })))(x, calf)).toBe(true);
  });

  it("count as one where the first hides the second, unless both shins are bare", () => {
    const stand = (width, realFrom, aside = 0, half = 4) => {
      const legs = bothSides((side) => ({
        axis: [0, 150].map((y) => ({ x: 100 + half * outward(side), y })),
        realFrom,
      }));
      const ankle = bothSides((side) => legs[side].axis[1]);
      const pose = { ankle, toe: bothSides((side) => ({ x: ankle[side].x + aside, y: 175 })) };
      const shoes = maskFrom({ width: 200, height: 200 }, (_, x, y) =>
        Number(y > 140 && Math.abs(x - 100) < width / 2),
      );
      return lacksFoot({ figure: { unit: 100, legs, pose }, parts: { shoes, skin: where(shoes, () => 0) } });
    };
    expect([stand(20, 1), stand(34, 1), stand(34, 1, 30), stand(20, 0.5)]).toEqual([true, false, true, false]);
    expect([stand(34, 1, 0, -2), stand(34, 1, 0, -8)]).toEqual([true, false]);
  });
});
