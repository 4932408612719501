import { scaleSize } from "../../geometry/box";
import { lerp, mean, smoothStep } from "../../geometry/scalar";
import { unionOf, where, within, without } from "../../image/area";
import { blur, boxBlur } from "../../image/blur";
import { grow, shrink } from "../../image/distance";
import { above, createMask, type Mask, maskFrom, rowOf } from "../../image/mask";
import type { Raster } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import { cheapestCut } from "../../inpaint/cheapestCut";
import { gridFor } from "../../models/denseHead";
import { extractFeatures, masksOf, type Models, PATCH } from "../../models/runtime";

// As in training/bystanders/scenes.py.
const PATCHES = 600;
/** How likely the head finds a cell that may be someone's foot, and one that is surely someone. */
const LIKELY = { hardly: 0.05, surely: 0.5 };
/** What is someone else's with less than this likelihood, on average, is no bystander. */
const STRANGE = 0.15;
/** In cells: how far a body is taken to go on behind the old clothes, and its blurred rim. */
const [BEHIND, RIM] = [4, 1];
/** A bystander goes if more than this share of their surroundings is bared. */
const HIDDEN = 0.065;
/** In a full crowd that takes so many times as much, since no empty street shows to put in their place. */
const CROWDED = 3;
/** Parting two bystanders is as bad as making up this many cells of background on each side. */
const PARTING = 6;
/** In cells: an upright strip of less than this beside someone who goes is the rest of them. */
const REST = 400;

/** How likely each place is the person whose photo it is, and anyone else. */
export type People = Record<"main" | "others", Mask>;

export const findPeople = async (models: Models, view: Raster): Promise<People> => {
  const features = await extractFeatures(models, view, scaleSize(gridFor(view, PATCHES), PATCH));
  const [main, others] = masksOf((await models.run("bystanders", features)).people);
  return { main, others };
};

/**
 * Someone half hidden by the `bared` part of the figure cannot be completed, and leaves. People stand upright, so whole
 * columns are judged: the legs under a bag go or stay with the head above it.
 */
export const sortBystanders = (
  { main, others }: People,
  figure: Mask,
  bared: Mask,
): Record<"leaving" | "staying", Mask> => {
  // Someone who stands close is partly taken for the person.
  const beside = grow(shrink(without(above(unionOf(main, others), LIKELY.surely), figure), 1), 1);
  const anyone = without(unionOf(others, within(main, beside)), figure);
  const bodies = maskFrom(anyone, (index) => smoothStep(LIKELY.hardly, LIKELY.surely, anyone.data[index]));
  const lost = blur(bared, BEHIND);
  const [gains, ties] = [0, 1].map(() => createMask({ width: bodies.width, height: 1 }));
  for (let y = 0; y < bodies.height; y++) {
    const crowd = mean([...rowOf(bodies, y)]) / (1 - mean([...rowOf(figure, y)]) || 1);
    rowOf(bodies, y).forEach((share, x) => {
      gains.data[x] += share * (lost.data[y * bodies.width + x] / HIDDEN - lerp(1, CROWDED, crowd ** 2));
      ties.data[x] += share * PARTING;
    });
  }
  const columns = cheapestCut(gains, boxBlur(ties, RIM)).data;
  const halves = keepRegions(
    where(above(anyone, 2 * LIKELY.hardly), (x) => columns[Math.floor(x)]),
    (_, sure) => sure > 1,
    within(above(anyone, LIKELY.surely), grow(bared, 2 * BEHIND)),
  );
  const rests = keepRegions(
    without(bodies, halves),
    ({ area, box }, touching) => touching > 0 && area < REST && 2 * box.width < box.height,
    grow(halves, BEHIND),
  );
  const leaving = grow(unionOf(halves, rests), RIM);
  const staying = keepRegions(without(bodies, leaving), ({ area }, sum) => sum > STRANGE * area, others);
  return { leaving, staying };
};
