import { clamp, lerp, smoothStep } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { luminanceOf, type Mask, maskFrom, sampleMask } from "../image/mask";
import { copyRaster, createRaster, type Raster } from "../image/raster";
import { spreadColour } from "../image/spread";

/** Squared levels: colours closer than this say little about where an edge runs. */
const FAINT_CONTRAST = 900;
/** How heavily a colour that is no mix of the two sides, and a patterned background, count against their contrast. */
const DISTRUST = { unexplained: 8, busy: 60 };

const pickPixels = (picture: Raster, size: Mask): Raster => {
  const picked = createRaster(size);
  for (let y = 0, at = 0; y < size.height; y++) {
    const row = Math.floor(((y + 0.5) * picture.height) / size.height) * picture.width;
    for (let x = 0; x < size.width; x++, at += 4) {
      const from = (row + Math.floor(((x + 0.5) * picture.width) / size.width)) * 4;
      for (let channel = 0; channel < 3; channel++) picked.data[at + channel] = picture.data[from + channel];
    }
  }
  return picked;
};

/** One side's colours, carried across the edge from clear of it. A strap too thin to be clear of it gives its own. */
const sideColours = (small: Raster, side: Mask): Raster => {
  const surroundings = boxBlur(side, 1);
  const core = maskFrom(side, (index) => Number(surroundings.data[index] > 0.96));
  const nearCore = boxBlur(core, 2);
  const known = maskFrom(
    side,
    (index) => core.data[index] || Number(nearCore.data[index] < 0.01 && side.data[index] > 0.7),
  );
  return spreadColour(small, known);
};

/** In squared levels: how much the background changes from pixel to pixel around each place. */
const busynessAround = (small: Raster, nearby: Mask): Mask => {
  const light = luminanceOf(small).data;
  const change = maskFrom(nearby, (index) => {
    const next = Math.min(index + nearby.width + 1, light.length - 1);
    return nearby.data[index] + nearby.data[next] < 0.02 ? (light[index] - light[next]) ** 2 : 0;
  });
  return boxBlur(change, 8);
};

/**
 * The picture with everything outside the mask made clear. Along the edge each pixel is read as a mix of the colours on
 * either side, which takes the background's tint out of it and, unless `alpha` dictates the edge, places the edge more
 * finely than the small mask can.
 */
export const liftOut = (picture: Raster, mask: Mask, alpha?: Mask): Raster => {
  const small = pickPixels(picture, mask);
  const front = sideColours(small, mask).data;
  const back = sideColours(
    small,
    maskFrom(mask, (index) => 1 - mask.data[index]),
  ).data;
  const [nearby, around] = [
    boxBlur(mask, 1),
    boxBlur(
      maskFrom(mask, (index) => smoothStep(0.2, 0.8, mask.data[index])),
      2,
    ),
  ];
  const busyness = busynessAround(small, nearby).data;
  const [stepX, stepY] = [mask.width / picture.width, mask.height / picture.height];
  const { data } = picture;
  const lifted = copyRaster(picture);
  const pixels = new Uint32Array(lifted.data.buffer);

  const liftEdge = (at: number, cell: number, x: number, y: number): void => {
    let [contrast, along, away] = [1, 0, 0];
    for (let channel = 0; channel < 3; channel++) {
      const span = front[cell + channel] - back[cell + channel];
      const offset = data[at + channel] - back[cell + channel];
      contrast += span * span;
      along += offset * span;
      away += offset * offset;
    }
    const mix = clamp(along / contrast);
    const unexplained = away - 2 * mix * along + mix * mix * contrast;
    const near = sampleMask(nearby, x, y);
    const signal = contrast + FAINT_CONTRAST + DISTRUST.unexplained * unexplained;
    const trust = (Math.min(1, 5 * near * (1 - near)) * contrast) / signal;
    const sway = (0.6 * trust * signal) / (signal + DISTRUST.busy * busyness[cell >> 2]);
    const coverage = alpha ? alpha.data[at >> 2] : smoothStep(0.25, 0.8, lerp(sampleMask(mask, x, y), mix, sway));
    for (let channel = 0; channel < 3; channel++) {
      const untinted = data[at + channel] + trust * (1 - mix) * (front[cell + channel] - back[cell + channel]);
      lifted.data[at + channel] = lerp(front[cell + channel], untinted, coverage * coverage);
    }
    lifted.data[at + 3] = Math.min(coverage * 255, data[at + 3]);
  };

  for (let y = 0.5, at = 0; y < picture.height; y++) {
    const row = Math.floor(y * stepY) * mask.width;
    for (let x = 0.5; x < picture.width; x++, at += 4) {
      const cell = row + Math.floor(x * stepX);
      const share = around.data[cell];
      const exact = alpha ? alpha.data[at >> 2] : share;
      if (exact <= 0.001) pixels[at >> 2] = 0;
      else if (share < 0.999 || exact < 0.999) liftEdge(at, cell * 4, x * stepX, y * stepY);
    }
  }
  return lifted;
};
