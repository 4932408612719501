import type { UpperAnatomy } from "../../anatomy/anatomy";
import { depthWithin } from "../../geometry/path";
import { between, type Covers, scale } from "../../geometry/point";
import { evenly } from "../../geometry/scalar";
import { middleOf, patchOf, spanAt, widthOf } from "../../geometry/strip";
import { rowsOf, unionOf, where, without } from "../../image/area";
import { colourGap, medianOf } from "../../image/colour";
import { grow, shrink } from "../../image/distance";
import { alphaOf, type Mask, maskFrom } from "../../image/mask";
import { colourAt, isOpaqueAt, type Raster, resizeRaster } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import { spreadOpaque } from "../../image/spread";
import { coveredBy } from "../cloth/flat";
import { coloursOf } from "./palette";
import { isFront, layOver, type Torso } from "./torso";

/** In grey levels from the cloth's colour: the least for the edge of a collar, for a lining, and for whatever else lies between two lapels. */
const LEAST_CONTRAST = { collar: 36, lining: 55, other: 90 };
/** As shares of the chest's width: how far a lining may go on past where it was found, and how low a collar of its colour ends. */
const [MOST_MISSED, COLLAR_DEPTH] = [0.18, 0.22];
/** As a share of the chest's width: anything larger between lapels is a shirt. */
const LARGEST_BUTTON = 0.08;
/** In heights of the yoke below the neck: where lapels meet. As a share of a shoulder: how far they spread. */
const LAPELS = { button: 1.6, breadth: 0.7 };
/** As shares of the chest's width: the points of a collar keep off the placket, reach past its feet and below the throat, and end above `lowest`. */
const POINTS = { placket: 0.05, aside: 0.1, below: 0.12, lowest: 0.28 };
/** The least share of a mark that lies there, if it belongs to the collar. */
const LEAST_NEAR = 0.88;
/** In the pixels of its mask: this near to the inside, what seems to be cloth may still be lining. */
const DOUBTFUL_EDGE = 4;

/** Counts as inside the lining of a plain piece that was taken for its front. Only its colour tells. */
export const withAllLining = (torso: Torso, anatomy: UpperAnatomy): Torso => {
  const { neck, neckStyle, shoulder, armpit, hem, isPatterned } = anatomy;
  const { raster, inside } = torso;
  const chest = widthOf(armpit);
  const top = middleOf(neck).y + (neckStyle === "hood" ? 0 : COLLAR_DEPTH * chest);
  const body = patchOf([shoulder, armpit, hem]);
  const points = evenly(31, (v) => evenly(31, (u) => body(u, v)))
    .flat()
    .filter(({ x, y }) => y > top && isOpaqueAt(raster, x, y));
  const [cloth, lining] = [true, false].map((front) =>
    medianOf(points.filter(({ x, y }) => isFront(torso, x, y) === front).map((point) => colourAt(raster, point))),
  );
  const isLined = colourGap(cloth, lining) > LEAST_CONTRAST.lining;
  if (isPatterned || (!isLined && neckStyle !== "lapels")) return torso;

  const isNear = coveredBy(grow(inside, (MOST_MISSED * chest * inside.width) / raster.width), raster);
  const { left, right } = spanAt([neck, shoulder], LAPELS.breadth);
  const button = between(middleOf(neck), middleOf(armpit), LAPELS.button);
  const vee = [{ x: left.x, y: 0 }, left, button, right, { x: right.x, y: 0 }];
  const isLike: Covers = (x, y) => {
    if (!isOpaqueAt(raster, x, y)) return false;
    const colour = colourAt(raster, { x, y });
    const contrast = colourGap(colour, cloth);
    if (neckStyle === "lapels" && contrast > LEAST_CONTRAST.other && depthWithin(vee, { x, y }) > 0) return true;
    return isLined && y > top && colourGap(colour, lining) < contrast && isNear(x, y);
  };
  const zoom = raster.width / inside.width;
  const likely = maskFrom(inside, (index, x, y) => (isLike(x * zoom, y * zoom) ? 1 : inside.data[index]));
  // Buttons and lettering of its colour do not touch it.
  const isLarge = (area: number): boolean => Math.sqrt(area) * zoom > LARGEST_BUTTON * chest;
  const joined = keepRegions(
    likely,
    ({ area }, found) => found > 0 || (neckStyle === "lapels" && isLarge(area)),
    inside,
  );
  return { ...torso, inside: unionOf(inside, joined) };
};

/** What shows of a collar on plain cloth, and would peep out beside a new one. A print goes on further, and stays. */
const oldCollar = (small: Raster, zoom: number, { neck, throat, shoulder, armpit }: UpperAnatomy): Mask => {
  const [chest, middle] = [widthOf(armpit), middleOf(neck)];
  const lowest = Math.min(throat.y + POINTS.below * chest, middle.y + POINTS.lowest * chest);
  const ground = medianOf(coloursOf(small, (u, v) => scale(patchOf([shoulder, armpit])(u, v), 1 / zoom)));
  const marks = where(rowsOf(alphaOf(small), 0, middleOf(armpit).y / zoom), (x, y) =>
    Number(
      Math.abs(x * zoom - throat.x) > POINTS.placket * chest &&
        colourGap(colourAt(small, { x, y }), ground) > LEAST_CONTRAST.collar,
    ),
  );
  const near = where(marks, (x, y) =>
    Number(y * zoom < lowest && Math.abs(x * zoom - middle.x) < widthOf(neck) / 2 + POINTS.aside * chest),
  );
  return grow(
    keepRegions(marks, ({ area }, marked) => marked > LEAST_NEAR * area, near),
    1,
  );
};

/** Gives the inside the colours of the cloth beside it, so that no lining or label shows where fronts are worn closer than they lay. */
export const coverLining = async (torso: Torso, anatomy: UpperAnatomy, hasNewCollar: boolean): Promise<Raster> => {
  const { raster, inside } = torso;
  const { neck, neckStyle, isPatterned } = anatomy;
  const zoom = raster.width / inside.width;
  // The lining of a hood is worn.
  const top = neckStyle === "hood" ? Math.min(neck.left.y, neck.right.y) / zoom : 0;
  const small = await resizeRaster(raster, inside);
  const collar = hasNewCollar && neckStyle === "turnDown" && !isPatterned ? [oldCollar(small, zoom, anatomy)] : [];
  const lining = unionOf(
    maskFrom(inside, (index, _x, y) => (y < top ? 0 : inside.data[index])),
    ...collar,
  );
  const shell = spreadOpaque(small, shrink(without(alphaOf(small), lining), DOUBTFUL_EDGE));
  return layOver(raster, await resizeRaster(shell, raster), grow(lining, 1));
};
