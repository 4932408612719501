import { clipBox, squareAround } from "../../geometry/box";
import { smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { cropRaster, type Raster } from "../../image/raster";
import { extractFeatures, type Models } from "../../models/runtime";
import type { Framed } from "./frame";

// As in training/skin/brawn.py: the view's side in pixels and in units.
const [SIDE, SPAN] = [126, 0.6];

/** Guesses at what the clothes hide, each from 0 to 1. */
export type Physique = {
  /** A man's build: a broad chest and thick limbs. */
  brawn: number;
  /** Faint hair on those limbs. That would be the worse mistake, so it needs surer odds. */
  hairiness: number;
};

/** It looks only at the head, as a suit or a heavy coat would mislead it. */
export const guessPhysique = async (models: Models, view: Raster, { pose, unit }: Framed): Promise<Physique> => {
  const head = cropRaster(view, clipBox(squareAround(middleOf(pose.ear), SPAN * unit), view));
  const { brawn } = await models.run("brawn", await extractFeatures(models, head, { width: SIDE, height: SIDE }));
  const odds = Number(brawn.data[0]);
  return { brawn: smoothStep(0.25, 0.55, odds), hairiness: smoothStep(0.62, 0.82, odds) };
};
