import { expect, test } from "vitest";
import { evenly } from "../../../geometry/scalar";
import { blendColours } from "../../../image/colour";
import { readSkinResponse, USUAL_RESPONSE } from "./skinResponse";

const responseOf = (darkest, lightest) => {
  const colours = evenly(100, (share) => [...blendColours(darkest, lightest, share), 255]);
  return readSkinResponse({ width: 100, height: 1, data: colours.flat() }, [...colours.keys()]);
};

test("limbs keep their form beside a face that a flash has flattened", () => {
  expect(responseOf([215, 175, 155], [235, 200, 180]).shade[1]).toBeGreaterThan(0.9 * USUAL_RESPONSE.shade[1]);
});

test("their shade is as red or as grey as the face's", () => {
  const [red, grey] = [
    [130, 60, 35],
    [85, 78, 78],
  ].map((darkest) => responseOf(darkest, [230, 190, 170]).shade);
  expect(red[2] - red[0]).toBeGreaterThan(grey[2] - grey[0] + 0.2);
});
