import { scaleBox, wholeOf } from "../../../geometry/box";
import { nearestOnSegment } from "../../../geometry/path";
import { SIDES } from "../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { middleOf } from "../../../geometry/strip";
import { type Area, emptyArea, firm, possibly, unionOf, where, within, without } from "../../../image/area";
import { distanceOutside, grow, shrink } from "../../../image/distance";
import { boundsOf, type Mask, maskFrom, reframeMask } from "../../../image/mask";
import type { Raster } from "../../../image/raster";
import { keepRegions } from "../../../image/regions";
import { coverSmears } from "../../../inpaint/coverSmears";
import { CELL } from "../../../inpaint/graft";
import { paintBehind } from "../../../inpaint/inpaint";
import type { Body } from "../body";
import type { Framed } from "../frame";
import { type People, sortBystanders } from "./bystanders";
import { findLeftovers, SPARED } from "./leftovers";

/** In pixels: how far past its mask the colour of the old clothes may still reach, and where the real background has taken over. */
export const FRINGE = { tinted: 5, faded: 11 };

/** In pixels: a gap in the figure that is narrower than twice this shows more of their shade than of the background. */
const CRANNY = 7;
/** In units from the bones: what the slimmest outfit covers, and how much more most do. */
const COVERED = { trunk: 0.22, thigh: 0.07, shoulder: 0.05, limb: 0.01, ease: 0.11 };
/** How much counts of what is behind the figure, and behind skin, which may be moved. */
const SEEN = { covered: 0.1, skin: 0.3 };
/** In levels: the loss when real background is covered, and when a bystander is seen twice. */
const WORTH = { street: 1, bystander: 7, spared: 100 };
const TWIN = 2.5;
/** In cells: someone this near a bystander who leaves would be smeared into their place. */
const NEIGHBOUR = 6;

/** How likely a new outfit is to show the background in each cell. */
const chanceOfShowing = (kept: Mask, skin: Mask, { pose, unit }: Framed): Mask => {
  const { shoulder, elbow, wrist, hip, knee, ankle } = pose;
  const limbs = SIDES.flatMap((side) => [
    { from: hip[side], to: knee[side], radius: COVERED.thigh },
    { from: knee[side], to: ankle[side], radius: COVERED.limb },
    { from: shoulder[side], to: elbow[side], radius: COVERED.shoulder },
    { from: elbow[side], to: wrist[side], radius: COVERED.limb },
  ]);
  const bones = [
    ...limbs,
    { from: shoulder.left, to: shoulder.right, radius: COVERED.shoulder },
    { from: middleOf(shoulder), to: middleOf(hip), radius: COVERED.trunk },
  ];
  return maskFrom(kept, (index, x, y) => {
    const point = { x: CELL * (x + 0.5), y: CELL * (y + 0.5) };
    const away = Math.min(
      ...bones.map(({ from, to, radius }) => nearestOnSegment(point, from, to).gap / unit - radius),
    );
    const open = clamp(lerp(1, SEEN.skin, skin.data[index]) - kept.data[index]);
    return lerp(SEEN.covered, 1, open * smoothStep(0, COVERED.ease, away));
  });
};

/** The view without the person, and all else that differs in it. */
export const paintOutPerson = async (
  view: Raster,
  framed: Framed,
  people: People,
  companions: Area,
): Promise<Pick<Body, "emptyView" | "leftovers">> => {
  const { parts, pose, unit } = framed;
  const cells = { width: Math.floor(view.width / CELL), height: Math.floor(view.height / CELL) };
  const [frame, celled] = [wholeOf(view), scaleBox(wholeOf(cells), CELL)];
  const coarse = (mask: Mask): Mask => reframeMask(mask, frame, celled, cells);
  const fine = (mask: Mask): Area => (boundsOf(mask) ? firm(reframeMask(mask, celled, frame)) : emptyArea(view));

  const [person, kept] = [possibly(parts.whole), coarse(unionOf(parts.hair, parts.head, parts.shoes))];
  const [figure, seen] = [grow(coarse(person), 1), chanceOfShowing(kept, coarse(parts.skin), framed)];
  const friends = coarse(companions);
  // Nobody stands behind the person at the height of their soles, but their shadow can pass for someone.
  const [main, others] = [people.main, people.others].map((mask) =>
    where(without(coarse(mask), friends), (_x, y) => Number(y * CELL < middleOf(pose.ankle).y)),
  );
  const { leaving, staying } = sortBystanders({ main, others }, figure, within(figure, seen));
  const crowd = grow(unionOf(staying, friends), 1);
  const leftovers = unionOf(without(await findLeftovers(view, framed), fine(crowd)), fine(leaving));

  const hole = shrink(grow(unionOf(person, leftovers), FRINGE.tinted + CRANNY), CRANNY);
  const apart = keepRegions(staying, (_, touching) => touching === 0, grow(figure, 1));
  const neighbours = keepRegions(apart, (_, near) => near > 0, grow(leaving, NEIGHBOUR));
  const { doubt, ...emptyView } = paintBehind(view, hole, unionOf(fine(neighbours), companions));
  const [toKept, striking] = [distanceOutside(kept).data, where(crowd, () => TWIN)];
  const worth = maskFrom(cells, (index) =>
    toKept[index] * CELL < SPARED * unit || friends.data[index] > 0
      ? WORTH.spared
      : lerp(WORTH.street, WORTH.bystander, crowd.data[index]),
  );
  const covered = await coverSmears(emptyView, { hole: coarse(hole), doubt: coarse(doubt), seen, worth, striking });
  return { emptyView, leftovers: unionOf(leftovers, fine(covered)) };
};
