import { type Account, addressSchema } from "@penderie/core";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import type { FeatureRoutes } from "../http/registerRoutes";
import { settlePeriod } from "../quotas/periods";
import { getQuota } from "../quotas/quotas";
import { changeUser } from "./changeUser";
import { redeemCode, sendCode } from "./codes";
import { beginErasure, finishErasures, isDeleted } from "./erase";
import { exportAccount } from "./export";
import { closeSession, openSession, setPushToken } from "./sessions";
import { getUser, openAccount } from "./users";

const readAccount = async (context: Context, userId: string): Promise<Account> => {
  await settlePeriod(context, userId);
  return { user: getUser(context, userId), quota: getQuota(context, userId) };
};

export const accountRoutes = {
  signInMethods: ({ ports }) => ({ email: true, phone: ports.sms !== undefined }),

  requestCode: (context, { body }) => sendCode(context, addressSchema.parse(body), body.locale),

  signIn: (context, { body }) => {
    const address = addressSchema.parse(body);
    if (!redeemCode(context, address, body.code)) throw new ApiError("wrongCode");
    return context.db.transaction(() => {
      const userId = openAccount(context, address, body);
      return { token: openSession(context, userId), user: getUser(context, userId) };
    });
  },

  signOut: (context, { tokenHash }) => closeSession(context, tokenHash),

  setPushToken: (context, { tokenHash, body }) => setPushToken(context, tokenHash, body.token),

  getAccount: (context, { userId }) => readAccount(context, userId),

  changeUser: async (context, { userId, body }) => {
    await changeUser(context, userId, body);
    return readAccount(context, userId);
  },

  deleteAccount: (context, { userId }) => {
    beginErasure(context, userId);
    return finishErasures(context);
  },

  checkDeletion: (context, { params }) => ({ isDeleted: isDeleted(context, params.id) }),

  exportAccount: (context, { userId, reply }) => {
    reply.type("application/zip").header("content-disposition", 'attachment; filename="penderie.zip"');
    return exportAccount(context, userId);
  },
} satisfies FeatureRoutes;
