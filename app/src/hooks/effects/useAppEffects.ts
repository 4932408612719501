import type { RootNavigation } from "../../types/navigation";
import { useConnection } from "./useConnection";
import { useFinishedLooks } from "./useFinishedLooks";
import { useIncoming } from "./useIncoming";
import { useLiveActivity } from "./useLiveActivity";
import { usePush } from "./usePush";
import { useSaveFailures } from "./useSaveFailures";
import { useTrialReminder } from "./useTrialReminder";

/** What goes on whichever screen is showing. */
export const useAppEffects = (navigation: RootNavigation): void => {
  useConnection();
  useFinishedLooks(navigation);
  useIncoming(navigation);
  useLiveActivity();
  usePush();
  useSaveFailures();
  useTrialReminder();
};
