import type { Garment } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { SheetRow } from "../common/SheetRow";
import type { SheetControl } from "../common/useSheet";
import { OutfitPreview } from "./OutfitPreview";
import { useOutfitActions } from "./useOutfitActions";

type Props = { sheet: SheetControl<{ pieces: Garment[] }> };

/** What can be done with a saved outfit. */
export const OutfitSheet = ({ sheet }: Props) => {
  const { t } = useTranslation();
  const pieces = sheet.subject?.pieces ?? [];
  const { wear, openInFittingRoom, unsave } = useOutfitActions(pieces);

  return (
    <Sheet
      {...sheet.state}
      title={t("outfit.title")}
      footer={<Button icon="check" label={t("outfit.wear")} onPress={() => sheet.closeThen(wear)} />}
    >
      <OutfitPreview pieces={pieces} />
      <SheetRow icon="hanger" title={t("outfit.toFittingRoom")} onPress={() => sheet.closeThen(openInFittingRoom)} />
      <SheetRow icon="bookmark-remove-outline" title={t("outfit.unsave")} onPress={() => sheet.closeThen(unsave)} />
    </Sheet>
  );
};
