import { lerp, smoothStep } from "../../../geometry/scalar";
import { unionOf } from "../../../image/area";
import { grow, shrink } from "../../../image/distance";
import { type Mask, maskFrom } from "../../../image/mask";
import { luminance, type Raster } from "../../../image/raster";
import { type Layout, REACH, RIM, SPARED, TOUCHING } from "./layout";
import { barrierFrom, channelGap, crispnessOf, meanAround, oddnessAt } from "./oddness";

/** In units: how far to each side the background is compared with. */
const SURROUNDINGS = 0.4;
/** A leftover stands out by this many levels, and by this many times what the background varies by. */
const STANDS_OUT = {
  worn: { levels: 10, times: 2 },
  carried: { levels: 5, times: 1.6 },
  doubted: { levels: 5, times: 0.4 },
  crisp: { levels: 3, times: 3.2 },
};
/** In cells: the distance over which that is measured. */
const STEP = 4;
/** A colour belongs to the background if this share of it is alike. */
const COMMON = 0.035;
/** A shadow has less than this share of the lightness around it. */
const SHADE = 0.85;
/** In levels: a higher barrier parts one thing from another. */
const SHUT_OFF = 20;

/** `clear` is off the figure's rim. `barrier` is from the open. */
type Study = Layout & Record<"clear" | "light", Mask> & { cells: Raster; barrier: Float32Array; reach: number };

const limitOf = (kind: keyof typeof STANDS_OUT, usual: number): number =>
  STANDS_OUT[kind].levels + STANDS_OUT[kind].times * usual;

/** In place: two hues, and between them a lightness in which shadows count for more. */
const toOpponents = ({ data }: Raster): void => {
  const lifted = Uint8Array.from({ length: 256 }, (_, level) => 255 * (level / 255) ** 0.7);
  for (let at = 0; at < data.length; at += 4) {
    const lightness = lifted[Math.floor(luminance(data[at], data[at + 1], data[at + 2]))];
    data[at] = 128 + 1.3 * (data[at] - data[at + 1]);
    data[at + 2] = 128 + 1.3 * (data[at + 2] - data[at + 1]);
    data[at + 1] = lightness;
  }
};

const isSpared = ({ toFigure, toKept, unit }: Layout, index: number): boolean =>
  toFigure[index] < RIM || toKept[index] < Math.min(SPARED * unit, toFigure[index] + TOUCHING);

const colourLimits = ({ cells, open, reach, toCarried, toDoubted, unit }: Study): Float32Array => {
  const [ahead, last] = [STEP * (cells.width + 1), open.data.length - 1];
  const changes = maskFrom(cells, (index) => channelGap(cells.data, index, cells.data, Math.min(last, index + ahead)));
  return meanAround(changes, open, reach).map((usual, index) => {
    const isWorn = smoothStep(REACH.worn, REACH.carried, toCarried[index] / unit);
    const limit = lerp(limitOf("carried", usual), limitOf("worn", usual), isWorn);
    return lerp(limitOf("doubted", usual), limit, smoothStep(0, REACH.worn, toDoubted[index] / unit));
  });
};

/** Away from a bag, only a shadow is broad. */
const byColour = (study: Study): Float32Array => {
  const { cells, light, clear, barrier, reach, toCarried, toKept, unit } = study;
  const [limits, usualLight] = [colourLimits(study), meanAround(light, clear, reach >> 1)];
  const oddnessAmong = (counted: (index: number) => boolean): ((index: number) => number) => {
    const counts = clear.data.map((isClear, index) => isClear && Number(counted(index)));
    const company = { reach: { width: reach, height: reach >> 1 }, counts, share: COMMON };
    return (index) => oddnessAt(cells, index, company) / limits[index];
  };
  const againstOpen = oddnessAmong((index) => barrier[index] < limits[index]);
  const oddness = limits.map((limit, index) => {
    if (barrier[index] < limit || isSpared(study, index)) return 0;
    const isShadow = light.data[index] < SHADE * usualLight[index];
    return isShadow || toCarried[index] < REACH.carried * unit ? againstOpen(index) : 0;
  });
  // A bystander's head is as odd as a tassel, but the rest of them would stay.
  const againstRest = oddnessAmong((index) => oddness[index] < 0.5 && toKept[index] > SPARED * unit);
  return oddness.map((odd, index) =>
    odd > 1 && !clear.data[index] && againstRest(index) > 0.7 ? 1 : Math.min(odd, 0.9),
  );
};

const byFocus = (study: Study): Float32Array => {
  const { light, open, clear, barrier, reach, toFigure } = study;
  // The edge between two things that both run on into the open is no leftover's.
  const shutOff = maskFrom(light, (index) => Number(barrier[index] > SHUT_OFF && toFigure[index] > 0));
  const crispness = crispnessOf(light, unionOf(open, grow(shrink(shutOff, RIM), TOUCHING)));
  // Squared, so that a few sharp edges around show that the background is in focus too.
  const squares = maskFrom(crispness, (index) => crispness.data[index] ** 2);
  const closeBy = meanAround(squares, clear, reach);
  return meanAround(squares, open, reach).map((inOpen, index) => {
    if (toFigure[index] <= RIM + 1 || isSpared(study, index)) return 0;
    const usual = Math.sqrt(Math.max(inOpen, closeBy[index] / 2));
    return Math.min(crispness.data[index], 1.5 * barrier[index]) / limitOf("crisp", usual);
  });
};

/** For each cell near the figure, how unlike the background it is in colour or in focus. From 1 up it stands out. */
export const standingOut = (cells: Raster, layout: Layout): Mask => {
  const { figure, open, toFigure, unit } = layout;
  toOpponents(cells);
  const study = {
    ...layout,
    cells,
    clear: maskFrom(cells, (index) => Number(toFigure[index] > TOUCHING)),
    light: maskFrom(cells, (index) => cells.data[index * 4 + 1]),
    barrier: barrierFrom(open, figure, cells),
    reach: Math.round(SURROUNDINGS * unit),
  };
  const [colour, focus] = [byColour(study), byFocus(study)];
  return maskFrom(cells, (index) => Math.max(colour[index], focus[index]));
};
