import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";
import { onlineChanged, useAppDispatch, woken } from "../../store";

/** The system can say that the network is gone, but only an answer from the server says that it is back. */
export const useConnection = (): void => {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const subscriptions = [
      addNetworkStateListener(({ isConnected }) => {
        if (!isConnected) dispatch(onlineChanged(false));
        dispatch(woken());
      }),
      AppState.addEventListener("change", (status) => status === "active" && dispatch(woken())),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [dispatch]);
};
