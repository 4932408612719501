import { clamp } from "react-native-reanimated";
import type { Box, Point, Size } from "../../utils/geometry";

/** How the photo lies on the canvas. Canvas points are measured from the canvas's middle. */
export type Camera = {
  /** The photo's pixel that is in the middle of the canvas. */
  centre: Point;
  /** Canvas points for each pixel of the photo. */
  scale: number;
  /** Clockwise. */
  quarterTurns: number;
};

/** The share of the canvas that a framed piece fills, which leaves room to restore what the cutout missed. */
const FRAMED_SHARE = 0.86;
const MAX_SCALE = 8;

const turned = (point: Point, quarterTurns: number): Point =>
  quarterTurns % 4 === 0 ? point : turned({ x: -point.y, y: point.x }, quarterTurns - 1);

export const framing = (box: Box, canvas: Size, quarterTurns: number): Camera => {
  const extent = turned({ x: box.width, y: box.height }, quarterTurns);
  return {
    centre: { x: box.left + box.width / 2, y: box.top + box.height / 2 },
    scale: FRAMED_SHARE * Math.min(canvas.width / Math.abs(extent.x), canvas.height / Math.abs(extent.y)),
    quarterTurns,
  };
};

export const toPhoto = ({ centre, scale, quarterTurns }: Camera, onCanvas: Point): Point => {
  const { x, y } = turned(onCanvas, 4 - quarterTurns);
  return { x: centre.x + x / scale, y: centre.y + y / scale };
};

export const dragged = (camera: Camera, by: Point): Camera => ({
  ...camera,
  centre: toPhoto(camera, { x: -by.x, y: -by.y }),
});

/** What lies under the focus stays there. */
export const zoomed = (camera: Camera, factor: number, focus: Point, minScale: number): Camera => {
  const scale = clamp(camera.scale * factor, minScale, MAX_SCALE);
  return dragged({ ...camera, scale, centre: toPhoto(camera, focus) }, focus);
};

export const keptInside = (point: Point, photo: Size): Point => ({
  x: clamp(point.x, 0, photo.width),
  y: clamp(point.y, 0, photo.height),
});

/** The SVG transform from the photo's pixels to the canvas. */
export const transformOf = ({ centre, scale, quarterTurns }: Camera, canvas: Size): string =>
  `translate(${canvas.width / 2} ${canvas.height / 2}) rotate(${90 * quarterTurns}) scale(${scale}) translate(${-centre.x} ${-centre.y})`;
