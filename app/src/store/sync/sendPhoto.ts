import { errorCodeSchema, LIMITS } from "@penderie/core";
import type { Photo } from "../../ports/types";
import { codeOf, Failure, isPassing } from "../../services/failure";
import { photoFileName } from "../cache/outboxRow";
import { selectHasConsent } from "../selectors/account";
import { selectQueuedBodyPhoto } from "../selectors/photos";
import { photoRemoved, photoUpdated, type UnsentPhoto } from "../slices/outbox";
import { accountReceived, garmentAccepted } from "../slices/synced";
import { changeUser } from "../thunks/account";
import type { AppThunk } from "../types";

/** Enough for a full-size photo on a poor mobile connection. */
const UPLOAD_TIMEOUT_MS = 300_000;

/** The one way a photo leaves the device. Resolves to its media key. */
export const upload =
  (photo: Photo): AppThunk<Promise<string>> =>
  async (_, getState, { api, files, shrink }) => {
    const { token } = getState().session;
    const file = await shrink(photo)
      .then(files.toFormPart)
      .catch(() => Promise.reject(new Failure("damagedImage")));
    // The server would hang up halfway, which looks like being offline and would be retried for ever.
    if (file.size > LIMITS.uploadBytes) throw new Failure("imageTooLarge");
    // Shrinking takes long enough for either to have changed.
    if (token !== getState().session.token) throw new Failure("unauthorised");
    if (!selectHasConsent(getState())) throw new Failure("consentNeeded");
    const form = new FormData();
    form.append("file", file);
    return (await api.upload({ form, timeout: UPLOAD_TIMEOUT_MS })).key;
  };

const uploadQueued =
  (photo: UnsentPhoto): AppThunk<Promise<string>> =>
  async (dispatch, _, { files }) => {
    const uri = await files.queue.find(photoFileName(photo));
    if (!uri) throw new Failure("damagedImage");
    return dispatch(upload({ ...photo, uri }));
  };

const submitBodyPhoto =
  (id: string, bodyPhotoKey: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const account = await api.changeUser({ body: { bodyPhotoKey } });
    // The check takes seconds, and a removal made meanwhile has reached the server first.
    if (!selectQueuedBodyPhoto(getState())) dispatch(changeUser({ bodyPhotoKey: null }));
    dispatch(accountReceived(account));
    dispatch(photoRemoved(id));
  };

/**
 * Takes a queued photo one step further: first its upload, then the record that uses it. A refusal is written on the
 * photo, so that the next one can go; only a passing failure rejects, or one that comes after the session has ended.
 */
export const advancePhoto =
  (photo: UnsentPhoto): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const { id, mediaKey } = photo;
    try {
      if (!mediaKey) {
        dispatch(photoUpdated({ id, mediaKey: await dispatch(uploadQueued(photo)) }));
      } else if (photo.purpose === "garment") {
        dispatch(garmentAccepted(await api.addGarment({ body: { id, sourceKey: mediaKey, skipRepeats: true } })));
      } else {
        await dispatch(submitBodyPhoto(id, mediaKey));
      }
    } catch (error) {
      const code = codeOf(error);
      // The server drops an upload that no record has used for a day.
      if (code === "notFound") dispatch(photoUpdated({ id, mediaKey: null }));
      if (code === "notFound" || isPassing(code) || !getState().session.token) throw error;
      dispatch(photoUpdated({ id, refusal: errorCodeSchema.parse(code) }));
    }
  };
