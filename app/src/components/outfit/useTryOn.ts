import type { Garment, Outfit } from "@penderie/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAttempt } from "../../hooks/useAttempt";
import { useFailureToast } from "../../hooks/useFailureToast";
import { startTryOn, type FailureCode } from "../../store";
import { showToast } from "../common/toast";
import { useOutfitDraft } from "./useOutfitDraft";

/** Starts a try-on and opens it, or leads to whatever has to be done first. */
export const useTryOn = (pieces: Garment[], origin: Outfit["origin"] = "manual") => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportFailure = useFailureToast();
  const draft = useOutfitDraft(pieces, origin);

  const handleFailure = (code: FailureCode) => {
    const uncropped = pieces.find((piece) => piece.uncropped);
    if (code === "bodyPhotoNeeded") navigation.navigate("BodyPhoto", { isForTryOn: true });
    else if (code === "touchUpNeeded" && uncropped) {
      const onPress = () => navigation.navigate("TouchUp", { garmentId: uncropped.id });
      showToast(t("errors.touchUpNeeded"), { action: { label: t("touchUp.title"), onPress } });
    } else reportFailure(code);
  };
  const { attempt, isBusy: isStarting } = useAttempt(handleFailure);

  const tryOn = async (): Promise<boolean> => {
    const outcome = await attempt(startTryOn(draft));
    if (outcome.ok) navigation.navigate("Look", { tryOnId: outcome.value });
    return outcome.ok;
  };

  return { tryOn, isStarting };
};
