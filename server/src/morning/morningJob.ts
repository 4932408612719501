import { setImmediate } from "node:timers/promises";
import { localDay, pieceName, translatorFor } from "@penderie/core";
import { getUser, type UserRow } from "../accounts/users";
import type { Context } from "../context";
import type { GarmentRow } from "../garments/garments";
import { type Notice, notify } from "../push/notify";
import { findRecord } from "../sync/records";
import { HOUR, now } from "../time";
import { weatherOn } from "../weather/snapshot";
import { ensureDailyOutfit } from "./dailyOutfit";
import { morningOf, nextMorningAt } from "./schedule";

/** By then the user is dressed, and the notification would only be noise. */
const WORTH_PUSHING_FOR = 5 * HOUR;
/** Few enough that requests hardly notice a batch. */
const USERS_A_BATCH = 5;
/** As many as one request to the push service takes. */
const NOTICES_A_PUSH = 100;

type Greeting = { user: UserRow; leadPiece: GarmentRow; lifetime: number };

const prepareGreeting = (context: Context, user: UserRow, day: string, lifetime: number): Greeting[] => {
  const { lat, lon, city } = user;
  const weather = lat === null || lon === null ? null : weatherOn(context, day, { lat, lon, city: city ?? "" });
  const leadId = ensureDailyOutfit(context, user, day, weather)?.garmentIds.at(0);
  const leadPiece = leadId && findRecord(context, "garments", user.id, leadId);
  return leadPiece && lifetime > 0 ? [{ user, leadPiece, lifetime }] : [];
};

const noticeOf = async ({ user, leadPiece, lifetime }: Greeting): Promise<Notice> => {
  const t = await translatorFor(user.locale);
  const body = t("push.morningBody", { piece: pieceName(t, leadPiece) });
  return { userId: user.id, title: t("push.morningTitle"), body, data: { screen: "today" }, lifetime };
};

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

/** Today's outfit and its notification, whatever the hour. */
export const greetNow = async (context: Context, userId: string): Promise<void> => {
  const user = getUser(context, userId);
  const greetings = prepareGreeting(context, user, localDay(Date.now(), user.timeZone), WORTH_PUSHING_FOR);
  await notify(context, await Promise.all(greetings.map(noticeOf)));
};
