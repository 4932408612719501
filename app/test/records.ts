import { randomUUID } from "node:crypto";
import { openTrial, type FeedPage, type Garment, type TryOn, type User } from "@penderie/core";
import { feedReceived } from "../src/store/actions";

const NOW = new Date().toISOString();
const USER_ID = randomUUID();

const synced = () => ({ id: randomUUID(), createdAt: NOW, updatedAt: NOW, deletedAt: null });

// prettier-ignore
export const aUser = (fields: Partial<User> = {}): User => ({
  id: USER_ID, email: "ada@example.com", phone: null, locale: "en-US", timeZone: "Europe/Paris",
  city: null, lat: null, lon: null, bodyPhotoKey: null, aiConsent: true, aiConsentAt: NOW, morningTime: "07:00",
  firstTryOnDone: false, firstOfferSeen: false, onboarded: true, createdAt: NOW, updatedAt: NOW, ...fields,
});

// prettier-ignore
export const aGarment = (fields: Partial<Garment> = {}): Garment => ({
  ...synced(), userId: USER_ID, category: "top", kind: "tShirt", colour: "white", style: "casual", warmth: 2,
  sleeveLength: "short", hemLength: "hip", tags: [], status: "ready", failure: null,
  sourceKey: randomUUID(), stickerKey: randomUUID(), thumbnailKey: randomUUID(), maskKey: randomUUID(),
  aspect: 1, quarterTurns: 0, uncropped: false, pieces: [], pieceIndex: 0, ...fields,
});

// prettier-ignore
export const aTryOn = (fields: Partial<TryOn> = {}): TryOn => ({
  ...synced(), outfitId: randomUUID(), garmentIds: [], status: "queued", imageKey: null, thumbnailKey: null,
  refinedKey: null, aspect: 0.7, earlier: null, fixUsed: false, fixReasons: [], pending: null, failure: null,
  failedGarmentId: null, besideGarmentIds: [], costCredits: 1, completedAt: null, ...fields,
});

export const aTrial = () => openTrial(USER_ID, new Date(NOW));

/** The action for a page of the feed. */
// prettier-ignore
export const feed = (fields: Partial<FeedPage> = {}) => feedReceived({
  page: { user: aUser(), quota: aTrial(), garments: [], outfits: [], tryOns: [], wearLogs: [],
    cursor: "1", more: false, startsOver: false, serverTime: NOW, ...fields },
  receivedAt: Date.parse(NOW),
});
