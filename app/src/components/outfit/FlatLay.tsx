import type { Garment } from "@penderie/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Size } from "../../utils/geometry";
import { Sticker } from "../common/Sticker";
import { arrangeFlatLay } from "./arrangeFlatLay";

export type LaidPiece = Pick<
  Garment,
  "id" | "category" | "kind" | "colour" | "hemLength" | "aspect" | "stickerKey" | "thumbnailKey"
>;

type Props<Piece> = { pieces: readonly Piece[]; size: Size; renderPiece?: (piece: Piece) => ReactNode };

export const FlatLay = <Piece extends LaidPiece>({ pieces, size, renderPiece }: Props<Piece>) => (
  <View style={size}>
    {arrangeFlatLay(pieces, size).map(({ piece, box }) => (
      <View key={piece.id} style={[styles.piece, box]}>
        {renderPiece ? renderPiece(piece) : <Sticker garment={piece} />}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  piece: { position: "absolute" },
});
