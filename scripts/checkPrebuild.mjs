// Generates the native projects in a temporary folder and checks what they ask of the phone.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const modules = join(root, "node_modules");
const folder = mkdtempSync(join(tmpdir(), "toolbox-prebuild-"));
const read = (path) => readFileSync(join(folder, path), "utf8");

function checkAndroid() {
  const asked = read("android/app/src/main/AndroidManifest.xml")
    .match(/<uses-permission [^>]+>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'));
  assert.deepEqual(
    asked.map((tag) => /name="[^"]*\.(\w+)"/.exec(tag)[1]).sort(),
    [
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "READ_EXTERNAL_STORAGE",
      "SCHEDULE_EXACT_ALARM",
      "USE_EXACT_ALARM",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ],
  );
  assert.match(
    asked.find((tag) => tag.includes("SCHEDULE_EXACT_ALARM")),
    /maxSdkVersion="32"/,
  );
  assert.match(
    read("android/gradle.properties"),
    /^AsyncStorage_db_size_in_MB=512$/m,
  );
}

function checkIos() {
  const info = read("ios/RoboticsToolbox/Info.plist");
  assert.match(
    info,
    /NSCameraUsageDescription<\/key>\s*<string>[^<]*robots[^<]*QR codes/,
  );
  assert.match(
    info,
    /NSPhotoLibraryUsageDescription<\/key>\s*<string>[^<]*photo of a robot/,
  );
  assert.match(
    info,
    /NSLocalNetworkUsageDescription<\/key>\s*<string>[^<]*your team/,
  );
  assert.match(info, /UIApplicationSceneManifest/);
  assert.doesNotMatch(info, /Microphone|FaceID|Location|UIBackgroundModes/);
  assert.doesNotMatch(
    read("ios/RoboticsToolbox/RoboticsToolbox.entitlements"),
    /aps-environment/,
  );
}

try {
  for (const name of ["app.json", "package.json", "assets", "plugins"])
    cpSync(join(root, "mobile", name), join(folder, name), { recursive: true });
  symlinkSync(modules, join(folder, "node_modules"), "junction");
  execFileSync(
    process.execPath,
    [
      join(modules, "expo/bin/cli"),
      "prebuild",
      "--no-install",
      "--template",
      join(modules, "expo/template.tgz"),
    ],
    {
      cwd: folder,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
      stdio: "inherit",
    },
  );
  checkAndroid();
  checkIos();
  console.log(
    "The native projects ask for the expected permissions and no others.",
  );
} finally {
  rmSync(folder, { recursive: true, force: true });
}
