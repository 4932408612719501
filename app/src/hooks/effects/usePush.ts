import { useEffect } from "react";
import { AppState } from "react-native";
import { useLocale } from "../../i18n/locale";
import { usePorts } from "../../ports";
import {
  followLocale,
  mayNotifyChanged,
  registerForPush,
  selectIsOnline,
  selectIsSignedIn,
  selectMayNotify,
  useAppDispatch,
  useAppSelector,
} from "../../store";

/** Tells the server where to push, and in which language. */
export const usePush = (): void => {
  const dispatch = useAppDispatch();
  const { notifications } = usePorts();
  const { tag } = useLocale();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const canRegister = useAppSelector((state) => selectMayNotify(state) && selectIsOnline(state));

  useEffect(() => {
    const check = async () => dispatch(mayNotifyChanged(await notifications.isPermitted()));
    void check();
    // The user may be coming back from the system's settings.
    const subscription = AppState.addEventListener("change", (status) => status === "active" && check());
    return () => subscription.remove();
  }, [dispatch, notifications]);

  useEffect(() => {
    if (isSignedIn && canRegister) void dispatch(registerForPush());
  }, [dispatch, isSignedIn, canRegister]);

  useEffect(() => {
    if (isSignedIn) dispatch(followLocale(tag));
  }, [dispatch, isSignedIn, tag]);
};
