import { bothSides, outward, type Sides } from "../../../geometry/point";
import { clamp, smoothStep } from "../../../geometry/scalar";
import { middleOf, type Span } from "../../../geometry/strip";
import { type Area, firm, unionOf, where } from "../../../image/area";
import { grow, shrink } from "../../../image/distance";
import { sampleMask } from "../../../image/mask";
import { keepRegions } from "../../../image/regions";
import type { Figure } from "../../body/figure";
import { bareTrunk } from "../../body/skin/skinShapes";
import type { Worn } from "../../cloth/dress";
import { addGrain } from "../../draw/develop";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../../draw/layer";
import { lift } from "../../draw/lift";
import type { Scene } from "../../scene";
import { keepOwnArm, type OwnArm } from "./ownArms";
import { cutFrom, isSeen, tintOn } from "./ownCloth";

/** `area` is the part that the photo shows, and `arms` is null when new sleeves cover them. */
type OwnUpper = { area: Area; top: Layer; outer: Layer[]; arms: Sides<OwnArm> | null };

/** In units: how far a top runs on under a new piece. */
const TUCKED = 0.08;
/** In units: how far a tucked top may stand out from the waistband one unit above it. */
const BLOUSING = 0.3;
/** In units: half the width of a link too thin to hold two parts of a coat together. */
const THIN_LINK = 0.04;

/** The old top's own hem may be anywhere, so it is cut where a new waistband or jacket hides the cut. */
const hemUnder = (worn: Worn[], { levels, unit }: Figure): number => {
  const bottom = worn.find(({ category }) => category === "bottom");
  if (bottom) return middleOf(bottom.outline[0]).y + TUCKED * unit;
  return clamp(worn[0].hem - TUCKED * unit, levels.waist + TUCKED * unit, levels.hip);
};

/** A top that is wider than the waistband curves in to it, rather than ending beside it in a cut. */
const tuckInto = (band: Span, top: Area, { pose, unit }: Figure): Area =>
  where(top, (x, y) => {
    const side = x < middleOf(band).x ? "left" : "right";
    const isSleeve = outward(side) * (x - pose.elbow[side].x) > 0;
    const room = BLOUSING * Math.sqrt(unit * Math.max(0, band[side].y - y));
    return isSleeve || y < pose.elbow[side].y - TUCKED * unit
      ? 1
      : smoothStep(1, -1, outward(side) * (x - band[side].x) - room);
  });

/** Patches of a skirt or trousers can be read as jacket. */
const outerWithoutPatches = ({ parts, figure: { levels, unit } }: Scene): Area => {
  const outer = firm(parts.outer);
  const hanging = keepRegions(shrink(outer, THIN_LINK * unit), ({ box }) => box.top < levels.waist);
  const { data } = grow(hanging, 2 * THIN_LINK * unit);
  return where(outer, (_x, y, index) => (y < levels.waist ? 1 : data[index]));
};

export const keepOwnUpper = (worn: Worn[], scene: Scene): OwnUpper => {
  const { parts, figure, zoom } = scene;
  const bottom = worn.find(({ category }) => category === "bottom");
  const hem = hemUnder(worn, figure);
  const aboveHem = (area: Area): Area => where(area, (_x, y) => Number(y < hem));
  const [inner, outer] = [firm(unionOf(parts.top, parts.dress, parts.neckwear)), outerWithoutPatches(scene)];
  const top = aboveHem(isSeen(inner, scene) ? inner : outer);
  const hidden = unionOf(
    parts.top,
    parts.outer,
    parts.dress,
    parts.bag,
    parts.hair,
    parts.arms,
    ...(bottom ? [parts.bottom, parts.belt] : []),
  );
  const covered = where(hidden, (_x, y) => Number(y < hem && y > middleOf(figure.neck.base).y));
  const trunk = fadeLayer(addGrain(cutFrom(tintOn(top, scene), [bareTrunk(figure)], scene), scene), (x, y) =>
    smoothStep(0.05, 0.25, sampleMask(covered, x / zoom, y / zoom)),
  );

  if (worn.some(({ sleeves }) => sleeves)) {
    const onTrunk = where(top, (x, y) => opacityAt(trunk, { x: x * zoom, y: y * zoom }));
    return { area: onTrunk, top: mergeLayers([trunk, lift(onTrunk, scene)]), outer: [], arms: null };
  }
  const upper = unionOf(parts.top, parts.outer, parts.dress, parts.neckwear);
  const tucked = TUCKED * figure.unit;
  const arms = bothSides((side) => keepOwnArm(side, upper, hem - tucked, scene));
  const whole = aboveHem(firm(unionOf(upper, parts.arms, parts.skin, parts.hair)));
  const dressed = bottom ? tuckInto(bottom.outline[0], whole, figure) : whole;
  const hasNewOuter = worn.some(({ category }) => category === "outer");
  // On the person's own clothes an arm has its shadow already, and a second would draw a line.
  const overBottom = (x: number, y: number): number =>
    smoothStep(hem - 3 * tucked, hem - 1.5 * tucked, y) * (1 - sampleMask(outer, x, y));
  return {
    area: unionOf(dressed, outer, arms.left.area, arms.right.area),
    top: mergeLayers([trunk, lift(unionOf(dressed, aboveHem(arms.left.area), aboveHem(arms.right.area)), scene)]),
    outer: hasNewOuter ? [] : [lift(outer, scene)],
    arms: bothSides((side) => ({
      ...arms[side],
      draw: (cloth) => fadeLayer(arms[side].draw(cloth), (x, y) => (hasNewOuter ? 1 : overBottom(x / zoom, y / zoom))),
    })),
  };
};
