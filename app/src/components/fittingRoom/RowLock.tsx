import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { haptics } from "../../services/haptics";
import { lockToggled, useAppDispatch, type FittingRow } from "../../store";
import { sizes } from "../../styles/tokens";
import { IconCircle } from "../common/IconCircle";
import { Tappable } from "../common/Tappable";

type Props = Pick<FittingRow, "category" | "isLocked">;

export const RowLock = memo(({ category, isLocked }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const handlePress = () => {
    haptics.tick();
    dispatch(lockToggled(category));
  };

  return (
    <Tappable
      role="switch"
      aria-checked={isLocked}
      label={t("fittingRoom.lock", { row: t(`categories.${category}`) })}
      onPress={handlePress}
      style={styles.lock}
    >
      {isLocked ? (
        <IconCircle name="lock" size={26} fill="accent" />
      ) : (
        <IconCircle name="lock-open-variant-outline" size={26} fill="tile" colour="textSecondary" />
      )}
    </Tappable>
  );
});
RowLock.displayName = "RowLock";

const styles = StyleSheet.create({
  lock: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
});
