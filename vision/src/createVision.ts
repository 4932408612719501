import sharp from "sharp";
import { cutOut } from "./cutout/cutOut";
import { keepUncropped } from "./cutout/keepUncropped";
import { touchUp } from "./cutout/touchUp";
import { preparePhoto } from "./image/preparePhoto";
import { loadModels, type ModelSettings } from "./models/runtime";
import { findOutfitPieces } from "./similarity/findOutfitPieces";
import { measureLikeness } from "./similarity/measureLikeness";
import { analyseGarment } from "./tryon/analyseGarment";
import { analyseBody } from "./tryon/body/analyseBody";
import { renderLook } from "./tryon/renderLook";
import type { Vision } from "./types";
import { warmUp } from "./warmUp";

export type WarmableVision = Vision & { warmUp(): Promise<void> };

export const createVision = async (settings: ModelSettings): Promise<WarmableVision> => {
  sharp.concurrency(settings.threads);
  const models = await loadModels(settings);
  return {
    warmUp: () => warmUp(models),
    preparePhoto,
    cutOut: (request) => cutOut(models, request),
    keepUncropped: (photo) => keepUncropped(models, photo),
    touchUp: (request) => touchUp(models, request),
    measureLikeness: (sticker) => measureLikeness(models, sticker),
    analyseGarment: (piece) => analyseGarment(models, piece),
    analyseBody: (photo) => analyseBody(models, photo),
    renderLook,
    findOutfitPieces: (photo) => findOutfitPieces(models, photo),
  };
};
