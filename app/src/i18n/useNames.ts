import { pieceName, type Colour, type Kind, type KindName } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { useLocale } from "./locale";

type Named = { colour: Colour; kind: KindName };

const WARMTHS = ["veryLight", "light", "medium", "warm", "veryWarm"] as const;

/** Names that stand alone, as a title or a label. */
export const useNames = () => {
  const { t } = useTranslation();
  const { capitalise } = useLocale();
  return {
    nameKind: (kind: Kind) => capitalise(t(`kinds.${kind}`)),
    nameColour: (colour: Colour) => capitalise(t(`colours.${colour}`)),
    nameWarmth: (warmth: number) => t(`warmths.${WARMTHS[warmth - 1]}`),
    namePiece: (piece: Named) => capitalise(pieceName(t, piece)),
    nameOutfit: (pieces: readonly Named[]) => capitalise(pieces.map((piece) => pieceName(t, piece)).join(", ")),
  };
};
