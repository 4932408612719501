import { act, renderHook } from "@testing-library/react-native";
import { addNetworkStateListener } from "expo-network";
import { I18nextProvider } from "react-i18next";
import Toast from "react-native-toast-message";
import { Provider } from "react-redux";
import { aTrial, aTryOn, feed } from "../../../test/records";
import { startStore } from "../../../test/startStore";
import { i18n } from "../../i18n/i18n";
import { PortsContext } from "../../ports";
import { accountCleared, listen, mayNotifyChanged, tokenChanged, woken } from "../../store";
import { useConnection } from "./useConnection";
import { useFinishedLooks } from "./useFinishedLooks";
import { useLiveActivity } from "./useLiveActivity";
import { useTrialReminder } from "./useTrialReminder";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

const mount = async (hook) => {
  const lockScreen = { reminderAt: undefined, activity: undefined };
  const ports = {
    notifications: {
      schedule: async (_, at) => (lockScreen.reminderAt = at),
      cancel: async () => (lockScreen.reminderAt = undefined),
    },
    liveActivity: {
      start: async ({ title }) => (lockScreen.activity = title),
      end: async () => (lockScreen.activity = undefined),
    },
  };
  const store = await startStore();
  const wrapper = ({ children }) => (
    <PortsContext value={ports}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </Provider>
    </PortsContext>
  );
  renderHook(hook, { wrapper });
  const happen = (...actions) => act(async () => actions.forEach(store.dispatch));
  await happen(tokenChanged("secret"), mayNotifyChanged(true), feed());
  return { store, lockScreen, happen };
};

test.each([
  ["a purchase", feed({ quota: { ...aTrial(), plan: "mini" } })],
  ["signing out or deleting the account", accountCleared()],
])("the trial reminder is due a day before the end, until %s", async (_, action) => {
  const { lockScreen, happen } = await mount(useTrialReminder);
  expect(Date.parse(aTrial().trialEndsAt) - lockScreen.reminderAt).toBe(24 * 60 * 60 * 1000);

  await happen(action);
  expect(lockScreen.reminderAt).toBeUndefined();
});

test.each(["done", "failed"])("the live activity lasts until the try-on is %s", async (status) => {
  const { lockScreen, happen } = await mount(useLiveActivity);
  const tryOn = aTryOn();
  await happen(feed({ tryOns: [tryOn] }));
  expect(lockScreen.activity).toBe("Your try-on");

  await happen(feed({ tryOns: [{ ...tryOn, status }] }));
  expect(lockScreen.activity).toBeUndefined();
});

test("a change of network wakes the sync, and a repeated report does not", async () => {
  const { store } = await mount(useConnection);
  const onWoken = jest.fn();
  store.dispatch(listen(woken.match, onWoken));
  const [report] = addNetworkStateListener.mock.lastCall;
  for (const type of ["WIFI", "WIFI", "WIFI", "CELLULAR"]) report({ type, isConnected: true });
  expect(onWoken).toHaveBeenCalledTimes(2);
});

test("a try-on's end is announced, unless it is on the screen", async () => {
  const [shown, done, failed] = [aTryOn(), aTryOn(), aTryOn()];
  const navigation = { getCurrentRoute: () => ({ params: { tryOnId: shown.id } }), navigate: jest.fn() };
  const { happen } = await mount(() => useFinishedLooks(navigation));
  const toasts = jest.spyOn(Toast, "show").mock.calls;

  await happen(feed({ tryOns: [shown, done, failed] }));
  await happen(feed({ tryOns: [shown, done].map((tryOn) => ({ ...tryOn, status: "done" })) }));
  await happen(feed({ tryOns: [{ ...failed, status: "failed" }] }));
  expect(toasts.map(([{ text1 }]) => text1)).toEqual(["Your look is ready", "Try-on failed"]);

  toasts[0][0].props.action.onPress();
  expect(navigation.navigate).toHaveBeenCalledWith("Look", { tryOnId: done.id });
});
