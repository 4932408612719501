import { deserialize, serialize } from "node:v8";
import { deflateSync, inflateSync } from "node:zlib";
import type { Box, Size } from "../geometry/box";
import { type Area, areaIn } from "../image/area";
import { boundsOf, createMask, cropMask, type Mask } from "../image/mask";

/** Node documents this format as safe to store: later versions read it. */
export const pack = (value: unknown): Uint8Array => deflateSync(serialize(value), { level: 1 });

export const unpack = (bytes: Uint8Array): unknown => deserialize(inflateSync(bytes, { chunkSize: 1 << 20 }));

/** A mask's values within the box that holds all of it. */
export type ByteMask = { size: Size; box: Box; data: Uint8ClampedArray };

export const toBytes = (mask: Mask): ByteMask => {
  const box = boundsOf(mask, 0.02) ?? { left: 0, top: 0, width: 0, height: 0 };
  const values = cropMask(mask, box).data;
  const data = new Uint8ClampedArray(values.length);
  for (let index = 0; index < values.length; index++) data[index] = Math.fround(values[index] * 255);
  return { size: { width: mask.width, height: mask.height }, box, data };
};

export const fromBytes = ({ size, box, data }: ByteMask): Area => {
  const mask = createMask(size);
  for (let y = 0, from = 0; y < box.height; y++) {
    const row = (box.top + y) * size.width + box.left;
    for (let x = 0; x < box.width; x++) mask.data[row + x] = data[from++] / 255;
  }
  return areaIn(mask, box);
};
