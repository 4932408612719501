import { pieceName, type Colour, type Kind, type PieceName } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { useLocale } from "./locale";

const WARMTHS = ["veryLight", "light", "medium", "warm", "veryWarm"] as const;

/** Names that stand alone, as a title or a label. */
export const useNames = () => {
  const { t } = useTranslation();
  const { capitalise } = useLocale();
  return {
    nameKind: (kind: Kind) => capitalise(t(`kinds.${kind}`)),
    nameColour: (colour: Colour) => capitalise(t(`colours.${colour}`)),
    nameWarmth: (warmth: number) => t(`warmths.${WARMTHS[warmth - 1]}`),
    namePiece: (piece: PieceName) => capitalise(pieceName(t, piece)),
    nameOutfit: (pieces: readonly PieceName[]) => capitalise(pieces.map((piece) => pieceName(t, piece)).join(", ")),
  };
};
