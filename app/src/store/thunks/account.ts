import { ROUTES, type UserChanges } from "@penderie/core";
import { bearer } from "../../services/client";
import { Failure } from "../../services/failure";
import { selectUser } from "../selectors/account";
import { mayNotifyChanged } from "../slices/session";
import { sendChanges } from "../sync/sendChanges";
import type { AppThunk } from "../types";
import { attempt, type Attempt } from "./attempt";
import { queueEdit } from "./queue";

const EXPORT_NAME = "penderie.zip";

export const changeUser =
  (changes: UserChanges): AppThunk =>
  (dispatch, getState) => {
    const { user } = getState().synced;
    if (user) dispatch(queueEdit({ table: "user", fields: { ...changes, id: user.id } }));
  };

export const followLocale =
  (locale: string): AppThunk =>
  (dispatch, getState) => {
    if (selectUser(getState())?.locale !== locale) dispatch(changeUser({ locale }));
  };

export const askToNotify =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { notifications }) =>
    dispatch(mayNotifyChanged(await notifications.requestPermission())).payload;

export const registerForPush = (): Attempt =>
  attempt(async (_, __, { api, notifications }) =>
    api.setPushToken({ body: { token: await notifications.getPushToken() } }),
  );

/** The file stays until the next start, because Android reads a shared file after its share sheet has closed. */
export const exportData = (): Attempt =>
  attempt(async (dispatch, getState, { apiUrl, files, sharing }) => {
    await dispatch(sendChanges());
    const uri = await files.media
      .download(EXPORT_NAME, apiUrl + ROUTES.exportAccount.url, bearer(getState().session.token))
      .catch(() => Promise.reject(new Failure("exportFailed")));
    await sharing.share({ uri, name: EXPORT_NAME, mimeType: "application/zip" });
  });
