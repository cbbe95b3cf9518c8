import { z } from "zod";
import { DEFAULT_STORAGE_QUOTA_BYTES } from "./limits";

export class ConfigurationError extends Error {}

const integerSchema = z
  .string()
  .regex(/^\d+$/, "expected a non-negative integer")
  .transform(Number);

const originSchema = z
  .string()
  .refine(
    (value) => URL.canParse(value) && new URL(value).origin === value,
    "expected origins such as https://app.example.org, without a path",
  );

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "expected a postgres:// URL" }),
});

export const environmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "expected an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string().includes("@", "expected an email address"),
  AUTH_SECRET: z.string().min(32, "expected at least 32 characters"),
  ALLOWED_ORIGINS: z
    .string()
    .transform((value) => value.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(originSchema)),
  TRUSTED_PROXY_COUNT: integerSchema,
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: integerSchema.pipe(z.number().max(65535)).default(4000),
  STORAGE_QUOTA_BYTES: integerSchema.default(DEFAULT_STORAGE_QUOTA_BYTES),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
});

/** Throws a ConfigurationError that names each invalid variable, but not its value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return variables[name] ? `${name} is invalid: ${message}` : `${name} is missing`;
  });
  throw new ConfigurationError(problems.join("\n"));
}
