import { z } from "zod";
import { COLOUR_NAMES, KIND_NAMES, PATTERNS } from "../vocabulary";
import { id, mediaKey } from "./fields";
import { garmentFactsSchema } from "./garment";

const seenPieceSchema = garmentFactsSchema.pick({ category: true, kind: true, colour: true });

export const recreationSchema = z.object({
  /** `alternativeIds` are the next best garments, best first. */
  matches: z.array(seenPieceSchema.extend({ garmentId: id, alternativeIds: z.array(id) })),
  /** `kindName` and `colourName` are the words to show, which are more general where `kind` or `colour` is in doubt. */
  missing: z.array(
    seenPieceSchema.extend({
      kindName: z.enum(KIND_NAMES),
      colourName: z.enum(COLOUR_NAMES).nullable(),
      pattern: z.enum(PATTERNS),
    }),
  ),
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
