import { dragged, framing, toPhoto, zoomed } from "./camera";

const PIECE = { left: 100, top: 200, width: 200, height: 400 };
const CANVAS = { width: 300, height: 600 };

const near = ({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

test("after a clockwise turn, the right of the canvas shows the top of the photo", () => {
  const camera = framing(PIECE, CANVAS, 1);
  expect(toPhoto(camera, { x: 200 * camera.scale, y: 0 })).toEqual(near({ x: 200, y: 200 }));
  expect(400 * camera.scale).toBeLessThan(CANVAS.width);
});

describe.each([0, 1, 2, 3])("after %d quarter turns", (quarterTurns) => {
  const camera = framing(PIECE, CANVAS, quarterTurns);
  const finger = { x: 40, y: -90 };

  test("zooming keeps the photo under the fingers", () => {
    const closer = zoomed(camera, 2, finger, 0);
    expect(closer.scale).toBe(2 * camera.scale);
    expect(toPhoto(closer, finger)).toEqual(near(toPhoto(camera, finger)));
  });

  test("the photo follows a drag", () => {
    expect(toPhoto(dragged(camera, finger), finger)).toEqual(near(camera.centre));
  });
});
