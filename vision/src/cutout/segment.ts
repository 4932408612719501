import { type Box, scaleSize } from "../geometry/box";
import { alphaOf, areaOf, type Mask, maskFrom } from "../image/mask";
import type { Raster } from "../image/raster";
import { CELL, gridFor, runDenseHead } from "../models/denseHead";
import { masksOf, type Models } from "../models/runtime";
import { oddsInDoubt } from "./doubts";
import { type Photo, viewOf } from "./photo";
import { oddsFromBackdrop } from "./plainBackdrop";

/** A piece, or all the pieces, in a box of the photo. Both masks have one size and are stretched over the box. */
export type Cut = {
  box: Box;
  /** The garment's outline, as if nothing lay on it. */
  garment: Mask;
  /** What does lie on it or beside it: a hanger, clips, a hand, hair or a shop's badge. */
  cover: Mask;
  /** The part of a worn jacket's outline that lies between its open halves. */
  lining?: Mask;
};

/** `worn` is how likely the cloth in each patch is to be on a person. */
export type Segmentation = Cut & { worn: Mask };

/** `generosity` multiplies the odds that a pixel is garment. The hanger's head finds more cover, but loses chains. */
export type Scrutiny = { patches: number; generosity: number; head?: "hanger" };

export const USUAL_SCRUTINY: Scrutiny = { patches: 768, generosity: 1 };

/** A picture is already a cutout when the garment is at least this share of what is not transparent. */
const PRECUT_SHARE = 0.6;

/** A cutout's own edge beats ours. Its drop shadow is faint and so is left out. */
const trustTransparency = (view: Raster, garment: Mask, cover: Mask): Mask => {
  const alpha = alphaOf(view);
  const isPrecut = areaOf(garment) > PRECUT_SHARE * areaOf(alpha) && areaOf(alpha) < 0.9 * alpha.data.length;
  return maskFrom(garment, (index) => {
    const wanted = Math.max(garment.data[index], isPrecut ? 1 - 4 * cover.data[index] : 0);
    return Math.min(wanted, alpha.data[index]);
  });
};

export const segment = async (models: Models, photo: Photo, box: Box, scrutiny: Scrutiny): Promise<Segmentation> => {
  const grid = gridFor(box, scrutiny.patches);
  const view = await viewOf(photo, box, scaleSize(grid, CELL));
  const outputs = await runDenseHead(models, scrutiny.head ?? "cutout", view, grid);
  const [likely, cover] = masksOf(outputs.masks);
  const odds = oddsFromBackdrop(view, likely) ?? oddsInDoubt(view, likely, cover);
  const garment = maskFrom(likely, (index) => {
    const favoured = likely.data[index] * scrutiny.generosity * (odds?.data[index] ?? 1);
    return favoured / (favoured + 1 - likely.data[index]);
  });
  const [worn] = masksOf(outputs.worn);
  return { box, garment: photo.hasAlpha ? trustTransparency(view, garment, cover) : garment, cover, worn };
};
