import * as Expo from "expo-notifications";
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

export const notifications: Notifications = {
  requestPermission: async () => (await Expo.requestPermissionsAsync()).granted,
  isPermitted: async () => (await Expo.getPermissionsAsync()).granted,
  getPushToken: async () => (await Expo.getExpoPushTokenAsync()).data,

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
