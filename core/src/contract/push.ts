import { z } from "zod";
import { id } from "./fields";

/** The `data` of a push notification: where a tap on it leads. */
export const pushTargetSchema = z.discriminatedUnion("screen", [
  z.object({ screen: z.literal("today") }),
  z.object({ screen: z.literal("look"), tryOnId: id }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;
