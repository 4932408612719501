import { expect, it } from "vitest";
import { hemLevel, lengthScale } from "./hem";

const span = (half, y) => ({ left: { x: 300 - half, y }, right: { x: 300 + half, y } });
const figure = {
  unit: 250,
  levels: { waist: 355, hip: 450, crotch: 495, knee: 650, ankle: 850 },
  neck: { base: span(27, 160) },
};

/** In units below the hips: the hem of a piece 400 pixels long, whose narrow chest would put it at the knees. */
const hemOf = (facts, cuffLevel) => {
  const sleeve = [span(110, 20), span(120, cuffLevel)].map(({ left }) => ({ outer: left }));
  const anatomy = { neck: span(40, 0), sleeves: { left: sleeve, right: null } };
  const filed = { category: "outer", kind: "jacket", sleeveLength: "long", ...facts };
  const proportionate = 160 + 400 * lengthScale(figure, { anatomy, facts: filed }, 1.2);
  return (hemLevel(figure, filed, { lengthen: 0 }, proportionate) - 450) / figure.unit;
};

it("ends a jacket that collapsed on its hanger near its cuffs, and a coat well below them", () => {
  expect(hemOf({ hemLength: "thigh" }, 420)).toBeLessThan(0.25);
  expect(hemOf({ hemLength: "thigh" }, 280)).toBeGreaterThan(0.45);
});

it("keeps a hem within the length that it is filed under", () => {
  expect(hemOf({ hemLength: "hip" }, 200)).toBeLessThan(0.2);
  expect(hemOf({ hemLength: "calf" }, 420)).toBeGreaterThan(0.9);
});

it("does not make a dress of a tunic", () => {
  expect(hemOf({ category: "top", kind: "blouse", hemLength: "thigh", sleeveLength: "short" }, 100)).toBeLessThan(0.35);
});

it("wears a knee-length dress that is filed as a top as a tunic", () => {
  expect(hemOf({ category: "top", kind: "dress", hemLength: "knee", sleeveLength: "short" }, 100)).toBeGreaterThan(
    0.25,
  );
});

it("wears a tunic that is filed as a dress as the shortest of them", () => {
  expect(hemOf({ category: "dress", kind: "blouse", hemLength: "hip" }, 420)).toBeLessThan(0.4);
});
