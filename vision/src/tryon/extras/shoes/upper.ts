import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import type { Texture } from "../../draw/panel";
import type { Solid } from "../../draw/solid";
import { findEdge } from "../colours";
import type { Prop } from "../prop";
import { type Cut, cutOf } from "./cut";
import type { Shoe } from "./findShoe";
import { type Foot, HEEL, type Spot, TOE } from "./foot";

/** What a shoe has above its sole, the main part first. */
export type Upper = (foot: Foot) => Solid[];

/** In centimetres. */
const TALLEST_SHAFT = 38;
/** In centimetres: a boot that stood any less off the leg would look like a sock. */
const SHAFT_EASE = 1.1;
/** An opening ends in a curve, so it reaches this much further than where most of it does. */
const PAST_LINING = 1.07;
/** From the front, the opening takes up this share of what it does from above. */
const FORESHORTENED = 0.75;
/** The rim of a cut-out shoe is its sole and the floor, so this share of its width, and of its length, is left out. */
const RIM = { side: 0.06, toe: 0.035 };

/** From -1 at the floor on one side, over the top of the foot, to 1. It spreads the photo's narrow sides over the real ones. */
const roundInstep = ({ aside, height }: Spot): number => Math.atan2(aside, 0.6 * Math.min(height, 6)) / (Math.PI / 2);

/** How far across a shoe's photo a spot lies. */
export const acrossPhoto = (foot: Foot, spot: Spot): number =>
  lerp(
    RIM.side,
    1 - RIM.side,
    clamp(0.5 + lerp(spot.aside / foot.halfSoleAt(spot.forward), roundInstep(spot), 0.35) / 2),
  );

/** From the opening, which stands a little off the ankle, down to the sole. */
const shellSpot = (foot: Foot, { collar: [front, side, back], sole }: Cut, u: number, v: number): Spot => {
  const bearing = foot.bearingAt(u);
  const height = lerp(lerp(side, Math.cos(bearing) > 0 ? front : back, Math.cos(bearing) ** 2), sole, v);
  return foot.spotAt(bearing, height, SHAFT_EASE * smoothStep(5, 15, height));
};

/** A closed shoe. It is darker in the crease above its sole. */
export const shell = (foot: Foot, cut: Cut, texture: Texture): Solid => ({
  surface: (u, v) => foot.project(shellSpot(foot, cut, u, v)),
  texture,
  gloss: cut.gloss,
  exposure: (u, v) => lerp(0.72, 1, smoothStep(0, 0.6, shellSpot(foot, cut, u, v).height - cut.sole)),
});

/** A boot is as tall as in its photo, and a flat shoe with a short opening covers the instep like a loafer. */
const cutInPhoto = ({ kind, view, sketch }: Prop, { photo, shaft }: Shoe): Cut => {
  const usual = cutOf(kind);
  const expected = usual.throat * (view === "front" && kind !== "boots" ? FORESHORTENED : 1);
  const throat = findEdge(sketch, (u, v) => photo(lerp(0.3, 0.7, u), v), expected, kind === "flats" ? 0.14 : 0.07).at;
  const top = clamp(shaft * (TOE - HEEL), usual.collar[0], TALLEST_SHAFT);
  const closed = kind === "flats" ? smoothStep(usual.throat, cutOf("dressShoes").throat, throat) : 0;
  const heightAt = (place: number): number =>
    kind === "boots" ? top : lerp(usual.collar[place], cutOf("dressShoes").collar[place], closed);
  return { ...usual, throat, collar: [heightAt(0), heightAt(1), heightAt(2)] };
};

/** Wraps the part of a shoe's photo that lies in front of its opening round a foot. */
export const wrapUpper = (prop: Prop, shoe: Shoe): Upper => {
  const { kind, filled } = prop;
  const cut = cutInPhoto(prop, shoe);
  const throat = PAST_LINING * cut.throat;
  // The camera that took the shoe's photo saw a higher spot further from the toe.
  const reachOf = ({ forward, height }: Spot): number => forward - (kind === "boots" ? 1.6 : 1) * height;

  return (foot) => {
    const opening = reachOf(foot.spotAt(0, cut.collar[0]));
    const wrapped: Solid = {
      ...shell(foot, cut, filled),
      source: (u, v) => {
        const spot = shellSpot(foot, cut, u, v);
        const toToe = (reachOf(spot) - opening) / (TOE - cut.sole - opening);
        // Behind the throat the photo shows the inside, so the sides repeat what lies just in front of it.
        return shoe.photo(acrossPhoto(foot, spot), lerp(throat, 1 - RIM.toe, clamp(Math.max(toToe, -0.4 * toToe))));
      },
    };
    return [wrapped];
  };
};
