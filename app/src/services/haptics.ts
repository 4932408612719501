import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

export const haptics = {
  /** Something snapped into place. */
  tick: () => void selectionAsync(),
  /** Something was done. */
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
};
