import { useState } from "react";
import { useAppDispatch, type Attempt, type FailureCode, type Outcome } from "../store";
import { useFailureToast } from "./useFailureToast";

/** Runs work that needs the server, and tells the user if it fails: in a toast, unless given another way. */
export const useAttempt = (onFailure?: (code: FailureCode) => void) => {
  const dispatch = useAppDispatch();
  const reportFailure = useFailureToast();
  const [isBusy, setIsBusy] = useState(false);

  const attempt = async <Value>(work: Attempt<Value>): Promise<Outcome<Value>> => {
    setIsBusy(true);
    const outcome = await dispatch(work);
    setIsBusy(false);
    if (!outcome.ok) (onFailure ?? reportFailure)(outcome.code);
    return outcome;
  };

  return { attempt, isBusy };
};
