import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { accountCleared, restored } from "../actions";

type Session = {
  isRestored: boolean;
  token: string | null;
  isOnline: boolean;
  mayNotify: boolean;
};

const initialState: Session = { isRestored: false, token: null, isOnline: true, mayNotify: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    tokenChanged: (state, { payload }: PayloadAction<string | null>) => {
      state.token = payload;
    },
    onlineChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isOnline = payload;
    },
    mayNotifyChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.mayNotify = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => ({ ...state, isRestored: true, token: payload.token }))
      .addCase(accountCleared, (state) => ({ ...state, token: null })),
});

export const { tokenChanged, onlineChanged, mayNotifyChanged } = sessionSlice.actions;
