import { crc32, deflateSync } from "node:zlib";
import decode from "heic-decode";
import sharp, { type Sharp } from "sharp";
import { toSharp } from "./raster";

/** A PNG's signature and header chunk, after which its colour profile belongs. */
const PNG_HEADER_BYTES = 33;

const profileChunk = (profile: Buffer): Buffer => {
  const body = Buffer.concat([Buffer.from("iCCPicc\0\0"), deflateSync(profile)]);
  const chunk = Buffer.concat([Buffer.alloc(4), body, Buffer.alloc(4)]);
  chunk.writeUInt32BE(body.length - 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return chunk;
};

/**
 * sharp cannot decode HEIC, and the decoder that can ignores colour profiles, which would dull every iPhone photo.
 * sharp takes a profile only from a file, so the pixels reach it as an uncompressed PNG that carries the photo's.
 */
export const openHeic = async (buffer: Uint8Array, profile: Buffer | undefined): Promise<Sharp> => {
  const image = toSharp(await decode({ buffer }));
  if (!profile) return image;
  const png = await image.png({ compressionLevel: 0 }).toBuffer();
  return sharp(
    Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), profileChunk(profile), png.subarray(PNG_HEADER_BYTES)]),
  );
};
