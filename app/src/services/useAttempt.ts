import { useState } from "react";
import { useAppDispatch, type Outcome } from "../store";
import type { Attempt } from "../store/thunks/attempt";

/** Dispatches an attempt, and tells whether it is still running. */
export const useAttempt = () => {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);

  const run = <T>(attempt: Attempt<T>): Promise<Outcome<T>> => {
    setIsBusy(true);
    return dispatch(attempt).finally(() => setIsBusy(false));
  };

  return [run, isBusy] as const;
};
