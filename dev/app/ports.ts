import type { Photo, Ports } from "@penderie/app/src/ports";
import { createClient } from "@penderie/app/src/services/client";
import { useEffect } from "react";
import { DEV_ROUTES } from "../server/devRoutes";
import { browserPorts } from "./browser/browserPorts";
import { createChannel } from "./channel";
import { createLocalBilling } from "./localBilling";
import { apiUrl, isBrowser } from "./settings";

// eslint-disable-next-line @typescript-eslint/no-require-imports -- a browser cannot even load the phone's adapters.
const loadPhonePorts = (): Omit<Ports, "apiUrl"> => require("@penderie/app/src/ports/phone").phonePorts;
const platformPorts = isBrowser ? browserPorts : loadPhonePorts();

/** Lets the panel stand in for another app's share sheet and for a tap on a notification. */
export const sharedImages = createChannel<Photo>();
export const notificationTaps = createChannel<unknown>();

/** The dev server's own routes, as whoever is signed in. */
export const connectToDevServer = async () => {
  const token = await platformPorts.tokenStore.read();
  return createClient(DEV_ROUTES, { baseUrl: apiUrl, getToken: () => token });
};

const { notifications, useShareIn: usePlatformShareIn } = platformPorts;

export const devPorts: Ports = {
  ...platformPorts,
  apiUrl,
  billing: createLocalBilling(connectToDevServer),
  notifications: {
    ...notifications,
    // The dev server records pushes instead of sending them, so no real token is needed.
    getPushToken: async () => "ExponentPushToken[development]",
    onTap: (listener) => {
      const stops = [notifications.onTap(listener), notificationTaps.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
  },
  useShareIn: (onShared) => {
    usePlatformShareIn(onShared);
    useEffect(() => sharedImages.subscribe(onShared), [onShared]);
  },
};
