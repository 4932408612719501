import { adviceFor } from "./advice";

const TOP = { category: "top", warmth: 2 };
const JACKET = { category: "outer", warmth: 3 };

test.each([
  ["rain", [TOP, JACKET], { warmth: 3, outerReason: "rain" }, true],
  ["noOuter", [TOP], { warmth: 3, outerReason: "rain" }, true],
  ["nearest", [TOP, JACKET], { warmth: 4, outerReason: "cold" }, true],
  ["season", [TOP], { warmth: 3, outerReason: null }, false],
  ["hot", [TOP], { warmth: 1, outerReason: null }, true],
])("Pip says %s", (advice, pieces, climate, hasForecast) => {
  expect(adviceFor(pieces, climate, hasForecast)).toBe(advice);
});
