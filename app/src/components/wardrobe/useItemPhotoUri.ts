import { useMediaUri } from "../../hooks/useMediaUri";
import { useQueuedPhotoUri } from "../../hooks/useQueuedPhotoUri";
import { hitchOf, type WardrobeItem } from "./hitches";

/** The photo behind a piece that is stuck. One that is being cut is done too soon to be worth loading. */
export const useItemPhotoUri = (item: WardrobeItem): string | undefined => {
  const isStuck = hitchOf(item) !== "processing";
  const queuedUri = useQueuedPhotoUri(isStuck && "state" in item ? item.id : undefined);
  const sourceUri = useMediaUri(isStuck && "sourceKey" in item ? item.sourceKey : null);
  return queuedUri ?? sourceUri;
};
