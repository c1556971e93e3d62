import { SECOND } from "@samebar/core/time/durations";
import * as z from "zod";

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `give an address such as ${example}` });
const webAddress = (example: string) =>
  address(/^https?$/, example).transform((url) => url.replace(/\/+$/, ""));
const required = (what: string) => z.string(`give ${what}`);
const wholeNumber = (min: number, max: number) => {
  const error = `give a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};
const list = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .default([]);
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")]);
const proxies = list.refine(
  (given) => z.array(proxy).safeParse(given).success,
  "give addresses, ranges such as 10.0.0.0/8, or loopback",
);

/** Every setting, as `.env.example` lists them. */
export const environment = z.object({
  DATABASE_URL: required("PostgreSQL's address").regex(
    /^postgres(ql)?:\/\//,
    "give an address such as postgres://user:password@host/samebar",
  ),
  DATABASE_POOL_SIZE: wholeNumber(5, 500).default(16),
  DATABASE_TIMEOUT_SECONDS: wholeNumber(1, 3600).default(10),
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65_535).default(3000),
  PUBLIC_URL: webAddress("https://api.example.com"),
  TRUSTED_PROXIES: proxies,
  BROWSER_ORIGINS: list,
  REQUESTS_PER_MINUTE: wholeNumber(100, 1_000_000).default(1200),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: wholeNumber(0, 65_535).optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com"),
  MAIL_FROM: required("a sender such as Samebar <hello@example.com>"),
  AI_BASE_URL: webAddress("http://127.0.0.1:11434/v1"),
  AI_API_KEY: z.string().optional(),
  AI_MODEL: required("the model's name"),
  AI_PRIORITY_MODEL: z.string().optional(),
  AI_REASONING_EFFORT: z.enum(["none", "minimal", "low", "medium", "high"]).optional(),
  PLAN_LIMITS: z.stringbool("give on or off").default(true),
  APPLE_APP_IDS: list,
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: list,
});

export type Settings = ReturnType<typeof readSettings>;

export class SettingsError extends Error {}

/** Throws a `SettingsError` that names every problem at once. */
export function readSettings(variables: Record<string, string | undefined>) {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data: env, error } = environment.safeParse(given);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `  ${path.join(".")}: ${message}`);
    throw new SettingsError(["Fix these settings (see .env.example):", ...problems].join("\n"));
  }
  return {
    database: {
      url: env.DATABASE_URL,
      poolSize: env.DATABASE_POOL_SIZE,
      timeoutMs: env.DATABASE_TIMEOUT_SECONDS * SECOND,
    },
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    trustedProxies: env.TRUSTED_PROXIES,
    browserOrigins: env.BROWSER_ORIGINS,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    metrics:
      env.METRICS_PORT === undefined
        ? undefined
        : { host: env.METRICS_HOST, port: env.METRICS_PORT },
    logLevel: env.LOG_LEVEL,
    mail: { url: env.SMTP_URL, from: env.MAIL_FROM },
    ai: {
      baseUrl: env.AI_BASE_URL,
      apiKey: env.AI_API_KEY,
      model: env.AI_MODEL,
      priorityModel: env.AI_PRIORITY_MODEL ?? env.AI_MODEL,
      reasoningEffort: env.AI_REASONING_EFFORT,
    },
    planLimits: env.PLAN_LIMITS,
    apps: {
      appleIds: env.APPLE_APP_IDS,
      androidPackage: env.ANDROID_PACKAGE,
      androidFingerprints: env.ANDROID_CERT_FINGERPRINTS,
    },
  };
}
