import { photoFileName } from "../cache/outboxRow";
import type { AppThunk } from "../types";
import { attempt, type Attempt } from "./attempt";

export const peekMedia =
  (key: string): AppThunk<string | undefined> =>
  (_, __, { media }) =>
    media.peek(key);

export const loadMedia = (key: string): Attempt<string> => attempt((_, __, { media }) => media.load(key));

export const findQueuedPhoto =
  (id: string): AppThunk<Promise<string | undefined>> =>
  async (_, getState, { files }) => {
    const photo = getState().outbox.photos.find((queued) => queued.id === id);
    return photo && files.queue.find(photoFileName(photo));
  };

export const shareLook = (key: string): Attempt =>
  attempt(async (_, __, { media, sharing }) =>
    sharing.share({ uri: await media.load(key), name: "penderie-look.jpg", mimeType: "image/jpeg" }),
  );
