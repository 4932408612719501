import { addNetworkStateListener, type NetworkState } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";
import { shallowEqual } from "react-redux";
import { onlineChanged, useAppDispatch, woken } from "../../store";

/** The system can say that the network is gone, but only an answer from the server says that it is back. */
export const useConnection = (): void => {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let last: NetworkState | undefined;
    const subscriptions = [
      addNetworkStateListener((network) => {
        // Android also reports each change in signal strength.
        if (shallowEqual(network, last)) return;
        last = network;
        if (!network.isConnected) dispatch(onlineChanged(false));
        dispatch(woken());
      }),
      AppState.addEventListener("change", (status) => status === "active" && dispatch(woken())),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [dispatch]);
};
