import { marchTo } from "../../../geometry/path";
import { DOWN } from "../../../geometry/point";
import { lerp } from "../../../geometry/scalar";
import type { Patch } from "../../../geometry/strip";
import { areaOf, isInside, type Mask } from "../../../image/mask";
import { paintSolids } from "../../draw/solid";
import { flat, type PutOn } from "../prop";
import { measureWrist } from "./wrist";

/** Height over width: a necklace is never photographed as so flat a ring. */
const FLAT = 0.65;
/** The same for a stack of bangles. Anything taller with no hole in its middle is a pendant. */
const STACKED = 0.8;
/** The same for a thick ring that is seen from above. */
const ROUND = 1.05;
/** The share of its photo that a ring fills, when it is too thick for its size to go round a neck. */
const CHUNKY = 0.25;

export const isBracelet = (mask: Mask): boolean => {
  const { width, height } = mask;
  const isClosed = [0.35, 0.5, 0.65].some(
    (u) => marchTo({ x: u * width, y: 0 }, DOWN, height, isInside(mask)) < 0.25 * height,
  );
  const tallest = isInside(mask)(width / 2, height / 2) ? STACKED : ROUND;
  return isClosed && height < (areaOf(mask) > CHUNKY * width * height ? tallest : FLAT) * width;
};

/** The near side of the ring, on the wrist that a watch leaves free. */
export const putOnBracelet: PutOn = ({ mask, cutOut }, scene, { worn }) => {
  const wrist = measureWrist("left", worn, scene);
  const nearSide: Patch = (u, v) => ({ x: u * mask.width, y: lerp(0.3, 1, v) * mask.height });
  const layer = paintSolids([flat(nearSide, wrist.band((wrist.width * mask.height) / mask.width), cutOut)], scene);
  return { placed: [{ depth: "arms", layer, shadow: { strength: 0.4, lift: 0.008 } }] };
};
