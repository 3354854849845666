import { defineConfig } from "vitest/config";

// `*.test.ts` runs here in plain Node. `*.test.tsx` needs React Native and runs under Jest.
export default defineConfig({
  test: {
    include: ["{rules,server,mobile,scripts}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
