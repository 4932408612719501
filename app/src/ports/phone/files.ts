import { Directory, File, Paths } from "expo-file-system";
import type { Files, Folder } from "../types";

/** What the picker, the manipulator and share-in leave at the top of the cache and of the iOS app group. */
const LEFTOVER = /^Image(Picker|Manipulator)$|^(?!ExponentAsset).*\.(jpe?g|png|webp|hei[cf]|avif)$/i;

const discard = (entry: File | Directory) => {
  if (entry.exists) entry.delete();
};

const createFolder = (directory: Directory): Folder => {
  const fileAt = (name: string) => new File(directory, name);
  /** The system may have emptied the cache since the last write. */
  const writableAt = (name: string) => {
    directory.create({ idempotent: true, intermediates: true });
    return fileAt(name);
  };

  return {
    list: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    find: async (name) => {
      const { exists, uri } = fileAt(name);
      return exists ? uri : undefined;
    },
    copyIn: async (name, uri) => new File(uri).copy(writableAt(name)),
    download: async (name, url, headers) => {
      // Android writes straight to the target, so a broken download would pass for a picture.
      const whole = await File.downloadFileAsync(url, writableAt(`${name}.part`), { headers, idempotent: true });
      await whole.move(fileAt(name), { overwrite: true });
      return fileAt(name).uri;
    },
    remove: async (name) => discard(fileAt(name)),
  };
};

export const files: Files = {
  queue: createFolder(new Directory(Paths.document, "queue")),
  // The cache directory stays out of backups.
  media: createFolder(new Directory(Paths.cache, "media")),
  // React Native's FormData streams a file from its URI. The server reads the format from the content.
  toFormPart: async (uri) =>
    ({ uri, name: "photo", type: "application/octet-stream", size: new File(uri).size }) as unknown as Blob,
  clearTemporary: async () =>
    [Paths.cache, ...Object.values(Paths.appleSharedContainers)]
      .flatMap((directory) => directory.list())
      .filter(({ name }) => LEFTOVER.test(name))
      .forEach(discard),
};
