import { scaleSize } from "../../geometry/box";
import { lerp, smoothStep } from "../../geometry/scalar";
import { type Area, firm, unionOf } from "../../image/area";
import { distanceOutside, grow, shrink } from "../../image/distance";
import { type Mask, maskFrom, resizeMask } from "../../image/mask";
import { luminance, type Raster, resizeRaster } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import { barrierFrom, colourGap, crispnessOf, meanAround, oddnessAt } from "../../inpaint/oddness";
import type { Figure } from "./figure";
import type { BodyParts } from "./frame";

/** Cells of this many pixels average out grain and weave. */
const CELL = 3;
/** In units: how far a leftover may reach from the clothes, and from a bag or what may be one. */
const REACH = { worn: 0.14, carried: 0.36 };
/** In units: how far to each side the background is compared with. */
const SURROUNDINGS = 0.4;
/** A leftover stands out by this many levels, and by this many times what the open background varies by. */
const STANDS_OUT = {
  worn: { levels: 10, times: 2 },
  carried: { levels: 5, times: 1.6 },
  doubted: { levels: 5, times: 0.4 },
  crisp: { levels: 4, times: 4.5 },
};
/** In cells: over what distance colour varies, how far the figure tints its rim, and what counts as touching it. */
const [STEP, RIM, TOUCHING] = [4, 1.5, 3.5];
/** In cells: a gap narrower than twice this lies in the shade of both its sides. */
const CRANNY = 3;
/** In units: the head and the shoes stay, and so do their wisps, laces and shadows up to this far. */
const SPARED = 0.12;
/** How likely the reading finds it that a cell is the person. */
const LIKELY = { hardly: 0.02, possibly: 0.17, surely: 0.8 };

/** The figure, the broad patches that the reading doubts, and how many cells away each kind of thing is. */
type Layout = Record<"figure" | "doubted", Mask> &
  Record<"toFigure" | "toKept" | "toCarried" | "toDoubted", Float32Array>;

/** Two hues, and a lightness in which shadows count for more. */
const toOpponents = (cells: Raster): Raster => {
  const { data } = cells;
  const lifted = Uint8Array.from({ length: 256 }, (_, level) => 255 * (level / 255) ** 0.7);
  for (let at = 0; at < data.length; at += 4) {
    const lightness = lifted[Math.floor(luminance(data[at], data[at + 1], data[at + 2]))];
    data[at] = 128 + 1.3 * (data[at] - data[at + 1]);
    data[at + 2] = 128 + 1.3 * (data[at + 2] - data[at + 1]);
    data[at + 1] = lightness;
  }
  return cells;
};

const layOut = (parts: BodyParts, cells: Raster, armpits: number): Layout => {
  const coarse = (...areas: Area[]): Mask => unionOf(...areas.map((area) => resizeMask(area, cells)));
  const whole = coarse(parts.whole).data;
  const figure = maskFrom(cells, (index) => Number(whole[index] > LIKELY.possibly));
  const doubted = shrink(
    maskFrom(cells, (index, _, y) =>
      Number(y > armpits && whole[index] > LIKELY.hardly && whole[index] < LIKELY.surely),
    ),
    RIM,
  );
  const [kept, carried] = [coarse(parts.hair, parts.head, parts.shoes), unionOf(coarse(parts.bag), doubted)];
  const [toFigure, toKept, toCarried, toDoubted] = [figure, kept, carried, doubted].map(
    (mask) => distanceOutside(mask).data,
  );
  return { figure, doubted, toFigure, toKept, toCarried, toDoubted };
};

/** For each cell near the figure, how unlike the background it is in colour or in focus. From 1 up it stands out. */
const standingOut = (cells: Raster, { figure, toFigure, toKept, toCarried, toDoubted }: Layout, unit: number): Mask => {
  const open = maskFrom(cells, (index) =>
    Number(toFigure[index] > REACH.worn * unit && toCarried[index] > REACH.carried * unit),
  );
  const [reach, last] = [Math.round(SURROUNDINGS * unit), open.data.length - 1];
  const changes = maskFrom(cells, (index) =>
    colourGap(cells.data, index, cells.data, Math.min(last, index + STEP * (cells.width + 1))),
  );
  const [barrier, crispness] = [barrierFrom(open, figure, cells), crispnessOf(cells)];
  const clear = maskFrom(cells, (index) => Number(toFigure[index] > TOUCHING));
  const usualCrispness = meanAround(crispness, clear, reach >> 1);
  const limitOf = (kind: keyof typeof STANDS_OUT, usual: number): number =>
    STANDS_OUT[kind].levels + STANDS_OUT[kind].times * usual;
  const limits = meanAround(changes, open, reach).map((usual, index) => {
    const isWorn = smoothStep(REACH.worn, REACH.carried, toCarried[index] / unit);
    const limit = lerp(limitOf("carried", usual), limitOf("worn", usual), isWorn);
    return lerp(limitOf("doubted", usual), limit, smoothStep(0, REACH.worn, toDoubted[index] / unit));
  });

  const among = (counts: Float32Array) => ({ reach: { width: reach, height: reach >> 1 }, counts, share: 0.035 });
  const runningOn = among(clear.data.map((isClear, index) => isClear * Number(barrier[index] < limits[index])));
  const isSpared = (index: number): boolean =>
    toFigure[index] < RIM || toKept[index] < Math.min(SPARED * unit, toFigure[index] + TOUCHING);
  // What is broad and lighter than its surroundings, but on no bag, is a door frame or a car.
  const light = maskFrom(cells, (index) => cells.data[index * 4 + 1]);
  const usualLight = meanAround(light, clear, reach >> 1);
  const mayBeBroad = (index: number): boolean =>
    light.data[index] < usualLight[index] || toCarried[index] < REACH.carried * unit;
  const byColour = limits.map((limit, index) =>
    barrier[index] < limit || isSpared(index) || !mayBeBroad(index) ? 0 : oddnessAt(cells, index, runningOn) / limit,
  );
  // A bystander's head is as odd as a tassel, but the rest of them would stay.
  const staying = among(
    clear.data.map((isClear, index) => isClear * Number(byColour[index] < 0.5 && toKept[index] > SPARED * unit)),
  );
  return maskFrom(cells, (index) => {
    if (open.data[index] || isSpared(index)) return 0;
    const byFocus = Math.min(crispness.data[index], 1.5 * barrier[index]) / limitOf("crisp", usualCrispness[index]);
    const isAlone = byColour[index] > 1 && !clear.data[index] && oddnessAt(cells, index, staying) > 0.7 * limits[index];
    return Math.max(toFigure[index] > RIM + 1 ? byFocus : 0, isAlone ? 1 : Math.min(byColour[index], 0.9));
  });
};

/**
 * What the reading missed and would be left hanging in the air: a strap, a tassel, a cigarette, an umbrella, or the
 * shadow that hugs the old clothes. It touches the figure, is unlike the background, and does not run on into the open.
 */
export const findLeftovers = async (view: Raster, parts: BodyParts, { unit, levels }: Figure): Promise<Area> => {
  const cells = toOpponents(await resizeRaster(view, scaleSize(view, 1 / CELL)));
  const layout = layOut(parts, cells, levels.armpit / CELL);
  const { figure, doubted, toFigure, toKept } = layout;
  const odd = standingOut(cells, layout, unit / CELL);
  const roots = maskFrom(cells, (index) => Number(odd.data[index] >= 1 && toFigure[index] <= TOUCHING + 1));
  const attached = keepRegions(grow(unionOf(odd, doubted), 1), (_, rooted) => rooted > 0, roots);
  const closed = shrink(grow(unionOf(attached, figure), CRANNY), CRANNY).data;
  const crannies = maskFrom(cells, (index) => (toKept[index] > TOUCHING && !figure.data[index] ? closed[index] : 0));
  return firm(resizeMask(unionOf(attached, crannies), view));
};
