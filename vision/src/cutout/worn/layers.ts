import type { Category } from "@penderie/core";
import { firm, unionOf, where, within, without } from "../../image/area";
import { boxBlur } from "../../image/blur";
import { grow } from "../../image/distance";
import { areaOf, type Mask, maskFrom } from "../../image/mask";
import { keepRegions, type Region } from "../../image/regions";
import { anyOf } from "../../person/parseParts";
import type { Part, Parts } from "../../person/person";
import { colouredLike, settledByColour } from "../palette";
import type { Piece } from "./pieces";
import type { Sight } from "./sight";

/** One piece, what may lie in front of it, and all that may be `clothes` of any kind. */
export type Layers = Record<"cloth" | "hair" | "arms" | "carried" | "clothes", Mask>;

const GARMENTS: Part[] = ["top", "outer", "bottom", "dress"];
const CARRIED: Part[] = ["bag", "belt", "neckwear", "glasses", "head"];
const GROUND: Part[] = ["background", "shoes"];
/** What can peep out from under a piece, too little of it to be a piece of its own. */
const WORN_UNDER: Partial<Record<Category, Part[]>> = { outer: ["top", "bottom", "dress"], top: ["bottom"] };
/** Any cloth is at least about this likely to be each of the garments worn. */
const DOUBT = 0.001;
/** A patch in the piece's colours is the piece, misread, if it is under this share of it and at least this likely to be. */
const MISREAD = { largest: 0.12, likelihood: 0.06 };
/** In pixels: how far the head's doubt reaches around such a patch. */
const HAZE = 10;

/** Each named set of parts. Cloth that is none of the garments worn is shared out among those. */
const likelihoodsOf = (parts: Parts, worn: Part[], sets: Part[][]): Mask[] => {
  const [all, known] = [anyOf(parts, GARMENTS).data, anyOf(parts, worn).data];
  const shared = { ...parts };
  for (const part of worn) {
    const { data } = parts[part];
    shared[part] = maskFrom(parts[part], (at) => (all[at] * (data[at] + DOUBT)) / (known[at] + DOUBT * worn.length));
  }
  return sets.map((names) => anyOf(shared, names));
};

export const layersOf = ({ view, parts, armShare }: Sight, piece: Piece, outfit: Piece[]): Layers => {
  // Without its belt, a waistband would come out in bits.
  const own: Part[] = piece.category === "bottom" ? [...piece.parts, "belt"] : piece.parts;
  const isOther = (part: Part): boolean => !own.includes(part);
  const worn = GARMENTS.filter((part) => outfit.some((each) => each.parts.includes(part)));
  const sets: Part[][] = [own, ["hair"], ["skin"], CARRIED.filter(isOther), GROUND.filter(isOther)];
  const rivals = likelihoodsOf(parts, worn, [...sets, ...worn.filter(isOther).map((part) => [part])]);
  const [found, hair, skin, things, , ...clothes] = settledByColour(view, rivals);

  const alike = colouredLike(view, found);
  const mayBeOwn = where(alike, (_x, _y, index) => Number(rivals[0].data[index] > MISREAD.likelihood));
  const largest = MISREAD.largest * areaOf(found);
  // What runs out of the view may be much larger, as a suit's trousers are.
  const isMisread = ({ area, box }: Region, same: number): boolean =>
    area < largest && same > area / 2 && box.top > 0 && box.top + box.height < view.height;
  const misread = [things, ...clothes].map((rival) =>
    within(rival, grow(keepRegions(rival, isMisread, mayBeOwn), HAZE)),
  );
  const glimpsed = anyOf(parts, WORN_UNDER[piece.category]?.filter((part) => !worn.includes(part)) ?? []);
  const cloth = without(unionOf(found, ...misread), firm(boxBlur(without(glimpsed, alike), 2)));
  const arms = within(skin, armShare);
  return { cloth, hair, arms, carried: without(things, cloth), clothes: unionOf(cloth, alike, ...clothes) };
};
