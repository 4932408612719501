import { PLANS, type PaidPlan } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colours, radii, sizes, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Tappable } from "../common/Tappable";

type Props = { plan: PaidPlan; price?: string; isCurrent: boolean; isChosen: boolean; onPress: () => void };

export const PlanOption = ({ plan, price, isCurrent, isChosen, onPress }: Props) => {
  const { t } = useTranslation();
  const name = t(`plans.${plan}`);
  const allowance = t("plans.allowance", PLANS[plan]);
  const aside = isCurrent ? t("offer.current") : price;

  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      label={[name, allowance, aside].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosen]}
    >
      <View style={styles.words}>
        <AppText weight="bold">{name}</AppText>
        <AppText variant="caption" colour="textSecondary">
          {allowance}
        </AppText>
      </View>
      <AppText weight="bold" style={styles.aside}>
        {aside}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    padding: space.m,
    borderWidth: sizes.selectedBorder,
    borderColor: colours.tile,
    borderRadius: radii.card,
    backgroundColor: colours.tile,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
  words: { flex: 1 },
  aside: { maxWidth: "40%" },
});
