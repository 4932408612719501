import type { Garment, GarmentFacts, TouchUp } from "@penderie/core";
import type { Api } from "../../services/client";
import type { Edit } from "../slices/outbox";
import { takeRecords } from "../sync/feed";
import type { AppThunk } from "../types";
import { attemptOnPhotos, type Attempt } from "./attempt";
import { queueEdit, queueUndoable, stamp } from "./queue";

export const editGarment =
  (id: string, changes: Partial<GarmentFacts & Pick<Garment, "tags">>): AppThunk =>
  (dispatch) => {
    const updatedAt = dispatch(stamp("garments", id));
    dispatch(queueEdit({ table: "garments", fields: { ...changes, id, updatedAt } }));
  };

/** Returns the undo. */
export const deleteGarments =
  (ids: string[]): AppThunk<() => void> =>
  (dispatch) => {
    const deletions = ids.map((id): Edit => {
      const updatedAt = dispatch(stamp("garments", id));
      return { table: "garments", fields: { id, updatedAt, deletedAt: updatedAt } };
    });
    return dispatch(queueUndoable(deletions));
  };

const recut = (request: (api: Api) => Promise<Garment>): Attempt =>
  attemptOnPhotos((dispatch, _, { api }) => dispatch(takeRecords(async () => ({ garments: [await request(api)] }))));

export const retryGarment = (id: string): Attempt => recut((api) => api.retryGarment({ params: { id } }));

export const keepUncropped = (id: string): Attempt => recut((api) => api.keepUncropped({ params: { id } }));

export const choosePiece = (id: string, pieceIndex: number): Attempt =>
  recut((api) => api.choosePiece({ params: { id }, body: { pieceIndex } }));

export const touchUpGarment = (id: string, body: TouchUp): Attempt =>
  recut((api) => api.touchUp({ params: { id }, body }));
