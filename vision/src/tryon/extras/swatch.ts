import type { Box } from "../../geometry/box";
import { clamp } from "../../geometry/scalar";
import { boxPatch, type Patch } from "../../geometry/strip";
import type { Mask } from "../../image/mask";

/** The largest upright rectangle that is all material. */
export const findSwatch = ({ data, width, height }: Mask): Box => {
  const runs = new Int32Array(width);
  let best = { left: width >> 1, top: height >> 1, width: 1, height: 1 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      runs[x] = data[y * width + x] > 0.5 ? runs[x] + 1 : 0;
      for (let left = x, run = runs[x]; left >= 0 && runs[left] > 0; left--) {
        run = Math.min(run, runs[left]);
        if (run * (x - left + 1) > best.width * best.height)
          best = { left, top: y - run + 1, width: x - left + 1, height: run };
      }
    }
  }
  return best;
};

/** A length of a piece's cloth, `slimness` times as long as it is wide, however the piece was folded for its photo. */
export const lengthOfCloth = (mask: Mask, slimness: number): Patch => {
  const swatch = findSwatch(mask);
  const [short, long] = [Math.min(swatch.width, swatch.height), Math.max(swatch.width, swatch.height)];
  const share = clamp((1.5 * long) / (slimness * short), 0.4, 0.92);
  return (u, v) => {
    const travelled = ((1 - v) * slimness * share * short) / long;
    const [aside, along] = [0.5 + (u - 0.5) * share, Math.abs((travelled % 2) - 1)];
    return swatch.height === long ? boxPatch(swatch)(aside, along) : boxPatch(swatch)(along, aside);
  };
};
