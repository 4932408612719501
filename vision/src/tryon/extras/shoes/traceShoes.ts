import { padBox } from "../../../geometry/box";
import { centreOf, direction, type Point } from "../../../geometry/point";
import { evenly, largestOf, lerp, quantile, smoothStep } from "../../../geometry/scalar";
import { blur } from "../../../image/blur";
import { depthInside, distanceOutside, grow, shrink } from "../../../image/distance";
import { areaOf, type Mask, maskFrom, placeMask, resizeMask, sampleMask } from "../../../image/mask";
import { keepRegions, partsOf } from "../../../image/regions";
import { pointsIn } from "../../../image/shapes";
import { SKETCH_SIDE } from "../prop";
import type { Make } from "./cut";

/** Each is stretched over the square round a sticker. */
type ShoeMaps = {
  whole: Mask;
  /** What a foot would cover. */
  lining: Mask;
  /** From 0 at the outline of each shoe, even where it lies against the other, to 1 well inside. */
  core: Mask;
  /** From 0 at a heel to 1 at a toe. */
  along: Mask;
};

/** One shoe, on a square that has the sticker's sketch in its middle. `heading` runs from its heel to its toe. */
export type Shoe = Make & { outline: Mask; lining: Mask; heading: Point };

/** In the pixels of a sketch: the room round it, the least area of a shoe's core, and half the width of a stray lace. */
const [MARGIN, LEAST_CORE, STRAY] = [6, 350, 9];
const SQUARE = { left: MARGIN, top: MARGIN, width: SKETCH_SIDE, height: SKETCH_SIDE };
/** The least share of its length that shows of a shoe, and of one that can be worn. */
const SHOWN = { some: 0.3, whole: 0.62 };
/** Its area over the square of its width: what is stubbier is two shoes that could not be parted. */
const LEAST_SLIMNESS = 1.7;
const SURE = { likelihood: 0.9, area: 60 };

/** How much of the way from heel to toe a part of the photo holds. */
const lengthShown = (part: Mask, along: Mask): number => {
  const shares = along.data.filter((_, index) => part.data[index] > 0.5);
  return quantile(shares, 0.97) - quantile(shares, 0.03);
};

const slimnessOf = (shoe: Mask): number => areaOf(shoe) / (2 * largestOf(depthInside(shoe).data)) ** 2;

/** Peels the photo until it falls into two shoes. One that never does holds a lone shoe. */
const findCores = (whole: Mask, core: Mask, along: Mask): Mask[] => {
  for (const peeled of evenly(9, (t) => lerp(0.15, 0.92, t))) {
    const inner = maskFrom(whole, (at) => Number(whole.data[at] * core.data[at] > peeled));
    const cores = partsOf(inner, LEAST_CORE).filter((each) => lengthShown(each, along) > SHOWN.some);
    if (cores.length > 1) return cores;
  }
  return [whole];
};

/** Without what is too thin to be shoe, and smooth where it was parted from its twin. */
const tidied = (shoe: Mask): Mask => {
  const { data } = grow(shrink(shoe, STRAY), STRAY + 2);
  const smooth = blur({ ...shoe, data: data.map((cover, index) => cover * shoe.data[index]) }, 3);
  return maskFrom(shoe, (index) => smoothStep(0.48, 0.68, smooth.data[index]));
};

/** Crisp, and only in the patches that are surely lining in their middle. Skin on a toe cap is worse than none in a gap. */
const withoutDoubts = (lining: Mask): Mask => {
  const crisp = maskFrom(lining, (index) => smoothStep(0.3, 0.5, lining.data[index]));
  const sure = maskFrom(lining, (index) => Number(lining.data[index] > SURE.likelihood));
  const { data } = grow(
    keepRegions(crisp, (_, marked) => marked > SURE.area, sure),
    2,
  );
  return maskFrom(lining, (index) => crisp.data[index] * data[index]);
};

/** The shoes that a photo shows from heel to toe. */
export const traceShoes = (maps: ShoeMaps): Shoe[] => {
  const [whole, lining, core, along] = [maps.whole, maps.lining, maps.core, maps.along].map((map) =>
    placeMask(resizeMask(map, SQUARE), SQUARE, padBox(SQUARE, MARGIN)),
  );
  const sureLining = withoutDoubts(lining);
  const gaps = findCores(whole, core, along).map((each) => distanceOutside(each).data);
  return gaps
    .map((own) => tidied(maskFrom(whole, (at) => (gaps.every((gap) => own[at] <= gap[at]) ? whole.data[at] : 0))))
    .filter((outline) => lengthShown(outline, along) > SHOWN.whole)
    .filter((outline) => gaps.length > 1 || slimnessOf(outline) > LEAST_SLIMNESS)
    .map((outline) => {
      const points = pointsIn(outline);
      const shares = points.map(({ x, y }) => sampleMask(along, x, y));
      const [heel, toe] = [quantile(shares, 0.25), quantile(shares, 0.75)];
      const ends = [points.filter((_, at) => shares[at] <= heel), points.filter((_, at) => shares[at] >= toe)];
      return {
        outline,
        lining: sureLining,
        heading: direction(centreOf(ends[0]), centreOf(ends[1])),
      };
    });
};
