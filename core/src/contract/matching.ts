import { z } from "zod";
import { id, mediaKey } from "./fields";
import { garmentFactsSchema } from "./garment";

const seenPieceSchema = garmentFactsSchema.pick({ category: true, kind: true, colour: true });

export const recreationSchema = z.object({
  /** `alternativeIds` are the next best garments, best first. */
  matches: z.array(seenPieceSchema.extend({ garmentId: id, alternativeIds: z.array(id) })),
  missing: z.array(seenPieceSchema),
});
export type Recreation = z.infer<typeof recreationSchema>;

export const purchaseCheckSchema = z.object({
  ...garmentFactsSchema.shape,
  verdict: z.enum(["fits", "duplicate", "noMatch"]),
  matchCount: z.int(),
  matchingOutfitIds: z.array(id),
  duplicateOfId: id.nullable(),
  /** Why the verdict rests on little. */
  caveat: z.enum(["fewOutfits", "firstOfCategory"]).nullable(),
  stickerKey: mediaKey,
  aspect: z.number(),
});
export type PurchaseCheck = z.infer<typeof purchaseCheckSchema>;
