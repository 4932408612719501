import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { accountCleared } from "../actions";
import { tokenChanged } from "./session";

export type Offer = { reason: "tryOns" | "additions" | "plans" } | { reason: "firstLook"; tryOnId: string };
export type AccountSheet = { name: "consent" } | { name: "cameraDenied" } | ({ name: "offer" } & Offer);

/** The sheet that anything in the app may raise over the current screen. */
export const sheetSlice = createSlice({
  name: "sheet",
  initialState: (): AccountSheet | null => null,
  reducers: {
    openSheet: (_, { payload }: PayloadAction<AccountSheet>) => payload,
    closeSheet: () => null,
  },
  extraReducers: (builder) => builder.addCase(tokenChanged, () => null).addCase(accountCleared, () => null),
});

export const { openSheet, closeSheet } = sheetSlice.actions;

/** The "cameraDenied" sheet has left the screen. */
export const cameraSheetAnswered = createAction<{ wantsLibrary: boolean }>("sheet/cameraSheetAnswered");
