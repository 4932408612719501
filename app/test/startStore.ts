import { setImmediate } from "node:timers/promises";
import { createStore } from "../src/store/createStore";
import { restore } from "../src/store/thunks/session";
import { createMemoryDevice } from "./memoryDevice";

/** Starts the app's store without its sync, after letting any earlier one finish writing. */
export const startStore = async (device = createMemoryDevice()) => {
  await setImmediate();
  const store = createStore(device);
  await store.dispatch(restore());
  return store;
};
