import { useState, type RefObject } from "react";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { useFailureToast } from "../../hooks/useFailureToast";
import { usePorts } from "../../ports";

/** Pixels of a full-screen story. */
export const STORY = { width: 1080, height: 1920 };

export const useShareCard = (card: RefObject<View | null>, name: string) => {
  const { sharing } = usePorts();
  const reportFailure = useFailureToast();
  const [isSharing, setIsSharing] = useState(false);

  const share = async () => {
    // The capture's size is in points on iOS and in pixels elsewhere.
    const unit = Platform.OS === "ios" ? PixelRatio.get() : 1;
    setIsSharing(true);
    await captureRef(card, { format: "png", width: STORY.width / unit, height: STORY.height / unit })
      .then((uri) => sharing.share({ uri, name, mimeType: "image/png" }))
      .catch(() => reportFailure("internal"));
    setIsSharing(false);
  };

  return { share, isSharing };
};
