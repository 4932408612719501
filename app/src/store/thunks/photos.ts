import type { Photo } from "../../ports/types";
import { Failure } from "../../services/failure";
import { photoFileName } from "../cache/outboxRow";
import { selectAdditionsLeft, selectHasConsent } from "../selectors/account";
import { selectBatchProgress, selectQueuedBodyPhoto, selectQueuedPhotos } from "../selectors/photos";
import { activityChanged } from "../slices/activity";
import { photoQueued, photoRemoved, photoUpdated, type UnsentPhoto } from "../slices/outbox";
import { openSheet } from "../slices/sheet";
import type { AppThunk } from "../types";
import { changeUser } from "./account";
import { attempt, type Attempt } from "./attempt";
import { HOLD_BACK_MS } from "./queue";

type NewPhoto = Photo & { mediaKey?: string };

const queuePhoto =
  ({ uri, mediaKey, ...photo }: NewPhoto, purpose: UnsentPhoto["purpose"], id: string): AppThunk<Promise<void>> =>
  async (dispatch, _, { files }) => {
    // The picker's own file is temporary.
    await files.queue
      .copyIn(photoFileName({ id, purpose }), uri)
      .catch(() => Promise.reject(new Failure("deviceFull")));
    dispatch(photoQueued({ ...photo, id, purpose, mediaKey: mediaKey ?? null, refusal: null }));
  };

/** Queues them all, and tells how many of them fit the quota. The others wait on the device. */
export const addPhotos = (photos: NewPhoto[]): Attempt<{ fitting: number }> =>
  attempt(async (dispatch, getState, { newId }) => {
    if (photos.length === 0) return { fitting: 0 };
    const state = getState();
    const ahead = selectQueuedPhotos(state).filter(({ refusal }) => !refusal).length;
    const fitting = Math.min(photos.length, Math.max(0, selectAdditionsLeft(state) - ahead));

    const ids = photos.map(() => newId());
    dispatch(activityChanged({ batchIds: selectBatchProgress(state) ? [...state.activity.batchIds, ...ids] : ids }));
    for (const [index, photo] of photos.entries()) await dispatch(queuePhoto(photo, "garment", ids[index]));

    if (!selectHasConsent(state)) dispatch(openSheet({ name: "consent" }));
    else if (fitting === 0) dispatch(openSheet({ name: "offer", reason: "additions" }));
    return { fitting };
  });

/** Adds the photo of a purchase check, whose upload and cutout the server still has. */
export const addCheckedPhoto = (photo: Photo, mediaKey: string) => addPhotos([{ ...photo, mediaKey }]);

export const setBodyPhoto = (photo: Photo): Attempt =>
  attempt((dispatch, _, { newId }) => dispatch(queuePhoto(photo, "body", newId())));

export const removeBodyPhoto = (): AppThunk => (dispatch, getState) => {
  const queued = selectQueuedBodyPhoto(getState());
  if (queued) dispatch(photoRemoved(queued.id));
  dispatch(changeUser({ bodyPhotoKey: null }));
};

export const discardPhoto = photoRemoved;

/** Returns the undo, since a photo from the camera exists nowhere else. */
export const deletePhoto =
  (id: string): AppThunk<() => void> =>
  (dispatch) => {
    dispatch(photoUpdated({ id, isDeleted: true }));
    const timer = setTimeout(() => dispatch(photoRemoved(id)), HOLD_BACK_MS);
    return () => {
      clearTimeout(timer);
      dispatch(photoUpdated({ id, isDeleted: false }));
    };
  };

export const retryPhoto = (id: string) => photoUpdated({ id, mediaKey: null, refusal: null });
