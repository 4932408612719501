import { tryOnsLeft } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectQuota, selectTryOn, useAppSelector, type Offer } from "../../store";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Pip } from "../common/Pip";
import { LookThumbnail } from "../looks/LookThumbnail";

type Props = { offer: Offer };

export const OfferHeading = ({ offer }: Props) => {
  const { t } = useTranslation();
  const quota = useAppSelector(selectQuota);
  const look = useAppSelector((state) =>
    offer.reason === "firstLook" ? selectTryOn(state, offer.tryOnId) : undefined,
  );
  const count = quota ? tryOnsLeft(quota) : 0;
  const afterFirstLook = count > 0 ? t("offer.freeLeft", { count }) : t("offer.message.tryOns");

  return (
    <View style={styles.row}>
      {look ? (
        <LookThumbnail tryOn={look} style={styles.look} />
      ) : (
        <Pip mood={offer.reason === "plans" ? "delighted" : "thinking"} size={96} />
      )}
      <View style={styles.words}>
        <AppText role="heading" variant="heading">
          {t(`offer.title.${offer.reason}`)}
        </AppText>
        <AppText colour="textSecondary">
          {offer.reason === "firstLook" ? afterFirstLook : t(`offer.message.${offer.reason}`)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.l, paddingBottom: space.xs },
  look: { width: 116 },
  words: { flex: 1, gap: space.xs },
});
