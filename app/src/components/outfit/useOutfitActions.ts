import { outfitKey, piecesOf, type Garment, type Outfit } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { useOpenTab } from "../../navigation/useOpenTab";
import {
  logWear,
  putOutfit,
  removeWear,
  saveOutfit,
  selectGarmentsById,
  selectOutfits,
  useAppDispatch,
  type AppThunk,
} from "../../store";
import { outfitLoaded } from "../../store/slices/fittingRoom";
import { haptics } from "../common/haptics";
import { showToast, showUndoToast } from "../common/toast";
import { useToday } from "../today/useToday";
import { useOutfitDraft } from "./useOutfitDraft";

export const keyOf = (pieces: Garment[]) => outfitKey(pieces.map(({ id }) => id));

/** Several records may show as this one outfit: other devices' copies, and outfits that have lost a piece since. */
const unsaveOutfit =
  (pieces: Garment[]): AppThunk =>
  (dispatch, getState) => {
    const garments = selectGarmentsById(getState());
    for (const outfit of selectOutfits(getState())) {
      if (outfit.saved && keyOf(piecesOf(outfit.garmentIds, garments)) === keyOf(pieces))
        dispatch(putOutfit({ ...outfit, saved: false }));
    }
  };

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
      dispatch(unsaveOutfit(pieces));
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
