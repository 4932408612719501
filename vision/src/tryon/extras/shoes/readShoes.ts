import { readShoeMaps } from "../../../garment/shoeMaps";
import type { Raster } from "../../../image/raster";
import type { Models } from "../../../models/runtime";
import { unpackLikeness } from "../../../similarity/likeness";
import { type Claim, HEELED, oddsOf } from "../../../similarity/odds";
import type { Likeness } from "../../../types";
import { type Shoe, traceShoes } from "./traceShoes";

/** A heel hardly shows from the front or above, so small odds speak for one. Flat shoes get next to none. */
const ENOUGH = { heeled: 0.28, strapped: 0.75, backless: 0.6 };

export const readShoes = async (models: Models, sticker: Raster, likeness: Likeness): Promise<Shoe[]> => {
  const odds = (shoeCut: Claim["shoeCut"]): number => oddsOf({ shoeCut }, unpackLikeness(likeness));
  const make = {
    isHeeled: odds(HEELED) > ENOUGH.heeled,
    isStrapped: odds(["flatSandal"]) + 2 * odds(["highSandal"]) > ENOUGH.strapped,
    isBackless: odds(["backless"]) > ENOUGH.backless,
  };
  return traceShoes(await readShoeMaps(models, sticker)).map((shoe) => ({ ...shoe, ...make }));
};
