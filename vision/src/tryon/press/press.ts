import type { GarmentFacts } from "@penderie/core";
import type { Anatomy } from "../../anatomy/anatomy";
import { type Raster, toSharp } from "../../image/raster";
import { evenLight } from "./evenLight";
import { arrangeFronts } from "./fronts";
import { settleHood } from "./hood";
import { liftSleeves } from "./liftSleeves";
import { restoreColour } from "./trueColour";

/** A garment made ready to be draped. Its pictures are encoded, and have the sticker's size. */
export type Pressed = {
  anatomy: Anatomy;
  /** What is draped in place of the sticker. */
  cloth: Uint8Array;
  /** The picture to cut the sleeves from, where one lay across the body and is painted out of `cloth`. */
  sleeveCloth: Uint8Array | null;
};

const store = (raster: Raster): Promise<Uint8Array> => toSharp(raster).webp({ quality: 95, effort: 0 }).toBuffer();

/** Undoes what the room and the way it lay did to a garment. The sticker in the wardrobe stays as it was photographed. */
export const press = async (sticker: Raster, anatomy: Anatomy, facts: GarmentFacts): Promise<Pressed> => {
  const lit = restoreColour(await evenLight(sticker, facts), facts.colour);
  if (anatomy.shape === "lower") return { anatomy, cloth: await store(lit), sleeveCloth: null };

  const lifted = await liftSleeves(lit, anatomy);
  const torso = await settleHood({ raster: lifted?.raster ?? lit, inside: anatomy.insideMask }, anatomy);
  const { raster, inside } = anatomy.trousers ? torso : arrangeFronts(torso, anatomy, facts.category !== "outer");
  return {
    anatomy: { ...anatomy, insideMask: inside, sleeveMask: lifted?.sleeveMask ?? anatomy.sleeveMask },
    cloth: await store(raster),
    sleeveCloth: lifted && (await store(lit)),
  };
};
