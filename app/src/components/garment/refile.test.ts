import { aGarment } from "../../../test/records";
import { refile } from "./refile";

test.each([
  ["coat", { category: "outer", sleeveLength: "short", hemLength: "hip" }],
  ["jeans", { category: "bottom", sleeveLength: null, hemLength: "ankle" }],
  ["boots", { category: "shoes", sleeveLength: null, hemLength: null }],
])("a T-shirt filed as %s has only lengths that it can have", (kind, facts) => {
  expect(refile(aGarment(), kind)).toEqual({ kind, ...facts });
});
