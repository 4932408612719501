import { type Category, isClothing } from "@penderie/core";
import { type Box, boxAround, wholeOf } from "../../geometry/box";
import { firm, unionOf } from "../../image/area";
import { areaOf, type Mask, placeMask } from "../../image/mask";
import { shareOf } from "../../image/shapes";
import { anyOf } from "../../person/parseParts";
import type { Part } from "../../person/person";
import { piecesAmong } from "../../person/wornPieces";
import { colouredLike } from "../palette";
import type { Sight } from "./sight";

/** The mask covers the whole sight, and the box is in its pixels. */
export type Piece = { category: Category; parts: Part[]; box: Box; mask: Mask };

/** A part of a garment has the colours of the rest in at least this share of it. */
const SAME_CLOTH = 0.75;
/** The head wavers when it finds another garment this likely. */
const WAVERING = 0.13;
/** As shares of a waistband's width: the least width of the bare waist at the picture's top, and how far above that is. */
const WAIST = { width: 0.45, height: 0.5 };
/** Size aside, how likely each is to be the product: a shop crops the top off trousers, and hides nothing under a coat. */
const APPEAL: Partial<Record<Category, number>> = { bottom: 0.65, outer: 2 };

const appealOf = ({ mask, category }: Piece): number => areaOf(mask) * (APPEAL[category] ?? 1);

/** What two pieces would be as one garment; null if their cloths differ or, as with a suit, the head tells them apart. */
const categoryAsOne = ({ view, parts }: Sight, larger: Piece, smaller: Piece): Category | null => {
  if (!isClothing(larger.category) || !isClothing(smaller.category)) return null;
  const [main, rest] = [anyOf(parts, larger.parts), anyOf(parts, smaller.parts)];
  if (shareOf(rest, colouredLike(view, main)) < SAME_CLOTH) return null;
  if ([larger, smaller].every(({ mask }) => shareOf(mask, parts.dress) > WAVERING)) return "dress";
  return shareOf(rest, main) > WAVERING ? larger.category : null;
};

/** A cardigan is often read as part top and part jacket, and a dress as a top and a skirt. */
const joinedUp = (sight: Sight, pieces: Piece[]): Piece[] =>
  pieces.reduce<Piece[]>((joined, piece) => {
    for (const [at, larger] of joined.entries()) {
      const category = categoryAsOne(sight, larger, piece);
      if (!category) continue;
      const [box, mask] = [boxAround(larger.box, piece.box), unionOf(larger.mask, piece.mask)];
      return joined.with(at, { category, parts: [...larger.parts, ...piece.parts], box, mask });
    }
    return [...joined, piece];
  }, []);

/** Skirts and shorts are often read as dresses when the picture ends at the bare waist just above them. */
const startsAtWaist = ({ parts, armShare }: Sight, { mask, box }: Piece): boolean => {
  const widthAt = (y: number, shareAt: (index: number) => number): number => {
    let sum = 0;
    for (let x = 0; x < mask.width; x++) sum += shareAt(Math.round(y) * mask.width + x);
    return sum;
  };
  const waistband = widthAt(box.top + box.height / 10, (index) => mask.data[index]);
  const belly = widthAt(0, (index) => parts.skin.data[index] * (1 - armShare.data[index]));
  const showsHair = areaOf(firm(parts.hair)) > waistband;
  return !showsHair && belly > WAIST.width * waistband && box.top > 0 && box.top < WAIST.height * waistband;
};

/** The pieces that the main person in sight wears, the likeliest product first. */
export const piecesIn = async (sight: Sight): Promise<Piece[]> => {
  const { view } = sight;
  const pieces = (await piecesAmong(structuredClone(sight.parts), view, wholeOf(view))).map((found): Piece => {
    const box = { ...wholeOf(found.mask), left: Math.round(found.box.left), top: Math.round(found.box.top) };
    return { category: found.category, parts: [found.part], box, mask: placeMask(found.mask, box, view) };
  });
  return joinedUp(sight, pieces)
    .map((piece): Piece =>
      piece.category === "dress" && startsAtWaist(sight, piece) ? { ...piece, category: "bottom" } : piece,
    )
    .sort((a, b) => appealOf(b) - appealOf(a));
};
