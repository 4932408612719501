import expo from "eslint-config-expo/flat.js";
import i18next from "eslint-plugin-i18next";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const WORKSPACES = ["core", "vision", "server", "app", "dev"];

const importsOnly = (workspace, allowed) => ({
  files: [`${workspace}/**`],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: WORKSPACES.filter((other) => other !== workspace && !allowed.includes(other)).map((other) => ({
          regex: `^(@penderie/${other}(/|$)|(\\.\\./)+${other}/${other === "dev" ? "" : "src/"})`,
          message: `${workspace}/ must not depend on ${other}/.`,
        })),
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.data", "**/.venv", "{app,dev}/{ios,android}", "data", "test-results"]),
  { files: ["**/*.{ts,tsx,js}"], extends: [typescript.configs.strict] },
  { files: ["{app,dev}/**/*.{ts,tsx,js}"], ignores: ["dev/server/**"], extends: [expo] },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  { files: ["**/*.test.*", "test/**"], rules: { "@typescript-eslint/no-non-null-assertion": "off" } },
  { files: ["{app,dev}/**/*.js"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  { files: ["app/src/**/*.tsx"], ignores: ["**/*.test.tsx"], extends: [i18next.configs["flat/recommended"]] },
  importsOnly("core", []),
  importsOnly("vision", ["core"]),
  importsOnly("server", ["core", "vision"]),
  importsOnly("app", ["core"]),
);
