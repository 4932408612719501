import { expect, it } from "vitest";
import { spanAt, widthOf } from "../../geometry/strip";
import { fullnessOf, hang } from "./hang";

const outlineOf = (...widths) => widths.map((width, y) => ({ left: { x: 0, y }, right: { x: width, y } }));

it("gives a pencil skirt no flutes, and a circle skirt all of them", () => {
  expect(fullnessOf(outlineOf(130, 165, 150), 215)).toBe(0);
  expect(fullnessOf(outlineOf(130, 190, 260), 480)).toBe(1);
});

it("keeps an A-line flaring below hips that are wider than its cut", () => {
  const over = (y) => spanAt(outlineOf(150, 220, 170, 130), y / 300);
  const hemOf = (widthAt) => widthOf(hang({ over, from: 0, to: 300, ease: 0, widthAt, heldTo: 0, hips: 100 }).at(-1));
  expect(hemOf((v) => 130 + 60 * v)).toBeGreaterThan(240);
  expect(hemOf(() => 130)).toBeLessThan(205);
});

it("runs straight from the hip to a knee that steps aside", () => {
  const over = (y) => spanAt(outlineOf(150, 170, 160, 240), y / 300);
  const outline = hang({ over, from: 0, to: 300, ease: 0, widthAt: () => 150, heldTo: 0, hips: 100 });
  expect(spanAt(outline, 2 / 3).right.x).toBeGreaterThan(204);
});

const dressOf = (widthAt) =>
  hang({
    over: (y) => spanAt(outlineOf(150, 115, 165, 150, 130, 115, 100), y / 600),
    from: 0,
    to: 600,
    ease: 0,
    widthAt,
    heldTo: 0,
    hips: 200,
  });

it("draws a dress in at the waist where its skirt begins there, and lets a trapeze stand off", () => {
  const waistOf = (widthAt) => widthOf(spanAt(dressOf(widthAt), 1 / 6));
  expect(waistOf((v) => 145 + 300 * Math.max(0, v - 0.2))).toBeLessThan(130);
  expect(waistOf((v) => 145 + 240 * v)).toBeGreaterThan(165);
});

it("lets a full skirt droop into a bell", () => {
  const [hips, knees, hem] = [1 / 3, 2 / 3, 1].map((v) =>
    widthOf(
      spanAt(
        dressOf((v) => 145 + 600 * v),
        v,
      ),
    ),
  );
  expect(hem - knees).toBeLessThan(0.8 * (knees - hips));
  expect(hem).toBeLessThan(2 * 165);
});
