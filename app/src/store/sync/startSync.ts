import { accountCleared } from "../actions";
import { photoFileName } from "../cache/outboxRow";
import { listen, type Listener } from "../listen";
import { selectIsOnline } from "../selectors/account";
import { selectLiveKeys, selectOfflineKeys } from "../selectors/media";
import { selectNextPhoto } from "../selectors/photos";
import { applyOwedPurchases } from "../thunks/purchases";
import { leaveIfDeleted } from "../thunks/session";
import type { AppThunk } from "../types";
import { readFeed } from "./feed";
import { keepTrying, onAnyDoubt, onNewSessionOrWaking, until, whileSignedIn } from "./jobs";
import { selectNextChanges, sendChanges } from "./sendChanges";
import { advancePhoto } from "./sendPhoto";

/** Under the half minute after which proxies close a silent request. */
const FEED_WAIT_SECONDS = 25;

const followFeed = async ({ dispatch, signal }: Listener) => {
  // The first read does not wait, so that it also tells at once whether the server is there.
  await dispatch(readFeed(0, signal));
  for (;;) await dispatch(readFeed(FEED_WAIT_SECONDS, signal));
};

const drainChanges = async (listener: Listener) => {
  for (;;) {
    await until(listener, (state) => selectIsOnline(state) && selectNextChanges(state).length > 0);
    await listener.dispatch(sendChanges());
  }
};

const drainPhotos = async (listener: Listener) => {
  for (;;) await listener.dispatch(advancePhoto(await until(listener, selectNextPhoto)));
};

const mirrorMedia = async (listener: Listener) => {
  await until(listener, (state) => state.synced.isFilled);
  for (;;) {
    const wanted = selectOfflineKeys(listener.getState());
    const live = selectLiveKeys(listener.getState());
    await listener.extra.media.prefetch(wanted, listener.signal);
    await until(listener, (state) => selectOfflineKeys(state) !== wanted);
    const stillLive = selectLiveKeys(listener.getState());
    await listener.extra.media.remove([...live].filter((key) => !stillLive.has(key)));
  }
};

/** With a session, its refusal prompts the question. */
const watchForDeletion = async ({ dispatch, getState }: Listener) => {
  if (!getState().session.token) await dispatch(leaveIfDeleted());
};

const removeSentFiles = listen(
  (action, state, before) => state.outbox.photos !== before.outbox.photos && !accountCleared.match(action),
  async (_, { getState, getOriginalState, extra }) => {
    const queued = new Set(getState().outbox.photos.map(({ id }) => id));
    const gone = getOriginalState().outbox.photos.filter(({ id }) => !queued.has(id));
    for (const photo of gone) await extra.files.queue.remove(photoFileName(photo));
  },
);

/** Keeps the device and the server in step, in jobs that never wait for each other. Returns the way to stop. */
export const startSync = (): AppThunk<() => void> => (dispatch) => {
  const stops = [
    whileSignedIn(followFeed, onAnyDoubt),
    whileSignedIn(drainChanges),
    whileSignedIn(drainPhotos),
    whileSignedIn(mirrorMedia),
    whileSignedIn(() => dispatch(applyOwedPurchases()), onNewSessionOrWaking),
    keepTrying(({ extra }) => extra.retiredTokens.revokeAll()),
    keepTrying(watchForDeletion, onNewSessionOrWaking),
    removeSentFiles,
  ].map((job) => dispatch(job));
  return () => stops.forEach((stop) => stop());
};
