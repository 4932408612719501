import { StyleSheet } from "react-native";
import { Measured } from "../common/Measured";
import type { LaidPiece } from "./FlatLay";
import { OutfitTile } from "./OutfitTile";

type Props = { pieces: LaidPiece[] };

/** The outfit at the head of a sheet. */
export const OutfitPreview = ({ pieces }: Props) => (
  <Measured style={styles.room}>{(size) => <OutfitTile pieces={pieces} size={size} />}</Measured>
);

const styles = StyleSheet.create({
  room: { height: 260 },
});
