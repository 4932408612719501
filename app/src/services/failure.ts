import type { ErrorCode } from "@penderie/core";

export type FailureCode =
  | ErrorCode
  | "offline"
  | "deviceFull"
  | "exportFailed"
  | "purchaseCancelled"
  | "purchaseFailed"
  | "purchaseUnconfirmed"
  | "nothingToRestore";

/** Something that the user can be told about, as `errors.<code>`. */
export class Failure extends Error {
  constructor(readonly code: FailureCode) {
    super(code);
  }
}

export const codeOf = (error: unknown): FailureCode => (error instanceof Failure ? error.code : "internal");

const PASSING: FailureCode[] = [
  "offline",
  "unauthorised",
  "busy",
  "storageFull",
  "tooManyRequests",
  "tooManyUploads",
  "consentNeeded",
  "noAdditionsLeft",
];

/** Whether the same request may well succeed later. A photo that timed out may always do so, and would hold up the rest. */
export const isPassing = (code: FailureCode): boolean => PASSING.includes(code);

export type Outcome<T = void> = { ok: true; value: T } | { ok: false; code: FailureCode };
