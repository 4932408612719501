import type { Garment, Outfit } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/useToday";
import { useOpenTab } from "../../navigation/useOpenTab";
import { haptics } from "../../services/haptics";
import { logWear, outfitLoaded, removeWear, saveOutfit, unsaveOutfit, useAppDispatch } from "../../store";
import { showToast, showUndoToast } from "../common/toast";
import { useOutfitDraft } from "./useOutfitDraft";

export const useOutfitActions = (pieces: Garment[], origin: Outfit["origin"] = "manual") => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const today = useToday();
  const draft = useOutfitDraft(pieces, origin);
  const keep = () => dispatch(saveOutfit(draft));

  return {
    save: () => {
      keep();
      haptics.tap();
      showToast(t("outfit.saved"), { type: "success" });
    },
    unsave: () => {
      dispatch(unsaveOutfit(draft));
      showUndoToast(t("outfit.unsaved"), keep);
    },
    wear: () => {
      const wearId = dispatch(logWear(keep(), today));
      haptics.tap();
      showUndoToast(t("outfit.worn"), () => dispatch(removeWear(wearId)));
    },
    openInFittingRoom: () => {
      dispatch(outfitLoaded({ pieces, origin }));
      openTab("FittingRoom");
    },
  };
};
