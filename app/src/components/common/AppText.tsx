import { StyleSheet, Text, type TextProps } from "react-native";
import { useLocale } from "../../i18n/locale";
import { colours } from "../../styles/tokens";
import { textStyle, type TextVariant, type Weight } from "../../styles/typography";

type Props = TextProps & {
  variant?: TextVariant;
  weight?: Weight;
  colour?: keyof typeof colours;
  isCentred?: boolean;
};

/** How far the system's text size may enlarge each variant. Titles start large, and captions sit in tight places. */
const MAX_SCALE: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.3,
  heading: 1.4,
  body: 2,
  secondary: 2,
  caption: 1.4,
};

export const AppText = ({ variant = "body", weight, colour = "text", isCentred, style, ...props }: Props) => {
  const { language, isRtl } = useLocale();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      android_hyphenationFrequency="normal"
      style={[
        textStyle(language, variant, weight),
        { color: colours[colour], writingDirection: isRtl ? "rtl" : "ltr" },
        isCentred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  centred: { textAlign: "center" },
});
