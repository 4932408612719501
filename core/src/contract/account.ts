import { z } from "zod";
import { isTimeZone } from "../rules/calendar";
import { id, instant, latitude, longitude, mediaKey } from "./fields";

/** Unicode lays out every script's digits in a run from zero to nine. */
const toAsciiDigit = (digit: string): string => {
  let value = 0;
  while (/\p{Nd}/u.test(String.fromCharCode(digit.charCodeAt(0) - value - 1))) value++;
  return String(value);
};

/** A number as typed on any keypad or pasted from a message, in bare ASCII digits. */
const typedNumber = z
  .string()
  .normalize("NFKC")
  .overwrite((typed) =>
    typed
      .replace("(0)", "")
      .replace(/[\s\p{Cf}\p{Pd}().]/gu, "")
      .replace(/\p{Nd}/gu, toAsciiDigit),
  );

/** East Asian keyboards type full-width letters, and right-to-left apps copy invisible marks with an address. */
const emailSchema = z
  .string()
  .normalize("NFKC")
  .overwrite((typed) => typed.replace(/\p{Cf}/gu, ""))
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());
export const phoneSchema = typedNumber.overwrite((number) => number.replace(/^00/, "+")).pipe(z.e164());
export const signInCodeSchema = typedNumber.regex(/^\d{6}$/);

const withAddress = <Shape extends z.ZodRawShape>(rest: z.ZodObject<Shape>) =>
  z.union([rest.extend({ email: emailSchema }), rest.extend({ phone: phoneSchema })]);

export const addressSchema = withAddress(z.object({}));
export type Address = z.infer<typeof addressSchema>;

export const DEFAULT_MORNING_TIME = "07:00";

export const userSchema = z.object({
  id,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  locale: z.string().max(35),
  timeZone: z.string().max(64),
  city: z.string().trim().max(120).nullable(),
  lat: latitude.nullable(),
  lon: longitude.nullable(),
  bodyPhotoKey: mediaKey.nullable(),
  aiConsent: z.boolean(),
  aiConsentAt: instant.nullable(),
  morningTime: z.iso.time({ precision: -1 }),
  firstTryOnDone: z.boolean(),
  firstOfferSeen: z.boolean(),
  onboarded: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = userSchema
  .omit({
    id: true,
    email: true,
    phone: true,
    aiConsentAt: true,
    firstTryOnDone: true,
    createdAt: true,
    updatedAt: true,
  })
  .extend({ timeZone: userSchema.shape.timeZone.refine(isTimeZone, "Not an IANA time zone") })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

const deviceSchema = userSchema.pick({ locale: true, timeZone: true }).partial();
export type Device = z.infer<typeof deviceSchema>;

export const codeRequestSchema = withAddress(deviceSchema);
export const signInSchema = withAddress(deviceSchema.extend({ code: signInCodeSchema }));

export const PAID_PLANS = ["mini", "premium", "max"] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const quotaSchema = z.object({
  userId: id,
  plan: z.enum(["none", "trial", ...PAID_PLANS]),
  periodStart: instant,
  periodEnd: instant,
  tryOnsLimit: z.int(),
  tryOnsUsed: z.int(),
  addsLimit: z.int(),
  addsUsed: z.int(),
  extraCredits: z.int(),
  trialEndsAt: instant.nullable(),
});
export type Quota = z.infer<typeof quotaSchema>;
export type Plan = Quota["plan"];

export const accountSchema = z.object({ user: userSchema, quota: quotaSchema });
export type Account = z.infer<typeof accountSchema>;
