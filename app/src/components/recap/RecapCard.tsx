import type { Garment, Recap } from "@penderie/core";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../i18n/locale";
import { useNames } from "../../i18n/useNames";
import { colours, radii, space } from "../../styles/tokens";
import { APP_NAME } from "../../utils/appName";
import { fitWithin, type Size } from "../../utils/geometry";
import { AppText } from "../common/AppText";
import { Measured } from "../common/Measured";
import { Pip } from "../common/Pip";
import { Sticker } from "../common/Sticker";
import { Swatch } from "../common/Swatch";
import { RecapFact } from "./RecapFact";

type Props = { recap: Recap; favourite: Garment; size: Size; ref: Ref<View> };

/** Its only picture is one sticker. An uncropped piece is a whole photo, which may show the user, so it is left out. */
export const RecapCard = ({ recap, favourite, size, ref }: Props) => {
  const { t } = useTranslation();
  const { capitalise, formatMonth } = useLocale();
  const { nameColour, namePiece } = useNames();

  const renderFavourite = (room: Size) => {
    const disc = fitWithin(1, room);
    return (
      <>
        <View style={[styles.disc, disc]} />
        {favourite.uncropped ? (
          <Swatch colour={favourite.colour} size={disc.width / 2} />
        ) : (
          // Sized exactly, because the capture stretches a picture that is only contained in its box.
          <Sticker
            isLarge
            garment={favourite}
            style={[
              styles.tilted,
              fitWithin(favourite.aspect, { width: room.width * 0.76, height: room.height * 0.9 }),
            ]}
          />
        )}
      </>
    );
  };

  return (
    <View ref={ref} role="article" aria-label={t("recap.title")} collapsable={false} style={[styles.card, size]}>
      <View style={styles.row}>
        <Pip mood="delighted" size={68} />
        <View style={styles.bubble}>
          <AppText variant="secondary" weight="semiBold" allowFontScaling={false}>
            {t("recap.remark", { count: recap.favGarmentWears })}
          </AppText>
        </View>
      </View>
      <Measured>{renderFavourite}</Measured>
      <View style={styles.facts}>
        <RecapFact isWide label={t("recap.item")} value={namePiece(favourite)} />
        <RecapFact
          label={t("recap.colour")}
          value={nameColour(recap.favColour)}
          adornment={<Swatch colour={recap.favColour} size={16} />}
        />
        <RecapFact label={t("recap.style")} value={t(`styles.${recap.favStyle}`)} />
      </View>
      <View style={[styles.row, styles.signature]}>
        <AppText variant="secondary" weight="medium" allowFontScaling={false}>
          {capitalise(formatMonth(recap.month))}
        </AppText>
        <AppText weight="bold" allowFontScaling={false}>
          {APP_NAME}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.m, padding: space.l, backgroundColor: colours.accentSoft },
  row: { flexDirection: "row", alignItems: "center", gap: space.s },
  bubble: {
    flex: 1,
    padding: space.m,
    borderRadius: radii.card,
    borderBottomStartRadius: 2,
    backgroundColor: colours.page,
  },
  disc: { position: "absolute", borderRadius: radii.round, backgroundColor: colours.accent },
  tilted: { transform: [{ rotate: "-4deg" }] },
  facts: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  signature: { justifyContent: "space-between", paddingHorizontal: space.xs },
});
