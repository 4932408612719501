import { randomUUID } from "node:crypto";
import { localDay, type UserChanges } from "@penderie/core";
import { openSession } from "@penderie/server/accounts/sessions";
import { getUser, openAccount } from "@penderie/server/accounts/users";
import type { Context } from "@penderie/server/context";
import { ApiError } from "@penderie/server/http/apiError";
import type { Handlers } from "@penderie/server/http/registerRoutes";
import { noticeOf, prepareGreeting } from "@penderie/server/morning/greeting";
import { notify } from "@penderie/server/push/notify";
import { settlePeriod } from "@penderie/server/quotas/periods";
import { getQuota, saveQuota } from "@penderie/server/quotas/quotas";
import { HOUR, now } from "@penderie/server/time";
import { Client } from "./client";
import { copyGarments } from "./copyGarments";
import type { DEV_ROUTES } from "./devRoutes";
import { furnish, photosIn, samplePhotos } from "./furnish";
import type { StandIns } from "./standIns";

const FURNISHED_EMAIL = "camille@example.com";

const ONBOARDED_IN_PARIS: UserChanges = {
  onboarded: true,
  city: "Paris",
  lat: 48.85,
  lon: 2.35,
  timeZone: "Europe/Paris",
};

export const devHandlers = (
  { inbox, pushes, store, switches }: StandIns,
  ownUrl: () => string,
): Handlers<typeof DEV_ROUTES> => {
  /** Gives the account what furnishing needs: consent and the Max plan. */
  const moveIn = async (context: Context, userId: string): Promise<Client> => {
    const client = new Client(ownUrl(), openSession(context, userId));
    const onboarding = getUser(context, userId).onboarded ? {} : ONBOARDED_IN_PARIS;
    await client.call("changeUser", { body: { ...onboarding, aiConsent: true, firstOfferSeen: true } });
    await client.call("applyPurchase", { body: { receipt: store.sell(userId, "max") } });
    return client;
  };

  return {
    readInbox: (_context, { query }) => inbox.read(query.to),
    readPushes: () => pushes.sent,
    readSwitches: () => switches,
    setSwitches: (_context, { body }) => Object.assign(switches, body),

    testLogin: async (context, { body }) => {
      const isFurnished = body.account === "furnished";
      const userId = openAccount(
        context,
        { email: isFurnished ? FURNISHED_EMAIL : `new-${randomUUID().slice(0, 8)}@example.com` },
        {},
      );
      if (isFurnished && !getUser(context, userId).onboarded) {
        furnish(await moveIn(context, userId), await samplePhotos()).catch((error) => context.log.error(error));
      }
      return { token: openSession(context, userId), user: getUser(context, userId) };
    },

    furnish: async (context, { userId, body: { folder } }) => {
      const photos = await (folder ? photosIn(folder) : samplePhotos()).catch(({ message }: Error) => {
        throw new ApiError("invalidRequest", message);
      });
      return { added: await furnish(await moveIn(context, userId), photos) };
    },

    copyGarments: (context, { userId, body }) => ({ ids: copyGarments(context, body.fromUserId, userId, body.count) }),

    runMorningJob: async (context, { userId }) => {
      const user = getUser(context, userId);
      const greetings = prepareGreeting(context, user, localDay(Date.now(), user.timeZone), HOUR);
      await notify(context, await Promise.all(greetings.map(noticeOf)));
    },

    buy: (_context, { userId, body }) => {
      const outcome = switches.nextPurchase;
      switches.nextPurchase = "succeeded";
      return { outcome, receipt: outcome === "succeeded" ? store.sell(userId, body.product) : null };
    },

    listPurchases: (_context, { userId }) => store.salesTo(userId),

    endPeriod: async (context, { userId, body }) => {
      if (body.renews) store.renewPlanNow(userId);
      else store.cancelPlan(userId);
      const quota = getQuota(context, userId);
      saveQuota(context, {
        ...quota,
        periodEnd: now(),
        trialEndsAt: quota.plan === "trial" ? now() : quota.trialEndsAt,
      });
      await settlePeriod(context, userId);
      return getQuota(context, userId);
    },
  };
};
