import { setTimeout as sleep } from "node:timers/promises";
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from "expo-server-sdk";
import type { Push, PushMessage, PushResult } from "../ports";
import { SECOND } from "../time";

/** Expo allows a project 600. */
const MESSAGES_A_SECOND = 500;
const RETRIES = 3;

type ExpoSettings = { accessToken?: string; firstBackoff?: number };

const isDeviceGone = (answer: ExpoPushTicket | ExpoPushReceipt): boolean =>
  answer.status === "error" && answer.details?.error === "DeviceNotRegistered";

const toExpoMessage = ({ ttlSeconds, ...message }: PushMessage): ExpoPushMessage => ({
  ...message,
  ttl: ttlSeconds,
  channelId: message.data.screen,
});

export const createExpoPush = ({ accessToken, firstBackoff = 2 * SECOND }: ExpoSettings): Push => {
  const expo = new Expo({ accessToken, retryMinTimeout: firstBackoff });
  let nextSlot = 0;

  const waitForSlot = (messages: number): Promise<void> => {
    const wait = Math.max(0, nextSlot - performance.now());
    nextSlot = performance.now() + wait + (messages / MESSAGES_A_SECOND) * SECOND;
    return sleep(wait);
  };

  const withBackoff = async <T>(request: () => Promise<T>, failures = 0): Promise<T> => {
    try {
      return await request();
    } catch (error) {
      const { statusCode, code = "" } = error as { statusCode?: number; code?: string };
      const mayPass = statusCode === undefined || statusCode === 429 || statusCode >= 500;
      // Expo's own error can quote push tokens, which must stay out of the log.
      if (!mayPass || failures === RETRIES) throw new Error(`Expo push failed: ${statusCode ?? "no answer"} ${code}`);
      await sleep(firstBackoff * 2 ** failures);
      return withBackoff(request, failures + 1);
    }
  };

  return {
    send: async (messages) => {
      // One malformed token would make Expo refuse its whole request.
      const sendable = messages.filter(({ to }) => Expo.isExpoPushToken(to));
      const malformed = messages.filter(({ to }) => !Expo.isExpoPushToken(to));
      const results = malformed.map(({ to }): PushResult => ({ to, ticketId: null, isDeviceGone: true }));
      for (const chunk of expo.chunkPushNotifications(sendable.map(toExpoMessage))) {
        const tickets = await withBackoff(() =>
          waitForSlot(chunk.length).then(() => expo.sendPushNotificationsAsync(chunk)),
        );
        for (const [index, ticket] of tickets.entries()) {
          const ticketId = ticket.status === "ok" ? ticket.id : null;
          results.push({ to: String(chunk[index].to), ticketId, isDeviceGone: isDeviceGone(ticket) });
        }
      }
      return results;
    },

    findGone: async (ticketIds) => {
      const gone: string[] = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        const receipts = await withBackoff(() => expo.getPushNotificationReceiptsAsync(chunk));
        gone.push(...Object.keys(receipts).filter((id) => isDeviceGone(receipts[id])));
      }
      return gone;
    },
  };
};
