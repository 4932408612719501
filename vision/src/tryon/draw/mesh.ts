import type { Size } from "../../geometry/box";
import { clamp } from "../../geometry/scalar";
import { type Mask, sampleMask } from "../../image/mask";
import { luminance, type Raster } from "../../image/raster";
import { blendPixel, createLayer, type Layer } from "./layer";
import { bounceAt, FINENESS, MID_GREY, sheenAt } from "./shading";

type Vertex = {
  /** Where it lands in the picture. */
  x: number;
  y: number;
  /** Where it lies in the texture. */
  textureX: number;
  textureY: number;
  /** Its place in the mesh. */
  column: number;
  row: number;
  /** Multiplies the texture's colour. */
  light: number;
  /** Grey levels added to it: the only way that a fold shows on black cloth. */
  sheen: number;
  /** Cut off at 1 after blending, so that a steep ramp makes a crisp, smooth edge. */
  opacity: number;
};

/** A grid of vertices, row by row. Later rows are drawn over earlier ones. */
export type Mesh = Vertex[][];

/** `foldLight` stretches over the whole mesh, and lights it more finely than its vertices can. */
type Paint = { texture: Raster; foldLight?: Mask };

const edgeXAt = (from: Vertex, to: Vertex, y: number): number =>
  from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);

const blendTexels = (data: Uint8ClampedArray, upper: number, lower: number, right: number, down: number): number =>
  (data[upper] * (1 - right) + data[upper + 4] * right) * (1 - down) +
  (data[lower] * (1 - right) + data[lower + 4] * right) * down;

/** `a`, `b` and `c` are in order from the top. Neighbours compute a shared edge alike, so no pixel is missed or hit twice. */
const fillSorted = (layer: Layer, { texture, foldLight }: Paint, a: Vertex, b: Vertex, c: Vertex): void => {
  const { data, width, height } = texture;
  const perArea = 1 / ((b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y));
  const lastRow = Math.min(Math.ceil(c.y - 0.5), layer.top + layer.height);
  for (let row = Math.max(Math.ceil(a.y - 0.5), layer.top); row < lastRow; row++) {
    const y = row + 0.5;
    const long = edgeXAt(a, c, y);
    const short = y < b.y ? edgeXAt(a, b, y) : edgeXAt(b, c, y);
    const lastColumn = Math.min(Math.ceil(Math.max(long, short) - 0.5), layer.left + layer.width);
    for (let column = Math.max(Math.ceil(Math.min(long, short) - 0.5), layer.left); column < lastColumn; column++) {
      const towardB = ((column + 0.5 - a.x) * (c.y - a.y) - (c.x - a.x) * (y - a.y)) * perArea;
      const towardC = ((b.x - a.x) * (y - a.y) - (column + 0.5 - a.x) * (b.y - a.y)) * perArea;
      const towardA = 1 - towardB - towardC;

      const textureX = clamp(
        a.textureX * towardA + b.textureX * towardB + c.textureX * towardC - 0.5,
        0,
        width - 1.001,
      );
      const textureY = clamp(
        a.textureY * towardA + b.textureY * towardB + c.textureY * towardC - 0.5,
        0,
        height - 1.001,
      );
      const right = textureX - (textureX | 0);
      const down = textureY - (textureY | 0);
      const upper = ((textureY | 0) * width + (textureX | 0)) * 4;
      const lower = upper + width * 4;

      const coverage = blendTexels(data, upper + 3, lower + 3, right, down) / 255;
      const opacity = clamp(a.opacity * towardA + b.opacity * towardB + c.opacity * towardC) * coverage;
      if (!(opacity > 0.002)) continue;
      let light = a.light * towardA + b.light * towardB + c.light * towardC;
      let sheen = a.sheen * towardA + b.sheen * towardB + c.sheen * towardC;
      if (foldLight) {
        light *= sampleMask(
          foldLight,
          FINENESS * (a.column * towardA + b.column * towardB + c.column * towardC) + 0.5,
          FINENESS * (a.row * towardA + b.row * towardB + c.row * towardC) + 0.5,
        );
        sheen = sheenAt(light);
        light -= sheen / MID_GREY;
      }
      const at = ((row - layer.top) * layer.width + column - layer.left) * 4;
      const red = blendTexels(data, upper, lower, right, down);
      const green = blendTexels(data, upper + 1, lower + 1, right, down);
      const blue = blendTexels(data, upper + 2, lower + 2, right, down);
      const bounce = foldLight ? bounceAt(light, luminance(red, green, blue)) : 0;
      blendPixel(
        layer.data,
        at,
        red * (light + bounce * red * red) + sheen,
        green * (light + bounce * green * green) + sheen,
        blue * (light + bounce * blue * blue) + sheen,
        opacity,
      );
    }
  }
};

const fillTriangle = (layer: Layer, paint: Paint, a: Vertex, b: Vertex, c: Vertex): void => {
  if (a.y > b.y) fillTriangle(layer, paint, b, a, c);
  else if (b.y > c.y) fillTriangle(layer, paint, a, c, b);
  else fillSorted(layer, paint, a, b, c);
};

export const drawMesh = (mesh: Mesh, texture: Raster, picture: Size, foldLight?: Mask): Layer => {
  const paint = { texture, foldLight };
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const row of mesh) {
    for (const { x, y } of row) {
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
  }
  const layer = createLayer({ left, top, width: right - left, height: bottom - top }, picture);
  for (let row = 1; row < mesh.length; row++) {
    const [above, below] = [mesh[row - 1], mesh[row]];
    for (let column = 1; column < below.length; column++) {
      fillTriangle(layer, paint, above[column - 1], above[column], below[column - 1]);
      fillTriangle(layer, paint, above[column], below[column], below[column - 1]);
    }
  }
  return layer;
};
