import { randomUUID } from "node:crypto";
import { type Address, DEFAULT_MORNING_TIME, type Device, isTimeZone, openTrial, type User } from "@penderie/core";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import { attachMedia } from "../media/attachments";
import { nextMorningAt } from "../morning/schedule";
import { saveQuota } from "../quotas/quotas";
import { nextRevision, revise } from "../sync/records";
import { now } from "../time";

export type UserRow = User & { revision: number; nextMorningAt: string; lastMorningDate: string | null };

/** A request can outlast its account, and then ends as if signed out. */
export const getUser = ({ db }: Context, userId: string): UserRow => {
  const user = db.get<UserRow>(
    "SELECT users.*, email, phone FROM users JOIN addresses ON userId = id WHERE id = ?",
    userId,
  );
  if (!user) throw new ApiError("unauthorised");
  return user;
};

export const requireConsent = (context: Context, userId: string): void => {
  if (!getUser(context, userId).aiConsent) throw new ApiError("consentNeeded");
};

export const updateUser = (context: Context, before: UserRow, changes: Partial<UserRow>): void => {
  const { email, phone, ...user } = revise(before, changes);
  context.db.put("users", { ...user, revision: nextRevision(context, user.id) }, "id");
  attachMedia(context, `user ${user.id}`, [user.bodyPhotoKey]);
};

export const hashAddress = ({ sign }: Context, address: Address): string =>
  sign(`address ${"email" in address ? address.email : address.phone}`);

const createUser = (context: Context, address: Address, device: Device): string => {
  const id = randomUUID();
  const timeZone = device.timeZone && isTimeZone(device.timeZone) ? device.timeZone : "UTC";
  const morning = { timeZone, morningTime: DEFAULT_MORNING_TIME, lastMorningDate: null };
  const createdAt = now();
  context.db.put("users", {
    id,
    locale: device.locale ?? "en",
    ...morning,
    nextMorningAt: nextMorningAt(morning),
    createdAt,
    updatedAt: createdAt,
  });
  context.db.put("addresses", { userId: id, hash: hashAddress(context, address), ...address });
  saveQuota(context, openTrial(id, new Date(createdAt)));
  return id;
};

/** The id of the address's account, which is created with its trial if there is none. */
export const openAccount = (context: Context, address: Address, device: Device): string => {
  const [userId] = context.db.column<string>(
    "SELECT userId FROM addresses WHERE hash = ?",
    hashAddress(context, address),
  );
  return userId ?? createUser(context, address, device);
};
