import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOpenTab } from "../../navigation/useOpenTab";
import { IconCircle } from "../common/IconCircle";
import { Tappable } from "../common/Tappable";

type Props = { title: string };

/** A row that the wardrobe has nothing for. */
export const EmptyRow = ({ title }: Props) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Tappable label={`${title}, ${t("wardrobe.add")}`} onPress={() => openTab("Wardrobe")} style={styles.row}>
      <IconCircle name="plus" size={36} colour="textSecondary" />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, alignItems: "center", justifyContent: "center" },
});
