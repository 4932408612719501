import { type Category, isClothing } from "@penderie/core";
import { type Box, lengthOf, wholeOf } from "../geometry/box";
import type { Point } from "../geometry/point";
import { firm, unionOf, where, without } from "../image/area";
import { grow } from "../image/distance";
import { boundsOf, createMask, type Mask, maskFrom, sampleMask } from "../image/mask";
import { findRegions, keepRegions, type Region } from "../image/regions";
import { hullsOf } from "./hull";

/**
 * `reach` is how far from the cloth a gap is bridged, as a share of the piece's width. `enclosed` is how much of a patch's
 * rim must be cloth: a hand beside a cuff has less, and a strap across a chest far more.
 */
type Bridge = { reach: number; enclosed: number; slopes: number[] };

type Occluders = Record<"hair" | "other" | "under", Mask>;

/** The straight lines along which cloth is joined to cloth, in degrees from the vertical. */
const UPRIGHT = [0, 5, -5, 10, -10];
const ANY_WAY = [...UPRIGHT, 17, -17, 30, -30, 70, -70, 90];

const UNDER_ARM: Bridge = { reach: 0.25, enclosed: 0.76, slopes: ANY_WAY };
const UNDER_BELT: Bridge = { reach: 0.14, enclosed: 0.7, slopes: UPRIGHT };
/** Arms folded in front have cloth above and below them, but none at their sides. */
const ACROSS_BODY: Bridge = { reach: 0.45, enclosed: 0.55, slopes: UPRIGHT };
/** Without its back, an open jacket would fall into two halves. */
const OPEN_FRONT: Bridge = { reach: 1, enclosed: 0.4, slopes: ANY_WAY };

/** In pixels: cloth this near to an occluder touches it. */
const TOUCH = 5;
/** In pixels: a shallower bite is only an uneven edge. */
const DENT = 2;
/** As a share of the piece's width: skin that touches more of a top's edge is an arm beside it, not a hand on it. */
const HAND = 0.5;
/** This share of the cloth that a hand on a hip touches lies below it. An arm that leaves a cuff has less. */
const CLOTH_BELOW = 0.13;
/** As a share of the piece's height: skin this near to its top or bottom is a neck, a shoulder or a leg. */
const OPENING = 0.08;
/** As a share of the piece's width: its middle, which no hanging arm reaches. */
const MIDDLE = 0.4;
/** As a share of a dress's height: lower down, an arm that touches it hangs in front of it. */
const SKIRT = 0.45;

const meetsCloth = ({ width, height, data }: Mask, from: Point, degrees: number, reach: number): boolean => {
  const across = Math.sin((degrees * Math.PI) / 180);
  const down = Math.cos((degrees * Math.PI) / 180);
  for (let distance = 1; distance < reach * width; distance += 3) {
    const x = Math.round(from.x + across * distance);
    const y = Math.round(from.y + down * distance);
    if (x < 0 || y < 0 || x >= width || y >= height) return false;
    if (data[y * width + x] > 0.5) return true;
  }
  return false;
};

const liesBetweenCloth = (piece: Mask, point: Point, { reach, slopes }: Bridge): boolean =>
  slopes.some((slope) => meetsCloth(piece, point, slope, reach) && meetsCloth(piece, point, slope + 180, reach));

const clothBehind = (piece: Mask, occluder: Mask, bridge: Bridge): Mask => {
  const isCloth = (index: number): boolean => piece.data[index] > 0.5;
  const isHidden = (index: number): boolean => !isCloth(index) && piece.data[index] + occluder.data[index] > 0.6;
  const { regions, labels } = findRegions(
    maskFrom(piece, (index, x, y) => Number(isHidden(index) && liesBetweenCloth(piece, { x, y }, bridge))),
  );
  const [rim, clothRim] = [0, 1].map(() => new Uint32Array(regions.length + 1));
  labels.forEach((label, index) => {
    if (label === 0) return;
    for (const next of [index - 1, index + 1, index - piece.width, index + piece.width]) {
      if (labels[next] !== label) rim[label]++;
      if (isCloth(next)) clothRim[label]++;
    }
  });
  return maskFrom(piece, (index) => Number(clothRim[labels[index]] > bridge.enclosed * rim[labels[index]]));
};

const contactOf = (piece: Mask, occluder: Mask): Mask =>
  where(grow(without(occluder, piece), TOUCH), (_x, _y, index) => piece.data[index]);

/** Hair takes a bite out of one shoulder, and the other shoulder shows what is missing. */
const underHair = (piece: Mask, hair: Mask): Mask => {
  const waist = boundsOf(where(piece, (_, y) => Number(Math.abs(y / piece.height - 0.5) < 0.1))) ?? wholeOf(piece);
  const contact = contactOf(piece, hair);
  // Shoulders are seldom level, so nothing is added above a bite or far beside it.
  const bites = findRegions(contact).regions.map(({ box }) => box);
  const isInBite = (x: number, y: number): boolean =>
    bites.some(({ left, top, width }) => y > top + Math.max(0, left - x, x - left - width) / 2);
  const mirrored = where(hair, (x, y) => (isInBite(x, y) ? sampleMask(piece, 2 * waist.left + waist.width - x, y) : 0));
  return hullsOf(keepRegions(unionOf(contact, mirrored), (_, touching) => touching > 0, contact));
};

const isCentral = (x: number, extent: Box): boolean => Math.abs((x - extent.left) / extent.width - 0.5) < MIDDLE / 2;

/** Gaps with cloth on both sides: under a strap, a belt, a forearm or an open front. */
const gapsIn = (category: Category, piece: Mask, extent: Box, by: Occluders): Mask[] => {
  if (category === "bottom") return [];
  const belowNeck = where(by.other, (_, y) => Number(y > extent.top + extent.height / 4));
  const bridges: [Mask, Bridge][] = [
    [keepRegions(by.other, ({ box }) => box.top > extent.top + OPENING * extent.height), UNDER_ARM],
    [belowNeck, UNDER_BELT],
    [where(belowNeck, (x) => Number(isCentral(x, extent))), ACROSS_BODY],
  ];
  if (category === "outer") bridges.push([unionOf(by.under, by.other), OPEN_FRONT]);
  return bridges.map(([occluder, bridge]) => clothBehind(piece, grow(occluder, 1), bridge));
};

/** The edge runs straight on from where it goes under a hand to where it comes out again. */
const underHands = (category: Category, piece: Mask, extent: Box, skin: Mask): Mask => {
  const down = (y: number): number => (y - extent.top) / extent.height;
  const legs = keepRegions(
    skin,
    ({ box }) => down(box.top + box.height) > 1 - OPENING && isCentral(box.left + box.width / 2, extent),
  );
  const contact = contactOf(
    piece,
    where(skin, (_, y, index) => Number(down(y) < 0.5 || !legs.data[index])),
  );
  if (category === "bottom") return hullsOf(contact);
  const isDress = category === "dress";
  const isHand = ({ box, area }: Region, below: number): boolean =>
    below > CLOTH_BELOW * area &&
    down(box.top) > OPENING &&
    !(isDress && down(box.top) > SKIRT) &&
    lengthOf(box) < HAND * extent.width;
  const belowSkin = where(contact, (x, y) => 1 - sampleMask(piece, x, y - TOUCH));
  const hands = hullsOf(keepRegions(contact, isHand, belowSkin));
  if (!isDress) return hands;
  // What hangs right above a hand is a cuff, and would be continued as a mitten.
  const skirt = where(contact, (x, y) => (down(y) > SKIRT ? sampleMask(piece, x, y + 2 * TOUCH) : 0));
  return unionOf(hands, hullsOf(skirt));
};

/** The part of a worn piece that its wearer hides: with hair, with a hand or a bag, or with the clothes under it. */
export const hiddenByWearer = (category: Category, piece: Mask, by: Occluders): Mask => {
  const extent = boundsOf(piece);
  if (!extent || !isClothing(category)) return createMask(piece);
  const joined = unionOf(piece, ...gapsIn(category, piece, extent, by));
  const whole = unionOf(joined, underHands(category, joined, extent, by.other), underHair(piece, by.hair));
  const hidden = without(whole, firm(piece));
  return keepRegions(hidden, (_, deep) => deep > 0, without(hidden, grow(piece, DENT)));
};
