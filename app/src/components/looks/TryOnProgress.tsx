import type { Garment } from "@penderie/core";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMediaUri } from "../../hooks/useMediaUri";
import { selectUser, TRY_ON_ESTIMATE_MS, useAppSelector } from "../../store";
import { colours, durations, radii, sizes, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { OfflineNotice } from "../common/OfflineNotice";
import { PhotoFrame } from "../common/PhotoFrame";
import { ProgressBar } from "../common/ProgressBar";
import { Sticker } from "../common/Sticker";
import { Wrap } from "../common/Wrap";

type Props = { pieces: Garment[]; requestedAt: string };

/** Quick at first, since most looks come early; 95% at the estimate; never full. */
const progressAfter = (elapsedMs: number) => 1 - 0.05 ** (elapsedMs / TRY_ON_ESTIMATE_MS);

export const TryOnProgress = ({ pieces, requestedAt }: Props) => {
  const { t } = useTranslation();
  const bodyPhotoUri = useMediaUri(useAppSelector(selectUser)?.bodyPhotoKey);
  const start = Date.parse(requestedAt) - useAppSelector((state) => state.synced.clockOffset);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), durations.quick);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <OfflineNotice />
      <PhotoFrame isBusy uri={bodyPhotoUri} label={t("common.yourPicture")} />
      <Wrap style={styles.pieces}>
        {pieces.map((piece) => (
          <View key={piece.id} style={styles.piece}>
            <Sticker garment={piece} />
          </View>
        ))}
      </Wrap>
      <AppText role="heading" variant="heading" isCentred>
        {t("look.dressing")}
      </AppText>
      <ProgressBar label={t("look.dressing")} fraction={progressAfter(now - start)} />
      <AppText colour="textSecondary" isCentred style={styles.estimate}>
        {`${t("look.estimate")}\n${t("look.followAlong")}`}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  pieces: { justifyContent: "center" },
  piece: {
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    padding: space.xs,
    borderRadius: radii.tag,
    backgroundColor: colours.tile,
  },
  estimate: { marginBottom: space.xl },
});
