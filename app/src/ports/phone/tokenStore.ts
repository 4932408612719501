import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { TokenStore } from "../types";

export const createTokenStore = (key: string): TokenStore => ({
  // Android cannot decrypt a token that came from another phone's backup.
  read: () => getItemAsync(key).catch(() => null),
  // A session belongs to one device, and iOS may start the app before the phone is unlocked.
  write: (token) => setItemAsync(key, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clear: () => deleteItemAsync(key),
});
