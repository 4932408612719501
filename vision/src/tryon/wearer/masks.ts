import { smoothStep } from "../../geometry/scalar";
import { createMask, type Mask } from "../../image/mask";

const FAINT = 0.02;

/** The mask times a share for each pixel's centre. The share is only asked for where the mask holds something. */
export const where = (mask: Mask, share: (x: number, y: number, index: number) => number): Mask => {
  const { data, width } = mask;
  const part = createMask(mask);
  for (let index = 0; index < data.length; index++) {
    if (data[index] > FAINT)
      part.data[index] = data[index] * share((index % width) + 0.5, Math.floor(index / width) + 0.5, index);
  }
  return part;
};

/** Turns a likelihood into an opacity: what is likely becomes solid and what is unlikely goes. */
export const firm = (mask: Mask): Mask =>
  where(mask, (_x, _y, index) => smoothStep(0.25, 0.8, mask.data[index]) / mask.data[index]);
