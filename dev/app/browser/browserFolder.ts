import type { Folder } from "@penderie/app/src/ports";
import { createStore, del, get, keys, set } from "idb-keyval";

export const fetchBlob = async (url: string, headers?: Record<string, string>): Promise<Blob> => {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download answered ${response.status}.`);
  return response.blob();
};

/** Files as blobs in IndexedDB. */
export const createBrowserFolder = (folderName: string): Folder => {
  const store = createStore(`penderie-${folderName}`, "files");
  const urls = new Map<string, string>();

  const urlOf = (name: string, blob: Blob) => {
    const url = urls.get(name) ?? URL.createObjectURL(blob);
    urls.set(name, url);
    return url;
  };

  const forgetUrl = (name: string) => {
    URL.revokeObjectURL(urls.get(name) ?? "");
    urls.delete(name);
  };

  const download: Folder["download"] = async (name, url, headers) => {
    const blob = await fetchBlob(url, headers);
    await set(name, blob, store);
    forgetUrl(name);
    return urlOf(name, blob);
  };

  return {
    list: () => keys<string>(store),
    find: async (name) => {
      const blob = await get<Blob>(name, store);
      return blob && urlOf(name, blob);
    },
    copyIn: async (name, uri) => void (await download(name, uri)),
    download,
    remove: (name) => {
      forgetUrl(name);
      return del(name, store);
    },
  };
};
