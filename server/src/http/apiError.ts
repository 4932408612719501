import { type ErrorCode, LIMITS } from "@penderie/core";
import { Refusal } from "@penderie/vision/refusal";

const ERRORS: Record<ErrorCode, [status: number, message: string]> = {
  invalidRequest: [400, "The request is malformed."],
  unauthorised: [401, "Sign in to continue."],
  wrongCode: [401, "The code is wrong or has expired."],
  noTryOnsLeft: [402, "No try-ons are left."],
  noAdditionsLeft: [402, "No garment additions are left."],
  consentNeeded: [403, "This needs the user's consent to the processing of photos."],
  notFound: [404, "Not found."],
  repeatedPhoto: [409, "This photo is in the wardrobe already."],
  notReady: [409, "This is not ready yet."],
  fixUsed: [409, "This try-on's free Fix has been used."],
  sourcesGone: [409, "A piece of this look, or its body photo, has since been deleted or changed."],
  tooLarge: [413, "The request is too large."],
  imageTooLarge: [
    413,
    `A photo may have ${LIMITS.uploadBytes / 2 ** 20} MB and ${LIMITS.uploadPixels / 1e6} megapixels.`,
  ],
  unsupportedFormat: [415, "A photo must be JPEG, PNG, WebP, HEIC or AVIF."],
  emptyFile: [422, "The file is empty."],
  damagedImage: [422, "The photo is damaged or incomplete."],
  noGarment: [422, "No clothes were found in the photo."],
  emptyTouchUp: [422, "The touch-up would erase the whole garment."],
  noPerson: [422, "No person was found in the photo."],
  personSeated: [422, "The person must be standing."],
  personSideOn: [422, "The person must face the camera."],
  personCutOff: [422, "The photo must show the person from head to feet."],
  cannotCover: [422, "A piece cannot cover the chest or hips."],
  bodyPhotoNeeded: [422, "Set a body photo first."],
  nothingToWear: [422, "A try-on needs a top, a bottom, a dress or an outer piece."],
  touchUpNeeded: [422, "An uncropped garment must be touched up before it is worn."],
  invalidReceipt: [422, "The store does not confirm this purchase for this account."],
  tooManyRequests: [429, "Too many requests. Try again later."],
  tooManyUploads: [429, `At most ${LIMITS.unattachedUploads} uploads can wait to be used.`],
  internal: [500, "Something went wrong on the server."],
  codeNotSent: [503, "The code could not be sent. Try again later."],
  purchasesUnavailable: [503, "Purchases cannot be confirmed at the moment."],
  weatherUnavailable: [503, "There is no forecast for this place and day."],
  busy: [503, "The server is too busy to finish this in time. Nothing was charged; try again shortly."],
  timedOut: [504, `The work did not finish within ${LIMITS.jobSeconds} seconds.`],
  storageFull: [507, "The server has run out of space. Try again later."],
};

/** An error whose code and message may be shown to the caller. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message = ERRORS[code][1],
  ) {
    super(message);
    this.statusCode = ERRORS[code][0];
  }
}

const DISK_FULL = ["ENOSPC", "EDQUOT", "SQLITE_FULL"];

/** Whatever was not foreseen becomes "internal", without its message. */
export const toApiError = (error: unknown): ApiError => {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal) return new ApiError(error.fault);
  const { name, message, code = "", statusCode = 500 } = error as Error & { code?: string; statusCode?: number };
  if (name === "TimeoutError") return new ApiError("timedOut");
  if (DISK_FULL.includes(code)) return new ApiError("storageFull");
  if (statusCode === 413) return new ApiError("tooLarge");
  return statusCode < 500 ? new ApiError("invalidRequest", message) : new ApiError("internal");
};

/** Whether the operator should hear of it. */
export const isServerFault = ({ code }: ApiError): boolean => ["internal", "storageFull", "timedOut"].includes(code);
