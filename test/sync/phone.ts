import { setImmediate } from "node:timers/promises";
import { expect, onTestFinished } from "vitest";
import {
  createStore,
  openSession,
  restore,
  selectGarments,
  selectOutfits,
  selectUnsentCount,
  selectWearLogs,
  startSync,
  woken,
} from "../../app/src/store";
import { createMemoryDevice } from "../../app/test/memoryDevice";
import { Client } from "../../dev/server/client";
import { openLink } from "./flakyLink";

export const until = (read) => expect.poll(read, { timeout: 100_000, interval: 20 });

export const photo = (bytes) => ({ uri: `data:;base64,${bytes.toString("base64")}`, width: 0, height: 0 });

export const selectRecords = (state) => ({
  garments: selectGarments(state),
  outfits: selectOutfits(state),
  wearLogs: selectWearLogs(state),
});

/** The app's real store and sync on a device in memory. Without `isSyncing`, the test sends and reads by hand. */
export const newPhone = async (account, { isSyncing = true } = {}) => {
  const link = await openLink(account.url);
  const device = { ...createMemoryDevice(link.url), now: () => Date.now() + phone.clockError };
  let store;
  let stop;

  const phone = {
    device,
    clockError: 0,
    dispatch: (action) => store.dispatch(action),
    select: (selector) => selector(store.getState()),
    setLink: (state) => {
      link.set(state);
      store.dispatch(woken());
    },
    restart: async (options = { isSyncing }) => {
      stop?.();
      await setImmediate();
      store = createStore(device);
      stop = options.isSyncing ? store.dispatch(startSync()) : undefined;
      await store.dispatch(restore());
    },
    signIn: async ({ email }) => store.dispatch(openSession(await new Client(account.url).signIn(email))),
    hasSentAll: () => until(() => phone.select(selectUnsentCount)).toBe(0),
  };

  onTestFinished(() => {
    stop?.();
    link.close();
  });
  await phone.restart();
  await phone.signIn(account);
  return phone;
};
