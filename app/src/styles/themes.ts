import { DefaultTheme, type Theme } from "@react-navigation/native";
import { MD3LightTheme, type MD3Theme } from "react-native-paper";
import { colours } from "./tokens";

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colours.text,
    onPrimary: colours.page,
    primaryContainer: colours.accent,
    onPrimaryContainer: colours.text,
    secondary: colours.textSecondary,
    secondaryContainer: colours.accentSoft,
    onSecondaryContainer: colours.text,
    background: colours.page,
    onBackground: colours.text,
    surface: colours.page,
    onSurface: colours.text,
    surfaceVariant: colours.tile,
    onSurfaceVariant: colours.textSecondary,
    outline: colours.disabled,
    outlineVariant: colours.line,
    error: colours.danger,
    backdrop: colours.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colours.text,
    background: colours.page,
    card: colours.page,
    text: colours.text,
    border: colours.line,
    notification: colours.accent,
  },
};
