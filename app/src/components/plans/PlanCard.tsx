import { additionsLeft, localDay, planTryOnsLeft, type Quota } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../i18n/locale";
import { openSheet, useAppDispatch } from "../../store";
import { colours, radii, sizes, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Allowance } from "./Allowance";
import { useShop } from "./useShop";

type Props = { quota: Quota; timeZone: string };

export const PlanCard = ({ quota, timeZone }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shop = useShop();
  const date = useLocale().formatFullDay(localDay(Date.parse(quota.periodEnd), timeZone));
  const hasPlan = quota.plan !== "none";

  return (
    <View style={styles.card}>
      <View>
        <AppText role="heading" variant="heading">
          {t(`plans.${quota.plan}`)}
        </AppText>
        <AppText variant="secondary" colour="textSecondary">
          {hasPlan ? t(quota.plan === "trial" ? "plans.endsOn" : "plans.resetsOn", { date }) : t("plans.staysFree")}
        </AppText>
      </View>
      {hasPlan && <Allowance label={t("plans.tryOns")} left={planTryOnsLeft(quota)} limit={quota.tryOnsLimit} />}
      <Allowance
        label={t(hasPlan ? "plans.additions" : "plans.places")}
        left={additionsLeft(quota)}
        limit={quota.addsLimit}
      />
      {(quota.extraCredits > 0 || !hasPlan) && (
        <Allowance label={t(hasPlan ? "plans.extraTryOns" : "plans.tryOns")} left={quota.extraCredits} />
      )}
      <View style={styles.buttons}>
        <Button
          label={t("plans.see")}
          onPress={() => dispatch(openSheet({ name: "offer", reason: "plans" }))}
          style={styles.button}
        />
        <Button
          variant="onTile"
          label={t("plans.buyCredit")}
          isBusy={shop.isBusy}
          onPress={shop.buyCredit}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.m, padding: space.l, borderRadius: radii.card, backgroundColor: colours.tile },
  buttons: { flexDirection: "row", gap: space.s, marginTop: space.xs },
  button: { flex: 1, minHeight: sizes.touchTarget },
});
