import { readFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { restore } from "../src/commands/restore";
import { readSettings } from "../src/settings";
import { emptyStorage, onPostgres, testServer } from "./support";

const dump = (name) => readFileSync(`fixtures/release-1/${name}.sql`, "utf8");

/** Storage as release 1.0.0 left it (`kind` "database"), or restored from its "backup". */
export async function release1Storage(engine, kind = "database") {
  const env = await emptyStorage(engine);
  if (kind === "backup") {
    const file = join(env.DATA_DIR, "saturday.sqlite");
    new Database(file).exec(dump("backup")).close();
    await restore(readSettings(env), file);
  } else if (env.DATABASE_URL)
    await onPostgres(dump("database.postgres"), env.DATABASE_URL);
  else
    new Database(join(env.DATA_DIR, "toolbox.sqlite"))
      .exec(dump("database.sqlite"))
      .close();
  return env;
}

/** Today's server on that storage, with the workspace's captain signed in. */
export async function release1Server(engine, kind = "database") {
  const server = await testServer(engine, {
    env: await release1Storage(engine, kind),
  });
  const {
    body: { token, user },
  } = await server.call("POST", "/auth/login", {
    body: { email: "captain@example.org", password: "a long password" },
  });
  const call = (method, url, body) => server.call(method, url, { token, body });
  const [workspace] = (await call("GET", "/workspaces")).body;
  return {
    ...server,
    captain: { ...user, token, call },
    workspace,
    path: `/workspaces/${workspace.id}`,
  };
}
