import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const chromiumNames = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "chrome.exe",
];
const onPath = (names) =>
  (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)));

const disabledFeatures = [
  // Each new window loads two hidden pages for its address bar, which costs a second of CPU.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // Chromium reads only one such list, so Playwright's own is repeated here. It stops calls to
  // Google, and behaviour that gets in the way of navigation and request routing.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SuppressFullscreenFromUnfocusedView",
  "TcpPortRandomizationWin",
  "ThirdPartyStoragePartitioning",
];

/** Without an `executablePath`, Playwright uses the browser that it installed. */
export const launchOptions = {
  executablePath:
    process.env.CHROME_PATH ??
    [
      ...onPath(chromiumNames),
      "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
    ].find(existsSync),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--no-first-run",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    `--disable-features=${disabledFeatures.join(",")}`,
  ],
};

/** Why the WebKit tests can't run on this computer, if they can't. */
export function whyNoWebKit() {
  const installed =
    onPath(["Xvfb"]).some(existsSync) &&
    spawnSync("/usr/bin/python3", [
      "-c",
      "import gi; gi.require_version('WebKit2', '4.1')",
    ]).status === 0;
  return installed
    ? undefined
    : "Skipping the WebKit tests. They need Linux with the packages xvfb, gir1.2-webkit2-4.1 and python3-gi.";
}
