import { across, direction, distance, dot, subtract } from "../../geometry/point";
import { smoothStep } from "../../geometry/scalar";
import { middleOf, widthOf } from "../../geometry/strip";

import { chinOf } from "../body/shoulders";
import type { Scene } from "../scene";
import { type Area, firm, unionOf, where } from "./masks";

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
