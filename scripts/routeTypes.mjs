// Has expo-router write the types of the app's routes, so that tsc checks every href.
import { rmSync, statSync } from "node:fs";
import { join } from "node:path";
import { expoEnv, root, run } from "./shell.mjs";

const types = join(root, "mobile/.expo/types/router.d.ts");
rmSync(types, { force: true });
run("npx expo customize tsconfig.json", { cwd: "mobile", env: expoEnv });
// Expo only logs a failure, and without the file any text would pass as an href.
statSync(types);
