// Fails if an exported phone bundle was built from anything in dev/.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const folder = process.argv[2];
const maps = readdirSync(folder, { recursive: true }).filter((file) => file.endsWith(".map"));
assert.equal(maps.length, 2, "expected a source map for iOS and one for Android");

for (const map of maps) {
  const { sources } = JSON.parse(readFileSync(join(folder, map), "utf8"));
  const ours = sources.filter((source) => !/node_modules\/(?!@penderie\/)/.test(source));
  assert(
    ours.some((source) => source.includes("createApp")),
    `${map} does not list the app's sources`,
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)dev\//.test(source)),
    [],
    `${map} holds code from dev/`,
  );
  console.log(`${map}: ${ours.length} files of ours, none from dev/`);
}
