import type { Garment, Outfit } from "@penderie/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFailureToast } from "../../services/useFailureToast";
import { startTryOn, useAppDispatch } from "../../store";
import { showToast } from "../common/toast";
import { useOutfitDraft } from "./useOutfitDraft";

/** Starts a try-on and opens it, or leads to whatever has to be done first. */
export const useTryOn = (pieces: Garment[], origin: Outfit["origin"] = "manual") => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const reportFailure = useFailureToast();
  const draft = useOutfitDraft(pieces, origin);
  const [isStarting, setIsStarting] = useState(false);

  const tryOn = async (): Promise<boolean> => {
    setIsStarting(true);
    const outcome = await dispatch(startTryOn(draft));
    setIsStarting(false);

    const uncropped = pieces.find((piece) => piece.uncropped);
    if (outcome.ok) navigation.navigate("Look", { tryOnId: outcome.value });
    else if (outcome.code === "bodyPhotoNeeded") navigation.navigate("BodyPhoto", { isForTryOn: true });
    else if (outcome.code === "touchUpNeeded" && uncropped) {
      const onPress = () => navigation.navigate("TouchUp", { garmentId: uncropped.id });
      showToast(t("errors.touchUpNeeded"), { action: { label: t("touchUp.title"), onPress } });
    } else reportFailure(outcome.code);
    return outcome.ok;
  };

  return { tryOn, isStarting };
};
