import { act, renderHook } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Provider } from "react-redux";
import { aTrial, aTryOn, feed } from "../../../test/records";
import { startStore } from "../../../test/startStore";
import { i18n } from "../../i18n/i18n";
import { PortsContext } from "../../ports";
import { accountCleared, mayNotifyChanged, tokenChanged } from "../../store";
import { useLiveActivity } from "./useLiveActivity";
import { useTrialReminder } from "./useTrialReminder";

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
  return { lockScreen, happen };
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
