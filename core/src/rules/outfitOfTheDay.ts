import type { Outfit, WearLog } from "../contract";
import { shiftDay } from "./calendar";
import { climateOf, type DayAndPlace } from "./climate";
import { rollOutfit, type DicePiece } from "./dice";

/** How many days back an outfit counts as a repeat. */
export const REPEAT_DAYS = 3;

type History = {
  day: string;
  outfits: readonly Pick<Outfit, "id" | "garmentIds" | "dailyDate">[];
  wearLogs: readonly Pick<WearLog, "outfitId" | "date">[];
};

/** The user's UUID with the date as its last eight digits, so that the server and every device write one record. */
export const dailyOutfitId = (userId: string, day: string): string => userId.slice(0, -8) + day.replaceAll("-", "");

/** What was worn or suggested in the days before this one. */
export const recentOutfits = ({ day, outfits, wearLogs }: History): string[][] => {
  const firstDay = shiftDay(day, -REPEAT_DAYS);
  const isRecent = (date: string | null) => date !== null && date >= firstDay && date < day;
  const wornIds = new Set(wearLogs.filter(({ date }) => isRecent(date)).map(({ outfitId }) => outfitId));
  return outfits
    .filter(({ id, dailyDate }) => wornIds.has(id) || isRecent(dailyDate))
    .map(({ garmentIds }) => garmentIds);
};

/** Null when the wardrobe cannot make a complete outfit. */
export const outfitOfTheDay = (
  morning: DayAndPlace & History & { userId: string; garments: readonly DicePiece[] },
): Pick<Outfit, "id" | "garmentIds"> | null => {
  const id = dailyOutfitId(morning.userId, morning.day);
  const recent = recentOutfits(morning);
  const roll = rollOutfit({
    garments: morning.garments,
    climate: climateOf(morning),
    seed: id,
    avoid: recent,
    resting: new Set(recent.flat()),
  });
  return roll.isPossible ? { id, garmentIds: roll.garmentIds } : null;
};
