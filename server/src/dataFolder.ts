import { join } from "node:path";

export const dataFolder = (root: string) => ({
  database: join(root, "penderie.sqlite"),
  /** Apart from the rest, so that an import never holds up the server. */
  forecasts: join(root, "forecasts.sqlite"),
  media: join(root, "media"),
  /** Uploads on their way in. */
  incoming: join(root, "incoming"),
  mediaOf: (userId: string) => join(root, "media", userId),
  mediaFile: ({ userId, key }: { userId: string; key: string }) => join(root, "media", userId, key),
});

export type DataFolder = ReturnType<typeof dataFolder>;
