import { distanceOutside, grow, shrink } from "../../../image/distance";
import { areaOf, type Mask, maskFrom } from "../../../image/mask";
import { keepRegions } from "../../../image/regions";
import { barrierFrom, WALLED_IN } from "./barrier";
import { type Layout, TOUCHING } from "./layout";

/** In units from the knuckles: where a held thing has to start, and where the reading may suspect it. */
const [FINGERS, GRASP] = [0.15, 0.4];
/** In cells: fewer suspected ones are a blurred edge. */
const LEAST_SUSPECTED = 6;
/** At least this share of a held thing is suspected. */
const SUSPECTED_SHARE = 0.1;
/** In units: how far past what is suspected it can reach. */
const REACH = 0.35;
/** Its outline is this many times as sharp as any edge within it, and by this many levels more. */
const OUTLINE = { times: 1.6, levels: 4 };

/** What goes on from the hints without an edge, and is shut off from the open background by one. */
const shutOffWith = (hints: Mask, { cells, figure, toFigure, unit }: Layout): Mask => {
  const toHint = distanceOutside(hints).data;
  const open = maskFrom(cells, (index, x) =>
    Number(toFigure[index] > TOUCHING && (toHint[index] > REACH * unit || x === 0 || x === cells.width - 1)),
  );
  const outOfBounds = maskFrom(cells, (index) => figure.data[index] || Number(toHint[index] > REACH * unit));
  const [fromOpen, fromHints] = [barrierFrom(open, figure, cells), barrierFrom(hints, outOfBounds, cells)];
  // The gap between an arm and the waist is walled in, whatever shows in it.
  const shutOff = maskFrom(cells, (index) =>
    Number(fromOpen[index] < WALLED_IN && fromOpen[index] > OUTLINE.times * fromHints[index] + OUTLINE.levels),
  );
  return grow(shrink(shutOff, 1), 2);
};

/** A paper, a cup or a bottle in a hand, of which the reading suspects a part. */
export const heldThings = (layout: Layout): Mask => {
  const { cells, suspected, toHand, unit } = layout;
  const byHand = maskFrom(cells, (index) => suspected.data[index] * Number(toHand[index] < GRASP * unit));
  const hints = keepRegions(byHand, ({ area }) => area >= LEAST_SUSPECTED);
  if (areaOf(hints) === 0) return hints;
  const shutOff = shutOffWith(hints, layout);
  const things = keepRegions(shutOff, ({ area }, hinted) => hinted > SUSPECTED_SHARE * area, byHand);
  const fingers = maskFrom(cells, (index) => Number(toHand[index] < FINGERS * unit));
  return keepRegions(things, (_, touched) => touched > 0, fingers);
};
