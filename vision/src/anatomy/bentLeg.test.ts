import { expect, test } from "vitest";
import { beforeKink, endOfStraight, isBent } from "./bentLeg";
import { traceRungs } from "./rungs";

const THIGH = { outer: { x: 0, y: 0 }, inner: { x: 50, y: 0 } };
const straight = (x, y) => x > 0.05 * y && x < 50 && y < 200;
const bentAtKnee = (x, y) => (straight(x, y) && y < 130) || (x > 20 && x < 150 && y > 95 && y < 130);
const traced = (outer, inner, isLeg) => traceRungs([THIGH.outer, outer], [THIGH.inner, inner], isLeg);

test("a leg that tapers is straight, and one whose shin lies sideways is bent", () => {
  expect(isBent(traced({ x: 10, y: 200 }, { x: 50, y: 200 }, straight), straight)).toBe(false);
  expect(isBent(traced({ x: 150, y: 130 }, { x: 150, y: 95 }, bentAtKnee), bentAtKnee)).toBe(true);
});

test("the straight part of a leg ends at its bend, or else at its hem", () => {
  const [knee, hem] = [bentAtKnee, straight].map((isLeg) => endOfStraight(THIGH, { x: 0, y: 1 }, isLeg).inner.y);
  expect(knee).toSatisfy((y) => y > 70 && y < 95);
  expect(hem).toBeGreaterThan(180);
});

test("a leg that is folded over at the knee is bent, though its hem lies under its thigh", () => {
  const folded = (x, y) => (y > 90 && y < 160 ? x > 32 && x < 74 : straight(x, y));
  const rungs = traced({ x: 10, y: 200 }, { x: 50, y: 200 }, folded);
  expect(isBent(rungs, folded)).toBe(true);
  expect(beforeKink(rungs).outer.y).toBeLessThan(90);
});
