import type { PurchaseCheck } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { surfaces } from "../../styles/surfaces";
import { colours } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { IconCircle } from "../common/IconCircle";

type Props = { check: PurchaseCheck };

const LOOKS = {
  fits: { icon: "check-bold", ink: "success", fill: colours.successSoft },
  duplicate: { icon: "content-copy", ink: "text", fill: colours.accentSoft },
  noMatch: { icon: "close-thick", ink: "danger", fill: colours.dangerSoft },
} as const;
/** A "no" that rests on little should not look like a warning. */
const UNSURE = { icon: "help", ink: "textSecondary", fill: colours.tile } as const;

export const VerdictCard = ({ check: { verdict, matchCount, caveat, category } }: Props) => {
  const { t } = useTranslation();
  const { icon, ink, fill } = verdict === "noMatch" && caveat ? UNSURE : LOOKS[verdict];

  return (
    <View role="status" style={[surfaces.row, { backgroundColor: fill }]}>
      <IconCircle name={icon} colour={ink} />
      <View style={styles.words}>
        <AppText role="heading" variant="heading">
          {t(`purchaseCheck.verdicts.${verdict}`)}
        </AppText>
        <AppText variant="secondary" colour="textSecondary">
          {matchCount > 0 ? t("purchaseCheck.goesWith", { count: matchCount }) : t("purchaseCheck.goesWithNone")}
        </AppText>
        {caveat && verdict !== "duplicate" && (
          <AppText variant="secondary" weight="medium">
            {t(caveat === "fewOutfits" ? "purchaseCheck.fewOutfits" : `purchaseCheck.first.${category}`)}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1 },
});
