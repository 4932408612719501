import { expect, test } from "vitest";
import { fitFor, fixReasonsFor } from "./fit";

const [shirt, sweater] = ["shirt", "sweater"].map((kind) => ({ category: "top", kind, hemLength: "hip" }));
const [skirt, jeans] = ["skirt", "jeans"].map((kind) => ({ category: "bottom", kind }));
const [dress, coat] = [
  { category: "dress", kind: "dress" },
  { category: "outer", kind: "coat" },
];

test("only a thin top with a skirt or a belt starts tucked in", () => {
  const outfits = [
    [shirt, skirt],
    [shirt, jeans, { category: "accessory", kind: "belt" }],
    [sweater, skirt],
    [shirt, jeans],
    [shirt],
    [{ ...shirt, hemLength: "waist" }, skirt],
  ];
  expect(outfits.map((outfit) => fitFor(outfit, null).isTucked)).toEqual([true, true, false, false, false, false]);
});

test("tucking and opening are offered only where there is something to tuck or open", () => {
  expect(fixReasonsFor([dress])).toEqual(["anotherFit", "shorter", "longer", "tighter", "looser"]);
  expect(fixReasonsFor([shirt, jeans, coat]).slice(-2)).toEqual(["tuck", "outer"]);
});

test("each reason gives a fit of its own", () => {
  const outfit = [shirt, jeans, coat];
  const fits = [null, ...fixReasonsFor(outfit)].map((reason) =>
    JSON.stringify({ ...fitFor(outfit, reason), drape: 0 }),
  );
  expect(new Set(fits).size).toBe(8);
});

test("a top with a low print hangs out until Fix tucks it in, unless it is a tunic", () => {
  expect([null, "tuck"].map((fix) => fitFor([shirt, skirt], fix, true).isTucked)).toEqual([false, true]);
  expect(fitFor([{ ...shirt, hemLength: "thigh" }, skirt], null, true).isTucked).toBe(true);
});
