/** The part of AsyncStorage that the cache uses. */
export type Storage = {
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(rows: [string, string][]): Promise<void>;
};

const parse = (text: string | null): unknown => {
  try {
    return JSON.parse(text ?? "");
  } catch {
    return undefined;
  }
};

/** A row that is missing or not JSON reads as undefined. */
export const readRows = async (storage: Storage, keys: string[]): Promise<unknown[]> => {
  const texts = new Map(await storage.multiGet(keys).catch(() => []));
  return keys.map((key) => parse(texts.get(key) ?? null));
};

export const writeRows = async (storage: Storage, rows: [key: string, value: unknown][]): Promise<void> => {
  if (rows.length > 0) await storage.multiSet(rows.map(([key, value]) => [key, JSON.stringify(value)]));
};
