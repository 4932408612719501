import type { Category, Garment } from "@penderie/core";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useNames } from "../../i18n/useNames";
import { haptics } from "../../services/haptics";
import { pieceChosen, pieceRemoved, useAppDispatch, type FittingRow } from "../../store";
import { space } from "../../styles/tokens";
import { Adjustable } from "../common/Adjustable";
import { AppText } from "../common/AppText";
import { Measured } from "../common/Measured";
import { useSheet } from "../common/useSheet";
import { EmptyRow } from "./EmptyRow";
import { PieceCarousel } from "./PieceCarousel";
import { PiecePicker } from "./PiecePicker";
import { RowLock } from "./RowLock";

type Props = Omit<FittingRow, "worn"> & { chosen: Garment | undefined };

/** How the rows share the height, about as a body does. */
const HEIGHT_SHARES: Partial<Record<Category, number>> = {
  head: 5,
  outer: 9,
  top: 10,
  bottom: 13,
  dress: 23,
  shoes: 6,
};
const EMPTY_HEIGHT_SHARE = 3;

/** A hidden row only folds away, because building its carousel again would make the dice stutter. */
export const PieceRow = memo(({ category, garments, chosen, isLocked, isHidden }: Props) => {
  const { t } = useTranslation();
  const { namePiece } = useNames();
  const dispatch = useAppDispatch();
  const picker = useSheet();
  const slots = useMemo(() => [null, ...garments], [garments]);
  const index = slots.indexOf(chosen ?? null);
  const title = t(`categories.${category}`);

  const handleChange = (next: number) => {
    const piece = slots.at(next % slots.length);
    haptics.tick();
    dispatch(piece ? pieceChosen(piece) : pieceRemoved(chosen ?? garments[0]));
  };

  const flex = garments.length > 0 ? HEIGHT_SHARES[category] : EMPTY_HEIGHT_SHARE;
  return (
    <View aria-hidden={isHidden} style={isHidden ? styles.folded : [styles.row, { flex }]}>
      {garments.length === 0 ? (
        !isHidden && <EmptyRow title={title} />
      ) : (
        <>
          <Adjustable
            label={title}
            value={index}
            max={garments.length}
            aria-valuetext={chosen ? namePiece(chosen) : t("fittingRoom.none")}
            onStep={(direction) => handleChange(index + direction)}
            style={styles.rail}
          >
            <Measured>
              {(size) => (
                <PieceCarousel
                  key={size.width}
                  slots={slots}
                  index={index}
                  size={size}
                  onChange={handleChange}
                  onPressChosen={picker.open}
                />
              )}
            </Measured>
          </Adjustable>
          <View style={styles.lock}>{!isHidden && <RowLock category={category} isLocked={isLocked} />}</View>
          <PiecePicker
            {...picker.state}
            title={title}
            garments={garments}
            chosen={chosen}
            onChoose={(piece) => dispatch(pieceChosen(piece))}
          />
        </>
      )}
      <AppText aria-hidden variant="caption" colour="textSecondary" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
});
PieceRow.displayName = "PieceRow";

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  folded: { height: 0, overflow: "hidden" },
  rail: { flex: 1 },
  title: { position: "absolute", start: space.m, top: 2, pointerEvents: "none" },
  lock: { position: "absolute", end: -2, top: -space.s },
});
