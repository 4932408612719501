import type { GarmentFacts, Kind } from "@penderie/core";
import { lengthOf } from "../geometry/box";
import { marchTo } from "../geometry/path";
import { between, bothSides, DOWN, type Point } from "../geometry/point";
import { evenly, lerp, median } from "../geometry/scalar";
import { type Span, widthOf } from "../geometry/strip";
import { type Raster, resizeRaster } from "../image/raster";
import type { Models } from "../models/runtime";
import type { Anatomy, NeckStyle, Rung, UpperAnatomy } from "./anatomy";
import { type Cloth, clothOf } from "./cloth";
import { hasLegs } from "./fork";
import { withLegs } from "./jumpsuit";
import { findLower } from "./lower";
import { findUpper } from "./upper";

/** In pixels. Every sticker is read at this size, so a large one costs no more than a small one. */
const LONGER_SIDE = 448;
const SHORTEST_SIDE = 64;

const NECK_OF_KIND: Partial<Record<Kind, NeckStyle>> = { hoodie: "hood", shirt: "turnDown", polo: "turnDown" };
/** As a share of the chest's width: what stands higher above the neck of an outer is a hood. */
const TALLEST_COLLAR = 0.31;

/** Against the chest's width. The hook of a hanger is too thin to count. */
const collarHeight = ({ covers }: Cloth, { neck, armpit }: UpperAnatomy): number => {
  const acrossNeck = evenly(9, (t) => between(neck.left, neck.right, lerp(0.3, 0.7, t)));
  return median(acrossNeck.map(({ x, y }) => y - marchTo({ x, y: 0 }, DOWN, y, covers))) / widthOf(armpit);
};

const read = async (models: Models, cloth: Cloth, facts: GarmentFacts): Promise<Anatomy> => {
  const { category, kind } = facts;
  if (category === "bottom") return findLower(models, cloth, kind !== "skirt");
  const seen = await findUpper(models, cloth, facts);
  const isHooded = category === "outer" && seen.neckStyle === "standing" && collarHeight(cloth, seen) > TALLEST_COLLAR;
  const upper = { ...seen, neckStyle: NECK_OF_KIND[kind] ?? (isHooded ? "hood" : seen.neckStyle) };
  return hasLegs(cloth, upper, facts) ? withLegs(models, cloth, upper) : upper;
};

const mapPoints = (anatomy: Anatomy, move: (point: Point) => Point): Anatomy => {
  const span = (ends: Span): Span => bothSides((side) => move(ends[side]));
  const limb = (rungs: Rung[]): Rung[] => rungs.map(({ outer, inner }) => ({ outer: move(outer), inner: move(inner) }));
  if (anatomy.shape === "lower") {
    const { waist, waistFront, hem, legs } = anatomy;
    return {
      ...anatomy,
      waist: span(waist),
      waistFront: move(waistFront),
      hem: span(hem),
      legs: legs && bothSides((side) => limb(legs[side])),
    };
  }
  const { neck, throat, fur, shoulder, armpit, hem, sleeves, trousers } = anatomy;
  return {
    ...anatomy,
    neck: span(neck),
    throat: move(throat),
    fur: fur.map(move),
    shoulder: span(shoulder),
    armpit: span(armpit),
    hem: span(hem),
    sleeves: bothSides((side) => sleeves[side] && limb(sleeves[side])),
    trousers: trousers && { waist: span(trousers.waist), legs: bothSides((side) => limb(trousers.legs[side])) },
  };
};

/** How the piece on an upright sticker is built. Where the facts and the picture disagree, the facts win. */
export const findAnatomy = async (models: Models, sticker: Raster, facts: GarmentFacts): Promise<Anatomy> => {
  const zoom = LONGER_SIDE / lengthOf(sticker);
  const [width, height] = [sticker.width, sticker.height].map((side) =>
    Math.max(SHORTEST_SIDE, Math.round(side * zoom)),
  );
  const anatomy = await read(models, clothOf(await resizeRaster(sticker, { width, height })), facts);
  return mapPoints(anatomy, ({ x, y }) => ({ x: (x * sticker.width) / width, y: (y * sticker.height) / height }));
};
