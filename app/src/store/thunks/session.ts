import type { Address, User } from "@penderie/core";
import { accountCleared, restored } from "../actions";
import { selectLiveKeys } from "../selectors/media";
import { tokenChanged } from "../slices/session";
import { accountReceived } from "../slices/synced";
import type { AppThunk } from "../types";
import { askToNotify } from "./account";
import { attempt, type Attempt } from "./attempt";

type Whereabouts = Partial<Pick<User, "locale" | "timeZone">>;

/** The sign-in screen waits for this answer. */
const DELETION_CHECK_TIMEOUT_MS = 5000;

export const restore =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { cache, media, tokenStore }) => {
    const [cached, token] = await Promise.all([cache.load(), tokenStore.read()]);
    dispatch(restored({ ...cached, token }));
    if (cached.synced.isFilled) await media.keepOnly(selectLiveKeys(getState()));
  };

const clearDevice =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { cache, files, media, tokenStore }) => {
    await tokenStore.clear();
    dispatch(accountCleared());
    await cache.save(getState());
    for (const name of await files.queue.list()) await files.queue.remove(name);
    await media.keepOnly(new Set());
  };

/** Not on signing in, when an image that was shared into the app may be among the temporary files. */
const leaveDevice =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { files }) => {
    await dispatch(clearDevice());
    await files.clearTemporary();
  };

/** Covers a deletion made on another device, and one made here whose answer was lost. */
export const leaveIfDeleted =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const id = getState().synced.user?.id;
    if (!id) return;
    const { isDeleted } = await api.checkDeletion({ params: { id }, timeout: DELETION_CHECK_TIMEOUT_MS });
    if (isDeleted && getState().synced.user?.id === id) await dispatch(leaveDevice());
  };

/** Keeps the cache and the outbox for when the same person signs in again. */
export const expireSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { tokenStore }) => {
    const { token } = getState().session;
    await dispatch(attempt(leaveIfDeleted()));
    if (getState().session.token !== token) return;
    dispatch(tokenChanged(null));
    await tokenStore.clear();
  };

export const fetchSignInMethods = (): Attempt<{ email: boolean; phone: boolean }> =>
  attempt((_, __, { api }) => api.signInMethods());

export const requestCode = (body: Address & Whereabouts): Attempt =>
  attempt((_, __, { api }) => api.requestCode({ body }));

/** One account never sees what another left on the device. */
export const openSession =
  ({ token, user }: { token: string; user: User }): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api, tokenStore }) => {
    if (getState().synced.user?.id !== user.id) await dispatch(clearDevice());
    await tokenStore.write(token);
    dispatch(tokenChanged(token));
    dispatch(accountReceived(await api.getAccount()));
  };

export const signIn = (body: Address & Whereabouts & { code: string }): Attempt =>
  attempt(async (dispatch, _, { api }) => {
    const session = await api.signIn({ body });
    await dispatch(openSession(session));
    // A returning user skips the step that asks.
    if (session.user.onboarded) await dispatch(askToNotify());
  });

export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { retiredTokens }) => {
    const { token } = getState().session;
    // A device too full to keep the token must still sign out.
    if (token) await retiredTokens.add(token).catch(() => undefined);
    await dispatch(leaveDevice());
  };

export const deleteEverything = (): Attempt =>
  attempt(async (dispatch, _, { api }) => {
    await api.deleteAccount();
    await dispatch(leaveDevice());
  });
