import type { ErrorCode } from "@penderie/core";
import type { Vision } from "@penderie/vision/types";
import type { Context } from "../context";
import type { Cut } from "../garments/jobs";
import type { SaveDraft } from "../media/files";
import type { Recipe } from "../tryons/recipe";

type Inputs = { tryOn: Recipe; fix: Recipe; refine: Recipe; sticker: Cut; analysis: null };

export type JobKind = keyof Inputs;

/** `recordId` is the garment or try-on that the job works on. */
export type NewJob<Kind extends JobKind = JobKind> = {
  kind: Kind;
  userId: string;
  recordId: string;
  input: Inputs[Kind];
};

export type Job<Kind extends JobKind = JobKind> = NewJob<Kind> & { id: number; deadline: string | null };

export type Failure = { code: ErrorCode; garmentId?: string };

export type JobHandler<Kind extends JobKind> = {
  /** Does the slow work and returns the step that records it. That step is skipped if the job was cancelled meanwhile. */
  run(context: Context, job: Job<Kind>, tools: { vision: Vision; saveDraft: SaveDraft }): Promise<() => void>;
  fail?(context: Context, job: Job<Kind>, failure: Failure): void;
};
