import { restored, woken } from "../actions";
import { listen, type Listener, type Trigger } from "../listen";
import { selectIsOnline } from "../selectors/account";
import type { RootState } from "../types";

type Job = (listener: Listener) => Promise<void>;

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 20_000;

const onNewSession: Trigger = (action, state, before) =>
  restored.match(action) || state.session.token !== before.session.token;

export const onNewSessionOrWaking: Trigger = (action, ...states) =>
  woken.match(action) || onNewSession(action, ...states);

/** When any request finds no server, the feed goes to look. The other jobs wait for it to say that the server is back. */
export const onAnyDoubt: Trigger = (action, state, before) =>
  onNewSessionOrWaking(action, state, before) || (selectIsOnline(before) && !selectIsOnline(state));

/** Runs a job from each trigger until the next, starting it again after a failure with a growing pause. */
export const keepTrying = (job: Job, restartOn = onNewSession) =>
  listen(restartOn, async (_, listener) => {
    listener.cancelActiveListeners();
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

export const whileSignedIn = (job: Job, restartOn?: Trigger) =>
  keepTrying(async (listener) => {
    if (listener.getState().session.token) await job(listener);
  }, restartOn);

/** Waits until the selector finds something, and throws when the session ends first. */
export const until = async <T>(listener: Listener, select: (state: RootState) => T | undefined | false): Promise<T> => {
  for (;;) {
    const found = select(listener.getState());
    if (found && !listener.signal.aborted) return found;
    await listener.condition((_, state) => Boolean(select(state)));
  }
};
