/* global jest */
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// jest-expo has no native half for these parts of expo-notifications.
jest.mock("expo-notifications/build/DevicePushTokenAutoRegistration.fx", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
