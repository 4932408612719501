import type { Context } from "../context";
import { analysisJob, stickerJob } from "../garments/jobs";
import { fixJob, refineJob, tryOnJob } from "../tryons/jobs";
import type { Failure, Job, JobHandler, JobKind } from "./job";

const HANDLERS: { [Kind in JobKind]: JobHandler<Kind> } = {
  tryOn: tryOnJob,
  fix: fixJob,
  refine: refineJob,
  sticker: stickerJob,
  analysis: analysisJob,
};

export const handlerOf = <Kind extends JobKind>(job: Job<Kind>): JobHandler<Kind> => HANDLERS[job.kind];

export const failJob = (context: Context, job: Job, failure: Failure): boolean =>
  context.jobs.settle(job, () => handlerOf(job).fail?.(context, job, failure));
