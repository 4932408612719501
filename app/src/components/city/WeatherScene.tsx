import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { IconCircle } from "../common/IconCircle";
import { Pip } from "../common/Pip";

type Props = { city?: string | null };

/** Pip under every kind of sky, over the name of the city once there is one. */
export const WeatherScene = ({ city }: Props) => (
  <View style={styles.scene}>
    <View style={styles.sky}>
      <IconCircle name="weather-pouring" fill="tile" size={56} />
      <View style={styles.zenith}>
        <IconCircle name="weather-sunny" fill="accentSoft" size={72} />
      </View>
      <IconCircle name="snowflake" fill="tile" size={56} />
    </View>
    <Pip size={132} />
    {city ? (
      <AppText variant="heading" isCentred>
        {city}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  scene: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.s },
  sky: { flexDirection: "row", alignItems: "flex-end", gap: space.l, marginBottom: -space.xl },
  zenith: { paddingBottom: space.xl + space.s },
});
