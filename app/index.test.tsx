import { fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import * as SecureStore from "expo-secure-store";
import { AppRegistry } from "react-native";
import { aUser, feed } from "./test/records";

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { scheme: "penderie", extra: { apiUrl: "https://server.test" } } },
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  ...jest.createMockFromModule("expo-notifications"),
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: async () => ({ granted: false }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.useFakeTimers();

const { page } = feed().payload;
const ANSWERS = {
  "/auth/methods": { email: true, phone: false },
  "/auth/session": { token: "secret", user: aUser() },
  "/me": page,
  "/sync": page,
};

const server = jest.fn(async ({ url, params }) => {
  if (params?.wait) await new Promise(() => undefined);
  return { status: ANSWERS[url] ? 200 : 204, data: ANSWERS[url] };
});

test("the release signs in at the configured server, and lists the plans without selling them", async () => {
  axios.defaults.adapter = server;
  const register = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("./index");
  const App = register.mock.lastCall[1]();
  render(<App />);

  fireEvent.changeText(await screen.findByLabelText("E-mail address"), " Ada@Example.com ");
  expect(screen.queryByLabelText("Dev panel")).toBeNull();
  fireEvent.press(screen.getByLabelText("Send me a code"));
  fireEvent.changeText(await screen.findByLabelText("Code"), "123 456");

  expect(await screen.findByText("Add your first piece")).toBeOnTheScreen();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session-token", "secret", expect.anything());
  expect(server).toHaveBeenLastCalledWith(
    expect.objectContaining({
      baseURL: "https://server.test",
      headers: expect.objectContaining({ Authorization: "Bearer secret" }),
    }),
  );

  fireEvent.press(screen.getByText("Settings"));
  fireEvent.press(await screen.findByLabelText("See plans"));
  expect(await screen.findByText("Purchases aren’t available in this version of the app.")).toBeOnTheScreen();
  expect(screen.getByText("60 try-ons · 50 additions a month")).toBeOnTheScreen();
});
