import AsyncStorage from "@react-native-async-storage/async-storage";
import { startActivity, stopActivity } from "expo-live-activity";
import {
  AndroidImportance,
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";
import { colours } from "../../styles/tokens";
import type { LiveActivity } from "../types";

const NAME = "try-on-progress";

const LOOK = {
  backgroundColor: colours.page,
  titleColor: colours.text,
  subtitleColor: colours.textSecondary,
  progressViewTint: colours.accent,
  progressViewLabelColor: colours.textSecondary,
};

/** An activity outlives the app, so its id is stored. */
const iosActivity: LiveActivity = {
  start: async ({ title, body }, endsAt) => {
    try {
      const id = startActivity({ title, subtitle: body, progressBar: { date: endsAt.getTime() } }, LOOK);
      if (id) await AsyncStorage.setItem(NAME, id);
    } catch {
      // The user has turned Live Activities off.
    }
  },
  end: async () => {
    const id = await AsyncStorage.getItem(NAME);
    if (!id) return;
    await AsyncStorage.removeItem(NAME);
    try {
      stopActivity(id, { title: "" });
    } catch {
      // The user or the system has dismissed it already.
    }
  },
};

const androidOngoingNotification: LiveActivity = {
  start: async (message) => {
    await setNotificationChannelAsync(NAME, { name: message.title, importance: AndroidImportance.LOW });
    await scheduleNotificationAsync({
      identifier: NAME,
      content: { ...message, sticky: true },
      trigger: { channelId: NAME },
    });
  },
  end: () => dismissNotificationAsync(NAME),
};

export const liveActivity = Platform.OS === "ios" ? iosActivity : androidOngoingNotification;
