import { type Box, wholeOf } from "../../geometry/box";
import { lerp } from "../../geometry/scalar";
import { unionOf, without } from "../../image/area";
import { createMask, inverseOf, type Mask, maskFrom, mirrorMask, reframeMask, resizeMask } from "../../image/mask";
import { type Raster, resizeRaster, toRaster, toSharp } from "../../image/raster";
import type { Models } from "../../models/runtime";
import { anyOf, parseParts, partsBy } from "../../person/parseParts";
import type { Part, Parts } from "../../person/person";
import { fitWithin, type Photo, viewOf } from "../photo";
import { type Cut, segment, USUAL_SCRUTINY } from "../segment";

/** What the person's head makes of a box of the photo. The view has the masks' size. */
export type Sight = { box: Box; view: Raster; parts: Parts; armShare: Mask };

/** In pixels: a little more than the person's head draws. */
const VIEW_LENGTH = 720;
/** The close-up has the finer edges, and the first sight the better idea of what is what. */
const CLOSE_UP = { patches: 900, say: 0.6 };
/** However sure the cutout head is, it may be wrong this often. */
const LEAST_DOUBT = 0.04;
const BARE: Part[] = ["background", "hair", "skin"];

/** What is transparent would else count as black, like many clothes. */
const viewOnWhite = async (photo: Photo, box: Box): Promise<Raster> =>
  toRaster(toSharp(await viewOf(photo, box, fitWithin(box, VIEW_LENGTH))).flatten({ background: "white" }));

export const sightOf = async (models: Models, photo: Photo, box: Box, patches: number): Promise<Sight> => {
  const view = await viewOnWhite(photo, box);
  const parse = await parseParts(models, view, wholeOf(view), patches);
  return { ...parse, box, view: await resizeRaster(view, parse.armShare) };
};

/** The cutout head knows cloth better, such as lace in the colour of skin, and settles what the person's head doubts. */
const withSecondOpinion = (parts: Parts, { garment, cover }: Cut): Parts => {
  const cloth = resizeMask(without(garment, cover), parts.skin).data;
  const bare = anyOf(parts, BARE).data;
  const odds = cloth.map((share) => (share + LEAST_DOUBT) / (1 - share + LEAST_DOUBT));
  const bareWeights = odds.map((ratio, index) => 1 / (bare[index] + ratio * (1 - bare[index])));
  const clothWeights = odds.map((ratio, index) => ratio * bareWeights[index]);
  return partsBy((part) => {
    const weights = BARE.includes(part) ? bareWeights : clothWeights;
    return { ...parts[part], data: parts[part].data.map((share, index) => share * weights[index]) };
  });
};

/** Looks again at a box within the first sight. It is mirrored, so that the two are seldom wrong in the same place. */
export const closerSight = async (models: Models, photo: Photo, first: Sight, box: Box): Promise<Sight> => {
  const view = await viewOnWhite(photo, box);
  const second = await parseParts(models, await toRaster(toSharp(view).flop()), wholeOf(view), CLOSE_UP.patches);
  const merge = (far: Mask, mirrored: Mask): Mask => {
    const before = reframeMask(far, first.box, box, mirrored).data;
    const now = mirrorMask(mirrored);
    return maskFrom(now, (index) => lerp(before[index], now.data[index], CLOSE_UP.say));
  };
  const parts = partsBy((part) => merge(first.parts[part], second.parts[part]));
  return {
    box,
    view: await resizeRaster(view, second.armShare),
    parts: withSecondOpinion(parts, await segment(models, photo, box, USUAL_SCRUTINY)),
    armShare: merge(first.armShare, second.armShare),
  };
};

/** Believes the sight only about hair and skin, and takes the rest of `cloth` for one garment. */
export const dressedIn = (sight: Sight, garment: Part, cloth: Mask): Sight => {
  const { hair, skin } = sight.parts;
  const known: Partial<Parts> = {
    hair,
    skin,
    background: inverseOf(unionOf(hair, skin, cloth)),
    [garment]: without(cloth, unionOf(hair, skin)),
  };
  return { ...sight, parts: partsBy((part) => known[part] ?? createMask(cloth)) };
};
