import type { Point } from "../geometry/point";
import { mean } from "../geometry/scalar";
import { type Mask, sampleMask } from "../image/mask";

export type View = { light: Mask; unknown: Mask };

/** Known pixels around a point: their places from it, and their brightness. */
export type Motif = Record<"xs" | "ys" | "lights", number[]> & { variance: number };

export const isKnown = ({ width, height, data }: Mask, { x, y }: Point): boolean =>
  x >= 0 && y >= 0 && x <= width - 1 && y <= height - 1 && data[Math.round(y) * width + Math.round(x)] < 0.01;

export const motifAt = (centre: Point, reach: number, stride: number, { light, unknown }: View): Motif => {
  const pixels: (Point & { light: number })[] = [];
  for (let y = centre.y - reach; y <= centre.y + reach; y += stride)
    for (let x = centre.x - reach; x <= centre.x + reach; x += stride)
      if (isKnown(unknown, { x, y })) pixels.push({ x, y, light: light.data[y * light.width + x] });
  // With the lightest and the darkest first, most places are ruled out within a few pixels.
  pixels.sort((a, b) => a.light - b.light);
  const boldest = pixels.map((_, at) => pixels[at % 2 ? pixels.length - 1 - (at >> 1) : at >> 1]);
  const lights = boldest.map((pixel) => pixel.light);
  return {
    xs: boldest.map(({ x }) => x - centre.x),
    ys: boldest.map(({ y }) => y - centre.y),
    lights,
    variance: mean(lights.map((value) => value * value)) - mean(lights) ** 2,
  };
};

/** Where a motif's centre lies, and how far its axes are stretched and slanted there, as on a wall seen at an angle. */
export type Placing = Point & Record<"widening" | "heightening" | "leaning" | "sloping", number>;

export const placedAt = ({ x, y }: Point): Placing => ({ x, y, widening: 0, heightening: 0, leaning: 0, sloping: 0 });

export const place = (placing: Placing, x: number, y: number): Point => ({
  x: placing.x + x + placing.widening * x + placing.leaning * y,
  y: placing.y + y + placing.heightening * y + placing.sloping * x,
});

/** The variance of what is left of the motif once the picture is taken from it. Even light makes no difference to that. */
export const misfitOf = ({ xs, ys, lights }: Motif, { light, unknown }: View, placing: Placing): number => {
  let [sum, squares, count] = [0, 0, 0];
  for (let at = 0; at < lights.length; at++) {
    const point = place(placing, xs[at], ys[at]);
    if (!isKnown(unknown, point)) continue;
    const gap = lights[at] - sampleMask(light, point.x + 0.5, point.y + 0.5);
    sum += gap;
    squares += gap * gap;
    count++;
  }
  return squares / count - (sum / count) ** 2;
};

/** Of these pixels, the one around which the motif fits best, if its misfit there is under `limit`. */
export const seekMotif = ({ xs, ys, lights }: Motif, picture: Mask, pixels: number[], limit: number): number | null => {
  const steps = Int32Array.from(xs, (x, at) => ys[at] * picture.width + x);
  let [lowest, best]: [number, number | null] = [limit * lights.length, null];
  for (const pixel of pixels) {
    let sum = 0;
    let squares = 0;
    let at = 0;
    for (; at < steps.length && squares * at - sum * sum <= lowest * at; at++) {
      const gap = lights[at] - picture.data[pixel + steps[at]];
      sum += gap;
      squares += gap * gap;
    }
    if (squares - (sum * sum) / at < lowest) [lowest, best] = [squares - (sum * sum) / at, pixel];
  }
  return best;
};

/** In pixels. */
const NUDGES = [2, 2, 1, 1, 0.5];

/** Nudges a placing until the motif fits no better. `reach` is the motif's, in pixels. */
export const settle = (motif: Motif, view: View, start: Placing, reach: number): Placing => {
  let [best, lowest] = [start, misfitOf(motif, view, start)];
  for (const nudge of NUDGES) {
    for (const key of Object.keys(start) as (keyof Placing)[]) {
      for (const way of [nudge, -nudge]) {
        const tried = { ...best };
        tried[key] += key === "x" || key === "y" ? way : way / reach;
        const misfit = misfitOf(motif, view, tried);
        if (misfit < lowest) [best, lowest] = [tried, misfit];
      }
    }
  }
  return best;
};
