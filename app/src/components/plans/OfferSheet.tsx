import { PAID_PLANS, type PaidPlan } from "@penderie/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectQuota, useAppSelector, type Offer } from "../../store";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { Sheet, type SheetState } from "../common/Sheet";
import { Wrap } from "../common/Wrap";
import { OfferHeading } from "./OfferHeading";
import { PlanOption } from "./PlanOption";
import { QuietLink } from "./QuietLink";
import { usePrices } from "./usePrices";
import { useShop } from "./useShop";

type Props = SheetState & { offer: Offer };

export const OfferSheet = ({ offer, ...state }: Props) => {
  const { t } = useTranslation();
  const currentPlan = useAppSelector((root) => selectQuota(root)?.plan);
  const [chosen, setChosen] = useState<PaidPlan>(
    currentPlan === "premium" || currentPlan === "max" ? "max" : "premium",
  );
  const { status, prices, reload } = usePrices();
  const shop = useShop(state.onClose);

  const credit = prices.credit
    ? { label: t("offer.buyOne", { price: prices.credit }), onPress: shop.buyCredit }
    : undefined;
  const isCurrent = chosen === currentPlan;

  return (
    <Sheet
      {...state}
      title={t(`offer.title.${offer.reason}`)}
      isTitleHidden
      footer={
        <View>
          {status === "unavailable" && <Notice icon="cart-off" message={t("errors.purchasesUnavailable")} />}
          {status === "failed" && (
            <Notice
              icon="cloud-off-outline"
              message={t("offer.pricesFailed")}
              action={{ label: t("common.retry"), onPress: reload }}
            />
          )}
          {(status === "loading" || status === "ready") && (
            <Button
              label={isCurrent ? t("offer.current") : t("offer.continueWith", { plan: t(`plans.${chosen}`) })}
              isBusy={status === "loading" || shop.isBusy}
              isDisabled={isCurrent && !credit}
              onPress={() => shop.buyPlan(chosen)}
              // On top of one's own plan, a single try-on is all there is to buy.
              {...(isCurrent && credit)}
            />
          )}
          <Wrap style={styles.links}>
            {credit && !isCurrent && <QuietLink {...credit} />}
            {status !== "unavailable" && <QuietLink label={t("offer.restore")} onPress={shop.restore} />}
            <QuietLink label={t("common.notNow")} onPress={state.onClose} />
          </Wrap>
        </View>
      }
    >
      <OfferHeading offer={offer} />
      <View role="radiogroup" aria-label={t("offer.title.plans")} style={styles.plans}>
        {PAID_PLANS.map((plan) => (
          <PlanOption
            key={plan}
            plan={plan}
            price={prices[plan]}
            isCurrent={plan === currentPlan}
            isChosen={plan === chosen}
            onPress={() => setChosen(plan)}
          />
        ))}
      </View>
      <AppText variant="caption" colour="textSecondary" isCentred>
        {t("offer.terms")}
        {"\n"}
        {t("plans.staysFree")}
      </AppText>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  plans: { gap: space.s },
  links: { justifyContent: "center", columnGap: space.l, rowGap: 0, marginTop: space.xs, marginBottom: -space.s },
});
