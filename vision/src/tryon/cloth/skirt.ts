import type { LowerAnatomy } from "../../anatomy/anatomy";
import { lerp } from "../../geometry/scalar";
import { widthOf } from "../../geometry/strip";
import { type Clothing, coveredBy } from "./clothing";
import type { Draped, Form } from "./draped";
import { cutFactor } from "./fit";
import { flatPanel } from "./flat";
import { skirtFolds } from "./folds";
import { fullnessOf, hang, standingWidth, trunkTurn, wrap } from "./hang";
import { hemLevel } from "./hem";

/** A waistband's flat width against the width of the waist that it fits. */
const FLAT_WIDTH = 1.36;
/** In units. */
const EASE = 0.012;

export const drapeSkirt = (
  { anatomy, facts, silhouette, size, bolt }: Clothing<LowerAnatomy>,
  { figure, fit, bulk }: Form,
): Draped => {
  const { unit, levels } = figure;
  const flat = flatPanel(anatomy.waist, anatomy.hem, coveredBy(silhouette, size));
  const band = lerp(levels.waist, levels.hip, 0.08);
  const scale = (FLAT_WIDTH * widthOf(bulk(band))) / flat.widthAt(0.03);
  const hem = hemLevel(figure, facts, fit, band + flat.length * scale);
  const widthAt = (v: number): number => standingWidth(flat.widthAt(v) * scale * cutFactor(fit), unit);
  const outline = hang({ over: bulk, from: band, to: hem, ease: EASE * unit, widthAt });
  const fullness = fullnessOf(outline, flat.widthAt(1) * scale);
  const panel = {
    texture: bolt,
    source: (u: number, v: number) => flat.patch(u, lerp(0.015, 0.99, v)),
    target: wrap(outline, 0.06),
    turn: trunkTurn,
    relief: (u: number, v: number) => unit * skirtFolds(2 * u - 1, v, fullness, fit.drape + (size.height % 11)),
  };
  return { back: [], front: [panel], sleeves: null, sleeveReach: 0, outline, hem };
};
