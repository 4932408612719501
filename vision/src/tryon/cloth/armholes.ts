import { marchTo, type Path } from "../../geometry/path";
import { between, bothSides, direction, type Side, type Sides, step } from "../../geometry/point";
import { evenly } from "../../geometry/scalar";
import { dropSpikes, smoothSeries, tautOver } from "../../geometry/series";
import { middleOf, type Span, widthOf } from "../../geometry/strip";
import { frontOf } from "./flat";
import type { Fitting } from "./tailor";

/** The edges of a piece without sleeves from its shoulders to the chest: as they lie, and evened out on the figure. */
export type Armholes = Record<"flat" | "worn", Sides<Path>>;

const POINTS = 13;
/** As a share of the chest's width: a row with no cloth this far in has lost its strap. */
const DEEPEST_SCOOP = 0.25;
/** The share of its scoop that an outer's armhole keeps, as it stands off the body. */
const OUTER_SCOOP = 0.4;

/** How far the edge of an armhole lies inside the straight line from its shoulder to the chest. */
const scoopOf = ({ piece, neckline, flatChest }: Fitting, side: Side): number[] => {
  const [isFront, deepest] = [frontOf(piece), DEEPEST_SCOOP * widthOf(flatChest)];
  const inward = direction(flatChest[side], middleOf(flatChest));
  const walks = evenly(POINTS, (t) => between(neckline.shoulder[side], flatChest[side], t))
    .map((from) => marchTo(from, inward, deepest, isFront))
    .map((walk) => (walk < deepest ? walk : 0));
  return smoothSeries(tautOver(dropSpikes(walks, 1).with(0, 0).with(-1, 0)), 1);
};

const scooped = (shoulder: Span, chest: Span, scoops: Sides<number[]>): Sides<Path> =>
  bothSides((side) => {
    const inward = direction(chest[side], middleOf(chest));
    return evenly(POINTS, (t, at) => step(between(shoulder[side], chest[side], t), inward, scoops[side][at]));
  });

export const traceArmholes = (fitting: Fitting, wornShoulder: Span): Armholes => {
  const { piece, neckline, flatChest, chest } = fitting;
  const scoops = bothSides((side) => scoopOf(fitting, side));
  const kept = ((piece.facts.category === "outer" ? OUTER_SCOOP : 1) * widthOf(chest)) / widthOf(flatChest);
  const even = scoops.left.map((scoop, at) => (kept * (scoop + scoops.right[at])) / 2);
  return {
    flat: scooped(neckline.shoulder, flatChest, scoops),
    worn: scooped(wornShoulder, chest, { left: even, right: even }),
  };
};
