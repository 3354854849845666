import { launchOptions, whyNoWebKit } from "./browser.mjs";
import { expoEnv, install, run } from "./shell.mjs";

await install();
await import("./build.mjs");
if (!launchOptions.executablePath) {
  console.log(
    "No Chromium or Chrome on PATH or in CHROME_PATH. Installing one…",
  );
  run("npx playwright install chromium");
}

run("npx vitest run");
run("npx jest -c mobile/jest.config.js");
const noWebKit = whyNoWebKit();
if (noWebKit) console.log(noWebKit);
run("npx playwright test");
run("node scripts/checkPrebuild.mjs");
run("npx expo export --platform ios --platform android --no-bytecode", {
  cwd: "mobile",
  env: expoEnv,
});
