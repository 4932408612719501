import { EventEmitter } from "node:events";
import type { Database } from "../database/database";
import { ApiError } from "../http/apiError";
import { fromNow, now, SECOND, TIME_LIMIT } from "../time";
import type { Job, JobKind, NewJob } from "./job";

/** Lower lanes go first. Someone is watching a look being made, so its time limit runs from the request. */
const LANES = { looks: 0, stickers: 1, spareTime: 2 };

type Subject = "garment" | "tryOn";

const KINDS: Record<JobKind, { subject: Subject; lane: number; firstEstimate: number }> = {
  tryOn: { subject: "tryOn", lane: LANES.looks, firstEstimate: 2.5 * SECOND },
  fix: { subject: "tryOn", lane: LANES.looks, firstEstimate: 2.5 * SECOND },
  refine: { subject: "tryOn", lane: LANES.looks, firstEstimate: 6 * SECOND },
  sticker: { subject: "garment", lane: LANES.stickers, firstEstimate: 2 * SECOND },
  analysis: { subject: "garment", lane: LANES.spareTime, firstEstimate: SECOND },
};

/** The share of the time limit that may be promised; the rest absorbs a slow spell. */
const BOOKABLE_SHARE = 0.75;
/** How far one finished job moves the estimate for its kind. */
const LEARNING_RATE = 0.2;

export const isSpareTimeJob = ({ kind }: Job): boolean => KINDS[kind].lane === LANES.spareTime;

export class JobQueue extends EventEmitter<{ added: [] }> {
  readonly #estimates = new Map<JobKind, number>();

  constructor(
    private readonly db: Database,
    readonly concurrency: number,
  ) {
    super();
  }

  /** Makes this its record's one job. Throws "busy" rather than accept a look that would miss its time limit. */
  enqueue<Kind extends JobKind>(job: NewJob<Kind>): void {
    const { subject, lane } = KINDS[job.kind];
    const isLook = lane === LANES.looks;
    if (isLook && this.#looksBacklog() > TIME_LIMIT * BOOKABLE_SHARE) throw new ApiError("busy");
    const deadline = isLook ? fromNow(TIME_LIMIT) : null;
    this.dropFor(subject, job.recordId);
    this.db.put("jobs", { ...job, subject, lane, turn: this.#nextTurn(job.userId, lane), deadline });
    this.emit("added");
  }

  next(exceptIds: number[]): Job | undefined {
    return this.db.get(
      "SELECT * FROM jobs WHERE id NOT IN (SELECT value FROM json_each(?)) ORDER BY lane, turn, id LIMIT 1",
      exceptIds,
    );
  }

  has({ id }: Job): boolean {
    return this.db.get("SELECT 1 FROM jobs WHERE id = ?", id) !== undefined;
  }

  overdue(): Job[] {
    return this.db.all("SELECT * FROM jobs WHERE deadline <= ?", now());
  }

  ofUser(userId: string): Job[] {
    return this.db.all("SELECT * FROM jobs WHERE userId = ?", userId);
  }

  /** Records a job's outcome and removes it in one step, so it has only one. False if it was gone already. */
  settle(job: Job, record: () => void): boolean {
    return this.db.transaction(() => {
      const wasQueued = this.db.run("DELETE FROM jobs WHERE id = ?", job.id) > 0;
      if (wasQueued) record();
      return wasQueued;
    });
  }

  dropFor(subject: Subject, recordId: string): void {
    this.db.run("DELETE FROM jobs WHERE recordId = ? AND subject = ?", recordId, subject);
  }

  noteDuration(kind: JobKind, milliseconds: number): void {
    const estimate = this.#estimate(kind);
    this.#estimates.set(kind, estimate + LEARNING_RATE * (milliseconds - estimate));
  }

  #estimate(kind: JobKind): number {
    return this.#estimates.get(kind) ?? KINDS[kind].firstEstimate;
  }

  #looksBacklog(): number {
    const kinds = this.db.column<JobKind>("SELECT kind FROM jobs WHERE lane = ?", LANES.looks);
    return kinds.reduce((total, kind) => total + this.#estimate(kind), 0) / this.concurrency;
  }

  /** An account's first job joins the round being served, and each further one waits a round more. */
  #nextTurn(userId: string, lane: number): number {
    return this.db.count(
      `SELECT coalesce(
         (SELECT max(turn) + 1 FROM jobs WHERE userId = ? AND lane = ?),
         (SELECT min(turn) FROM jobs WHERE lane = ?),
         0)`,
      userId,
      lane,
      lane,
    );
  }
}
