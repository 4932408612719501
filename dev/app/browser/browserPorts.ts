import type { Message, Ports, TokenStore } from "@penderie/app/src/ports";
import { createChannel } from "../channel";
import { createBrowserFolder, fetchBlob } from "./browserFolder";

const createTokenStore = (key: string): TokenStore => ({
  read: async () => localStorage.getItem(key),
  write: async (token) => localStorage.setItem(key, token),
  clear: async () => localStorage.removeItem(key),
});

/** A browser has no lock screen, so the panel shows what a phone would. */
export const reminders = createChannel<Record<string, Message & { at: Date; data: unknown }>>();
export const liveActivities = createChannel<Message | undefined>();

export const browserPorts: Omit<Ports, "apiUrl"> = {
  tokenStore: createTokenStore("session-token"),
  retiredTokenStore: createTokenStore("retired-tokens"),
  files: {
    queue: createBrowserFolder("queue"),
    media: createBrowserFolder("media"),
    toFormPart: fetchBlob,
    clearTemporary: async () => undefined,
  },
  notifications: {
    requestPermission: async () => true,
    isPermitted: async () => true,
    getPushToken: () => Promise.reject(new Error("A browser has no push token.")),
    schedule: async (id, at, message, data) =>
      reminders.send({ ...reminders.latest(), [id]: { ...message, at, data } }),
    cancel: async (id) => {
      const { [id]: _cancelled, ...rest } = reminders.latest() ?? {};
      reminders.send(rest);
    },
    onTap: () => () => undefined,
  },
  liveActivity: {
    start: async (message) => liveActivities.send(message),
    end: async () => liveActivities.send(undefined),
  },
  sharing: {
    share: async ({ uri, name }) => Object.assign(document.createElement("a"), { href: uri, download: name }).click(),
  },
  useShareIn: () => undefined,
};
