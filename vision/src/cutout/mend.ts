import { type Category, isClothing } from "@penderie/core";
import type { Box } from "../geometry/box";
import type { Point } from "../geometry/point";
import { grow } from "../image/distance";
import { unionOf, without } from "../image/area";
import { createMask, type Mask, maskFrom } from "../image/mask";
import { findRegions } from "../image/regions";

/**
 * `reach` is how far from the cloth a gap is bridged, as a share of the piece's width. `enclosed` is how much of a patch's
 * rim must be cloth: a hand beside a cuff has less, and a strap across a chest far more.
 */
type Bridge = { reach: number; enclosed: number; slopes: number[] };

/** The straight lines along which cloth is joined to cloth, in degrees from the vertical. */
const UPRIGHT = [0, 5, -5, 10, -10];
const ANY_WAY = [...UPRIGHT, 17, -17, 30, -30, 70, -70, 90];

const UNDER_HAIR: Bridge = { reach: 0.4, enclosed: 0.5, slopes: ANY_WAY };
const UNDER_ARM: Bridge = { reach: 0.25, enclosed: 0.76, slopes: ANY_WAY };
/** Arms folded in front have cloth above and below them, but none at their sides. */
const ACROSS_BODY: Bridge = { reach: 0.45, enclosed: 0.55, slopes: UPRIGHT };
/** Trousers and skirts have no cuffs, so a hand on their edge is always in front. */
const UNDER_HAND: Bridge = { reach: 1, enclosed: 0.35, slopes: ANY_WAY };
/** Without its back, an open jacket would fall into two halves. */
const OPEN_FRONT: Bridge = { reach: 1, enclosed: 0.4, slopes: ANY_WAY };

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

const partsOf = (skin: Mask, isWanted: (box: Box) => boolean): Mask => {
  const { regions, labels } = findRegions(skin);
  const wanted = new Set(regions.filter(({ box }) => isWanted(box)).map(({ label }) => label));
  return grow(
    maskFrom(skin, (index) => Number(wanted.has(labels[index]))),
    1,
  );
};

/** The lower part of a dress. What hangs right above a hand is a sleeve, and would be continued as a mitten. */
const skirtOf = (dress: Mask, skin: Mask): Mask => {
  const hands = partsOf(skin, ({ top }) => top > 0.45 * dress.height);
  const lowestHand = new Float32Array(dress.width).fill(0.55 * dress.height);
  hands.data.forEach((share, index) => {
    const x = index % dress.width;
    if (share - dress.data[index] > 0.5) lowestHand[x] = Math.max(lowestHand[x], index / dress.width);
  });
  return maskFrom(dress, (index, x, y) => (y > lowestHand[x] ? dress.data[index] : 0));
};

/** The part of a worn piece that its wearer hides: with hair, with a hand or a bag, or with the clothes under it. */
export const hiddenByWearer = (category: Category, piece: Mask, by: Record<"hair" | "other" | "under", Mask>): Mask => {
  if (!isClothing(category)) return createMask(piece);
  // Skin at the very top or bottom is a neck, a bare shoulder or a leg, and shows through an opening.
  const band = piece.height / 12;
  const withoutLegs = partsOf(by.other, ({ top, height }) => top + height < piece.height - band);
  if (category === "bottom") return clothBehind(piece, withoutLegs, UNDER_HAND);
  const withoutNeck = partsOf(by.other, ({ top }) => top > band);
  const inFront = maskFrom(piece, (index, x) => (Math.abs(x / piece.width - 0.5) < 0.3 ? withoutNeck.data[index] : 0));
  const hidden = [clothBehind(piece, withoutNeck, UNDER_ARM), clothBehind(piece, inFront, ACROSS_BODY)];
  if (category === "outer") hidden.push(clothBehind(piece, unionOf(by.under, by.other), OPEN_FRONT));
  if (category === "dress")
    hidden.push(clothBehind(skirtOf(piece, withoutLegs), without(withoutLegs, piece), UNDER_HAND));
  return unionOf(clothBehind(piece, by.hair, UNDER_HAIR), ...hidden);
};
