import type { Garment, Outfit, WearLog } from "../contract";
import type { Category, Colour, Style } from "../vocabulary";
import { piecesOf, type ById } from "./outfit";

type WornPiece = Pick<Garment, "id" | "category" | "colour" | "style">;

export type WearHistory = {
  wearLogs: readonly Pick<WearLog, "outfitId" | "date" | "createdAt">[];
  outfits: ById<Pick<Outfit, "garmentIds">>;
  garments: ById<WornPiece>;
};

export type Recap = {
  /** YYYY-MM. */
  month: string;
  favGarmentId: string;
  favGarmentWears: number;
  favColour: Colour;
  favStyle: Style;
};

const TIE_ORDER: Category[] = ["dress", "top", "outer", "bottom", "shoes", "head", "accessory"];

export const monthOf = (day: string): string => day.slice(0, 7);

/** The value found in most wears. A tie goes to the one met first. */
const mostWorn = <Value>(wears: WornPiece[][], valueOf: (piece: WornPiece) => Value): [Value, number] => {
  const counts = new Map<Value, number>();
  for (const pieces of wears) {
    for (const value of new Set(pieces.map(valueOf))) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
};

/** Null when nothing that is still in the wardrobe was worn in that month. */
export const recapOf = (month: string, { wearLogs, outfits, garments }: WearHistory): Recap | null => {
  const latestFirst = wearLogs
    .filter(({ date }) => monthOf(date) === month)
    .sort((a, b) => Date.parse(b.date) - Date.parse(a.date) || Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .map(({ outfitId }) => piecesOf(outfits[outfitId]?.garmentIds ?? [], garments))
    .map((pieces) => pieces.sort((a, b) => TIE_ORDER.indexOf(a.category) - TIE_ORDER.indexOf(b.category)));
  if (latestFirst.every((pieces) => pieces.length === 0)) return null;

  const [favGarmentId, favGarmentWears] = mostWorn(latestFirst, ({ id }) => id);
  const [favColour] = mostWorn(latestFirst, ({ colour }) => colour);
  const [favStyle] = mostWorn(latestFirst, ({ style }) => style);
  return { month, favGarmentId, favGarmentWears, favColour, favStyle };
};

export const timesWorn = (garmentId: string, { wearLogs, outfits }: WearHistory): number =>
  wearLogs.filter(({ outfitId }) => outfits[outfitId]?.garmentIds.includes(garmentId)).length;
