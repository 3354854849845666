// npm runs this before it packs, and when it installs from a git address.
if (!process.env.SKIP_PREPARE) await import("./build.mjs");
