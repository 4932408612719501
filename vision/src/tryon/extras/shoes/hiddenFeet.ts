import { march, pathAt } from "../../../geometry/path";
import { between, DOWN, otherSide, type Point, type Side, SIDES } from "../../../geometry/point";
import { evenly, lerp, mean, offCentre, quantile } from "../../../geometry/scalar";
import { isInside } from "../../../image/mask";
import { isSkinOrShoe } from "../../body/ankles";
import type { Scene, Stage } from "../../scene";
import { centimetreOf, type Outcome } from "../prop";
import { levelBootTops } from "./bootTops";
import { wearPlainBoots } from "./plainBoots";

/** In square centimetres: with less of its foot in sight, a leg would end in a stump. */
const LEAST_IN_SIGHT = 35;
/** In centimetres. */
const FOOT_LENGTH = 25;
/** In centimetres below the ankle: an old hem that fell any lower hid the back of its shoe. */
const HEEL_DEPTH = 4.8;
/** The shares of a foot that old cloth can hide and leave a whole shoe. */
const BURIED = { fromAnkle: 0.52, inMiddle: 0.37 };
/** In units: ankles that are nearer than this, over feet that are no wider than that together, stand in one shoe. */
const AS_ONE = { ankles: 0.12, feet: 0.255 };

/** Whether one leg has no foot to end in: a hem hides it, or it has to be painted behind the other. */
export const showsOneFoot = ({ figure: { legs, unit }, parts }: Pick<Stage, "figure" | "parts">): boolean => {
  if (!legs.left.instep !== !legs.right.instep) return true;
  const [left, right] = SIDES.map((side) => pathAt(legs[side].axis, 1));
  if (Math.abs(left.x - right.x) > AS_ONE.ankles * unit || SIDES.every((side) => legs[side].realFrom < 0.95))
    return false;
  const isFoot = isSkinOrShoe(parts);
  const widths = evenly(12, (v) => {
    const y = Math.max(left.y, right.y) + lerp(-0.1, 0.3, v) * unit;
    return 2 * mean(evenly(400, (u) => Number(isFoot(left.x + offCentre(u) * unit, y))));
  });
  return quantile(widths, 0.75) < AS_ONE.feet;
};

const isStump = (side: Side, scene: Scene): boolean => {
  const [ankle, twin] = [side, otherSide(side)].map((each) => pathAt(scene.figure.legs[each].axis, 1));
  const [cm, isFoot] = [centimetreOf(scene), isSkinOrShoe(scene.parts)];
  // One probe to each square centimetre.
  const columns = evenly(2 * FOOT_LENGTH + 1, (u) => ankle.x + offCentre(u) * FOOT_LENGTH * cm).filter(
    (x) => Math.abs(x - ankle.x) < Math.abs(x - twin.x),
  );
  const rows = evenly(FOOT_LENGTH + 1, (v) => columns.filter((x) => isFoot(x, ankle.y + (v - 0.1) * FOOT_LENGTH * cm)));
  return rows.flat().length < LEAST_IN_SIGHT;
};

/** Whether a shoe would be missing or in two pieces, or a bare leg would end as a peg in its toe. */
const isLost = (side: Side, isLegBare: boolean, scene: Scene): boolean => {
  const { figure, parts } = scene;
  if (!figure.legs[side].instep || isStump(side, scene)) return true;
  const [ankle, toe] = [pathAt(figure.legs[side].axis, 1), figure.pose.toe[side]];
  const isCloth = ({ x, y }: Point): boolean => isInside(parts.whole)(x, y) && !isSkinOrShoe(parts)(x, y);
  const covered = mean(evenly(20, (t) => Number(isCloth(between(ankle, toe, t)))));
  if (!isCloth(ankle)) return covered > BURIED.inMiddle;
  const toFoot = march(ankle, DOWN, FOOT_LENGTH * centimetreOf(scene), (x, y) => isCloth({ x, y }));
  const isBackless = toFoot > HEEL_DEPTH * centimetreOf(scene) && !isInside(parts.skin)(ankle.x, ankle.y + toFoot + 2);
  return isLegBare && (covered > BURIED.fromAnkle || isBackless);
};

/** The person keeps their own shoes if enough of both shows below the new `hem`, and otherwise gets plain boots. */
export const completeFeet = (hem: number, scene: Scene): Outcome => {
  const areBare = hem < scene.figure.levels.ankle;
  if (SIDES.some((side) => isLost(side, areBare, scene))) return wearPlainBoots(scene);
  return areBare ? levelBootTops(scene) : { placed: [] };
};
