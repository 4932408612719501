import { type Category, type Kind, KINDS, KINDS_BY_CATEGORY } from "@penderie/core";
import { type Description, describeInPlace } from "../garment/describe";
import type { Outline } from "../garment/squares";
import { boxAround, scaleSize } from "../geometry/box";
import { unionOf } from "../image/area";
import { reframeMask } from "../image/mask";
import type { Raster } from "../image/raster";
import type { Models } from "../models/runtime";
import type { Part } from "../person/person";
import type { SeenPiece } from "../types";
import { dot, unpackLikeness } from "./likeness";
import { colourDistance } from "./tints";

/** What the person head takes for one piece. */
type Worn = Outline & { part: Part; category: Category };
type Filed = Outline & Description & { part: Part };

const LEAST_ACCESSORY = 0.4;
/** Below these odds of being a garment, a bottom is a pair of tights. */
const LEAST_BOTTOM = 0.5;

const KINDS_OF_PART: Partial<Record<Part, readonly Kind[]>> = {
  head: KINDS_BY_CATEGORY.head,
  bag: ["bag", "backpack"],
  neckwear: ["scarf", "tie"],
  belt: ["belt"],
  glasses: ["glasses"],
};

/** The parts that the person head can make out of one garment, and its category if that follows. */
const HALVES: [Part, Part, Category?][] = [
  ["top", "outer"],
  ["top", "bottom", "dress"],
  ["dress", "bottom", "dress"],
  ["dress", "outer"],
];
/** How far apart two parts of one garment can be in CIELAB units, and the least odds that their patterns agree. */
const ONE_CLOTH = { colours: 6, patterns: 0.4 };
/** With one cloth as well, these odds wrongly join two pieces in one outfit of forty. */
const LEAST_ONE_PIECE = 0.4;

/** Hair, a collar or a fold can pass for an accessory, so one counts only if it also looks like what is worn there. */
const fitsItsPart = ({ facts: { kind }, likeness, isGarment, part }: Filed): boolean => {
  if (part === "bottom") return isGarment >= LEAST_BOTTOM;
  const kinds = KINDS_OF_PART[part];
  return !kinds || (kinds.includes(kind) && unpackLikeness(likeness).kind[KINDS.indexOf(kind)] >= LEAST_ACCESSORY);
};

const areOfOneCloth = (pieces: Filed[]): boolean => {
  const [a, b] = pieces.map(({ likeness }) => unpackLikeness(likeness));
  return colourDistance(a, b) < ONE_CLOTH.colours && dot(a.pattern, b.pattern) > ONE_CLOTH.patterns;
};

const joinOutlines = ([first, second]: Outline[]): Outline => {
  const box = boxAround(first.box, second.box);
  const size = scaleSize(box, first.mask.width / first.box.width);
  return { box, mask: unionOf(...[first, second].map((half) => reframeMask(half.mask, half.box, box, size))) };
};

/** Two neighbours of one cloth are read again under one outline, which tells whether they are one garment. */
const rejoin = async (models: Models, photo: Raster, found: Filed[]): Promise<Filed[]> => {
  let pieces = found;
  for (const [part, neighbour, category] of HALVES) {
    const halves = pieces.filter((piece) => piece.part === part || piece.part === neighbour);
    if (halves.length < 2 || !areOfOneCloth(halves)) continue;
    const outline = joinOutlines(halves);
    const whole = { ...outline, ...(await describeInPlace(models, photo, outline, category)), part };
    if (whole.isOnePiece >= LEAST_ONE_PIECE) pieces = [...pieces.filter((piece) => !halves.includes(piece)), whole];
  }
  return pieces;
};

/** Files what the person head found, without what is no piece and with split garments whole again. */
export const fileOutfit = async (models: Models, photo: Raster, found: Worn[]): Promise<SeenPiece[]> => {
  const filed: Filed[] = [];
  for (const worn of found) filed.push({ ...worn, ...(await describeInPlace(models, photo, worn, worn.category)) });
  return (await rejoin(models, photo, filed.filter(fitsItsPart))).map(({ facts, likeness }) => ({ facts, likeness }));
};
