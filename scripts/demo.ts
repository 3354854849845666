import { signedInSchema, workspaceSchema } from "@toolbox/rules/api";
import { demoRecords, demoTeam } from "@toolbox/rules/demo";
import { writeForCopy } from "@toolbox/rules/merge";
import { shippedSeasons } from "@toolbox/rules/season";
import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

const inProject = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));
const credentials = { email: "demo@example.org", password: "simulated" };

async function fill(url: string): Promise<void> {
  let token = "";
  async function send(
    method: string,
    path: string,
    body: object,
  ): Promise<unknown> {
    const reply = await fetch(url + path, {
      method,
      headers: {
        "content-type": "application/json",
        authorization: `Bearer ${token}`,
      },
      body: JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(`${method} ${path}: ${await reply.text()}`);
    return reply.json();
  }
  const signedIn = signedInSchema.parse(
    await send("POST", "/auth/signup", { ...credentials, displayName: "Demo" }),
  );
  ({ token } = signedIn);
  const { id, seasonId } = workspaceSchema.parse(
    await send("POST", "/workspaces", demoTeam),
  );
  const records = demoRecords({
    season: shippedSeasons().find((season) => season.id === seasonId)!,
    workspaceId: id,
    userId: signedIn.user.id,
    now: Date.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  for (const [name, list] of Object.entries(records))
    for (const record of list)
      await send(
        "PUT",
        `/workspaces/${id}/${name}/${record.id}`,
        writeForCopy(record),
      );
}

const dataDir = inProject("demo-data");
const fresh = !existsSync(dataDir);
// The password is public, so the demo stays on this computer and out of any real database.
const server = spawn(process.execPath, [inProject("dist/server/cli.js")], {
  env: {
    ...process.env,
    DATA_DIR: dataDir,
    HOST: "127.0.0.1",
    DATABASE_URL: undefined,
    TLS_CERT: undefined,
    TLS_KEY: undefined,
  },
  stdio: ["ignore", "pipe", "inherit"],
});
server.on("exit", (code) => process.exit(code ?? 0));
process.on("exit", () => server.kill());
process.on("SIGTERM", () => server.kill());
const url = await new Promise<string>((resolve) =>
  server.stdout.on("data", (text) => {
    const address = /(http:\/\/127\.0\.0\.1:\d+)\/app\//.exec(
      String(text),
    )?.[1];
    if (address) resolve(address);
  }),
);
if (fresh) await fill(url);
console.log(`A simulated competition is open at ${url}/app/
Sign in as ${credentials.email} with the password "${credentials.password}".
Delete demo-data/ to start again.`);
