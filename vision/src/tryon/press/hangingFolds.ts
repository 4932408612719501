import { clamp, evenly, median, smoothStep } from "../../geometry/scalar";
import { createMask, type Mask, maskFrom } from "../../image/mask";

/** In pixels each way, at the size at which light is read: a fold runs at least this far down the piece, and a letter does not. */
const LENGTH = 11;
/** The share of a fold that is taken out. All of it would leave flat bands, which read as stripes. */
const REMOVED = 0.55;
/** In logarithms: what differs from the ground by this much is a panel of another colour. */
const PANEL = [1, 1.4] as const;
/** Plain cloth mostly changes less than this from one pixel to the next: downward in logarithms, and across as a share of its shading. */
const PLAIN_STEP = { down: 0.04, across: 0.58 };

/**
 * A piece on a hanger falls in long folds, whose shadows are far too deep for one that a body fills. Given the brightness
 * of each pixel of ground cloth in logarithms, and NaN for all others, this gives how much of it to take out.
 */
export const hangingFolds = (levels: Mask): Float32Array => {
  const { width, height, data } = levels;
  const medianOf = (count: number, valueAt: (at: number) => number): number => {
    const known = evenly(count, (_, at) => valueAt(at)).filter(Number.isFinite);
    return known.length > 0 ? median(known) : 0;
  };
  const [shading, stepAcross, stepDown] = [0, 1, width].map((next) =>
    medianOf(data.length, (index) => Math.abs(data[index] - (next && data[index + next]))),
  );
  if (stepDown > PLAIN_STEP.down || stepAcross > PLAIN_STEP.across * shading) return createMask(levels).data;
  // What a whole row shares is a band of colour.
  const bands = evenly(height, (_, y) => medianOf(width, (x) => data[y * width + x]));
  return maskFrom(levels, (index, _, y) => {
    if (Number.isNaN(data[index])) return 0;
    const own = data[index] - bands[y];
    const along = medianOf(
      LENGTH,
      (at) => data[index + (2 * at + 1 - LENGTH) * width] - bands[y + 2 * at + 1 - LENGTH],
    );
    const fold = clamp(along, Math.min(0, own), Math.max(0, own));
    return REMOVED * fold * (1 - smoothStep(...PANEL, Math.abs(fold)));
  }).data;
};
