import { type Box, wholeOf } from "../geometry/box";
import { lerp, smoothStep } from "../geometry/scalar";
import { type Mask, maskFrom, resizeMask } from "../image/mask";
import { cropRaster, type Raster, toRaster, toSharp } from "../image/raster";
import { CELL } from "../models/denseHead";
import type { Models } from "../models/runtime";
import { anyOf, parseParts } from "./parseParts";
import { PARTS, type Parts } from "./person";

/** The share of the figure's height that holds the head, the collar and most long hair. */
const BUST = 0.36;
const ZOOM = 1.2;
/** Garments are better judged whole, so the second reading counts only where either sees one of these. */
const REVISITED = ["hair", "skin", "glasses", "head"] as const;

/**
 * Reads the head and shoulders once more, larger and mirrored, and averages that into the parts. The backbone's patches
 * then fall elsewhere, which settles edges between hair, neck and collar that one reading leaves in doubt.
 */
export const revisitHead = async (models: Models, photo: Raster, box: Box, parts: Parts): Promise<void> => {
  const bust = { ...box, height: Math.ceil(BUST * box.height) };
  const { width } = parts.hair;
  const height = Math.round((parts.hair.height * bust.height) / box.height);
  const mirrored = await toRaster(toSharp(cropRaster(photo, bust)).flop());
  const second = await parseParts(models, mirrored, wholeOf(mirrored), width * height * (ZOOM / CELL) ** 2);

  const unmirror = (mask: Mask): Mask =>
    resizeMask(mask, { width, height }, { ...wholeOf(mask), left: mask.width, width: -mask.width });
  const [before, now] = [anyOf(parts, REVISITED), unmirror(anyOf(second.parts, REVISITED))];
  const say = maskFrom(now, (index, _, y) => {
    // From this close a plain wall can pass for cloth, so what was surely background stays so.
    const figure = smoothStep(0.97, 0.85, parts.background.data[index]);
    return (
      0.5 * figure * smoothStep(1, 0.85, y / height) * smoothStep(0.05, 0.25, before.data[index] + now.data[index])
    );
  }).data;
  for (const part of PARTS) {
    const [{ data }, seen] = [parts[part], unmirror(second.parts[part])];
    for (let index = 0; index < say.length; index++) data[index] = lerp(data[index], seen.data[index], say[index]);
  }
};
