import { ROUTES } from "@penderie/core";
import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import { createClient } from "../services/client";
import { createMediaCache } from "../services/mediaCache";
import { createRetiredTokens } from "../services/retiredTokens";
import { createTurns } from "../services/turns";
import { saveFailed } from "./actions";
import { createDeviceCache } from "./cache/deviceCache";
import { reducer } from "./reducer";
import { onlineChanged } from "./slices/session";
import { expireSession } from "./thunks/session";
import type { AppDispatch, Device, RootState, Services } from "./types";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const createStore = (device: Device): AppStore => {
  const api = createClient(ROUTES, {
    baseUrl: device.apiUrl,
    getToken: () => store.getState().session.token,
    onTokenRefused: () => store.dispatch(expireSession()),
    onReachable: (isReachable) => store.dispatch(onlineChanged(isReachable)),
  });
  const cache = createDeviceCache(device, () => store.dispatch(saveFailed("deviceFull")));
  const media = createMediaCache(api, device.files.media);
  const retiredTokens = createRetiredTokens(device.apiUrl, device.retiredTokenStore);
  const services: Services = { ...device, api, cache, media, retiredTokens, sendInTurn: createTurns() };

  const store: AppStore = configureStore({
    reducer,
    middleware: (getDefault) =>
      // The two checks walk the whole wardrobe on every action.
      getDefault({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }).concat(
        createListenerMiddleware({ extra: services }).middleware,
      ),
  });
  store.subscribe(() => {
    const state = store.getState();
    if (state.session.isRestored) void cache.save(state);
  });
  return store;
};
