import { useEffect } from "react";
import { listen, saveFailed, useAppDispatch } from "../../store";
import { useFailureToast } from "../useFailureToast";

/** Saving happens behind the screens, so none of them is there to hear that it failed. */
export const useSaveFailures = (): void => {
  const dispatch = useAppDispatch();
  const report = useFailureToast();

  useEffect(() => dispatch(listen(saveFailed.match, ({ payload }) => report(payload))), [dispatch, report]);
};
