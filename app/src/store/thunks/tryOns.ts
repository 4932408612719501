import { piecesOf, tryOnObstacle, tryOnsLeft, type FixReason, type TryOn } from "@penderie/core";
import type { Api } from "../../services/client";
import { Failure, type FailureCode } from "../../services/failure";
import { selectQuota, selectUser } from "../selectors/account";
import { selectGarmentsById, selectRunningTryOns } from "../selectors/records";
import { activityChanged } from "../slices/activity";
import { openSheet } from "../slices/sheet";
import { takeRecords } from "../sync/feed";
import { sendChanges } from "../sync/sendChanges";
import type { AppThunk, RootState } from "../types";
import { changeUser } from "./account";
import { attemptOnPhotos, type Attempt } from "./attempt";
import { saveOutfit, type OutfitDraft } from "./outfits";
import { queueUndoable, stamp } from "./queue";

/** What users are told to expect. */
export const TRY_ON_ESTIMATE_MS = 15_000;

const takeTryOn =
  (request: (api: Api) => Promise<TryOn>): AppThunk<Promise<void>> =>
  (dispatch, _, { api }) =>
    dispatch(takeRecords(async () => ({ tryOns: [await request(api)] })));

/** The server would say the same, but only after the outfit had been saved for nothing. */
const obstacleTo = (state: RootState, garmentIds: string[]): FailureCode | undefined => {
  const quota = selectQuota(state);
  if (!quota || tryOnsLeft(quota) === 0) return "noTryOnsLeft";
  const obstacle = tryOnObstacle(piecesOf(garmentIds, selectGarmentsById(state)));
  return obstacle ?? (selectUser(state)?.bodyPhotoKey ? undefined : "bodyPhotoNeeded");
};

/** Resolves to the try-on's id. Asking again for an outfit that is under way gives the same try-on. */
export const startTryOn = (draft: OutfitDraft): Attempt<string> =>
  attemptOnPhotos(async (dispatch, getState, { newId }) => {
    const obstacle = obstacleTo(getState(), draft.garmentIds);
    if (obstacle) throw new Failure(obstacle);

    const outfitId = dispatch(saveOutfit(draft));
    const underWay = [getState().activity.tryOnRequest, ...selectRunningTryOns(getState())];
    const body = { id: underWay.find((tryOn) => tryOn?.outfitId === outfitId)?.id ?? newId(), outfitId };
    dispatch(activityChanged({ tryOnRequest: body }));
    await dispatch(sendChanges());
    await dispatch(takeTryOn((api) => api.startTryOn({ body })));
    dispatch(activityChanged({ tryOnRequest: null }));
    return body.id;
  });

export const refineTryOn = (id: string): Attempt =>
  attemptOnPhotos(takeTryOn((api) => api.refineTryOn({ params: { id } })));

export const fixTryOn = (id: string, reason?: FixReason): Attempt =>
  attemptOnPhotos(takeTryOn((api) => api.fixTryOn({ params: { id }, body: { reason } })));

/** Returns the undo. */
export const deleteTryOn =
  (id: string): AppThunk<() => void> =>
  (dispatch) =>
    dispatch(queueUndoable([{ table: "tryOns", fields: { id, deletedAt: dispatch(stamp("tryOns", id)) } }]));

/** Shows the plans beside a finished look, once in an account's life, unless it already has one. */
export const offerAfterFirstLook =
  (tryOnId: string): AppThunk =>
  (dispatch, getState) => {
    if (selectUser(getState())?.firstOfferSeen !== false) return;
    dispatch(changeUser({ firstOfferSeen: true }));
    const plan = selectQuota(getState())?.plan;
    if (plan === "trial" || plan === "none") dispatch(openSheet({ name: "offer", reason: "firstLook", tryOnId }));
  };
