import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { Photo, Ports } from "../ports/types";
import type { Api } from "../services/client";
import type { MediaCache } from "../services/mediaCache";
import type { RetiredTokens } from "../services/retiredTokens";
import type { Turns } from "../services/turns";
import type { DeviceCache } from "./cache/deviceCache";
import type { Storage } from "./cache/rows";
import type { reducer } from "./reducer";

/** All that the store needs of the machine it runs on, so that it imports nothing native. */
export type Device = Omit<Ports, "liveActivity" | "useShareIn"> & {
  storage: Storage;
  newId(): string;
  now(): number;
  /** The URI of a copy small enough to upload. */
  shrink(photo: Photo): Promise<string>;
};

export type Services = Device & {
  api: Api;
  media: MediaCache;
  cache: DeviceCache;
  sendInTurn: Turns;
  retiredTokens: RetiredTokens;
};

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
