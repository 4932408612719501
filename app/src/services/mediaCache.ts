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
    uris.set(key, uri);
    return uri;
  };

  const load = (key: string, signed?: Record<string, string>): Promise<string> => {
    const uri = loading.get(key) ?? findOrDownload(key, signed).finally(() => loading.delete(key));
    loading.set(key, uri);
    return uri;
  };

  return {
    /** The URI of a picture that was loaded before, so that it can be drawn without a flash. */
    peek: (key: string) => uris.get(key),
    load: (key: string) => load(key),

    /** Downloads, in the order given, those that are missing. */
    prefetch: async (keys: string[], signal: AbortSignal) => {
      const present = new Set(await folder.list());
      const missing = keys.filter((key) => !present.has(fileName(key)));
      for (const batch of chunks(missing, PREFETCH_PER_SIGNING)) {
        const signed = await sign(batch);
        for (const few of chunks(
          batch.filter((key) => key in signed),
          PREFETCH_AT_ONCE,
        )) {
          if (signal.aborted) return;
          await Promise.all(few.map((key) => load(key, signed)));
        }
      }
    },

    remove: async (keys: string[]) => {
      for (const key of keys) {
        uris.delete(key);
        await folder.remove(fileName(key));
      }
    },

    keepOnly: async (keys: Set<string>) => {
      await Promise.allSettled(loading.values());
      for (const key of uris.keys()) if (!keys.has(key)) uris.delete(key);
      const names = new Set([...keys].map(fileName));
      for (const name of await folder.list()) if (!names.has(name)) await folder.remove(name);
    },
  };
};

export type MediaCache = ReturnType<typeof createMediaCache>;
