import type { UserChanges } from "@penderie/core";
import type { Context } from "../context";
import { failJob } from "../jobs/handlers";
import { analyseBodyPhoto, discardAnalyses } from "../media/analyses";
import { getPicture, sweepMedia } from "../media/files";
import { nextMorningAt } from "../morning/schedule";
import { now } from "../time";
import { roundCoordinate } from "../weather/position";
import { getUser, requireConsent, updateUser, type UserRow } from "./users";

const stopAllProcessing = (context: Context, userId: string): void => {
  for (const job of context.jobs.ofUser(userId)) failJob(context, job, { code: "consentNeeded" });
  discardAnalyses(context, userId);
};

const withChanges = (before: UserRow, changes: UserChanges): UserRow => {
  const user = { ...before, ...changes };
  user.lat &&= roundCoordinate(user.lat);
  user.lon &&= roundCoordinate(user.lon);
  if (user.aiConsent !== before.aiConsent) user.aiConsentAt = user.aiConsent ? now() : null;
  if (user.morningTime !== before.morningTime || user.timeZone !== before.timeZone)
    user.nextMorningAt = nextMorningAt(user);
  return user;
};

const apply = (context: Context, userId: string, changes: UserChanges): void =>
  context.db.transaction(() => {
    const before = getUser(context, userId);
    // The upload may have expired while it was being checked.
    if (changes.bodyPhotoKey) getPicture(context, userId, changes.bodyPhotoKey);
    updateUser(context, before, withChanges(before, changes));
    if (changes.aiConsent === false) stopAllProcessing(context, userId);
  });

export const changeUser = async (context: Context, userId: string, changes: UserChanges): Promise<void> => {
  const { bodyPhotoKey, aiConsent } = changes;
  if (bodyPhotoKey && bodyPhotoKey !== getUser(context, userId).bodyPhotoKey) {
    const photo = getPicture(context, userId, bodyPhotoKey);
    // Consent given or withdrawn in the same request already counts for the photo.
    if (aiConsent !== undefined) apply(context, userId, { aiConsent });
    requireConsent(context, userId);
    await context.vision.serve(userId, (vision) => analyseBodyPhoto(context, vision, photo));
  }
  apply(context, userId, changes);
  await sweepMedia(context, userId);
};
