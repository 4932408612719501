import { z } from "zod";

/** Why a picture cannot be used. */
export const PICTURE_FAULTS = [
  "unsupportedFormat",
  "emptyFile",
  "damagedImage",
  "imageTooLarge",
  "noGarment",
  "emptyTouchUp",
  "noPerson",
  "personSeated",
  "personSideOn",
  "personCutOff",
  "cannotCover",
] as const;
export type PictureFault = (typeof PICTURE_FAULTS)[number];

export const ERROR_CODES = [
  ...PICTURE_FAULTS,
  "invalidRequest",
  "unauthorised",
  "wrongCode",
  "codeNotSent",
  "tooManyRequests",
  "consentNeeded",
  "notFound",
  "tooLarge",
  "tooManyUploads",
  "noTryOnsLeft",
  "noAdditionsLeft",
  "repeatedPhoto",
  "bodyPhotoNeeded",
  "nothingToWear",
  "touchUpNeeded",
  "notReady",
  "fixUsed",
  "sourcesGone",
  "invalidReceipt",
  "purchasesUnavailable",
  "weatherUnavailable",
  "busy",
  "timedOut",
  "storageFull",
  "internal",
] as const;
export const errorCodeSchema = z.enum(ERROR_CODES);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorSchema = z.object({ code: errorCodeSchema, message: z.string() });
