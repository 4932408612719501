import { useEffect, useState } from "react";
import { findQueuedPhoto, useAppDispatch } from "../store";

/** The local file of a photo that waits in the outbox. */
export const useQueuedPhotoUri = (id: string | undefined): string | undefined => {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ id: string; uri?: string }>();

  useEffect(() => {
    if (id) void dispatch(findQueuedPhoto(id)).then((uri) => setFound({ id, uri }));
  }, [dispatch, id]);

  return found?.id === id ? found?.uri : undefined;
};
