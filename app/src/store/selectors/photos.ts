import { createSelector } from "@reduxjs/toolkit";
import type { UnsentPhoto } from "../slices/outbox";
import type { RootState } from "../types";
import { selectAdditionsLeft, selectHasConsent, selectIsOnline, selectUser } from "./account";
import { selectGarmentsById } from "./records";

export type QueuedPhoto = UnsentPhoto & { state: "sending" | "offline" | "needsConsent" | "needsQuota" | "refused" };

const selectQueue = createSelector(
  [(state: RootState) => state.outbox.photos, selectHasConsent, selectAdditionsLeft, selectIsOnline],
  (unsent, hasConsent, additionsLeft, isOnline): QueuedPhoto[] => {
    const photos = unsent.filter(({ isDeleted }) => !isDeleted);
    const overQuota = new Set(
      photos.filter(({ purpose, refusal }) => purpose === "garment" && !refusal).slice(additionsLeft),
    );
    const stateOf = (photo: UnsentPhoto) => {
      if (photo.refusal) return "refused";
      if (!hasConsent) return "needsConsent";
      if (overQuota.has(photo)) return "needsQuota";
      return isOnline ? "sending" : "offline";
    };
    return photos.map((photo) => ({ ...photo, state: stateOf(photo) }));
  },
);

/** Garment photos that the server has not accepted yet, newest first. */
export const selectQueuedPhotos = createSelector([selectQueue], (queue) =>
  queue.filter(({ purpose }) => purpose === "garment").reverse(),
);

export const selectQueuedBodyPhoto = (state: RootState): QueuedPhoto | undefined =>
  selectQueue(state).find(({ purpose }) => purpose === "body");

export const selectBodyPhotoStatus = (state: RootState): "none" | "waiting" | "refused" | "ready" => {
  const queued = selectQueuedBodyPhoto(state);
  if (queued) return queued.refusal ? "refused" : "waiting";
  return selectUser(state)?.bodyPhotoKey ? "ready" : "none";
};

/** Changes to the user go first: one may be the consent, or the removal of the body photo that this one replaces. */
export const selectNextPhoto = (state: RootState): QueuedPhoto | undefined =>
  state.outbox.changes.some(({ table }) => table === "user")
    ? undefined
    : selectQueue(state).find((photo) => photo.state === "sending");

/** Null when nothing is under way. Photos that wait for consent, quota or a connection are left out. */
export const selectBatchProgress = createSelector(
  [(state: RootState) => state.activity.batchIds, selectQueue, selectGarmentsById],
  (ids, queue, garments) => {
    const queued = new Map(queue.map(({ id, state }) => [id, state]));
    const states = ids.map((id) => queued.get(id) ?? garments[id]?.status);
    const count = (...wanted: typeof states) => states.filter((state) => wanted.includes(state)).length;
    const running = count("sending", "processing");
    const done = count("ready", "failed", "refused");
    return running > 0 ? { done, total: done + running } : null;
  },
);
