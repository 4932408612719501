import { codeOf, Failure, type FailureCode, type Outcome } from "../../services/failure";
import { woken } from "../actions";
import { selectHasConsent, selectIsOnline } from "../selectors/account";
import { openSheet, type AccountSheet } from "../slices/sheet";
import { sendChanges } from "../sync/sendChanges";
import type { AppThunk } from "../types";

export type Attempt<T = void> = AppThunk<Promise<Outcome<T>>>;

/** Failures that the user can put right on a sheet. */
export const SHEET_FOR: Partial<Record<FailureCode, AccountSheet>> = {
  consentNeeded: { name: "consent" },
  noTryOnsLeft: { name: "offer", reason: "tryOns" },
  noAdditionsLeft: { name: "offer", reason: "additions" },
};

/** Turns work that may throw into an outcome for a screen to show. */
export const attempt =
  <T>(work: AppThunk<Promise<T>>): Attempt<T> =>
  async (dispatch) => {
    try {
      return { ok: true, value: await dispatch(work) };
    } catch (error) {
      const code = codeOf(error);
      const sheet = SHEET_FOR[code];
      if (sheet) dispatch(openSheet(sheet));
      return { ok: false, code };
    }
  };

/** For work on photos, which needs consent, a connection, and a server that knows the latest edits. */
export const attemptOnPhotos = <T>(work: AppThunk<Promise<T>>): Attempt<T> =>
  attempt(async (dispatch, getState) => {
    if (!selectHasConsent(getState())) throw new Failure("consentNeeded");
    if (!selectIsOnline(getState())) {
      dispatch(woken());
      throw new Failure("offline");
    }
    await dispatch(sendChanges());
    return dispatch(work);
  });
