import { lengthOf } from "../../../geometry/box";
import { within, without } from "../../../image/area";
import { grow, shrink } from "../../../image/distance";
import { areaOf, luminanceOf, type Mask, maskFrom } from "../../../image/mask";
import { keepRegions } from "../../../image/regions";
import type { Layout } from "./layout";

/** In cells: half the width of the widest strap or strand. */
export const THIN = 2;
/** In cells: a thin part of a bag that is smaller than this is a corner. */
const LEAST_STUB = 10;
/** A strap stands out from both its sides by this share of white. */
const BOLD = 0.2;
/** In units: a longer line is a kerb or a rail. */
const LONGEST = 0.8;
/** Cells to each one of its width and height. With more, they are the joints of a pavement. */
const SPARSE = 8;

/** How much lighter or darker each cell is than those on both its sides. An edge leaves nothing, and nor does blur. */
export const strandsIn = ({ width, data }: Mask): Float32Array => {
  const strands = new Float32Array(data.length);
  for (const step of [THIN, THIN * width]) {
    for (let at = step; at < data.length - step; at++) {
      const before = data[at] - data[at - step];
      const after = data[at] - data[at + step];
      if (before * after > 0) strands[at] = Math.max(strands[at], Math.min(Math.abs(before), Math.abs(after)));
    }
  }
  return strands;
};

/** The rest of a bag's strap, from where the reading lost it. */
export const straps = ({ cells, figure, bag, toFigure, unit }: Layout): Mask => {
  const thin = within(without(figure, grow(shrink(figure, THIN + 1), THIN + 2)), grow(bag, THIN));
  const stubs = keepRegions(thin, ({ area }) => area >= LEAST_STUB);
  if (areaOf(stubs) === 0) return stubs;
  const strands = strandsIn(luminanceOf(cells));
  const bold = maskFrom(cells, (index) => Number(toFigure[index] > 0 && strands[index] > BOLD));
  return keepRegions(
    grow(bold, THIN),
    ({ area, box }, onStub) => onStub > 0 && area < SPARSE * (box.width + box.height) && lengthOf(box) < LONGEST * unit,
    stubs,
  );
};
