import { type Box, boxAround, clipBox, type Size, wholeOf } from "../geometry/box";
import { smoothStep } from "../geometry/scalar";
import { createMask, type Mask } from "./mask";

/** A mask that is empty outside `box`. Most hold little, so work on them keeps to the box. */
export type Area = Mask & { box?: Box };

const FAINT = 0.02;

export const boxOf = (area: Area): Box => area.box ?? wholeOf(area);

/** A spread would give each area a hidden class of its own, and every loop over one would be compiled again. */
export const areaIn = ({ width, height, data }: Mask, box: Box): Area => ({ width, height, data, box });

const createArea = (size: Size, box: Box): Area => areaIn(createMask(size), box);

export const emptyArea = (size: Size): Area => createArea(size, { left: 0, top: 0, width: 0, height: 0 });

/** The area times a share for each pixel's centre. The share is only asked for where the area holds something. */
export const where = (area: Area, share: (x: number, y: number, index: number) => number): Area => {
  const { left, top, width, height } = boxOf(area);
  const part = createArea(area, boxOf(area));
  const [from, to] = [area.data, part.data];
  for (let y = top; y < top + height; y++) {
    for (let x = left, index = y * area.width + x; x < left + width; x++, index++) {
      if (from[index] > FAINT) to[index] = from[index] * share(x + 0.5, y + 0.5, index);
    }
  }
  return part;
};

/** Turns a likelihood into an opacity: what is likely becomes solid and what is unlikely goes. */
export const firm = (area: Area): Area => {
  const { left, top, width, height } = boxOf(area);
  const solid = createArea(area, boxOf(area));
  const [from, to] = [area.data, solid.data];
  for (let y = top; y < top + height; y++)
    for (let index = y * area.width + left, end = index + width; index < end; index++)
      if (from[index] > FAINT) to[index] = smoothStep(0.3, 0.75, from[index]);
  return solid;
};

/** Counts a doubt as a yes, where a scrap that is left behind is worse than a little too much taken. */
export const possibly = (area: Area): Area => where(area, () => 3);

export const without = (area: Area, { data: removed }: Mask): Area => {
  const { left, top, width, height } = boxOf(area);
  const rest = createArea(area, boxOf(area));
  const [from, to] = [area.data, rest.data];
  for (let y = top; y < top + height; y++)
    for (let index = y * area.width + left, end = index + width; index < end; index++)
      if (from[index] && from[index] > removed[index]) to[index] = from[index] - removed[index];
  return rest;
};

const addTo = (sums: Float32Array, area: Area): void => {
  const { left, top, width, height } = boxOf(area);
  const from = area.data;
  for (let y = top; y < top + height; y++)
    for (let index = y * area.width + left, end = index + width; index < end; index++)
      if (from[index]) sums[index] = Math.min(1, sums[index] + from[index]);
};

export const unionOf = (...areas: Area[]): Area => {
  const boxes = areas.map(boxOf).filter(({ width }) => width > 0);
  const union = createArea(areas[0], boxes.reduce(boxAround, boxes[0] ?? boxOf(areas[0])));
  for (const area of areas) addTo(union.data, area);
  return union;
};

export const within = (area: Area, limit: Mask): Area => where(area, (_x, _y, index) => limit.data[index]);

/** Keeps the work of `where` to the rows of an area between two heights. */
export const rowsOf = (area: Area, from: number, to = area.height): Area =>
  areaIn(area, clipBox({ ...boxOf(area), top: from, height: to - from }, area));
