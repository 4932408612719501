import { clamp, evenly, mean } from "../../../../geometry/scalar";
import { type Profile, profileAt } from "../../../../geometry/series";
import { type Patch, patchOf, smoothStrip, spanAt, widthOf } from "../../../../geometry/strip";
import { blur } from "../../../../image/blur";
import { blendColours, medianOf } from "../../../../image/colour";
import { grow } from "../../../../image/distance";
import { maskFrom, sampleMask } from "../../../../image/mask";
import type { Rgb } from "../../../../image/raster";
import type { Field } from "../../../draw/panel";
import { stripAlong } from "../../silhouette";
import { type Cut, HIGH_HEEL } from "../cut";
import type { Build } from "./footShape";
import type { Pictured } from "../pictured";
import { rimOf } from "../rimOf";
import { acrossRow, overZone, tidyStraps, type Vamp, ZONES } from "./vamp";

export type ShoeColours = Record<"upper" | "sole", Rgb>;

/** An open shoe as seen from above. */
export type Plan = Build & {
  vamp: Vamp;
  /** What holds the heel. The photo shows that too crumpled to be copied. */
  back: "none" | "strap" | "wall";
  colours: ShoeColours;
};

/** How far from heel to toe the lining shows where it bares the instep, where toes end with it, and where no toe cap is left. */
const OPENING = { instep: 0.52, toes: 0.74, tip: 0.9 };
/** A heel that is covered by more than this share has a strap. */
const BACKLESS = 0.18;
/** The radius of a toe in centimetres, by its width near the tip against the shoe's. */
// prettier-ignore
const TIP: Profile = [[0.35, 0.7], [0.57, 1.7], [0.67, 3.1]];
/** In centimetres. Only a footbed that rises shows from the front. A platform takes up this `share` of the photo. */
const RAISED = { platform: 2.2, share: 0.12 };
/** In the pixels of a sketch: the edge of the lining round a topline. */
const PIPING = 2;
/** A foot is seen much foreshortened, so its colours are mixed over this share of its length each way. */
const SMEAR = 0.006;

/** Null for a clog or a slipper, which shows too little of the foot to need it modelled. */
export const planOf = (shoe: Pictured, cut: Cut): Plan | null => {
  const { outline, lining, heading, colourIn, sole, view } = shoe;
  const rows = smoothStrip(stripAlong(rimOf(outline), heading), 5);
  const inPhoto = patchOf(rows);
  const { data: bare } = cut.isSandal ? lining : grow(lining, PIPING);
  const outside = blur(
    maskFrom(outline, (at) => (cut.isSandal ? outline.data[at] : 1) * (1 - bare[at])),
    1,
  );
  const coverOn =
    (patch: Patch): Field =>
    (u, v) => {
      const { x, y } = patch(u, v);
      return sampleMask(outside, x, y);
    };
  const photoCover = coverOn(inPhoto);

  const opening = evenly(48, (t) => 0.96 * t).findLast((v) => mean(acrossRow(v, photoCover)) < 0.7) ?? 0;
  const showsHeel = mean(overZone(ZONES.heel, photoCover)) < BACKLESS;
  const isBackless = shoe.isBackless || (cut.front === "open" && showsHeel);
  const isOpen = opening > OPENING.instep || (cut.isSandal && shoe.isStrapped);
  if (!isOpen || (cut.front === "tongue" && !isBackless)) return null;
  const baresToes = cut.isSandal || opening > OPENING.tip;
  const length = baresToes && opening > OPENING.toes ? opening + 0.04 : 0.98;
  const onFootbed: Patch = (u, v) => inPhoto(u, clamp(v * length));
  const isRaised = cut.isSandal && (cut.heel > 0 || (view === "front" && showsHeel && !shoe.isBackless));
  const isPump = !cut.isSandal && (cut.heel > 0 || !baresToes);
  const uppers = overZone(ZONES.vamp, (u, v) => (photoCover(u, v) > 0.75 ? [colourIn(inPhoto(u, v))] : [])).flat();
  const colours = { upper: medianOf([sole, ...uppers]), sole };
  const vamp: Vamp = {
    coverAt: coverOn(onFootbed),
    colourAt: (u, v) => blendColours(colourIn(onFootbed(u, v - SMEAR)), colourIn(onFootbed(u, v + SMEAR)), 0.5),
  };
  return {
    heel: isRaised ? HIGH_HEEL : cut.heel,
    sole: isRaised && 1 - length > RAISED.share ? RAISED.platform : cut.sole,
    tip: baresToes ? null : profileAt(TIP, widthOf(spanAt(rows, 0.93)) / Math.max(...rows.map(widthOf))),
    vamp: isPump ? vamp : tidyStraps(vamp, showsHeel, colours.upper),
    back: isPump ? "wall" : isBackless && !isRaised ? "none" : "strap",
    colours,
  };
};
