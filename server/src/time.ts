import { LIMITS } from "@penderie/core";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** For any one piece of work on a picture. */
export const TIME_LIMIT = LIMITS.jobSeconds * SECOND;

export const fromNow = (milliseconds: number): string => new Date(Date.now() + milliseconds).toISOString();

export const ago = (milliseconds: number): string => fromNow(-milliseconds);

export const now = (): string => fromNow(0);

/** A device's stamp in UTC, held between 1970 and the present. */
export const clampStamp = (stamp: string): string =>
  new Date(Math.max(0, Math.min(Date.parse(stamp), Date.now()))).toISOString();
