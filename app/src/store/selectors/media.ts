import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../types";
import { selectGarments, selectTryOns } from "./records";

const selectBodyPhotoKey = (state: RootState) => state.synced.user?.bodyPhotoKey;

const present = (keys: (string | null | undefined)[]) => keys.filter((key) => typeof key === "string");

/** What Wardrobe, Looks and the fitting room need offline, most wanted first. */
export const selectOfflineKeys = createSelector(
  [selectGarments, selectTryOns, selectBodyPhotoKey],
  (garments, tryOns, bodyPhotoKey) =>
    present([
      ...[...garments, ...tryOns].map(({ thumbnailKey }) => thumbnailKey),
      bodyPhotoKey,
      ...tryOns.map(({ imageKey }) => imageKey),
    ]),
);

/** Every picture that the server still has. */
export const selectLiveKeys = createSelector(
  [(state: RootState) => state.synced.garments, (state: RootState) => state.synced.tryOns, selectBodyPhotoKey],
  (garments, tryOns, bodyPhotoKey) =>
    new Set(
      present([
        bodyPhotoKey,
        ...Object.values(garments).flatMap(({ deletedAt, sourceKey, stickerKey, thumbnailKey, maskKey }) =>
          deletedAt ? [] : [sourceKey, stickerKey, thumbnailKey, maskKey],
        ),
        ...Object.values(tryOns).flatMap(({ deletedAt, imageKey, thumbnailKey, refinedKey, earlier }) =>
          deletedAt ? [] : [imageKey, thumbnailKey, refinedKey, earlier?.imageKey, earlier?.refinedKey],
        ),
      ]),
    ),
);
