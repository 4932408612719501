import type { Context } from "../context";
import { DISCARDED } from "./files";

type Holder = `${"user" | "garment" | "tryOn"} ${string}`;

/** Says which files a record now uses. A file that thereby loses its last holder is discarded. */
export const attachMedia = ({ db }: Context, holder: Holder, keys: (string | null | undefined)[]): void => {
  const held = db.column<string>("SELECT key FROM attachments WHERE holder = ?", holder);
  for (const key of keys.filter((key) => key && !held.includes(key))) {
    db.put("attachments", { holder, key });
    db.run("UPDATE media SET expiresAt = NULL WHERE key = ?", key);
  }
  for (const key of held.filter((key) => !keys.includes(key))) {
    db.run("DELETE FROM attachments WHERE holder = ? AND key = ?", holder, key);
    db.run(
      "UPDATE media SET expiresAt = ? WHERE key = ? AND NOT EXISTS (SELECT 1 FROM attachments WHERE key = media.key)",
      DISCARDED,
      key,
    );
  }
};
