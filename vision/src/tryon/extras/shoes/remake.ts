import { clamp, evenly, lerp, offCentre } from "../../../geometry/scalar";
import { plain, type Solid } from "../../draw/solid";
import type { Prop } from "../prop";
import { cutOf } from "./cut";
import type { Foot } from "./foot";
import type { Leather } from "./leather";
import { inAnkleStrap, inBand, strapsOn } from "./straps";
import { shell, type Upper } from "./upper";

/** In centimetres: the heights between which a shoe is laced, and half the width of the lacing. */
const LACING = { top: 9.3, bottom: 5.7, reach: 2.1 };
const LACES = 5;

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

/** Where one shoe hides too much of the other for either to be traced, the usual cut is made in their leather. */
export const remake =
  ({ kind, filled }: Prop, leather: Leather): Upper =>
  (foot) => [
    {
      ...(kind === "sandals" ? strapsOn(foot, [inBand, inAnkleStrap], filled) : shell(foot, cutOf(kind), filled)),
      source: leather.swatch,
    },
    ...(kind === "trainers" ? lacing(foot, leather) : []),
  ];
