import { describe, expect, it } from "vitest";
import { bothSides } from "../../../geometry/point";
import { evenly, lerp } from "../../../geometry/scalar";
import { unionOf } from "../../../image/area";
import { createMask, isInside, maskFrom } from "../../../image/mask";
import { colourAt, copyRaster, createRaster } from "../../../image/raster";
import { boneLine } from "../../body/limb";
import { opacityAt } from "../../draw/layer";
import { keepHeldBags } from "./ownClothes";
import { keepOwnLower, withinOwnOutline } from "./ownLower";
import { keepOwnUpper } from "./ownUpper";

const SIZE = { width: 200, height: 400 };
const PARTS = ["top", "outer", "bottom", "dress", "belt", "neckwear", "bag", "hair", "arms", "skin"];

const span = (half, y) => ({ left: { x: 100 - half, y }, right: { x: 100 + half, y } });
const block = (left, right, top, bottom) =>
  maskFrom(SIZE, (_, x, y) => Number(x >= left && x < right && y >= top && y < bottom));
const white = (size) => ({ left: 0, top: 0, ...size, data: createRaster(size).data.fill(255) });

const pose = { shoulder: span(31, 100), elbow: span(50, 150), wrist: span(50, 200), knuckle: span(50, 215) };
const limb = (side, joints, radius) => ({ axis: boneLine(joints.map((each) => each[side])), radii: [radius, radius] });
const figure = {
  unit: 100,
  brawn: 0,
  pose,
  levels: { armpit: 122, waist: 165, hip: 200, crotch: 220, knee: 290, ankle: 370 },
  neck: { top: span(10, 70), base: span(12, 88) },
  shoulderTip: span(34, 96),
  outline: evenly(8, (t) => span(30, lerp(122, 370, t))),
  arms: bothSides((side) => ({ ...limb(side, [pose.shoulder, pose.elbow, pose.wrist], 5), seeksPocket: true })),
  legs: bothSides((side) => limb(side, [span(16, 200), span(16, 290), span(16, 370)], 14)),
};

/** Trousers have upright purple stripes, and all else is green. */
const sceneOf = (worn) => {
  const parts = { ...Object.fromEntries(PARTS.map((part) => [part, createMask(SIZE)])), ...worn };
  const photo = createRaster(SIZE);
  parts.bottom.data.forEach((isBottom, at) =>
    photo.data.set(isBottom ? [at % 8 < 4 ? 220 : 60, 0, at % 8 < 4 ? 220 : 60, 255] : [0, 200, 0, 255], 4 * at),
  );
  return {
    figure,
    photo,
    parts: { ...parts, whole: unionOf(...Object.values(parts)) },
    skin: { hands: bothSides(() => white({ width: 4, height: 4 })) },
    lighting: { side: 0, hardness: 0, grain: 0 },
    zoom: 1,
    softness: 1,
  };
};

describe("the person's own trousers", () => {
  const scene = sceneOf({ top: block(60, 140, 90, 240), bottom: block(76, 140, 240, 370) });
  const own = keepOwnLower(scene);
  const acrossHips = ({ layer }) =>
    evenly(30, (t) => colourAt(layer, { x: lerp(85, 115, t) - layer.left, y: 228 - layer.top }));

  it("go on in their own pattern where the old top hid them", () => {
    const row = acrossHips(own);
    const reds = row.map(([red]) => red);
    expect(Math.max(...reds) - Math.min(...reds)).toBeGreaterThan(80);
    expect(Math.max(...row.map(([, green]) => green))).toBeLessThan(30);
  });

  it("repeat no skin that shows in a rip", () => {
    const photo = copyRaster(scene.photo);
    block(85, 115, 240, 262).data.forEach((isRip, at) => isRip && photo.data.set([230, 180, 150], 4 * at));
    expect(Math.max(...acrossHips(keepOwnLower({ ...scene, photo })).map(([, green]) => green))).toBeLessThan(30);
  });

  it("keep the warm colours of a bold print", () => {
    const photo = copyRaster(scene.photo);
    scene.parts.bottom.data.forEach((isOn, at) => isOn && at % 20 < 6 && photo.data.set([240, 110, 20], 4 * at));
    expect(Math.max(...acrossHips(keepOwnLower({ ...scene, photo })).map(([, green]) => green))).toBeGreaterThan(70);
  });

  it("narrow toward the waist without a ledge", () => {
    expect([235, 180].map((y) => opacityAt(own.layer, { x: 136, y }))).toEqual([1, 0]);
  });

  it("have no painted leg beside them", () => {
    const [{ layer }] = withinOwnOutline([{ layer: white(SIZE) }], own, scene);
    expect(opacityAt(layer, { x: 73, y: 300 })).toBe(0);
  });

  it("cover hips that lay under long hair", () => {
    const { layer } = keepOwnLower(sceneOf({ hair: block(70, 100, 60, 230), bottom: block(100, 130, 170, 370) }));
    expect(opacityAt(layer, { x: 85, y: 205 })).toBe(1);
  });
});

describe("the person's own top", () => {
  const JEANS = { category: "bottom", outline: [span(30, 175)] };
  const scene = sceneOf({
    top: block(55, 145, 90, 202),
    bottom: block(55, 158, 202, 300),
    arms: block(145, 155, 140, 202),
  });
  const { area, top, arms } = keepOwnUpper([JEANS], scene);

  it("ends under a short jacket", () => {
    const under = keepOwnUpper([{ category: "outer", hem: 185, sleeves: {} }], scene).top;
    expect([170, 187].map((y) => opacityAt(under, { x: 100, y }))).toEqual([1, 0]);
  });

  it("curves in to a new waistband, and leaves no scrap along a bare arm", () => {
    expect([130, 174].map((y) => opacityAt(top, { x: 140, y }))).toEqual([1, 0]);
    expect(isInside(arms.right.area)(141, 195)).toBe(false);
  });

  it("keeps its jacket, but no patch of a matching skirt that was read as one", () => {
    const outer = unionOf(block(65, 135, 90, 215), block(100, 104, 215, 250), block(90, 120, 250, 300));
    const [jacket] = keepOwnUpper([JEANS], sceneOf({ outer })).outer;
    expect([205, 275].map((y) => opacityAt(jacket, { x: 110, y }))).toEqual([1, 0]);
  });

  it("has no arm drawn over it a second time", () => {
    expect([150, 190].map((y) => opacityAt(arms.right.draw([]), { x: 150, y }))).toEqual([0, 1]);
    expect(opacityAt(top, { x: 150, y: 150 })).toBe(1);
  });

  it("keeps a bag only while something holds it", () => {
    const bag = unionOf(block(145, 170, 202, 240), block(20, 50, 260, 300));
    const isKept = isInside(keepHeldBags(area, sceneOf({ bag })));
    expect([isKept(160, 220), isKept(30, 280)]).toEqual([true, false]);
  });

  it("gets a hand for one that was in a pocket, unless new cloth is there to hold it", () => {
    const palm = { x: 150, y: 214 };
    expect(opacityAt(arms.right.draw([]), palm)).toBe(1);
    expect(opacityAt(arms.right.draw([white(SIZE)]), palm)).toBeLessThan(0.2);
  });
});
