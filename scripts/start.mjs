import { install } from "./shell.mjs";

await install();
await import("./build.mjs");
await import("../dist/server/cli.js");
