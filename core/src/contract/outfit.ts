import { z } from "zod";
import { LIMITS } from "../limits";
import { day, id, syncedFields } from "./fields";

export const outfitSchema = z.object({
  ...syncedFields,
  userId: id,
  garmentIds: z.array(id).max(LIMITS.garmentsPerOutfit),
  origin: z.enum(["manual", "dice", "daily", "recreate"]),
  weatherSnapshotId: z.string().max(100).nullable(),
  /** Bookmarked, tried on or worn. */
  saved: z.boolean(),
  /** The day whose outfit of the day this is. */
  dailyDate: day.nullable(),
});
export type Outfit = z.infer<typeof outfitSchema>;

export const outfitEditSchema = outfitSchema
  .omit({ userId: true })
  .partial({ createdAt: true, deletedAt: true, weatherSnapshotId: true, saved: true, dailyDate: true });
export type OutfitEdit = z.infer<typeof outfitEditSchema>;

export const wearLogSchema = z.object({ ...syncedFields, outfitId: id, date: day });
export type WearLog = z.infer<typeof wearLogSchema>;

export const wearLogEditSchema = wearLogSchema.partial({ createdAt: true, deletedAt: true });
export type WearLogEdit = z.infer<typeof wearLogEditSchema>;
