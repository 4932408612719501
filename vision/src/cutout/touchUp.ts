import sharp from "sharp";
import { describeSticker } from "../garment/describe";
import { clipBox, padBox, wholeOf } from "../geometry/box";
import { firm, without } from "../image/area";
import { grow } from "../image/distance";
import { boundsOf, maskFrom, resizeMask } from "../image/mask";
import type { Models } from "../models/runtime";
import { boxInPhoto } from "../geometry/frames";
import { Refusal } from "../refusal";
import type { Sticker, TouchUpRequest } from "../types";
import { applyStroke } from "./brush";
import { liftOut } from "./edge";
import { liningAmong } from "./lining";
import { nameInRoom } from "./nameInRoom";
import { paintOver } from "./paintOver";
import { fitWithin, openPhoto, viewOf } from "./photo";
import { finishSticker, trim } from "./sticker";
import { PAINTED } from "./storedMask";

/** In pixels: the background's colour is read from this far around the piece. */
const MARGIN = 12;
/** In pixels: about the size of the cutout head's own masks. */
const OUTLINE_LENGTH = 512;

export const touchUp = async (models: Models, request: TouchUpRequest): Promise<Sticker> => {
  const { data, info } = await sharp(request.mask).extractChannel(0).raw().toBuffer({ resolveWithObject: true });
  const levels = { width: info.width, height: info.height, data };
  for (const stroke of request.strokes) applyStroke(levels, stroke);
  const opacity = maskFrom(levels, (index) => Math.min(data[index] / PAINTED, 1));
  const bounds = boundsOf(opacity);
  if (!bounds) throw new Refusal("emptyTouchUp");

  const photo = await openPhoto(request.photo);
  const kept = clipBox(padBox(bounds, MARGIN), levels);
  const box = boxInPhoto(kept, levels, wholeOf(photo));
  const picture = await viewOf(photo, box, fitWithin(kept));
  const outline = resizeMask(opacity, fitWithin(kept, OUTLINE_LENGTH), kept);
  const painted = resizeMask(
    maskFrom(levels, (index) => Number(data[index] === PAINTED)),
    outline,
    kept,
  );
  const lining = liningAmong(painted, outline);
  paintOver(picture, outline, { hidden: grow(without(firm(painted), grow(lining, 1)), 1), lining });
  const lifted = liftOut(picture, outline, resizeMask(opacity, picture, kept));
  const piece = trim(lifted);
  if (!piece) throw new Refusal("emptyTouchUp");
  const { quarterTurns } = request;
  const sticker = await finishSticker(piece, levels, async (small) => ({
    ...(await describeSticker(models, small)),
    quarterTurns,
  }));
  return nameInRoom(models, sticker, { photo, lifted, box, mask: outline });
};
