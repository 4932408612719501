import { pathAt } from "../../../geometry/path";
import { between, bothSides, otherSide, type Point, type Side, type Sides, SIDES } from "../../../geometry/point";
import { evenly, lerp, mean, offCentre, quantile, smoothStep } from "../../../geometry/scalar";
import { type Area, firm, rowsOf, unionOf, where } from "../../../image/area";
import { grow } from "../../../image/distance";
import { areaOf, boundsOf, isInside } from "../../../image/mask";
import { keepRegions } from "../../../image/regions";
import { isSkinOrShoe } from "../../body/ankles";
import { fadeLayer, type Layer, opacityAt } from "../../draw/layer";
import { lift } from "../../draw/lift";
import { drawPanel } from "../../draw/panel";
import type { Scene, Stage } from "../../scene";
import { centimetreOf, type Outcome } from "../prop";
import { levelBootTops } from "./bootTops";
import { wearPlainBoots } from "./plainBoots";
import { behindNearerLeg } from "./shin";

/** In square centimetres: with less in sight a leg would end in a stump, and with more a foot is whole. */
const IN_SIGHT = { least: 35, whole: 110 };
/** In centimetres across the picture. */
const TURNED_ASIDE = 20;
/** The shares of a foot that old cloth can hide and leave a whole shoe. */
const BURIED = { fromAnkle: 0.52, inMiddle: 0.37 };
/** In units: ankles that are nearer than this, over feet that are no wider than that together, stand in one shoe. */
const AS_ONE = { ankles: 0.12, feet: 0.255 };

/** Whether a leg that has to be painted would end behind the other, with no foot to show for it. */
export const showsOneFoot = ({ figure: { legs, unit }, parts }: Pick<Stage, "figure" | "parts">): boolean => {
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

const anklesOf = (side: Side, { figure }: Scene): Point[] =>
  [side, otherSide(side)].map((each) => pathAt(figure.legs[each].axis, 1));

/** The shoe, and any skin in it, at the end of each leg. */
const feetOf = (scene: Scene): Sides<Area> => {
  const [left, right] = anklesOf("left", scene);
  const [ankles, fade] = [{ left, right }, 3 * centimetreOf(scene)];
  const sideAt = (x: number): Side => (Math.abs(x - left.x) < Math.abs(x - right.x) ? "left" : "right");
  const skin = where(rowsOf(scene.parts.skin, Math.min(left.y, right.y) - fade), (x, y) =>
    smoothStep(-fade, 0, y - ankles[sideAt(x)].y),
  );
  const both = firm(unionOf(scene.parts.shoes, skin));
  return bothSides((side) => where(both, (x) => Number(sideAt(x) === side)));
};

const mirrorOnto = (side: Side, twin: Area, scene: Scene): Layer => {
  const { zoom } = scene;
  const [to, from] = anklesOf(side, scene);
  const raster = lift(twin, scene);
  const { left, top, width, height } = raster;
  const mirrored = drawPanel(
    {
      source: (u, v) => ({ x: u * width, y: v * height }),
      target: (u, v) => ({
        x: to.x + from.x - (left + u * width) / zoom,
        y: to.y - from.y + (top + v * height) / zoom,
      }),
    },
    { raster, density: 1 },
    scene,
  );
  return fadeLayer(mirrored, (x, y) => 1 - opacityAt(raster, { x, y }));
};

/** Such a shoe would be in two pieces, or a bare leg would end as a peg in its toe. */
const isBuried = (side: Side, isLegBare: boolean, { figure, parts }: Scene): boolean => {
  const [ankle, toe] = [pathAt(figure.legs[side].axis, 1), figure.pose.toe[side]];
  const isCloth = ({ x, y }: Point): boolean => isInside(parts.whole)(x, y) && !isSkinOrShoe(parts)(x, y);
  const covered = mean(evenly(20, (t) => Number(isCloth(between(ankle, toe, t)))));
  return isCloth(ankle) ? isLegBare && covered > BURIED.fromAnkle : covered > BURIED.inMiddle;
};

/** Makes up what a long hem hid of the feet: one from its twin, or else plain boots on both. */
export const completeFeet = (hem: number, scene: Scene): Outcome => {
  const [feet, cm, { legs, levels }] = [feetOf(scene), centimetreOf(scene), scene.figure];
  const shown = bothSides((side) => (legs[side].instep ? areaOf(feet[side]) / cm ** 2 : 0));
  const hidden = SIDES.find((side) => shown[side] < IN_SIGHT.least);
  // A foot that is turned aside may stand before its twin, and its mirror image would point backward.
  const isTurned = hidden && (boundsOf(feet[otherSide(hidden)])?.width ?? 0) > TURNED_ASIDE * cm;
  if (!hidden || (isTurned && legs[hidden].instep)) {
    const areBare = hem < levels.ankle;
    const areInPieces = SIDES.some((side) => (areBare && side === hidden) || isBuried(side, areBare, scene));
    if (areInPieces) return wearPlainBoots(scene);
    return areBare ? levelBootTops(scene) : { placed: [] };
  }
  const twin = otherSide(hidden);
  if (isTurned || shown[twin] < IN_SIGHT.whole) return wearPlainBoots(scene);
  const layer = behindNearerLeg(mirrorOnto(hidden, feet[twin], scene), hidden, scene);
  const remnant = keepRegions(unionOf(feet.left, feet.right), (_, ofTwin) => !ofTwin, feet[twin]);
  return { placed: [{ depth: "feet", layer }], hides: [grow(remnant, 2)] };
};
