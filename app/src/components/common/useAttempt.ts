import { useState } from "react";
import { useFailureToast } from "../../services/useFailureToast";
import { useAppDispatch, type AppThunk, type FailureCode, type Outcome } from "../../store";

/** Runs work that needs the server, and tells the user if it fails: in a toast, unless given another way. */
export const useAttempt = (onFailure?: (code: FailureCode) => void) => {
  const dispatch = useAppDispatch();
  const reportFailure = useFailureToast();
  const [isBusy, setIsBusy] = useState(false);

  const attempt = async <Value>(work: AppThunk<Promise<Outcome<Value>>>): Promise<Outcome<Value>> => {
    setIsBusy(true);
    const outcome = await dispatch(work);
    setIsBusy(false);
    if (!outcome.ok) (onFailure ?? reportFailure)(outcome.code);
    return outcome;
  };

  return { attempt, isBusy };
};
