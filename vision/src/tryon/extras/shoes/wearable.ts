import { CATEGORY_OF_KIND, type Kind } from "@penderie/core";
import { clamp } from "../../../geometry/scalar";
import { shareOf } from "../../../image/shapes";
import type { View } from "../../../types";
import type { Extra, ExtraAnalysis } from "../extras";
import { convexityOf, stripAlong } from "../silhouette";
import { rimOf } from "./rimOf";
import type { Shoe } from "./traceShoes";

/** In radians: from above, a shoe shows no more of its side than this, and past `lying` it merely lies across the photo. */
const FROM_ABOVE = { slant: 0.3, lying: 0.9 };
/** At most so many radians from the camera, or the feet would splay. A boot stands upright from any side, so it needs this share of lining. */
const THREE_QUARTERS = { slant: 0.68, lining: 0.03 };
/** An outline that is more hollow has a heel, or part of the other shoe, standing out of it. */
const LEAST_CONVEXITY = { boots: 0.9, others: 0.94 };

/** Whatever view it was filed under, only from above is this share of a shoe its lining. */
const MOSTLY_LINING = 0.52;

const liningShare = ({ outline, lining }: Shoe): number => shareOf(outline, lining);

/** How many radians a shoe is turned from the camera toward the picture's right, and so how much of its side shows. */
export const slantOf = (shoe: Shoe, view: View): number => {
  const angle = Math.atan2(shoe.heading.x, shoe.heading.y);
  if (view === "side" && liningShare(shoe) < MOSTLY_LINING) return angle;
  return Math.abs(angle) > FROM_ABOVE.lying ? 0 : clamp(angle, -FROM_ABOVE.slant, FROM_ABOVE.slant);
};

/** The share that a shoe fills of a band stretched round it. */
export const fullnessOf = ({ outline, heading }: Shoe): number =>
  convexityOf(stripAlong(rimOf(outline), heading), heading);

/** Whether a shoe was seen from three quarters and above, where its opening shows and no heel stands out. */
const showsItsTop = (shoe: Shoe, kind: Kind): boolean =>
  kind !== "heels" &&
  Math.abs(slantOf(shoe, "side")) < THREE_QUARTERS.slant &&
  (kind !== "boots" || liningShare(shoe) > THREE_QUARTERS.lining) &&
  fullnessOf(shoe) > LEAST_CONVEXITY[kind === "boots" ? kind : "others"];

export const wearableShoes = ({ shoes = [], view }: ExtraAnalysis, kind: Kind): Shoe[] =>
  shoes.filter((shoe) => view !== "side" || showsItsTop(shoe, kind));

export const hasNewShoes = (extras: Extra[]): boolean =>
  extras.some(
    (extra) => CATEGORY_OF_KIND[extra.facts.kind] === "shoes" && wearableShoes(extra, extra.facts.kind).length > 0,
  );
