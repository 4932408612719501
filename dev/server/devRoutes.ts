import { PAID_PLANS, pushTargetSchema, quotaSchema, type Route, ROUTES } from "@penderie/core";
import { z } from "zod";

export const WEATHER_CHOICES = ["mild", "coldAndWet", "hot", "unavailable"] as const;
export const PURCHASE_OUTCOMES = ["succeeded", "cancelled", "failed"] as const;

const switchesSchema = z.object({
  weather: z.enum(WEATHER_CHOICES),
  /** Goes back to "succeeded" after one purchase. */
  nextPurchase: z.enum(PURCHASE_OUTCOMES),
});
export type Switches = z.infer<typeof switchesSchema>;

const inboxMessageSchema = z.object({ to: z.string(), subject: z.string().optional(), text: z.string() });
export type InboxMessage = z.infer<typeof inboxMessageSchema>;

const productSchema = z.enum([...PAID_PLANS, "credit"]);
export type Product = z.infer<typeof productSchema>;

const pushSchema = z.object({ to: z.string(), title: z.string(), body: z.string(), data: pushTargetSchema });

/** What the dev server adds to the contract. The dev app imports this file, so it must stay free of Node. */
// prettier-ignore
export const DEV_ROUTES = {
  readInbox: { summary: "Mail and SMS, newest first",
    method: "GET", url: "/dev/inbox", isPublic: true, query: z.object({ to: z.string().optional() }),
    reply: z.array(inboxMessageSchema) },
  readPushes: { summary: "Push notifications, newest first",
    method: "GET", url: "/dev/pushes", isPublic: true, reply: z.array(pushSchema) },
  readSwitches: { summary: "How the stand-ins behave",
    method: "GET", url: "/dev/switches", isPublic: true, reply: switchesSchema },
  setSwitches: { summary: "Change how the stand-ins behave",
    method: "PATCH", url: "/dev/switches", isPublic: true, body: switchesSchema.partial(), reply: switchesSchema },

  testLogin: { summary: "Sign in to a new account, or to the sample one, whose wardrobe fills in after its first login",
    method: "POST", url: "/dev/login", isPublic: true, body: z.object({ account: z.enum(["furnished", "new"]) }),
    reply: ROUTES.signIn.reply },
  furnish: { summary: "Fill this account from the samples, or from a folder of photos on the server, and then answer",
    method: "POST", url: "/dev/furnish", body: z.object({ folder: z.string().trim().min(1).optional() }),
    reply: z.object({ added: z.int() }) },
  copyGarments: { summary: "Add `count` copies of an account's finished garments to this one, without running vision",
    method: "POST", url: "/dev/copy-garments", body: z.object({ fromUserId: z.uuid(), count: z.int().min(1).max(5000) }),
    reply: z.object({ ids: z.array(z.uuid()) }) },
  runMorningJob: { summary: "Build and push this account's outfit of the day now",
    method: "POST", url: "/dev/morning" },

  buy: { summary: "Buy from the local store; the receipt is for POST /purchases",
    method: "POST", url: "/dev/store/purchases", body: z.object({ product: productSchema }),
    reply: z.object({ outcome: z.enum(PURCHASE_OUTCOMES), receipt: z.string().nullable() }) },
  listPurchases: { summary: "This account's running subscription and its credits",
    method: "GET", url: "/dev/store/purchases",
    reply: z.array(z.object({ product: productSchema, receipt: z.string() })) },
  endPeriod: { summary: "End the trial or the paid period now; a subscription lapses unless it `renews`",
    method: "POST", url: "/dev/store/end-period", body: z.object({ renews: z.boolean().default(false) }),
    reply: quotaSchema },
} as const satisfies Record<string, Route>;
