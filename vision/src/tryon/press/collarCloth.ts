import type { GarmentFacts, Kind } from "@penderie/core";
import type { NeckStyle, UpperAnatomy } from "../../anatomy/anatomy";
import { scaleSize } from "../../geometry/box";
import { march, marchTo } from "../../geometry/path";
import { type Covers, DOWN, type Point, step, UP } from "../../geometry/point";
import { evenly, lerp } from "../../geometry/scalar";
import { heightAbove, middleOf, widthOf } from "../../geometry/strip";
import { medianOf, plainRaster } from "../../image/colour";
import { alphaOf } from "../../image/mask";
import { colourAt, isOpaqueAt, type Raster, type Rgb } from "../../image/raster";
import { flatBody } from "../cloth/flat";
import { coloursOf, commonestOf, hasOwnColour, shareOfColour } from "./palette";
import { cutSpare } from "./recut";
import { findSpare } from "./spareCloth";
import { isFront, type Torso } from "./torso";

const FOLDED_BACK: NeckStyle[] = ["turnDown", "lapels", "hood"];
/** Their collars have stitching and studs that a new one would lack. */
const TRIMMED: Kind[] = ["denimJacket", "leatherJacket"];
/** As shares of the chest's width: the cloth that is cut, and how deep a collar's front and its top edge are looked at. */
const SIZE = { width: 0.3, height: 0.9 };
const DEPTH = { from: 0.012, front: 0.16, top: 0.05 };
/** The largest share of a collar that may have colours which the body lacks. With more it has a trim, and stays as it is. */
const MOST_LOST = 0.22;
/** The least share of a collar's front that has the colour of its top. */
const LEAST_IN_FRONT = 0.12;

/** Points within `depth` of the top of a shape, between the two sides of the neck. */
const alongTop = (shape: Covers, { neck, armpit }: UpperAnatomy, depth: number): Point[] =>
  evenly(31, (t) => lerp(neck.left.x, neck.right.x, t))
    .flatMap((x) => {
      const top = marchTo({ x, y: 0 }, DOWN, armpit.left.y, shape);
      return evenly(13, (t) => ({ x, y: top + lerp(DEPTH.from, depth, t) * widthOf(armpit) }));
    })
    .filter(({ x, y }) => shape(x, y));

/** Whether a colour goes on round to the throat, where the front of a collar is in sight. If not, it is a lining or a hanger. */
const reachesFront = (torso: Torso, { neck, armpit }: UpperAnatomy, colour: Rgb): boolean => {
  const chest = widthOf(armpit);
  const onFront: Covers = (x, y) => isFront(torso, x, y);
  const edge = evenly(31, (t) => {
    const foot = { x: lerp(neck.left.x, neck.right.x, t), y: middleOf(armpit).y };
    return step(foot, UP, march(foot, UP, foot.y, onFront));
  });
  if (edge.every((point) => heightAbove(neck, point) < DEPTH.from * chest)) return true;
  const leaves = edge
    .flatMap((point) => evenly(13, (t) => step(point, DOWN, lerp(DEPTH.top, DEPTH.front, t) * chest)))
    .flatMap((point) => (onFront(point.x, point.y) ? [colourAt(torso.raster, point)] : []));
  return shareOfColour(leaves, colour) > LEAST_IN_FRONT;
};

/** Cloth for a collar, lapels or a hood to be cut anew from: the body's, or a plain colour of their own. */
export const cutCollar = (torso: Torso, anatomy: UpperAnatomy, { kind }: GarmentFacts): Raster | null => {
  const { neckStyle, armpit } = anatomy;
  const isHood = neckStyle === "hood";
  if (!FOLDED_BACK.includes(neckStyle) || (TRIMMED.includes(kind) && !isHood)) return null;
  const { raster } = torso;
  const size = scaleSize(SIZE, Math.max(widthOf(armpit), 16));
  const coloursAlong = (shape: Covers, depth: number): Rgb[] =>
    alongTop(shape, anatomy, depth).map((point) => colourAt(raster, point));
  const front = coloursAlong((x, y) => isFront(torso, x, y), DEPTH.front);
  // The top of a hood is as often its lining, so its foot has a say.
  const top = [...coloursAlong((x, y) => isOpaqueAt(raster, x, y), DEPTH.top), ...(isHood ? front : [])];
  // A polo's collar is a plain rib, whatever its body has.
  if (kind === "polo" && anatomy.isPatterned) return plainRaster(commonestOf(top), size);
  const body = flatBody(anatomy, alphaOf(raster), raster);
  const pattern = anatomy.isPatterned ? "patterned" : "plain";
  const spare = findSpare(raster, body, front, pattern);
  const isContrasting = hasOwnColour(top, coloursOf(raster, body.patch)) && reachesFront(torso, anatomy, medianOf(top));
  if (spare && spare.lost < MOST_LOST && !isContrasting) return cutSpare(raster, spare, pattern, size);
  return isContrasting || isHood ? plainRaster(commonestOf(isContrasting ? top : front), size) : null;
};
