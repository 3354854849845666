import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { root } from "../shell.mjs";
import { scriptsOf } from "./pages.mjs";

const limitKb = 400;
const heavyLibraries = [
  "axios",
  "entities",
  "fast-xml-parser",
  "fflate",
  "ml-matrix",
  "papaparse",
  "qrcode",
  "react-hook-form",
  "react-native-gesture-handler",
  "react-native-reanimated",
  "zod",
  "zxing-wasm",
];

/** The gzip size of what a built app must run before its first screen. */
export function startScriptKb(folder = join(root, "dist/web")) {
  const bytes = scriptsOf(folder, "cached.html").reduce(
    (sum, { file }) => sum + gzipSync(readFileSync(file)).length,
    0,
  );
  return Math.round(bytes / 1000);
}

/** What makes the last build slow to start. The build warns of these, and a test fails on them. */
export function startScriptProblems() {
  const chains = JSON.parse(
    readFileSync(join(root, "mobile/.expo/start-libraries.json"), "utf8"),
  );
  const problems = heavyLibraries
    .filter((name) => name in chains)
    .map(
      (name) =>
        `${name} loads before Home, through ${chains[name].join(" → ")}.`,
    );
  if (startScriptKb() > limitKb)
    problems.push(`The script at start is over ${limitKb} kB with gzip.`);
  return problems.map(
    (problem) => `${problem} See "Loading" in docs/architecture.md.`,
  );
}
