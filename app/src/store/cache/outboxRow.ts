import { z } from "zod";
import type { Folder } from "../../ports/types";
import { changeSchema, unsentPhotoSchema, type Outbox, type UnsentPhoto } from "../slices/outbox";
import { readRows, writeRows, type Storage } from "./rows";

const KEY = "outbox";

const rowSchema = z.object({ version: z.int().min(1), changes: z.array(z.unknown()), photos: z.array(z.unknown()) });
type Entries = Omit<z.infer<typeof rowSchema>, "version">;

/** The outbox exists nowhere else, so a change to its shape needs a step here. The first takes version 1 to 2. */
const MIGRATIONS: ((entries: Entries) => Entries)[] = [];

/** The name says enough to queue the photo again. iOS wants an extension, but reads the format from the content. */
export const photoFileName = ({ id, purpose }: Pick<UnsentPhoto, "id" | "purpose">): string => `${id}.${purpose}.jpg`;

const photoOfFile = (name: string) => {
  const [id, purpose] = name.split(".");
  return { id, purpose };
};

const readable = <T>(schema: z.ZodType<T>, entries: unknown[]): T[] =>
  entries.flatMap((entry) => schema.safeParse(entry).data ?? []);

/** A damaged entry costs only itself, and a photo whose entry is lost is queued again from its file. */
export const readOutbox = async (storage: Storage, queue: Folder, migrations = MIGRATIONS): Promise<Outbox> => {
  const [[row], fileNames] = await Promise.all([readRows(storage, [KEY]), queue.list()]);
  const { version, ...stored } = rowSchema.safeParse(row).data ?? { version: 1, changes: [], photos: [] };
  const entries = migrations.slice(version - 1).reduce((older, migrate) => migrate(older), stored);

  const photos = readable(unsentPhotoSchema, entries.photos);
  const listed = new Set(photos.map(photoFileName));
  const strays = readable(unsentPhotoSchema, fileNames.filter((name) => !listed.has(name)).map(photoOfFile));
  for (const photo of photos) if (photo.isDeleted) await queue.remove(photoFileName(photo));
  return {
    changes: readable(changeSchema, entries.changes).map((change) => ({ ...change, isUndoable: false })),
    // Strays go first, so that an older body photo cannot replace the listed one.
    photos: [...strays, ...photos.filter(({ isDeleted }) => !isDeleted)],
  };
};

export const writeOutbox = (storage: Storage, outbox: Outbox): Promise<void> =>
  writeRows(storage, [[KEY, { version: MIGRATIONS.length + 1, ...outbox }]]);
