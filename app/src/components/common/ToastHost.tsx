import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { radii, shadows, sizes, space } from "../../styles/tokens";
import type { IconName } from "./Icon";
import { Notice } from "./Notice";
import type { ToastAction } from "./toast";

const renderToast = (
  icon: IconName,
  { isVisible, text1 = "", props: { action }, hide }: ToastConfigParams<{ action?: ToastAction }>,
) => {
  if (!isVisible) return null;

  const handleAction = () => {
    hide();
    action?.onPress();
  };

  return (
    <View style={styles.frame}>
      <View role="status" style={styles.toast}>
        <Notice
          icon={icon}
          message={text1}
          fill="text"
          ink="page"
          action={action && { ...action, onPress: handleAction }}
        />
      </View>
    </View>
  );
};

const config: ToastConfig = {
  success: (toast) => renderToast("check-circle", toast),
  info: (toast) => renderToast("information", toast),
  error: (toast) => renderToast("alert-circle", toast),
};

/** Toasts drop in below the header, where they cover neither Back nor a screen's main button. */
export const ToastHost = () => (
  <Toast config={config} topOffset={Math.max(useSafeAreaInsets().top, space.s) + sizes.header} />
);

const styles = StyleSheet.create({
  frame: { width: "100%", maxWidth: sizes.readableWidth, paddingHorizontal: space.gutter },
  toast: { borderRadius: radii.card, boxShadow: shadows.floating },
});
