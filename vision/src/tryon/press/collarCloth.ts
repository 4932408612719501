import type { GarmentFacts } from "@penderie/core";
import type { UpperAnatomy } from "../../anatomy/anatomy";
import { scaleSize } from "../../geometry/box";
import { march, marchTo } from "../../geometry/path";
import { type Covers, DOWN, type Point, step, UP } from "../../geometry/point";
import { clamp, evenly, lerp } from "../../geometry/scalar";
import { heightAbove, middleOf, widthOf } from "../../geometry/strip";
import { colourGap, lightened, medianOf, plainRaster } from "../../image/colour";
import { alphaOf } from "../../image/mask";
import { colourAt, isOpaqueAt, luminance, type Raster, type Rgb } from "../../image/raster";
import { type Flat, flatBody } from "../cloth/flat";
import { coloursOf, commonestOf, hasOwnColour, lostShare, paletteOf, shareOfColour } from "./palette";
import { cutSpare } from "./recut";
import { findSpare } from "./spareCloth";
import { isFront, type Torso } from "./torso";
import { unwarp } from "./unwarp";

/** As shares of the chest's width: the cloth that is cut, and how deep a collar's front and its top edge are looked at. */
const SIZE = { width: 0.3, height: 0.9 };
const DEPTH = { from: 0.012, front: 0.16, top: 0.05 };
/** As such shares too: a place on the body that is below its pockets. */
const SWATCH = { left: 0.07, top: 0.4, height: 0.45 };
/** The largest share of a collar that may have colours which the body lacks. With more it has a trim. */
const MOST_LOST = 0.22;
/** With more than this, it is of another cloth altogether. */
const LEAST_OWN = 0.6;
/** The least share of a collar's front that has the colour of its top. */
const LEAST_IN_FRONT = 0.12;

/** A stripe differs by so many grey levels from its collar, even in shade this deep, and takes this share of it. */
const TIPPING = { contrast: 60, shadow: 0.5, share: 0.03 };

const isCutAnew = ({ neckStyle, fur }: UpperAnatomy, { category, kind }: GarmentFacts): boolean => {
  if (neckStyle === "hood") return true;
  // A leather collar has studs and gloss that a new one would lack.
  if (kind === "leatherJacket" || (category === "outer" && fur.length)) return false;
  return neckStyle === "turnDown" || neckStyle === "lapels" || (neckStyle === "standing" && category === "outer");
};

/** Points within `depth` of the top of a shape, between the two sides of the neck. */
const alongTop = (shape: Covers, { neck, armpit }: UpperAnatomy, depth: number): Point[] =>
  evenly(31, (t) => lerp(neck.left.x, neck.right.x, t))
    .flatMap((x) => {
      const top = marchTo({ x, y: 0 }, DOWN, armpit.left.y, shape);
      return evenly(13, (t) => ({ x, y: top + lerp(DEPTH.from, depth, t) * widthOf(armpit) }));
    })
    .filter(({ x, y }) => shape(x, y));

/** How a colour looks round the throat, where the front of a collar lies in the light. If it ends before, it is a lining or a hanger. */
const inFront = (torso: Torso, { neck, armpit }: UpperAnatomy, colour: Rgb, body: Rgb): Rgb | null => {
  const chest = widthOf(armpit);
  const onFront: Covers = (x, y) => isFront(torso, x, y);
  const edge = evenly(31, (t) => {
    const foot = { x: lerp(neck.left.x, neck.right.x, t), y: middleOf(armpit).y };
    return step(foot, UP, march(foot, UP, foot.y, onFront));
  });
  if (edge.every((point) => heightAbove(neck, point) < DEPTH.from * chest)) return colour;
  const leaves = edge
    .flatMap((point) => evenly(13, (t) => step(point, DOWN, lerp(DEPTH.top, DEPTH.front, t) * chest)))
    .flatMap((point) => (onFront(point.x, point.y) ? [colourAt(torso.raster, point)] : []));
  const alike = leaves.filter((each) => 2 * colourGap(each, colour) < colourGap(each, body));
  return alike.length > LEAST_IN_FRONT * leaves.length ? commonestOf(alike) : null;
};

/** The stripe round a polo's collar: a second colour that is on both its sides, and is neither a shadow nor the body. */
const tippingOf = (seen: Rgb[], ground: Rgb, body: Rgb[]): Rgb | undefined => {
  const isStripe = (colour: Rgb): boolean =>
    colourGap(colour, lightened(ground, clamp(luminance(...colour) / luminance(...ground), TIPPING.shadow, 1))) >
    TIPPING.contrast;
  const halves = [seen.slice(0, seen.length / 2), seen.slice(seen.length / 2)];
  if (!halves.every((half) => half.filter(isStripe).length > TIPPING.share * half.length)) return;
  const colour = commonestOf(seen.filter(isStripe));
  return shareOfColour(body, colour) < 2 * TIPPING.share ? colour : undefined;
};

/** A pattern that is too bold to repeat down a sleeve still does for a collar. */
const swatchOf = (raster: Raster, { patch, length, widthAt }: Flat): Raster => {
  const chest = Math.max(widthAt(0), 16);
  const reach = Math.min(1, chest / length);
  const size = scaleSize({ width: SIZE.width, height: (SWATCH.height * reach * length) / chest }, chest);
  return unwarp(raster, (u, v) => patch(SWATCH.left + u * SIZE.width, reach * (SWATCH.top + v * SWATCH.height)), size);
};

/** Cloth for a collar, lapels or a hood to be cut anew from: the body's, or a plain colour of their own. */
export const cutCollar = (
  torso: Torso,
  anatomy: UpperAnatomy,
  facts: GarmentFacts,
): { cloth: Raster; tipping?: Rgb } | null => {
  const { neckStyle, armpit, isPatterned } = anatomy;
  const isHood = neckStyle === "hood";
  if (!isCutAnew(anatomy, facts)) return null;
  const isPolo = facts.kind === "polo";
  const { raster } = torso;
  const size = scaleSize(SIZE, Math.max(widthOf(armpit), 16));
  const coloursAlong = (shape: Covers, depth: number): Rgb[] =>
    alongTop(shape, anatomy, depth).map((point) => colourAt(raster, point));
  const front = coloursAlong((x, y) => isFront(torso, x, y), DEPTH.front);
  // The top of a hood is as often its lining, so its foot has a say.
  const top = [...coloursAlong((x, y) => isOpaqueAt(raster, x, y), DEPTH.top), ...(isHood ? front : [])];
  const body = flatBody(anatomy, alphaOf(raster), raster);
  const [own, onBody] = [commonestOf(top), coloursOf(raster, body.patch)];
  const isOwn = hasOwnColour(top, onBody) || lostShare(paletteOf(top), paletteOf(onBody)) > LEAST_OWN;
  // A polo's collar is a plain rib, whatever its body has.
  const colour = isPolo && isPatterned ? own : isOwn ? inFront(torso, anatomy, own, medianOf(onBody)) : null;
  const tipping = isPolo ? tippingOf(front, colour ?? commonestOf(front), onBody) : undefined;
  if (colour) return { cloth: plainRaster(colour, size), tipping };

  const pattern = isPatterned ? "patterned" : "plain";
  const spare = findSpare(raster, body, front, pattern);
  // Lapels and bands that have a trim can be worn as they lay. Collars and hoods would melt into the neckline.
  if (!isHood && neckStyle !== "turnDown" && !(spare && spare.lost < MOST_LOST)) return null;
  if (spare) return { cloth: cutSpare(raster, spare, pattern, size), tipping };
  return { cloth: isPatterned && !isHood ? swatchOf(raster, body) : plainRaster(commonestOf(front), size), tipping };
};
