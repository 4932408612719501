import { LIMITS } from "@penderie/core";
import type { Folder } from "../ports/types";
import type { Api } from "./client";
import { Failure } from "./failure";

/** Few enough that pictures on screen do not wait behind them. */
const PREFETCH_AT_ONCE = 3;
const PREFETCH_PER_SIGNING = 60;

const fileName = (key: string) => key.replace(/[^\w.-]/g, "_");

const chunks = <T>(items: T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** The server's pictures as local files. A key always names the same picture, so a copy is never stale. */
export const createMediaCache = (api: Api, folder: Folder) => {
  const uris = new Map<string, string>();
  const loading = new Map<string, Promise<string>>();
  let signing: { keys: string[]; urls: Promise<Record<string, string>> } | undefined;
  let names: Promise<Set<string>> | undefined;

  /** Listing thousands of files is too slow to repeat after every change. */
  const listNames = () => (names ??= folder.list().then((listed) => new Set(listed)));

  const removeFiles = async (unwanted: string[]) => {
    for (const name of unwanted) {
      uris.delete(name);
      (await listNames()).delete(name);
      await folder.remove(name);
    }
  };

  const sign = async (keys: string[]) => (await api.signUrls({ body: { keys } })).urls;

  /** A screenful of tiles asks in one tick, and shares one request. */
  const signTogether = (key: string) => {
    if (!signing || signing.keys.length === LIMITS.recordsPerSync) {
      const keys: string[] = [];
      const urls = new Promise((resolve) => setTimeout(resolve)).then(() => {
        signing = undefined;
        return sign(keys);
      });
      signing = { keys, urls };
    }
    signing.keys.push(key);
    return signing.urls;
  };

  const download = (key: string, urls: Record<string, string>) => {
    if (!(key in urls)) throw new Failure("notFound");
    return folder.download(fileName(key), urls[key]).catch(() => Promise.reject(new Failure("offline")));
  };

  const findOrDownload = async (key: string, signed?: Record<string, string>) => {
    const uri = (await folder.find(fileName(key))) ?? (await download(key, signed ?? (await signTogether(key))));
    uris.set(fileName(key), uri);
    (await listNames()).add(fileName(key));
    return uri;
  };

  const load = (key: string, signed?: Record<string, string>): Promise<string> => {
    const uri = loading.get(key) ?? findOrDownload(key, signed).finally(() => loading.delete(key));
    loading.set(key, uri);
    return uri;
  };

  return {
    /** The URI of a picture that was loaded before, so that it can be drawn without a flash. */
    peek: (key: string) => uris.get(fileName(key)),
    load: (key: string) => load(key),

    /** Downloads those that are missing, in the order given. Rejects at the end if any of them failed. */
    prefetch: async (keys: string[], signal: AbortSignal) => {
      const present = await listNames();
      const failures: unknown[] = [];
      const missing = keys.filter((key) => !present.has(fileName(key)));
      for (const batch of chunks(missing, PREFETCH_PER_SIGNING)) {
        const signed = await sign(batch);
        const available = batch.filter((key) => key in signed);
        for (const few of chunks(available, PREFETCH_AT_ONCE)) {
          if (signal.aborted) return;
          await Promise.all(few.map((key) => load(key, signed).catch((error) => failures.push(error))));
        }
      }
      if (failures.length > 0) throw failures[0];
    },

    remove: (keys: string[]) => removeFiles(keys.map(fileName)),

    keepOnly: async (keys: Set<string>) => {
      await Promise.allSettled(loading.values());
      const kept = new Set([...keys].map(fileName));
      names = undefined;
      await removeFiles([...(await listNames())].filter((name) => !kept.has(name)));
    },
  };
};

export type MediaCache = ReturnType<typeof createMediaCache>;
