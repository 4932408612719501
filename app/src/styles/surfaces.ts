import { StyleSheet } from "react-native";
import { colours, radii, space } from "./tokens";

export const surfaces = StyleSheet.create({
  /** A picture or icon with words beside it, on a tile. */
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    padding: space.m,
    borderRadius: radii.card,
    backgroundColor: colours.tile,
  },
});
