import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { TokenStore } from "../types";

const KEY = "session-token";

export const tokenStore: TokenStore = {
  read: () => getItemAsync(KEY),
  // A session belongs to one device, and iOS may start the app before the phone is unlocked.
  write: (token) => setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clear: () => deleteItemAsync(KEY),
};
