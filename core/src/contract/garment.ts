import { z } from "zod";
import { LIMITS } from "../limits";
import { CATEGORIES, COLOURS, HEM_LENGTHS, KINDS, SLEEVE_LENGTHS, STYLES } from "../vocabulary";
import { errorCodeSchema } from "./errors";
import { id, instant, mediaKey, syncedFields } from "./fields";

/** What analysis files a garment under. The user can edit each. */
export const garmentFactsSchema = z.object({
  category: z.enum(CATEGORIES),
  kind: z.enum(KINDS),
  colour: z.enum(COLOURS),
  style: z.enum(STYLES),
  warmth: z.int().min(1).max(5),
  sleeveLength: z.enum(SLEEVE_LENGTHS).nullable(),
  hemLength: z.enum(HEM_LENGTHS).nullable(),
});
export type GarmentFacts = z.infer<typeof garmentFactsSchema>;

/** Clockwise, from the photo to the sticker. */
const quarterTurns = z.int().min(0).max(3);

/** One of the pieces found in a photo. The box is in fractions of the photo's width and height. */
const photoPieceSchema = z.object({
  category: z.enum(CATEGORIES),
  box: z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() }),
});
export type PhotoPiece = z.infer<typeof photoPieceSchema>;

export const tagSchema = z.string().trim().normalize().min(1).max(LIMITS.tagLength);

/** Its facts mean something only once it is ready. */
export const garmentSchema = z.object({
  ...syncedFields,
  ...garmentFactsSchema.shape,
  userId: id,
  tags: z.array(tagSchema).max(LIMITS.tagsPerGarment),
  status: z.enum(["processing", "ready", "failed"]),
  failure: errorCodeSchema.nullable(),
  sourceKey: mediaKey,
  stickerKey: mediaKey.nullable(),
  thumbnailKey: mediaKey.nullable(),
  /** The sticker's width over its height. */
  aspect: z.number(),
  /** A grey picture in the source photo's frame, white where the sticker was cut. Touch up starts from it. */
  maskKey: mediaKey.nullable(),
  quarterTurns,
  uncropped: z.boolean(),
  pieces: z.array(photoPieceSchema),
  pieceIndex: z.int().min(0),
});
export type Garment = z.infer<typeof garmentSchema>;

export const newGarmentSchema = z.object({
  id,
  sourceKey: mediaKey,
  /** When it was added on the device, which may have been offline. */
  createdAt: instant.optional(),
  /** Refuse a photo whose every piece is in the wardrobe already, and otherwise cut out the next one. */
  skipRepeats: z.boolean().optional(),
});
export type NewGarment = z.infer<typeof newGarmentSchema>;

export const garmentEditSchema = z
  .object({ ...syncedFields, ...garmentFactsSchema.shape, tags: garmentSchema.shape.tags })
  .omit({ createdAt: true })
  .partial()
  .required({ id: true, updatedAt: true });
export type GarmentEdit = z.infer<typeof garmentEditSchema>;

const fraction = z.number().min(0).max(1);

/** Points are fractions of the source photo's width and height, the radius a fraction of its width. */
const strokeSchema = z.object({
  brush: z.enum(["erase", "restore"]),
  radius: z.number().positive().max(0.25),
  points: z
    .array(z.object({ x: fraction, y: fraction }))
    .min(1)
    .max(LIMITS.pointsPerStroke),
});
export type Stroke = z.infer<typeof strokeSchema>;

export const touchUpSchema = z.object({ strokes: z.array(strokeSchema).max(LIMITS.strokesPerTouchUp), quarterTurns });
export type TouchUp = z.infer<typeof touchUpSchema>;
