import { KINDS_BY_CATEGORY } from "@penderie/core";
import { describe, expect, it } from "vitest";
import { cutOut } from "../../../cutout/cutOut";
import { between, DOWN, SIDES } from "../../../geometry/point";
import { firm, without } from "../../../image/area";
import { areaOf, boundsOf, maskFrom } from "../../../image/mask";
import { analyseGarment, unpackGarment } from "../../analyseGarment";
import { opacityAt } from "../../draw/layer";
import { coverAt, extra, inCentimetres, models, pixelsOf, sample, scene, wear } from "../mannequin.fixture";
import { putOnExtras } from "../putOnExtras";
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
    expect(areaOf(pixelsOf(clog, isBlue))).toBe(0);
    // A corner of the footbed shows past the little toe.
    expect(areaOf(pixelsOf(slide, isBlue))).toBeLessThan(0.04 * areaOf(pixelsOf(slide, isRed)));
  });

  const heightOfRed = (look) => inCentimetres(boundsOf(pixelsOf(look, isRed)).height);

  it("that are sandals with hardly a strap in sight are worn as thongs, clear of the ankle", async () => {
    const look = await wear(lined("sandals", [[3, 150]]));
    const { height } = boundsOf(look.placed.at(-1).layer);
    expect(inCentimetres(height)).toSatisfy((straps) => straps > 3 && straps < 8);
  });

  it("that are sandals whose footbed shows from the front stand on a heel", async () => {
    const rows = [
      [3, 70],
      [115, 150],
    ];
    const [flat, raised] = await Promise.all(["above", "front"].map((view) => wear(lined("sandals", rows, view))));
    expect(heightOfRed(raised) - heightOfRed(flat)).toBeGreaterThan(4);
  });

  const seenAs = async (make, pair) => ({ ...(await pair), shoes: [{ ...(await pair).shoes[0], ...make }] });

  it.each(["sandals", "heels", "flats"])(
    "that filing sees as high sandals stand open on a heel, though filed as %s and their footbed was missed",
    async (kind) => {
      const pair = lined(kind, [[20, 70]]);
      const [closed, open] = await Promise.all([
        wear(lined("sandals", [[20, 70]])),
        wear(seenAs({ isStrapped: true, isHeeled: true }, pair)),
      ]);
      expect(heightOfRed(open) - heightOfRed(closed)).toBeGreaterThan(2);
      // A modelled foot has no ankle drawn between the back and the front of its shoe.
      expect(open.placed.length).toBeLessThan(closed.placed.length);
    },
  );

  it("that filing sees as backless get no ankle strap, though their heel was not read as lining", async () => {
    const pair = lined("sandals", [[115, 140]]);
    const [strapped, mule] = await Promise.all([wear(pair), wear(seenAs({ isBackless: true }, pair))]);
    expect(heightOfRed(strapped) - heightOfRed(mule)).toBeGreaterThan(1);
  });

  it.each(KINDS_BY_CATEGORY.shoes)("filed as %s are no wider than a foot", async (kind) => {
    const { placed } = await wear(lined(kind, [[10, 50]]));
    expect(inCentimetres(boundsOf(placed.at(-1).layer).width)).toBeLessThan(12.5);
  });

  it("shade the floor beside the heel, and not only under the toe", async () => {
    const { placed } = await wear(lined("flats", [[10, 100]]));
    const [shadow, shoe] = placed.slice(-3).map(({ layer }) => layer);
    const { left, top, height } = boundsOf(shoe);
    expect(opacityAt(shadow, { x: shoe.left + left - 5, y: shoe.top + top + 0.6 * height })).toBeGreaterThan(0.08);
  });

  it("stand on a heel, which their photo from above does not show", async () => {
    const look = await wear(lined("trainers", [[10, 50]]));
    for (const side of SIDES) {
      const { ankle, ground, turn, cm } = findStance(side, 0, scene);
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

  it("that are mostly lining were seen from above, whatever view they are filed under", async () => {
    expect((await wear(lined("flats", [[5, 125]], "side", { x: 0.8, y: 0.6 }))).besideIds).toEqual([]);
  });

  it("are worn from three quarters above, but from the side are set beside the figure", async () => {
    const [slanted, across] = [0.6, 0.9].map((angle) => ({ x: Math.sin(angle), y: Math.cos(angle) }));
    expect((await wear(lined("trainers", [[10, 50]], "side", slanted))).besideIds).toEqual([]);
    for (const shoe of [lined("boots", [[10, 50]], "side", across), lined("boots", [], "side")])
      expect(await wear(shoe)).toMatchObject({ besideIds: ["boots"], hides: [] });
  });
});
