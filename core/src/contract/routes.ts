import { z } from "zod";
import { LIMITS } from "../limits";
import { FIX_REASONS } from "../vocabulary";
import { accountSchema, codeRequestSchema, quotaSchema, signInSchema, userChangesSchema, userSchema } from "./account";
import { day, id, latitude, longitude, mediaKey } from "./fields";
import { garmentSchema, newGarmentSchema, touchUpSchema } from "./garment";
import { purchaseCheckSchema, recreationSchema } from "./matching";
import type { Route } from "./route";
import { editableRecordsSchema, editsSchema, feedPageSchema } from "./sync";
import { tryOnSchema } from "./tryOn";
import { citySchema, weatherSchema } from "./weather";

const byId = z.object({ id });
const image = z.object({ imageKey: mediaKey });
/** Coercion alone would read an empty parameter as 0. */
const degrees = z.union([z.string().regex(/\d/), z.number()]).transform(Number);
const position = z.object({ lat: degrees.pipe(latitude), lon: degrees.pipe(longitude) });

// prettier-ignore
export const ROUTES = {
  health: { summary: "Answers once the models are loaded",
    method: "GET", url: "/health", isPublic: true, reply: z.object({ status: z.literal("ok") }) },

  signInMethods: { summary: "Which kinds of address can sign in",
    method: "GET", url: "/auth/methods", isPublic: true, reply: z.object({ email: z.boolean(), phone: z.boolean() }) },
  requestCode: { summary: "Send a sign-in code",
    method: "POST", url: "/auth/code", isPublic: true, body: codeRequestSchema },
  signIn: { summary: "Trade a code for a session, creating the account if need be",
    method: "POST", url: "/auth/session", isPublic: true, body: signInSchema,
    reply: z.object({ token: z.string(), user: userSchema }) },
  signOut: { summary: "End this session",
    method: "DELETE", url: "/auth/session" },
  setPushToken: { summary: "Send notifications to this session's device",
    method: "PUT", url: "/auth/session/push-token", body: z.object({ token: z.string().min(1).max(200) }) },

  getAccount: { summary: "The user and their quota",
    method: "GET", url: "/me", reply: accountSchema },
  changeUser: { summary: "Change settings, consent or the body photo",
    method: "PATCH", url: "/me", body: userChangesSchema, reply: accountSchema },
  deleteAccount: { summary: "Delete everything",
    method: "DELETE", url: "/me" },
  checkDeletion: { summary: "Whether an account has been deleted, for a device that is left with its data and no session",
    method: "GET", url: "/deletions/:id", isPublic: true, params: byId, reply: z.object({ isDeleted: z.boolean() }) },
  exportAccount: { summary: "Every picture and record",
    method: "GET", url: "/me/export", replyType: "application/zip" },
  applyPurchase: { summary: "Apply a store receipt",
    method: "POST", url: "/purchases", body: z.object({ receipt: z.string().min(1).max(100_000) }), reply: quotaSchema },

  upload: { summary: "Store a photo",
    method: "POST", url: "/media", needsConsent: true, takesFile: true, reply: z.object({ key: mediaKey }) },
  signUrls: { summary: "Expiring links to pictures",
    method: "POST", url: "/media/urls", body: z.object({ keys: z.array(mediaKey).max(LIMITS.recordsPerSync) }),
    reply: z.object({ urls: z.record(z.string(), z.string()) }) },
  download: { summary: "The picture behind a signed link",
    method: "GET", url: "/media/:key", isPublic: true, params: z.object({ key: mediaKey }),
    query: z.object({ expires: z.string().max(20), signature: z.string().max(100) }), replyType: "image/*" },

  addGarment: { summary: "Make a sticker of an upload",
    method: "POST", url: "/garments", needsConsent: true, body: newGarmentSchema, reply: garmentSchema },
  getGarment: { summary: "One garment",
    method: "GET", url: "/garments/:id", params: byId, reply: garmentSchema },
  retryGarment: { summary: "Cut a failed garment out another way",
    method: "POST", url: "/garments/:id/retry", needsConsent: true, params: byId, reply: garmentSchema },
  keepUncropped: { summary: "Use the whole photo as the sticker",
    method: "POST", url: "/garments/:id/uncropped", needsConsent: true, params: byId, reply: garmentSchema },
  choosePiece: { summary: "Cut out another of the photo's pieces",
    method: "POST", url: "/garments/:id/piece", needsConsent: true, params: byId,
    body: garmentSchema.pick({ pieceIndex: true }), reply: garmentSchema },
  touchUp: { summary: "Erase, restore and rotate",
    method: "POST", url: "/garments/:id/touch-up", needsConsent: true, params: byId,
    body: touchUpSchema, reply: garmentSchema },

  startTryOn: { summary: "Dress the body photo in an outfit, for one credit",
    method: "POST", url: "/tryons", needsConsent: true, body: z.object({ id, outfitId: id }), reply: tryOnSchema },
  getTryOn: { summary: "One try-on",
    method: "GET", url: "/tryons/:id", params: byId, reply: tryOnSchema },
  deleteTryOn: { summary: "Delete a try-on and its pictures",
    method: "DELETE", url: "/tryons/:id", params: byId },
  refineTryOn: { summary: "Render the picture again at twice the size",
    method: "POST", url: "/tryons/:id/refine", needsConsent: true, params: byId, reply: tryOnSchema },
  fixTryOn: { summary: "Use the try-on's one free Fix",
    method: "POST", url: "/tryons/:id/fix", needsConsent: true, params: byId,
    body: z.object({ reason: z.enum(FIX_REASONS).optional() }), reply: tryOnSchema },

  recreate: { summary: "Match an outfit picture to the wardrobe",
    method: "POST", url: "/recreate", needsConsent: true, body: image, reply: recreationSchema },
  checkPurchase: { summary: "Judge an item against the wardrobe",
    method: "POST", url: "/purchase-check", needsConsent: true, body: image, reply: purchaseCheckSchema },

  getWeather: { summary: "The forecast for the user's today or for `date`, at the position or else in the city",
    method: "GET", url: "/weather",
    query: position.partial().extend({ city: z.string().max(120).default(""), date: day.optional() }), reply: weatherSchema },
  findCities: { summary: "Cities by name, in any language",
    method: "GET", url: "/cities", query: z.object({ q: z.string().max(120) }), reply: z.array(citySchema) },
  nearestCity: { summary: "The city at a position",
    method: "GET", url: "/cities/nearest", query: position, reply: citySchema },

  readFeed: { summary: "What changed after the cursor `since`, waiting up to `wait` seconds for news",
    method: "GET", url: "/sync",
    query: z.object({ since: z.string().max(40).optional(), wait: z.coerce.number().min(0).default(0) }),
    reply: feedPageSchema },
  sendEdits: { summary: "Apply edits, last writer winning, and answer with the records as they now stand",
    method: "PUT", url: "/sync", body: editsSchema, reply: editableRecordsSchema },
} as const satisfies Record<string, Route>;
