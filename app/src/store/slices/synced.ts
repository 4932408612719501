import type { Account, FeedPage, Garment, Quota, User } from "@penderie/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { accountCleared, feedReceived, restored } from "../actions";

export const TABLES = ["garments", "outfits", "tryOns", "wearLogs"] as const;
export type Table = (typeof TABLES)[number];
export type Records = Partial<Pick<FeedPage, Table>>;
export type RecordOf<T extends Table> = FeedPage[T][number];
export type Tables = { [T in Table]: Record<string, RecordOf<T>> };

/** What the server last said, tombstones included. Unsent changes are laid over it by the selectors. */
export type Synced = Tables & {
  user: User | null;
  quota: Quota | null;
  cursor: string | null;
  /** Whether the feed has been read to its end at least once. */
  isFilled: boolean;
  /** Milliseconds to add to this device's clock to get the server's. */
  clockOffset: number;
};

export const NOTHING_SYNCED: Synced = {
  garments: {},
  outfits: {},
  tryOns: {},
  wearLogs: {},
  user: null,
  quota: null,
  cursor: null,
  isFilled: false,
  clockOffset: 0,
};

const dropRecords = (state: Synced) => {
  for (const table of TABLES) state[table] = {};
  state.isFilled = false;
};

const putRecords = (state: Synced, records: Records) => {
  for (const table of TABLES) for (const record of records[table] ?? []) state[table][record.id] = record;
};

/** Every page of the feed repeats the account; keeping an equal one spares the screens a render. */
const putAccount = (state: Synced, { user, quota }: Partial<Account>) => {
  if (user && !shallowEqual(state.user, user)) state.user = user;
  if (quota && !shallowEqual(state.quota, quota)) state.quota = quota;
};

export const syncedSlice = createSlice({
  name: "synced",
  initialState: NOTHING_SYNCED,
  reducers: {
    recordsReceived: (state, { payload }: PayloadAction<Records>) => putRecords(state, payload),
    accountReceived: (state, { payload }: PayloadAction<Partial<Account>>) => putAccount(state, payload),
    garmentAccepted: (state, { payload: garment }: PayloadAction<Garment>) => {
      if (garment.id in state.garments) return;
      state.garments[garment.id] = garment;
      // The feed will say so too, but the next photo is measured against the quota before that.
      if (state.quota) state.quota.addsUsed += 1;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(feedReceived, (state, { payload: { page, receivedAt } }) => {
        if (page.startsOver) dropRecords(state);
        putRecords(state, page);
        putAccount(state, page);
        state.cursor = page.cursor;
        state.isFilled ||= !page.more;
        state.clockOffset = Date.parse(page.serverTime) - receivedAt;
      })
      .addCase(restored, (_, { payload }) => payload.synced)
      .addCase(accountCleared, () => NOTHING_SYNCED),
});

export const { recordsReceived, accountReceived, garmentAccepted } = syncedSlice.actions;
