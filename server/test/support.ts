import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import sharp from "sharp";
import { onTestFinished } from "vitest";
import { buildApp } from "../src/app";
import { accessTables } from "../src/restore/newerAccess";
import { readSettings } from "../src/settings";

const postgresUrl = process.env.TEST_DATABASE_URL;
export const engines = postgresUrl ? ["sqlite", "postgres"] : ["sqlite"];
export const password = "correct horse";

export const smallPhoto = await sharp({
  create: { width: 8, height: 8, channels: 3, background: "red" },
})
  .png()
  .toBuffer();
export async function onPostgres(statement, url = postgresUrl) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Environment variables for a server with empty storage of its own, removed after the test. */
export async function emptyStorage(engine = "sqlite") {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "toolbox-"));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true, force: true }));
  const DOCUMENTS_FILE = join(DATA_DIR, "documents.json");
  writeFileSync(DOCUMENTS_FILE, "[]");
  const env = {
    PORT: "0",
    DATA_DIR,
    DOCUMENTS_FILE,
    NEWS_FEED_URL: "http://127.0.0.1:9/rss.xml",
  };
  if (engine === "sqlite") return env;
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await onPostgres(`create database ${name}`);
  onTestFinished(() => onPostgres(`drop database ${name} with (force)`));
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { ...env, DATABASE_URL: url.href };
}

/** Calls on top of `send({ method, url, headers, payload })`, which gives `{ status, headers, text }`. */
export function apiOver(send) {
  async function call(method, url, { token, body, ...options } = {}) {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { "content-type": "application/json" }),
      ...options.headers,
    };
    const { text, ...reply } = await send({
      method,
      url,
      payload: JSON.stringify(body),
      ...options,
      headers,
    });
    const isJson =
      reply.headers["content-type"]?.includes("json") &&
      !reply.headers["content-encoding"];
    return { ...reply, body: isJson ? JSON.parse(text) : text };
  }
  async function signUp(email = `${randomUUID()}@example.org`) {
    const { token, user } = (
      await call("POST", "/auth/signup", { body: { email, password } })
    ).body;
    return {
      ...user,
      token,
      call: (method, url, body) => call(method, url, { token, body }),
    };
  }
  const signIn = (email, given = password) =>
    call("POST", "/auth/login", { body: { email, password: given } });
  /** A new workspace with its captain. */
  async function team() {
    const captain = await signUp();
    const workspace = (
      await captain.call("POST", "/workspaces", {
        teamNumber: 4321,
        teamName: "Gears",
      })
    ).body;
    const addMember = async () => {
      const member = await signUp();
      await member.call("POST", "/workspaces/join", {
        joinCode: workspace.joinCode,
      });
      return member;
    };
    return {
      captain,
      workspace,
      path: `/workspaces/${workspace.id}`,
      addMember,
    };
  }
  return { call, signUp, signIn, team };
}

/** The real server in this process, closed after the test. `overrides` go over its settings. */
export async function testServer(
  engine = "sqlite",
  { env, ...overrides } = {},
) {
  env ??= await emptyStorage(engine);
  const settings = { ...readSettings(env), ...overrides };
  const app = await buildApp(settings);
  onTestFinished(() => app.close());
  const api = apiOver(async (request) => {
    const { statusCode, headers, body, rawPayload } = await app.inject(request);
    return { status: statusCode, headers, text: body, bytes: rawPayload };
  });
  async function upload({ token }, fields, file) {
    const payload = new FormData();
    payload.append("file", new Blob([file]), "photo.jpg");
    for (const [name, value] of Object.entries(fields))
      payload.append(name, value);
    return api.call("POST", "/media", { token, payload });
  }
  return { app, env, settings, upload, ...api };
}

/** Leaves a server as a dead disk would: knowing no account or workspace. A restore then keeps nothing newer. */
export async function loseDatabase(db) {
  for (const table of [...accessTables].reverse())
    await db.deleteFrom(table).execute();
}

export const now = (laterMs = 0) =>
  new Date(Date.now() + laterMs).toISOString();

/** Follows a workspace's changes to the end. */
export async function pullAll(user, path, since) {
  const [records, pages] = [[], []];
  for (let more = true; more;) {
    const { body } = await user.call(
      "GET",
      `${path}/changes${since ? `?since=${since}` : ""}`,
    );
    records.push(...Object.values(body.items).flat());
    pages.push(body);
    ({ more, cursor: since } = body);
  }
  return { records, pages, cursor: since };
}
