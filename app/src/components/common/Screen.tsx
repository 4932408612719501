import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours, sizes, space } from "../../styles/tokens";

type Props = {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For children that are a list: they get the whole width, and do their own scrolling and gutters. */
  isList?: boolean;
  children: ReactNode;
};

/** Keeps a screen clear of the system's bars and the keyboard, at a readable width, and scrolls what overflows. */
export const Screen = ({ header, footer, isList, children }: Props) => {
  const insets = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: Math.max(insets.top, space.s),
    paddingBottom: isAboveTabs ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.frame, safeArea, !isList && styles.readable]}>
        {header}
        {isList ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={[styles.footer, styles.readable]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  frame: { flex: 1 },
  readable: { width: "100%", maxWidth: sizes.readableWidth, alignSelf: "center" },
  content: { flexGrow: 1, gap: space.m, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  footer: { gap: space.s, paddingHorizontal: space.gutter, paddingTop: space.s, paddingBottom: space.m },
});
