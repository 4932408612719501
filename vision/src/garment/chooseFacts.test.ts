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
  eachAttribute((values, name) =>
    Float32Array.from(values, (value) => (odds[name] ? (odds[name][value] ?? 0) : 1 / values.length)),
  );

test("the kinds of a category vote together", () => {
  const facts = chooseFacts(readingOf({ kind: { shirt: 0.4, blazer: 0.35, coat: 0.25 } }));
  expect(facts).toMatchObject({ category: "outer", kind: "blazer" });
});

test("where a piece was worn settles a doubt but does not overrule a certainty", () => {
  expect(chooseFacts(readingOf({ kind: { scarf: 0.8, sweater: 0.2 } }), "top").kind).toBe("sweater");
  expect(chooseFacts(readingOf({ kind: { coat: 0.99, dress: 0.01 } }), "dress").kind).toBe("coat");
});

test("sleeves, hem and warmth never contradict the kind", () => {
  const misleading = { sleeve: { long: 0.99, sleeveless: 0.01 }, hem: { ankle: 0.7, knee: 0.3 }, warmth: { 5: 1 } };
  expect(chooseFacts(readingOf({ ...misleading, kind: { tankTop: 1 } })).sleeveLength).toBe("sleeveless");
  expect(chooseFacts(readingOf({ ...misleading, kind: { shorts: 1 } }))).toMatchObject({
    hemLength: "knee",
    warmth: 2,
  });
});

test.each(["jacket", "hoodie", "coat"])("a %s has long sleeves unless they are plainly short", (kind) => {
  const sleevesFor = (sleeve) => chooseFacts(readingOf({ kind: { [kind]: 1 }, sleeve })).sleeveLength;
  expect(sleevesFor({ short: 0.5, threeQuarter: 0.3, long: 0.2 })).toBe("long");
  expect(sleevesFor({ short: 0.95, long: 0.05 })).toBe("short");
});

test("plain sleeves settle a doubt about the kind", () => {
  const sleeve = { sleeveless: 0.1, short: 0.1, long: 0.8 };
  expect(chooseFacts(readingOf({ kind: { gilet: 0.6, puffer: 0.4 }, sleeve })).kind).toBe("puffer");
  expect(chooseFacts(readingOf({ kind: { tShirt: 0.6, sweater: 0.4 }, sleeve })).kind).toBe("sweater");
});

test("a hem that may lie either way is put between, and one too long for its kind at the longest", () => {
  const hemOf = (kind, hem) => chooseFacts(readingOf({ kind: { [kind]: 1 }, hem })).hemLength;
  expect(hemOf("skirt", { thigh: 0.4, knee: 0.25, calf: 0.35 })).toBe("knee");
  expect(hemOf("hoodie", { hip: 0.3, thigh: 0.1, knee: 0.6 })).toBe("thigh");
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
