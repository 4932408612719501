import type { Garment } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Image, Svg } from "react-native-svg";
import { useAttempt } from "../../hooks/useAttempt";
import { useImageSize } from "../../hooks/useImageSize";
import { useMediaUri } from "../../hooks/useMediaUri";
import { choosePiece } from "../../store";
import { space } from "../../styles/tokens";
import { scaleBox } from "../../utils/geometry";
import { Badge } from "../common/Badge";
import { Section } from "../common/Section";
import { Tile } from "../common/Tile";
import { Wrap } from "../common/Wrap";

type Props = { garment: Garment };

const TILE_SIZE = 104;

/** The pieces found in the garment's photo, each cropped to its place. Choosing one cuts it out instead. */
export const PieceSwitcher = ({ garment }: Props) => {
  const { t } = useTranslation();
  const { attempt, isBusy } = useAttempt();
  const uri = useMediaUri(garment.sourceKey);
  const photo = useImageSize(uri);

  return (
    <Section title={t("garment.otherPieces")}>
      <Wrap role="radiogroup" style={styles.pieces}>
        {garment.pieces.map(({ category, box }, index) => {
          const isChosen = index === garment.pieceIndex;
          const crop = photo && scaleBox(box, photo);
          return (
            <Tile
              key={index}
              role="radio"
              aria-checked={isChosen}
              label={t(`categories.${category}`)}
              size={TILE_SIZE}
              isSelected={isChosen}
              disabled={isBusy || garment.status === "processing"}
              onPress={isChosen ? undefined : () => attempt(choosePiece(garment.id, index))}
              style={styles.tile}
            >
              {crop && (
                <Svg
                  preserveAspectRatio="xMidYMid slice"
                  width={TILE_SIZE}
                  height={TILE_SIZE}
                  viewBox={[crop.left, crop.top, crop.width, crop.height].join(" ")}
                >
                  <Image href={uri} {...photo} />
                </Svg>
              )}
              <Badge label={t(`categories.${category}`)} />
            </Tile>
          );
        })}
      </Wrap>
    </Section>
  );
};

const styles = StyleSheet.create({
  pieces: { rowGap: space.s },
  tile: { overflow: "hidden", padding: 0 },
});
