/* global __dirname */
const [untransformed, ...otherUntransformed] = require("jest-expo/jest-preset").transformIgnorePatterns;

const ES_MODULES = "@rn-primitives|@reduxjs/toolkit|immer|react-redux";

const project = (platform, testMatch) => ({
  displayName: platform,
  rootDir: __dirname,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "./test/setup.js"],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
    ],
  },
  transformIgnorePatterns: [untransformed.replace("(?!(", `(?!(${ES_MODULES}|`), ...otherUntransformed],
  clearMocks: true,
});

module.exports = {
  projects: [
    project("ios", ["<rootDir>/**/*.test.{ts,tsx}"]),
    project("android", ["<rootDir>/index.test.tsx", "<rootDir>/src/ports/**/*.test.ts"]),
  ],
  // The first test that draws the app also compiles it.
  testTimeout: 180_000,
  maxWorkers: 2,
};
