import type { Box } from "../../geometry/box";
import type { Area } from "../../image/area";
import type { Raster } from "../../image/raster";
import type { Footwear } from "../extras/shoes/mend/footwear";
import { type ByteMask, fromBytes, pack, toBytes, unpack } from "../packing";
import type { Figure } from "./figure";
import { type BodyParts, mapParts, type PartName } from "./frame";
import type { Lighting } from "./light/lighting";
import type { SkinTextures } from "./skin/skinTextures";

/** All that is worked out once for a body photo. */
export type Body = {
  /** The part of the photo that a look shows, in fractions of its width and height. */
  crop: Box;
  figure: Figure;
  parts: BodyParts;
  lighting: Lighting;
  skin: SkinTextures;
  /** Null where their own shoes cannot be worn under a new hem. */
  footwear: Footwear | null;
  /** What clings to the person without having been read as a part of them. */
  leftovers: Area;
  /** The look's view with the person painted out. */
  emptyView: Raster;
};

type StoredBody = Omit<Body, "parts" | "leftovers"> & { parts: Record<PartName, ByteMask>; leftovers: ByteMask };

export const packBody = (body: Body): Uint8Array =>
  pack({ ...body, parts: mapParts(body.parts, toBytes), leftovers: toBytes(body.leftovers) });

export const unpackBody = (bytes: Uint8Array): Body => {
  const stored = unpack(bytes) as StoredBody;
  return {
    ...stored,
    parts: mapParts(stored.parts, fromBytes),
    leftovers: fromBytes(stored.leftovers),
  };
};
