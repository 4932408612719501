import { clamp, median } from "../../geometry/scalar";
import { blur, boxBlur } from "../../image/blur";
import { type Mask, maskFrom } from "../../image/mask";

/** The share of a piece that is of one hue when it has no print or second colour. */
const ONE_HUE = 0.8;
/** In pixels, at the size at which light is read: a crumple is narrower than this, and wider than a weave or a fine check. */
const WIDEST = 7;
/** In logarithms: the usual depth of crumples that still looks like cloth, and the largest share that is taken out. */
const DEPTH = { left: 0.055, mostRemoved: 0.6 };

/**
 * The shading of a shiny or crumpled jacket looks molten once it is widened to fit a body. Takes the levels that
 * `hangingFolds` does, and gives how much of each to take out, or null where the cloth is calm or patterned.
 */
export const excessCrumples = (levels: Mask, clothArea: number): Float32Array | null => {
  const known = [...levels.data.keys()].filter((index) => Number.isFinite(levels.data[index]));
  if (known.length < ONE_HUE * clothArea) return null;
  const filled = maskFrom(levels, (index) => clamp(levels.data[index] || 0, -0.6, 0.6));
  const [fine, wide] = [boxBlur(filled, 1).data, blur(filled, WIDEST).data];
  const removed = 1 - DEPTH.left / median(known.map((index) => Math.abs(fine[index] - wide[index])));
  if (removed < 0.15) return null;
  return levels.data.map((level, index) =>
    Number.isNaN(level) ? 0 : Math.min(removed, DEPTH.mostRemoved) * (fine[index] - wide[index]),
  );
};
