import { type Box, clipBox, lengthOf, padBox, scaleSize, wholeOf } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import { scale, SIDES } from "../geometry/point";
import { firm } from "../image/area";
import { areaOf, boundsOf, type Mask, reframeMask } from "../image/mask";
import { type Raster, resizeRaster } from "../image/raster";
import type { Models } from "../models/runtime";
import { Refusal } from "../refusal";
import { dropStrangers, toBackground } from "./dropStrangers";
import { findBelongings } from "./findBelongings";
import { armsOf, figureOf, parseParts } from "./parseParts";
import type { Parts, Person } from "./person";
import { revisitHand } from "./revisitHand";
import { revisitHead } from "./revisitHead";
import { sightMainPerson } from "./sightMainPerson";
import { toPose, toStance } from "./toPose";

/** The pose is searched for in a copy this many pixels long. */
const SEARCH_LENGTH = 1024;
/** A first look finds what the silhouette leaves out, such as a bag or a wide hem. Margins are shares of the height. */
const FIRST_LOOK = { margin: 0.14, patches: 280 };
const CLOSE_LOOK = { margin: 0.035, rows: 56, mostPatches: 1600 };
/** A face alone is about 2% of a figure. With much less skin than that, these are clothes without a wearer. */
const LEAST_SKIN_SHARE = 0.004;

/** Finds the main person's pose and parts, or refuses the photo. */
export const findPerson = async (models: Models, photo: Raster): Promise<Person> => {
  const small = await resizeRaster(photo, scaleSize(photo, SEARCH_LENGTH / lengthOf(photo)));
  const sighting = await sightMainPerson(models, small);
  if (!sighting) throw new Refusal("noPerson");
  const square = boxInPhoto(sighting.square, small, wholeOf(photo));
  const pose = toPose(sighting.landmarks.map((point) => ({ ...point, ...scale(point, photo.height / small.height) })));

  const frame = (figure: Mask, over: Box, margin: number): Box => {
    const bounds = boundsOf(figure);
    if (!bounds) throw new Refusal("noPerson");
    const tight = boxInPhoto(bounds, figure, over);
    return clipBox(padBox(tight, margin * tight.height), photo);
  };
  const { silhouette } = sighting;
  const keepMainPerson = (parts: Parts, box: Box): void =>
    dropStrangers(parts, reframeMask(silhouette, square, box, silhouette));

  const wide = frame(silhouette, square, FIRST_LOOK.margin);
  const { parts: roughParts } = await parseParts(models, photo, wide, FIRST_LOOK.patches);
  keepMainPerson(roughParts, wide);

  const box = frame(figureOf(roughParts), wide, CLOSE_LOOK.margin);
  const patchCount = Math.min((CLOSE_LOOK.rows ** 2 * box.width) / box.height, CLOSE_LOOK.mostPatches);
  const { parts, armShare } = await parseParts(models, photo, box, patchCount);
  keepMainPerson(parts, box);
  if (areaOf(firm(parts.skin)) <= LEAST_SKIN_SHARE * areaOf(figureOf(parts))) throw new Refusal("noPerson");
  await revisitHead(models, photo, { box, pose, parts, armShare });
  // The close-up can part them from a bystander whom they seemed to touch.
  keepMainPerson(parts, box);

  const belongings = await findBelongings(models, photo, { box, parts, armShare }, { silhouette, square });
  if (areaOf(belongings.strangers) > 0)
    toBackground(parts, reframeMask(belongings.strangers, belongings.box, box, armShare));
  const person = {
    pose,
    box,
    parts,
    arms: armsOf({ parts, armShare }),
    stance: toStance(sighting.skeleton),
    missed: { box: belongings.box, mask: belongings.missed },
  };
  for (const side of SIDES) await revisitHand(models, photo, person, side);
  return person;
};
