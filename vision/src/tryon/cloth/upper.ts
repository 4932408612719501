import type { Kind } from "@penderie/core";
import type { UpperAnatomy } from "../../anatomy/anatomy";
import { between, bothSides, distance } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, type Patch, type Strip, widthOf } from "../../geometry/strip";
import type { Panel } from "../draw/panel";
import { type Clothing, coveredBy, cutUpper } from "./clothing";
import { backOfCollar, trimYoke } from "./collar";
import type { Draped, Form } from "./draped";
import { cutFactor } from "./fit";
import { type Flat, flatPanel } from "./flat";
import { bodiceFolds, foldSeed, skirtFolds, tuckFolds } from "./folds";
import { partFronts } from "./fronts";
import { fullnessOf, hang, skyLight, standingWidth, trunkTurn, wrap } from "./hang";
import { hemLevel } from "./hem";
import { drapeSleeve, flatSleeves, sleeveReach } from "./sleeve";
import { shapeYoke } from "./yoke";

/** A garment's flat chest width against the width of the chest that it fits. */
const FLAT_WIDTH = { inner: 1.42, outer: 1.52 };
/** In units: how far the cloth stands off what is under it. */
const EASE = { inner: 0.014, outer: 0.024, padded: 0.038 };
/** The share of a top's body that still shows when it is tucked in. */
const UNTUCKED_SHARE = 0.68;
/** The share of the way to the middle by which a sleeve overlaps the body, so that folds cannot open the seam. */
const SEAM_OVERLAP = 0.08;
const LINING_LIGHT = 0.45;
/** How readily the cloth creases. */
const SOFTNESS = { inner: 1, outer: 0.7 };
const RIBBED_AT_HEM: Kind[] = ["sweater", "sweatshirt", "hoodie"];

/** Where a top ends because it goes on into a waistband or a jumpsuit's legs. */
export type Gathered = { at: number; isCutThere: boolean } | null;

const flatBody = ({ anatomy, silhouette, size }: Clothing<UpperAnatomy>): Flat => {
  const [isCloth, isSleeve] = [coveredBy(silhouette, size), coveredBy(anatomy.sleeveMask, size)];
  return flatPanel(anatomy.armpit, anatomy.hem, (x, y) => isCloth(x, y) && !isSleeve(x, y));
};

const shownShare = ({ isCutThere }: NonNullable<Gathered>, { armpit, hem }: UpperAnatomy, flat: Flat): number =>
  isCutThere ? distance(middleOf(armpit), middleOf(hem)) / flat.length : UNTUCKED_SHARE;

const gatherIn = (outline: Strip, { figure, bulk }: Form, band: number): Strip =>
  outline.map((span) => {
    const { y } = middleOf(span);
    return bothSides((side) =>
      between(span[side], bulk(y)[side], smoothStep(band - 0.12 * figure.unit, band + 0.02 * figure.unit, y)),
    );
  });

/** A top, an outer or a dress. */
export const drapeUpper = (piece: Clothing<UpperAnatomy>, form: Form, gathered: Gathered = null): Draped => {
  const { anatomy, facts } = piece;
  const textures = { ...cutUpper(piece), bolt: piece.bolt };
  const { figure, fit, bulk, lowestHem = Infinity } = form;
  const { unit, levels } = figure;
  const layer = facts.category === "outer" ? "outer" : "inner";
  const ease = EASE[facts.kind === "puffer" ? "padded" : layer] * unit * lerp(1, fit.room, 0.6);

  const flat = flatBody(piece);
  const chest = levels.armpit + (anatomy.isStrapless ? -0.03 * unit : 2 * ease);
  const nape = middleOf(figure.neck.base).y;
  const flatLength = flat.length + middleOf(anatomy.armpit).y - middleOf(anatomy.neck).y;
  const scale = (FLAT_WIDTH[layer] * widthOf(figure.outline[0])) / flat.widthAt(0.05);
  const hem = gathered
    ? gathered.at + 0.07 * unit
    : Math.min(lowestHem, hemLevel(figure, facts, fit, nape + flatLength * scale));
  const flatShare = gathered ? shownShare(gathered, anatomy, flat) : 1;

  const widthAt = (v: number): number => standingWidth(flat.widthAt(v * flatShare) * scale * cutFactor(fit), unit);
  const hanging = hang({ over: bulk, from: chest, to: hem, ease, widthAt });
  const band = gathered?.at ?? (RIBBED_AT_HEM.includes(facts.kind) ? hem : null);
  const outline = band === null ? hanging : gatherIn(hanging, form, band);
  const below = { source: (u: number, v: number) => flat.patch(u, v * flatShare), target: wrap(outline, 0.07) };

  const tubes = flatSleeves(anatomy);
  const yoke = shapeYoke({
    anatomy,
    isCloth: coveredBy(piece.silhouette, piece.size),
    figure,
    hasSleeves: Boolean(tubes),
    thickness: 0.55 * ease,
    scale,
    below,
  });

  const chestShare = yoke.height / (yoke.height + hem - chest);
  const joined =
    (part: "source" | "target"): Patch =>
    (u, v) =>
      v < chestShare ? yoke[part](u, v / chestShare) : below[part](u, (v - chestShare) / (1 - chestShare));
  const levelAt = (v: number): number => lerp(chest - yoke.height, hem, v);
  const fullness = fullnessOf(outline, flat.widthAt(1) * scale);
  const seed = foldSeed(piece, fit);
  const folds = bodiceFolds((Math.min(hem, levels.hip) - chest) / unit, SOFTNESS[layer], seed);
  const gathers = tuckFolds(seed);
  const flutes = skirtFolds((hem - levels.waist) / unit, fullness, seed);
  const closed: Panel = {
    source: joined("source"),
    target: joined("target"),
    turn: (u, v) => trunkTurn(u) * lerp(0.4, 1, smoothStep(0.55 * chestShare, 1.05 * chestShare, v)),
    relief: (u, v) => {
      const [x, y] = [2 * u - 1, levelAt(v)];
      const bodice = folds(x, (y - chest) / unit);
      if (gathered) return unit * (bodice + gathers(x, (gathered.at - y) / unit));
      const asSkirt = hem > levels.crotch ? smoothStep(levels.waist, levels.crotch, y) : 0;
      return unit * (asSkirt ? lerp(bodice, flutes(x, (y - levels.waist) / unit), asSkirt) : bodice);
    },
    exposure: (_u, v) => skyLight((levelAt(v) - levels.shoulder) / unit),
    opacity: trimYoke(joined("target"), yoke, Boolean(tubes), form),
  };

  const reach = tubes
    ? sleeveReach(facts.sleeveLength ?? "long", Math.max(tubes.left.length, tubes.right.length) * scale, form)
    : 0;
  const sleeves =
    tubes &&
    bothSides((side) => {
      const armhole = {
        top: between(yoke.tips[side], figure.neck.base[side], 2 * SEAM_OVERLAP),
        tip: yoke.tips[side],
        armpit: between(outline[0][side], middleOf(outline[0]), SEAM_OVERLAP),
      };
      const panels = drapeSleeve(
        { flat: tubes[side], body: flat, scale, ease, armhole, reach, softness: SOFTNESS[layer], seed },
        side,
        form,
      );
      return panels.map((panel) => ({ ...panel, texture: piece.sleeveBolt }));
    });
  // Between shoulders and waist the body hides all of the back.
  const belowWaist = (v: number): number => lerp(clamp((levels.waist - chest) / (hem - chest), 0, 0.9), 0.96, v);
  const lining: Panel = {
    source: (u, v) => below.source(u, belowWaist(v)),
    target: (u, v) => below.target(lerp(0.1, 0.9, u), belowWaist(v)),
    exposure: () => LINING_LIGHT,
  };
  return {
    back: [
      { ...backOfCollar(yoke, form), texture: textures.whole },
      ...(layer === "outer" ? [{ ...lining, texture: textures.bolt }] : []),
    ],
    front: [
      ...yoke.underlay.map((panel) => ({ ...panel, texture: textures.bolt })),
      ...partFronts(closed, piece, chestShare, layer === "outer" && fit.isOpen).map((panel) => ({
        ...panel,
        texture: textures.front,
      })),
    ],
    sleeves,
    sleeveReach: reach,
    outline,
    hem,
  };
};
