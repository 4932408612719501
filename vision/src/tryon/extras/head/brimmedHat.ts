import { arch, clamp, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { smoothSeries } from "../../../geometry/series";
import { middleOf, type Span, spanAt, widthOf } from "../../../geometry/strip";
import type { Mask } from "../../../image/mask";
import type { Panel } from "../../draw/panel";
import { paint } from "../prop";
import { lowerEdge, rowSpans } from "../silhouette";
import type { ShapeHat } from "./hat";

/** How far down a hat's photo the tips of its brim are, when it droops and when it stands out stiffly. */
const BRIM_TIPS = { drooping: 0.84, stiff: 0.66 };
/** Against its crown's width: a brim this wide is stiff, wherever its tips are. */
const WIDE_BRIM = 1.9;
/** In pixels of width gained for each row of its photo. */
const JUTTING = 2.5;
/** A hat whose crown has this share of its width lies crumpled, and what juts out is a fold. */
const CRUMPLED = 0.78;

/** `edge` is the height of the brim's front edge in the photo, and `stiffness` runs from 0 to 1. */
type Brim = { crown: Span; crownWidth: number; edge: (u: number) => number; stiffness: number };

const findBrim = (mask: Mask): Brim => {
  const crown = spanAt(rowSpans(mask), 0.42);
  const crownWidth = clamp(widthOf(crown), 0.4 * mask.width, 0.72 * mask.width);
  const lowest = lowerEdge(mask, 0.02 * mask.width, 0.98 * mask.width);
  const edge = (u: number): number => Math.max(lowest(u), crown.left.y);
  const stiffness = Math.max(
    smoothStep(BRIM_TIPS.drooping, BRIM_TIPS.stiff, Math.max(edge(0), edge(1)) / mask.height),
    0.7 * smoothStep(0.8 * WIDE_BRIM, WIDE_BRIM, mask.width / crownWidth),
  );
  return { crown, crownWidth, edge, stiffness };
};

/** A bucket hat widens evenly toward its foot, where a stiff brim juts out from the crown like a shelf. */
export const hasSoftBrim = (mask: Mask): boolean => {
  const widths = smoothSeries(rowSpans(mask).map(widthOf), 2).slice(mask.height / 4);
  const juts = widths.slice(1).some((width, above) => width - widths[above] > JUTTING);
  const { crown, stiffness } = findBrim(mask);
  return stiffness < 0.8 && (!juts || widthOf(crown) > CRUMPLED * mask.width);
};

/**
 * A hat lying on a table has a brim that dips toward the camera. On a head the brim rises over the face instead, and
 * its underside shows at the back. Otherwise the hat keeps the outline that it has in its photo.
 */
export const brimmedHat: ShapeHat = ({ mask, cutOut, filled }, skull, scene) => {
  const { crown, crownWidth, edge, stiffness } = findBrim(mask);
  const cmPerPixel = (2 * skull.radius + 1) / crownWidth;
  const [top, front, tips] = [clamp(2 + mask.height * cmPerPixel, 14, 16), 2.8, lerp(0, 4.4, stiffness)];
  const asideAt = (u: number): number => (u * mask.width - lerp(middleOf(crown).x, mask.width / 2, 0.3)) * cmPerPixel;
  const panel: Panel = {
    source: (u, v) => ({ x: u * mask.width, y: v * (edge(u) + 2) }),
    target: (u, v) => {
      const asSeen = lerp(top, front - 2, (v * edge(u)) / edge(0.5));
      const lifted = lerp(tips, front, arch(u)) - lerp(top, front - 2, edge(u) / edge(0.5));
      return skull.toPicture(asideAt(u), asSeen + lifted * v ** 2);
    },
    turn: (u) => 0.5 * offCentre(u),
  };
  const behind: Panel = {
    source: (u, v) => panel.source(lerp(0.25, 0.75, u), lerp(0.88, 0.93, v)),
    target: (u, v) =>
      skull.toPicture(
        asideAt(lerp(0.03, 0.97, u)),
        tips + lerp(0.6 + (front - tips) * arch(u), -(2 + tips) * Math.sqrt(arch(u)), v),
      ),
    exposure: (u) => lerp(0.62, 0.25, arch(u)),
  };
  return { layer: paint(panel, cutOut, scene), behind: paint(behind, filled, scene), band: front, overhang: 0.06 };
};
