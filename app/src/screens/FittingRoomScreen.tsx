import { StyleSheet, View } from "react-native";
import { FittingPane } from "../components/fittingRoom/FittingPane";
import { WardrobeBeside } from "../components/fittingRoom/WardrobeBeside";
import { useIsWide } from "../styles/useIsWide";

export const FittingRoomScreen = () => {
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      {isWide && <WardrobeBeside />}
      <FittingPane />
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
});
