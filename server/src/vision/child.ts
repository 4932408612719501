import { Refusal } from "@penderie/vision/refusal";
import type { VisionCall, VisionOutcome, VisionReport } from "./messages";

const THREADS = 2;

/** Without a models folder, this process only prepares photos. */
const load = async (modelsDir: string | undefined): Promise<object> => {
  if (!modelsDir) return import("@penderie/vision/image/preparePhoto");
  const { createVision } = await import("@penderie/vision");
  return createVision({ modelsDir, threads: THREADS });
};

const report = async (work: () => Promise<unknown>): Promise<void> => {
  const outcome = await work().then<VisionOutcome, VisionOutcome>(
    (result) => ({ result }),
    (error: Error) => (error instanceof Refusal ? { fault: error.fault, pieceId: error.pieceId } : { error }),
  );
  process.send?.({ ...outcome, memoryBytes: process.memoryUsage.rss() } satisfies VisionReport);
};

// A terminal or a service manager signals the whole group, but only the server knows when its children may go.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => undefined);
process.on("disconnect", () => process.exit());

await report(async () => {
  const vision = (await load(process.argv[2])) as Record<string, (input: unknown) => Promise<unknown>>;
  process.on("message", ({ method, input }: VisionCall) => void report(async () => vision[method](input)));
});
