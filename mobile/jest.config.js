// A test that needs another zone names it.
process.env.TZ = "UTC";

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/setUp.js",
    ],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(uuid|"),
    ),
  };
};

module.exports = {
  testTimeout: 120_000,
  projects: [project("ios"), project("android")],
};
