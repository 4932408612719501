import { aGarment } from "../../../test/records";
import { i18n } from "../../i18n/i18n";
import { filterGarments, NO_FILTER } from "./filterGarments";

const garments = [
  aGarment({ id: "tee", kind: "tShirt", colour: "white", tags: ["Été"] }),
  aGarment({ id: "shirt", kind: "shirt", colour: "lightBlue", style: "smart", tags: ["work", "Été"] }),
  aGarment({ id: "jeans", category: "bottom", kind: "jeans", colour: "blue" }),
];

test.each([
  [{ query: "  " }, ["tee", "shirt", "jeans"]],
  [{ query: "tshirt" }, ["tee"]],
  [{ query: " SHIRT  blue " }, ["shirt"]],
  [{ query: "ete" }, ["tee", "shirt"]],
  [{ query: "smart" }, ["shirt"]],
  [{ query: ".*" }, []],
  [{ colours: ["white", "blue"] }, ["tee", "jeans"]],
  [{ tags: ["work", "Été"] }, ["shirt"]],
  [{ colours: ["blue"], tags: ["work"] }, []],
])("%j finds %j", (filter, ids) => {
  expect(filterGarments(garments, { ...NO_FILTER, ...filter }, i18n.t).map(({ id }) => id)).toEqual(ids);
});
