import type { GarmentFacts } from "@penderie/core";
import type { Anatomy } from "../../anatomy/anatomy";
import type { Sides } from "../../geometry/point";
import { type Raster, type Rgb, toSharp } from "../../image/raster";
import { cutCollar } from "./collarCloth";
import { evenLight } from "./evenLight";
import { arrangeFronts } from "./fronts";
import { growFur } from "./fur";
import { liftSleeves } from "./liftSleeves";
import { coverLining, withAllLining } from "./lining";
import { hasLowPrint } from "./lowPrint";
import { clearNeckline } from "./neckline";
import { deepenSeams } from "./seams";
import { spreadSleeves } from "./spreadSleeves";
import { coverTail } from "./tail";
import { restoreColour } from "./trueColour";

/** A garment made ready to be draped. Its pictures are encoded, and have the sticker's scale. */
export type Pressed = {
  anatomy: Anatomy;
  /** What is draped in place of the sticker. */
  cloth: Uint8Array;
  /** Each sleeve spread into a rectangle: its outer edge on the left, its cuff at the bottom. */
  sleeves: Sides<Uint8Array> | null;
  /** What its collar, lapels or hood are cut from. Null where they are worn as they were photographed. */
  collar: Uint8Array | null;
  /** The colour of a stripe along the edge of that collar. */
  tipping?: Rgb;
  /** A length of the fur that is worn round its neck. */
  fur?: Uint8Array;
  /** Tucking it in would cut through a picture or lettering. */
  hasLowPrint: boolean;
};

/** Cloth is resampled twice more on its way to a look, and would be softer than the face beside it. */
const CRISPNESS = { sigma: 0.8, m1: 0.6, m2: 0.5, y2: 5, y3: 8 };

const store = (raster: Raster): Promise<Uint8Array> =>
  toSharp(raster).sharpen(CRISPNESS).webp({ quality: 95, effort: 0 }).toBuffer();

/** Undoes what the room and the way it lay did to a garment. The sticker in the wardrobe stays as it was photographed. */
export const press = async (sticker: Raster, anatomy: Anatomy, facts: GarmentFacts): Promise<Pressed> => {
  // On a T-shirt or a knit there is little to deepen but creases.
  const isJersey =
    anatomy.shape === "upper" && facts.category === "top" && ["round", "vee"].includes(anatomy.neckStyle);
  const seamed = isJersey ? sticker : await deepenSeams(sticker);
  const lit = restoreColour(await evenLight(seamed, anatomy, facts), facts.colour);
  if (anatomy.shape === "lower")
    return { anatomy, cloth: await store(lit), sleeves: null, collar: null, hasLowPrint: false };

  const lifted = await liftSleeves(lit, anatomy);
  const torso = {
    raster: coverTail(lifted?.raster ?? lit, anatomy),
    inside: anatomy.insideMask,
    throat: anatomy.throat,
  };
  const { raster, inside, throat } = clearNeckline(
    arrangeFronts(withAllLining(torso, anatomy), anatomy, facts),
    anatomy,
  );
  const arranged = { ...anatomy, throat, insideMask: inside, sleeveMask: lifted?.sleeveMask ?? anatomy.sleeveMask };
  const sleeves = spreadSleeves({ sleeves: lit, body: raster }, arranged, facts);
  const collar = cutCollar(torso, arranged, facts);
  const fur = growFur(sticker, anatomy, facts);
  return {
    anatomy: arranged,
    cloth: await store(await coverLining({ raster, inside, throat }, arranged, collar !== null)),
    sleeves: sleeves && { left: await store(sleeves.left), right: await store(sleeves.right) },
    collar: collar && (await store(collar.cloth)),
    tipping: collar?.tipping,
    fur: fur && (await store(fur)),
    hasLowPrint: facts.category === "top" && hasLowPrint(raster, arranged),
  };
};
