import { deserialize, serialize } from "node:v8";
import { deflateSync, inflateSync } from "node:zlib";
import type { Size } from "../geometry/box";
import { createMask, type Mask } from "../image/mask";

/** Node documents this format as safe to store: later versions read it. */
export const pack = (value: unknown): Uint8Array => deflateSync(serialize(value), { level: 1 });

export const unpack = (bytes: Uint8Array): unknown => deserialize(inflateSync(bytes, { chunkSize: 1 << 20 }));

export type ByteMask = Size & { data: Uint8ClampedArray };

export const toBytes = ({ width, height, data }: Mask): ByteMask => {
  const bytes = new Uint8ClampedArray(data.length);
  for (let index = 0; index < data.length; index++) bytes[index] = data[index] * 255;
  return { width, height, data: bytes };
};

export const fromBytes = (bytes: ByteMask): Mask => {
  const mask = createMask(bytes);
  for (let index = 0; index < mask.data.length; index++)
    if (bytes.data[index]) mask.data[index] = bytes.data[index] / 255;
  return mask;
};
