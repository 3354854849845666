import { defaultExclude, defineConfig } from "vitest/config";

// A test that needs another zone names it.
process.env.TZ = "UTC";

/** These start a real server, so `npm run test:fast` leaves them out. */
const withServer = [
  "server/**/*.test.ts",
  "mobile/lib/storage/migrations/upgradedServer.test.ts",
  "mobile/lib/workspace/{connect,safety,unlink}.test.ts",
  "mobile/lib/sync/{contract,simulation}.test.ts",
];

const project = (name, options) => ({
  test: {
    name,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    ...options,
  },
});

// `*.test.ts` runs here in plain Node. `*.test.tsx` needs React Native and runs under Jest.
export default defineConfig({
  test: {
    projects: [
      // Rules hold no state, so their test files share one load of the modules.
      project("rules", { include: ["rules/**/*.test.ts"], isolate: false }),
      project("app", {
        include: ["{mobile,scripts}/**/*.test.ts"],
        exclude: [...defaultExclude, ...withServer],
      }),
      project("server", { include: withServer }),
    ],
  },
});
