import type { Kind } from "@penderie/core";
import { noise } from "../../../geometry/noise";
import { march } from "../../../geometry/path";
import { bell, clamp, evenly, lerp } from "../../../geometry/scalar";
import { isInside, type Mask } from "../../../image/mask";
import { offCentre, type Prop } from "../prop";
import { plain, type Solid } from "../solid";
import { type Cut, cutOf } from "./cut";
import type { Foot } from "./foot";
import type { Leather } from "./leather";
import { inAnkleStrap, inBand, strapsOn } from "./straps";
import { shell, TALLEST_SHAFT, type Upper } from "./upper";

/** In centimetres: the heights between which a shoe is laced, and half the width of the lacing. */
const LACING = { top: 9.3, bottom: 5.7, reach: 2.1 };
const LACES = 5;
/** Height over width: a photo of sandals that is taller than this shows a strap round the ankle. */
const STRAPPED_ASPECT = 0.7;
/** As a share of a photo's width. */
const ARCH = 0.2;
/** In the pixels of a standard look. */
const CREASE = 4;

/** A band across the instep, between two heights. */
const overInstep =
  (foot: Foot, from: number, to: number, reach: number): Solid["surface"] =>
  (u, v) => {
    const height = lerp(from, to, v);
    const bearing = Math.asin(clamp(reach / foot.spotAt(Math.PI / 2, height).aside));
    return foot.project(foot.spotAt(bearing * offCentre(u), height, 0.35));
  };

const lacing = (foot: Foot, { colour }: Leather): Solid[] => [
  {
    surface: overInstep(foot, LACING.top, LACING.bottom, 0.75 * LACING.reach),
    texture: plain(colour),
    exposure: () => 0.8,
  },
  ...evenly(LACES, (t): Solid => {
    const height = lerp(LACING.top, LACING.bottom, t ** 0.85);
    return {
      surface: overInstep(foot, height + 0.22, height - 0.22, LACING.reach),
      texture: plain(colour),
      gloss: 16,
      exposure: () => 1.15,
    };
  }),
];

/** Under a high heel the outline rises in a deep arch between two places that reach the floor. */
const hasHighHeel = (mask: Mask): boolean => {
  const gaps = evenly(80, (u) =>
    march({ x: u * mask.width, y: mask.height }, { x: 0, y: -1 }, mask.height, (x, y) => !isInside(mask)(x, y)),
  );
  return gaps.some(
    (gap, at) => gap - Math.max(Math.min(...gaps.slice(0, at)), Math.min(...gaps.slice(at))) > ARCH * mask.width,
  );
};

/** A shaft wrinkles where it bends over the ankle. */
const creased = (solid: Solid): Solid => ({
  ...solid,
  surface: (u, v) => {
    const { x, y, z } = solid.surface(u, v);
    const crease = CREASE * (0.3 + bell(v, 0.6, 0.25)) * (1 - v ** 4) * noise(2 * u + x / 90, y / 11 + u);
    return { x: x + 0.4 * crease * offCentre(u), y, z: z + crease };
  },
});

/** A shoe of one leather looks much like any other of its cut from the front, so its photo need not show that side. */
export const remake = ({ kind, mask, filled }: Prop, leather: Leather): { cut: Cut; upper: Upper } => {
  const aspect = mask.height / mask.width;
  const { heel, girth, flare } = cutOf("heels");
  // Seen from above, a boot's foot adds to the height of its photo.
  const shaft = clamp(45 * (aspect - 0.8), cutOf("boots").collar[0], TALLEST_SHAFT);
  const changes: Partial<Record<Kind, Partial<Cut>>> = {
    boots: { collar: [shaft, shaft, shaft], ...(hasHighHeel(mask) && { heel, girth, flare, sole: 0.8 }) },
    sandals: hasHighHeel(mask) ? { heel, girth } : {},
  };
  const cut = { ...cutOf(kind), ...changes[kind] };
  const straps = aspect > STRAPPED_ASPECT ? [inBand, inAnkleStrap] : [inBand];
  const upper: Upper = (foot) => {
    if (kind === "sandals") return [{ ...strapsOn(foot, straps, filled), source: leather.swatch }];
    const closed = { ...shell(foot, cut, filled), source: leather.swatch };
    return kind === "boots" ? [creased(closed)] : [closed, ...(kind === "trainers" ? lacing(foot, leather) : [])];
  };
  return { cut, upper };
};
