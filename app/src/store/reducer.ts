import { combineSlices } from "@reduxjs/toolkit";
import { activitySlice } from "./slices/activity";
import { fittingRoomSlice } from "./slices/fittingRoom";
import { outboxSlice } from "./slices/outbox";
import { sessionSlice } from "./slices/session";
import { sheetSlice } from "./slices/sheet";
import { syncedSlice } from "./slices/synced";

export const reducer = combineSlices(
  activitySlice,
  fittingRoomSlice,
  outboxSlice,
  sessionSlice,
  sheetSlice,
  syncedSlice,
);
