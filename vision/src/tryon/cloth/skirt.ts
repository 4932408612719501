import type { LowerAnatomy } from "../../anatomy/anatomy";
import { arch, clamp, lerp, offCentre } from "../../geometry/scalar";
import { middleOf, widthOf } from "../../geometry/strip";
import type { Clothing } from "./clothing";
import type { Draped, Form } from "./draped";
import { cutFactor } from "./fit";
import { coveredBy, flatPanel } from "./flat";
import { foldSeed } from "./folds";
import { fullnessOf, hang, standingWidth } from "./hang";
import { hemLevel } from "./hem";
import { lightOverLegs, skirtRelief } from "./skirtRelief";
import { sagAt, trunkTurn, wrap } from "./wrap";

/** A waistband's flat width against the width of the waist that it fits. */
const FLAT_WIDTH = 1.36;
/** Shares of the way from waist to hips. A mini sits lower, rather than being stretched to cover them. */
const BAND = [0.08, 0.36];
/** In units. */
const EASE = 0.012;

export const drapeSkirt = (
  { anatomy, facts, silhouette, size, bolt }: Clothing<LowerAnatomy>,
  { figure, fit, bulk, heldTo }: Form,
): Draped => {
  const { unit, levels } = figure;
  const flat = flatPanel(anatomy.waist, anatomy.hem, coveredBy(silhouette, size));
  const [highest, lowest] = BAND.map((share) => lerp(levels.waist, levels.hip, share));
  const scale = (FLAT_WIDTH * widthOf(bulk(highest))) / flat.widthAt(0.03);
  const hem = hemLevel(figure, facts, fit, highest + flat.length * scale);
  const band = clamp(hem - fit.lengthen * unit - flat.length * scale, highest, lowest);
  const widthAt = (v: number): number => standingWidth(flat.widthAt(v) * scale * cutFactor(fit), unit);
  const outline = hang({
    over: bulk,
    from: band,
    to: hem,
    ease: EASE * fit.room * unit,
    widthAt,
    heldTo,
    hips: levels.hip,
  });
  const fullness = fullnessOf(outline, flat.widthAt(1) * scale);
  const folds = skirtRelief(figure, { band, hem, fullness }, foldSeed({ size }, fit));
  const light = lightOverLegs(figure, fullness);
  // Above the front of the waistband lies the inside of its back.
  const dip = clamp((anatomy.waistFront.y - middleOf(anatomy.waist).y) / flat.length, 0, 0.2);
  const panel = {
    texture: bolt,
    source: (u: number, v: number) => flat.patch(u, lerp(0.015 + arch(u) * dip, 0.99, v)),
    target: wrap(outline, [sagAt(figure, band), sagAt(figure, hem)]),
    turn: trunkTurn,
    exposure: (u: number, v: number) => light(offCentre(u), lerp(band, hem, v)),
    relief: (u: number, v: number) => folds(offCentre(u), lerp(band, hem, v)),
  };
  return { back: [], front: [panel], hood: [], sleeves: null, sleeveReach: 0, outline, hem };
};
