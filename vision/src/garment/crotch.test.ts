import { KINDS } from "@penderie/core";
import sharp from "sharp";
import { expect, test } from "vitest";
import { toRaster } from "../image/raster";
import { likeliest } from "./chooseFacts";
import { settleLegs } from "./crotch";

const kindOf = async (hem, odds) => {
  const drawing = `<svg width="300" height="200"><path d="M30 0H270${hem}z"/></svg>`;
  const reading = Float32Array.from(KINDS, (kind) => odds[kind] ?? 0);
  return likeliest(KINDS, await settleLegs(reading, await toRaster(sharp(Buffer.from(drawing))), 0));
};

test.each([
  ["legs that lie apart", "L300 200H170L150 130L130 200H0", "shorts"],
  ["legs that touch", "L300 200H156L150 190L144 200H0", "shorts"],
  ["a high cut", "L300 150L150 200L0 150", "shorts"],
  ["a straight hem", "L300 200H0", "skirt"],
  ["a gently curved hem", "L300 190Q150 210 0 190", "skirt"],
])("in doubt, a bottom with %s is filed by its hem", async (_name, hem, kind) => {
  expect(await kindOf(hem, { shorts: 0.6, skirt: 0.4 })).toBe(kind);
  expect(await kindOf(hem, { shorts: 0.4, skirt: 0.6 })).toBe(kind);
});

test("sure shorts stay shorts although no gap shows between their legs", async () => {
  expect(await kindOf("L300 200H0", { shorts: 0.95, skirt: 0.05 })).toBe("shorts");
});
