import type { PushTarget } from "@penderie/core";
import * as Expo from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../../i18n/i18n";
import type { Notifications } from "../types";

// While the app is open it shows a look's progress and its end by itself.
Expo.setNotificationHandler({
  handleNotification: async ({ request: { content } }) => ({
    shouldShowBanner: content.data?.screen === "today" || content.data?.screen === "settings",
    shouldShowList: content.data?.screen !== "look",
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android lets each be silenced by itself. A push names its channel by the screen that it opens. */
const createChannels = async () => {
  if (Platform.OS !== "android") return;
  const names: Record<PushTarget["screen"], string> = {
    today: i18n.t("morningTime.title"),
    look: i18n.t("looks.tryOns"),
  };
  for (const [screen, name] of Object.entries(names))
    await Expo.setNotificationChannelAsync(screen, { name, importance: Expo.AndroidImportance.HIGH });
};

export const notifications: Notifications = {
  requestPermission: async () => (await Expo.requestPermissionsAsync()).granted,
  isPermitted: async () => (await Expo.getPermissionsAsync()).granted,
  getPushToken: async () => {
    await createChannels();
    return (await Expo.getExpoPushTokenAsync()).data;
  },

  schedule: async (identifier, date, message, data) => {
    const trigger = { type: Expo.SchedulableTriggerInputTypes.DATE, date } as const;
    await Expo.scheduleNotificationAsync({ identifier, content: { ...message, data }, trigger });
  },
  cancel: (identifier) => Expo.cancelScheduledNotificationAsync(identifier),

  onTap: (listener) => {
    const report = (response: Expo.NotificationResponse) => {
      Expo.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    };
    const launching = Expo.getLastNotificationResponse();
    if (launching) report(launching);
    const subscription = Expo.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
