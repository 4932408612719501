import { useEffect } from "react";
import { useAppDispatch } from "../../store";
import { saveFailed } from "../../store/actions";
import { listen } from "../../store/listen";
import { useFailureToast } from "../useFailureToast";

/** Saving happens behind the screens, so none of them is there to hear that it failed. */
export const useSaveFailures = (): void => {
  const dispatch = useAppDispatch();
  const report = useFailureToast();

  useEffect(() => dispatch(listen(saveFailed.match, ({ payload }) => report(payload))), [dispatch, report]);
};
