import { expect } from "@playwright/test";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import { createInterface } from "node:readline";

function processFile(pid, name) {
  try {
    return readFileSync(`/proc/${pid}/${name}`, "utf8");
  } catch {
    // The process has ended meanwhile.
    return "";
  }
}

function descendantsOf(ancestor) {
  const all = readdirSync("/proc")
    .map(Number)
    .filter(Boolean)
    .map((pid) => ({
      pid,
      parent: Number(/^PPid:\s*(\d+)/m.exec(processFile(pid, "status"))?.[1]),
    }));
  const under = (top) =>
    all
      .filter(({ parent }) => parent === top)
      .flatMap(({ pid }) => [pid, ...under(pid)]);
  return under(ancestor);
}

/** WebKitGTK on a screen of its own. With no `dataFolder` it is a private tab. */
export async function launchWebKit(dataFolder?) {
  // Xvfb picks a free display, and ends once the browser has left it.
  const screen = spawn(
    "Xvfb",
    "-displayfd 1 -terminate -nolisten tcp -screen 0 800x1000x24".split(" "),
    {
      stdio: ["ignore", "pipe", "ignore"],
    },
  );
  const [display] = await once(screen.stdout, "data");
  const browser = spawn(
    "/usr/bin/python3",
    ["e2e/support/webkitBrowser.py", ...(dataFolder ? [dataFolder] : [])],
    {
      env: {
        ...process.env,
        DISPLAY: `:${parseInt(display)}`,
        GDK_BACKEND: "x11",
        GIO_USE_NETWORK_MONITOR: "base",
        GIO_USE_PROXY_RESOLVER: "dummy",
        NO_AT_BRIDGE: "1",
        WEBKIT_DISABLE_COMPOSITING_MODE: "1",
      },
    },
  );
  const ended = Promise.all([once(browser, "exit"), once(screen, "exit")]);
  const answers = createInterface(browser.stdout)[Symbol.asyncIterator]();
  let log = "";
  browser.stderr.on("data", (text) => (log += text));

  return {
    /** One of the commands in webkitBrowser.py. */
    async command(...words) {
      browser.stdin.write(`${JSON.stringify(words)}\n`);
      const line = await answers.next();
      if (line.done) throw new Error(`WebKit has ended.\n${log}`);
      const { value, error } = JSON.parse(line.value);
      if (error) throw new Error(error);
      return value;
    },
    /** As iOS does to an app in the background. IndexedDB lives in that process. */
    async endNetworkProcess() {
      const running = () =>
        descendantsOf(browser.pid).filter((pid) =>
          processFile(pid, "cmdline").includes("WebKitNetworkProcess"),
        );
      await expect.poll(running).toHaveLength(1);
      const [pid] = running();
      process.kill(pid, "SIGKILL");
      await expect.poll(running).not.toContain(pid);
    },
    async close() {
      browser.kill();
      screen.kill();
      await ended;
    },
  };
}
