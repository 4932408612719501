import { KINDS_BY_CATEGORY } from "@penderie/core";
import { describe, expect, it } from "vitest";
import { cutOut } from "../../../cutout/cutOut";
import { between, bothSides, DOWN, SIDES } from "../../../geometry/point";
import { middleOf } from "../../../geometry/strip";
import { firm, where, without } from "../../../image/area";
import { areaOf, boundsOf, isInside, maskFrom } from "../../../image/mask";
import { analyseGarment, unpackGarment } from "../../analyseGarment";
import { opacityAt } from "../../draw/layer";
import { keepOwnShoes } from "../../wearer/ownShoes";
import { coverAt, extra, inCentimetres, models, pixelsOf, sample, scene, wear } from "../mannequin.fixture";
import { putOnExtras } from "../putOnExtras";
import { cutOf } from "./cut";
import { shinAt } from "./shin";
import { findStance } from "./stance";

const DRESS = { category: "dress", hem: scene.figure.levels.knee };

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

  it("shade the floor beside the heel, and not only under the toe", async () => {
    const { placed } = await wear(lined("flats", [[10, 100]]));
    const [shadow, shoe] = placed.slice(-4).map(({ layer }) => layer);
    const { left, top, height } = boundsOf(shoe);
    expect(opacityAt(shadow, { x: shoe.left + left - 5, y: shoe.top + top + 0.6 * height })).toBeGreaterThan(0.08);
  });

  it("stand on a heel, which their photo from above does not show", async () => {
    const look = await wear(lined("trainers", [[10, 50]]));
    for (const side of SIDES) {
      const { ankle, ground, turn, cm } = findStance(side, cutOf("trainers"), scene);
      expect(coverAt(look, { x: ankle.x - 2.5 * Math.sign(turn) * cm, y: ground - cm })).toBe(1);
    }
  });

  it("that are boots do not stick out beside long trousers", async () => {
    const hem = scene.figure.levels.ankle + 0.06 * scene.figure.unit;
    const boots = await lined("boots", [], "front");
    const looks = await Promise.all(
      [DRESS, { category: "bottom", hem }].map((worn) => putOnExtras([boots], [worn], scene)),
    );
    const besideLegs = (x, y) =>
      y < hem - 0.125 * scene.figure.unit &&
      SIDES.map((side) => shinAt(side, y, scene)).every(({ left, right }) => x < left.x - 2 || x > right.x + 1);
    const [bare, covered] = looks.map((look) =>
      areaOf(maskFrom(scene.photo, (_, x, y) => Number(coverAt(look, { x, y }) > 0.5 && besideLegs(x, y)))),
    );
    expect([bare > 20, covered]).toEqual([true, 0]);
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
    const look = await putOnExtras([], [DRESS], { ...scene, parts });
    for (const side of SIDES) expect(coverAt(look, between(ankle[side], toe[side])) > 0.9).toBe(hidden.includes(side));
    expect((await putOnExtras([], [DRESS], scene)).placed).toEqual([]);
  });

  it("that stand side on, one behind the other, are not mirrored", async () => {
    const { pose, unit } = scene.figure;
    const { x: heel, y: top } = pose.ankle.right;
    const shoes = maskFrom(scene.photo, (_, x, y) =>
      Number(x > heel && x < heel + 0.5 * unit && y > top && y < top + 0.2 * unit),
    );
    const parts = { ...scene.parts, shoes, skin: where(scene.parts.skin, () => 0) };
    const { placed } = await putOnExtras([], [DRESS], { ...scene, parts });
    expect(placed).toEqual([]);
  });

  it("of the person's own stay in one piece where tights showed between their straps", () => {
    const { x, y: middle } = between(scene.figure.pose.ankle.left, scene.figure.pose.toe.left, 0.7);
    const shoes = where(scene.parts.shoes, (_x, y) => Number(Math.abs(y - middle) > 6));
    expect(isInside(keepOwnShoes(0, { ...scene, parts: { ...scene.parts, shoes } }))(x, middle)).toBe(true);
  });

  it("of the person's own keep the skin of a foot that is lifted above the new hem", () => {
    const { x, y } = between(scene.figure.pose.ankle.left, scene.figure.pose.toe.left);
    const parts = { ...scene.parts, skin: scene.parts.shoes, shoes: where(scene.parts.shoes, () => 0) };
    expect(isInside(keepOwnShoes(y + scene.figure.unit, { ...scene, parts }))(x, y)).toBe(true);
  });

  /** With the person's own shoes showing from so many units below each ankle. */
  const withShoesFrom = async (depths, worn = DRESS) => {
    const { pose, unit } = scene.figure;
    const hems = bothSides((side) => pose.ankle[side].y + depths[side] * unit);
    const shoes = where(scene.parts.whole, (x, y) => Number(y > hems[x < middleOf(pose.ankle).x ? "left" : "right"]));
    const parts = { ...scene.parts, shoes, skin: where(scene.parts.skin, () => 0) };
    return { hems, look: await putOnExtras([], [worn], { ...scene, parts }) };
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

  it("of the person's own get no collar that could show beside long trousers", async () => {
    const { look } = await withShoesFrom(
      { left: -0.4, right: -0.4 },
      { category: "bottom", hem: scene.figure.levels.ankle },
    );
    expect(look.placed).toEqual([]);
  });
});
