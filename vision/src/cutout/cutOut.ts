import { isClothing } from "@penderie/core";
import { describeSticker, describeWornPiece } from "../garment/describe";
import { wholeOf } from "../geometry/box";
import { alphaOf } from "../image/mask";
import { unionOf } from "../image/area";
import type { Models } from "../models/runtime";
import { boxInMask } from "../geometry/frames";
import { Refusal } from "../refusal";
import type { Cutout, CutoutRequest } from "../types";
import { findChoices } from "./choices";
import { liftOut } from "./edge";
import { hiddenCloth } from "./hanger";
import { nameInRoom } from "./nameInRoom";
import { paintOver } from "./paintOver";
import { openPhoto, viewOf } from "./photo";
import { type Scrutiny, USUAL_SCRUTINY } from "./segment";
import { finishSticker, trim } from "./sticker";
import { levelsOf } from "./storedMask";
import { noFinerThan, raggedness, tidy } from "./tidy";

/** `leastGarment` is how likely the result must be to be something to wear; clothes over `mostRagged` are scraps. */
type Attempt = Scrutiny & { leastGarment: number; mostRagged: number };

const FIRST_ATTEMPT: Attempt = { ...USUAL_SCRUTINY, leastGarment: 0.3, mostRagged: 0.05 };
/** Whoever retries says that a garment is there. We look closer for a fine one, then from afar for a faint one. */
const RETRIES: Attempt[] = [
  { patches: 1300, generosity: 3, leastGarment: 0.1, mostRagged: 1 },
  { patches: 360, generosity: 8, leastGarment: 0.02, mostRagged: 1 },
];

export const cutOut = async (models: Models, request: CutoutRequest): Promise<Cutout> => {
  const attempt = request.attempt === 0 ? FIRST_ATTEMPT : RETRIES[(request.attempt - 1) % RETRIES.length];
  const photo = await openPhoto(request.photo);
  const choices = await findChoices(models, photo, attempt);
  const { pieceIndex = 0 } = request;
  if (pieceIndex >= choices.length) throw new Refusal("noGarment");

  const rough = await choices[pieceIndex].cut();
  // The photo is decoded on another core meanwhile.
  const decoding = viewOf(photo, rough.box);
  const cut = { ...rough, garment: tidy(rough.garment) };
  const [hidden, { lining }] = [hiddenCloth(cut), cut];
  const picture = await decoding;
  paintOver(picture, cut.garment, { hidden, lining });
  const lifted = liftOut(picture, noFinerThan(picture, cut.garment));
  const piece = trim(lifted);
  if (!piece) throw new Refusal("noGarment");

  const levels = levelsOf(lifted, lining ? unionOf(hidden, lining) : hidden, cut.box, photo);
  const sticker = await finishSticker(piece, levels, async (small) => {
    const description = await (cut.category
      ? describeWornPiece(models, small, cut.category)
      : describeSticker(models, small));
    const isWearable = cut.category !== undefined || description.isGarment >= attempt.leastGarment;
    const isScraps = isClothing(description.facts.category) && raggedness(alphaOf(small)) > attempt.mostRagged;
    if (!isWearable || isScraps) throw new Refusal("noGarment");
    return description;
  });
  const pieces = choices.map(({ box, category }, index) => ({
    category: category && index !== pieceIndex ? category : sticker.facts.category,
    box: boxInMask(box, { width: 1, height: 1 }, wholeOf(photo)),
  }));
  const named = await nameInRoom(models, sticker, { photo, lifted, box: cut.box, mask: cut.garment });
  return { ...named, pieces, pieceIndex };
};
