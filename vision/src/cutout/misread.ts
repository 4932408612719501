import { isClothing } from "@penderie/core";
import { boxAround, clipBox } from "../geometry/box";
import { unionOf } from "../image/area";
import { areaOf, type Mask, reframeMask } from "../image/mask";
import { cropRaster, type Raster } from "../image/raster";
import type { WornPiece } from "../person/cutPiece";
import { paletteOverlap } from "./palette";
import { raggedness } from "./tidy";

/** An outfit was misread if its pieces make up less than `share` of it, or if its only garment is this ragged. */
const MISREAD = { share: 0.55, raggedness: 0.02 };
/** A top and a jacket with this much of their colours in common are one garment. */
const SAME_CLOTH = 0.55;

export const areaInView = ({ mask, box }: WornPiece): number =>
  (areaOf(mask) * box.width * box.height) / mask.data.length;

/** The person's head can lose its bearings in a close-up, which the cutout head then does better by itself. */
export const isMisread = (pieces: WornPiece[], clothes: Mask): boolean => {
  if (pieces.reduce((sum, piece) => sum + areaInView(piece), 0) < MISREAD.share * areaOf(clothes)) return true;
  const garments = pieces.filter(({ category }) => isClothing(category));
  return (
    garments.length === 1 && raggedness(garments[0].mask) > Math.max(MISREAD.raggedness, 1.5 * raggedness(clothes))
  );
};

/** A cardigan or a loose shirt is often read as part top and part jacket. The larger part then takes the other in. */
export const withLayersJoined = (view: Raster, pieces: WornPiece[]): WornPiece[] => {
  const layers = pieces.filter(({ category }) => category === "top" || category === "outer");
  if (layers.length < 2) return pieces;
  const box = clipBox(boxAround(layers[0].box, layers[1].box), view);
  const both = (pick: (layer: WornPiece) => Mask): Mask[] =>
    layers.map((layer) => reframeMask(pick(layer), layer.box, box));
  const [larger, smaller] = both(({ mask }) => mask);
  if (paletteOverlap(cropRaster(view, box), larger, smaller) < SAME_CLOTH) return pieces;
  const occluders = {
    hair: unionOf(...both(({ occluders }) => occluders.hair)),
    other: unionOf(...both(({ occluders }) => occluders.other)),
  };
  const whole = {
    ...layers[0],
    box,
    mask: unionOf(larger, smaller),
    occluders: { ...layers[0].occluders, ...occluders },
  };
  return [whole, ...pieces.filter((piece) => !layers.includes(piece))];
};
