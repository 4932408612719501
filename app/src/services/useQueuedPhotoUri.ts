import { useEffect, useState } from "react";
import { useAppDispatch } from "../store";
import { findQueuedPhoto } from "../store/thunks/media";

/** The local file of a photo that waits in the outbox. */
export const useQueuedPhotoUri = (id: string | undefined): string | undefined => {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ id: string; uri?: string }>();

  useEffect(() => {
    if (id) void dispatch(findQueuedPhoto(id)).then((uri) => setFound({ id, uri }));
  }, [dispatch, id]);

  return found?.id === id ? found?.uri : undefined;
};
