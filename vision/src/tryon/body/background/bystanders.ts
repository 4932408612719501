import { scaleSize } from "../../../geometry/box";
import { lerp, mean, smoothStep } from "../../../geometry/scalar";
import { unionOf, where, within, without } from "../../../image/area";
import { blur, boxBlur } from "../../../image/blur";
import { grow, shrink } from "../../../image/distance";
import { above, createMask, type Mask, maskFrom, rowOf } from "../../../image/mask";
import type { Raster } from "../../../image/raster";
import { keepRegions, type Region } from "../../../image/regions";
import { cheapestCut } from "../../../inpaint/cheapestCut";
import { gridFor } from "../../../models/denseHead";
import { extractFeatures, masksOf, type Models, PATCH } from "../../../models/runtime";

// As in training/bystanders/scenes.py.
const PATCHES = 600;
/** How likely the head finds a cell that may be someone's foot, and one that is surely someone. */
const LIKELY = { hardly: 0.05, surely: 0.5 };
/** What is someone else's with less than this likelihood, on average, is no bystander. */
const STRANGE = 0.15;
/** In cells: how far a body is taken to go on behind the old clothes, its blurred rim, and how far a leg reaches. */
const [BEHIND, RIM, LIMB] = [4, 1, 12];
/** A bystander goes if more than this share of their surroundings is bared. */
const HIDDEN = 0.065;
/** In a full crowd that takes so many times as much, since no empty street shows to put in their place. */
const CROWDED = 3;
/** Parting two bystanders is as bad as making up this many cells of background on each side. */
const PARTING = 6;
/** In cells: an upright strip of less than this beside someone who goes is the rest of them. */
const REST = 400;
/** Whatever is wider than this share of its height is a group, or else a head that is cut right across. */
const UPRIGHT = 0.65;

/** How likely each place is the person whose photo it is, and anyone else. */
export type People = Record<"main" | "others", Mask>;

export const findPeople = async (models: Models, view: Raster): Promise<People> => {
  const features = await extractFeatures(models, view, scaleSize(gridFor(view, PATCHES), PATCH));
  const [main, others] = masksOf((await models.run("bystanders", features)).people);
  return { main, others };
};

/** People stand upright, so whole columns are judged: the legs under a bag go or stay with the head above it. */
const columnsToClear = (bodies: Mask, figure: Mask, bared: Mask): Float32Array => {
  const lost = blur(bared, BEHIND);
  const [gains, ties] = [0, 1].map(() => createMask({ width: bodies.width, height: 1 }));
  for (let y = 0; y < bodies.height; y++) {
    const crowd = mean([...rowOf(bodies, y)]) / (1 - mean([...rowOf(figure, y)]) || 1);
    rowOf(bodies, y).forEach((share, x) => {
      gains.data[x] += share * (lost.data[y * bodies.width + x] / HIDDEN - lerp(1, CROWDED, crowd ** 2));
      ties.data[x] += share ** 2 * PARTING;
    });
  }
  return cheapestCut(gains, boxBlur(ties, RIM)).data;
};

const isUpright = ({ box }: Region): boolean => box.width < UPRIGHT * box.height;

/** Someone half hidden by the `bared` part of the figure cannot be completed, and leaves. */
export const sortBystanders = (
  { main, others }: People,
  figure: Mask,
  bared: Mask,
): Record<"leaving" | "staying", Mask> => {
  // Someone who stands close is partly taken for the person.
  const beside = grow(shrink(without(above(unionOf(main, others), LIKELY.surely), figure), 1), 1);
  const anyone = without(unionOf(others, within(main, beside)), figure);
  const bodies = maskFrom(anyone, (index) => smoothStep(LIKELY.hardly, LIKELY.surely, anyone.data[index]));
  const columns = columnsToClear(bodies, figure, bared);
  const halves = keepRegions(
    where(above(anyone, 2 * LIKELY.hardly), (x) => columns[Math.floor(x)]),
    (region, touching) => touching > 1 && (isUpright(region) || touching > HIDDEN * region.area),
    within(above(anyone, LIKELY.surely), grow(figure, 2 * RIM)),
  );
  const rests = keepRegions(
    without(bodies, halves),
    (region, touching) => 2 * touching > region.box.height && isUpright(region) && region.area < REST,
    grow(halves, RIM),
  );
  const leaving = grow(unionOf(halves, rests), RIM);
  const trunks = keepRegions(without(bodies, leaving), ({ area }, sum) => sum > STRANGE * area, others);
  const limbs = within(without(above(others, LIKELY.hardly), unionOf(figure, leaving)), grow(trunks, LIMB));
  return { leaving, staying: unionOf(trunks, limbs) };
};
