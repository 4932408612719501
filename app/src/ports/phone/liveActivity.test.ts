import NativeActivity from "expo-live-activity/build/ExpoLiveActivityModule";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { liveActivity } from "./liveActivity";

jest.mock("expo-live-activity/build/ExpoLiveActivityModule", () => ({
  startActivity: jest.fn(() => "activity-1"),
  stopActivity: jest.fn(),
}));
jest.mock("expo-notifications");

const MESSAGE = { title: "Your try-on", body: "Soon" };
const END = new Date("2027-01-08T07:00:15Z");

const refuse = () => {
  throw new Error("The system refused.");
};

if (Platform.OS === "ios") {
  test("the activity's bar is one that the system animates, and it is ended once", async () => {
    await liveActivity.start(MESSAGE, END);
    expect(NativeActivity.startActivity).toHaveBeenCalledWith(
      { title: "Your try-on", subtitle: "Soon", progressBar: { date: END.getTime() } },
      expect.anything(),
    );

    await liveActivity.end();
    await liveActivity.end();
    expect(NativeActivity.stopActivity.mock.calls).toEqual([["activity-1", { title: "" }]]);
  });

  test("activities that are turned off or already dismissed are no error", async () => {
    NativeActivity.startActivity.mockImplementationOnce(refuse);
    await expect(liveActivity.start(MESSAGE, END)).resolves.toBeUndefined();

    await liveActivity.start(MESSAGE, END);
    NativeActivity.stopActivity.mockImplementationOnce(refuse);
    await expect(liveActivity.end()).resolves.toBeUndefined();
  });
} else {
  test("an ongoing notification on a quiet channel takes the activity's place", async () => {
    await liveActivity.start(MESSAGE, END);
    await liveActivity.end();

    const [[channelId, channel]] = Notifications.setNotificationChannelAsync.mock.calls;
    const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
    expect(channel.importance).toBe(Notifications.AndroidImportance.LOW);
    expect(request).toMatchObject({ content: { ...MESSAGE, sticky: true }, trigger: { channelId } });
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(request.identifier);
    expect(NativeActivity.startActivity).not.toHaveBeenCalled();
  });
}
