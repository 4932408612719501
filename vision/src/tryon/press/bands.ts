import { evenly, quantiles } from "../../geometry/scalar";
import { grow } from "../../image/distance";
import { type Mask, maskFrom, rowOf } from "../../image/mask";
import { keepRegions } from "../../image/regions";

// No fold or shadow runs level across a whole piece. Levels are in logarithms, and pixels are those at which light is read.

/** Where two blocks of colour meet, `most` of a row changes by `step` levels within `reach` pixels. */
const SEAM = { most: 0.78, step: 0.24, reach: 5 };
/** A stripe of another shade takes `most` of a row. Past `strongest` levels, it is too plain to be taken for a fold. */
const BAND = { most: 0.9, strongest: 0.55 };

/** For each row, the usual one of its values on the cloth if that `share` of them is past `least` one way, and otherwise 0. */
const sharedByRows = (values: Mask, cloth: Mask, share: number, least: number): number[] =>
  evenly(values.height, (_, y) => {
    const row = rowOf(values, y).filter((_, x) => cloth.data[y * cloth.width + x]);
    const [low, usual, high] = quantiles(row, [1 - share, 0.5, share]);
    return low > least || high < -least ? usual : 0;
  });

/** A border or a yoke of another cloth, which is wide enough to pass for a shadow or a second light. */
export const findBlocks = (levels: Float32Array, cloth: Mask): Mask => {
  const rows = SEAM.reach * cloth.width;
  const steps = maskFrom(cloth, (index) =>
    cloth.data[index - rows] && cloth.data[index + rows] ? levels[index + rows] - levels[index - rows] : 0,
  );
  const seams = sharedByRows(steps, cloth, SEAM.most, SEAM.step);
  const blocks = keepRegions(
    maskFrom(cloth, (index, _, y) => (seams[y] ? 0 : cloth.data[index])),
    ({ area, box }, unlike) => box.height > SEAM.reach && unlike > SEAM.most * area,
    maskFrom(cloth, (index) => Number(Math.abs(levels[index]) > SEAM.step)),
  );
  return grow(blocks, SEAM.reach);
};

/** Levels against those of their own band, where the cloth has stripes of another shade. */
export const withoutBands = (levels: Mask, cloth: Mask): Mask => {
  const bands = sharedByRows(levels, cloth, BAND.most, 0).map((band) => (Math.abs(band) < BAND.strongest ? band : 0));
  return maskFrom(levels, (index, _, y) => levels.data[index] - bands[y]);
};
