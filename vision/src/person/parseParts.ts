import type { Box } from "../geometry/box";
import { createMask, type Mask } from "../image/mask";
import { cropRaster, type Raster } from "../image/raster";
import { gridFor, runDenseHead } from "../models/denseHead";
import { masksOf, type Models } from "../models/runtime";
import { type Part, PARTS, type Parts } from "./person";

/** `armShare` is how likely any skin at a pixel is an arm's. */
type Parse = { parts: Parts; armShare: Mask };

/** The parts in a box of the photo, seen as about that many patches. */
export const parseParts = async (models: Models, photo: Raster, box: Box, patchCount: number): Promise<Parse> => {
  const outputs = await runDenseHead(models, "person", cropRaster(photo, box), gridFor(box, patchCount));
  const parts = Object.fromEntries(masksOf(outputs.parts).map((mask, at) => [PARTS[at], mask])) as Parts;
  return { parts, armShare: masksOf(outputs.armShare)[0] };
};

/** How likely each pixel is to be any of the named parts. */
export const anyOf = (parts: Parts, names: readonly Part[]): Mask => {
  const sum = createMask(parts.background);
  for (const name of names) {
    const { data } = parts[name];
    for (let index = 0; index < data.length; index++) sum.data[index] += data[index];
  }
  return sum;
};

export const FIGURE = PARTS.filter((part) => part !== "background");

/** Hands a share, from 0 to 1 at each pixel, of some parts over to another. */
export const reassign = (parts: Parts, from: readonly Part[], to: Part, share: Mask): void => {
  const taker = parts[to].data;
  for (const name of from) {
    if (name === to) continue;
    const giver = parts[name].data;
    for (let index = 0; index < giver.length; index++) {
      const amount = giver[index] * share.data[index];
      giver[index] -= amount;
      taker[index] += amount;
    }
  }
};
