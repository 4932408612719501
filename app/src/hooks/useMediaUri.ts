import { useEffect, useState } from "react";
import { loadMedia, peekMedia, selectIsOnline, useAppDispatch, useAppSelector } from "../store";

const RETRY_MS = 5000;

/** The local file for a media key, or undefined until it is on the device. */
export const useMediaUri = (key: string | null | undefined): string | undefined => {
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{ key: string; uri: string }>();
  const uri = key ? (loaded?.key === key ? loaded.uri : dispatch(peekMedia(key))) : undefined;
  // Only a picture that is missing needs to hear about the connection.
  const canDownload = useAppSelector((state) => !uri && selectIsOnline(state));

  useEffect(() => {
    if (!key || uri) return;
    let isWanted = true;
    const load = async () => {
      const outcome = await dispatch(loadMedia(key));
      if (!isWanted) return;
      if (outcome.ok) setLoaded({ key, uri: outcome.value });
      else if (canDownload && outcome.code !== "notFound") setTimeout(() => isWanted && load(), RETRY_MS);
    };
    void load();
    return () => {
      isWanted = false;
    };
  }, [dispatch, key, uri, canDownload]);

  return uri;
};
