import type { Box } from "../geometry/box";
import { clamp, lerp, smoothStep } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { createMask, luminanceOf, type Mask, maskFrom, rowOf, sampleMask } from "../image/mask";
import { copyRaster, createRaster, type Raster } from "../image/raster";
import { spreadColour } from "../image/spread";

/** Squared levels: colours closer than this say little about where an edge runs. */
const FAINT_CONTRAST = 900;
/** How heavily a colour that is no mix of the two sides, and a patterned background, count against their contrast. */
const DISTRUST = { unexplained: 8, busy: 60 };
const [CLEAR, SOLID] = [0.001, 0.999];

/** What is known of an edge. All but `alpha` have a value for each cell, which is one of the mask's pixels. */
type Edge = { mask: Mask; nearby: Mask; around: Mask; busyness: Mask; front: Raster; back: Raster; alpha?: Mask };

const pickPixels = (picture: Raster, size: Mask): Raster => {
  const picked = createRaster(size);
  const [from, to] = [picture, picked].map(({ data }) => new Int32Array(data.buffer));
  const columns = Int32Array.from({ length: size.width }, (_, x) => ((x + 0.5) * picture.width) / size.width);
  for (let y = 0, index = 0; y < size.height; y++) {
    const row = from.subarray(Math.floor(((y + 0.5) * picture.height) / size.height) * picture.width);
    for (let x = 0; x < columns.length; x++) to[index++] = row[columns[x]];
  }
  return picked;
};

/** One side's colours, carried across the edge from clear of it. A strap too thin to be clear of it gives its own. */
const sideColours = (small: Raster, { data }: Mask, nearby: Mask, side: 0 | 1): Raster => {
  const known = createMask(nearby);
  const [surroundings, isKnown] = [nearby.data, known.data];
  for (let index = 0; index < data.length; index++) if (Math.abs(surroundings[index] - side) < 0.04) isKnown[index] = 1;
  const nearKnown = boxBlur(known, 2).data;
  for (let index = 0; index < data.length; index++) {
    if (nearKnown[index] < 0.01 && Math.abs(data[index] - side) < 0.3) isKnown[index] = 1;
  }
  return spreadColour(small, known);
};

/** In squared levels: how much the background changes from pixel to pixel around each place. */
const busynessAround = (small: Raster, nearby: Mask): Mask => {
  const [light, { width, data }] = [luminanceOf(small).data, nearby];
  const change = createMask(nearby);
  for (let index = 0; index < data.length; index++) {
    const next = Math.min(index + width + 1, data.length - 1) | 0;
    if (data[index] + data[next] < 0.02) change.data[index] = (light[index] - light[next]) ** 2;
  }
  return boxBlur(change, 8);
};

const studyEdge = (picture: Raster, mask: Mask, alpha?: Mask): Edge => {
  const [small, nearby] = [pickPixels(picture, mask), boxBlur(mask, 1)];
  const { data } = mask;
  const firm = maskFrom(mask, (index) => smoothStep(0.2, 0.8, data[index]));
  const [front, back] = [sideColours(small, mask, nearby, 1), sideColours(small, mask, nearby, 0)];
  return { mask, nearby, around: boxBlur(firm, 2), busyness: busynessAround(small, nearby), front, back, alpha };
};

const unmixCell = ({ width, height, data }: Raster, box: Box, cell: number, edge: Edge): void => {
  const { mask, nearby, alpha } = edge;
  const front = edge.front.data;
  const back = edge.back.data;
  const side = cell * 4;
  const spanRed = front[side] - back[side];
  const spanGreen = front[side + 1] - back[side + 1];
  const spanBlue = front[side + 2] - back[side + 2];
  const contrast = 1 + spanRed * spanRed + spanGreen * spanGreen + spanBlue * spanBlue;
  const noise = DISTRUST.busy * edge.busyness.data[cell];
  const stepX = mask.width / width;
  const stepY = mask.height / height;
  for (let y = box.top; y < box.top + box.height; y++) {
    for (let x = box.left, at = ((y * width + x) * 4) | 0; x < box.left + box.width; x++, at += 4) {
      const exact = alpha ? alpha.data[at >> 2] : 0.5;
      if (exact <= CLEAR) data[at] = data[at + 1] = data[at + 2] = data[at + 3] = 0;
      if (exact <= CLEAR || (exact >= SOLID && edge.around.data[cell] >= SOLID)) continue;
      const red = data[at] - back[side];
      const green = data[at + 1] - back[side + 1];
      const blue = data[at + 2] - back[side + 2];
      const along = red * spanRed + green * spanGreen + blue * spanBlue;
      const mix = clamp(along / contrast);
      const unexplained = red * red + green * green + blue * blue - 2 * mix * along + mix * mix * contrast;
      const near = sampleMask(nearby, (x + 0.5) * stepX, (y + 0.5) * stepY);
      const signal = contrast + FAINT_CONTRAST + DISTRUST.unexplained * unexplained;
      const trust = (clamp(5 * near * (1 - near)) * contrast) / signal;
      const sway = (0.6 * trust * signal) / (signal + noise);
      const coverage = alpha
        ? exact
        : smoothStep(0.25, 0.8, lerp(sampleMask(mask, (x + 0.5) * stepX, (y + 0.5) * stepY), mix, sway));
      const tint = trust * (1 - mix);
      data[at] = lerp(front[side], data[at] + tint * spanRed, coverage * coverage);
      data[at + 1] = lerp(front[side + 1], data[at + 1] + tint * spanGreen, coverage * coverage);
      data[at + 2] = lerp(front[side + 2], data[at + 2] + tint * spanBlue, coverage * coverage);
      if (coverage * 255 < data[at + 3]) data[at + 3] = coverage * 255;
    }
  }
};

const clearBox = ({ width, data }: Raster, box: Box): void => {
  for (let y = box.top; y < box.top + box.height; y++) {
    data.fill(0, (y * width + box.left) * 4, (y * width + box.left + box.width) * 4);
  }
};

/** The first pixel of each cell along one side, and the pixel past the last. */
const cellStarts = (cells: number, pixels: number): Int32Array =>
  Int32Array.from({ length: cells + 1 }, (_, cell) => Math.ceil((cell * pixels) / cells - 0.5));

/**
 * The picture with everything outside the mask made clear. Along the edge each pixel is read as a mix of the colours on
 * either side, which takes the background's tint out of it and, unless `alpha` dictates the edge, places the edge more
 * finely than the small mask can.
 */
export const liftOut = (picture: Raster, mask: Mask, alpha?: Mask): Raster => {
  const lifted = copyRaster(picture);
  const edge = studyEdge(lifted, mask, alpha);
  const [lefts, tops] = [cellStarts(mask.width, picture.width), cellStarts(mask.height, picture.height)];
  for (let y = 0; y < mask.height; y++) {
    const shares = rowOf(edge.around, y);
    for (let x = 0, end = 1; x < shares.length; x = end++) {
      if (!alpha && shares[x] >= SOLID) continue;
      const isOutside = !alpha && shares[x] <= CLEAR;
      while (isOutside && end < shares.length && shares[end] <= CLEAR) end++;
      const box = { left: lefts[x], top: tops[y], width: lefts[end] - lefts[x], height: tops[y + 1] - tops[y] };
      if (isOutside) clearBox(lifted, box);
      else unmixCell(lifted, box, y * shares.length + x, edge);
    }
  }
  return lifted;
};
