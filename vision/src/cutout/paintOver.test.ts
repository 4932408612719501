import { describe, expect, it } from "vitest";
import { unionOf } from "../image/area";
import { colourAt } from "../image/raster";
import { block, pictureOf } from "./blocks.fixture";
import { paintOver } from "./paintOver";

const TORSO = block(50, 30, 190, 270);
const [RED, NAVY, HAIR] = [
  [200, 0, 0],
  [0, 0, 120],
  [0, 255, 0],
];
const ABOUT_RED = RED.map((level) => expect.closeTo(level, -1));

describe("paintOver", () => {
  it("gives an open front a lining that is darker than the cloth, and darkest at its sides", () => {
    const lining = block(95, 30, 145, 270);
    const picture = pictureOf([TORSO, RED], [lining, HAIR]);
    paintOver(picture, TORSO, { hidden: block(0, 0, 0, 0), lining });
    expect(colourAt(picture, { x: 120, y: 150 })).toEqual([160, 0, 0]);
    expect(colourAt(picture, { x: 97, y: 150 })[0]).toBeLessThan(130);
  });

  it("paints the cloth itself over a long, narrow place in the middle", () => {
    const hidden = block(105, 30, 135, 200);
    const picture = pictureOf([TORSO, RED], [hidden, HAIR]);
    paintOver(picture, TORSO, { hidden });
    expect(colourAt(picture, { x: 120, y: 120 })).toEqual(ABOUT_RED);
  });

  it("keeps the cloth's colour out to the corners of a wide place", () => {
    const hidden = block(40, 20, 200, 130);
    const picture = pictureOf([TORSO, RED], [hidden, HAIR]);
    paintOver(picture, TORSO, { hidden });
    expect(colourAt(picture, { x: 55, y: 35 })).toEqual(ABOUT_RED);
  });

  it("takes what hair wholly hid from the other shoulder", () => {
    const hidden = block(55, 25, 100, 110);
    const picture = pictureOf(
      [TORSO, RED],
      [unionOf(block(65, 40, 90, 60), block(150, 40, 175, 60)), NAVY],
      [hidden, HAIR],
    );
    paintOver(picture, TORSO, { hidden });
    expect([50, 90].map((y) => colourAt(picture, { x: 78, y }))).toEqual([NAVY, RED]);
  });
});
