import { Refusal } from "@penderie/vision/refusal";
import type { Context } from "../context";
import { ApiError, isServerFault, toApiError } from "../http/apiError";
import { withDrafts } from "../media/files";
import { fromNow, now, SECOND, TIME_LIMIT } from "../time";
import { failJob, handlerOf } from "./handlers";
import type { Job } from "./job";
import { isSpareTimeJob } from "./queue";

const TICK = SECOND / 4;
/** Photos of a batch arrive moments apart, so spare-time work waits for a real lull. */
const LULL = SECOND;

type Run = { deadline: string; abort: AbortController; finished: Promise<void> };

/** Works through the queue until `closing` aborts. A job that fails after that stays queued for the next start. */
export class JobRunner {
  readonly #runs = new Map<number, Run>();
  #quietSince = 0;

  constructor(
    private readonly context: Context,
    private readonly closing: AbortSignal,
  ) {
    const timer = setInterval(() => this.#tick(), TICK);
    closing.addEventListener("abort", () => clearInterval(timer));
    // A job is added inside a transaction, which must end first.
    context.jobs.on("added", () => setImmediate(() => this.#tick()));
  }

  async finished(): Promise<void> {
    await Promise.all([...this.#runs.values()].map((run) => run.finished));
  }

  #tick(): void {
    if (this.closing.aborted) return;
    try {
      this.#enforceDeadlines();
      this.#startJobs();
    } catch (error) {
      this.context.log.error(error);
    }
  }

  #enforceDeadlines(): void {
    for (const { deadline, abort } of this.#runs.values()) {
      if (deadline <= now()) abort.abort(new ApiError("timedOut"));
    }
    for (const job of this.context.jobs.overdue()) failJob(this.context, job, { code: "timedOut" });
  }

  #startJobs(): void {
    const { jobs, log } = this.context;
    while (this.#runs.size < jobs.concurrency) {
      const job = jobs.next([...this.#runs.keys()]);
      if (!job || (isSpareTimeJob(job) && !this.#hasSpareTime())) return;
      const abort = new AbortController();
      const finished = this.#perform(job, abort.signal)
        .finally(() => this.#runs.delete(job.id))
        // If not even the failure could be recorded, the job is still queued and waits for the next tick.
        .then(
          () => this.#tick(),
          (error) => log.error(error),
        );
      this.#runs.set(job.id, { deadline: job.deadline ?? fromNow(TIME_LIMIT), abort, finished });
    }
  }

  #hasSpareTime(): boolean {
    return this.#runs.size === 0 && performance.now() - this.#quietSince > LULL;
  }

  async #perform(job: Job, signal: AbortSignal): Promise<void> {
    const { context } = this;
    try {
      await withDrafts(context, job.userId, (saveDraft) =>
        context.vision.lend("jobs", signal, async (vision) => {
          // It may have been cancelled while it waited for a process.
          if (!context.jobs.has(job)) return;
          const start = performance.now();
          context.jobs.settle(job, await handlerOf(job).run(context, job, { vision, saveDraft }));
          context.jobs.noteDuration(job.kind, performance.now() - start);
        }),
      );
    } catch (error) {
      if (!this.closing.aborted) this.#fail(job, error);
    }
    if (!isSpareTimeJob(job)) this.#quietSince = performance.now();
  }

  #fail(job: Job, error: unknown): void {
    const { context } = this;
    const failure = toApiError(error);
    const garmentId = error instanceof Refusal ? error.pieceId : undefined;
    const wasWanted = failJob(context, job, { code: failure.code, garmentId });
    if (wasWanted && isServerFault(failure)) context.log.error({ err: error, job: job.kind });
  }
}
