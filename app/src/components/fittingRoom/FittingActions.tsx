import { keyOfPieces, tryOnsLeft } from "@penderie/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectIsOnline, selectQuota, selectSavedOutfitKeys, selectWornPieces, useAppSelector } from "../../store";
import { colours, radii, sizes, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { Pip } from "../common/Pip";
import { useOutfitActions } from "../outfit/useOutfitActions";
import { useTryOn } from "../outfit/useTryOn";
import { DiceButton } from "./DiceButton";
import { RecentTries } from "./RecentTries";

export const FittingActions = () => {
  const { t } = useTranslation();
  const pieces = useAppSelector(selectWornPieces);
  const origin = useAppSelector((state) => state.fittingRoom.origin);
  const quota = useAppSelector(selectQuota);
  const isOnline = useAppSelector(selectIsOnline);
  const isSaved = useAppSelector(selectSavedOutfitKeys).has(keyOfPieces(pieces));
  const { save, unsave } = useOutfitActions(pieces, origin);
  const { tryOn, isStarting } = useTryOn(pieces, origin);
  const [remark, setRemark] = useState<string>();

  return (
    <>
      <View style={styles.remark}>
        <Pip size={32} />
        <AppText aria-live="polite" variant="caption" colour="textSecondary" style={styles.grow}>
          {(origin === "dice" && remark) || t("fittingRoom.hint")}
        </AppText>
        <RecentTries />
      </View>
      <View style={styles.actions}>
        <DiceButton onRolled={setRemark} style={styles.square} />
        <IconButton
          icon={isSaved ? "bookmark" : "bookmark-outline"}
          label={t(isSaved ? "outfit.unsave" : "outfit.save")}
          isDisabled={pieces.length === 0}
          onPress={isSaved ? unsave : save}
          style={styles.square}
        />
        <Button
          icon={isOnline ? "creation" : "cloud-off-outline"}
          label={t("fittingRoom.generate")}
          badge={t("fittingRoom.left", { count: quota ? tryOnsLeft(quota) : 0 })}
          isBusy={isStarting}
          onPress={tryOn}
          style={styles.grow}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  remark: { minHeight: 32, flexDirection: "row", alignItems: "center", gap: space.s },
  actions: { flexDirection: "row", gap: space.s },
  square: { width: sizes.button, height: "auto", borderRadius: radii.card, backgroundColor: colours.tile },
  grow: { flex: 1 },
});
