import {
  dailyOutfitId,
  type DicePiece,
  outfitOfTheDay,
  REPEAT_DAYS,
  shiftDay,
  type User,
  type WeatherSnapshot,
} from "@penderie/core";
import type { Context } from "../context";
import { findRecord, newRecord, type OutfitRow, saveRecord, type WearLogRow } from "../sync/records";

/** No user made the suggestion, so whatever a device did with the day's outfit, even earlier and offline, wins. */
const NEVER_EDITED = new Date(0).toISOString();

const recentHistory = ({ db }: Context, userId: string, day: string) => {
  const since = shiftDay(day, -REPEAT_DAYS);
  const wearLogs = db.all<WearLogRow>(
    "SELECT * FROM wearLogs WHERE userId = ? AND date >= ? AND deletedAt IS NULL",
    userId,
    since,
  );
  const outfits = db.all<OutfitRow>(
    "SELECT * FROM outfits WHERE userId = ? AND deletedAt IS NULL AND (dailyDate >= ? OR id IN (SELECT value FROM json_each(?)))",
    userId,
    since,
    wearLogs.map(({ outfitId }) => outfitId),
  );
  return { wearLogs, outfits };
};

/** The day's outfit, built now unless a device already has. Undefined if the wardrobe is too small. */
export const ensureDailyOutfit = (
  context: Context,
  user: User,
  day: string,
  weather: WeatherSnapshot | null,
): OutfitRow | undefined => {
  const { id: userId, lat } = user;
  const built = findRecord(context, "outfits", userId, dailyOutfitId(userId, day));
  if (built) return built;
  const garments = context.db.all<DicePiece>(
    "SELECT id, category, warmth FROM garments WHERE userId = ? AND status = 'ready' AND deletedAt IS NULL",
    userId,
  );
  const outfit = outfitOfTheDay({ userId, day, lat, weather, garments, ...recentHistory(context, userId, day) });
  if (!outfit) return undefined;
  return saveRecord(context, "outfits", {
    ...newRecord(userId, outfit.id),
    editedAt: NEVER_EDITED,
    garmentIds: outfit.garmentIds,
    origin: "daily",
    weatherSnapshotId: weather?.id ?? null,
    saved: false,
    dailyDate: day,
  });
};
