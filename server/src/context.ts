import { createHmac } from "node:crypto";
import type { WarmableVision } from "@penderie/vision/createVision";
import type { Vision } from "@penderie/vision/types";
import type { FastifyBaseLogger } from "fastify";
import { Database } from "./database/database";
import { migrate } from "./database/migrate";
import { type DataFolder, dataFolder } from "./dataFolder";
import { JobQueue } from "./jobs/queue";
import type { Ports } from "./ports";
import type { ServerSettings } from "./settings";
import { News } from "./sync/news";
import { VisionPool } from "./vision/pool";

/** What every feature works with. */
export type Context = {
  db: Database;
  folder: DataFolder;
  ports: Ports;
  log: FastifyBaseLogger;
  /** A hash keyed with this installation's secret. */
  sign: (text: string) => string;
  news: News;
  jobs: JobQueue;
  vision: VisionPool<WarmableVision>;
  /** A process without models, so that an upload never waits behind a render. */
  intake: VisionPool<Pick<Vision, "preparePhoto">>;
};

export const createContext = (ports: Ports, settings: ServerSettings, log: FastifyBaseLogger): Context => {
  const folder = dataFolder(settings.DATA_DIR);
  const db = new Database(folder.database);
  migrate(db);
  const [secret] = db.column<Buffer>("SELECT secret FROM installation");
  return {
    db,
    folder,
    ports,
    log,
    sign: (text) => createHmac("sha256", secret).update(text).digest("hex"),
    news: new News(),
    jobs: new JobQueue(db, settings.VISION_PROCESSES),
    vision: new VisionPool({ modelsDir: settings.MODELS_DIR, size: settings.VISION_PROCESSES, maxWaiting: 40 }),
    intake: new VisionPool({ size: 1, maxWaiting: 150 }),
  };
};
