import { LIMITS, type Stroke } from "@penderie/core";
import type { Point, Size } from "../../utils/geometry";
import { keptInside } from "./camera";

/** The widest brush that the server takes, as a fraction of the photo's width. */
const MAX_RADIUS = 0.25;
/** Points closer together than this share of the radius add nothing to the stroke's shape. */
const MIN_STEP = 0.2;

export const startStroke = (brush: Stroke["brush"], radiusInPixels: number, photo: Size): Stroke => ({
  brush,
  radius: Math.min(MAX_RADIUS, radiusInPixels / photo.width),
  points: [],
});

export const extendStroke = (stroke: Stroke, pixel: Point, photo: Size): Stroke => {
  const { x, y } = keptInside(pixel, photo);
  const last = stroke.points.at(-1);
  const step = last ? Math.hypot(x - last.x * photo.width, y - last.y * photo.height) : Infinity;
  if (step < MIN_STEP * stroke.radius * photo.width || stroke.points.length >= LIMITS.pointsPerStroke) return stroke;
  return { ...stroke, points: [...stroke.points, { x: x / photo.width, y: y / photo.height }] };
};

/** What an SVG path needs to draw the stroke in the photo's pixels. A single point is a dot. */
export const pathOf = ({ points, radius }: Stroke, photo: Size) => {
  const pixels = points.map(({ x, y }) => `${x * photo.width} ${y * photo.height}`);
  return {
    d: `M${pixels[0]}L${pixels.join("L")}`,
    strokeWidth: 2 * radius * photo.width,
    strokeLinecap: "round",
    strokeLinejoin: "round",
    fill: "none",
  } as const;
};
