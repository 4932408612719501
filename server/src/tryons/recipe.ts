import { type FixReason, type GarmentFacts, tryOnObstacle } from "@penderie/core";
import type { Look, LookRequest, Vision } from "@penderie/vision/types";
import { getUser } from "../accounts/users";
import type { Context } from "../context";
import { factsOf } from "../garments/facts";
import type { GarmentRow } from "../garments/garments";
import { ApiError } from "../http/apiError";
import { analyseBodyPhoto, analyseSticker } from "../media/analyses";
import { findPicture } from "../media/files";

/** All that decides how a picture looks, so that Refine can make the same one again. */
export type Recipe = {
  bodyPhotoKey: string;
  pieces: { id: string; stickerKey: string; facts: GarmentFacts }[];
  fix: FixReason | null;
};

/** Throws whatever stands in the way of a try-on, before anything is charged. */
export const writeRecipe = (
  context: Context,
  userId: string,
  garments: GarmentRow[],
  fix: FixReason | null,
): Recipe => {
  const { bodyPhotoKey } = getUser(context, userId);
  if (!bodyPhotoKey) throw new ApiError("bodyPhotoNeeded");
  const pieces = garments.map((garment) => {
    if (!garment.stickerKey) throw new ApiError("notReady", `Garment ${garment.id} has no sticker yet.`);
    return { id: garment.id, stickerKey: garment.stickerKey, facts: factsOf(garment) };
  });
  const obstacle = tryOnObstacle(garments);
  if (obstacle) throw new ApiError(obstacle);
  return { bodyPhotoKey, pieces, fix };
};

export const requireSources = (context: Context, { bodyPhotoKey, pieces }: Recipe): void => {
  const keys = [bodyPhotoKey, ...pieces.map(({ stickerKey }) => stickerKey)];
  if (!keys.every((key) => findPicture(context, key))) throw new ApiError("sourcesGone");
};

export const renderRecipe = async (
  context: Context,
  vision: Vision,
  { userId, input: recipe }: { userId: string; input: Recipe },
  quality: LookRequest["quality"],
): Promise<Look> => {
  try {
    const body = await analyseBodyPhoto(context, vision, { userId, key: recipe.bodyPhotoKey });
    const pieces = [];
    for (const { id, facts, stickerKey } of recipe.pieces) {
      const { picture, analysis } = await analyseSticker(context, vision, { userId, key: stickerKey }, facts);
      pieces.push({ id, facts, sticker: picture, analysis });
    }
    return await vision.renderLook({
      bodyPhoto: body.picture,
      bodyAnalysis: body.analysis,
      pieces,
      fix: recipe.fix,
      quality,
    });
  } catch (error) {
    requireSources(context, recipe);
    throw error;
  }
};
