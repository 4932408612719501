import { expect, test } from "vitest";
import { fitRung, traceRungs } from "./rungs";

const GUESS = { inner: { x: 100, y: 50 }, outer: { x: 140, y: 50 } };

test("a rung's ends move to the limb's edges", () => {
  const { inner, outer } = fitRung(GUESS, (x) => x > 108 && x < 155);
  expect(Math.abs(inner.x - 108)).toBeLessThan(1.5);
  expect(Math.abs(outer.x - 155)).toBeLessThan(1.5);
});

test("a scrap of cloth beside the limb is not taken for it", () => {
  expect(fitRung(GUESS, (x) => (x > 80 && x < 90) || (x > 100 && x < 140)).inner.x).toBeGreaterThan(99);
});

test("an end stays where no edge is in reach, and so does a rung that finds no limb", () => {
  expect(fitRung(GUESS, (x) => x < 150).inner).toEqual(GUESS.inner);
  expect(fitRung(GUESS, () => false)).toEqual(GUESS);
});

test("rungs follow a limb that bows away from its straight guide lines", () => {
  const bow = (y) => 20 * Math.sin((Math.PI * y) / 200);
  const [outer, inner] = [140, 100].map((x) => [
    { x, y: 0 },
    { x, y: 200 },
  ]);
  for (const rung of traceRungs(outer, inner, (x, y) => Math.abs(x - 120 - bow(y)) < 20)) {
    expect(Math.abs(rung.inner.x - 100 - bow(rung.inner.y))).toBeLessThan(1.5);
    expect(Math.abs(rung.outer.x - 140 - bow(rung.outer.y))).toBeLessThan(1.5);
  }
});
