import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { text } from "node:stream/consumers";
import { build } from "esbuild";
import { afterAll, beforeAll, onTestFinished } from "vitest";
import { dependencies } from "../../package.json";
import { apiOver } from "./support";

/** Bundles the command for one test file, and runs it as real processes. */
export function builtCommand() {
  const folder = mkdtempSync(join(tmpdir(), "toolbox-command-"));
  const outfile = join(folder, "cli.mjs");
  beforeAll(async () => {
    symlinkSync(
      resolve("node_modules"),
      join(folder, "node_modules"),
      "junction",
    );
    await build({
      entryPoints: ["server/src/cli.ts"],
      outfile,
      bundle: true,
      platform: "node",
      format: "esm",
      external: Object.keys(dependencies),
    });
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  function launch(env, args) {
    const child = spawn(process.execPath, [outfile, ...args], { env });
    const exited = once(child, "exit");
    const stop = (signal) => (child.kill(signal), exited);
    onTestFinished(() => stop("SIGKILL"));
    return { child, exited, stop };
  }
  const run = (...command) => runWith("", ...command);
  async function runWith(input, env, ...args) {
    const { child, exited } = launch(env, args);
    child.stdin.end(input);
    const [out, err, [code]] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      exited,
    ]);
    return { out, err, code };
  }
  async function start(env) {
    const { child, stop } = launch(env, []);
    const failed = text(child.stderr).then((err) => [`It stopped: ${err}`]);
    const [line] = await Promise.race([once(child.stdout, "data"), failed]);
    const origin = /https?:\/\/127\.0\.0\.1:\d+(?=\/app\/)/.exec(line)?.[0];
    if (!origin) throw new Error(String(line));
    const api = apiOver(async ({ method, url, headers, payload }) => {
      const reply = await fetch(origin + url, {
        method,
        headers,
        body: payload,
      });
      return {
        status: reply.status,
        headers: { "content-type": reply.headers.get("content-type") },
        text: await reply.text(),
      };
    });
    const as = ({ token }) => ({
      call: (method, url, body) => api.call(method, url, { token, body }),
    });
    return { origin, stop, as, ...api };
  }
  return { run, runWith, start };
}
