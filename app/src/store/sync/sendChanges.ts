import { LIMITS } from "@penderie/core";
import { codeOf, isPassing } from "../../services/failure";
import { saveFailed } from "../actions";
import { changesRemoved, type Change } from "../slices/outbox";
import { accountReceived, recordsReceived } from "../slices/synced";
import type { AppThunk, RootState } from "../types";
import { takeRecords } from "./feed";

const hasOwnRoute = ({ table }: Change) => table === "user" || table === "tryOns";

/** The changes for the next request: the oldest of each record, so that a record's changes arrive in order. */
export const selectNextChanges = (state: RootState): Change[] => {
  const oldest = new Map<string, Change>();
  for (const change of state.outbox.changes) if (!oldest.has(change.fields.id)) oldest.set(change.fields.id, change);
  const ready = [...oldest.values()].filter(({ isUndoable }) => !isUndoable);
  const alone = ready.find(hasOwnRoute);
  return alone ? [alone] : ready.slice(0, LIMITS.recordsPerSync);
};

const deliver =
  (changes: Change[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const [first] = changes;
    if (first.table === "user") {
      const { id, ...body } = first.fields;
      dispatch(accountReceived(await api.changeUser({ body })));
    } else if (first.table === "tryOns") {
      await api.deleteTryOn({ params: first.fields });
      const tryOn = getState().synced.tryOns[first.fields.id];
      if (tryOn) dispatch(recordsReceived({ tryOns: [{ ...tryOn, ...first.fields }] }));
    } else {
      const body = {
        garments: changes.flatMap((change) => (change.table === "garments" ? change.fields : [])),
        outfits: changes.flatMap((change) => (change.table === "outfits" ? change.fields : [])),
        wearLogs: changes.flatMap((change) => (change.table === "wearLogs" ? change.fields : [])),
      };
      await dispatch(takeRecords(() => api.sendEdits({ body })));
    }
  };

/** A refused request is split until the change at fault is alone, and only that one is dropped. */
const deliverOrDrop =
  (changes: Change[]): AppThunk<Promise<void>> =>
  async (dispatch) => {
    try {
      await dispatch(deliver(changes));
    } catch (error) {
      const code = codeOf(error);
      if (isPassing(code) || code === "internal") throw error;
      if (changes.length > 1) {
        for (const change of changes) await dispatch(deliverOrDrop([change]));
      } else if (code !== "notFound") {
        dispatch(saveFailed(code));
      }
    }
    dispatch(changesRemoved(changes));
  };

/** Sends every change that is ready. Rejects, keeping the rest, if the server cannot take them now. */
export const sendChanges =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { sendInTurn }) =>
    sendInTurn(async () => {
      for (let next = selectNextChanges(getState()); next.length > 0; next = selectNextChanges(getState())) {
        await dispatch(deliverOrDrop(next));
      }
    });
