import type { FixReason, Garment, TryOn } from "@penderie/core";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAttempt } from "../../hooks/useAttempt";
import { useNames } from "../../i18n/useNames";
import { fixTryOn, offerAfterFirstLook, refineTryOn, shareLook, useAppDispatch } from "../../store";
import { sizes, space } from "../../styles/tokens";
import { fitWithin, frameWithin } from "../../utils/geometry";
import { Badge } from "../common/Badge";
import { IconButton } from "../common/IconButton";
import { IconCircle } from "../common/IconCircle";
import { Measured } from "../common/Measured";
import { Notice } from "../common/Notice";
import { RoundAction } from "../common/RoundAction";
import { Sweep } from "../common/Sweep";
import { Tappable } from "../common/Tappable";
import { showToast } from "../common/toast";
import { useSheet } from "../common/useSheet";
import { useOutfitActions } from "../outfit/useOutfitActions";
import { FixSheet } from "./FixSheet";
import { LookPicture } from "./LookPicture";

type Props = { look: TryOn; pieces: Garment[] };

/** A first look gets a moment to itself before the plans slide over it. */
const OFFER_DELAY_MS = 1500;

export const LookDetail = ({ look, pieces }: Props) => {
  const { t } = useTranslation();
  const { nameOutfit } = useNames();
  const dispatch = useAppDispatch();
  const sharing = useAttempt();
  const { openInFittingRoom } = useOutfitActions(pieces);
  const { attempt, isBusy } = useAttempt();
  const fixSheet = useSheet();
  const [isEarlierShown, setIsEarlierShown] = useState(false);
  const [wantsToCompare, setWantsToCompare] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => dispatch(offerAfterFirstLook(look.id)), OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, look.id]);

  const picture = (isEarlierShown && look.earlier) || look;
  const bestKey = picture.refinedKey ?? picture.imageKey;
  const isComparing = wantsToCompare && picture.refinedKey !== null;
  const isWorking = isBusy || look.pending !== null;
  const beside = pieces.filter(({ id }) => look.besideGarmentIds.includes(id));
  const besideTip = t("look.besideTip", { pieces: nameOutfit(beside) });

  // Pieces beside the figure lie at the picture's edge, which must then stay whole.
  const fit = look.besideGarmentIds.length > 0 ? fitWithin : frameWithin;

  const handleSwitchPicture = () => setIsEarlierShown(look.earlier !== null && !isEarlierShown);

  const handleRefine = () => {
    setWantsToCompare(true);
    void attempt(refineTryOn(look.id));
  };

  const handleFix = (reason: FixReason) => attempt(fixTryOn(look.id, reason));

  return (
    <>
      <Measured style={styles.room}>
        {(room) => (
          <LookPicture
            picture={picture}

            frame={fit(look.aspect, room)}
            isComparing={isComparing}
            onSwipe={handleSwitchPicture}
          >
            {look.earlier && (
              <View style={styles.earlier}>
                <Tappable
                  role="switch"
                  aria-checked={isEarlierShown}
                  label={t("look.beforeFix")}
                  onPress={handleSwitchPicture}
                >
                  <IconCircle name="history" size={sizes.touchTarget} fill={isEarlierShown ? "accent" : "page"} />
                </Tappable>
                {isEarlierShown && <Badge label={t("look.beforeFix")} style={null} />}
              </View>
            )}
            {beside.length > 0 && (
              <IconButton
                icon="lightbulb-on-outline"
                fill="accent"
                label={besideTip}
                onPress={() => showToast(besideTip)}
                style={styles.tip}
              />
            )}
            {isWorking && <Sweep />}
          </LookPicture>
        )}
      </Measured>
      {look.failure && !isWorking && (
        <Notice icon="alert-circle-outline" fill="dangerSoft" message={t(`errors.${look.failure}`)} />
      )}

      <View style={styles.actions}>
        {picture.refinedKey ? (
          <RoundAction
            role="switch"
            icon="compare"
            label={t("look.compare")}
            isOn={isComparing}
            onPress={() => setWantsToCompare(!isComparing)}
          />
        ) : (
          <RoundAction
            icon="auto-fix"
            label={t("look.refine")}
            isBusy={look.pending === "refine"}
            isDisabled={isWorking || isEarlierShown}
            onPress={handleRefine}
          />
        )}
        <RoundAction
          icon="tune-variant"
          label={t("look.fix")}
          isBusy={look.pending === "fix"}
          isDisabled={isWorking || look.fixUsed}
          onPress={fixSheet.open}
        />
        <RoundAction
          icon="export-variant"
          label={t("common.share")}
          isBusy={sharing.isBusy}
          onPress={() => bestKey && sharing.attempt(shareLook(bestKey))}
        />
        <RoundAction
          icon="hanger"
          label={t("outfit.toFittingRoom")}
          isDisabled={pieces.length === 0}
          onPress={openInFittingRoom}
        />
      </View>
      <FixSheet sheet={fixSheet} reasons={look.fixReasons} onFix={handleFix} />
    </>
  );
};

const styles = StyleSheet.create({
  room: { minHeight: 320 },
  earlier: {
    position: "absolute",
    start: space.s,
    top: space.s,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
  },
  tip: { position: "absolute", end: space.s, top: sizes.touchTarget + 2 * space.s },
  actions: { flexDirection: "row" },
});
