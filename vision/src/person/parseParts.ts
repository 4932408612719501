import type { Box } from "../geometry/box";
import { createMask, inverseOf, type Mask, maskFrom } from "../image/mask";
import { cropRaster, type Raster } from "../image/raster";
import { gridFor, runDenseHead } from "../models/denseHead";
import { masksOf, type Models } from "../models/runtime";
import { type Part, PARTS, type Parts } from "./person";

/** `armShare` is how likely any skin at a pixel is an arm's. */
export type Parse = { parts: Parts; armShare: Mask };

export const partsBy = (maskOf: (part: Part, at: number) => Mask): Parts =>
  Object.fromEntries(PARTS.map((part, at) => [part, maskOf(part, at)])) as Parts;

/** The parts in a box of the photo, seen as about that many patches. */
export const parseParts = async (models: Models, photo: Raster, box: Box, patchCount: number): Promise<Parse> => {
  const outputs = await runDenseHead(models, "person", cropRaster(photo, box), gridFor(box, patchCount));
  const masks = masksOf(outputs.parts);
  return { parts: partsBy((_, at) => masks[at]), armShare: masksOf(outputs.armShare)[0] };
};

export const armsOf = ({ parts, armShare }: Parse): Mask =>
  maskFrom(armShare, (index) => armShare.data[index] * parts.skin.data[index]);

const addTo = (sums: Float32Array, values: Float32Array): void => {
  for (let index = 0; index < sums.length; index++) sums[index] += values[index];
};

/** How likely each pixel is to be any of the named parts. */
export const anyOf = (parts: Parts, names: readonly Part[]): Mask => {
  const sum = createMask(parts.background);
  for (const name of names) addTo(sum.data, parts[name].data);
  return sum;
};

export const FIGURE = PARTS.filter((part) => part !== "background");

/** How likely each pixel is to be any part of a person. */
export const figureOf = ({ background }: Parts): Mask => inverseOf(background);
