import {
  errorCodeSchema,
  garmentEditSchema,
  outfitSchema,
  tryOnSchema,
  userChangesSchema,
  wearLogSchema,
} from "@penderie/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { accountCleared, feedReceived, restored } from "../actions";
import { garmentAccepted } from "./synced";

const editSchema = z.discriminatedUnion("table", [
  z.object({ table: z.literal("garments"), fields: garmentEditSchema }),
  z.object({ table: z.literal("outfits"), fields: outfitSchema }),
  z.object({ table: z.literal("wearLogs"), fields: wearLogSchema }),
  z.object({ table: z.literal("tryOns"), fields: tryOnSchema.pick({ id: true, deletedAt: true }) }),
  z.object({ table: z.literal("user"), fields: userChangesSchema.extend({ id: z.string() }) }),
]);
export type Edit = z.infer<typeof editSchema>;

/** An edit on its way to the server. One that can still be undone is not sent. */
export const changeSchema = editSchema.and(z.object({ key: z.string(), isUndoable: z.boolean() }));
export type Change = z.infer<typeof changeSchema>;

export const unsentPhotoSchema = z.object({
  /** Becomes the garment's id. */
  id: z.uuid(),
  purpose: z.enum(["garment", "body"]),
  width: z.number().default(0),
  height: z.number().default(0),
  mimeType: z.string().optional(),
  /** Set once it is uploaded, so that a retry does not upload it again. */
  mediaKey: z.string().nullable().default(null),
  refusal: errorCodeSchema.nullable().default(null),
  /** Deleted, but kept out of sight for as long as that can be undone. */
  isDeleted: z.boolean().optional(),
});
export type UnsentPhoto = z.infer<typeof unsentPhotoSchema>;

export type Outbox = { changes: Change[]; photos: UnsentPhoto[] };

const EMPTY_OUTBOX: Outbox = { changes: [], photos: [] };

const removePhoto = (state: Outbox, id: string) => {
  const index = state.photos.findIndex((photo) => photo.id === id);
  if (index >= 0) state.photos.splice(index, 1);
};

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: EMPTY_OUTBOX,
  reducers: {
    changesQueued: (state, { payload }: PayloadAction<Change[]>) => {
      state.changes.push(...payload);
    },
    changesConfirmed: (state, { payload }: PayloadAction<Change[]>) => {
      const keys = new Set(payload.map((change) => change.key));
      for (const change of state.changes) if (keys.has(change.key)) change.isUndoable = false;
    },
    changesRemoved: (state, { payload }: PayloadAction<Change[]>) => {
      const keys = new Set(payload.map((change) => change.key));
      state.changes = state.changes.filter((change) => !keys.has(change.key));
    },
    photoQueued: (state, { payload: photo }: PayloadAction<UnsentPhoto>) => {
      // There is one body photo, and its owner is waiting for the verdict.
      if (photo.purpose === "body") state.photos = [photo, ...state.photos.filter(({ purpose }) => purpose !== "body")];
      else state.photos.push(photo);
    },
    photoUpdated: (state, { payload }: PayloadAction<Pick<UnsentPhoto, "id"> & Partial<UnsentPhoto>>) => {
      const photo = state.photos.find(({ id }) => id === payload.id);
      if (photo) Object.assign(photo, payload);
    },
    photoRemoved: (state, { payload: id }: PayloadAction<string>) => removePhoto(state, id),
  },
  extraReducers: (builder) =>
    builder
      .addCase(garmentAccepted, (state, { payload }) => removePhoto(state, payload.id))
      .addCase(feedReceived, (state, { payload }) => payload.page.garments.forEach(({ id }) => removePhoto(state, id)))
      .addCase(restored, (_, { payload }) => payload.outbox)
      .addCase(accountCleared, () => EMPTY_OUTBOX),
});

export const { changesQueued, changesConfirmed, changesRemoved, photoQueued, photoUpdated, photoRemoved } =
  outboxSlice.actions;
