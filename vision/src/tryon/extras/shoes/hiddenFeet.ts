import { pathAt } from "../../../geometry/path";
import { SIDES } from "../../../geometry/point";
import { clamp, evenly, lerp, mean, offCentre, quantile } from "../../../geometry/scalar";
import { middleOf, spanAt, widthOf } from "../../../geometry/strip";
import { areaIn, boxOf, rowsOf, where } from "../../../image/area";
import { isSkinOrShoe } from "../../body/ankles";
import type { Scene, Stage } from "../../scene";
import { UNDERLAP } from "../../wearer/oldHems";
import type { Outcome } from "../prop";
import { bareInstep } from "./mend/bareInstep";
import { findCollars } from "./mend/collars";
import { mendShoe } from "./mend/mendShoe";
import { wearStandIns } from "./standIns";

/** In units: ankles that are nearer than this, over feet that are no wider than that together, stand in one shoe. */
const AS_ONE = { ankles: 0.12, feet: 0.255 };
/** In units: of two feet that point this far aside and are no further apart, one hides the other. */
const SIDE_ON = { toes: 0.2, ankles: 0.18, middles: 0.156 };

/** Whether one leg has no foot to end in: a hem hides it, or it has to be painted behind the other. */
export const showsOneFoot = ({ figure: { legs, pose, unit }, parts }: Pick<Stage, "figure" | "parts">): boolean => {
  if (!legs.left.instep !== !legs.right.instep) return true;
  const [left, right] = SIDES.map((side) => pathAt(legs[side].axis, 1));
  if (SIDES.every((side) => legs[side].realFrom < 0.95)) return false;
  const [apart, middlesApart] = [Math.abs(left.x - right.x), widthOf(spanAt([pose.ankle, pose.toe], 0.5))];
  const isSideOn = Math.abs(middleOf(pose.toe).x - middleOf(pose.ankle).x) > SIDE_ON.toes * unit;
  if (isSideOn && apart < SIDE_ON.ankles * unit && middlesApart < SIDE_ON.middles * unit) return true;
  if (apart > AS_ONE.ankles * unit) return false;
  const isFoot = isSkinOrShoe(parts);
  const widths = evenly(12, (v) => {
    const y = Math.max(left.y, right.y) + lerp(-0.1, 0.3, v) * unit;
    return 2 * mean(evenly(400, (u) => Number(isFoot(left.x + offCentre(u) * unit, y))));
  });
  return quantile(widths, 0.75) < AS_ONE.feet;
};

/** The person keeps their own shoes, mended for the new `hem`, if some of both shows. */
export const completeFeet = (hem: number, scene: Scene): Outcome => {
  if (SIDES.some((side) => !scene.figure.legs[side].instep)) return wearStandIns(scene);
  const mended = findCollars(scene)
    .filter((collar) => collar.middle.y > hem - UNDERLAP * scene.figure.unit || collar.wasHidden)
    .map((collar) => (collar.isOpen ? bareInstep : mendShoe)(collar, scene));
  if (!mended.length) return { placed: [] };
  const { whole, shoes, skin } = scene.parts;
  const cutAt = (x: number, y: number): number => mended.reduce((sum, each) => sum + (each.cutAt?.(x, y) ?? 0), 0);
  const aroundShoes = rowsOf(areaIn(whole, boxOf(shoes)), Math.max(boxOf(shoes).top, scene.figure.levels.crotch));
  const cut = where(aroundShoes, (x, y, at) =>
    skin.data[at] > shoes.data[at] ? 0 : clamp(cutAt(x, y)) / whole.data[at],
  );
  return { placed: mended.flatMap(({ placed }) => placed), hides: [cut] };
};
