import { additionsLeft, DEFAULT_MORNING_TIME, type Quota, type User, type WeatherSnapshot } from "@penderie/core";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../types";
import { unsentFieldsSelector } from "./records";

export const selectUser = createSelector(
  [(state: RootState) => state.synced.user, unsentFieldsSelector("user")],
  (user, unsent) => user && unsent.reduce<User>((changed, fields) => ({ ...changed, ...fields }), user),
);

export const selectQuota = (state: RootState): Quota | null => state.synced.quota;
export const selectHasConsent = (state: RootState): boolean => selectUser(state)?.aiConsent ?? false;
export const selectMorningTime = (state: RootState): string => selectUser(state)?.morningTime ?? DEFAULT_MORNING_TIME;
export const selectIsOnline = (state: RootState): boolean => state.session.isOnline;
export const selectMayNotify = (state: RootState): boolean => state.session.mayNotify;
export const selectWeather = (state: RootState): WeatherSnapshot | null | undefined => state.activity.weather;

export const selectIsSignedIn = ({ session, synced }: RootState): boolean =>
  session.token !== null && synced.user !== null;

export const selectStage = (state: RootState): "loading" | "onboarding" | "app" => {
  if (!state.session.isRestored) return "loading";
  return selectIsSignedIn(state) && selectUser(state)?.onboarded ? "app" : "onboarding";
};

export const selectAdditionsLeft = ({ synced: { quota } }: RootState): number =>
  quota ? Math.max(0, additionsLeft(quota)) : 0;

export const selectUnsentCount = ({ outbox }: RootState): number =>
  outbox.changes.length + outbox.photos.filter(({ refusal, isDeleted }) => !refusal && !isDeleted).length;
