import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import type { PropsWithChildren } from "react";
import { Provider } from "react-redux";
import { UiProvider } from "./components/common/UiProvider";
import { AppNavigator } from "./navigation/AppNavigator";
import { PortsContext, type Ports } from "./ports";
import { shrink } from "./services/shrink";
import { createStore, restore, startSync } from "./store";

/** The whole app as one component. Its children are drawn over it, with access to its store. */
export const createApp = (ports: Ports) => {
  const store = createStore({ ...ports, storage: AsyncStorage, newId: randomUUID, now: Date.now, shrink });
  store.dispatch(startSync());
  void store.dispatch(restore());

  const Penderie = ({ children }: PropsWithChildren) => (
    <PortsContext value={ports}>
      <Provider store={store}>
        <UiProvider>
          <AppNavigator />
          {children}
        </UiProvider>
      </Provider>
    </PortsContext>
  );
  return Penderie;
};
