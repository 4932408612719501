import { useAppDispatch } from "../store";
import { shareLook } from "../store/thunks/media";
import { useFailureToast } from "./useFailureToast";

/** Opens the system's share sheet for a look's picture. */
export const useShareMedia = (): ((key: string) => Promise<void>) => {
  const dispatch = useAppDispatch();
  const report = useFailureToast();
  return async (key) => {
    const outcome = await dispatch(shareLook(key));
    if (!outcome.ok) report(outcome.code);
  };
};
