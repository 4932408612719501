import type { Garment } from "@penderie/core";
import { StyleSheet } from "react-native";
import { useLocale } from "../../i18n/locale";
import { useNames } from "../../i18n/useNames";
import { colours, radii, sizes } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Measured } from "../common/Measured";
import { Tappable } from "../common/Tappable";
import { isBodyPiece } from "../outfit/arrangeFlatLay";
import { FlatLay } from "../outfit/FlatLay";

type Props = {
  day: string;
  /** What was worn that day. */
  pieces: Garment[];
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export const DayCell = ({ day, pieces, isSelected, isDisabled, onPress }: Props) => {
  const { formatFullDay, formatNumber } = useLocale();
  const { nameOutfit } = useNames();
  const isWorn = pieces.length > 0;
  // A cell has room for one column of pieces.
  const shown = pieces.some(isBodyPiece) ? pieces.filter(isBodyPiece) : pieces;

  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      label={isWorn ? `${formatFullDay(day)}, ${nameOutfit(pieces)}` : formatFullDay(day)}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isDisabled && styles.future, isWorn && styles.worn, isSelected && styles.selected]}
    >
      <AppText
        variant="caption"
        weight={isSelected ? "bold" : "medium"}
        colour={isDisabled ? "disabled" : "text"}

        isCentred
      >
        {formatNumber(new Date(day).getUTCDate())}
      </AppText>
      {isWorn && <Measured>{(size) => <FlatLay pieces={shown} size={size} />}</Measured>}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    padding: 2,
    borderWidth: sizes.selectedBorder,
    borderColor: colours.page,
    borderRadius: radii.tag,
    backgroundColor: colours.tile,
  },
  future: { backgroundColor: `${colours.tile}66` },
  worn: { minHeight: 76, backgroundColor: colours.accentSoft },
  selected: { borderColor: colours.text },
});
