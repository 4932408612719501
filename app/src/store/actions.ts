import type { FeedPage } from "@penderie/core";
import { createAction } from "@reduxjs/toolkit";
import type { FailureCode } from "../services/failure";
import type { Cached } from "./cache/deviceCache";

export const restored = createAction<Cached & { token: string | null }>("restored");

/** Every slice forgets the account on this. */
export const accountCleared = createAction("accountCleared");

export const feedReceived = createAction<{ page: FeedPage; receivedAt: number }>("feedReceived");

/** The network or the app has come back, so whatever waits to retry should try now. */
export const woken = createAction("woken");

export const saveFailed = createAction<FailureCode>("saveFailed");
