import type { Kind } from "@penderie/core";
import { clamp, evenly, lerp, mean, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { type Patch, patchOf } from "../../../geometry/strip";
import type { Panel } from "../../draw/panel";
import { colourGap, findEdge, meanColour } from "../colours";
import { offCentre, type Prop } from "../prop";
import type { Shoe } from "./findShoe";
import { type Foot, type Last, type Spot, TOE } from "./foot";

/**
 * `collar` is the opening's height in centimetres at the front, the sides and the back. `throat` is how far from heel
 * to toe the opening tends to end in a photo.
 */
type Cut = Last & { collar: [number, number, number]; throat: number };

const TRAINER: Cut = { collar: [9.6, 7.6, 8.2], throat: 0.36, heel: 0, girth: 1, flare: 0.2 };
const CUTS: Partial<Record<Kind, Cut>> = {
  boots: { collar: [17, 17, 17], throat: 0.26, heel: 0, girth: 1, flare: 0.2 },
  dressShoes: { collar: [8.2, 6.2, 7.2], throat: 0.42, heel: 0, girth: 0.93, flare: 0.12 },
  flats: { collar: [5, 4.4, 6.4], throat: 0.64, heel: 0, girth: 0.88, flare: 0.1 },
  heels: { collar: [5, 4.2, 6.6], throat: 0.68, heel: 5.5, girth: 0.9, flare: -0.12 },
  sandals: { collar: [9, 7.5, 7.5], throat: 0.3, heel: 0, girth: 0.97, flare: 0.22 },
};

export const cutOf = (kind: Kind): Cut => CUTS[kind] ?? TRAINER;

/** In centimetres. */
const SOLE_HEIGHT = 1.7;
const TALLEST_SHAFT = 38;
/** The rim of a cut-out shoe is shadow and floor, so this share of its width is left out on each side. */
const RIM = 0.035;
/** By height: darker at the floor and in the crease above the sole. */
// prettier-ignore
const EXPOSURE: Profile = [[0, 0.62], [0.6, 0.92], [SOLE_HEIGHT, 0.95], [SOLE_HEIGHT + 0.5, 0.84], [4, 1.03]];

/** From -1 at the floor on one side, over the top of the foot, to 1. It spreads the photo's narrow sides over the real ones. */
const roundInstep = ({ aside, height }: Spot): number => Math.atan2(aside, 0.6 * Math.min(height, 6)) / (Math.PI / 2);

/** A sandal is whatever differs from its footbed. One of a single colour gets a plain band, as a slide has. */
const strapsOf = ({ sketch }: Prop, photo: Patch): ((spot: Spot, u: number, v: number) => number) => {
  const footbed = meanColour(
    sketch,
    evenly(9, (t) => photo(lerp(0.35, 0.65, t), 0.91)),
  );
  const differs = (u: number, v: number): number =>
    smoothStep(40, 65, colourGap(meanColour(sketch, [photo(u, v)]), footbed));
  const share = mean(evenly(12, (v) => mean(evenly(8, (u) => differs(lerp(0.2, 0.8, u), lerp(0.35, 0.85, v))))));
  const band = ({ forward }: Spot): number => smoothStep(4, 3.4, Math.abs(forward - 11));
  return (spot, u, v) =>
    Math.max(smoothStep(SOLE_HEIGHT + 0.4, SOLE_HEIGHT, spot.height), share > 0.3 ? differs(u, v) : band(spot));
};

/** Wraps the part of a shoe's photo that lies in front of its opening round a foot. */
export const wrapUpper = (prop: Prop, shoe: Shoe): ((foot: Foot) => Panel) => {
  const cut = cutOf(prop.kind);
  const photo = patchOf(shoe.strip);
  const straps = prop.kind === "sandals" ? strapsOf(prop, photo) : null;
  const throat = straps ? cut.throat : findEdge(prop.sketch, (u, v) => photo(lerp(0.3, 0.7, u), v), cut.throat, 0.09);
  const isBoot = prop.kind === "boots";
  const [front, side, back] = cut.collar.map((height) =>
    isBoot ? clamp(10 * shoe.slimness - 14, height, TALLEST_SHAFT) : height,
  );
  const collarAt = (bearing: number): number =>
    lerp(side, Math.cos(bearing) > 0 ? front : back, Math.cos(bearing) ** 2);
  // The camera that took the shoe's photo saw a higher spot further from the toe.
  const reachOf = ({ forward, height }: Spot): number => forward - (isBoot ? 1.1 : 0.6) * height;

  return (foot) => {
    const spotAt = (u: number, v: number): Spot => {
      const bearing = foot.bearingAt(u);
      return foot.spotAt(bearing, (1 - v) * collarAt(bearing), isBoot ? 0.5 : 0.15);
    };
    const opening = reachOf(foot.spotAt(0, front));
    const inPhoto = (spot: Spot): [u: number, v: number] => {
      const across = lerp(spot.aside / foot.halfSoleAt(spot.forward), roundInstep(spot), 0.35);
      const toToe = (reachOf(spot) - opening) / (TOE - opening);
      // Behind the throat the photo shows the inside, so the sides repeat what lies just in front of it.
      return [lerp(RIM, 1 - RIM, clamp((1 + across) / 2)), lerp(throat, 0.99, clamp(Math.max(toToe, -0.4 * toToe)))];
    };
    return {
      source: (u, v) => photo(...inPhoto(spotAt(u, v))),
      target: (u, v) => foot.project(spotAt(u, v)),
      turn: (u) => 0.7 * offCentre(u),
      exposure: (u, v) => profileAt(EXPOSURE, spotAt(u, v).height),
      opacity: straps ? (u, v) => straps(spotAt(u, v), ...inPhoto(spotAt(u, v))) : undefined,
    };
  };
};
