import type { Recreation } from "@penderie/core";
import { rankMatches } from "@penderie/vision/similarity/rankMatches";
import { namePiece } from "@penderie/vision/similarity/naming";
import type { SeenPiece, Vision } from "@penderie/vision/types";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import { type MediaFile, readMedia } from "../media/files";
import { describeWardrobe } from "./wardrobe";

const ALTERNATIVES = 5;

const asMissing = (piece: SeenPiece): Recreation["missing"][number] => {
  const { kind, colour, pattern } = namePiece(piece);
  return { ...piece.facts, kindName: kind, colourName: colour, pattern };
};

export const recreateLook = async (context: Context, vision: Vision, image: MediaFile): Promise<Recreation> => {
  const pieces = await vision.findOutfitPieces(await readMedia(context, image));
  if (pieces.length === 0) throw new ApiError("noGarment");
  let unused = await describeWardrobe(context, vision, image.userId);
  const recreation: Recreation = { matches: [], missing: [] };
  for (const piece of pieces) {
    const [garmentId, ...others] = rankMatches(piece, unused).map(({ id }) => id);
    if (garmentId)
      recreation.matches.push({ ...piece.facts, garmentId, alternativeIds: others.slice(0, ALTERNATIVES) });
    else recreation.missing.push(asMissing(piece));
    unused = unused.filter(({ id }) => id !== garmentId);
  }
  return recreation;
};
