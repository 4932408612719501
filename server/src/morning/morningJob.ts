import { setImmediate } from "node:timers/promises";
import { localDay } from "@penderie/core";
import { getUser, type UserRow } from "../accounts/users";
import type { Context } from "../context";
import { type Notice, notify } from "../push/notify";
import { HOUR, now } from "../time";
import { type Greeting, noticeOf, prepareGreeting } from "./greeting";
import { morningOf, nextMorningAt } from "./schedule";

/** By then the user is dressed, and the notification would only be noise. */
const WORTH_PUSHING_FOR = 5 * HOUR;
/** Few enough that requests hardly notice a batch. */
const USERS_A_BATCH = 5;
/** As many as one request to the push service takes. */
const NOTICES_A_PUSH = 100;

/** Moves the user on to their next morning, and serves today's if it has come: an earlier day's is past making up. */
const serve = (context: Context, user: UserRow): Greeting[] => {
  const day = localDay(Date.now(), user.timeZone);
  const lateness = Date.now() - morningOf(user, day);
  const lastMorningDate = lateness < 0 ? user.lastMorningDate : day;
  context.db.run(
    "UPDATE users SET lastMorningDate = ?, nextMorningAt = ? WHERE id = ?",
    lastMorningDate,
    nextMorningAt({ ...user, lastMorningDate }),
    user.id,
  );
  try {
    return lateness < 0 ? [] : prepareGreeting(context, user, day, WORTH_PUSHING_FOR - lateness);
  } catch (error) {
    context.log.error(error, "An outfit of the day could not be built");
    return [];
  }
};

/** Serves everyone whose morning has come. It does not wait for the pushes, so a slow service delays no outfit. */
export const runMorningJob = async (context: Context): Promise<void> => {
  const { db } = context;
  const notices: Notice[] = [];
  let due: string[];
  do {
    due = db.column("SELECT id FROM users WHERE nextMorningAt <= ? LIMIT ?", now(), USERS_A_BATCH);
    const greetings = db.transaction(() => due.flatMap((userId) => serve(context, getUser(context, userId))));
    notices.push(...(await Promise.all(greetings.map(noticeOf))));
    if (notices.length >= NOTICES_A_PUSH || due.length === 0) void notify(context, notices.splice(0, NOTICES_A_PUSH));
    await setImmediate();
  } while (due.length > 0);
};
