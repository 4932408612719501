import { type Charge, chargeAddition, type Charged, chargeTryOn, type ErrorCode, type Quota } from "@penderie/core";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import { nextRevision } from "../sync/records";

export const getQuota = ({ db }: Context, userId: string): Quota => {
  const quota = db.get<Quota>("SELECT * FROM quotas WHERE userId = ?", userId);
  if (!quota) throw new ApiError("unauthorised");
  return quota;
};

export const saveQuota = (context: Context, quota: Quota): void => {
  context.db.put("quotas", quota, "userId");
  nextRevision(context, quota.userId);
};

const spend = (context: Context, charged: Charged | null, refusal: ErrorCode): Charge => {
  if (!charged) throw new ApiError(refusal);
  saveQuota(context, charged.quota);
  return charged.charge;
};

export const spendTryOn = (context: Context, userId: string): Charge =>
  spend(context, chargeTryOn(getQuota(context, userId)), "noTryOnsLeft");

export const spendAddition = (context: Context, userId: string): Charge =>
  spend(context, chargeAddition(getQuota(context, userId)), "noAdditionsLeft");
