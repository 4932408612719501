import { timesWorn, type Garment } from "@penderie/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../i18n/locale";
import { useNames } from "../../i18n/useNames";
import { selectWearHistory, useAppSelector } from "../../store";
import { surfaces } from "../../styles/surfaces";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Sticker } from "../common/Sticker";
import { Tappable } from "../common/Tappable";

type Props = { garment: Garment };

/** The garment that a checked item repeats. */
export const OwnedTwin = ({ garment }: Props) => {
  const { t } = useTranslation();
  const { capitalise } = useLocale();
  const { namePiece } = useNames();
  const navigation = useNavigation();
  const wears = timesWorn(garment.id, useAppSelector(selectWearHistory));

  return (
    <Tappable
      label={namePiece(garment)}
      onPress={() => navigation.navigate("Garment", { garmentId: garment.id })}
      style={surfaces.row}
    >
      <Sticker garment={garment} style={styles.sticker} />
      <View style={styles.words}>
        <AppText weight="semiBold">{namePiece(garment)}</AppText>
        {wears > 0 && (
          <AppText variant="secondary" colour="textSecondary">
            {capitalise(t("garment.worn", { count: wears }))}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" size={20} colour="textSecondary" />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  sticker: { width: 72, height: 72 },
  words: { flex: 1 },
});
