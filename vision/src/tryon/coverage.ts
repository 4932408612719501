import { between, type Point, scale } from "../geometry/point";
import { evenly, lerp, mean } from "../geometry/scalar";
import { isInside } from "../image/mask";
import { Refusal } from "../refusal";
import { type Figure, outlineAt } from "./body/figure";
import type { Worn } from "./cloth/dress";
import { coversHips } from "./cloth/hem";
import { type Layer, opacityAt } from "./draw/layer";
import type { Scene } from "./scene";

/** A keyhole or a gap between buttons may take the rest. */
const LEAST_COVER = 0.93;
/** In units. */
const HIGH_CUT = 0.1;

const probes = (figure: Figure, from: number, to: number, columns: number[]): Point[] =>
  evenly(6, (t) => outlineAt(figure, lerp(from, to, t))).flatMap(({ left, right }) =>
    columns.map((u) => between(left, right, u)),
  );

/** Refuses a look whose cloth leaves the chest or the hips bare, naming the piece that should have covered them. */
export const checkCoverage = (cloth: Layer[], worn: Worn[], { figure, parts, zoom }: Scene): void => {
  const { levels, unit } = figure;
  const keepsBottom = !worn.some(({ category }) => coversHips(category));
  // Their own shorts may end above where the pose has the crotch.
  const isBelowOwnHem = ({ x, y }: Point): boolean =>
    keepsBottom && isInside(parts.skin)(x, y) && isInside(parts.bottom)(x, y - HIGH_CUT * unit);
  const coverAt = (point: Point): number =>
    isBelowOwnHem(point) ? 1 : Math.max(...cloth.map((layer) => opacityAt(layer, scale(point, zoom))));
  const zones = [
    {
      coveredBy: ["dress", "top", "outer"],
      points: probes(
        figure,
        levels.armpit + 0.08 * unit,
        levels.armpit + 0.2 * unit,
        [0.2, 0.27, 0.34, 0.66, 0.73, 0.8],
      ),
    },
    {
      coveredBy: ["dress", "bottom"],
      points: probes(
        figure,
        levels.hip - 0.05 * unit,
        levels.crotch - 0.02 * unit,
        [0.25, 0.35, 0.45, 0.55, 0.65, 0.75],
      ),
    },
  ];
  for (const { coveredBy, points } of zones) {
    if (mean(points.map(coverAt)) < LEAST_COVER)
      throw new Refusal("cannotCover", (worn.find(({ category }) => coveredBy.includes(category)) ?? worn[0]).id);
  }
};
