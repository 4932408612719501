import type { WeatherSnapshot } from "@penderie/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { accountCleared, feedReceived } from "../actions";

/** What this run of the app has asked of the server. None of it is stored. */
type Activity = {
  /** The photos that the progress bar counts. */
  batchIds: string[];
  /** A request with no answer yet. Asking again repeats its id, so that it is charged once. */
  tryOnRequest: { id: string; outfitId: string } | null;
  /** Null when it is unavailable, and absent until it has been asked for. */
  weather?: WeatherSnapshot | null;
};

const initialState: Activity = { batchIds: [], tryOnRequest: null };

export const activitySlice = createSlice({
  name: "activity",
  initialState,
  reducers: {
    activityChanged: (state, { payload }: PayloadAction<Partial<Activity>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(feedReceived, (state, { payload }) => {
        const asked = payload.page.tryOns.find(({ id }) => id === state.tryOnRequest?.id);
        if (asked?.status === "failed" || asked?.deletedAt) state.tryOnRequest = null;
      })
      .addCase(accountCleared, () => initialState),
});

export const { activityChanged } = activitySlice.actions;
