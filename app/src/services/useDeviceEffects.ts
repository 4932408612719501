import { useConnection } from "./deviceEffects/useConnection";
import { useIncoming, type RootNavigation } from "./deviceEffects/useIncoming";
import { useLiveActivity } from "./deviceEffects/useLiveActivity";
import { usePush } from "./deviceEffects/usePush";
import { useSaveFailures } from "./deviceEffects/useSaveFailures";
import { useTrialReminder } from "./deviceEffects/useTrialReminder";

/** Keeps the store and the operating system in step, whichever screen is showing. */
export const useDeviceEffects = (navigation: RootNavigation): void => {
  useConnection();
  useIncoming(navigation);
  useLiveActivity();
  usePush();
  useSaveFailures();
  useTrialReminder();
};
