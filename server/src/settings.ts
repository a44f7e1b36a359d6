import { resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";
import { SetupProblem } from "./errors";

export type Environment = Readonly<Record<string, string | undefined>>;

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export const isLoopback = (url: URL): boolean => LOOPBACK_HOST.test(url.hostname);

const wholeNumber = (least: number, most: number) =>
  z
    .string()
    .refine((text) => /^\d+$/.test(text) && +text >= least && +text <= most, {
      error: `must be a whole number from ${least} to ${most}`,
    })
    .transform(Number);

const address = (accepts: (url: URL) => boolean, error: string) =>
  z.string().refine((text) => URL.canParse(text) && accepts(new URL(text)), { error });

export const dataKeyText = z
  .string()
  .trim()
  .regex(/^([\da-f]{64}|[\w+/-]{43}=?)$/i, "must be 32 bytes in base64 or hex, such as from `openssl rand -base64 32`")
  .transform((text) => Buffer.from(text, text.length === 64 ? "hex" : "base64"));

const folder = z.string().transform((path) => resolve(path));

const settingsSchema = z
  .object({
    NODE_ENV: z.string().optional(),
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default("127.0.0.1"),
    DATA_DIR: folder.default(() => envPaths("self-employed-expense-tracker", { suffix: "" }).data),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
      .optional(),
    DATA_KEY: dataKeyText.optional(),
    SMTP_URL: address(
      ({ protocol }) => /^smtps?:$/.test(protocol),
      "must be an smtp:// or smtps:// address",
    ).optional(),
    MAIL_FROM: z.string().includes("@", "must hold an e-mail address").optional(),
    AGGREGATOR_URL: address(
      (url) => url.protocol === "https:" || (url.protocol === "http:" && isLoopback(url)),
      "must be an https:// address",
    ).optional(),
    WEB_DIR: folder.optional(),
    SIGN_IN_LIMIT: wholeNumber(1, 1_000_000_000).default(200),
    TRUST_PROXY: wholeNumber(0, 10).default(0),
  })
  .superRefine((settings, context) => {
    if (settings.NODE_ENV !== "production") return;
    for (const name of ["SMTP_URL", "DATA_KEY"] as const) {
      if (!settings[name]) context.addIssue({ code: "custom", path: [name], message: "is required in production" });
    }
  });

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. No message repeats a value, since several are secrets. */
export function readSettings(env: Environment): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new SetupProblem(`${parsed.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join("; ")}.`);
}
