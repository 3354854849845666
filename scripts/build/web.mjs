import { build } from "esbuild";
import { cpSync } from "node:fs";
import { basename, join } from "node:path";
import { root } from "../shell.mjs";
import { exportApp } from "./exportApp.mjs";
import { startScriptKb, startScriptProblems } from "./startScript.mjs";

const library = (path) => join(root, "node_modules", path);

/** The PDF viewer and the QR reader, which the app fetches by name. They are served with it so that they work offline. */
async function addReaders(folder) {
  for (const part of [
    "legacy/build/pdf.min.mjs",
    "legacy/build/pdf.worker.min.mjs",
    "standard_fonts",
    "wasm",
  ])
    cpSync(
      library(`pdfjs-dist/${part}`),
      join(folder, "pdfjs", basename(part)),
      {
        recursive: true,
      },
    );
  await build({
    absWorkingDir: library("pdfjs-dist/legacy/web"),
    entryPoints: ["pdf_viewer.mjs", "pdf_viewer.css"],
    outdir: join(folder, "pdfjs"),
    bundle: true,
    minify: true,
    format: "esm",
    loader: { ".svg": "empty", ".gif": "dataurl" },
    logLevel: "error",
  });
  await build({
    entryPoints: [join(root, "mobile/lib/device/codeReader.worker.ts")],
    outfile: join(folder, "read-codes.js"),
    bundle: true,
    minify: true,
    logLevel: "error",
  });
  cpSync(
    library("zxing-wasm/dist/reader/zxing_reader.wasm"),
    join(folder, "zxing_reader.wasm"),
  );
}

export async function buildWeb() {
  await exportApp("mobile", join(root, "dist/web"), addReaders);
  console.log(`The script at start is ${startScriptKb()} kB with gzip.`);
  for (const problem of startScriptProblems())
    console.warn(`Warning: ${problem}`);
}
