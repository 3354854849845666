import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { createSecureContext } from "node:tls";
import { limits } from "@toolbox/rules/records";
import { z } from "zod";
import { PlainError, reasonOf } from "./plainError";

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** The exported web app. Without it the server offers the API alone. */
  webDir?: string;
  newsFeedUrl?: string;
  documentsFile?: string;
  tls?: { cert: Buffer; key: Buffer };
  /** Proxies whose X-Forwarded-For and X-Forwarded-Proto are believed. */
  trustProxy: string[];
  /** The only other origins whose pages may call the API. Without it, any may. */
  allowOrigins?: string[];
  workspaceBytes: number;
  logLevel: string;
  /** Standard error unless given. */
  logStream?: { write(line: string): void };
}

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const message = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => value >= min && value <= max, message);
}

function listOf(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(",").map((part) => part.trim()))
    .pipe(z.array(item));
}

const path = z.string().transform((text) => resolve(text));
const webAddress = z.url({
  protocol: /^https?$/,
  error: "must be an address that starts with http:// or https://",
});
const proxy = z
  .union(
    [z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    "must list the proxies' addresses or ranges, such as loopback or 10.0.0.0/8",
  )
  .refine(
    (range) => !range.endsWith("/0"),
    "must name your proxy, not every address",
  );

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(4321),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: path.prefault("data"),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      "must look like postgres://user:password@host/database",
    )
    .optional(),
  WEB_DIR: path.optional(),
  NEWS_FEED_URL: webAddress.optional(),
  DOCUMENTS_FILE: path.optional(),
  TLS_CERT: path.optional(),
  TLS_KEY: path.optional(),
  TRUST_PROXY: listOf(proxy).default([]),
  ALLOW_ORIGINS: listOf(
    webAddress.transform((url) => new URL(url).origin),
  ).optional(),
  WORKSPACE_LIMIT_MB: wholeNumber(1, 1_000_000).default(
    limits.workspaceBytes / 1e6,
  ),
  LOG_LEVEL: z
    .enum(
      ["silent", "error", "warn", "info"],
      "must be silent, error, warn or info",
    )
    .default("warn"),
});

function readTls(certFile?: string, keyFile?: string): Settings["tls"] {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile)
    throw new PlainError("Set both TLS_CERT and TLS_KEY, or neither.");
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new PlainError(
      `TLS_CERT and TLS_KEY must name a PEM certificate and its key: ${reasonOf(error)}`,
    );
  }
}

/** Reads the settings from environment variables. One that is empty counts as unset. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data: env, error } = environmentSchema.safeParse(
    Object.fromEntries(given),
  );
  // The message leaves the value out: DATABASE_URL holds a password.
  if (error)
    throw new PlainError(
      error.issues
        .map(({ path, message }) => `${String(path[0])} ${message}.`)
        .join("\n"),
    );
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    webDir: env.WEB_DIR,
    newsFeedUrl: env.NEWS_FEED_URL,
    documentsFile: env.DOCUMENTS_FILE,
    tls: readTls(env.TLS_CERT, env.TLS_KEY),
    trustProxy: env.TRUST_PROXY,
    allowOrigins: env.ALLOW_ORIGINS,
    workspaceBytes: env.WORKSPACE_LIMIT_MB * 1e6,
    logLevel: env.LOG_LEVEL,
  };
}
