import { LIMITS, touchUpSchema } from "@penderie/core";
import { extendStroke, startStroke } from "./strokes";

const PHOTO = { width: 200, height: 400 };

const paint = (radius, pixels) =>
  pixels.reduce((stroke, pixel) => extendStroke(stroke, pixel, PHOTO), startStroke("erase", radius, PHOTO));

test("a stroke is kept in fractions of the photo, without points that add nothing", () => {
  const stroke = paint(10, [
    { x: 50, y: 100 },
    { x: 51, y: 100 },
    { x: 100, y: 300 },
  ]);
  expect(stroke).toEqual({
    brush: "erase",
    radius: 0.05,
    points: [
      { x: 0.25, y: 0.25 },
      { x: 0.5, y: 0.75 },
    ],
  });
});

test("the server accepts a long scribble with a huge brush that leaves the photo", () => {
  const scribble = Array.from({ length: 3000 }, (_, index) => (index % 2 ? { x: -50, y: -50 } : { x: 900, y: 900 }));
  const { strokes } = touchUpSchema.parse({ strokes: [paint(500, scribble)], quarterTurns: 0 });
  expect(strokes[0].points).toHaveLength(LIMITS.pointsPerStroke);
});
