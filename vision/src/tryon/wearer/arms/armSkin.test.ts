import { expect, test } from "vitest";
import { bothSides } from "../../../geometry/point";
import { unionOf } from "../../../image/area";
import { plainRaster } from "../../../image/colour";
import { maskFrom, sampleMask } from "../../../image/mask";
import { boneLine } from "../../body/limb";
import { findOldHems } from "../oldHems";
import { armSkin } from "./armSkin";

const SIZE = { width: 400, height: 500 };
const TONE = [200, 140, 110];
const span = (half, y) => ({ left: { x: 200 - half, y }, right: { x: 200 + half, y } });
const block = (left, right, top, bottom) =>
  maskFrom(SIZE, (_, x, y) => Number(x >= left && x < right && y >= top && y < bottom));
const pose = { shoulder: span(70, 200), elbow: span(70, 300), wrist: span(70, 400), knuckle: span(70, 430) };

/** How much of the photo is used at each point of an arm that hung out of a short sleeve. */
const realSkin = (held, cuff = null, stray = block(0, 0, 0, 0), grey = block(0, 0, 0, 0)) => {
  const arms = bothSides((side) => ({
    axis: boneLine([pose.shoulder[side], pose.elbow[side], pose.wrist[side]]),
    radii: [12, 12],
    realFrom: 0.3,
    ...held,
  }));
  const skin = unionOf(block(118, 142, 260, 450), stray);
  const [swatch, photo] = [plainRaster(TONE, SIZE), plainRaster(TONE, SIZE)];
  grey.data.forEach((isGrey, at) => isGrey && photo.data.set([150, 150, 150], 4 * at));
  const scene = {
    figure: { unit: 200, pose: { ...pose, knuckle: held.knuckle ?? pose.knuckle }, arms },
    parts: { skin, arms: skin, hair: block(0, 0, 0, 0) },
    skin: { arms: { left: swatch } },
    photo,
    zoom: 1,
  };
  const { real } = armSkin("left", cuff, findOldHems(block(110, 150, 190, 260), scene), scene);
  return (y, x = 130) => sampleMask(real, x, y);
};
const OWN_HAND = { isHandPainted: false, realUntil: Infinity };

test("real skin starts past the shadow of the old sleeve, and stays out of a new one", () => {
  expect([266, 300, 440].map((y) => realSkin(OWN_HAND)(y))).toEqual([0, 1, 1]);
  expect(
    realSkin(OWN_HAND, { reach: 0.7, edge: bothSides((side) => ({ x: side === "left" ? 114 : 146, y: 340 })) })(320),
  ).toBe(0);
});

test("a bare arm whose hand is painted keeps its own skin, but none of the old hand", () => {
  const shareAt = realSkin({ isHandPainted: true, realUntil: 0.8 });
  expect([shareAt(310), shareAt(420)]).toEqual([1, 0]);
});

test("a scrap of skin beside a hand is left out", () => {
  expect(realSkin(OWN_HAND, null, block(155, 165, 420, 430))(425, 160)).toBe(0);
});

test("nothing of a forearm or its bangle shows beside a long sleeve", () => {
  const cuff = { reach: 1, edge: bothSides((side) => ({ x: side === "left" ? 116 : 144, y: 404 })) };
  const shareAt = realSkin(OWN_HAND, cuff, block(104, 156, 370, 404));
  expect([shareAt(385, 108), shareAt(398, 152), shareAt(425)]).toEqual([0, 0, 1]);
});

test("a watch below an old sleeve goes whole, and one on a bare forearm stays whole", () => {
  const watch = block(118, 142, 384, 405);
  const onWatch = (realFrom) => [388, 402].map((y) => realSkin({ ...OWN_HAND, realFrom }, null, undefined, watch)(y));
  expect([onWatch(0.8), onWatch(0.3)]).toEqual([
    [0, 0],
    [1, 1],
  ]);
});

test("a raised fist takes no piece of its bare shoulder or upper arm along", () => {
  const axis = boneLine([pose.shoulder.left, { x: 125, y: 300 }, { x: 100, y: 225 }]);
  const shareAt = realSkin(
    { ...OWN_HAND, axis, knuckle: span(108, 198) },
    null,
    unionOf(block(118, 175, 180, 260), block(80, 108, 180, 260)),
  );
  expect([shareAt(200, 94), shareAt(190, 135), shareAt(190, 168), shareAt(250, 130)]).toEqual([1, 0, 0, 0]);
});

test("a phone that is held before a bare shoulder is kept whole, and the shoulder is left out", () => {
  const axis = boneLine([pose.shoulder.left, { x: 110, y: 300 }, { x: 100, y: 205 }]);
  const [shoulder, hand, phone] = [block(118, 142, 185, 260), block(88, 112, 150, 260), block(100, 150, 110, 195)];
  const shareAt = realSkin({ ...OWN_HAND, axis }, null, unionOf(shoulder, hand, phone), phone);
  expect([shareAt(165, 140), shareAt(190, 135), shareAt(203, 135)]).toEqual([1, 1, 0]);
});
