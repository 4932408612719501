import { type Box, clipBox, padBox } from "../../../../geometry/box";
import { pathAt } from "../../../../geometry/path";
import { type Point, SIDES } from "../../../../geometry/point";
import { clamp, evenly, lerp, mean, offCentre, quantile, smoothStep } from "../../../../geometry/scalar";
import { seriesAt } from "../../../../geometry/series";
import { middleOf, spanAt, widthOf } from "../../../../geometry/strip";
import { type Area, areaIn, boxOf, where } from "../../../../image/area";
import { boundsOf, createMask, type Mask } from "../../../../image/mask";
import { isSkinOrShoe } from "../../../body/ankles";
import { type Leg, placeOn } from "../../../body/figure";
import type { Layer } from "../../../draw/layer";
import { type ByteMask, toBytes } from "../../../packing";
import { bareInstep } from "./bareInstep";
import { type Collar, findCollars, type Wearer } from "./collars";
import { mendShoe } from "./mendShoe";

/** The person's own shoes without the old clothes: what the photo shows of them, and what is painted on at each collar. */
export type Footwear = { shoes: ByteMask; mends: { collar: Collar; patch: Layer }[] };

/** In units: ankles that are nearer than this, over feet that are no wider than that together, stand in one shoe. */
const AS_ONE = { ankles: 0.12, feet: 0.255 };
/** In units, from the left ankle to the right: shins that cross so little hide each other all the way down. */
const IN_LINE = [-0.085, 0.03] as const;
/** In units: of two feet that point this far aside and are no further apart, one hides the other. */
const SIDE_ON = { toes: 0.2, ankles: 0.18, middles: 0.156 };
/** A tall boot starts above this share of the leg, and its shaft is at most so much wider. */
const TALL_BOOT = { from: 0.88, ease: 1.27 };
/** In pixels: the soft edge of a shoe. */
const RIM = 4;
/** In units, between two straps. */
const WIDEST_GAP = 0.19;

/** Whether a leg has no foot to end in: a hem hides it, or it has to be painted behind the other. */
export const lacksFoot = ({ figure: { legs, pose, unit }, parts }: Pick<Wearer, "figure" | "parts">): boolean => {
  if (SIDES.some((side) => legs[side].instep === null)) return true;
  const [left, right] = SIDES.map((side) => pathAt(legs[side].axis, 1));
  if (SIDES.every((side) => legs[side].realFrom < 0.92)) return false;
  if (right.x - left.x > IN_LINE[0] * unit && right.x - left.x < IN_LINE[1] * unit) return true;
  const [apart, middlesApart] = [Math.abs(left.x - right.x), widthOf(spanAt([pose.ankle, pose.toe], 0.5))];
  const isSideOn = Math.abs(middleOf(pose.toe).x - middleOf(pose.ankle).x) > SIDE_ON.toes * unit;
  if (isSideOn && apart < SIDE_ON.ankles * unit && middlesApart < SIDE_ON.middles * unit) return true;
  if (apart > AS_ONE.ankles * unit) return false;
  const isFoot = isSkinOrShoe(parts);
  const widths = evenly(12, (v) => {
    const y = Math.max(left.y, right.y) + lerp(-0.1, 0.3, v) * unit;
    return 2 * mean(evenly(400, (u) => Number(isFoot(left.x + offCentre(u) * unit, y))));
  });
  return quantile(widths, 0.75) < AS_ONE.feet;
};

const inShaft = (point: Point, leg: Leg): number => {
  if (leg.shodFrom > TALL_BOOT.from) return 0;
  const { t, gap } = placeOn(leg, point);
  return t > leg.shodFrom ? clamp((TALL_BOOT.ease * seriesAt(leg.radii, t) - gap) / RIM + 0.5) : 0;
};

const bridgeGaps = (shoes: Mask, { left, top, width, height }: Box, widest: number): Mask => {
  const bridged = createMask(shoes);
  for (let x = left; x < left + width; x++) {
    for (let y = top, last = -Infinity; y < top + height; y++) {
      if (shoes.data[y * shoes.width + x] <= 0.5) continue;
      for (let row = y - last < widest ? last : y; row <= y; row++) bridged.data[row * shoes.width + x] = 1;
      last = y;
    }
  }
  return bridged;
};

/** Tights between straps, or a part of a boot that was misread, would otherwise leave a foot in two pieces. */
const wholeShoes = ({ figure: { legs, unit }, parts: { shoes, skin, whole } }: Wearer): Area => {
  // Dark shorts can be faintly taken for shoes, and would stretch the search over both legs.
  const box = clipBox(padBox(boundsOf(shoes) ?? boxOf(shoes), RIM), shoes);
  const bridged = bridgeGaps(shoes, box, WIDEST_GAP * unit).data;
  return where(areaIn(whole, box), (x, y, at) => {
    const isCloth = skin.data[at] <= 0.3 && shoes.data[at] < 0.75;
    const withShoe = isCloth ? Math.max(bridged[at], inShaft({ x, y }, legs.left), inShaft({ x, y }, legs.right)) : 0;
    return smoothStep(0.3, 0.75, lerp(shoes.data[at], whole.data[at], withShoe)) / whole.data[at];
  });
};

/** Null where too little of the shoes shows to mend them. */
export const mendFootwear = (wearer: Wearer): Footwear | null => {
  if (lacksFoot(wearer)) return null;
  const mended = findCollars(wearer).flatMap((collar) => (collar.isOpen ? bareInstep : mendShoe)(collar, wearer) ?? []);
  const keptAt = (x: number, y: number): number => clamp(mended.reduce((kept, { cutAt }) => kept - cutAt(x, y), 1));
  return {
    shoes: toBytes(where(wholeShoes(wearer), keptAt)),
    mends: mended.map(({ collar, patch }) => ({ collar, patch })),
  };
};
