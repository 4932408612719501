import { type Box, wholeOf } from "../geometry/box";
import { lerp, smoothStep } from "../geometry/scalar";
import { resizeMask } from "../image/mask";
import { cropRaster, type Raster, toRaster, toSharp } from "../image/raster";
import { CELL } from "../models/denseHead";
import type { Models } from "../models/runtime";
import { parseParts } from "./parseParts";
import { PARTS, type Parts } from "./person";

/** The share of the figure's height that holds the head, the collar and most long hair. */
const BUST = 0.36;
const ZOOM = 1.2;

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

  for (const part of PARTS) {
    const seen = second.parts[part];
    const unmirrored = resizeMask(seen, { width, height }, { ...wholeOf(seen), left: seen.width, width: -seen.width });
    const { data } = parts[part];
    for (let y = 0, index = 0; y < height; y++) {
      const say = 0.5 * smoothStep(1, 0.85, y / height);
      for (let x = 0; x < width; x++, index++) data[index] = lerp(data[index], unmirrored.data[index], say);
    }
  }
};
