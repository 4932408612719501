import { setTimeout as sleep } from "node:timers/promises";
import { forgetOldCodes } from "./accounts/codes";
import { forgetIdleSessions } from "./accounts/sessions";
import type { Context } from "./context";
import { sweepAllMedia } from "./media/files";
import { runMorningJob } from "./morning/morningJob";
import { readPushReceipts } from "./push/notify";
import { settleDuePeriods } from "./quotas/periods";
import { HOUR, MINUTE, SECOND } from "./time";

type Chore = { run: (context: Context) => unknown; pause: number };

const CHORES: Chore[] = [
  { run: runMorningJob, pause: 5 * SECOND },
  { run: settleDuePeriods, pause: MINUTE },
  { run: sweepAllMedia, pause: MINUTE },
  { run: readPushReceipts, pause: 5 * MINUTE },
  { run: forgetOldCodes, pause: 5 * MINUTE },
  { run: forgetIdleSessions, pause: HOUR },
];

const repeat = async (context: Context, { run, pause }: Chore, signal: AbortSignal): Promise<void> => {
  while (!signal.aborted) {
    try {
      await run(context);
    } catch (error) {
      if (!signal.aborted) context.log.error({ err: error, chore: run.name });
    }
    await sleep(pause, undefined, { ref: false });
  }
};

/** Each chore finds its work in the database, so one that is cut short or missed is made up the next time. */
export const startChores = (context: Context, signal: AbortSignal): void => {
  for (const chore of CHORES) void repeat(context, chore, signal);
};
