import { expect, test } from "vitest";
import { evenly, lerp } from "../../../geometry/scalar";
import { middleOf } from "../../../geometry/strip";
import { handFlesh } from "../../body/skin/flesh";
import { HAND } from "../../body/skin/skinShapes";
import { createLayer, opacityAt } from "../../draw/layer";
import { outOfPocket } from "./pocketMouth";
import { withHandsInPockets } from "./pockets";

const span = (half, y) => ({ left: { x: 100 - half, y }, right: { x: 100 + half, y } });
const tube = (half, from, to) => evenly(8, (t) => span(half, lerp(from, to, t)));
const figure = {
  unit: 100,
  brawn: 0,
  pose: { shoulder: span(31, 100), elbow: span(38, 157), wrist: span(32, 195) },
  levels: { armpit: 122, waist: 162, hip: 200, ankle: 350 },
  outline: tube(30, 122, 350),
  arms: {
    left: { seeksPocket: false },
    right: { seeksPocket: true, radii: [8, 4.7], axis: [span(31, 100).right, span(36, 200).right] },
  },
};

const piece = (category, kind, hem, half = 33) => ({
  category,
  kind,
  hem,
  sleeveReach: Number(category !== "bottom"),
  outline: tube(half, 122, hem),
});
const [JEANS, SKIRT] = ["jeans", "skirt"].map((kind) => piece("bottom", kind, 340));
const top = (hem) => piece("top", "shirt", hem);
const armsIn = (worn, extras = []) => withHandsInPockets(figure, worn, [...worn, ...extras])?.arms;

test("a hand goes into a trouser pocket below the hem of the top", () => {
  for (const hem of [170, 195, 208]) {
    const { left, right } = armsIn([JEANS, top(hem)]);
    expect(middleOf(right.pocket).y).toBeGreaterThan(hem + 2);
    expect(middleOf(right.pocket).x).toBeLessThan(133);
    expect(left.pocket).toBeUndefined();
  }
});

test("it goes into the pocket of a coat, however wide that stands", () => {
  const { x } = middleOf(armsIn([SKIRT, top(200), piece("outer", "coat", 280, 44)]).right.pocket);
  expect(x).toBeGreaterThan(133);
  expect(x).toBeLessThan(144);
});

test("it goes into the pocket of a jumpsuit, and not into a dress", () => {
  expect(armsIn([piece("dress", "jumpsuit", 340)]).right.pocket).toBeDefined();
  expect(armsIn([piece("dress", "dress", 340)])).toBeUndefined();
});

test("it goes in from a short sleeve too", () => {
  expect(armsIn([JEANS, { ...top(190), sleeveReach: 0.3 }]).right.pocket).toEqual(
    armsIn([JEANS, top(190)]).right.pocket,
  );
});

test("it stays out with a skirt, a tunic, a bag to carry, or the person's own top", () => {
  expect(armsIn([SKIRT, top(190)])).toBeUndefined();
  expect(armsIn([JEANS, top(230)])).toBeUndefined();
  expect(armsIn([JEANS, top(190)], [{ kind: "bag" }])).toBeUndefined();
  expect(armsIn([JEANS])).toBeUndefined();
});

test("it stays out of the shortest shorts, and if its arm hung straight down in the photo", () => {
  expect(armsIn([piece("bottom", "shorts", 218), top(198)])).toBeUndefined();
  const [hanging, worn] = [{ ...figure, pose: { ...figure.pose, wrist: span(40, 207) } }, [JEANS, top(190)]];
  expect(withHandsInPockets(hanging, worn, worn)).toBeNull();
});

test("only the thumb of a painted hand hangs over the pocket's mouth", () => {
  const coverAt = (x, y) => handFlesh("handInPocket", "right")((2 * x) / HAND.width - 1, y / HAND.height).cover;
  expect([coverAt(38, 50), coverAt(12, 65), coverAt(38, 75), coverAt(30, 110)]).toEqual([1, 1, 0, 0]);
});

test("the pocket hides the fingers and leaves the wrist", () => {
  const { axis, pocket } = armsIn([JEANS, top(190)]).right;
  const size = { width: 200, height: 260 };
  const arm = createLayer({ left: 0, top: 0, ...size }, size);
  arm.data.fill(255);
  const shown = outOfPocket(arm, pocket, "right", { figure, zoom: 1, softness: 1.4 });
  const { x, y } = axis.at(-1);
  expect([opacityAt(shown, { x, y }), opacityAt(shown, { x, y: y + 24 })]).toEqual([1, 0]);
});
