import type { FixReason } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { AppText } from "../common/AppText";
import type { IconName } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { SheetRow } from "../common/SheetRow";
import type { SheetControl } from "../common/useSheet";

type Props = { sheet: SheetControl; reasons: FixReason[]; onFix: (reason: FixReason) => void };

const ICONS: Record<FixReason, IconName> = {
  anotherFit: "refresh",
  shorter: "arrow-collapse-up",
  longer: "arrow-expand-down",
  tighter: "arrow-collapse-horizontal",
  looser: "arrow-expand-horizontal",
  tuck: "tshirt-crew-outline",
  outer: "layers-outline",
};

export const FixSheet = ({ sheet, reasons, onFix }: Props) => {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet.state} title={t("look.fixTitle")}>
      <AppText colour="textSecondary">{t("look.fixMessage")}</AppText>
      {reasons.map((reason) => (
        <SheetRow
          key={reason}
          icon={ICONS[reason]}
          title={t(`fixReasons.${reason}`)}
          onPress={() => sheet.closeThen(() => onFix(reason))}
        />
      ))}
    </Sheet>
  );
};
