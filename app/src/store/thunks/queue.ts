import { selectLastChange } from "../selectors/records";
import { changesConfirmed, changesQueued, changesRemoved, type Edit } from "../slices/outbox";
import type { Table } from "../slices/synced";
import type { AppThunk } from "../types";

export const UNDO_MS = 6000;
/** A second longer, because Undo is still on screen while its toast slides away. */
export const HOLD_BACK_MS = UNDO_MS + 1000;

/** The time for an edit: the server's as best known, and always after the version being edited. */
export const stamp =
  (table: Table, id: string): AppThunk<string> =>
  (_, getState, { now }) => {
    const earliest = selectLastChange(getState(), table, id) + 1;
    return new Date(Math.max(now() + getState().synced.clockOffset, earliest)).toISOString();
  };

export const queueEdit =
  (edit: Edit): AppThunk =>
  (dispatch, _, { newId }) => {
    dispatch(changesQueued([{ ...edit, key: newId(), isUndoable: false }]));
  };

/** The server removes files for good, so a deletion shows at once but is held back. Returns the undo. */
export const queueUndoable =
  (edits: Edit[]): AppThunk<() => void> =>
  (dispatch, _, { newId }) => {
    const changes = edits.map((edit) => ({ ...edit, key: newId(), isUndoable: true }));
    dispatch(changesQueued(changes));
    const timer = setTimeout(() => dispatch(changesConfirmed(changes)), HOLD_BACK_MS);
    return () => {
      clearTimeout(timer);
      dispatch(changesRemoved(changes));
    };
  };
