import { expect, test } from "vitest";
import { pathAt } from "../../../geometry/path";
import { evenly, lerp } from "../../../geometry/scalar";
import { limbSpanAt } from "../../body/figure";
import { boneLine } from "../../body/limb";
import { dress, setSleeves } from "../../cloth/dress";
import { figure, garment, scene } from "../../cloth/dressForm.fixture";
import { fitFor } from "../../cloth/fit";
import { mergeLayers, opacityAt } from "../../draw/layer";
import { stackArm } from "./arms";

const axis = evenly(41, (t) => ({ x: lerp(380, 590, t), y: lerp(200, 70, t) }));
const waving = { ...figure, arms: { ...figure.arms, right: { ...figure.arms.right, axis } } };
const GILET = { category: "outer", sleeves: null, sleeveReach: 0 };

/** The least opacity of a top's sleeve over a stretch of a lifted arm, under a gilet. */
const coverOf = (top, from, to) => {
  const worn = setSleeves(dress(waving, [top], fitFor([top.facts], null)), waving);
  const { behind, inFront } = stackArm("right", [], [...worn, GILET], [], { ...scene, figure: waving });
  const sleeve = mergeLayers([...behind, ...inFront].map(({ layer }) => layer));
  return Math.min(...evenly(80, (t) => opacityAt(sleeve, pathAt(axis, lerp(from, to, t)))));
};

test("a lifted sleeve comes out of an armhole in one piece", async () => {
  expect(coverOf(await garment(), 0.15, 0.45)).toBeGreaterThan(0.98);
});

test("a sleeve that is held across the body is not pressed thinner than its forearm", async () => {
  const across = {
    ...figure.arms.right,
    axis: boneLine([
      { x: 380, y: 200 },
      { x: 400, y: 340 },
      { x: 280, y: 320 },
    ]),
  };
  const [posed, top] = [{ ...figure, arms: { ...figure.arms, right: across } }, await garment()];
  const worn = setSleeves(dress(posed, [top], fitFor([top.facts], null)), posed);
  const [{ layer }] = stackArm("right", [], worn, [], { ...scene, figure: posed }).folded;
  for (const edge of Object.values(limbSpanAt(across, 0.7))) expect(opacityAt(layer, edge)).toBeGreaterThan(0.5);
});

test("a cap sleeve still covers the shoulder of a lifted arm", async () => {
  const cap = [
    { outer: { x: 430, y: 125 }, inner: { x: 440, y: 230 } },
    { outer: { x: 445, y: 150 }, inner: { x: 446, y: 240 } },
  ];
  const top = await garment({ sleeveLength: "short" }, { sleeves: { left: null, right: cap } });
  expect(coverOf(top, 0.08, 0.14)).toBeGreaterThan(0.98);
});
