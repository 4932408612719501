import type { Point } from "../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, widthOf } from "../../geometry/strip";
import { chinOf, type Figure, outlineAt } from "./figure";
import type { Flesh } from "./flesh";

/** In units from the middle of the neck's base: how far bones and tendons stand out. */
const reliefAt = (x: number, y: number): number => {
  const aside = Math.abs(x);
  const belowCollarbone = y - 0.135 + 0.17 * aside + 0.008 * Math.sin(22 * aside);
  const collarbone =
    bell(belowCollarbone, 0, belowCollarbone > 0 ? 0.04 : 0.018) *
    smoothStep(0.01, 0.05, aside) *
    smoothStep(0.32, 0.1, aside);
  const hollows =
    bell(belowCollarbone, -0.04, 0.025) * bell(aside, 0.13, 0.06) + bell(x, 0, 0.026) * bell(y, 0.1, 0.035);
  const tendon = bell(aside, 0.06 - 0.3 * y, 0.022) * smoothStep(0.14, 0.06, y);
  return 0.008 * collarbone - 0.005 * hollows + 0.004 * tendon - 0.004 * bell(x, 0, 0.05) * smoothStep(0.22, 0.4, y);
};

const SLOPE_STEP = 0.004;

export const trunkFlesh = (figure: Figure, point: Point): Flesh => {
  const { neck, unit, levels } = figure;
  const base = middleOf(neck.base);
  const chin = chinOf(figure.pose);
  const [x, y] = [(point.x - base.x) / unit, (point.y - base.y) / unit];
  const onNeck = smoothStep(0.13, 0, y + 4 * x * x);
  const row = outlineAt(figure, point.y);
  const trunkTurn = clamp((2 * (point.x - middleOf(row).x)) / widthOf(row), -1, 1);
  const neckTurn = clamp((2 * x * unit) / widthOf(neck.base), -1, 1);

  const height = reliefAt(x, y);
  const underChin = smoothStep(0.13, -0.01, (point.y - chin.y) / unit + 6 * ((point.x - chin.x) / unit) ** 2);
  const navel = bell(trunkTurn, 0, 0.045) * bell((point.y - levels.waist) / unit, 0.06, 0.02);
  return {
    faceX:
      lerp(trunkTurn * lerp(0.3, 0.85, smoothStep(0.25, 0.5, y)), 0.85 * neckTurn, onNeck) -
      (reliefAt(x + SLOPE_STEP, y) - height) / SLOPE_STEP,
    faceY: -0.12 * (1 - onNeck) * smoothStep(0.55, 0.2, y) - (reliefAt(x, y + SLOPE_STEP) - height) / SLOPE_STEP,
    exposure: 1 - 0.33 * underChin - 0.05 * onNeck + 14 * Math.min(0, height) - 0.4 * navel,
    tint: [1, 0.99, 0.99],
  };
};
