import { addListener, type ListenerEffectAPI, type UnknownAction, type UnsubscribeListener } from "@reduxjs/toolkit";
import type { AppDispatch, AppThunk, RootState, Services } from "./types";

export type Listener = ListenerEffectAPI<RootState, AppDispatch, Services>;
export type Trigger = (action: UnknownAction, state: RootState, before: RootState) => boolean;

const addAppListener = addListener.withTypes<RootState, AppDispatch, Services>();

/** Runs an effect after each action that triggers it. Returns the function that ends this, and any run under way. */
export const listen =
  <Action extends UnknownAction>(
    predicate: ((action: unknown) => action is Action) | Trigger,
    effect: (action: Action, listener: Listener) => void | Promise<void>,
  ): AppThunk<() => void> =>
  (dispatch) => {
    const listener = addAppListener({ predicate, effect: (action, api) => effect(action as Action, api) });
    // The listener middleware answers this action with a function, which the dispatch type does not know.
    const unsubscribe = dispatch(listener) as unknown as UnsubscribeListener;
    return () => unsubscribe({ cancelActive: true });
  };
