import { useState, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { useLocale } from "../../i18n/locale";
import { colours, radii, sizes, space } from "../../styles/tokens";
import { textStyle } from "../../styles/typography";
import { AppText } from "./AppText";

type Props = Omit<TextInputProps, "onFocus" | "onBlur"> & {
  label: string;
  /** Shows the label as the placeholder, where the field's purpose is plain. */
  isLabelHidden?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
};

export const TextField = ({ label, isLabelHidden, error, style, ...props }: Props) => {
  const [isFocused, setIsFocused] = useState(false);
  // A line height pushes an iOS field's text off centre.
  const { lineHeight, ...font } = textStyle(useLocale().language, "body");

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="secondary" weight="medium" colour="textSecondary">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholder={isLabelHidden ? label : undefined}
        placeholderTextColor={colours.textSecondary}
        selectionColor={colours.accent}
        cursorColor={colours.text}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, font, isFocused && styles.focused, Boolean(error) && styles.invalid, style]}
        {...props}
      />
      {error ? (
        <AppText role="alert" variant="secondary" colour="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: space.l,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radii.card,
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: colours.field,
    color: colours.text,
  },
  focused: { borderColor: colours.text },
  invalid: { borderColor: colours.danger },
});
