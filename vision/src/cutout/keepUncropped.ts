import { describeSticker } from "../garment/describe";
import type { Models } from "../models/runtime";
import type { Sticker } from "../types";
import { openPhoto, viewOf } from "./photo";
import { finishSticker } from "./sticker";

/** The whole photo as a sticker, the way up that it was taken. */
export const keepUncropped = async (models: Models, bytes: Uint8Array): Promise<Sticker> => {
  const picture = await viewOf(await openPhoto(bytes));
  const levels = { ...picture, data: new Uint8Array(picture.width * picture.height).fill(255) };
  return finishSticker(picture, levels, async (small) => ({
    ...(await describeSticker(models, small)),
    quarterTurns: 0,
  }));
};
