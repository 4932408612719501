import { DEFAULT_MODELS_DIR } from "@penderie/vision/models/download";
import { z } from "zod";

const required = (meaning: string) => z.string({ error: `is missing: ${meaning}` });
const wholeNumber = (least: number) => {
  const error = `must be a whole number, at least ${least}`;
  return z.coerce.number({ error }).int({ error }).min(least, { error });
};

export const dataSettings = z.object({ DATA_DIR: required("the folder that holds the database and the pictures") });

export const serverSettings = dataSettings.extend({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0).default(3000),
  MODELS_DIR: z.string().default(DEFAULT_MODELS_DIR),
  VISION_PROCESSES: wholeNumber(1).default(2),
  TRUST_PROXY: z.string().default("loopback"),
  CODES_PER_CALLER: wholeNumber(1).default(30),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});
export type ServerSettings = z.infer<typeof serverSettings>;

const SMTP_EXAMPLE = "such as smtps://user:password@mail.example.fr";

export const productionSettings = serverSettings.extend({
  SMTP_URL: required(`the mail server, ${SMTP_EXAMPLE}`).pipe(
    z.url({ protocol: /^smtps?$/, error: `must be a URL ${SMTP_EXAMPLE}` }),
  ),
  MAIL_FROM: required("the sender of sign-in mail, such as Penderie <hello@example.fr>"),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

export type Environment = Record<string, string | undefined>;

/** Names every setting that is missing or wrong. One that is set to nothing counts as missing. */
export const readSettings = <Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> => {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error([...problems, "Settings are environment variables; see docs/hosting.md."].join("\n"));
};
