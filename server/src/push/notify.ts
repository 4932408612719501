import type { Context } from "../context";
import type { PushMessage } from "../ports";
import { ago, MINUTE, now, SECOND } from "../time";

/** `lifetime` is how long, in milliseconds, the notice is worth delivering to a device that is off. */
export type Notice = Omit<PushMessage, "to" | "ttlSeconds"> & { userId: string; lifetime: number };

/** How long the push service may take to learn what became of a message. */
const RECEIPT_DELAY = 15 * MINUTE;

/** Sends each notice to its user's devices. A notification is a courtesy, so a failure is only logged. */
export const notify = async ({ db, ports, log }: Context, notices: Notice[]): Promise<void> => {
  try {
    const messages = notices.flatMap(({ userId, lifetime, ...notice }) =>
      db
        .column<string>("SELECT pushToken FROM sessions WHERE userId = ? AND pushToken IS NOT NULL", userId)
        .map((to) => ({ ...notice, to, ttlSeconds: Math.ceil(lifetime / SECOND) })),
    );
    if (messages.length === 0) return;
    const results = await ports.push.send(messages);
    db.transaction(() => {
      for (const { to, ticketId, isDeviceGone } of results) {
        if (isDeviceGone) db.run("UPDATE sessions SET pushToken = NULL WHERE pushToken = ?", to);
        if (ticketId)
          db.run(
            "INSERT INTO pushTickets SELECT ?, tokenHash, ?, ? FROM sessions WHERE pushToken = ?",
            ticketId,
            to,
            now(),
            to,
          );
      }
    });
  } catch (error) {
    log.warn(error);
  }
};

export const readPushReceipts = async ({ db, ports }: Context): Promise<void> => {
  const sentBy = ago(RECEIPT_DELAY);
  const ticketIds = db.column<string>("SELECT id FROM pushTickets WHERE createdAt <= ?", sentBy);
  if (ticketIds.length === 0) return;
  db.run(
    `UPDATE sessions SET pushToken = NULL
     WHERE pushToken IN (SELECT pushToken FROM pushTickets WHERE id IN (SELECT value FROM json_each(?)))`,
    await ports.push.findGone(ticketIds),
  );
  db.run("DELETE FROM pushTickets WHERE createdAt <= ?", sentBy);
};
