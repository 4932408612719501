import type { Garment } from "@penderie/core";
import type { QueuedPhoto } from "../../store";
import type { IconName } from "../common/Icon";

export type WardrobeItem = Garment | QueuedPhoto;

/** Why a piece is not a sticker yet. */
export type Hitch = "processing" | "failed" | "refused" | "offline" | "needsConsent" | "needsQuota";

export const HITCH_ICONS: Record<Hitch, IconName> = {
  processing: "content-cut",
  failed: "alert-circle-outline",
  refused: "alert-circle-outline",
  offline: "cloud-off-outline",
  needsConsent: "shield-lock-outline",
  needsQuota: "timer-sand",
};

export const isRepeat = ({ refusal }: QueuedPhoto): boolean => refusal === "repeatedPhoto";

export const hitchOf = (item: WardrobeItem): Hitch => {
  if ("state" in item) return item.state === "sending" ? "processing" : item.state;
  return item.status === "failed" ? "failed" : "processing";
};

export const hasFailed = (item: WardrobeItem): boolean => ["failed", "refused"].includes(hitchOf(item));
