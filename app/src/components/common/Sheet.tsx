import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { ReactNativeModal } from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours, radii, sizes, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { ToastHost } from "./ToastHost";

export type SheetState = {
  isOpen: boolean;
  /** The user asked to dismiss it. */
  onClose: () => void;
  /** It has left the screen. Only now may another sheet, a picker or a screen open. */
  onClosed?: () => void;
};

type Props = SheetState & {
  title: string;
  /** For a sheet that draws its own heading. The title still names it to screen readers. */
  isTitleHidden?: boolean;
  /** For children that are a list, which does its own scrolling and gutters. */
  listHeight?: number;
  footer?: ReactNode;
  children: ReactNode;
};

const MAX_LIST_SHARE = 0.6;

export const Sheet = ({ isOpen, onClose, onClosed, title, isTitleHidden, listHeight, footer, children }: Props) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  return (
    <ReactNativeModal
      aria-label={title}
      isVisible={isOpen}
      customBackdrop={<Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />}
      onBackButtonPress={onClose}
      onModalHide={() => onClosed?.()}
      animationIn={isMotionReduced ? "fadeIn" : "slideInUp"}
      animationOut={isMotionReduced ? "fadeOut" : "slideOutDown"}
      useNativeDriverForBackdrop
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: insets.top + space.xl }]}>
        <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: insets.bottom + space.l }]}>
          {!isTitleHidden && (
            <View style={styles.bar}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            </View>
          )}
          {listHeight ? (
            <View style={{ height: Math.min(listHeight, height * MAX_LIST_SHARE) }}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {/* The app's own host lies under the backdrop. It takes over again as soon as the sheet starts to leave. */}
      {isOpen && <ToastHost />}
    </ReactNativeModal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, outlineWidth: 0, outlineStyle: "solid", backgroundColor: colours.scrim },
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.readableWidth,
    paddingTop: space.m,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colours.page,
  },
  bar: { flexDirection: "row", alignItems: "center", paddingStart: space.gutter, paddingEnd: space.xs },
  title: { flex: 1 },
  content: { gap: space.s, paddingHorizontal: space.gutter, paddingTop: space.s },
  footer: { gap: space.s, paddingHorizontal: space.gutter, paddingTop: space.m },
});
