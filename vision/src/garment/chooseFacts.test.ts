import {
  CATEGORY_OF_KIND,
  COLOURS,
  garmentFactsSchema,
  hasSleeves,
  HEM_LENGTHS,
  HEM_LENGTHS_BY_CATEGORY,
  isClothing,
  KINDS,
  SLEEVE_LENGTHS,
  STYLES,
} from "@penderie/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { chooseFacts } from "./chooseFacts";

const VALUES = {
  kind: KINDS,
  colour: COLOURS,
  style: STYLES,
  warmth: [1, 2, 3, 4, 5],
  sleeve: SLEEVE_LENGTHS,
  hem: HEM_LENGTHS,
};

const eachAttribute = (make) =>
  Object.fromEntries(Object.entries(VALUES).map(([name, values]) => [name, make(values, name)]));

const readingOf = (odds) =>
  eachAttribute((values, name) => Float32Array.from(values, (value) => odds[name]?.[value] ?? 0));

test("the kinds of a category vote together", () => {
  const facts = chooseFacts(readingOf({ kind: { shirt: 0.4, blazer: 0.35, coat: 0.25 } }));
  expect(facts).toMatchObject({ category: "outer", kind: "blazer" });
});

test("where a piece was worn settles a doubt but does not overrule a certainty", () => {
  expect(chooseFacts(readingOf({ kind: { scarf: 0.8, sweater: 0.2 } }), "top").kind).toBe("sweater");
  expect(chooseFacts(readingOf({ kind: { coat: 0.99, dress: 0.01 } }), "dress").kind).toBe("coat");
});

test("sleeves, hem and warmth never contradict the kind", () => {
  const misleading = { sleeve: { long: 1 }, hem: { ankle: 0.7, knee: 0.3 }, warmth: { 5: 1 } };
  expect(chooseFacts(readingOf({ ...misleading, kind: { tankTop: 1 } })).sleeveLength).toBe("sleeveless");
  expect(chooseFacts(readingOf({ ...misleading, kind: { shorts: 1 } }))).toMatchObject({
    hemLength: "knee",
    warmth: 2,
  });
});

test.each(["jacket", "hoodie", "coat"])("a %s whose sleeves are tucked away or out of frame has long ones", (kind) => {
  expect(chooseFacts(readingOf({ kind: { [kind]: 1 }, sleeve: { short: 0.6, threeQuarter: 0.4 } })).sleeveLength).toBe(
    "long",
  );
});

test("any odds give facts that suit their category", () => {
  const readings = fc.record(
    eachAttribute(({ length }) =>
      fc.float32Array({ min: 0, max: 1, noNaN: true, minLength: length, maxLength: length }),
    ),
  );
  const holds = fc.property(readings, (reading) => {
    const { category, kind, sleeveLength, hemLength } = garmentFactsSchema.parse(chooseFacts(reading));
    expect(CATEGORY_OF_KIND[kind]).toBe(category);
    expect(sleeveLength !== null).toBe(hasSleeves(category));
    expect(isClothing(category) ? HEM_LENGTHS_BY_CATEGORY[category] : [null]).toContain(hemLength);
  });
  fc.assert(holds, { seed: 1 });
});
