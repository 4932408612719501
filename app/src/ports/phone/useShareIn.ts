import { useShareIntent } from "expo-share-intent";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import type { Ports } from "../types";

/** Android's half keeps the name that the other app chose, such as "50% off #2.jpg", and does not escape it. */
const uriOf = (path: string) =>
  Platform.OS === "android" && path.startsWith("file:") ? path.replace(/[^/]+$/, encodeURIComponent) : path;

export const useShareIn: Ports["useShareIn"] = (onShared) => {
  const { shareIntent, resetShareIntent } = useShareIntent();
  const file = shareIntent.files?.[0];
  const markTaken = useEffectEvent(() => resetShareIntent());

  useEffect(() => {
    if (!file) return;
    onShared({
      uri: uriOf(file.path),
      width: file.width ?? 0,
      height: file.height ?? 0,
      mimeType: file.mimeType ?? undefined,
    });
    markTaken();
  }, [file, onShared]);
};
