import { CATEGORY_OF_KIND, type Kind } from "@penderie/core";
import { clamp, mean } from "../../../geometry/scalar";
import { sampleMask } from "../../../image/mask";
import { pointsIn } from "../../../image/shapes";
import type { View } from "../../../types";
import type { Extra, ExtraAnalysis } from "../extras";
import { convexityOf, stripAlong } from "../silhouette";
import type { Shoe } from "./traceShoes";

/** In radians: from above, a shoe shows no more of its side than this, and past `lying` it merely lies across the photo. */
const FROM_ABOVE = { slant: 0.3, lying: 0.9 };
/** At most so many radians from the camera. A boot stands upright from any side, so it needs this share of lining. */
const THREE_QUARTERS = { slant: 1.05, lining: 0.03 };
/** An outline that is more hollow has a heel, or part of the other shoe, standing out of it. */
const LEAST_CONVEXITY = { boots: 0.9, others: 0.94 };

/** How many radians a shoe is turned from the camera toward the picture's right, and so how much of its side shows. */
export const slantOf = ({ heading }: Shoe, view: View): number => {
  const angle = Math.atan2(heading.x, heading.y);
  if (view === "side") return angle;
  return Math.abs(angle) > FROM_ABOVE.lying ? 0 : clamp(angle, -FROM_ABOVE.slant, FROM_ABOVE.slant);
};

/** Whether a shoe was seen from three quarters and above, where its opening shows and no heel stands out. */
const showsItsTop = (shoe: Shoe, kind: Kind): boolean => {
  const { outline, lining, heading } = shoe;
  const points = pointsIn(outline);
  return (
    kind !== "heels" &&
    Math.abs(slantOf(shoe, "side")) < THREE_QUARTERS.slant &&
    (kind !== "boots" || mean(points.map(({ x, y }) => sampleMask(lining, x, y))) > THREE_QUARTERS.lining) &&
    convexityOf(stripAlong(points, heading), heading) > LEAST_CONVEXITY[kind === "boots" ? kind : "others"]
  );
};

export const wearableShoes = ({ shoes = [], view }: ExtraAnalysis, kind: Kind): Shoe[] =>
  shoes.filter((shoe) => view !== "side" || showsItsTop(shoe, kind));

export const hasNewShoes = (extras: Extra[]): boolean =>
  extras.some(
    (extra) => CATEGORY_OF_KIND[extra.facts.kind] === "shoes" && wearableShoes(extra, extra.facts.kind).length > 0,
  );
