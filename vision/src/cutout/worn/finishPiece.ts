import { type Category, isClothing } from "@penderie/core";
import { lengthOf } from "../../geometry/box";
import { lerp, smoothStep } from "../../geometry/scalar";
import { firm, unionOf, where, within, without } from "../../image/area";
import { blur } from "../../image/blur";
import { grow, shrink } from "../../image/distance";
import { areaOf, createMask, inverseOf, type Mask, maskFrom, resizeMask } from "../../image/mask";
import { keepRegions } from "../../image/regions";
import { sizeOf, topOf } from "../../image/shapes";
import { fitWithin } from "../photo";
import type { Cut } from "../segment";
import { withoutCrumbs } from "../tidy";
import type { Layers } from "./layers";
import { hiddenByWearer } from "./mend";
import { openFrontOf } from "./openFront";

/** In pixels: hidden cloth is a guess, so it is looked for at this small size. */
const MENDING_LENGTH = 300;
/** In the mask's pixels: how far the outline is evened out where it was seen, and where it was guessed. */
const EVENING = { seen: 1.5, guessed: 6 };
/** The edge is put a little inside its middle, since its outer part is tinted by skin. */
const EDGE = [0.42, 0.72] as const;
/** As shares of the piece's size: how far stray hairs and shadows reach over the cloth. */
const SHADOW = { hair: 0.06, other: 0.02 };
/** As shares of the size: a tatter is no wider than this, and hangs at least this far below the piece's top. */
const TATTER = { width: 0.045, below: 0.4 };
/** In the mask's pixels: what lies this near to an arm is as often a chink of backdrop or a shadow as it is cloth. */
const ARM_RIM = 3;
/** A strand of hair or a slit of backdrop is too thin to be ruled out: it only makes cloth less likely than this. */
const SLIVER = { sure: 0.7, faint: 0.9 };
/** In the mask's pixels: nearer to the edge, such a doubt is only its softness. */
const SOFT_EDGE = 3;
/** As a share of the piece: a smaller island of cloth, or a smaller hole whatever shows in it, is a flaw. */
const LARGEST_FLAW = 0.005;
/** A doubted spot is a button or a badge if it is under this share of the piece, and of the square around it fills this. */
const BUTTON = { largest: 0.003, round: 0.4 };

/** Only straps are thin. Lower down, a thin end is the back of a cuff or a hem, seen past an arm or a leg. */
const withoutTatters = (cloth: Mask, hidden: Mask, arms: Mask): Mask => {
  const size = sizeOf(cloth);
  const lastStrap = topOf(cloth) + TATTER.below * size;
  const clear = unionOf(without(cloth, grow(without(arms, grow(hidden, ARM_RIM)), ARM_RIM)), hidden);
  const { data } = within(clear, grow(shrink(clear, (TATTER.width * size) / 2), 0.8 * TATTER.width * size));
  return where(unionOf(cloth, hidden), (_, y, index) => (y < lastStrap ? 1 : data[index]));
};

const evened = (outline: Mask, guessed: Mask): Mask => {
  const [fine, broad] = [blur(outline, EVENING.seen).data, blur(outline, EVENING.guessed).data];
  const near = blur(guessed, EVENING.guessed).data;
  return maskFrom(outline, (index) =>
    smoothStep(...EDGE, lerp(fine[index], broad[index], smoothStep(0.02, 0.2, near[index]))),
  );
};

const buttonsOn = (cloth: Mask): Mask => {
  const largest = BUTTON.largest * areaOf(cloth);
  const doubted = maskFrom(cloth, (index) => Number(cloth.data[index] < SLIVER.faint));
  return keepRegions(doubted, ({ area, box }) => area < largest && area > BUTTON.round * lengthOf(box) ** 2);
};

const hiddenIn = (category: Category, layers: Layers): Mask => {
  const size = fitWithin(layers.cloth, MENDING_LENGTH);
  const small = Object.entries(layers).map(([name, mask]) => [name, resizeMask(firm(mask), size)]);
  return grow(resizeMask(hiddenByWearer(category, Object.fromEntries(small) as Layers), layers.cloth), 1);
};

/** What was added to the cloth, with the slivers in it and the shadows that fall on it. */
const coverOn = (front: Mask, added: Mask, clothes: Mask, hair: Mask): Mask => {
  const inland = shrink(front, SOFT_EDGE);
  const doubts = (limit: number): Mask => where(inland, (_x, _y, index) => Number(clothes.data[index] < limit));
  const slivers = keepRegions(doubts(SLIVER.faint), (_, sure) => sure > 0, doubts(SLIVER.sure));
  const [painted, size] = [within(unionOf(added, slivers), front), sizeOf(front)];
  const underLocks = shrink(within(painted, hair), SHADOW.other * size);
  return unionOf(grow(painted, SHADOW.other * size), grow(underLocks, SHADOW.hair * size));
};

/** The piece as it would be without its wearer. Its `cover` is all that has to be painted with cloth. */
export const finishPiece = (category: Category, layers: Layers): Omit<Cut, "box"> => {
  const [whole, buttons] = [areaOf(layers.cloth), buttonsOn(layers.cloth)];
  const cloth = keepRegions(unionOf(firm(layers.cloth), buttons), ({ area }) => area > LARGEST_FLAW * whole);
  if (!isClothing(category)) return { garment: withoutCrumbs(cloth), cover: createMask(cloth) };

  const hidden = hiddenIn(category, { ...layers, cloth });
  const mended = evened(withoutTatters(cloth, hidden, layers.arms), hidden);
  const holes = keepRegions(inverseOf(mended), ({ area }) => area < LARGEST_FLAW * whole);
  const front = withoutCrumbs(unionOf(mended, grow(holes, 2)));
  const added = unionOf(hidden, holes, without(front, grow(cloth, 1)));
  const cover = coverOn(front, added, unionOf(layers.clothes, buttons), layers.hair);
  if (category !== "outer") return { garment: front, cover };

  const lining = openFrontOf(shrink(front, 1));
  return { garment: firm(blur(unionOf(front, grow(lining, 2)), EVENING.seen)), cover, lining };
};
