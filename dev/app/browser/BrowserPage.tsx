import { deviceLocale } from "@penderie/app/src/i18n/i18n";
import { createLocale } from "@penderie/app/src/i18n/locale";
import { useEffect, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

/** Gives the page the language and direction that a phone gives an app by itself. */
export const BrowserPage = ({ children }: PropsWithChildren) => {
  const lang = deviceLocale();
  const dir = createLocale(lang).isRtl ? "rtl" : "ltr";

  useEffect(() => void Object.assign(document.documentElement, { lang, dir }), [lang, dir]);

  // react-native-web mirrors styles by the nearest `dir`, a prop that React Native's types lack.
  return (
    <View {...{ lang, dir }} style={styles.page}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
});
