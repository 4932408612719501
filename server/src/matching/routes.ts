import type { Vision } from "@penderie/vision/types";
import { requireConsent } from "../accounts/users";
import type { Context } from "../context";
import type { FeatureRoutes } from "../http/registerRoutes";
import { getPicture, type MediaFile } from "../media/files";
import { checkPurchase } from "./purchaseCheck";
import { recreateLook } from "./recreate";

/** These calls answer directly, so they take the next free process instead of joining the job queue. */
const examineImage =
  <Answer>(examine: (context: Context, vision: Vision, image: MediaFile) => Promise<Answer>) =>
  (context: Context, { userId, body }: { userId: string; body: { imageKey: string } }): Promise<Answer> => {
    const image = getPicture(context, userId, body.imageKey);
    return context.vision.serve(userId, (vision) => {
      requireConsent(context, userId);
      return examine(context, vision, image);
    });
  };

export const matchingRoutes = {
  recreate: examineImage(recreateLook),
  checkPurchase: examineImage(checkPurchase),
} satisfies FeatureRoutes;
