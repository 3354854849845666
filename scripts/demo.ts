import { signedInSchema, workspaceSchema } from "@toolbox/rules/api";
import {
  alliances,
  competitionId,
  matchId,
  teamScoutId,
  type CollectionName,
} from "@toolbox/rules/records";
import { shippedSeasons } from "@toolbox/rules/season";
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { lineup, simulateRobot, teams } from "./simulation";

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
  const season = shippedSeasons().find(({ id }) => id === "biobuzz-2026")!;
  ({ token } = signedInSchema.parse(
    await send("POST", "/auth/signup", { ...credentials, displayName: "Demo" }),
  ));
  const workspace = workspaceSchema.parse(
    await send("POST", "/workspaces", {
      teamNumber: 90001,
      teamName: "Simulated team",
      seasonId: season.id,
    }),
  );
  const now = new Date().toISOString();
  const put = (collection: CollectionName, id: string, fields: object) =>
    send("PUT", `/workspaces/${workspace.id}/${collection}/${id}`, {
      ...fields,
      updatedAt: now,
    });

  const name = "Simulated competition";
  const date = now.slice(0, 10);
  const competition = competitionId(season.id, name, date);
  await put("competitions", competition, { name, date, chosenAt: now });
  for (const match of lineup)
    await put("matches", matchId(competition, match), {
      ...match,
      competitionId: competition,
    });
  for (const [index, { number: teamNumber, skill }] of teams.entries()) {
    await put("team-scouts", teamScoutId(workspace.id, teamNumber), {
      teamNumber,
      teamName: `Simulated ${String.fromCharCode(65 + index)}`,
      drivetrain: index % 3 ? "Mecanum" : "Tank",
      notes: "An invented team with simulated matches.",
    });
    // The last round is left for the visitor to scout.
    for (const match of lineup.slice(0, -4)) {
      const alliance = alliances.find((side) =>
        match[side].includes(teamNumber),
      );
      if (alliance)
        await put("match-scouts", randomUUID(), {
          teamNumber,
          alliance,
          matchNumber: match.number,
          competitionId: competition,
          scoutName: "Simulated",
          events: simulateRobot(season, skill),
        });
    }
  }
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
