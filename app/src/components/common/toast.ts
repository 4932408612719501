import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { i18n } from "../../i18n/i18n";
import { UNDO_MS } from "../../store";

export type ToastAction = { label: string; onPress: () => void };

type Options = { type?: "success" | "info" | "error"; action?: ToastAction };

const GLANCE_MS = 3000;

export const showToast = (message: string, { type = "info", action }: Options = {}): void => {
  const visibilityTime = type === "success" && !action ? GLANCE_MS : UNDO_MS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
};

export const showUndoToast = (message: string, onUndo: () => void): void =>
  showToast(message, { type: "success", action: { label: i18n.t("common.undo"), onPress: onUndo } });
