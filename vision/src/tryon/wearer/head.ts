import { noise } from "../../geometry/noise";
import { across, direction, distance, dot, type Point, subtract } from "../../geometry/point";
import { lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, widthOf } from "../../geometry/strip";
import { type Area, firm, nearnessTo, unionOf, where, without } from "../../image/area";
import { isInside, sampleMask } from "../../image/mask";
import { chinOf, type Figure } from "../body/figure";
import { fadeLayer, type Layer } from "../draw/layer";
import { liftFinely } from "../draw/lift";
import type { Scene } from "../scene";

/** In units: how far hair thins out toward its ends. */
const WISPS = 0.03;
/** In the picture's pixels, so that Refine has finer strands. */
const STRAND = { width: 1.7, length: 30 };

/** How many units a point lies below the line of the jaw. */
const belowJawOf = ({ pose, unit }: Figure): ((point: Point) => number) => {
  const [eyes, chin] = [middleOf(pose.eye), chinOf(pose)];
  const down = direction(eyes, chin);
  const halfWidth = Math.max(0.6 * widthOf(pose.ear), 0.15 * unit);
  const length = distance(eyes, chin);
  return (point) => {
    const offset = subtract(point, chin);
    const rise = Math.min(0.5, 0.55 * (dot(offset, across(down)) / halfWidth) ** 2);
    return (dot(offset, down) + rise * length) / unit;
  };
};

/** Face, hair, glasses and head covering: what stays in front of every garment, pixel for pixel. */
export const headMask = ({ figure, parts }: Scene): Area => {
  const belowJaw = belowJawOf(figure);
  const face = where(without(parts.skin, parts.arms), (x, y) => smoothStep(0.05, 0.015, belowJaw({ x, y })));
  return firm(unionOf(face, parts.hair, parts.glasses, parts.head));
};

/** The head from the photo. Hair that lay on the old clothes ends in strands rather than along its mask's edge. */
export const liftHead = (head: Area, oldClothes: Area, scene: Scene): Layer => {
  const { parts, figure, zoom } = scene;
  const reach = WISPS * figure.unit;
  const near = nearnessTo({ ...oldClothes, box: head.box }, reach);
  const lowerLip = middleOf(figure.pose.mouth).y + 0.025 * figure.unit;
  const [chin, belowJaw] = [chinOf(figure.pose).y, belowJawOf(figure)];
  return fadeLayer(liftFinely(head, scene), (x, y) => {
    const point = { x: x / zoom, y: y / zoom };
    if (point.y < lowerLip) return 1;
    const isSkin = sampleMask(parts.skin, point.x, point.y);
    const fromCollar = reach - sampleMask(near, point.x, point.y);
    // A chin that lay in a scarf has its ragged edge and its colour.
    const offCollar = isInside(parts.head)(point.x, point.y) ? 1 : smoothStep(0.5, 4, fromCollar);
    // Under the jaw skin melts into the neck, or its shadow would draw a line there. It does so sooner by the old collar.
    if (isSkin > 0.4) {
      const byCollar = smoothStep(reach, 0.2 * reach, fromCollar);
      return offCollar * smoothStep(lerp(0.042, 0.015, byCollar), lerp(0.015, -0.005, byCollar), belowJaw(point));
    }
    if (point.y < chin) return offCollar;
    const toEnd = 1 - sampleMask(near, point.x, point.y + 0.25 * reach) / reach;
    const strands = noise(x / STRAND.width + noise(x / 14, y / 11), y / STRAND.length);
    const thinning = 1 - smoothStep(-0.1, 0.75, toEnd + 0.22 * (1 - toEnd) * strands);
    return 1 - thinning * (1 - isSkin - sampleMask(parts.head, point.x, point.y));
  });
};
