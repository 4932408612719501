import { type Box, boxAround, clipBox, padBox, type Size } from "../../geometry/box";
import type { Point } from "../../geometry/point";
import { copyRaster, createRaster, type Raster } from "../../image/raster";

/** Part of the finished picture, in its pixels. It lies wholly inside the picture. */
export type Layer = Raster & Box;

/** Not a spread, for the same reason as `areaIn`. */
export const layerAt = ({ left, top }: Pick<Box, "left" | "top">, { width, height, data }: Raster): Layer => ({
  left,
  top,
  width,
  height,
  data,
});

export const createLayer = (box: Box, picture: Size): Layer => {
  const clipped = clipBox(padBox(box, 1), picture);
  return layerAt(clipped, createRaster(clipped));
};

export const opacityAt = (layer: Layer, point: Point): number => {
  const x = Math.floor(point.x) - layer.left;
  const y = Math.floor(point.y) - layer.top;
  return x < 0 || y < 0 || x >= layer.width || y >= layer.height ? 0 : layer.data[(y * layer.width + x) * 4 + 3] / 255;
};

/** That of the most opaque. */
export const opacityOf = (layers: Layer[], point: Point): number =>
  layers.reduce((most, layer) => Math.max(most, opacityAt(layer, point)), 0);

/** A copy whose opacity is multiplied by `share` at each pixel's centre. */
export const fadeLayer = (layer: Layer, share: (x: number, y: number) => number): Layer => {
  const faded = layerAt(layer, copyRaster(layer));
  const { left, top, width, height, data } = faded;
  for (let y = 0, at = 3; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      if (data[at]) data[at] *= share(left + x + 0.5, top + y + 0.5);
    }
  }
  return faded;
};

/** Lays one colour over the pixel whose first byte is at `at`. */
export const blendPixel = (
  data: Uint8ClampedArray,
  at: number,
  red: number,
  green: number,
  blue: number,
  opacity: number,
): void => {
  const total = opacity + (data[at + 3] / 255) * (1 - opacity);
  const share = opacity / total;
  data[at] += (red - data[at]) * share;
  data[at + 1] += (green - data[at + 1]) * share;
  data[at + 2] += (blue - data[at + 2]) * share;
  data[at + 3] = total * 255;
};

/** Lays one layer over another that holds its whole box. */
export const paintOver = (under: Layer, over: Layer): void => {
  const { data, width, height } = over;
  const [overPixels, underPixels] = [over, under].map(
    (layer) => new Uint32Array(layer.data.buffer, layer.data.byteOffset, layer.data.length / 4),
  );
  const target = under.data;
  for (let y = 0, from = 0; y < height; y++) {
    let to = ((over.top - under.top + y) * under.width + over.left - under.left) * 4;
    for (let x = 0; x < width; x++, from += 4, to += 4) {
      const alpha = data[from + 3];
      if (alpha === 255) underPixels[to >> 2] = overPixels[from >> 2];
      else if (alpha) blendPixel(target, to, data[from], data[from + 1], data[from + 2], alpha / 255);
    }
  }
};

/** One layer out of several, given from back to front. */
export const mergeLayers = (layers: Layer[]): Layer => {
  if (layers.length === 1) return layers[0];
  const box = layers.reduce<Box>(boxAround, layers[0]);
  const merged = layerAt(box, createRaster(box));
  for (const layer of layers) paintOver(merged, layer);
  return merged;
};
