import { localDay } from "@penderie/core";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { selectUser, useAppSelector } from "../store";

const CHECK_EVERY_MS = 60_000;

const watchClock = (onTick: () => void) => {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener("change", onTick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
};

export const useTimeZone = (): string => useAppSelector((state) => selectUser(state)?.timeZone ?? "UTC");

/** The date in the user's time zone. It moves on at midnight, and when the app comes back in the morning. */
export const useToday = (): string => {
  const timeZone = useTimeZone();
  return useSyncExternalStore(watchClock, () => localDay(Date.now(), timeZone));
};
