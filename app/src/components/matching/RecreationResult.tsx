import { piecesOf, type Recreation } from "@penderie/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useNames } from "../../i18n/useNames";
import { selectGarmentsById, useAppSelector } from "../../store";
import { surfaces } from "../../styles/surfaces";
import { sizes, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { IconCircle } from "../common/IconCircle";
import { Notice } from "../common/Notice";
import { PhotoFrame } from "../common/PhotoFrame";
import { Screen } from "../common/Screen";
import { Section } from "../common/Section";
import { Swatch } from "../common/Swatch";
import { Wrap } from "../common/Wrap";
import { useOutfitActions } from "../outfit/useOutfitActions";
import { MatchTile } from "./MatchTile";
import type { ResultProps } from "./PhotoAnalysis";

type Props = ResultProps & { recreation: Recreation };

const MARK_SIZE = 36;

export const RecreationResult = ({ recreation, photo, header, onPickAnother }: Props) => {
  const { t } = useTranslation();
  const { namePiece } = useNames();
  const garments = useAppSelector(selectGarmentsById);
  const [taps, setTaps] = useState<Record<string, number>>({});

  const matches = recreation.matches.flatMap(({ garmentId: key, alternativeIds }) => {
    const choices = piecesOf([key, ...alternativeIds], garments);
    return choices.length > 0
      ? [{ key, garment: choices[(taps[key] ?? 0) % choices.length], hasAlternatives: choices.length > 1 }]
      : [];
  });
  const { openInFittingRoom } = useOutfitActions(
    matches.map(({ garment }) => garment),
    "recreate",
  );

  const columns = matches.length > 3 ? 4 : 3;
  const lineWidth = Math.min(useWindowDimensions().width, sizes.readableWidth) - 2 * space.gutter;
  const tileSize = Math.floor((lineWidth - (columns - 1) * space.s) / columns);

  return (
    <Screen
      header={header}
      footer={
        matches.length > 0 ? (
          <Button icon="hanger" label={t("recreate.open")} onPress={openInFittingRoom} />
        ) : (
          <Button icon="image-multiple" label={t("common.anotherPicture")} onPress={onPickAnother} />
        )
      }
    >
      <PhotoFrame uri={photo.uri} label={t("common.yourPicture")} />
      <Section title={t("recreate.found")}>
        {matches.length === 0 ? (
          <AppText colour="textSecondary">{t("recreate.nothingClose")}</AppText>
        ) : (
          <Wrap style={styles.matches}>
            {matches.map(({ key, ...match }) => (
              <MatchTile
                key={key}
                {...match}
                size={tileSize}
                onNext={() => setTaps({ ...taps, [key]: (taps[key] ?? 0) + 1 })}
              />
            ))}
          </Wrap>
        )}
        {matches.some(({ hasAlternatives }) => hasAlternatives) && (
          <AppText variant="caption" colour="textSecondary">
            {t("recreate.nextHint")}
          </AppText>
        )}
      </Section>
      {recreation.missing.length === 0 ? (
        <Notice icon="check" fill="successSoft" ink="success" message={t("recreate.nothingMissing")} />
      ) : (
        <Section title={t("recreate.missing")}>
          {recreation.missing.map(({ kindName, colourName, pattern }, index) => (
            <View key={index} style={surfaces.row}>
              {colourName ? (
                <Swatch colour={colourName} size={MARK_SIZE} />
              ) : (
                <IconCircle name="hanger" size={MARK_SIZE} />
              )}
              <AppText weight="semiBold" style={styles.name}>
                {namePiece({ kind: kindName, colour: colourName, pattern })}
              </AppText>
            </View>
          ))}
        </Section>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  matches: { rowGap: space.s },
  name: { flex: 1 },
});
