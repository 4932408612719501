import { randomUUID } from "node:crypto";

/** A folder that remembers where each file came from, and hands that back as its URI. */
const memoryFolder = () => {
  const sources = new Map<string, string>();
  return {
    sources,
    list: async () => [...sources.keys()],
    find: async (name: string) => sources.get(name),
    copyIn: async (name: string, uri: string) => void sources.set(name, uri),
    download: async (name: string, url: string) => sources.set(name, url).get(name) ?? url,
    remove: async (name: string) => void sources.delete(name),
  };
};

const memoryTokenStore = () => {
  let token: string | null = null;
  return {
    read: async () => token,
    write: async (written: string) => void (token = written),
    clear: async () => void (token = null),
  };
};

/** A phone without the phone. Give the same one to a second store to restart the app. */
export const createMemoryDevice = (apiUrl = "") => {
  const rows = new Map<string, string>();
  return {
    apiUrl,
    rows,
    storage: {
      multiGet: async (keys: string[]) => keys.map((key) => [key, rows.get(key) ?? null] as const),
      multiSet: async (written: [string, string][]) => written.forEach(([key, text]) => rows.set(key, text)),
    },
    tokenStore: memoryTokenStore(),
    retiredTokenStore: memoryTokenStore(),
    files: {
      queue: memoryFolder(),
      media: memoryFolder(),
      toFormPart: async (uri: string) => (await fetch(uri)).blob(),
      clearTemporary: async () => undefined,
    },
    newId: randomUUID,
    now: () => Date.now(),
    shrink: async ({ uri }: { uri: string }) => uri,
  };
};
