import type { Garment } from "@penderie/core";
import { createContext, use, useRef } from "react";
import { Pressable, StyleSheet, View, type GestureResponderEvent } from "react-native";
import { colours, radii, space } from "../../styles/tokens";
import { Icon } from "../common/Icon";
import { Sticker } from "../common/Sticker";
import { SWIPE_SLOP } from "./Turntable";

type Props = { place: number };

/** What lies on each place of a turntable. A null garment is the "none" slot. */
export const PlacedPieces = createContext<{ garment: Garment | null; isLarge: boolean; onPress: () => void }[]>([]);

export const PlacedPiece = ({ place }: Props) => {
  const { garment, isLarge, onPress } = use(PlacedPieces)[place];
  const startX = useRef(0);

  // A swipe with a mouse ends in a click.
  const handlePress = ({ nativeEvent }: GestureResponderEvent) => {
    if (Math.abs(nativeEvent.pageX - startX.current) <= SWIPE_SLOP) onPress();
  };

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPressIn={({ nativeEvent }) => (startX.current = nativeEvent.pageX)}
      onPress={handlePress}
      style={styles.place}
    >
      {garment ? (
        <Sticker garment={garment} isLarge={isLarge} style={styles.sticker} />
      ) : (
        <View style={styles.none}>
          <Icon name="minus" size={18} colour="textSecondary" />
        </View>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  place: { flex: 1, alignItems: "center", justifyContent: "center" },
  // The middle piece borrows the room that its shrunken neighbours leave.
  sticker: { flex: 1, alignSelf: "stretch", marginHorizontal: -space.s, marginVertical: space.xs },
  none: {
    padding: space.s,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colours.textSecondary,
    borderRadius: radii.round,
  },
});
