import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const names = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "chrome.exe",
];
const onPath = (process.env.PATH ?? "")
  .split(delimiter)
  .flatMap((folder) => names.map((name) => join(folder, name)));

/** Without an `executablePath`, Playwright uses the browser that it installed. */
export const launchOptions = {
  executablePath:
    process.env.CHROME_PATH ??
    [
      ...onPath,
      "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
    ].find(existsSync),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--no-first-run",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
  ],
};
