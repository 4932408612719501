import { accountCleared, woken } from "../actions";
import { photoFileName } from "../cache/outboxRow";
import { listen, type Listener, type Trigger } from "../listen";
import { selectIsOnline } from "../selectors/account";
import { selectLiveKeys, selectOfflineKeys } from "../selectors/media";
import { selectNextPhoto } from "../selectors/photos";
import { applyOwedPurchases } from "../thunks/purchases";
import type { AppThunk, RootState } from "../types";
import { readFeed } from "./feed";
import { selectNextChanges, sendChanges } from "./sendChanges";
import { advancePhoto } from "./sendPhoto";

/** Under the half minute after which proxies close a silent request. */
const FEED_WAIT_SECONDS = 25;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 20_000;

const onNewSession: Trigger = (_, state, before) => state.session.token !== before.session.token;
const onNewSessionOrWaking: Trigger = (action, ...states) => woken.match(action) || onNewSession(action, ...states);
/** When any request finds no server, the feed goes to look. The other jobs wait for it to say that the server is back. */
const onAnyDoubt: Trigger = (action, state, before) =>
  onNewSessionOrWaking(action, state, before) || (selectIsOnline(before) && !selectIsOnline(state));

/** Runs a job for as long as the session lasts, starting it again after a failure with a growing pause. */
const whileSignedIn = (job: (listener: Listener) => Promise<void>, restartOn = onNewSession) =>
  listen(restartOn, async (_, listener) => {
    listener.cancelActiveListeners();
    if (!listener.getState().session.token) return;
    for (let pause = FIRST_RETRY_MS; ; pause = Math.min(pause * 2, LONGEST_RETRY_MS)) {
      const startedAt = Date.now();
      try {
        return await job(listener);
      } catch {
        if (Date.now() - startedAt > LONGEST_RETRY_MS) pause = FIRST_RETRY_MS;
        await listener.condition(woken.match, pause);
      }
    }
  });

/** Waits until the selector finds something, and throws when the session ends first. */
const until = async <T>(listener: Listener, select: (state: RootState) => T | undefined | false): Promise<T> => {
  for (;;) {
    const found = select(listener.getState());
    if (found && !listener.signal.aborted) return found;
    await listener.condition((_, state) => Boolean(select(state)));
  }
};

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
    removeSentFiles,
  ].map((job) => dispatch(job));
  return () => stops.forEach((stop) => stop());
};
