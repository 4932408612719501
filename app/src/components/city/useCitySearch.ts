import type { City } from "@penderie/core";
import { useEffect, useState } from "react";
import { findCities, selectIsOnline, useAppDispatch, useAppSelector, type Outcome } from "../../store";

const TYPING_PAUSE_MS = 200;

/** The latest answer, which stays while more is typed. A search that failed offline is repeated on reconnecting. */
export const useCitySearch = (query: string): Outcome<City[]> | undefined => {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [answer, setAnswer] = useState<{ query: string; outcome: Outcome<City[]> }>();

  useEffect(() => {
    if (!query) return;
    let isLatest = true;
    const timer = setTimeout(async () => {
      const outcome = await dispatch(findCities(query));
      if (isLatest) setAnswer({ query, outcome });
    }, TYPING_PAUSE_MS);
    return () => {
      isLatest = false;
      clearTimeout(timer);
    };
  }, [dispatch, query, isOnline]);

  return answer && (query.startsWith(answer.query) || answer.query.startsWith(query)) ? answer.outcome : undefined;
};
