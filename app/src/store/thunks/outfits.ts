import { outfitKey, type Outfit, type WearLog } from "@penderie/core";
import { selectGarmentsById, selectOutfits, selectOutfitsById, selectWearLogsById } from "../selectors/records";
import type { AppThunk } from "../types";
import { queueEdit, stamp } from "./queue";

export type OutfitDraft = Pick<Outfit, "garmentIds" | "origin"> & Partial<Pick<Outfit, "weatherSnapshotId">>;

/** Creates or replaces an outfit, and returns its id. */
export const putOutfit =
  (draft: OutfitDraft & Pick<Outfit, "saved"> & Partial<Pick<Outfit, "id" | "dailyDate">>): AppThunk<string> =>
  (dispatch, getState, { newId }) => {
    const id = draft.id ?? newId();
    const { user } = getState().synced;
    if (!user) return id;
    const updatedAt = dispatch(stamp("outfits", id));
    const {
      createdAt = updatedAt,
      weatherSnapshotId = null,
      dailyDate = null,
    } = { ...selectOutfitsById(getState())[id], ...draft };
    const fields = {
      ...draft,
      id,
      userId: user.id,
      weatherSnapshotId,
      dailyDate,
      createdAt,
      updatedAt,
      deletedAt: null,
    };
    dispatch(queueEdit({ table: "outfits", fields }));
    return id;
  };

/** The outfit of the day is never reused, because its pieces change with each new idea. */
export const saveOutfit =
  ({ garmentIds, origin, weatherSnapshotId }: OutfitDraft): AppThunk<string> =>
  (dispatch, getState) => {
    const wanted = outfitKey(garmentIds);
    const same = selectOutfits(getState()).find(
      (outfit) => !outfit.dailyDate && outfitKey(outfit.garmentIds) === wanted,
    );
    return same?.saved
      ? same.id
      : dispatch(putOutfit({ id: same?.id, garmentIds, origin, weatherSnapshotId, saved: true }));
  };

/** Several records may show as this one outfit: other devices' copies, and outfits that have lost a piece since. */
export const unsaveOutfit =
  ({ garmentIds }: OutfitDraft): AppThunk =>
  (dispatch, getState) => {
    const garments = selectGarmentsById(getState());
    for (const outfit of selectOutfits(getState())) {
      const remaining = outfit.garmentIds.filter((id) => garments[id]);
      if (outfit.saved && outfitKey(remaining) === outfitKey(garmentIds))
        dispatch(putOutfit({ ...outfit, saved: false }));
    }
  };

/** Returns the wear's id. */
export const logWear =
  (outfitId: string, date: string): AppThunk<string> =>
  (dispatch, _, { newId }) => {
    const id = newId();
    const updatedAt = dispatch(stamp("wearLogs", id));
    dispatch(
      queueEdit({
        table: "wearLogs",
        fields: { id, outfitId, date, createdAt: updatedAt, updatedAt, deletedAt: null },
      }),
    );
    return id;
  };

const changeWear =
  (id: string, change: (now: string) => Partial<WearLog>): AppThunk =>
  (dispatch, getState) => {
    const wear = selectWearLogsById(getState())[id];
    const updatedAt = dispatch(stamp("wearLogs", id));
    if (wear) dispatch(queueEdit({ table: "wearLogs", fields: { ...wear, ...change(updatedAt), updatedAt } }));
  };

export const moveWear = (id: string, date: string): AppThunk => changeWear(id, () => ({ date }));

export const removeWear = (id: string): AppThunk => changeWear(id, (deletedAt) => ({ deletedAt }));
