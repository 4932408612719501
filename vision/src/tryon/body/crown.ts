import { noise } from "../../geometry/noise";
import { across, between, direction, dot, subtract } from "../../geometry/point";
import { bell, lerp, mean, smoothStep } from "../../geometry/scalar";
import { middleOf, widthOf } from "../../geometry/strip";
import { rowsOf, unionOf, where } from "../../image/area";
import { blendColours, colourBetween } from "../../image/colour";
import { grow, shrink } from "../../image/distance";
import { areaOf, cropMask, pixelCentre } from "../../image/mask";
import { colourAt, cropRaster, paintPixel, type Raster } from "../../image/raster";
import { indicesIn } from "../../image/shapes";
import { spreadColour } from "../../image/spread";
import { createLayer, type Layer } from "../draw/layer";
import type { Figure } from "./figure";
import type { BodyParts } from "./frame";
import { cheeksOf } from "./jaw";

/** In units from between the ears, level with the eyes: a head of flattened hair, and how far down it goes. */
const HEAD = { halfWidth: 0.19, above: 0.25, below: 0.24 };
/** In units. A head that is near the camera is larger than its body suggests. */
const FACE_WIDTH = 0.26;
/** In square units: less cloth than this on the skull is a collar's tip. */
const LEAST_HIDDEN = 0.012;
/** How many locks and strands lie between the parting and the edge, and the shares of light by which they differ. */
const STREAKS = [
  [3, 0.3],
  [9, 0.22],
  [21, 0.14],
] as const;

/** The hair that a hood hid. It falls from a parting round the skull, in the colours of the hair that shows. */
export const drawCrown = (
  photo: Raster,
  head: Pick<Figure, "pose" | "jaw" | "unit">,
  parts: BodyParts,
): Layer | null => {
  const { pose, jaw } = head;
  const unit = mean([head.unit, widthOf(cheeksOf(head)) / FACE_WIDTH]);
  const hub = { x: between(middleOf(pose.ear), middleOf(cheeksOf(head))).x, y: jaw.brow.y };
  const down = direction(jaw.brow, jaw.chin);
  /** In radii of the head. */
  const placeOf = (x: number, y: number) => {
    const [aside, below] = [across(down), down].map((axis) => dot(subtract({ x, y }, hub), axis) / unit);
    const [u, v] = [aside / HEAD.halfWidth, below / (below < 0 ? HEAD.above : HEAD.below)];
    return { u, v, out: Math.sqrt(u * u + (v < 0 ? v * v : v ** 4)) };
  };
  const cloth = unionOf(parts.outer, parts.top, parts.dress);
  const hidden = where(rowsOf(cloth, 0, hub.y), (x, y) => Number(placeOf(x, y).out < 1.2));
  if (areaOf(hidden) < LEAST_HIDDEN * unit ** 2) return null;

  const layer = createLayer(
    { left: hub.x - 0.3 * unit, top: hub.y - 0.3 * unit, width: 0.6 * unit, height: 0.6 * unit },
    photo,
  );
  const [view, hair] = [cropRaster(photo, layer), shrink(cropMask(parts.hair, layer), 2)];
  if (indicesIn(hair).length === 0) return null;
  const [near, usual] = [spreadColour(view, hair), colourBetween(view, indicesIn(hair), 0.3, 0.85)];
  const room = grow(cropMask(parts.whole, layer), 1).data;
  room.forEach((share, index) => {
    const pixel = pixelCentre(layer, index);
    const { u, v, out } = placeOf(layer.left + pixel.x, layer.top + pixel.y);
    // Strands leave the parting sideways, one behind the other, and then hang.
    const strand = Math.sqrt(u * u + 0.75 * Math.min(0, v) ** 2) * 1.6 + 7 * Math.sign(u);
    const along = Math.atan2(Math.abs(u), -v);
    const streaks = STREAKS.reduce(
      (sum, [count, depth]) => sum + depth * noise(count * strand, 2.5 * along + count),
      1,
    );
    const light =
      streaks *
      lerp(1.1, 0.55, smoothStep(-0.5, 0.6, v)) *
      (1 + 0.3 * bell(along, 0.65, 0.25) - 0.5 * bell(u, 0, 0.09));
    const opacity =
      share *
      smoothStep(1.02, 0.95, out + 0.035 * noise(3 * along, 9 * strand) + 0.15 * Math.max(0, v) * noise(12 * u, 0.5));
    paintPixel(layer, index, blendColours(colourAt(near, pixel), usual, smoothStep(0.5, 1, out)), opacity, light);
  });
  return layer;
};
