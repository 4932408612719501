import { useShareIntent } from "expo-share-intent";
import { useEffect, useEffectEvent } from "react";
import type { Ports } from "../types";

export const useShareIn: Ports["useShareIn"] = (onShared) => {
  const { shareIntent, resetShareIntent } = useShareIntent();
  const file = shareIntent.files?.[0];
  const markTaken = useEffectEvent(() => resetShareIntent());

  useEffect(() => {
    if (!file) return;
    onShared({
      uri: file.path,
      width: file.width ?? 0,
      height: file.height ?? 0,
      mimeType: file.mimeType ?? undefined,
    });
    markTaken();
  }, [file, onShared]);
};
