import * as Expo from "expo-notifications";
import NativeScheduler from "expo-notifications/build/NotificationScheduler";
import { Platform } from "react-native";
import { notifications } from "./notifications";

jest.mock("expo-notifications/build/NotificationScheduler", () => ({
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationsEmitter");
jest.mock("expo-notifications/build/NotificationsHandler");
jest.mock("expo-notifications/build/getExpoPushTokenAsync");
jest.mock("expo-notifications/build/setNotificationChannelAsync");

const [[handler]] = Expo.setNotificationHandler.mock.calls;
const notificationWith = (data) => ({ request: { content: { data } } });

test("a reminder reaches the native scheduler with its date, under the id that cancels it", async () => {
  const at = new Date("2027-01-10T09:30:00Z");
  await notifications.schedule("reminder", at, { title: "Title", body: "Body" }, { screen: "settings" });
  await notifications.cancel("reminder");

  const content = { title: "Title", body: "Body", data: { screen: "settings" } };
  expect(NativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith("reminder", content, {
    type: "date",
    timestamp: at.getTime(),
  });
  expect(NativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith("reminder");
});

test("on Android each kind of push has a named channel by the time there is a token", async () => {
  Expo.getExpoPushTokenAsync.mockResolvedValue({ data: "token" });
  expect(await notifications.getPushToken()).toBe("token");
  const channels = Expo.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => `${id}: ${name}`);
  expect(channels).toEqual(Platform.select({ android: ["today: Morning outfit", "look: Try-ons"], ios: [] }));
});

test("the tap that launched the app is reported and used up, and so are later ones", () => {
  const remove = jest.fn();
  const listener = jest.fn();
  Expo.getLastNotificationResponse.mockReturnValue({ notification: notificationWith({ screen: "today" }) });
  Expo.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const stop = notifications.onTap(listener);
  Expo.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: notificationWith({ screen: "look" }) });
  stop();

  expect(listener.mock.calls).toEqual([[{ screen: "today" }], [{ screen: "look" }]]);
  expect(Expo.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalled();
});

test.each([
  ["the morning outfit", { screen: "today" }, true, true],
  ["a finished look", { screen: "look" }, false, false],
  ["a try-on's progress", undefined, false, true],
])(
  "while the app is open, %s is shown only where it adds something",
  async (_, data, shouldShowBanner, shouldShowList) => {
    expect(await handler.handleNotification(notificationWith(data))).toMatchObject({
      shouldShowBanner,
      shouldShowList,
    });
  },
);
