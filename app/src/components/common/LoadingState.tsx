import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { Pip } from "./Pip";
import { Spinner } from "./Spinner";

export const LoadingState = () => (
  <View style={styles.state}>
    <Pip mood="thinking" />
    <Spinner />
  </View>
);

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.l },
});
