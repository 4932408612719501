import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,vision,server}/src/**/*.test.ts", "test/{api,sync,vision}/**/*.test.ts"],
    globalSetup: "test/downloadModels.ts",
    // Many tests run the real models, which keep two cores busy each.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
