import { useTranslation } from "react-i18next";
import { useLocale } from "../../i18n/locale";
import { logWear, moveWear, removeWear, useAppDispatch, type Wear } from "../../store";
import { Sheet } from "../common/Sheet";
import { SheetRow } from "../common/SheetRow";
import { showUndoToast } from "../common/toast";
import { useSheet, type SheetControl } from "../common/useSheet";
import { OutfitPreview } from "../outfit/OutfitPreview";
import { useOutfitActions } from "../outfit/useOutfitActions";
import { MonthGrid } from "./MonthGrid";

type Props = { sheet: SheetControl<Wear>; wear: Wear; onMoved: (day: string) => void };

export const WearSheet = ({ sheet, wear, onMoved }: Props) => {
  const { t } = useTranslation();
  const { capitalise, formatFullDay } = useLocale();
  const dispatch = useAppDispatch();
  const { openInFittingRoom } = useOutfitActions(wear.pieces);
  const daySheet = useSheet();

  const handleMove = (day: string) => {
    dispatch(moveWear(wear.id, day));
    daySheet.state.onClose();
    onMoved(day);
  };

  const handleRemove = () => {
    dispatch(removeWear(wear.id));
    showUndoToast(t("calendar.removed"), () => dispatch(logWear(wear.outfitId, wear.date)));
  };

  return (
    <>
      <Sheet {...sheet.state} title={capitalise(formatFullDay(wear.date))}>
        <OutfitPreview pieces={wear.pieces} />
        <SheetRow
          icon="calendar-arrow-left"
          title={t("calendar.move")}
          onPress={() => sheet.closeThen(daySheet.open)}
        />
        <SheetRow icon="hanger" title={t("outfit.toFittingRoom")} onPress={() => sheet.closeThen(openInFittingRoom)} />
        <SheetRow
          isDanger
          icon="calendar-remove"
          title={t("common.remove")}
          onPress={() => sheet.closeThen(handleRemove)}
        />
      </Sheet>
      <Sheet {...daySheet.state} title={t("calendar.move")}>
        <MonthGrid selectedDay={wear.date} onSelect={handleMove} />
      </Sheet>
    </>
  );
};
