import { z } from "zod";
import { accountSchema } from "./account";
import { instant } from "./fields";
import { garmentEditSchema, garmentSchema } from "./garment";
import { outfitEditSchema, outfitSchema, wearLogEditSchema, wearLogSchema } from "./outfit";
import { tryOnSchema } from "./tryOn";

export const editsSchema = z
  .object({
    garments: z.array(garmentEditSchema),
    outfits: z.array(outfitEditSchema),
    wearLogs: z.array(wearLogEditSchema),
  })
  .partial();
export type Edits = z.infer<typeof editsSchema>;

export const editableRecordsSchema = z.object({
  garments: z.array(garmentSchema),
  outfits: z.array(outfitSchema),
  wearLogs: z.array(wearLogSchema),
});

export const feedPageSchema = z.object({
  ...editableRecordsSchema.shape,
  ...accountSchema.shape,
  tryOns: z.array(tryOnSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor was unknown, as after a restore from a backup, so the device drops the records that it holds. */
  startsOver: z.boolean(),
  /** Lets a device with a wrong clock stamp its edits rightly. */
  serverTime: instant,
});
export type FeedPage = z.infer<typeof feedPageSchema>;
