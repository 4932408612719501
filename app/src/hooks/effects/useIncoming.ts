import { pushTargetSchema } from "@penderie/core";
import { useCallback, useEffect, useState } from "react";
import { z } from "zod";
import { usePorts, type Photo } from "../../ports";
import { selectStage, useAppSelector } from "../../store";
import type { RootNavigation } from "../../types/navigation";

const tappedSchema = pushTargetSchema.or(z.object({ screen: z.literal("settings") }));

type Target = z.infer<typeof tappedSchema> | { screen: "purchaseCheck"; photo: Photo };

const open = (navigation: RootNavigation, target: Target) => {
  if (target.screen === "look") navigation.navigate("Look", { tryOnId: target.tryOnId });
  else if (target.screen === "purchaseCheck") navigation.navigate("PurchaseCheck", { photo: target.photo });
  else navigation.navigate("Tabs", { screen: target.screen === "today" ? "Today" : "Settings" }, { pop: true });
};

/** Opens what a tapped notification or a shared image asks for, waiting through a cold start or a sign-in. */
export const useIncoming = (navigation: RootNavigation): void => {
  const { notifications, useShareIn } = usePorts();
  const [target, setTarget] = useState<Target>();
  const canOpen = useAppSelector(
    // A push can be quicker than the feed.
    (state) => selectStage(state) === "app" && (target?.screen !== "look" || target.tryOnId in state.synced.tryOns),
  );

  useShareIn(useCallback((photo) => setTarget({ screen: "purchaseCheck", photo }), []));
  useEffect(() => notifications.onTap((data) => setTarget(tappedSchema.safeParse(data).data)), [notifications]);

  useEffect(() => {
    if (!target || !canOpen) return;
    // The navigator takes its routes in an effect of its own, so this goes after the frame that mounts it.
    const frame = requestAnimationFrame(() => {
      open(navigation, target);
      setTarget(undefined);
    });
    return () => cancelAnimationFrame(frame);
  }, [navigation, target, canOpen]);
};
