import { z } from "zod";
import { FIX_REASONS } from "../vocabulary";
import { errorCodeSchema } from "./errors";
import { id, instant, mediaKey, syncedFields } from "./fields";

export const tryOnSchema = z.object({
  ...syncedFields,
  outfitId: id,
  /** The pieces as they were asked for; some may since have been deleted. */
  garmentIds: z.array(id),
  status: z.enum(["queued", "generating", "done", "failed"]),
  imageKey: mediaKey.nullable(),
  thumbnailKey: mediaKey.nullable(),
  refinedKey: mediaKey.nullable(),
  /** The picture's width over its height. */
  aspect: z.number(),
  /** The picture that the Fix replaced. */
  earlier: z.object({ imageKey: mediaKey, refinedKey: mediaKey.nullable() }).nullable(),
  fixUsed: z.boolean(),
  /** The reasons that would change this picture. */
  fixReasons: z.array(z.enum(FIX_REASONS)),
  /** Free work under way on a done try-on. */
  pending: z.enum(["refine", "fix"]).nullable(),
  /** Why the try-on, or else its latest Refine or Fix, failed. */
  failure: errorCodeSchema.nullable(),
  failedGarmentId: id.nullable(),
  /** Pieces shown beside the figure because of their photo's angle. */
  besideGarmentIds: z.array(id),
  costCredits: z.literal(1),
  completedAt: instant.nullable(),
});
export type TryOn = z.infer<typeof tryOnSchema>;

export const isUnderWay = ({ status }: TryOn): boolean => status === "queued" || status === "generating";
