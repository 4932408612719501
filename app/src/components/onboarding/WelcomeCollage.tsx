import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import dress from "../../../assets/welcome/dress.webp";
import jacket from "../../../assets/welcome/jacket.webp";
import shoes from "../../../assets/welcome/shoes.webp";
import top from "../../../assets/welcome/top.webp";
import { colours, radii, space } from "../../styles/tokens";
import { Measured } from "../common/Measured";
import { Pip } from "../common/Pip";

const STICKERS = [
  { source: jacket, rotate: "-6deg", frame: { left: "5%", top: "5%", width: "42%", height: "34%" } },
  { source: top, rotate: "5deg", frame: { right: "6%", top: "9%", width: "39%", height: "33%" } },
  { source: dress, rotate: "4deg", frame: { left: "8%", bottom: "4%", width: "32%", height: "39%" } },
  { source: shoes, rotate: "-8deg", frame: { right: "8%", bottom: "7%", width: "32%", height: "26%" } },
] as const;

/** Pip's width over the tile's shorter side. */
const PIP_SHARE = 0.34;

/** Gives way to the keyboard by shrinking. */
export const WelcomeCollage = () => (
  <View aria-hidden style={styles.tile}>
    {STICKERS.map(({ source, rotate, frame }) => (
      <Image
        key={rotate}
        source={source}
        accessibilityLabel=""
        contentFit="contain"
        style={[styles.sticker, frame, { transform: [{ rotate }] }]}
      />
    ))}
    <Measured>{({ width, height }) => <Pip size={PIP_SHARE * Math.min(width, height)} />}</Measured>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 120,
    marginVertical: space.s,
    borderRadius: radii.sheet,
    backgroundColor: colours.tile,
  },
  sticker: { position: "absolute" },
});
