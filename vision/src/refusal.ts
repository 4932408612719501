import type { PictureFault } from "@penderie/core";

/** The picture is at fault, not the code: the user is told why, and trying again unchanged will not help. */
export class Refusal extends Error {
  constructor(
    readonly fault: PictureFault,
    readonly pieceId?: string,
  ) {
    super(fault);
  }
}
