import type { FixReason } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import type { IconName } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { SheetRow } from "../common/SheetRow";
import type { SheetControl } from "../common/useSheet";
import { Wrap } from "../common/Wrap";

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
      <Wrap style={styles.reasons}>
        {reasons.map((reason) => (
          <SheetRow
            key={reason}
            icon={ICONS[reason]}
            title={t(`fixReasons.${reason}`)}
            onPress={() => sheet.closeThen(() => onFix(reason))}
            style={reason === "anotherFit" ? styles.whole : styles.half}
          />
        ))}
      </Wrap>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  reasons: { rowGap: space.s, marginTop: space.xs },
  whole: { width: "100%" },
  // Opposites stand side by side, unless their words are too long for that.
  half: { flexGrow: 1, minWidth: "48.5%", maxWidth: "100%" },
});
