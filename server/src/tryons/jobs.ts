import { translatorFor } from "@penderie/core";
import type { Look } from "@penderie/vision/types";
import { getUser, updateUser } from "../accounts/users";
import type { Context } from "../context";
import type { Failure, Job, JobHandler } from "../jobs/job";
import type { SaveDraft } from "../media/files";
import { notify } from "../push/notify";
import { getRecord } from "../sync/records";
import { HOUR, now } from "../time";
import { renderRecipe } from "./recipe";
import { changeTryOn, refund, type TryOnRow } from "./tryOns";

const tryOnOf = (context: Context, { userId, recordId }: Job): TryOnRow =>
  getRecord(context, "tryOns", userId, recordId);

const storeLook = async (
  { picture, thumbnail, besideIds, fixReasons }: Look,
  saveDraft: SaveDraft,
): Promise<Partial<TryOnRow>> => {
  const [imageKey, thumbnailKey] = await Promise.all([picture, thumbnail].map(saveDraft));
  const aspect = picture.width / picture.height;
  return { imageKey, thumbnailKey, refinedKey: null, aspect, besideGarmentIds: besideIds, fixReasons };
};

const noteFailure = (context: Context, job: Job, { code, garmentId }: Failure): TryOnRow =>
  changeTryOn(context, tryOnOf(context, job), { pending: null, failure: code, failedGarmentId: garmentId ?? null });

export const tryOnJob: JobHandler<"tryOn"> = {
  run: async (context, job, { vision, saveDraft }) => {
    changeTryOn(context, tryOnOf(context, job), { status: "generating" });
    const look = await storeLook(await renderRecipe(context, vision, job, "standard"), saveDraft);
    const t = await translatorFor(getUser(context, job.userId).locale);
    return () => {
      const { id, userId } = changeTryOn(context, tryOnOf(context, job), {
        ...look,
        status: "done",
        completedAt: now(),
      });
      const user = getUser(context, userId);
      if (!user.firstTryOnDone) updateUser(context, user, { firstTryOnDone: true });
      const words = { title: t("push.lookTitle"), body: t("push.lookBody") };
      void notify(context, [{ userId, ...words, data: { screen: "look", tryOnId: id }, lifetime: HOUR }]);
    };
  },

  fail: (context, job, failure) =>
    refund(context, changeTryOn(context, noteFailure(context, job, failure), { status: "failed" })),
};

export const fixJob: JobHandler<"fix"> = {
  run: async (context, job, { vision, saveDraft }) => {
    const look = await storeLook(await renderRecipe(context, vision, job, "standard"), saveDraft);
    return () => {
      const tryOn = tryOnOf(context, job);
      const earlier = tryOn.imageKey ? { imageKey: tryOn.imageKey, refinedKey: tryOn.refinedKey } : null;
      changeTryOn(context, tryOn, { ...look, earlier, recipe: job.input, fixUsed: true, pending: null });
    };
  },

  fail: noteFailure,
};

export const refineJob: JobHandler<"refine"> = {
  run: async (context, job, { vision, saveDraft }) => {
    const { picture } = await renderRecipe(context, vision, job, "refined");
    const refinedKey = await saveDraft(picture);
    return () => changeTryOn(context, tryOnOf(context, job), { refinedKey, pending: null });
  },

  fail: noteFailure,
};
