import { type Category, isClothing } from "@penderie/core";
import { type Box, boxAround, wholeOf } from "../../geometry/box";
import { firm, unionOf } from "../../image/area";
import { areaOf, type Mask, placeMask } from "../../image/mask";
import { anyOf } from "../../person/parseParts";
import type { Part } from "../../person/person";
import { piecesAmong } from "../../person/wornPieces";
import { within } from "../shapes";
import { colouredLike } from "../palette";
import type { Sight } from "./sight";

/** The mask covers the whole sight, and the box is in its pixels. */
export type Piece = { category: Category; parts: Part[]; box: Box; mask: Mask };

/** Two parts of one garment have at least these shares of their colours, and of the smaller one's rows, in common. */
const SAME = { cloth: 0.7, rows: 0.6 };
/** Size aside, how likely each is to be the product: a shop crops the top off trousers, and hides nothing under a coat. */
const APPEAL: Partial<Record<Category, number>> = { bottom: 0.65, outer: 2 };

const appealOf = ({ mask, category }: Piece): number => areaOf(mask) * (APPEAL[category] ?? 1);

/** A suit's two pieces have one cloth too, but lie one above the other. */
const areOneGarment = ({ view, parts }: Sight, larger: Piece, smaller: Piece): boolean => {
  const isLike = (one: Piece, other: Piece): boolean => {
    const cloth = firm(anyOf(parts, one.parts));
    return areaOf(within(cloth, colouredLike(view, anyOf(parts, other.parts)))) >= SAME.cloth * areaOf(cloth);
  };
  const beyond = boxAround(larger.box, smaller.box).height - larger.box.height;
  const areSideBySide = beyond < (1 - SAME.rows) * smaller.box.height;
  return (
    [larger, smaller].every(({ category }) => isClothing(category)) &&
    areSideBySide &&
    isLike(larger, smaller) &&
    isLike(smaller, larger)
  );
};

/** A cardigan is often read as part top and part jacket, and shorts as part dress. The largest part takes the rest in. */
const joinedUp = (sight: Sight, pieces: Piece[]): Piece[] =>
  pieces.reduce<Piece[]>((joined, piece) => {
    const at = joined.findIndex((larger) => areOneGarment(sight, larger, piece));
    if (at < 0) return [...joined, piece];
    const { category, parts, box, mask } = joined[at];
    return joined.with(at, {
      category,
      parts: [...parts, ...piece.parts],
      box: boxAround(box, piece.box),
      mask: unionOf(mask, piece.mask),
    });
  }, []);

/** A dress has straps or sleeves, or else a chest and shoulders above it. A skirt has a waist no wider than itself. */
const startsAtWaist = ({ parts, armShare }: Sight, { mask, box }: Piece): boolean => {
  const widthAt = (y: number, shareAt: (index: number) => number): number => {
    let sum = 0;
    for (let x = 0; x < mask.width; x++) sum += shareAt(Math.round(y) * mask.width + x);
    return sum;
  };
  const waistband = widthAt(box.top + box.height / 10, (index) => mask.data[index]);
  const belly = widthAt(0, (index) => parts.skin.data[index] * (1 - armShare.data[index]));
  return belly > 0.45 * waistband && box.top > 0 && box.top < waistband / 2;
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
