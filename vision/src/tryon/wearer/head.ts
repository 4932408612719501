import { across, direction, distance, dot, subtract } from "../../geometry/point";
import { noise } from "../../geometry/noise";
import { smoothStep } from "../../geometry/scalar";
import { middleOf, widthOf } from "../../geometry/strip";
import { sampleMask } from "../../image/mask";
import { chinOf } from "../body/shoulders";
import { fadeLayer, type Layer } from "../draw/layer";
import { liftFinely } from "../draw/lift";
import type { Scene } from "../scene";
import { type Area, firm, nearnessTo, unionOf, where } from "../../image/area";

/** In units: how far hair thins out toward its ends. */
const WISPS = 0.03;
/** In the picture's pixels, so that Refine has finer strands. */
const STRAND = { width: 1.7, length: 30 };

/** Face, hair, glasses and head covering: what stays in front of every garment, pixel for pixel. */
export const headMask = ({ figure: { pose, unit }, parts }: Scene): Area => {
  const [eyes, chin] = [middleOf(pose.eye), chinOf(pose)];
  const down = direction(eyes, chin);
  const halfWidth = Math.max(0.6 * widthOf(pose.ear), 0.15 * unit);
  const length = distance(eyes, chin);
  const face = where(parts.skin, (x, y) => {
    const offset = subtract({ x, y }, chin);
    const jaw = -0.55 * length * (dot(offset, across(down)) / halfWidth) ** 2;
    return smoothStep(0.05 * unit, 0.015 * unit, dot(offset, down) - Math.max(jaw, -0.5 * length));
  });
  return firm(unionOf(face, parts.hair, parts.glasses, parts.head));
};

/** The head from the photo. Hair that lay on the old clothes ends in strands rather than along its mask's edge. */
export const liftHead = (head: Area, oldClothes: Area, scene: Scene): Layer => {
  const { parts, figure, zoom } = scene;
  const reach = WISPS * figure.unit;
  const near = nearnessTo({ ...oldClothes, box: head.box }, reach);
  const chin = chinOf(figure.pose).y;
  return fadeLayer(liftFinely(head, scene), (x, y) => {
    if (y / zoom < chin) return 1;
    const toEnd = 1 - sampleMask(near, x / zoom, y / zoom + 0.25 * reach) / reach;
    const strands = noise(x / STRAND.width + noise(x / 14, y / 11), y / STRAND.length);
    const thinning = 1 - smoothStep(-0.1, 0.75, toEnd + 0.22 * (1 - toEnd) * strands);
    return 1 - thinning * (1 - sampleMask(parts.skin, x / zoom, y / zoom) - sampleMask(parts.head, x / zoom, y / zoom));
  });
};
