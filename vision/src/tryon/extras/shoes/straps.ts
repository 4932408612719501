import { clamp, evenly, lerp } from "../../../geometry/scalar";
import type { Patch } from "../../../geometry/strip";
import { colourAt, type Raster, type Rgb } from "../../../image/raster";
import type { Texture } from "../../draw/panel";
import { plain, type Solid } from "../../draw/solid";
import { colourGap, findEdge, meanColour } from "../colours";
import type { Prop } from "../prop";
import { cutOf } from "./cut";
import type { Shoe } from "./findShoe";
import type { Foot, Spot } from "./foot";
import { acrossPhoto, type Upper } from "./upper";

const SANDAL = cutOf("sandals");
/** In grey levels: an edge this strong across the photo is a strap. */
const STRAP_EDGE = 35;
/** In grey levels: more than uneven light makes one end of a footbed differ from the other. */
const OTHER_MATERIAL = 75;
/** Against the edge near the toes: one over the instep that is fainter than this is only a mark on the footbed. */
const BARE_INSTEP = 0.45;
/** In centimetres forward of the ankle. */
const BAND = { from: 7.8, to: 14 };
/** Opacity gained for each centimetre into a strap. */
const EDGE_STEEPNESS = 4;

// Each gives how many centimetres inside the strap a spot is.
export const inBand = ({ forward }: Spot): number => Math.min(forward - BAND.from, BAND.to - forward) / 2;
const inThong = ({ forward, aside }: Spot): number => 0.58 - Math.abs(forward + 2.3 * Math.abs(aside) - 14) / 2.5;
export const inAnkleStrap = ({ forward, height }: Spot): number =>
  Math.max(0.8 - Math.abs(height - 9.2 - 0.1 * forward), Math.min(0.9 - Math.abs(forward - 0.5), 9 - height));

const strapSpot = (foot: Foot, u: number, v: number): Spot =>
  foot.spotAt(foot.bearingAt(u), lerp(SANDAL.collar[0], SANDAL.sole, v), 0.1);

export const strapsOn = (foot: Foot, straps: ((spot: Spot) => number)[], texture: Texture): Solid => ({
  surface: (u, v) => foot.project(strapSpot(foot, u, v)),
  texture,
  gloss: SANDAL.gloss,
  opacity: (u, v) => 0.5 + EDGE_STEEPNESS * Math.max(...straps.map((depthIn) => depthIn(strapSpot(foot, u, v)))),
});

const overForefoot = <T>(read: (u: number, v: number) => T): T[] =>
  evenly(16, (v) => evenly(12, (u) => read(lerp(0.2, 0.8, u), lerp(0.48, 0.82, v)))).flat();

/** Down the middle of a thong nothing crosses the footbed until its straps meet, near the toes. */
const isThong = (sketch: Raster, photo: Patch): boolean => {
  const [instep, toes] = [0.45, 0.73].map(
    (expected) => findEdge(sketch, (u, v) => photo(lerp(0.36, 0.64, u), v), expected, 0.07).strength,
  );
  return instep < BARE_INSTEP * toes;
};

const colourAcross = (sketch: Raster, photo: Patch, middle: number): Rgb =>
  meanColour(sketch, evenly(7, (v) => evenly(9, (u) => photo(lerp(0.3, 0.7, u), middle + 0.1 * (v - 0.5)))).flat());

/** A clog or a mule is filed with the sandals, but its footbed does not show again at the toes. */
export const hasClosedToe = (sketch: Raster, { photo }: Shoe): boolean => {
  const [footbed, vamp, toe] = [0.2, 0.64, 0.86].map((v) => colourAcross(sketch, photo, v));
  return colourGap(toe, footbed) > OTHER_MATERIAL + 2 * colourGap(toe, vamp);
};

/** A sandal's straps cannot be told from its footbed pixel by pixel, so they are cut to the nearest common pattern. */
export const wrapStraps = ({ sketch, filled }: Prop, { photo }: Shoe): Upper => {
  const middle: Patch = (u, v) => photo(lerp(0.25, 0.75, u), v);
  const [ankle, back, front] = [0.18, 0.5, 0.78].map((expected) => findEdge(sketch, middle, expected, 0.07));
  const footbed = colourAcross(sketch, photo, 0.25);
  const unlikeFootbed = overForefoot(photo).sort(
    (a, b) => colourGap(colourAt(sketch, b), footbed) - colourGap(colourAt(sketch, a), footbed),
  );
  const thong = isThong(sketch, photo) && plain(meanColour(sketch, unlikeFootbed.slice(0, 60)));
  const straps = thong ? [inThong] : ankle.strength > STRAP_EDGE ? [inBand, inAnkleStrap] : [inBand];

  return (foot) => [
    {
      ...strapsOn(foot, straps, thong || filled),
      source: (u, v) => {
        const spot = strapSpot(foot, u, v);
        const along = inBand(spot) > -0.5 ? clamp((spot.forward - BAND.from) / (BAND.to - BAND.from)) : 0.6;
        return photo(acrossPhoto(foot, spot), lerp(back.at + 0.02, front.at - 0.02, along));
      },
    },
  ];
};
