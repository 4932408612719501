import { COLOURS } from "@penderie/core";
import { likeliest } from "../garment/chooseFacts";
import { readSquare } from "../garment/readSquare";
import { readShoeMaps } from "../garment/shoeMaps";
import { type Outline, SQUARE } from "../garment/squares";
import { clipBox, lengthOf, padBox } from "../geometry/box";
import { boxInMask } from "../geometry/frames";
import { firm, without } from "../image/area";
import { cropMask, placeMask, reframeMask, resizeMask } from "../image/mask";
import type { Raster } from "../image/raster";
import type { Models } from "../models/runtime";
import { packLikeness, unpackLikeness } from "../similarity/likeness";
import type { Sticker } from "../types";
import { type Photo, viewOf } from "./photo";

/** Where a sticker was cut from. `lifted` is the piece alone, over the same box as the mask. */
type Origin = Outline & { photo: Photo; lifted: Raster };

/** What is shown around the piece, as a share of its length. The same as in training/facts/squares.py. */
const ROOM = 1;
/** The room seldom betters a name with these odds, so four stickers in five are spared the reading. */
const SURE = 0.6;

/** Shoes go by the colour that shows when they are worn, though from above most of a pump is its insole. */
const uppersOf = async (models: Models, { lifted, box }: Origin): Promise<Outline> => {
  const { whole, lining } = await readShoeMaps(models, lifted);
  const side = lengthOf(box);
  const [left, top] = [box.left - (side - box.width) / 2, box.top - (side - box.height) / 2];
  return { box: { left, top, width: side, height: side }, mask: without(whole, firm(resizeMask(lining, whole))) };
};

/** Names the colour again with the room in view, which tells a white shirt in dim light from a grey one. */
export const nameInRoom = async (models: Models, sticker: Sticker, origin: Origin): Promise<Sticker> => {
  const traits = unpackLikeness(sticker.likeness);
  const isShoes = sticker.facts.category === "shoes";
  if (!isShoes && Math.max(...traits.colour) >= SURE) return sticker;

  const frame = clipBox(padBox(origin.box, ROOM * lengthOf(origin.box)), origin.photo);
  const [picture, { box, mask }] = await Promise.all([
    viewOf(origin.photo, frame, SQUARE),
    isShoes ? uppersOf(models, origin) : origin,
  ]);
  // Whatever touches the edge of a reframed mask runs on beyond it.
  const place = clipBox(boxInMask(box, SQUARE, frame), SQUARE);
  const piece = placeMask(cropMask(reframeMask(mask, box, frame, SQUARE), place), place, SQUARE);
  const { colour } = await readSquare(models, { picture, piece });
  return {
    ...sticker,
    facts: { ...sticker.facts, colour: likeliest(COLOURS, colour) },
    likeness: packLikeness({ ...traits, colour }),
  };
};
