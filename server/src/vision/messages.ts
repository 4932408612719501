import type { PictureFault } from "@penderie/core";

export type VisionCall = { method: string; input: unknown };

export type VisionOutcome = { result: unknown } | { fault: PictureFault; pieceId?: string } | { error: Error };

/** A child sends one when it has started, then one for each call. */
export type VisionReport = VisionOutcome & { memoryBytes: number };
