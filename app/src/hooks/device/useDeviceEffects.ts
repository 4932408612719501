import { useConnection } from "./useConnection";
import { useIncoming, type RootNavigation } from "./useIncoming";
import { useLiveActivity } from "./useLiveActivity";
import { usePush } from "./usePush";
import { useSaveFailures } from "./useSaveFailures";
import { useTrialReminder } from "./useTrialReminder";

/** Keeps the store and the operating system in step, whichever screen is showing. */
export const useDeviceEffects = (navigation: RootNavigation): void => {
  useConnection();
  useIncoming(navigation);
  useLiveActivity();
  usePush();
  useSaveFailures();
  useTrialReminder();
};
