import type { Point } from "./point";
import { clamp } from "./scalar";

export type Size = { width: number; height: number };
export type Box = Size & { left: number; top: number };

export const wholeOf = ({ width, height }: Size): Box => ({ left: 0, top: 0, width, height });

export const lengthOf = ({ width, height }: Size): number => Math.max(width, height);

export const squareAround = ({ x, y }: Point, side: number): Box => ({
  left: x - side / 2,
  top: y - side / 2,
  width: side,
  height: side,
});

export const padBox = (box: Box, margin: number): Box => ({
  left: box.left - margin,
  top: box.top - margin,
  width: box.width + 2 * margin,
  height: box.height + 2 * margin,
});

/** The whole pixels of `size` that the box touches; at least one. */
export const clipBox = (box: Box, size: Size): Box => {
  const left = clamp(Math.floor(box.left), 0, size.width - 1);
  const top = clamp(Math.floor(box.top), 0, size.height - 1);
  return {
    left,
    top,
    width: clamp(Math.ceil(box.left + box.width), left + 1, size.width) - left,
    height: clamp(Math.ceil(box.top + box.height), top + 1, size.height) - top,
  };
};

export const scaleSize = ({ width, height }: Size, factor: number): Size => ({
  width: Math.max(1, Math.round(width * factor)),
  height: Math.max(1, Math.round(height * factor)),
});

export const scaleBox = ({ left, top, width, height }: Box, factor: number): Box => ({
  left: left * factor,
  top: top * factor,
  width: width * factor,
  height: height * factor,
});

export const boxAround = (a: Box, b: Box): Box => {
  const [left, top] = [Math.min(a.left, b.left), Math.min(a.top, b.top)];
  return {
    left,
    top,
    width: Math.max(a.left + a.width, b.left + b.width) - left,
    height: Math.max(a.top + a.height, b.top + b.height) - top,
  };
};

export const boxAroundPoints = (points: readonly Point[]): Box =>
  points.map((point) => squareAround(point, 0)).reduce(boxAround);
