import { createHash, randomBytes } from "node:crypto";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import { ago, DAY, HOUR, now } from "../time";

export type Session = { userId: string; tokenHash: string };

const IDLE_LIFETIME = 90 * DAY;
/** Noting every use would turn each read into a write. */
const USE_RESOLUTION = HOUR;

export const hashToken = (token: string): string => createHash("sha256").update(token).digest("hex");

export const openSession = ({ db }: Context, userId: string): string => {
  const token = randomBytes(32).toString("base64url");
  db.put("sessions", { tokenHash: hashToken(token), userId, lastUsedAt: now() });
  return token;
};

export const authenticate = ({ db }: Context, authorization = ""): Session => {
  const tokenHash = hashToken(/^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? "");
  const session = db.get<{ userId: string; lastUsedAt: string }>(
    "SELECT userId, lastUsedAt FROM sessions WHERE tokenHash = ? AND lastUsedAt > ?",
    tokenHash,
    ago(IDLE_LIFETIME),
  );
  if (!session) throw new ApiError("unauthorised");
  if (session.lastUsedAt < ago(USE_RESOLUTION))
    db.run("UPDATE sessions SET lastUsedAt = ? WHERE tokenHash = ?", now(), tokenHash);
  return { userId: session.userId, tokenHash };
};

export const closeSession = ({ db }: Context, tokenHash: string): void => {
  db.run("DELETE FROM sessions WHERE tokenHash = ?", tokenHash);
};

/** A device belongs to whoever signed in on it last, so it never shows an earlier account's notifications. */
export const setPushToken = ({ db }: Context, tokenHash: string, pushToken: string): void =>
  db.transaction(() => {
    db.run("UPDATE sessions SET pushToken = NULL WHERE pushToken = ?", pushToken);
    db.run("UPDATE sessions SET pushToken = ? WHERE tokenHash = ?", pushToken, tokenHash);
  });

export const forgetIdleSessions = ({ db }: Context): void => {
  db.run("DELETE FROM sessions WHERE lastUsedAt <= ?", ago(IDLE_LIFETIME));
};
