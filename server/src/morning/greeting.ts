import { pieceName, translatorFor } from "@penderie/core";
import type { UserRow } from "../accounts/users";
import type { Context } from "../context";
import type { GarmentRow } from "../garments/garments";
import type { Notice } from "../push/notify";
import { findRecord } from "../sync/records";
import { weatherOn } from "../weather/snapshot";
import { ensureDailyOutfit } from "./dailyOutfit";

export type Greeting = { user: UserRow; leadPiece: GarmentRow; lifetime: number };

/** Builds the day's outfit. There is no greeting without one, or once its lifetime is over. */
export const prepareGreeting = (context: Context, user: UserRow, day: string, lifetime: number): Greeting[] => {
  const { lat, lon, city } = user;
  const weather = lat === null || lon === null ? null : weatherOn(context, day, { lat, lon, city: city ?? "" });
  const leadId = ensureDailyOutfit(context, user, day, weather)?.garmentIds.at(0);
  const leadPiece = leadId && findRecord(context, "garments", user.id, leadId);
  return leadPiece && lifetime > 0 ? [{ user, leadPiece, lifetime }] : [];
};

export const noticeOf = async ({ user, leadPiece, lifetime }: Greeting): Promise<Notice> => {
  const t = await translatorFor(user.locale);
  const body = t("push.morningBody", { piece: pieceName(t, leadPiece) });
  return { userId: user.id, title: t("push.morningTitle"), body, data: { screen: "today" }, lifetime };
};
