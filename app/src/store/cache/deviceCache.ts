import type { Files } from "../../ports/types";
import { createTurns } from "../../services/turns";
import type { Outbox } from "../slices/outbox";
import type { Synced } from "../slices/synced";
import { readOutbox, writeOutbox } from "./outboxRow";
import type { Storage } from "./rows";
import { readSynced, writeSynced } from "./syncedRows";

/** The slices that outlive the app. */
export type Cached = { synced: Synced; outbox: Outbox };

export type DeviceCache = {
  load(): Promise<Cached>;
  /** Writes what has changed. A write that fails is made up for by the next one. */
  save(state: Cached): Promise<void>;
};

/** `onFailure` is called when writes begin to fail, not for each one. */
export const createDeviceCache = (
  { storage, files }: { storage: Storage; files: Files },
  onFailure: () => void,
): DeviceCache => {
  const inTurn = createTurns();
  let stored: Cached;
  let latest: Cached;
  let isFailing = false;

  const writeLatest = async () => {
    const { outbox, synced } = latest;
    try {
      if (outbox !== stored.outbox) await writeOutbox(storage, outbox);
      stored = { ...stored, outbox };
      if (synced !== stored.synced) await writeSynced(storage, synced, stored.synced);
      stored = { outbox, synced };
      isFailing = false;
    } catch {
      if (!isFailing) onFailure();
      isFailing = true;
    }
  };

  return {
    load: async () => {
      const [synced, outbox] = await Promise.all([readSynced(storage), readOutbox(storage, files.queue)]);
      stored = { synced, outbox };
      return stored;
    },
    save: (state) => {
      latest = state;
      return inTurn(writeLatest);
    },
  };
};
